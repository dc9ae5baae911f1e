import * as v from 'valibot';
import type { Watch } from '../steps';
import { draftTable } from '../store/drafts';
import { entryTable, wasPurged } from '../store/entry';
import type { Store } from '../store/store';
import { isCarried, tableNamed } from '../store/table';
import type { Transaction } from '../store/transaction';
import { exportBackup, restoreHeads } from '../sync/backup-heads';
import { allRecords } from '../sync/membership';
import { conflictTable } from '../sync/tables';
import { damaged } from './container';
import { gather } from './gather';
import type { Parcel } from './parcel';
import { receive } from './receive';
import { backupTimes, LAST_BACKUP, notBackedUp, noteBackup } from './status';
import { rosterOf } from './team-file';

/** Their keys start with `kind/id/`. */
const ABOUT_A_RECORD = [draftTable.name, conflictTable.name];

const backupBody = v.object({
  heads: v.unknown(),
  tables: v.record(
    v.pipe(v.string(), v.regex(/^[\w/-]{1,100}$/), v.check(isCarried)),
    v.array(v.tuple([v.string(), v.unknown()])),
  ),
});

export async function gatherBackup(store: Store) {
  const carried = store.tableNames().filter(isCarried);
  const tables = Object.fromEntries(carried.map((name) => [name, [...store.rows(tableNamed(name))]]));
  const entries = allRecords(store).map(({ kind, id }) => store.rows(entryTable(kind)).get(id));
  const records = entries.filter((entry) => entry?.parts.main && !entry.sample).length;
  return { ...(await gather(store, 'backup', { heads: exportBackup(store), tables })), records };
}

function isGone(tx: Transaction, key: string): boolean {
  const [kind = '', id = ''] = key.split('/');
  return wasPurged(tx.read(entryTable(kind), id));
}

/** A row that this device already has is newer than the backup's, or the same. */
function restoreRows(tx: Transaction, name: string, rows: [string, unknown][]): void {
  const table = tableNamed(name);
  for (const [key, row] of rows) {
    if (tx.read(table, key) !== undefined) continue;
    if (!(ABOUT_A_RECORD.includes(name) && isGone(tx, key))) tx.put(table, key, row);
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
    for (const [name, rows] of Object.entries(tables)) restoreRows(tx, name, rows);
    return counts;
  }
  return receive(store, parcel, merge, watch);
}
