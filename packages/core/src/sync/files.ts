import { isRefusal } from '../accounts/refusals';
import { UserError } from '../errors';
import { entryTable, filesOf, teamParts } from '../store/entry';
import type { Store } from '../store/store';
import type { Bytes } from '../vault/ports';
import { keyOf } from './parts';
import { FILE_LIMIT, type FileRef, type OnProgress, type SyncStore } from './protocol';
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

  /** Resolves to whether the piece had the full length. */
  async sendPiece(target: FileRef, length: number): Promise<boolean> {
    const resumed = this.current?.file === target.file && this.current.stored !== undefined;
    if (!(await this.finishes(target, length))) return resumed;
    this.current = undefined;
    await this.store.transact((tx) => tx.remove(uploadTable, target.file));
    return false;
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

/** Fetches a teammate's file and keeps it, sealed, for as long as its record names it. */
export async function fetchFile(
  store: Store,
  remote: SyncStore,
  target: FileRef,
  onProgress?: OnProgress,
): Promise<Bytes> {
  const bytes = await remote.getFile(target, onProgress);
  if (!bytes) throw new UserError('Its owner has not uploaded this file yet.');
  await store.transact((tx) => isShared(store, target) && tx.putFile(target.file, bytes));
  return bytes;
}
