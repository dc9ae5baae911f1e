import { DAY } from '../clock';
import { type Input, KINDS, type Kind, type Stored } from '../records/catalog';
import type { Ref } from '../records/fields';
import type { Parts } from './entry';
import type { Store } from './store';
import type { Transaction } from './transaction';

export const TRASH_DAYS = 30;

/** What an editor hands over: the record's fields and its share switch. */
export type Edited<K extends Kind> = Input<K> & { shared: boolean };

/** An existing record as its editor found it. */
export interface Opened {
  id: string;
  base?: Parts;
  /** The share switch then. One left untouched must not undo what another device has done since. */
  shared?: boolean;
}

/** Creates the record, or updates it when `opened` is given. Returns its id. */
export function saveRecord<K extends Kind>(tx: Transaction, kind: K, values: Edited<K>, opened?: Opened): string {
  if (!opened) return tx.create(kind, values, { shared: values.shared });
  tx.update(kind, opened.id, values, opened.base);
  if (values.shared !== opened.shared) tx.setShared(kind, opened.id, values.shared);
  return opened.id;
}

export function shareRecords(tx: Transaction, records: readonly Stored[]): void {
  for (const { kind, id } of records) tx.setShared(kind, id, true);
}

/** A deleted or unshared record is left out. */
export const present = <K extends Kind>(store: Store, kind: K, ids: readonly string[]) =>
  ids.flatMap((id) => store.get(kind, id) ?? []).filter(({ deleted }) => !deleted);

/** Those of the linked records that teammates could not open. */
export function privateAmong(store: Store, links: readonly Ref[]): Stored[] {
  const linked = new Set(links.flatMap((link) => store.find(link) ?? []));
  return [...linked].filter((record) => !record.shared && !record.sample && !record.deleted);
}

/** Everything in the trash, the latest to be deleted first. */
export function trashed(store: Store): Stored[] {
  return KINDS.flatMap((kind): readonly Stored[] => store.trash(kind)).sort((a, b) =>
    b.updatedAt.localeCompare(a.updatedAt),
  );
}

export const purgeTime = (record: Stored) => Date.parse(record.updatedAt) + TRASH_DAYS * DAY;

/** Shared records are left to the server, whose tombstone reaches everyone. */
export function purgeExpired(tx: Transaction): void {
  for (const record of trashed(tx.store)) {
    if (!record.shared && purgeTime(record) <= tx.store.clock.now()) tx.purge(record.kind, record.id);
  }
}
