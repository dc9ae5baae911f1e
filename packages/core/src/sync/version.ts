import { deepEqual } from 'fast-equals';
import type { Fields } from '../records/declare';

/** A counter for each device. */
export type Vector = Readonly<Record<string, number>>;

/** One immutable state of one part of a record. Its id is `(device, vv[device])`. */
export interface Version {
  device: string;
  author: string;
  /** Everything that this version follows. */
  vv: Vector;
  /** Losing versions that it or its ancestors replaced. */
  lost: Vector;
  /** When it was written, in milliseconds. Decides only between edits that did not see each other. */
  at: number;
  body: Fields;
}

/** The versions of a part that nothing follows yet. More than one means concurrent edits. */
export type Heads = readonly Version[];

export const counterOf = (version: Version) => version.vv[version.device] ?? 0;

export const idOf = (version: Version) => `${version.device}.${counterOf(version)}`;

/** A version's id, as a vector of one entry. */
export const dotOf = (version: Version): Vector => ({ [version.device]: counterOf(version) });

export function covers(a: Vector, b: Vector): boolean {
  return Object.entries(b).every(([device, counter]) => (a[device] ?? 0) >= counter);
}

export function pointwiseMax(vectors: readonly Vector[]): Vector {
  const max: Record<string, number> = {};
  for (const vector of vectors) {
    for (const [device, counter] of Object.entries(vector)) max[device] = Math.max(max[device] ?? 0, counter);
  }
  return max;
}

export const covered = (heads: Heads | undefined, version: Version) =>
  heads?.some((head) => covers(head.vv, version.vv)) ?? false;

/** Returns the same `heads` when they already cover the newcomer, so a retry is harmless. */
export function merge(heads: Heads, newcomer: Version): Heads {
  if (covered(heads, newcomer)) return heads;
  return [...heads.filter((head) => !covers(newcomer.vv, head.vv)), newcomer];
}

/** When it was marked final, or 0. All parts of a record get the same mark, so they win or lose together. */
export const markOf = (version: Version | undefined) =>
  typeof version?.body.final === 'number' ? version.body.final : 0;

const isFinal = (version: Version) => markOf(version) > 0;

/** A final version is `adopted` when whoever marked it did not write its text. */
export const wroteText = (userId: string, version: Version | undefined) =>
  version?.author === userId && !(isFinal(version) && version.body.adopted);

const textOf = ({ final, adopted, whenFinal, ...text }: Fields) => text;

export const sameText = (a: Version, b: Version | undefined) =>
  b !== undefined && deepEqual(textOf(a.body), textOf(b.body));

function beats(a: Version, b: Version): boolean {
  if (markOf(a) !== markOf(b)) return markOf(a) > markOf(b);
  if (a.at !== b.at) return a.at > b.at;
  return a.device === b.device ? counterOf(a) > counterOf(b) : a.device > b.device;
}

/** The later final mark, then the later time, then the larger id. */
export function winner(heads: Heads = []): Version | undefined {
  let best = heads[0];
  for (const head of heads) if (best && beats(head, best)) best = head;
  return best;
}

export interface Stamp {
  device: string;
  counter: number;
  author: string;
  at: number;
}

export type Ancestry = Pick<Version, 'vv' | 'lost'>;

/** What a version that replaces all of `heads` follows, and which of those had lost. */
export function ancestry(heads: Heads): Ancestry {
  const best = winner(heads);
  const losers = heads.filter((head) => head !== best).map(dotOf);
  return {
    vv: pointwiseMax(heads.map((head) => head.vv)),
    lost: pointwiseMax([...heads.map((head) => head.lost), ...losers]),
  };
}

/** The version that follows all of `heads`. */
export function successor(heads: Heads, { device, counter, author, at }: Stamp, body: Fields): Version {
  const { vv, lost } = ancestry(heads);
  return { device, author, vv: { ...vv, [device]: counter }, lost, at, body };
}

/**
 * The heads that an edit starts from: those seen when the editor opened, plus whatever this device wrote since.
 * A new counter covers the device's earlier ones, so an edit that ignored them would erase them with no conflict.
 */
export function editBase(opened: Heads, current: Heads, device: string): Heads {
  const seen = Math.max(0, ...opened.map((head) => head.vv[device] ?? 0));
  // A final mark that changed no text must not beat an edit saved after reopening.
  const onlyMarked = (head: Version) => isFinal(head) && sameText(head, winner(opened));
  return current.filter((head) => (head.vv[device] ?? 0) > seen || onlyMarked(head)).reduce(merge, opened);
}

export function changedFields(before: Fields = {}, after: Fields): Fields {
  return Object.fromEntries(Object.entries(after).filter(([field, value]) => !deepEqual(before[field], value)));
}

/** Whether `after` can travel as its changed fields, which cannot say that a field was removed. */
export const keepsFields = (before: Fields, after: Fields) =>
  Object.keys(before).every((field) => after[field] !== undefined);
