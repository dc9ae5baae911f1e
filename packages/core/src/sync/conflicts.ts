import { generateKeyBetween } from 'fractional-indexing';
import * as v from 'valibot';
import { DAY } from '../clock';
import { UserError } from '../errors';
import { type Input, isKind, type Kind, typeOf } from '../records/catalog';
import type { Fields } from '../records/declare';
import type { Ref } from '../records/fields';
import { canWrite } from '../records/permissions';
import { copyPhoto } from '../sites/photos';
import type { SitePhoto } from '../sites/records';
import { entryTable, joinFields } from '../store/entry';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { isFrozen, writeOf } from './parts';
import { type Conflict, conflictTable } from './tables';
import { changedFields, winner } from './version';

export const CONFLICT_DAYS = 7;

export type Listed = Conflict & { key: string; kind: Kind };

/** The latest first. Those of a kind that this app does not know wait for one that does. */
export function conflictsOf(store: Store): Listed[] {
  const known = [...store.rows(conflictTable)].filter(([, { kind }]) => isKind(kind));
  return known.map(([key, conflict]) => ({ ...conflict, key }) as Listed).sort((a, b) => b.listedAt - a.listedAt);
}

const entryOf = (store: Store, { kind, id }: Ref) => store.rows(entryTable(kind)).get(id);

/** The version that stands in the conflict's place. Undefined when the record is gone. */
export const currentOf = (store: Store, conflict: Conflict) => winner(entryOf(store, conflict)?.parts[conflict.part]);

export interface Difference {
  field: string;
  /** The group that holds the field, such as an annex's heading or an assessment's answers. */
  within?: string;
  kept: unknown;
  current: unknown;
}

export const isBlank = (value: unknown) => (Array.isArray(value) ? value.length === 0 : !value && value !== 0);

/** A link is an object too, but half of one means nothing. */
const isGroup = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value) && !('id' in value);

function compare(keptFields: Fields, currentFields: Fields, within?: string): Difference[] {
  const changed = { ...changedFields(currentFields, keptFields), ...changedFields(keptFields, currentFields) };
  return Object.keys(changed).flatMap((field) => {
    const [kept, current] = [keptFields[field], currentFields[field]];
    if (!within && isGroup(kept) && isGroup(current)) return compare(kept, current, field);
    return isBlank(kept) && isBlank(current) ? [] : { field, within, kept, current };
  });
}

/** The fields in which the two versions differ. */
export const differences = (store: Store, conflict: Conflict) =>
  compare(conflict.version.body, currentOf(store, conflict)?.body ?? {});

export function mayRestore(store: Store, conflict: Conflict): boolean {
  const entry = entryOf(store, conflict);
  if (!entry?.parts.main || isFrozen(entry.parts, conflict.part) || !recordWith(store, conflict)) return false;
  return !entry.shared || canWrite(store.identity, writeOf(entry.parts, conflict.part, conflict.version.body));
}

/** The record's fields as they would be with the kept version. Undefined if too little is left to make a record. */
export function recordWith(store: Store, { kind, id, part, version }: Conflict): Fields | undefined {
  // A status that lost was about other text, so it is set afresh on the document instead.
  if (!isKind(kind) || part === 'final') return undefined;
  const type = typeOf(kind);
  const { final: _, ...parts } = entryOf(store, { kind, id })?.parts ?? {};
  const body = { ...winner(parts[part])?.body, ...version.body };
  const fields = joinFields(type, { ...parts, [part]: [{ ...version, body }] });
  if (type.parts?.rank) fields.rank ??= generateKeyBetween(null, null);
  const parsed = v.safeParse(type.schema, fields);
  return parsed.success ? parsed.output : undefined;
}

function take(tx: Transaction, key: string): Conflict & { kind: Kind } {
  const conflict = tx.read(conflictTable, key);
  if (!conflict || !isKind(conflict.kind)) throw new UserError('This conflict is no longer listed.');
  tx.remove(conflictTable, key);
  return { ...conflict, kind: conflict.kind };
}

/** A new edit that puts the kept version back. Returns the change that undoes it. */
export function restoreConflict(tx: Transaction, key: string): (tx: Transaction) => void {
  const conflict = take(tx, key);
  const { kind, id, part, version } = conflict;
  const replaced = currentOf(tx.store, conflict)?.body;
  const outOfTrash = part === 'main' && { deleted: false };
  tx.writeParts(kind, id, { [part]: { ...outOfTrash, ...version.body } });
  return (later) => {
    later.writeParts(kind, id, { [part]: { ...outOfTrash, ...replaced } });
    later.put(conflictTable, key, conflict);
  };
}

/** Takes one field of the kept version and leaves the rest as they stand. */
export function restoreField(tx: Transaction, key: string, { field, within, kept }: Difference): void {
  const conflict = take(tx, key);
  const group = within && (currentOf(tx.store, conflict)?.body[within] as Fields);
  tx.update(conflict.kind, conflict.id, within ? { [within]: { ...group, [field]: kept } } : { [field]: kept });
  tx.put(conflictTable, key, { ...conflict, partlyRestored: true });
}

/** For text that cannot go back in its record. Returns the new private record. */
export async function copyConflict(store: Store, conflict: Listed): Promise<Ref> {
  const fields = recordWith(store, conflict);
  if (!fields) throw new UserError('Too little of this record is left to copy. Select the text and copy it instead.');
  const photos = fields.photos as SitePhoto[] | undefined;
  if (photos) fields.photos = await Promise.all(photos.map(async (photo) => (await copyPhoto(store, photo)) ?? photo));
  return store.transact((tx) => {
    const { kind } = take(tx, conflict.key);
    return { kind, id: tx.create(kind, fields as Input<Kind>) };
  });
}

export const dismissConflict = (tx: Transaction, key: string) => tx.remove(conflictTable, key);

export function markConflictsSeen(tx: Transaction): void {
  for (const [key, conflict] of tx.store.rows(conflictTable)) {
    if (conflict.seenAt === undefined) tx.put(conflictTable, key, { ...conflict, seenAt: tx.store.clock.now() });
  }
}

/** The days count from when the user first saw it. Other text exists nowhere else or cannot be restored yet. */
export const expiryOf = ({ reason, seenAt }: Conflict) =>
  reason === 'lost' && seenAt !== undefined ? seenAt + CONFLICT_DAYS * DAY : undefined;

export function expireConflicts(tx: Transaction): void {
  for (const [key, conflict] of tx.store.rows(conflictTable)) {
    if ((expiryOf(conflict) ?? Number.POSITIVE_INFINITY) <= tx.store.clock.now()) tx.remove(conflictTable, key);
  }
}
