import type { Stored } from '../records/catalog';
import type { Transaction } from '../store/transaction';
import { taskFromText } from '../tasks/actions';
import { lastRank } from '../tasks/order';

/** Makes a task of one of our promises, with its due date and links. Returns the task's id. */
export function makeTask(
  tx: Transaction,
  { id, text, dueOn, engagementId, shared, sample }: Stored<'promise'>,
): string {
  const objectiveIds = tx.get('engagement', engagementId ?? '')?.objectiveIds;
  const task = { ...taskFromText(text), rank: lastRank(tx.store), dueOn, engagementId, objectiveIds, promiseId: id };
  return tx.create('task', task, { shared, sample });
}
