import type { Stored } from '@ca/core/records/catalog';
import { TASK_STATUSES } from '@ca/core/records/task';
import { identityTable } from '@ca/core/store/identity';
import type { Store } from '@ca/core/store/store';
import { moveTask, SCOPES, type Scope, tasksIn } from '@ca/core/tasks/order';
import { count } from '@ca/core/text';
import Plus from 'lucide-react-native/icons/plus';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useCallback, useState } from 'react';
import { useGo } from '../../navigation/go';
import { useCommit } from '../../state/action';
import { useQuery, useSelect } from '../../state/store';
import { Button } from '../../ui/Button';
import { RadioChips } from '../../ui/Chip';
import { FilterChip } from '../../ui/ChoiceField';
import { EmptyState } from '../../ui/EmptyState';
import { Inline } from '../../ui/Layout';
import { SortableList } from '../../ui/SortableList';
import { TaskMenu } from './TaskMenu';
import { TaskRow } from './TaskRow';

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
          >
            {scope === 'mine' && <UnderTeam onPress={() => setScope('team')} />}
          </EmptyState>
        }
      />
      {menuFor && <TaskMenu tasks={tasks} id={menuFor} onMove={move} onClose={() => setMenuFor(undefined)} />}
    </>
  );
}

const openInTeam = (store: Store) => tasksIn(store, 'team', fits('open')).length;

function UnderTeam({ onPress }: { onPress(): void }) {
  const open = useQuery(['task'], openInTeam);
  return open > 0 && <Button kind="quiet" label={`${count(open, 'open task')} under Team`} onPress={onPress} />;
}
