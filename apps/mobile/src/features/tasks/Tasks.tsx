import type { Stored } from '@ca/core/records/catalog';
import { TASK_STATUSES } from '@ca/core/records/task';
import { identityTable } from '@ca/core/store/identity';
import type { Store } from '@ca/core/store/store';
import { moveTask, SCOPES, type Scope, tasksIn } from '@ca/core/tasks/order';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, useCallback, useState } from 'react';
import { useGo } from '../../navigation/go';
import { useCommit } from '../../state/action';
import { useQuery, useSelect } from '../../state/store';
import { IconButton } from '../../ui/Button';
import { RadioChips } from '../../ui/Chip';
import { FilterChip } from '../../ui/ChoiceField';
import { EmptyState } from '../../ui/EmptyState';
import { Inline } from '../../ui/Layout';
import { SortableList } from '../../ui/SortableList';
import { RecordRow } from '../records';
import { TaskBadges, useTaskLine } from './TaskBadges';
import { TaskMenu } from './TaskMenu';

type Task = Stored<'task'>;

const FILTERS = { open: 'Not done', ...TASK_STATUSES };
type Filter = keyof typeof FILTERS | null;

const fits = (filter: Filter) => (task: Task) =>
  !filter || (filter === 'open' ? task.status !== 'done' : task.status === filter);

const ABOUT = {
  mine: 'Your own tasks, and the team’s that are assigned to you, in the order you choose.',
  team: 'Tasks that the whole team sees, in the order the lead chooses.',
};

export function Tasks() {
  const go = useGo();
  const commit = useCommit();
  const [scope, setScope] = useState<Scope>('mine');
  const [filter, setFilter] = useState<Filter>('open');
  const [menuFor, setMenuFor] = useState<string>();
  const tasks = useQuery(
    ['task', 'taskOrder', identityTable],
    useCallback((store: Store) => tasksIn(store, scope, fits(filter)), [scope, filter]),
  );
  const mayOrder = useSelect((store) => scope === 'mine' || store.identity.role === 'lead');
  const move = mayOrder
    ? (from: number, to: number) => commit((tx) => moveTask(tx, scope, tasks, from, to))
    : undefined;
  const add = { label: 'New', name: 'New task', icon: Plus, onPress: () => go.to('editTask', { scope }) };
  return (
    <>
      <SortableList
        items={tasks}
        onMove={move}
        action={add}
        render={(task) => <TaskRow task={task} onMenu={setMenuFor} />}
        header={
          <Inline wrap style={{ justifyContent: 'space-between' }}>
            <RadioChips label="Scope" options={SCOPES} value={scope} onChange={setScope} />
            <FilterChip<NonNullable<Filter>> label="Status" options={FILTERS} value={filter} onChange={setFilter} />
          </Inline>
        }
        empty={
          <EmptyState
            icon={SquareCheck}
            title={filter === 'open' ? 'No open tasks' : 'No tasks here'}
            text={ABOUT[scope]}
            action={add}
          />
        }
      />
      {menuFor && <TaskMenu tasks={tasks} id={menuFor} onMove={move} onClose={() => setMenuFor(undefined)} />}
    </>
  );
}

const TaskRow = memo(function TaskRow({ task, onMenu }: { task: Task; onMenu(id: string): void }) {
  const menu = (
    <IconButton
      label={`Status and order of ${task.title}`}
      icon={Ellipsis}
      ink="muted"
      onPress={() => onMenu(task.id)}
    />
  );
  return (
    <RecordRow
      record={task}
      icon={undefined}
      detail={useTaskLine(task)}
      footer={<TaskBadges task={task} />}
      control={menu}
    />
  );
});
