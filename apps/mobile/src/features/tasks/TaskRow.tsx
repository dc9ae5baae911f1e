import type { Stored } from '@ca/core/records/catalog';
import { setTaskStatus } from '@ca/core/tasks/actions';
import Circle from 'lucide-react-native/icons/circle';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useCommit } from '../../state/action';
import { useSelect } from '../../state/store';
import { IconButton } from '../../ui/Button';
import { Stack } from '../../ui/Layout';
import { usePrompts } from '../../ui/Prompts';
import { RecordRow } from '../records';
import { TaskBadges, useTaskLine } from './TaskBadges';

type Task = Stored<'task'>;

export const TaskRow = memo(function TaskRow({ task, onMenu }: { task: Task; onMenu(id: string): void }) {
  // One above the other, which leaves the width to the title.
  const controls = (
    <Stack gap="none">
      <TickOff task={task} />
      <IconButton
        label={`Status and order of ${task.title}`}
        icon={Ellipsis}
        ink="muted"
        onPress={() => onMenu(task.id)}
      />
    </Stack>
  );
  return (
    <RecordRow
      record={task}
      icon={undefined}
      detail={useTaskLine(task)}
      footer={<TaskBadges task={task} />}
      control={controls}
    />
  );
});

function TickOff({ task }: { task: Task }) {
  const commit = useCommit();
  const { toast } = usePrompts();
  const allowed = useSelect((store) => store.mayEdit(task, 'status'));
  if (!allowed || task.status === 'done') return null;
  const setStatus = (status: Task['status']) => commit((tx) => setTaskStatus(tx, task.id, status));
  async function tick() {
    if (await setStatus('done'))
      toast({ text: 'Task done', action: { label: 'Undo', onPress: () => setStatus(task.status) } });
  }
  return <IconButton label={`Mark ${task.title} done`} icon={Circle} ink="muted" onPress={tick} />;
}
