import * as v from 'valibot';
import { UserError } from '../errors';
import type { Connection } from './connection';
import { Unreachable } from './refusals';
import { type ServerFile, type Shelf, serverFile } from './schemas';

/** About half a minute at 64 kbit/s, which is the most that a dropped link then costs. */
const PIECE = 256 * 1024;
const LARGEST_PIECE = 8 * 1024 * 1024;
const QUICK = 1000;
const ATTEMPTS = 3;

/** The files that the server's operator has put on a shelf. */
export function listServerFiles(connection: Connection, shelf: Shelf): Promise<ServerFile[]> {
  return connection.call('GET', `/files/${shelf}`, v.array(serverFile));
}

export interface DownloadOptions {
  signal?: AbortSignal;
  /** Where to resume. */
  from?: number;
  /** Gets each piece in order, so that a large file need not fit in memory. */
  onPiece(bytes: Uint8Array<ArrayBuffer>, offset: number): unknown;
}

/** Downloads in ranges that grow on a quick link. A range that fails is asked for again. */
export async function downloadInPieces(
  connection: Connection,
  shelf: Shelf,
  file: ServerFile,
  { signal, from = 0, onPiece }: DownloadOptions,
): Promise<void> {
  const path = `/files/${shelf}/${encodeURIComponent(file.name)}?modifiedAt=${file.modifiedAt}`;

  async function readRange(start: number, length: number, attempts = ATTEMPTS): Promise<Uint8Array<ArrayBuffer>> {
    try {
      const response = await connection.fetch(path, {
        signal,
        headers: { range: `bytes=${start}-${start + length - 1}` },
      });
      const bytes = new Uint8Array(await response.arrayBuffer());
      if (bytes.length !== length) throw new Unreachable();
      return bytes;
    } catch (error) {
      if (signal?.aborted || (error instanceof UserError && !(error instanceof Unreachable))) throw error;
      if (attempts === 1) throw new Unreachable(error);
      return readRange(start, length, attempts - 1);
    }
  }

  let piece = PIECE;
  for (let offset = from; offset < file.size; ) {
    const began = performance.now();
    const bytes = await readRange(offset, Math.min(piece, file.size - offset));
    piece = performance.now() - began < QUICK ? Math.min(piece * 2, LARGEST_PIECE) : PIECE;
    await onPiece(bytes, offset);
    offset += bytes.length;
  }
}

/** The whole file, in memory. `onProgress` gets a fraction from 0 to 1. */
export async function downloadServerFile(
  connection: Connection,
  shelf: Shelf,
  file: ServerFile,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?(fraction: number): void } = {},
): Promise<Uint8Array<ArrayBuffer>> {
  const whole = new Uint8Array(file.size);
  await downloadInPieces(connection, shelf, file, {
    signal,
    onPiece(bytes, offset) {
      whole.set(bytes, offset);
      onProgress?.((offset + bytes.length) / file.size);
    },
  });
  return whole;
}
