import { existsSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from '@photostructure/sqlite';
import { SqliteAdapter, type SqliteDatabase, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';

const BUSY_TIMEOUT = 30_000;
/** Of SQL. A long statement is a bulk one, which seldom recurs and would keep its values in memory. */
const CACHED_CHARACTERS = { maxSize: 50_000, maxEntrySize: 1000 };

/** SQLite can migrate inside a transaction, though Kysely assumes not. Without one, a kill could leave it half done. */
class AtomicAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class AtomicDialect extends SqliteDialect {
  override createAdapter = () => new AtomicAdapter();
}

function open(path: string): SqliteDatabase {
  // SQLite gives its journal files the permissions of this one.
  if (path !== ':memory:' && !existsSync(path)) writeFileSync(path, '', { flag: 'a', mode: 0o600 });
  const sqlite = new DatabaseSync(path, { timeout: BUSY_TIMEOUT });
  // FULL syncs the log at each commit, so an acknowledged write survives a power cut.
  sqlite.exec('pragma journal_mode = wal; pragma synchronous = full; pragma secure_delete = on');
  // Savepoints keep the pages that they change, which would otherwise spill into the system's temporary folder.
  sqlite.exec('pragma temp_store = memory');
  const statements = new LRUCache<string, SqliteStatement>({
    ...CACHED_CHARACTERS,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod(sql) {
      const statement = sqlite.prepare(sql);
      return {
        reader: statement.columns().length > 0,
        all: (parameters) => statement.all(...parameters),
        run: (parameters) => statement.run(...parameters),
        // An iterator needs its statement to itself.
        iterate: (parameters) => sqlite.prepare(sql).iterate(...parameters),
      };
    },
  });
  return {
    close() {
      // The binding closes the file only once its statements are collected, which would leave commits in the log.
      sqlite.exec('pragma wal_checkpoint');
      sqlite.close();
    },
    get inTransaction() {
      return sqlite.isTransaction;
    },
    // A deferred transaction fails instead of waiting when `ca-planner admin` writes between its read and its write.
    prepare: (sql) => statements.memo(sql === 'begin' ? 'begin immediate' : sql),
  };
}

export const sqliteDialect = (path: string): SqliteDialect => new AtomicDialect({ database: async () => open(path) });
