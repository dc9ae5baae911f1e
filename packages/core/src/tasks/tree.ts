import type { Stored } from '../records/catalog';
import type { Store } from '../store/store';

type Task = Stored<'task'>;

export const isOverdue = (task: Task, today: string) =>
  task.status !== 'done' && task.dueOn !== null && task.dueOn < today;

/** Those whose parent is not among them. A merge can make a cycle of parents, whose members are all kept. */
export function outermost(tasks: readonly Task[]): Task[] {
  const byId = new Map(tasks.map((task) => [task.id, task]));
  const parentOf = (task: Task) => byId.get(task.parentId ?? '');
  const inCycle = new Set<Task>();
  const reachedFrom = new Map<Task, Task>();
  for (const start of tasks) {
    let task: Task | undefined = start;
    for (; task && !reachedFrom.has(task); task = parentOf(task)) reachedFrom.set(task, start);
    if (!task || reachedFrom.get(task) !== start) continue;
    for (; task && !inCycle.has(task); task = parentOf(task)) inCycle.add(task);
  }
  return tasks.filter((task) => !parentOf(task) || inCycle.has(task));
}

/** Subtasks at every depth. */
export function descendants(store: Store, id: string): Task[] {
  const found = new Set(store.linkedTo('task', id));
  // A set's iteration takes in what is added to it, and a cycle adds nothing new.
  for (const task of found) for (const child of store.linkedTo('task', task.id)) found.add(child);
  return [...found].filter((task) => task.id !== id);
}

export function progressOf(store: Store, id: string, today: string) {
  const all = descendants(store, id);
  return {
    total: all.length,
    done: all.filter((task) => task.status === 'done').length,
    overdue: all.filter((task) => isOverdue(task, today)).length,
  };
}
