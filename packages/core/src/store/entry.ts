import * as v from 'valibot';
import { type Kind, type Stored, typeOf } from '../records/catalog';
import type { Fields, RecordType } from '../records/declare';
import type { Access } from '../records/permissions';
import { type Heads, winner } from '../sync/version';
import { declareTable } from './table';

/** A record's heads by part. An editor holds on to these as they were when it opened. */
export type Parts = Readonly<Record<string, Heads>>;

export const parts = v.custom<Parts>(
  (value) => typeof value === 'object' && value !== null && Object.values(value).every(Array.isArray),
);

const entry = v.object({ parts, shared: v.optional(v.boolean()), sample: v.optional(v.boolean()) });

/** A record as it is stored: its versions, and what only this device knows about it. */
export type Entry = v.InferOutput<typeof entry>;

export const ENTRY_TABLE_PREFIX = 'records/';

/** Takes any name, since collections from a newer app are kept too. */
export const entryTable = (collection: string) => declareTable(ENTRY_TABLE_PREFIX + collection, entry);

export const accessOf = (of: Parts) => (winner(of.access)?.body ?? null) as Access | null;

const keyedPrefix = (type: RecordType) => `${type.keyed}.`;

/** A record's fields, dealt out to the bodies of its parts. */
export function splitFields(type: RecordType, fields: Fields): Record<string, Fields> {
  const bodies: Record<string, Fields> = { main: {} };
  for (const [field, value] of Object.entries(fields)) {
    if (field === type.keyed) {
      for (const [key, body] of Object.entries(value as Record<string, Fields>)) bodies[keyedPrefix(type) + key] = body;
    } else {
      const part = type.parts?.[field] ?? 'main';
      bodies[part] ??= {};
      bodies[part][field] = value;
    }
  }
  return bodies;
}

/** The winning bodies put back together. A field counts only in its own part, or it would escape `canWrite`. */
export function joinFields(type: RecordType, of: Parts): Fields {
  const fields: Fields = { ...winner(of.main)?.body };
  for (const [field, part] of Object.entries(type.parts ?? {})) fields[field] = winner(of[part])?.body?.[field];
  if (type.keyed) {
    const prefix = keyedPrefix(type);
    const bodies = Object.entries(of).flatMap(([part, heads]) => {
      const body = part.startsWith(prefix) && winner(heads)?.body;
      return body ? [[part.slice(prefix.length), body]] : [];
    });
    fields[type.keyed] = Object.fromEntries(bodies);
  }
  return fields;
}

/** Undefined for a purged record, and for one whose parts are incomplete or unreadable. */
export function assemble<K extends Kind>(kind: K, id: string, stored: Entry | undefined): Stored<K> | undefined {
  const main = winner(stored?.parts.main)?.body;
  const access = stored && accessOf(stored.parts);
  if (!stored || !main || !access) return undefined;
  const type = typeOf(kind);
  const parsed = v.safeParse(type.schema, joinFields(type, stored.parts));
  if (!parsed.success) return undefined;
  let updatedAt = 0;
  for (const [part, heads] of Object.entries(stored.parts)) {
    // A drag in a list is no change to the record.
    if (part !== 'rank') updatedAt = Math.max(updatedAt, winner(heads)?.at ?? 0);
  }
  return Object.assign(parsed.output, {
    kind,
    id,
    ownerId: access.ownerId,
    updatedAt: new Date(updatedAt).toISOString(),
    shared: stored.shared === true,
    deleted: main.deleted === true,
    sample: stored.sample === true,
  }) as unknown as Stored<K>;
}
