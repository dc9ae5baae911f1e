import { PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';

export const connectionOptions = (url: string) => ({
  connectionString: url,
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
});

export function postgresDialect(url: string): PostgresDialect {
  const types = new pg.TypeOverrides();
  // Instants and sequence numbers are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ ...connectionOptions(url), types });
  // The pool replaces a lost connection, and a query on one rejects. Unheard, these events would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool, cursor: Cursor });
}
