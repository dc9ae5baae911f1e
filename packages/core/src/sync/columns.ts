import * as v from 'valibot';
import { Refusal } from '../accounts/refusals';
import type { Fields } from '../records/declare';
import type { Change, Sent } from './protocol';
import { counterOf, type Vector } from './version';

const WHOLE = 1;
const PATCH = 1;
const SETTLED = 2;

const integers = v.array(v.pipe(v.number(), v.safeInteger()));
const strings = v.array(v.string());

/**
 * Changes as columns, so that like values sit together and compress well. Names are positions in `names`.
 * Counters and times are differences from the previous version's.
 */
export const packed = v.object({
  names: strings,
  /** One for each record. */
  ids: strings,
  /** For each record: kind, flags, number of versions. */
  records: integers,
  /** For each version: part, device, author, flags, shape. */
  versions: integers,
  counters: integers,
  times: integers,
  /** For each version, the rest of `vv` and then `lost`: a length, and that many devices and counters. */
  vectors: integers,
  /** Each shape lists the columns that a body's values are in. */
  shapes: v.array(integers),
  /** The field that each column holds, and its values in order. */
  fields: strings,
  columns: v.array(v.array(v.unknown())),
});

export type Packed = v.InferOutput<typeof packed>;

/** Returns each key's position, adding it on first sight. */
function dictionary(added: (key: string) => void) {
  const positions = new Map<string, number>();
  return (key: string): number => {
    if (!positions.has(key)) {
      positions.set(key, positions.size);
      added(key);
    }
    return positions.get(key) as number;
  };
}

export function pack(changes: readonly Change[]): Packed {
  const out: Packed = {
    names: [],
    ids: [],
    records: [],
    versions: [],
    counters: [],
    times: [],
    vectors: [],
    shapes: [],
    fields: [],
    columns: [],
  };
  const name = dictionary((key) => out.names.push(key));
  const shape = dictionary((key) => out.shapes.push(JSON.parse(key)));
  const column = dictionary((key) => {
    out.fields.push(key.slice(key.indexOf('/') + 1));
    out.columns.push([]);
  });
  const vector = (of: Vector, except?: string) => {
    const entries = Object.entries(of).filter(([device]) => device !== except);
    out.vectors.push(entries.length);
    for (const [device, counter] of entries) out.vectors.push(name(device), counter);
  };
  const counters = new Map<string, number>();
  let time = 0;

  for (const { kind, id, whole, versions } of changes) {
    out.ids.push(id);
    out.records.push(name(kind), whole ? WHOLE : 0, versions.length);
    for (const { part, version, patch, settled } of versions) {
      const { device, author, at, body } = version;
      const used = Object.entries(body).flatMap(([field, value]) => {
        if (value === undefined) return [];
        const index = column(`${name(kind)}/${field}`);
        out.columns[index]?.push(value);
        return [index];
      });
      const flags = (patch ? PATCH : 0) | (settled ? SETTLED : 0);
      out.versions.push(name(part), name(device), name(author), flags, shape(JSON.stringify(used)));
      out.counters.push(counterOf(version) - (counters.get(device) ?? 0));
      counters.set(device, counterOf(version));
      out.times.push(at - time);
      time = at;
      vector(version.vv, device);
      vector(version.lost);
    }
  }
  return out;
}

class MalformedChanges extends Refusal {
  constructor() {
    super('malformed', 'The columns of these changes do not fit together.');
  }
}

function pick<Item>(list: readonly Item[], at: number): Item {
  if (at < 0 || at >= list.length) throw new MalformedChanges();
  return list[at] as Item;
}

function reader<Item>(list: readonly Item[]): () => Item {
  let at = 0;
  return () => pick(list, at++);
}

/** Each step consumes input, so the result is never much larger than the message. */
export function unpack(from: Packed): Change[] {
  const record = reader(from.records);
  const version = reader(from.versions);
  const counter = reader(from.counters);
  const elapsed = reader(from.times);
  const entry = reader(from.vectors);
  const columns = from.columns.map(reader);
  const name = (at: number) => pick(from.names, at);
  const positive = (value: number) => {
    if (!Number.isSafeInteger(value) || value < 1) throw new MalformedChanges();
    return value;
  };
  const vector = () => {
    const entries: [string, number][] = [];
    for (let left = entry(); left > 0; left--) entries.push([name(entry()), positive(entry())]);
    return Object.fromEntries(entries);
  };
  const counters = new Map<string, number>();
  let at = 0;

  function nextVersion(): Sent {
    const [part, device, author, flags] = [name(version()), name(version()), name(version()), version()];
    const values = pick(from.shapes, version()).map((index) => [pick(from.fields, index), pick(columns, index)()]);
    const own = positive((counters.get(device) ?? 0) + counter());
    counters.set(device, own);
    at += elapsed();
    const vv = { ...vector(), [device]: own };
    const body: Fields = Object.fromEntries(values);
    const marks = { ...(flags & PATCH && { patch: true }), ...(flags & SETTLED && { settled: true }) };
    return { part, version: { device, author, vv, lost: vector(), at, body }, ...marks };
  }

  return from.ids.map((id) => {
    const change: Change = { kind: name(record()), id, ...(record() & WHOLE && { whole: true }), versions: [] };
    for (let left = record(); left > 0; left--) change.versions.push(nextVersion());
    return change;
  });
}
