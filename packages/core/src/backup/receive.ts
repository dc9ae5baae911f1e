import { entryTable } from '../store/entry';
import type { Store } from '../store/store';
import { Transaction } from '../store/transaction';
import { allRecords } from '../sync/membership';
import type { Bytes } from '../vault/ports';
import { namedIn, type OnProgress, type Parcel } from './parcel';

const BATCH_BYTES = 8 * 1024 * 1024;

export interface Received<Result> {
  result: Result;
  /** Photos and attachments that were needed but are damaged in the file. */
  unreadable: number;
}

/** The parcel's files that this device would lack after the merge. A purged record's photo is not among them. */
async function filesWanted(store: Store, parcel: Parcel, merge: (tx: Transaction) => unknown): Promise<string[]> {
  const held = new Set(await store.fileIds());
  const absent: string[] = [];
  for (const id of parcel.files) {
    // A copy that is damaged here is as good as none.
    if (!held.has(id) || !(await store.readFile(id).catch(() => undefined))) absent.push(id);
  }
  if (absent.length === 0) return [];
  const rehearsal = new Transaction(store);
  merge(rehearsal);
  const staged = [...rehearsal.rowChanges.values()].map((rows) => [...rows.values()]);
  const records = allRecords(store).map(({ kind, id }) => rehearsal.read(entryTable(kind), id));
  return namedIn([staged, records], absent);
}

async function copyFiles(store: Store, parcel: Parcel, ids: string[], written: string[], onProgress?: OnProgress) {
  const left = new Set(ids);
  let batch: [id: string, bytes: Bytes][] = [];
  let size = 0;
  async function flush() {
    await store.transact((tx) => {
      for (const [id, bytes] of batch) tx.putFile(id, bytes);
    });
    written.push(...batch.map(([id]) => id));
    [batch, size] = [[], 0];
  }
  if (left.size === 0) return;
  for await (const [id, bytes] of parcel.readFiles()) {
    if (!left.delete(id)) continue;
    batch.push([id, bytes]);
    size += bytes.length;
    if (size >= BATCH_BYTES) await flush();
    onProgress?.((ids.length - left.size) / (ids.length + 1));
    if (left.size === 0) break;
  }
  await flush();
}

/**
 * Photos go first, a few at a time, and mean nothing until a record names them. Then every record arrives in one
 * write. Wherever this stops, the device shows either none of the file or all of it.
 */
export async function receive<Result>(
  store: Store,
  parcel: Parcel,
  merge: (tx: Transaction) => Result,
  onProgress?: OnProgress,
): Promise<Received<Result>> {
  const wanted = await filesWanted(store, parcel, merge);
  const before = new Set(await store.fileIds());
  const written: string[] = [];
  let result: Result;
  try {
    await copyFiles(store, parcel, wanted, written, onProgress);
    result = await store.transact(merge);
  } catch (failure) {
    // If this fails too, the sweep of unnamed photos takes them later.
    await store.transact((tx) => written.map((id) => tx.removeFile(id))).catch(() => {});
    throw failure;
  }
  // That sweep may have just taken what an interrupted attempt left, which this one counted on.
  const held = new Set(await store.fileIds());
  if (parcel.files.some((id) => before.has(id) && !held.has(id))) {
    await copyFiles(store, parcel, await filesWanted(store, parcel, () => {}), []);
  }
  onProgress?.(1);
  return { result, unreadable: wanted.length - written.length };
}
