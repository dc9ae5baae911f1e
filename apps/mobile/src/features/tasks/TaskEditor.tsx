import type { Stored } from '@ca/core/records/catalog';
import { canWrite } from '@ca/core/records/permissions';
import { TASK_LEVELS, TASK_STATUSES } from '@ca/core/records/task';
import { ownFollowUp, saveTask } from '@ca/core/tasks/actions';
import { lastRank, SCOPES } from '@ca/core/tasks/order';
import { useSelect, useStore, useToday } from '../../state/store';
import { useMembers } from '../../state/team';
import { ChoiceField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { Disclosure } from '../../ui/Disclosure';
import { TextField } from '../../ui/TextField';
import { ObjectivesField } from '../mission';
import { Editor, LinkField, useRecordEditor } from '../records';

interface Props {
  id?: string;
  engagementId?: string;
  parentId?: string;
  scope?: string;
}

export function TaskEditor({ id, engagementId, parentId, scope }: Props) {
  const store = useStore();
  const today = useToday();
  const editor = useRecordEditor({
    kind: 'task',
    id,
    context: parentId ?? engagementId ?? scope,
    blank() {
      const origin = store.get('task', parentId ?? '') ?? store.get('engagement', engagementId ?? '');
      const shared = origin?.shared ?? scope === 'team';
      return {
        title: '',
        level: 'med' as const,
        status: 'todo' as const,
        rank: lastRank(store),
        parentId,
        engagementId,
        objectiveIds: origin?.objectiveIds,
        shared,
        ...ownFollowUp(store, shared && engagementId !== undefined),
      };
    },
    save: saveTask,
    followers: (saved) => store.linkedTo('task', saved),
  });
  const { field, optional, values, sharing } = editor;
  return (
    <Editor editor={editor} withoutShareSwitch>
      <TextField label="Title" autoFocus={!id} {...field('title')} />
      {sharing && (
        <ChoiceField
          label="Scope"
          hint={values.shared ? 'Shared with your team' : 'Private: it stays on this device'}
          options={SCOPES}
          value={values.shared ? 'team' : 'mine'}
          disabled={sharing.disabled}
          onChange={(chosen) => sharing.onChange(chosen === 'team')}
        />
      )}
      {values.shared && (
        <AssigneeField saved={editor.record as Stored<'task'> | undefined} {...optional('assigneeId')} />
      )}
      <DateField label="Due" optional {...field('dueOn')} />
      <ChoiceField label="Priority" options={TASK_LEVELS} {...field('level')} />
      <TextField label="Description" lines={2} {...field('description')} />
      <Disclosure label="Status, unit and links" startOpen={Boolean(id)} forceOpen={editor.hasError('unit', 'doneOn')}>
        <ChoiceField label="Status" options={TASK_STATUSES} {...field('status')} />
        {values.status === 'done' && <DateField label="Done on" {...field('doneOn')} value={values.doneOn ?? today} />}
        <TextField label="Unit" hint="Annex K lists the task under this unit" {...field('unit')} />
        <LinkField label="Part of" kind="task" {...field('parentId')} />
        <LinkField label="Follows from" kind="engagement" {...field('engagementId')} />
        <ObjectivesField {...field('objectiveIds')} />
      </Disclosure>
    </Editor>
  );
}

interface AssigneeProps {
  saved?: Stored<'task'>;
  value: string | null | undefined;
  onChange(userId: string): void;
  onClear(): void;
}

/** Offers only the people whom this user may assign it to. */
function AssigneeField({ saved, ...field }: AssigneeProps) {
  const identity = useSelect((store) => store.identity);
  const members = useMembers();
  if (members.length === 0) return null;
  const access = saved?.shared ? saved : null;
  const mayAssign = (assigneeId: string | null) =>
    canWrite(identity, {
      part: 'access',
      access,
      first: !access,
      nextAccess: { ownerId: access?.ownerId ?? identity.userId, assigneeId },
    });
  const options = Object.fromEntries(
    members.filter(({ userId }) => mayAssign(userId)).map(({ userId, name }) => [userId, name]),
  );
  const hint = identity.role === 'lead' ? undefined : 'Only a lead can assign tasks to others';
  return (
    <ChoiceField
      label="Assignee"
      hint={hint}
      options={options}
      {...field}
      onClear={mayAssign(null) ? field.onClear : undefined}
    />
  );
}
