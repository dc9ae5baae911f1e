import * as v from 'valibot';
import { type Input, KINDS, type Stored } from '../records/catalog';
import { oneOf } from '../records/fields';
import { stopIfCancelled, type Watch } from '../steps';
import type { Store } from '../store/store';
import { declareTable } from '../store/table';
import type { Transaction } from '../store/transaction';
import { TARGETS, type TargetKind } from './targets';

/** What each import made, a batch to a row. It stays on this device, and serves undo and the check for duplicates. */
export const importTable = declareTable(
  'imports',
  v.object({
    importId: v.string(),
    file: v.string(),
    kind: oneOf(TARGETS),
    /** On the clock that records are stamped with, so that a later edit shows. */
    at: v.number(),
    records: v.array(v.object({ id: v.string(), fingerprint: v.string(), person: v.optional(v.boolean()) })),
  }),
  'carried',
);

export interface NewRecord {
  values: Input<TargetKind>;
  /** Recognises the item in a later import, even once its record has been edited. */
  fingerprint: string;
  person?: boolean;
}

export interface PastImport {
  id: string;
  file: string;
  kind: TargetKind;
  at: number;
  total: number;
}

/** The latest first. */
export function pastImports(store: Store): PastImport[] {
  const imports = new Map<string, PastImport>();
  for (const { importId: id, file, kind, at, records } of store.rows(importTable).values()) {
    imports.set(id, { id, file, kind, at, total: records.length + (imports.get(id)?.total ?? 0) });
  }
  return [...imports.values()].sort((a, b) => b.at - a.at);
}

export const importedIds = (store: Store, importId: string) =>
  [...store.rows(importTable).values()].flatMap((batch) =>
    batch.importId === importId ? batch.records.map(({ id }) => id) : [],
  );

/** Each commit makes open lists sort again, so a long import takes larger batches rather than many more. */
const batchSize = (total: number) => Math.max(500, Math.ceil(total / 25));
const letScreenDraw = () => new Promise((resume) => setTimeout(resume));

interface Import {
  file: string;
  kind: TargetKind;
  records: readonly NewRecord[];
  shared: boolean;
}

/** Resolves to the import's id. One that is cancelled or fails takes back what it had saved. */
export async function runImport(store: Store, { file, kind, records, shared }: Import, watch: Watch = {}) {
  const importId = store.newId();
  const size = batchSize(records.length);
  function save(tx: Transaction, from: number) {
    const made = records
      .slice(from, from + size)
      .map(({ values, ...rest }) => ({ ...rest, id: tx.create(kind, values, { shared }) }));
    tx.put(importTable, `${importId}/${from}`, { importId, file, kind, at: tx.now, records: made });
  }
  try {
    for (let from = 0; from < records.length; from += size) {
      watch.onProgress?.(from / records.length);
      await letScreenDraw();
      stopIfCancelled(watch.signal);
      await store.transact((tx) => save(tx, from));
    }
  } catch (error) {
    // If this fails too, the part that was saved stays listed and can be undone later.
    await undoImport(store, importId);
    throw error;
  }
  return importId;
}

const isLinked = (store: Store, { id, kind }: Stored) =>
  KINDS.some((other) => other !== kind && store.linkedTo(other, id).length > 0);

/** Records that were since edited, linked or shared go to the trash, where that work can be got back. */
export async function undoImport(store: Store, importId: string) {
  const outcome = { removed: 0, trashed: 0, kept: 0 };
  for (const [key, batch] of [...store.rows(importTable)]) {
    if (batch.importId !== importId) continue;
    await store.transact((tx) => {
      for (const record of batch.records.flatMap(({ id }) => store.get(batch.kind, id) ?? [])) {
        if (record.deleted) continue;
        if (!store.mayEdit(record)) outcome.kept += 1;
        else if (record.shared || Date.parse(record.updatedAt) > batch.at || isLinked(store, record)) {
          tx.trash(record.kind, record.id);
          outcome.trashed += 1;
        } else {
          tx.purge(record.kind, record.id);
          outcome.removed += 1;
        }
      }
      tx.remove(importTable, key);
    });
    await letScreenDraw();
  }
  return outcome;
}
