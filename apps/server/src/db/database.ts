import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { UserError } from '@ca/core/errors';
import { Kysely } from 'kysely';
import { migrate } from './migrations';
import { sqliteDialect } from './sqlite';
import type { Db, Tables } from './tables';

export interface Storage {
  /** The data folder. It holds the database too, unless there is a `databaseUrl`. */
  data: string;
  databaseUrl?: string;
}

export const sqlitePath = (data: string) => join(data, 'ca-planner.sqlite');

/** Opens the database, creating and migrating it as needed. */
export async function openDatabase({ data, databaseUrl }: Storage): Promise<Db> {
  await mkdir(data, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl
    ? (await import('./postgres')).postgresDialect(databaseUrl)
    : sqliteDialect(sqlitePath(data));
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    const where = databaseUrl ? 'the database at DATABASE_URL' : sqlitePath(data);
    const { message, code } = error as NodeJS.ErrnoException;
    throw new UserError(`Could not open ${where}: ${message || code}`, { cause: error });
  }
  return db;
}
