import { UserError } from '../errors';
import { grouped } from '../text';

const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  fileBytes: 50 * MEGABYTE,
  /** Of everything read from a zip, the zips inside it included. */
  unpackedBytes: 100 * MEGABYTE,
  zipEntries: 110_000,
  zipDepth: 3,
  /** Rows, cards or shapes. */
  items: 100_000,
  columns: 1000,
  cellLength: 100_000,
  /** Of XML elements, or of JSON's lists and objects. */
  nesting: 100,
  /** Of all the shapes in one KML file, where a point can take as little as four bytes. */
  points: 2_000_000,
  /** Lines, cells, XML tags or JSON values: each costs far more memory than the few bytes that it takes. */
  pieces: 5_000_000,
  /** Of all items together. A small file can give one long text to many rows or shapes. */
  characters: 50_000_000,
};

export const megabytes = (bytes: number) => `${Math.ceil(bytes / MEGABYTE)} MB`;

/** Call with a picked file's size before reading it. */
export function checkFileSize(bytes: number): void {
  if (bytes === 0) throw new UserError('This file is empty.');
  if (bytes <= LIMITS.fileBytes) return;
  throw new UserError(`This file is ${megabytes(bytes)}, and the limit is ${megabytes(LIMITS.fileBytes)}. Split it.`);
}

/** Refuses the whole file, where another `UserError` may skip only one item of it. */
export class OverLimit extends UserError {}

export function checkCount(found: number, noun: string, limit = LIMITS.items): void {
  if (found > limit) throw new OverLimit(`This file has more than ${grouped(limit)} ${noun}. Split it.`);
}

/** A running count, which throws once it passes the limit. */
export function tally(noun: string, limit: number) {
  let total = 0;
  return (more: number) => {
    total += more;
    checkCount(total, noun, limit);
  };
}
export type Tally = ReturnType<typeof tally>;

/** Counts the signs at which a parser would cut the text, before it makes an object of every piece. */
export function countSigns(text: string, signs: string, add: Tally): void {
  for (const sign of signs) for (let at = text.indexOf(sign); at >= 0; at = text.indexOf(sign, at + 1)) add(1);
}

export function checkNesting(depth: number): void {
  if (depth > LIMITS.nesting) throw new OverLimit(`This file is nested more than ${LIMITS.nesting} levels deep.`);
}
