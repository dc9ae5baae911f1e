import { isRefusal, Unreachable } from '../accounts/refusals';
import { UserError } from '../errors';
import { entryTable, filesOf, teamParts } from '../store/entry';
import type { Store } from '../store/store';
import type { Bytes } from '../vault/ports';
import { concatBytes } from '../vault/sealing';
import { keyOf } from './parts';
import { FILE_LIMIT, type FileRef, type SyncStore } from './protocol';
import { outboxTable, uploadTable } from './tables';

const isShared = (store: Store, { kind, id, file }: FileRef) =>
  filesOf(kind, teamParts(store.rows(entryTable(kind)).get(id))).includes(file);

/** Sends files a piece at a time, so that records never wait behind a photo and a cut link loses one piece. */
export class Uploader {
  private current?: { file: string; bytes: Bytes; stored?: number };

  constructor(
    private readonly store: Store,
    private readonly remote: SyncStore,
  ) {}

  /** The server takes a file only once it has the record that names it. */
  next(): FileRef | undefined {
    for (const [file, record] of this.store.rows(uploadTable)) {
      if (!this.store.rows(outboxTable).has(keyOf(record))) return { ...record, file };
    }
    return undefined;
  }

  async sendPiece(target: FileRef, length: number): Promise<void> {
    if (await this.finishes(target, length)) {
      this.current = undefined;
      await this.store.transact((tx) => tx.remove(uploadTable, target.file));
    }
  }

  private async finishes(target: FileRef, length: number): Promise<boolean> {
    if (!isShared(this.store, target)) return true;
    if (this.current?.file !== target.file) {
      // A damaged file is reported where it is shown, and must not hold up the others.
      const bytes = await this.store.readFile(target.file).catch(() => undefined);
      if (!bytes || bytes.length > FILE_LIMIT) return true;
      this.current = { file: target.file, bytes };
    }
    const upload = this.current;
    // The first piece is empty: it asks how much an earlier attempt left there.
    const offset = upload.stored ?? 0;
    const bytes = upload.bytes.slice(offset, upload.stored === undefined ? 0 : offset + length);
    try {
      upload.stored = await this.remote.putFile(target, { offset, size: upload.bytes.length, bytes });
      return upload.stored >= upload.bytes.length;
    } catch (error) {
      if (isRefusal(error, 'forbidden', 'not-found')) return true;
      throw error;
    }
  }
}

const FIRST_PIECE = 16_000;
const LARGEST_PIECE = 1_000_000;
const TRIES = 5;

/** Fetches a teammate's file and keeps it, sealed, for as long as its record names it. */
export async function fetchFile(
  store: Store,
  remote: SyncStore,
  target: FileRef,
  onProgress?: (fraction: number) => void,
): Promise<Bytes> {
  const pieces: Bytes[] = [];
  let [received, size, length, failures] = [0, 1, FIRST_PIECE, 0];
  while (received < size) {
    try {
      const piece = await remote.getFile(target, received, length);
      if (!piece) throw new UserError('Its owner has not uploaded this file yet.');
      if (piece.size > FILE_LIMIT || (piece.bytes.length === 0 && piece.size > 0)) throw new Unreachable();
      pieces.push(piece.bytes);
      [received, size, failures] = [received + piece.bytes.length, piece.size, 0];
      length = Math.min(length * 4, LARGEST_PIECE);
      onProgress?.(received / size);
    } catch (error) {
      if (!(error instanceof Unreachable) || ++failures === TRIES) throw error;
      length = FIRST_PIECE;
    }
  }
  const bytes = concatBytes(...pieces);
  await store.transact((tx) => isShared(store, target) && tx.putFile(target.file, bytes));
  return bytes;
}
