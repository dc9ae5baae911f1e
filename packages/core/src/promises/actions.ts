import type { Input, Stored } from '../records/catalog';
import { isRequest, isSettled, type PromiseStatus } from '../records/promise';
import type { Transaction } from '../store/transaction';
import { ownFollowUp, taskFromText } from '../tasks/actions';
import { lastRank } from '../tasks/order';

type Standing = Pick<Input<'promise'>, 'status' | 'madeOn' | 'settledOn'>;

/** A new status with its dates: a request that is agreed becomes a promise today, and one that is closed ends today. */
export function withStatus(before: Standing, status: PromiseStatus, today: string): Required<Standing> {
  const agreed = isRequest(before) && !isRequest({ status });
  const settledOn = (status === before.status && before.settledOn) || today;
  return {
    status,
    madeOn: agreed ? today : (before.madeOn ?? null),
    settledOn: isSettled({ status }) ? settledOn : null,
  };
}

/** Makes a task of one of our promises, with its due date and links. Returns the task's id. */
export function makeTask(
  tx: Transaction,
  { id, text, dueOn, engagementId, shared, sample }: Stored<'promise'>,
): string {
  const objectiveIds = tx.get('engagement', engagementId ?? '')?.objectiveIds;
  const task = { ...taskFromText(text), rank: lastRank(tx.store), dueOn, engagementId, objectiveIds, promiseId: id };
  return tx.create('task', { ...task, ...ownFollowUp(tx.store, shared) }, { shared, sample });
}
