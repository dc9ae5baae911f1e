import * as v from 'valibot';
import { isKind, type Kind, type Stored, typeOf } from '../records/catalog';
import type { Fields, RecordType } from '../records/declare';
import { accessOf, isFrozen, type Parts, parts, removalOf } from '../sync/parts';
import { winner } from '../sync/version';
import type { Table } from './table';

export type { Parts };

const entry = v.object({
  /** What the user sees. Empty once the content is gone. */
  parts,
  shared: v.optional(v.boolean()),
  sample: v.optional(v.boolean()),
  /** What the team holds of a record that was unshared or purged. */
  tombstone: v.optional(parts),
  /** This device's private copy was purged, so no backup brings it back. */
  purged: v.optional(v.boolean()),
});

/** A record as it is stored: its versions, and what only this device knows about it. */
export type Entry = v.InferOutput<typeof entry>;

export const ENTRY_TABLE_PREFIX = 'records/';

/** Takes any name, since collections from a newer app are kept too. */
export const entryTable = (collection: string): Table<Entry> => ({
  name: ENTRY_TABLE_PREFIX + collection,
  schema: entry,
});

/** The versions that this device shares with the team. A private copy is never among them. */
export const teamParts = (of: Entry | undefined): Parts => (of?.shared ? of.parts : (of?.tombstone ?? {}));

/** Purged, as opposed to never shared with this device. */
export const wasPurged = (of: Entry | undefined) => of?.purged === true || removalOf(teamParts(of)) === 'purged';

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
  for (const [field, part] of Object.entries(type.parts ?? {})) {
    const safest = type.safest?.[field];
    const stands = safest && !isFrozen(of, part) && of[part]?.some(({ body }) => body[field] === safest);
    fields[field] = stands ? safest : winner(of[part])?.body?.[field];
  }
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
  return Object.assign(type.shown?.(parsed.output) ?? parsed.output, {
    kind,
    id,
    ownerId: access.ownerId,
    updatedAt: new Date(updatedAt).toISOString(),
    shared: stored.shared === true,
    deleted: main.deleted === true,
    sample: stored.sample === true,
  }) as unknown as Stored<K>;
}

/** The sealed files that any head names, losers too, since one may yet be restored. */
export function filesOf(kind: string, of: Parts): string[] {
  const type = isKind(kind) ? typeOf(kind) : undefined;
  if (!type?.files) return [];
  const files = Object.entries(of).flatMap(([part, heads]) =>
    heads.flatMap((head) => {
      const parsed = v.safeParse(type.schema, joinFields(type, { ...of, [part]: [head] }));
      return (parsed.success && type.files?.(parsed.output)) || [];
    }),
  );
  return [...new Set(files)];
}
