import { withStatus } from '@ca/core/promises/actions';
import type { Stored } from '@ca/core/records/catalog';
import { refsTo } from '@ca/core/records/fields';
import { TASK_LEVELS } from '@ca/core/records/task';
import { joinPresent } from '@ca/core/text';
import Plus from 'lucide-react-native/icons/plus';
import { useGo } from '../../navigation/go';
import { useCommit } from '../../state/action';
import { useRecord, useStore, useToday } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Prose } from '../../ui/Card';
import { Inline, Stack } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { Detail, LinkedSection, LinksSection } from '../records';
import { StatusField } from './StatusField';
import { TaskBadges, useProgress, useTaskLine } from './TaskBadges';

export function TaskDetail({ id }: { id: string }) {
  const go = useGo();
  return (
    <Detail kind="task" id={id} onEdit={() => go.to('editTask', { id })}>
      {(task) => (
        <>
          <Summary task={task} />
          <StatusField task={task} />
          {task.status === 'done' && <OpenPromise id={task.promiseId} />}
          <Prose title="Description" text={task.description} />
          <LinkedSection
            title="Subtasks"
            kind="task"
            to={id}
            whenEmpty="Break it into steps to follow its progress."
            action={
              <Button
                kind="quiet"
                icon={Plus}
                label="Add subtask"
                onPress={() => go.to('editTask', { parentId: id })}
              />
            }
          />
          <LinksSection title="Part of" links={refsTo('task', task.parentId)} />
          <LinksSection
            title="Follows from"
            links={[...refsTo('promise', task.promiseId), ...refsTo('engagement', task.engagementId)]}
          />
          <LinksSection title="Supports" links={refsTo('objective', ...task.objectiveIds)} />
        </>
      )}
    </Detail>
  );
}

/** Doing the task does not always keep the promise, so that is offered and not assumed. */
function OpenPromise({ id }: { id: string | null }) {
  const store = useStore();
  const commit = useCommit();
  const today = useToday();
  const promise = useRecord('promise', id);
  if (promise?.status !== 'promised' || promise.deleted) return null;
  const keep = () => commit((tx) => tx.update('promise', promise.id, withStatus(promise, 'kept', today)));
  return (
    <Banner
      text="The promise behind this task is still open."
      action={store.mayEdit(promise) ? { label: 'Mark kept', onPress: keep } : undefined}
    />
  );
}

function Summary({ task }: { task: Stored<'task'> }) {
  const { done, total } = useProgress(task.id);
  return (
    <Stack gap="s">
      <Text variant="heading" selectable>
        {task.title}
      </Text>
      <Text ink="muted">{joinPresent([`${TASK_LEVELS[task.level]} priority`, task.unit, useTaskLine(task)])}</Text>
      {total > 0 && <ProgressBar label="Subtasks done" fraction={done / total} />}
      <Inline wrap>
        <TaskBadges task={task} />
      </Inline>
    </Stack>
  );
}
