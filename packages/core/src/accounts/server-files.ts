import * as v from 'valibot';
import { systemClock } from '../clock';
import type { Connection } from './connection';
import { Pace, PIECE } from './pace';
import { Unreachable } from './refusals';
import { Abandoned, Requests } from './requests';
import { type ServerFile, type Shelf, serverFile } from './schemas';

/** A map pack can be gigabytes. */
const LARGEST_PIECE = 8 * 1024 * 1024;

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

/** Downloads in ranges that suit the link. A range that fails is asked for again. */
export async function downloadInPieces(
  connection: Connection,
  shelf: Shelf,
  file: ServerFile,
  { signal, from = 0, onPiece }: DownloadOptions,
): Promise<void> {
  const requests = new Requests(connection, `/files/${shelf}`);
  const path = `/${encodeURIComponent(file.name)}?modifiedAt=${file.modifiedAt}`;
  const pace = new Pace({ ...PIECE, most: LARGEST_PIECE }, systemClock);
  const abandon = () => requests.abandon();
  let offset = from;

  async function nextRange(size: number) {
    if (signal?.aborted) throw new Abandoned();
    const length = Math.min(size, file.size - offset);
    return requests.send(path, { headers: { range: `bytes=${offset}-${offset + length - 1}` } }, (bytes) => {
      if (bytes.length !== length) throw new Unreachable();
      return bytes;
    });
  }

  signal?.addEventListener('abort', abandon);
  try {
    while (offset < file.size) {
      const bytes = await pace.persist(nextRange);
      await onPiece(bytes, offset);
      offset += bytes.length;
    }
  } finally {
    signal?.removeEventListener('abort', abandon);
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
