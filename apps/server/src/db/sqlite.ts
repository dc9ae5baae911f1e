import { existsSync, writeFileSync } from 'node:fs';
import { DatabaseSync } from '@photostructure/sqlite';
import { SqliteAdapter, type SqliteDatabase, SqliteDialect } from 'kysely';

const BUSY_TIMEOUT = 30_000;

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
  return {
    close() {
      // The binding closes the file only once its statements are collected, which would leave commits in the log.
      sqlite.exec('pragma wal_checkpoint');
      sqlite.close();
    },
    get inTransaction() {
      return sqlite.isTransaction;
    },
    prepare(sql) {
      // A deferred transaction fails instead of waiting when `ca-planner admin` writes between its read and its write.
      const statement = sqlite.prepare(sql === 'begin' ? 'begin immediate' : sql);
      return {
        reader: statement.columns().length > 0,
        all: (parameters) => statement.all(...parameters),
        run: (parameters) => statement.run(...parameters),
        iterate: (parameters) => statement.iterate(...parameters),
      };
    },
  };
}

export const sqliteDialect = (path: string): SqliteDialect => new AtomicDialect({ database: async () => open(path) });
