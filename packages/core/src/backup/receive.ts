import { type Steps, stretch, type Watch } from '../steps';
import { entryTable } from '../store/entry';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { allRecords } from '../sync/membership';
import type { Bytes } from '../vault/ports';
import { namedIn, type Parcel, shareOfRecords } from './parcel';

const BATCH_BYTES = 8 * 1024 * 1024;

export interface Received<Result> {
  result: Result;
  /** Photos and attachments that were needed but are damaged in the file. */
  unreadable: number;
}

/** A copy that is damaged here is as good as none. */
async function absentAmong(store: Store, ids: readonly string[]): Promise<Set<string>> {
  const held = new Set(await store.fileIds());
  const absent = new Set<string>();
  for (const id of ids) if (!held.has(id) || !(await store.readFile(id).catch(() => undefined))) absent.add(id);
  return absent;
}

/** Those of `ids` that something names once `tx` commits. A purged record's photo is not among them. */
function neededAmong(tx: Transaction, ids: readonly string[]): Set<string> {
  if (ids.length === 0) return new Set();
  const staged = [...tx.rowChanges.values()].map((rows) => [...rows.values()]);
  const records = allRecords(tx.store).map(({ kind, id }) => tx.read(entryTable(kind), id));
  return new Set(namedIn([staged, records], ids));
}

/** Yields each id once its file is on disk. */
async function* copyFiles(store: Store, parcel: Parcel, ids: ReadonlySet<string>): AsyncGenerator<string> {
  if (ids.size === 0) return;
  const batch = new Map<string, Bytes>();
  let size = 0;
  async function* flush() {
    await store.transact((tx) => {
      for (const [id, bytes] of batch) tx.putFile(id, bytes);
    });
    yield* batch.keys();
    batch.clear();
    size = 0;
  }
  for await (const [id, bytes] of parcel.readFiles()) {
    if (!ids.has(id)) continue;
    batch.set(id, bytes);
    size += bytes.length;
    if (size >= BATCH_BYTES) yield* flush();
  }
  yield* flush();
}

/**
 * Photos go first, a few at a time, and mean nothing until a record names them. Then every record arrives in one
 * write. Wherever this stops, the device shows either none of the file or all of it.
 */
export async function receive<Result>(
  store: Store,
  parcel: Parcel,
  merge: (tx: Transaction) => Steps<Result>,
  watch: Watch = {},
): Promise<Received<Result>> {
  const absent = await absentAmong(store, parcel.files);
  const ofPhotos = 1 - shareOfRecords(absent.size);
  const written = new Set<string>();
  function* mergeAndTidy(tx: Transaction) {
    const result = yield* stretch(merge(tx), ofPhotos, 1);
    const needed = neededAmong(tx, parcel.files);
    for (const id of written) if (!needed.has(id)) tx.removeFile(id);
    return { result, needed: [...needed] };
  }
  async function bringIn() {
    for await (const id of copyFiles(store, parcel, absent)) {
      written.add(id);
      watch.onProgress?.((written.size / absent.size) * ofPhotos);
    }
    return store.transactInSteps(mergeAndTidy, watch);
  }
  const { result, needed } = await bringIn().catch(async (failure) => {
    // If this fails too, the sweep of unnamed photos takes them later.
    await store.transact((tx) => [...written].map((id) => tx.removeFile(id))).catch(() => {});
    throw failure;
  });

  // That sweep may have just taken what an interrupted attempt left, which this one counted on.
  const held = new Set(await store.fileIds());
  const swept = new Set(needed.filter((id) => !absent.has(id) && !held.has(id)));
  for await (const id of copyFiles(store, parcel, swept)) swept.delete(id);
  return { result, unreadable: swept.size + needed.filter((id) => absent.has(id) && !written.has(id)).length };
}
