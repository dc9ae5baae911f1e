import * as v from 'valibot';
import { DAY } from '../clock';
import { KINDS, type Kind } from '../records/catalog';
import { entryTable } from '../store/entry';
import type { Store } from '../store/store';
import { declareTable } from '../store/table';
import type { Transaction } from '../store/transaction';
import { standingOf } from '../sync/outbox';
import { teamIn } from '../sync/tables';
import { winner } from '../sync/version';

/** Times by this device's clock. */
export const backupTimes = declareTable('backup', v.number(), 'device');
export const LAST_BACKUP = 'made';
export const PUT_OFF = 'putOff';

export const REMIND_AFTER = 3 * DAY;

export interface Unsaved {
  kind: Kind;
  /** Shared with a team, but not yet on its server. */
  unsent: boolean;
  changedAt: number;
}

/** The records that no server holds as they are here: private ones, and shared ones not yet sent. */
export function onlyHere(store: Store): Unsaved[] {
  const inTeam = teamIn(store) !== undefined;
  const { clockOffset } = store.identity;
  const found: Unsaved[] = [];
  for (const kind of KINDS) {
    for (const [id, { parts, shared, sample }] of store.rows(entryTable(kind))) {
      const unsent = inTeam && shared === true;
      if (sample || !parts.main || winner(parts.main)?.body.deleted) continue;
      if (unsent && standingOf(store, { kind, id }) !== 'pending') continue;
      let latest = Number.NEGATIVE_INFINITY;
      for (const heads of Object.values(parts)) for (const { at } of heads) latest = Math.max(latest, at);
      found.push({ kind, unsent, changedAt: latest - clockOffset });
    }
  }
  return found;
}

/** Those of `onlyHere` that changed after the last backup. */
export function notBackedUp(store: Store): Unsaved[] {
  const last = store.rows(backupTimes).get(LAST_BACKUP) ?? Number.NEGATIVE_INFINITY;
  return onlyHere(store).filter(({ changedAt }) => changedAt > last);
}

/** How many records to remind the user of: none until one has waited three days, or for as long after "Later". */
export function reminderDue(store: Store): number {
  const now = store.clock.now();
  const putOff = store.rows(backupTimes).get(PUT_OFF);
  if (putOff !== undefined && Math.abs(now - putOff) < REMIND_AFTER) return 0;
  const unsaved = notBackedUp(store);
  return unsaved.some(({ changedAt }) => now - changedAt >= REMIND_AFTER) ? unsaved.length : 0;
}

export const putOffReminder = (tx: Transaction) => tx.put(backupTimes, PUT_OFF, tx.store.clock.now());

/** Call once the file has been handed over, with the time at which it was gathered. */
export const noteBackup = (tx: Transaction, madeAt: number) => tx.put(backupTimes, LAST_BACKUP, madeAt);
