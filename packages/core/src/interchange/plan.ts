import murmur from 'imurmurhash';
import * as v from 'valibot';
import { UserError } from '../errors';
import { type Input, type Kind, typeOf, type Values } from '../records/catalog';
import { type Steps, stretch } from '../steps';
import type { Store } from '../store/store';
import { importTable, type NewRecord } from './imports';
import type { Item } from './item';
import { itemsOf, type Source } from './read';
import { TARGETS, type Target, type TargetKind } from './targets';

/** One for each item in the file, with either a record to save or the reason that there is none. */
export type Planned = { index: number; item: Item } & (
  | { record: NewRecord; reason?: never }
  | { record?: never; reason: string }
);

function validate(kind: TargetKind, input: unknown) {
  const parsed = v.safeParse(typeOf(kind).schema, input);
  if (parsed.success) return parsed.output as Values<Kind>;
  const [issue] = parsed.issues;
  throw new UserError(`Its ${issue.path?.[0].key ?? 'text'} cannot be saved. ${issue.message}.`);
}

/** Two 32-bit hashes, since one alone would confuse some pair among 100,000 items. */
function fingerprintOf(text: string): string {
  // The library takes a character for a byte, and would mix a wider one into its neighbour whatever the seed.
  const ascii = text.replace(/[^ -~]+/g, encodeURIComponent);
  return `${murmur(ascii, 1).result().toString(36)}-${murmur(ascii, 2).result().toString(36)}`;
}

function fingerprintsIn(store: Store, kind: TargetKind): Set<string> {
  const made = [...store.rows(importTable).values()].flatMap((batch) => (batch.kind === kind ? batch.records : []));
  return new Set(made.filter(({ id }) => store.get(kind, id)?.deleted === false).map((each) => each.fingerprint));
}

/** What importing would do. Nothing is saved. */
export function* planImport(store: Store, source: Source, kind: TargetKind, swap = false): Steps<Planned[]> {
  const target = TARGETS[kind] as Target;
  const items = yield* stretch(itemsOf(source, swap), 0, 0.3);
  const imported = fingerprintsIn(store, kind);
  const held = new Set<string>();
  for (const record of store.list(kind)) {
    for (const mark of record.sample ? [] : target.marks(record)) held.add(mark);
    yield 0.3;
  }
  const earlier = new Map<string, string>();

  function recordFor(item: Item): NewRecord {
    if (item.problem) throw new UserError(item.problem);
    const values = validate(kind, target.toRecord(item));
    const fingerprint = fingerprintOf(JSON.stringify(values));
    if (imported.has(fingerprint) || (held.size > 0 && target.marks(values).some((mark) => held.has(mark)))) {
      throw new UserError('You already have it.');
    }
    if (earlier.has(fingerprint)) throw new UserError(`It repeats ${earlier.get(fingerprint)}.`);
    earlier.set(fingerprint, item.where);
    return { values: values as Input<TargetKind>, fingerprint, ...(item.person && item.name && { person: true }) };
  }

  const plan: Planned[] = [];
  for (const [index, item] of items.entries()) {
    try {
      plan.push({ index, item, record: recordFor(item) });
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      plan.push({ index, item, reason: error.message });
    }
    yield 0.3 + (0.7 * index) / items.length;
  }
  return plan;
}

/** Contacts for cards and for sheets of people or without positions; otherwise overlays. */
export function likelyTarget({ items, table }: Source): TargetKind {
  if (items) return items.some((item) => item.person) ? 'contact' : 'overlay';
  const has = (...keys: string[]) => keys.some((key) => key in table.columns);
  if (has('phone', 'otherPhone', 'email', 'role', 'givenName')) return 'contact';
  return has('lat', 'lon', 'grid', 'wkt') ? 'overlay' : 'contact';
}
