import { EventEmitter } from 'node:events';
import { SECOND } from '@ca/core/clock';
import { sql } from 'kysely';
import type { Db } from './db/tables';

export interface Commit {
  /** Where the team's log now ends. */
  seq: number;
  /** For the team's sockets, encoded once. */
  message: string;
  /** The device that made it, and has had its reply. */
  deviceId?: string;
}

export type BusEvent =
  | { type: 'records'; teamId: string; commit: Commit }
  /** A team's roster, roles or invite changed. */
  | { type: 'team'; teamId: string }
  /** One of a user's devices was revoked, or the account was disabled or deleted. */
  | { type: 'user'; userId: string }
  /** Events may have been missed, or the database was changed from outside. */
  | { type: 'anything' };

export interface Bus {
  /** Call it after the commit. It reaches this node at once and the others shortly. */
  publish(event: BusEvent): void;
  /** To the events that concern this team or this user. */
  subscribe(about: { teamId: string; userId: string }, listener: (event: BusEvent) => void): () => void;
  close(): Promise<void>;
}

export type OnError = (error: unknown) => void;

function topicOf(event: BusEvent): string {
  if (event.type === 'anything') return event.type;
  return event.type === 'user' ? event.userId : event.teamId;
}

/** The bus within one process. */
export function localBus(): Bus {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish: (event) => void emitter.emit(topicOf(event), event),
    subscribe({ teamId, userId }, listener) {
      const topics = [teamId, userId, 'anything'];
      for (const topic of topics) emitter.on(topic, listener);
      return () => {
        for (const topic of topics) emitter.off(topic, listener);
      };
    },
    close: async () => void emitter.removeAllListeners(),
  };
}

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
