import type { Connection } from '../accounts/connection';
import type { ServerFile } from '../accounts/schemas';
import { downloadInPieces } from '../accounts/server-files';
import { UserError } from '../errors';
import { stopIfCancelled, type Watch } from '../steps';
import { fileName } from '../text';
import { inspectPack } from './packs';
import type { PackFile, TileSource } from './tile-source';

const PACK_LIMIT = 8e9;
const PIECE = 4 * 2 ** 20;

type Append = (piece: Uint8Array, offset: number) => Promise<void>;

export const packTitle = (name: string) => name.replace(/\.pmtiles$/i, '');
export const keptName = (name: string) => fileName(packTitle(name), 'pmtiles');

/** It names the file's version too, so that a download never resumes into a file that has since been replaced. */
export const copyOf = ({ name, size, modifiedAt }: ServerFile) => `${size}_${modifiedAt}_${keptName(name)}`;

export interface Unfinished {
  copy: string;
  name: string;
  size: number;
  held: number;
}

export async function unfinishedPacks(source: TileSource): Promise<Unfinished[]> {
  return [...(await source.copies())].map(([copy, held]) => {
    const [size, , ...name] = copy.split('_');
    return { copy, name: name.join('_'), size: Number(size), held };
  });
}

function failedToKeep(cause: unknown): never {
  throw new UserError('Could not keep the pack: this device’s storage is full or failing.', { cause });
}

/** Checks a pack, then has `fill` add what the copy lacks. It replaces one of the same name only once it is whole. */
async function keep(
  source: TileSource,
  file: PackFile,
  copy: string,
  { onProgress }: Watch,
  fill: (from: number, append: Append) => Promise<void>,
): Promise<void> {
  if (file.size > PACK_LIMIT) throw new UserError('A map pack can be at most 8 GB. Cut out a smaller area.');
  await inspectPack(file);
  const name = keptName(file.name);
  let from = 0;
  for (const earlier of await unfinishedPacks(source)) {
    if (earlier.copy === copy) from = earlier.held;
    else if (earlier.name === name) await source.discard(earlier.copy);
  }
  onProgress?.(from / file.size);
  await fill(from, async (piece, offset) => {
    await source.append(copy, piece, offset).catch(failedToKeep);
    onProgress?.((offset + piece.length) / file.size);
  });
  const replaced = (await source.list()).filter((kept) => kept.name === name);
  await source.finish(copy, name).catch(failedToKeep);
  for (const old of replaced) await old.remove();
}

/** A picked file has no version to tell it from another of its name and size, so its copy is never resumed. */
export async function importPack(source: TileSource, file: PackFile, watch: Watch = {}): Promise<void> {
  const copy = copyOf({ ...file, modifiedAt: 0 });
  await source.discard(copy);
  await keep(source, file, copy, watch, async (from, append) => {
    for (let start = from; start < file.size; start += PIECE) {
      stopIfCancelled(watch.signal);
      const end = Math.min(start + PIECE, file.size);
      const piece = await file.read(start, end);
      if (piece.length !== end - start) throw new UserError('The file changed while it was being copied. Try again.');
      await append(piece, start);
    }
  }).finally(() => source.discard(copy));
}

/** Goes on from wherever an earlier download of this file stopped. */
export function downloadPack(source: TileSource, connection: Connection, file: ServerFile, watch: Watch = {}) {
  const download = (from: number, size: number, onPiece: Append) =>
    downloadInPieces(connection, 'maps', { ...file, size }, { signal: watch.signal, from, onPiece });
  // Read in ranges like any other pack, so that a bad one is refused before it is downloaded.
  async function read(start: number, end: number) {
    const range = new Uint8Array(end - start);
    await download(start, end, async (piece, offset) => range.set(piece, offset - start));
    return range;
  }
  return keep(source, { ...file, read }, copyOf(file), watch, (from, append) => download(from, file.size, append));
}
