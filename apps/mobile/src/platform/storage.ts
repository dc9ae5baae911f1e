import type { Bytes, KeyValue } from '@ca/core/vault/ports';
import { openDatabaseAsync } from 'expo-sqlite';
import pLimit from 'p-limit';

// Keys are ASCII, so this sorts after every key that has the prefix.
const range = (prefix: string) => [prefix, `${prefix}\x7f`];

export async function openStorage(): Promise<KeyValue> {
  const database = await openDatabaseAsync('sealed.db');
  // secure_delete and a rollback journal leave no old page behind, such as the key wrapped under an earlier PIN.
  // Without fullfsync, iOS reports a write as done while it is still in the drive's cache.
  await database.execAsync(`
    PRAGMA journal_mode = DELETE;
    PRAGMA synchronous = FULL;
    PRAGMA fullfsync = ON;
    PRAGMA secure_delete = ON;
    CREATE TABLE IF NOT EXISTS sealed (key TEXT PRIMARY KEY, value BLOB NOT NULL);
  `);
  // A statement that ran during another caller's transaction would become part of it.
  const inTurn = pLimit(1);

  return {
    get: (key) =>
      inTurn(async () => {
        const row = await database.getFirstAsync<{ value: Bytes }>('SELECT value FROM sealed WHERE key = ?', [key]);
        return row?.value;
      }),
    keys: (prefix) =>
      inTurn(async () => {
        const query = 'SELECT key FROM sealed WHERE key >= ? AND key < ? ORDER BY key';
        return (await database.getAllAsync<{ key: string }>(query, range(prefix))).map((row) => row.key);
      }),
    entries: (prefix) =>
      inTurn(async () => {
        const query = 'SELECT key, value FROM sealed WHERE key >= ? AND key < ? ORDER BY key';
        const rows = await database.getAllAsync<{ key: string; value: Bytes }>(query, range(prefix));
        return rows.map((row): [string, Bytes] => [row.key, row.value]);
      }),
    write: (batch) =>
      inTurn(() =>
        database.withTransactionAsync(async () => {
          for (const [key, value] of batch) {
            if (value) await database.runAsync('INSERT OR REPLACE INTO sealed VALUES (?, ?)', [key, value]);
            else await database.runAsync('DELETE FROM sealed WHERE key = ?', [key]);
          }
        }),
      ),
    clear: () => inTurn(() => database.execAsync('DELETE FROM sealed; VACUUM;')),
  };
}
