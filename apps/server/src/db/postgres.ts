import { createHash } from 'node:crypto';
import { SECOND } from '@ca/core/clock';
import { PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import { RECURRING } from './prepared';

export const connectionOptions = (url: string) => ({
  connectionString: url,
  connectionTimeoutMillis: 10 * SECOND,
  keepAlive: true,
  // The system's default would leave a dead connection unnoticed for two hours.
  keepAliveInitialDelayMillis: 10 * SECOND,
});

/** What the server relies on, whatever the database's own defaults are. */
const SESSION = [
  // A read that follows the team's lock must see what the lock's last holder wrote.
  `set default_transaction_isolation = 'read committed'`,
  // A node that vanishes would keep a team locked on every other.
  `set idle_in_transaction_session_timeout = '60s'`,
  `select set_config('synchronous_commit', 'on', false) where current_setting('synchronous_commit') = 'off'`,
];

/** Kysely names no statement, and PostgreSQL parses and plans an unnamed one each time. */
function nameRecurringQueries(client: pg.ClientBase): void {
  const query = client.query.bind(client) as (...args: unknown[]) => never;
  client.query = (text: unknown, ...rest: unknown[]) => {
    if (typeof text !== 'string' || !text.endsWith(RECURRING)) return query(text, ...rest);
    return query({ text, name: createHash('sha256').update(text).digest('base64url') }, ...rest);
  };
}

async function onConnect(client: pg.ClientBase): Promise<void> {
  // A query on a lost connection rejects. Unheard, the event would also end the process.
  client.on('error', () => {});
  nameRecurringQueries(client);
  await client.query(SESSION.join(';'));
  const [{ server_encoding: encoding }] = (await client.query('show server_encoding')).rows;
  if (encoding !== 'UTF8') throw new Error(`its encoding is ${encoding}, and only UTF8 holds text in every script`);
}

export function postgresDialect(url: string): PostgresDialect {
  const types = new pg.TypeOverrides();
  // Instants and sequence numbers are far below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ ...connectionOptions(url), types, onConnect });
  // The pool replaces a connection that is lost while idle.
  pool.on('error', () => {});
  return new PostgresDialect({ pool, cursor: Cursor });
}
