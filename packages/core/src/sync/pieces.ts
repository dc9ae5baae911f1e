import * as v from 'valibot';
import { Pace, PIECE } from '../accounts/pace';
import { Unreachable } from '../accounts/refusals';
import type { Requests } from '../accounts/requests';
import type { Clock } from '../clock';
import type { Bytes } from '../vault/ports';
import { concatBytes, fromUtf8 } from '../vault/sealing';
import { type OnProgress, type Piece, REQUEST_LIMIT } from './protocol';
import { SIZE_HEADER, storedBytes } from './wire';

/** How many interrupted downloads are kept in memory. */
const UNFINISHED = 4;

const sizeHeader = v.pipe(v.string(), v.digits(), v.transform(Number), v.maxValue(REQUEST_LIMIT));

/** Moves bytes that never change, a piece at a time, so that a cut link loses only the piece on its way. */
export class Pieces {
  private readonly pace: Pace;
  private readonly unfinished = new Map<string, Bytes>();

  constructor(
    private readonly requests: Requests,
    clock: Clock,
  ) {
    this.pace = new Pace(PIECE, clock);
  }

  /** Resolves to how many bytes the server holds. */
  put(path: string, { offset, size, bytes }: Piece): Promise<number> {
    const request = { method: 'PUT', headers: { 'content-type': 'application/octet-stream' }, body: bytes };
    const read = (reply: Bytes) => v.parse(storedBytes, JSON.parse(fromUtf8(reply))).stored;
    return this.requests.send(`${path}?offset=${offset}&size=${size}`, request, read);
  }

  async upload(path: string, whole: Bytes): Promise<void> {
    const put = (offset: number, length: number) =>
      this.put(path, { offset, size: whole.length, bytes: whole.slice(offset, offset + length) });
    // An empty piece asks how much an earlier attempt left there.
    let stored = await put(0, 0);
    while (stored < whole.length) stored = await this.pace.persist((length) => put(stored, length));
  }

  async download(path: string, onProgress?: OnProgress): Promise<Bytes> {
    const pieces = [this.unfinished.get(path) ?? new Uint8Array()];
    this.unfinished.delete(path);
    let received = pieces[0]?.length ?? 0;
    try {
      for (;;) {
        const { bytes, size } = await this.pace.persist((length) => this.get(path, received, length));
        pieces.push(bytes);
        received += bytes.length;
        if (received >= size) return concatBytes(...pieces);
        onProgress?.(received / size);
      }
    } catch (error) {
      if (received > 0) this.keep(path, concatBytes(...pieces));
      throw error;
    }
  }

  private get(path: string, offset: number, length: number) {
    return this.requests.send(`${path}?offset=${offset}&length=${length}`, {}, (bytes, { headers }) => {
      const size = v.parse(sizeHeader, headers.get(SIZE_HEADER));
      if (bytes.length !== Math.min(length, size - offset)) throw new Unreachable();
      return { bytes, size };
    });
  }

  private keep(path: string, start: Bytes): void {
    this.unfinished.set(path, start);
    for (const old of [...this.unfinished.keys()].slice(0, -UNFINISHED)) this.unfinished.delete(old);
  }
}
