import { randomBytes, randomUUID } from 'node:crypto';
import { SECOND } from '@ca/core/clock';
import { Kysely, sql } from 'kysely';
import pg from 'pg';
import { type Bus, type BusEvent, localBus, type OnError } from './bus';
import { connectionOptions, postgresDialect } from './db/postgres';
import { CHANNEL_SETTING, setting } from './db/settings';
import type { Db, Tables } from './db/tables';

/** Events carry small edits, and any role that can connect may listen, so only one that can read the tables is told where. */
const channelOf = (db: Db) => setting(db, CHANNEL_SETTING, () => `ca_${randomBytes(16).toString('hex')}`);

/** Tells every node but `sender`, in order. */
async function notify(db: Db, channel: string, events: BusEvent[], sender?: string): Promise<void> {
  const payloads = events.map((event) => JSON.stringify({ sender, event }));
  await sql`select pg_notify(${channel}, payload) from unnest(${payloads}::text[]) as payload`.execute(db);
}

export const notifyNodes = async (db: Db, events: BusEvent[]) => notify(db, await channelOf(db), events);

/**
 * Events are sent after their commit, since a transaction that notifies holds a database-wide lock while it waits for
 * the disk. One can therefore be lost with its node, which `watchTeam` makes up for.
 */
export async function postgresBus(url: string, onError: OnError): Promise<Bus> {
  const bus = localBus();
  // A connection of its own, or events would queue behind the requests that wait for the node's pool.
  const db = new Kysely<Tables>({ dialect: postgresDialect(url) });
  const channel = await channelOf(db);
  const self = randomUUID();
  const unsent: BusEvent[] = [];
  let sending = Promise.resolve();
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  function heard({ payload = '' }: pg.Notification) {
    try {
      const { sender, event } = JSON.parse(payload) as { sender?: string; event: BusEvent };
      if (sender !== self) bus.publish(event);
    } catch (error) {
      onError(error);
    }
  }

  async function listen() {
    const attempt = new pg.Client(connectionOptions(url));
    client = attempt.on('error', onError).on('notification', heard);
    attempt.once('end', () => {
      if (!closed) retry = setTimeout(listen, SECOND);
    });
    try {
      await attempt.connect();
      await attempt.query(`listen ${pg.escapeIdentifier(channel)}`);
      bus.publish({ type: 'anything' });
    } catch (error) {
      onError(error);
      // A standby accepts the connection and refuses to listen.
      await attempt.end();
    }
  }
  await listen();

  return {
    subscribe: bus.subscribe,
    publish(event) {
      bus.publish(event);
      // One query at a time keeps the order, and takes all that has gathered meanwhile.
      if (unsent.push(event) > 1) return;
      sending = sending.then(() => notify(db, channel, unsent.splice(0), self)).catch(onError);
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([sending.then(() => db.destroy()), client.end()]);
    },
  };
}
