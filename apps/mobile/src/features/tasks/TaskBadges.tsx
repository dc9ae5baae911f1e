import { formatDate, plainDate } from '@ca/core/dates';
import type { Stored } from '@ca/core/records/catalog';
import { TASK_STATUSES } from '@ca/core/records/task';
import type { Store } from '@ca/core/store/store';
import { isOverdue, progressOf } from '@ca/core/tasks/tree';
import { count, joinPresent } from '@ca/core/text';
import { useCallback } from 'react';
import { useTeammateName } from '../../state/names';
import { useQuery, useToday } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { SyncBadge } from '../records';

type Task = Stored<'task'>;

const TONES = { todo: 'neutral', doing: 'info', blocked: 'warning', done: 'accent' } as const;

export const useProgress = (id: string) =>
  useQuery(
    ['task'],
    useCallback((store: Store) => progressOf(store, id, plainDate(store.clock.now())), [id]),
  );

/** Who has it, when it is due, and how far its subtasks are. */
export function useTaskLine(task: Task): string {
  const { done, total } = useProgress(task.id);
  const nameOf = useTeammateName();
  return joinPresent([
    task.shared && (task.assigneeId ? nameOf(task.assigneeId) : 'Unassigned'),
    task.dueOn && `Due ${formatDate(task.dueOn)}`,
    total > 0 && `${done} of ${count(total, 'subtask')} done`,
  ]);
}

export function TaskBadges({ task }: { task: Task }) {
  const today = useToday();
  const { overdue } = useProgress(task.id);
  return (
    <>
      <Badge tone={TONES[task.status]} label={TASK_STATUSES[task.status]} />
      {task.level === 'high' && <Badge tone="warning" label="High" />}
      {isOverdue(task, today) && <Badge tone="danger" label="Overdue" />}
      {task.dueOn === today && task.status !== 'done' && <Badge tone="warning" label="Due today" />}
      {overdue > 0 && <Badge tone="danger" label={`${count(overdue, 'subtask')} overdue`} />}
      <SyncBadge record={task} />
    </>
  );
}
