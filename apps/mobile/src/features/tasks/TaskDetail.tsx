import type { Stored } from '@ca/core/records/catalog';
import { refsTo } from '@ca/core/records/fields';
import { TASK_LEVELS } from '@ca/core/records/task';
import { joinPresent } from '@ca/core/text';
import Plus from 'lucide-react-native/icons/plus';
import { useGo } from '../../navigation/go';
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
