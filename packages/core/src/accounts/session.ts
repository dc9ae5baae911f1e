import * as v from 'valibot';
import type { Store } from '../store/store';
import { declareTable } from '../store/table';
import { profile } from './schemas';

export const SESSION_ENDINGS = ['session-expired', 'device-revoked', 'account-disabled'] as const;

const session = v.object({
  /** An origin, such as `https://ca.example.mil`. */
  server: v.string(),
  ...profile.entries,
  /** The server's id for this sign-in. It is not the device of the store's identity. */
  deviceId: v.string(),
  /** Null once the server has ended the session. `expiresAt` is by this device's clock. */
  tokens: v.nullable(v.object({ access: v.string(), refresh: v.string(), expiresAt: v.number() })),
  ended: v.optional(v.picklist(SESSION_ENDINGS)),
});

/** The account as last seen. It outlives its tokens, so that the team's records stay usable until the next sign-in. */
export type Session = v.InferOutput<typeof session>;

export const sessionTable = declareTable('session', session, 'device');
export const SESSION_KEY = 'self';

export const sessionOf = (store: Store): Session | undefined => store.rows(sessionTable).get(SESSION_KEY);

/** Changes the session only if it is still the one that asked, so that a late reply cannot touch a newer sign-in. */
export function amendSession(store: Store, asked: Session, changes: Partial<Session>): Promise<void> {
  return store.transact((tx) => {
    const current = tx.read(sessionTable, SESSION_KEY);
    if (current?.deviceId === asked.deviceId) tx.put(sessionTable, SESSION_KEY, { ...current, ...changes });
  });
}
