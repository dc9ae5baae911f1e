import type { Stored } from '../records/catalog';
import type { Side } from '../records/promise';
import { count } from '../text';

type Pledge = Stored<'promise'>;

export const GROUPS = {
  overdue: 'Overdue',
  open: 'Open promises',
  requested: 'Requests, not promised',
  closed: 'Closed',
} as const;

/** Only a promise can be overdue; a request binds nobody. */
export function groupOf({ status, dueOn }: Pledge, today: string): keyof typeof GROUPS {
  if (status === 'promised') return dueOn && dueOn < today ? 'overdue' : 'open';
  return status === 'requested' ? 'requested' : 'closed';
}

/** Overdue first. Each group keeps the store's order, which is by due date. */
export function inLedgerOrder(promises: readonly Pledge[], today: string): Pledge[] {
  return Object.keys(GROUPS).flatMap((group) => promises.filter((promise) => groupOf(promise, today) === group));
}

/** "Kept 3 of 4 promises", counting only those that were made and have been settled. Null when there are none. */
export function trackRecord(promises: readonly Pledge[], side: Side): string | null {
  const settled = promises.filter(
    (promise) => promise.side === side && (promise.status === 'kept' || promise.status === 'broken'),
  );
  const kept = settled.filter(({ status }) => status === 'kept').length;
  return settled.length === 0
    ? null
    : `${side === 'ours' ? 'We' : 'They'} kept ${kept} of ${count(settled.length, 'promise')}`;
}
