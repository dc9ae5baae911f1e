import type { Stored } from '@ca/core/records/catalog';
import { TASK_STATUSES } from '@ca/core/records/task';
import { setTaskStatus } from '@ca/core/tasks/actions';
import { useCommit } from '../../state/action';
import { useSelect } from '../../state/store';
import { ChoiceField } from '../../ui/ChoiceField';

/** Saves at a tap. An assignee may use it on a task that they cannot otherwise edit. */
export function StatusField({ task, onSaved }: { task: Stored<'task'>; onSaved?(): void }) {
  const commit = useCommit();
  const allowed = useSelect((store) => store.mayEdit(task, 'status'));
  return (
    <ChoiceField
      label="Status"
      options={TASK_STATUSES}
      value={task.status}
      disabled={!allowed || task.deleted}
      onChange={(status) => commit((tx) => setTaskStatus(tx, task.id, status)).then(onSaved)}
    />
  );
}
