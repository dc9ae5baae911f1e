import { type Kysely, PostgresAdapter } from 'kysely';

export const isPostgres = (db: Pick<Kysely<unknown>, 'getExecutor'>) =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/** The column type for bytes. */
export const bytesType = (db: Pick<Kysely<unknown>, 'getExecutor'>) => (isPostgres(db) ? 'bytea' : 'blob');
