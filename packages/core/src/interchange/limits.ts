import { UserError } from '../errors';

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
  /** Of XML elements or GeoJSON collections. */
  nesting: 100,
  xmlElements: 3_000_000,
};

export const megabytes = (bytes: number) => `${Math.ceil(bytes / MEGABYTE)} MB`;

/** Call with a picked file's size before reading it. */
export function checkFileSize(bytes: number): void {
  if (bytes === 0) throw new UserError('This file is empty.');
  if (bytes <= LIMITS.fileBytes) return;
  throw new UserError(`This file is ${megabytes(bytes)}, and the limit is ${megabytes(LIMITS.fileBytes)}. Split it.`);
}

export function checkCount(found: number, noun: string, limit = LIMITS.items): void {
  if (found > limit) throw new UserError(`This file has more than ${limit.toLocaleString('en-US')} ${noun}. Split it.`);
}
