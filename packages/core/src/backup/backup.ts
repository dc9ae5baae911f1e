import * as v from 'valibot';
import { messageDrafts } from '../assistant/draft';
import { importTable } from '../interchange/imports';
import type { Watch } from '../steps';
import { draftTable } from '../store/drafts';
import { entryTable, wasPurged } from '../store/entry';
import type { Store } from '../store/store';
import type { Table } from '../store/table';
import type { Transaction } from '../store/transaction';
import { progressTable } from '../study/decks';
import { exportBackup, restoreHeads } from '../sync/backup-heads';
import { allRecords } from '../sync/membership';
import { conflictTable } from '../sync/tables';
import { damaged } from './container';
import { gather } from './gather';
import type { Parcel } from './parcel';
import { receive } from './receive';
import { backupTimes, LAST_BACKUP, notBackedUp, noteBackup } from './status';
import { rosterOf } from './team-file';

/** The user's work that is not a record. Whatever is not listed, the session's tokens above all, stays behind. */
const CARRIED: Table<unknown>[] = [draftTable, conflictTable, progressTable, messageDrafts, importTable];

/** Their keys start with `kind/id/`. */
const ABOUT_A_RECORD: Table<unknown>[] = [draftTable, conflictTable];

const backupBody = v.object({
  heads: v.unknown(),
  tables: v.record(v.string(), v.array(v.tuple([v.string(), v.unknown()]))),
});

export async function gatherBackup(store: Store) {
  const tables = Object.fromEntries(CARRIED.map((table) => [table.name, [...store.rows(table)]]));
  const entries = allRecords(store).map(({ kind, id }) => store.rows(entryTable(kind)).get(id));
  const records = entries.filter((entry) => entry?.parts.main && !entry.sample).length;
  return { ...(await gather(store, 'backup', { heads: exportBackup(store), tables })), records };
}

function isGone(tx: Transaction, key: string): boolean {
  const [kind = '', id = ''] = key.split('/');
  return wasPurged(tx.read(entryTable(kind), id));
}

/** A row that this device already has is newer than the backup's, or the same. */
function restoreRows(tx: Transaction, table: Table<unknown>, rows: [string, unknown][] = []): void {
  for (const [key, row] of rows) {
    if (tx.read(table, key) !== undefined || !v.is(table.schema, row)) continue;
    if (!(ABOUT_A_RECORD.includes(table) && isGone(tx, key))) tx.put(table, key, row);
  }
}

export async function restoreBackup(store: Store, parcel: Parcel, watch?: Watch) {
  const parsed = v.safeParse(backupBody, parcel.body, { abortEarly: true });
  if (!parsed.success) throw damaged();
  const { heads, tables } = parsed.output;
  function* merge(tx: Transaction) {
    // It counts as the last backup only where it leaves none of this device's work out.
    const last = store.rows(backupTimes).get(LAST_BACKUP) ?? 0;
    if (parcel.madeAt > last && notBackedUp(store).length === 0) noteBackup(tx, parcel.madeAt);
    tx.setIdentity({ device: store.newId().slice(-12) });
    const counts = yield* restoreHeads(tx, heads, rosterOf(store));
    for (const table of CARRIED) restoreRows(tx, table, tables[table.name]);
    return counts;
  }
  return receive(store, parcel, merge, watch);
}
