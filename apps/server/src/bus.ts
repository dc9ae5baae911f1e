import { randomUUID } from 'node:crypto';
import { SECOND } from '@ca/core/clock';
import { sql } from 'kysely';
import type { Db } from './db/tables';

export type BusEvent =
  /** A team's records changed. `deviceId` made the change, and so needs no waking. */
  | { type: 'records'; teamId: string; deviceId?: string }
  /** A team's roster, roles or invite changed. */
  | { type: 'team'; teamId: string }
  /** One of a user's devices was revoked, or the account was disabled or deleted. */
  | { type: 'user'; userId: string }
  /** Events may have been missed, or the database was changed from outside. */
  | { type: 'anything' };

export interface Bus {
  /** Call it after the commit. It reaches this node at once and the others shortly. */
  publish(event: BusEvent): void;
  subscribe(listener: (event: BusEvent) => void): () => void;
  close(): Promise<void>;
}

const CHANNEL = 'ca_planner';

/** The bus within one process. */
export function localBus(): Bus {
  const listeners = new Set<(event: BusEvent) => void>();
  return {
    publish(event) {
      for (const listener of [...listeners]) listener(event);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: async () => listeners.clear(),
  };
}

type OnError = (error: unknown) => void;

/** SQLite has one node, but `ca-planner admin` writes from another process, which raises the data version. */
export async function sqliteBus(db: Db, onError: OnError): Promise<Bus> {
  const bus = localBus();
  const version = async () => (await sql<{ data_version: number }>`pragma data_version`.execute(db)).rows[0];
  let last = await version();
  async function check() {
    const current = await version();
    if (current?.data_version !== last?.data_version) bus.publish({ type: 'anything' });
    last = current;
  }
  const timer = setInterval(() => check().catch(onError), SECOND / 2);
  return { ...bus, close: async () => clearInterval(timer) };
}

/** Tells every PostgreSQL node but `sender`. */
export async function notifyNodes(db: Db, event: BusEvent, sender?: string): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ sender, event })})`.execute(db);
}

export async function postgresBus(db: Db, url: string, onError: OnError): Promise<Bus> {
  const { default: pg } = await import('pg');
  const { connectionOptions } = await import('./db/postgres');
  const bus = localBus();
  const self = randomUUID();
  let client: InstanceType<typeof pg.Client>;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen() {
    client = new pg.Client(connectionOptions(url));
    client.on('error', onError);
    client.once('end', () => {
      if (!closed) retry = setTimeout(() => listen().catch(onError), SECOND);
    });
    client.on('notification', ({ payload = '' }) => {
      const { sender, event } = JSON.parse(payload) as { sender?: string; event: BusEvent };
      if (sender !== self) bus.publish(event);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    bus.publish({ type: 'anything' });
  }
  await listen();

  return {
    subscribe: bus.subscribe,
    publish(event) {
      bus.publish(event);
      notifyNodes(db, event, self).catch(onError);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await client.end();
    },
  };
}
