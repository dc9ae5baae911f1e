import { generateKeyBetween } from 'fractional-indexing';
import type { Stored } from '../records/catalog';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { outermost } from './tree';

type Task = Stored<'task'>;

export const SCOPES = { mine: 'Mine', team: 'Team' } as const;
export type Scope = keyof typeof SCOPES;

const rankIn = (store: Store, scope: Scope, task: Task) =>
  (scope === 'mine' && store.get('taskOrder', task.id)?.rank) || task.rank;

/** Mine is my private tasks and the team's that are assigned to me, in my own order. */
export function tasksIn(store: Store, scope: Scope, wanted: (task: Task) => boolean = () => true): Task[] {
  const { userId } = store.identity;
  const inScope = (task: Task) => (scope === 'team' ? task.shared : !task.shared || task.assigneeId === userId);
  const tasks = outermost(store.list('task').filter((task) => inScope(task) && wanted(task)));
  if (scope === 'team') return tasks;
  const ranked = tasks.map((task) => ({ task, rank: rankIn(store, scope, task) }));
  return ranked.sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank)).map(({ task }) => task);
}

/** A rank after every task, and after `previous` when several are added at once. */
export function lastRank(store: Store, previous?: string): string {
  const ranks = [previous, store.list('task').at(-1)?.rank, store.list('taskOrder').at(-1)?.rank];
  const last = ranks.filter(Boolean).sort().at(-1);
  // The random tail keeps apart tasks that two devices append at once. A rank may not end in 0.
  return `${generateKeyBetween(last, null)}${store.newId().slice(-3)}V`;
}

/** Moves a task within the list as shown. It is one write. */
export function moveTask(tx: Transaction, scope: Scope, shown: readonly Task[], from: number, to: number): void {
  const moved = shown[from];
  if (!moved || from === to) return;
  const ranks = shown.filter((task) => task !== moved).map((task) => rankIn(tx.store, scope, task));
  const before = ranks[to - 1];
  // There is no room between equal ranks, so it goes after them.
  const after = ranks.slice(to).find((rank) => rank !== before);
  const rank = generateKeyBetween(before, after);
  if (scope === 'team') tx.update('task', moved.id, { rank });
  else if (tx.get('taskOrder', moved.id)) tx.update('taskOrder', moved.id, { rank });
  else tx.create('taskOrder', { rank }, { id: moved.id, sample: moved.sample });
}
