import { type Kysely, PostgresAdapter } from 'kysely';

export const isPostgres = <T>(db: Kysely<T>) => db.getExecutor().adapter instanceof PostgresAdapter;

/** The column type for bytes. */
export const bytesType = <T>(db: Kysely<T>) => (isPostgres(db) ? 'bytea' : 'blob');
