import { existsSync } from 'node:fs';
import { copyFile, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { UserError } from '@ca/core/errors';
import { Kysely, sql } from 'kysely';
import { isPostgres } from '../db/dialect';
import { migrate } from '../db/migrations';
import { CHANNEL_SETTING } from '../db/settings';
import { sqliteDialect } from '../db/sqlite';
import type { Db, Tables } from '../db/tables';
import { keepWithdrawals, readAccess } from './withdrawals';

/** Parents first. Any other table refers only to these. */
const ACCOUNT_TABLES = ['teams', 'users', 'devices'];
/** The signing key and the enrolment code stay with their server. */
const LEFT_OUT = ['settings', 'attempts'];
/** Small, since a row can hold a piece of a photo. */
const BATCH = 50;

async function tablesOf(backup: Db): Promise<(keyof Tables)[]> {
  const names = (await backup.introspection.getTables()).map(({ name }) => name);
  return [...new Set([...ACCOUNT_TABLES, ...names])].filter((name) => !LEFT_OUT.includes(name)) as (keyof Tables)[];
}

async function copyTables(tables: (keyof Tables)[], from: Db, to: Db): Promise<void> {
  for (const table of tables) {
    const rows: Tables[keyof Tables][] = [];
    const flush = () => to.insertInto(table).values(rows.splice(0)).execute();
    for await (const row of from.selectFrom(table).selectAll().stream(BATCH)) {
      if (rows.push(row) === BATCH) await flush();
    }
    if (rows.length > 0) await flush();
  }
}

/** Gives `work` a path in a private folder inside `parent`, which is then removed. */
async function withScratchFile(parent: string, work: (path: string) => Promise<void>): Promise<void> {
  const folder = await mkdtemp(join(parent, '.ca-planner-'));
  await work(join(folder, 'backup.sqlite')).finally(() => rm(folder, { recursive: true, force: true }));
}

async function withSqlite(path: string, work: (db: Db) => Promise<void>): Promise<void> {
  const db = new Kysely<Tables>({ dialect: sqliteDialect(path) });
  await work(db).finally(() => db.destroy());
}

/** One consistent view that holds back no writer. */
function inSnapshot(db: Db, read: (snapshot: Db) => Promise<void>): Promise<void> {
  return db.connection().execute(async (connection) => {
    await (isPostgres(db) ? sql`begin isolation level repeatable read` : sql`begin deferred`).execute(connection);
    await read(connection).finally(() => sql`rollback`.execute(connection));
  });
}

/** A backup is a SQLite file whichever database it came from, so it also moves a server between the two. */
export async function backUp(db: Db, path: string): Promise<void> {
  if (existsSync(path)) throw new UserError(`${path} exists already. Choose another name.`);
  if (!existsSync(dirname(path))) throw new UserError(`The folder ${dirname(path)} does not exist.`);
  await withScratchFile(dirname(path), async (scratch) => {
    await withSqlite(scratch, async (backup) => {
      await migrate(backup);
      const tables = await tablesOf(backup);
      await inSnapshot(db, (snapshot) => backup.transaction().execute((trx) => copyTables(tables, snapshot, trx)));
    });
    await rename(scratch, path);
  });
}

async function checkAndUpgrade(backup: Db): Promise<void> {
  await backup.selectFrom('devices').select('tokenHash').limit(1).execute();
  const { rows } = await sql<{ integrity_check: string }>`pragma integrity_check`.execute(backup);
  if (rows[0]?.integrity_check !== 'ok') throw new Error(rows[0]?.integrity_check);
  await migrate(backup);
}

/** Replaces the server's data in one transaction, after saving what it replaces to `undoPath`. */
export async function restore(db: Db, path: string, undoPath: string): Promise<void> {
  if (!existsSync(path)) throw new UserError(`${path} does not exist.`);
  await withScratchFile(dirname(undoPath), async (scratch) => {
    await copyFile(path, scratch);
    // A database taken from a server's own folder has its latest commits here.
    if (existsSync(`${path}-wal`)) await copyFile(`${path}-wal`, `${scratch}-wal`);
    await withSqlite(scratch, checkAndUpgrade).catch((cause) => {
      const reason = 'is not a CA Planner server backup, is damaged, or comes from a newer version';
      throw new UserError(`${path} ${reason}. Nothing was changed.`, { cause });
    });
    await backUp(db, undoPath);
    await withSqlite(scratch, async (backup) => {
      const tables = await tablesOf(backup);
      await db.transaction().execute(async (trx) => {
        const names = sql.join(tables.map((table) => sql.table(table)));
        if (isPostgres(trx)) await sql`lock table ${names} in exclusive mode`.execute(trx);
        const latest = await readAccess(trx);
        const channel = await trx.selectFrom('settings').selectAll().where('name', '=', CHANNEL_SETTING).execute();
        for (const table of tables.toReversed()) await trx.deleteFrom(table).execute();
        await copyTables(tables, backup, trx);
        await keepWithdrawals(trx, latest);
        // Running nodes go on listening where they were.
        await trx.deleteFrom('settings').where('name', '=', CHANNEL_SETTING).execute();
        for (const row of channel) await trx.insertInto('settings').values(row).execute();
      });
    });
  });
}
