import type { Stored } from '@ca/core/records/catalog';
import { ASCOPE, PMESII } from '@ca/core/records/finding';
import { SIDES } from '@ca/core/records/promise';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type PropsWithChildren, useState } from 'react';
import { linesOf } from '../../state/lines';
import { useSelect, useStore } from '../../state/store';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Chip, Chips } from '../../ui/Chip';
import { ChoiceField, SelectField } from '../../ui/ChoiceField';
import { DateField } from '../../ui/DateField';
import { Stack } from '../../ui/Layout';
import { TextField, type TextFieldProps } from '../../ui/TextField';
import { LinkChip, linkTitle, RecordPicker } from '../records';
import type { EngagementForm } from './form';

const AGREED = { requested: 'Only asked for', promised: 'Promised' };

/** What is jotted down during the meeting. It is saved with the engagement, already linked. */
export function Additions({ form }: { form: EngagementForm }) {
  const store = useStore();
  const findings = linesOf(form, 'newFindings');
  const promises = linesOf(form, 'newPromises');
  const tasks = linesOf(form, 'newTasks');
  const { contactIds = [], newContacts = [], typedContact, citingFindingIds = [] } = form.values;
  const [linking, setLinking] = useState(false);
  const findingsExist = useSelect(() => store.list('finding').length > 0);
  const mayLink = (finding: Stored<'finding'>) =>
    store.mayEdit(finding) &&
    !citingFindingIds.includes(finding.id) &&
    !finding.sources.some(({ id }) => id === form.record?.id);
  const newNames = [...newContacts.map(({ name }) => name), typedContact].flatMap((name) => name.trim() || []);
  const present = [
    ...contactIds.map((id) => [id, linkTitle(store, { kind: 'contact', id })]),
    ...newNames.map((name) => [name, name]),
  ];
  return (
    <Stack gap="s">
      {findings.lines.map(({ number, field, remove }) => (
        <Addition key={number} label={`Finding ${number}`} {...field('text')} onRemove={remove}>
          <SelectField
            label="PMESII-PT"
            options={PMESII}
            {...field('pmesii')}
            onClear={() => field('pmesii').onChange(null)}
          />
          <SelectField
            label="ASCOPE"
            options={ASCOPE}
            {...field('ascope')}
            onClear={() => field('ascope').onChange(null)}
          />
        </Addition>
      ))}
      {promises.lines.map(({ number, item, field, remove }) => (
        <Addition
          key={number}
          label={`${item.status === 'promised' ? 'Promise' : 'Request'} ${number}`}
          {...field('text')}
          onRemove={remove}
        >
          <ChoiceField label="Who delivers" options={SIDES} {...field('side')} />
          <ChoiceField
            label="Was it agreed?"
            options={AGREED}
            {...field('status')}
            value={item.status === 'promised' ? 'promised' : 'requested'}
          />
          {present.length > 1 && (
            <ChoiceField<string> label="With" options={Object.fromEntries(present)} {...field('with')} />
          )}
          <DateField label="Due" optional {...field('dueOn')} />
        </Addition>
      ))}
      {tasks.lines.map(({ number, field, remove }) => (
        <Addition key={number} label={`Follow-up ${number}`} {...field('title')} onRemove={remove}>
          <DateField label="Due" optional {...field('dueOn')} />
        </Addition>
      ))}
      <Chips>
        {citingFindingIds.map((id) => (
          <LinkChip
            key={id}
            kind="finding"
            id={id}
            onRemove={() =>
              form.set(
                'citingFindingIds',
                citingFindingIds.filter((other) => other !== id),
              )
            }
          />
        ))}
        <Chip icon={Plus} label="Finding" name="Add finding" onPress={() => findings.add({ text: '' })} />
        <Chip
          icon={Plus}
          label="Promise"
          name="Add promise"
          onPress={() => promises.add({ text: '', side: 'ours', status: 'requested' })}
        />
        <Chip icon={Plus} label="Follow-up" name="Add follow-up" onPress={() => tasks.add({ title: '' })} />
        {findingsExist && (
          <Chip icon={Link} label="Known finding" name="Link a known finding" onPress={() => setLinking(true)} />
        )}
      </Chips>
      {linking && (
        <RecordPicker
          title="A finding that this meeting bears out"
          records={store.list('finding').filter(mayLink)}
          onPick={({ id }) => form.set('citingFindingIds', [...citingFindingIds, id])}
          onClose={() => setLinking(false)}
        />
      )}
    </Stack>
  );
}

function Addition({
  onRemove,
  children,
  ...text
}: PropsWithChildren<Pick<TextFieldProps, 'label' | 'value' | 'error' | 'onChange'> & { onRemove(): void }>) {
  return (
    <Card>
      <TextField
        lines={1}
        {...text}
        trailing={<IconButton label={`Remove ${text.label.toLowerCase()}`} icon={X} onPress={onRemove} />}
      />
      {children}
    </Card>
  );
}
