import * as v from 'valibot';
import { plainDate } from '../dates';
import { contact } from '../records/contact';
import { day, line, listOf, maybe, refsTo } from '../records/fields';
import { findingCore } from '../records/finding';
import { taskTitle } from '../records/task';
import { type Edited, type Opened, saveRecord } from '../store/actions';
import type { Transaction } from '../store/transaction';
import { lastRank } from '../tasks/order';

/** What an engagement's editor can create along with it. */
export const additions = v.object({
  newContacts: listOf(contact.schema),
  /** A name typed but not yet added, which counts as one more new contact. */
  typedContact: line(),
  newFindings: listOf(findingCore),
  newTasks: listOf(v.object({ title: taskTitle, dueOn: maybe(day) })),
});

export type Additions = Required<v.InferInput<typeof additions>>;

export const noAdditions = (): Additions => ({ newContacts: [], typedContact: '', newFindings: [], newTasks: [] });

/** A finding dates from its meeting, unless that is still to come. */
export const learnedOn = (startAt: string | undefined, now: number) =>
  plainDate(startAt ? Math.min(Date.parse(startAt), now) : now);

/** Saves an engagement with all that was added inside it, which is linked to it and shared as it is. */
export function saveEngagement(
  tx: Transaction,
  values: Edited<'engagement'> & Partial<Additions>,
  opened?: Opened,
): string {
  const { newContacts, typedContact, newFindings, newTasks } = v.parse(additions, values);
  const { shared, objectiveIds, startAt } = values;
  const people = typedContact ? [...newContacts, { name: typedContact }] : newContacts;
  const contactIds = [
    ...(values.contactIds ?? []),
    ...people.map((person) => tx.create('contact', person, { shared })),
  ];
  const id = saveRecord(tx, 'engagement', { ...values, contactIds }, opened);

  const asOf = learnedOn(startAt, tx.store.clock.now());
  for (const finding of newFindings) {
    tx.create('finding', { ...finding, asOf, objectiveIds, sources: refsTo('engagement', id) }, { shared });
  }
  let rank: string | undefined;
  for (const task of newTasks) {
    rank = lastRank(tx.store, rank);
    tx.create('task', { ...task, rank, objectiveIds, engagementId: id }, { shared });
  }
  return id;
}
