import * as v from 'valibot';
import { plainDate } from '../dates';
import type { Stored } from '../records/catalog';
import { contact } from '../records/contact';
import { day, id, line, listOf, maybe, prose, refsTo } from '../records/fields';
import { findingCore } from '../records/finding';
import { promiseCore } from '../records/promise';
import { taskTitle } from '../records/task';
import { type Edited, type Opened, saveRecord } from '../store/actions';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { ownFollowUp } from '../tasks/actions';
import { lastRank } from '../tasks/order';

/** What an engagement's editor can create along with it. */
export const additions = v.object({
  newContacts: listOf(contact.schema),
  /** A name typed but not yet added, which counts as one more new contact. */
  typedContact: line(),
  newFindings: listOf(findingCore),
  /** Existing findings that this meeting bears out. */
  citingFindingIds: listOf(id),
  newTasks: listOf(v.object({ title: taskTitle, description: prose(), dueOn: maybe(day) })),
  /** `with` is a known contact's id, or a new contact's name. */
  newPromises: listOf(v.object({ ...promiseCore, with: maybe(v.string()) })),
});

export type Additions = Required<v.InferInput<typeof additions>>;

export const noAdditions = (): Additions => ({
  newContacts: [],
  typedContact: '',
  newFindings: [],
  citingFindingIds: [],
  newTasks: [],
  newPromises: [],
});

/** A finding dates from its meeting, unless that is still to come. */
export const learnedOn = (startAt: string | undefined, now: number) =>
  plainDate(startAt ? Math.min(Date.parse(startAt), now) : now);

/** Saves an engagement with all that was added inside it, which is linked to it and shared as it is. */
export function saveEngagement(
  tx: Transaction,
  values: Edited<'engagement'> & Partial<Additions>,
  opened?: Opened,
): string {
  const { newContacts, typedContact, newFindings, citingFindingIds, newTasks, newPromises } = v.parse(
    additions,
    values,
  );
  const { shared, objectiveIds, startAt } = values;
  const people = typedContact ? [...newContacts, { name: typedContact }] : newContacts;
  const present = new Map((values.contactIds ?? []).map((known) => [known, known]));
  for (const person of people) {
    if (!present.has(person.name)) present.set(person.name, tx.create('contact', person, { shared }));
  }
  const contactIds = [...present.values()];
  const id = saveRecord(tx, 'engagement', { ...values, contactIds }, opened);

  const asOf = learnedOn(startAt, tx.store.clock.now());
  for (const finding of newFindings) {
    tx.create('finding', { ...finding, asOf, objectiveIds, sources: refsTo('engagement', id) }, { shared });
  }
  for (const findingId of citingFindingIds) {
    const sources = tx.get('finding', findingId)?.sources.filter((source) => source.id !== id);
    if (sources) tx.update('finding', findingId, { sources: [...sources, ...refsTo('engagement', id)] });
  }
  for (const promise of newPromises) {
    // With several people in the room, nobody is named unless the user said who.
    const contactId = contactIds.length === 1 ? contactIds[0] : present.get(promise.with ?? '');
    tx.create('promise', { ...promise, madeOn: asOf, contactId, engagementId: id }, { shared });
  }
  let rank: string | undefined;
  for (const task of newTasks) {
    rank = lastRank(tx.store, rank);
    tx.create('task', { ...task, ...ownFollowUp(tx.store, shared), rank, objectiveIds, engagementId: id }, { shared });
  }
  return id;
}

/** What may follow an engagement's share switch: all made inside it, and those of its contacts met in no other shared one. */
export function followersOf(store: Store, id: string): Stored[] {
  const metElsewhere = (contactId: string) =>
    store.linkedTo('engagement', contactId).some((other) => other.id !== id && other.shared);
  const contacts = (store.get('engagement', id)?.contactIds ?? []).flatMap((contactId) =>
    metElsewhere(contactId) ? [] : (store.get('contact', contactId) ?? []),
  );
  return [
    ...contacts,
    ...store.linkedTo('finding', id),
    ...store.linkedTo('promise', id),
    ...store.linkedTo('task', id),
  ];
}
