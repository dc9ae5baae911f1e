import type { Ref } from '../records/fields';
import type { Actor } from '../records/permissions';
import { entryTable, teamParts } from '../store/entry';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { type Offered, permittedAmong } from './admit';
import { keyOf, type Parts, uncovered } from './parts';
import type { Change, Sent } from './protocol';
import { weightOf } from './protocol';
import { reconcile } from './replica';
import { outboxTable, teamIn, type Unsent } from './tables';
import { changedFields, covers, idOf, keepsFields } from './version';

interface Sorted {
  /** To be pushed now. */
  ready: Offered[];
  /** This user's own, held until the version that gives them the right reaches the server. */
  waiting: Offered[];
  /** From a file, and not this user's to push. */
  unconfirmed: Offered[];
}

/** Rows and entries never change in place, so a save with thousands of records waiting sorts only its own again. */
const sortedBefore = new WeakMap<Unsent, Actor & { parts: Parts; sorted: Sorted }>();

function sort(store: Store, row: Unsent): Sorted {
  const { userId, role } = store.identity;
  const parts = teamParts(store.rows(entryTable(row.kind)).get(row.id));
  const known = sortedBefore.get(row);
  if (known?.parts === parts && known.userId === userId && known.role === role) return known.sorted;
  const sorted = sortHeads({ userId, role }, parts, row);
  sortedBefore.set(row, { userId, role, parts, sorted });
  return sorted;
}

function sortHeads(me: Actor, parts: Parts, { confirmed, settled }: Unsent): Sorted {
  const unsent = uncovered(parts, confirmed).map((head) => ({
    ...head,
    settled: settled.includes(idOf(head.version)),
  }));
  const permitted = permittedAmong(confirmed, unsent, { carrier: me });
  const others = unsent.filter((head) => !permitted.includes(head));
  // A user's own edit goes even when it looks hopeless: the roster here may be stale, and only the server denies.
  const own = others.filter((head) => head.version.author === me.userId && !head.settled);
  const unconfirmed = others.filter((head) => !own.includes(head));
  const held = unconfirmed.some(({ part }) => part === 'access' || part === 'presence');
  return { ready: held ? permitted : [...permitted, ...own], waiting: held ? own : [], unconfirmed };
}

export type Standing = 'synced' | 'pending' | 'unconfirmed';

function standing(store: Store, row: Unsent | undefined): Standing {
  if (!row) return 'synced';
  const { ready, waiting, unconfirmed } = sort(store, row);
  const mine = [...ready, ...waiting];
  // Until the download ends, what the server once had is presumed to be there still.
  if (teamIn(store)?.pullFirst && [...mine, ...unconfirmed].every(({ settled }) => settled)) return 'synced';
  return mine.length > 0 ? 'pending' : 'unconfirmed';
}

export const standingOf = (store: Store, record: Ref) => standing(store, store.rows(outboxTable).get(keyOf(record)));

/** The records that wait for this device to send them, and those that wait for someone else to. */
export function outboxOf(store: Store): Record<'pending' | 'unconfirmed', Ref[]> {
  const groups: Record<Standing, Ref[]> = { synced: [], pending: [], unconfirmed: [] };
  for (const row of store.rows(outboxTable).values()) groups[standing(store, row)].push(row);
  return groups;
}

/** Goes back to the server's copy of a record, keeping what this user can still send. */
export function discardUnconfirmed(tx: Transaction, record: Ref): void {
  const row = tx.read(outboxTable, keyOf(record));
  if (!row || teamIn(tx.store)?.pullFirst) return;
  const discarded = sort(tx.store, row).unconfirmed.map(({ version }) => idOf(version));
  reconcile(tx, record, { discarded: new Set(discarded) });
}

function asPatch(head: Offered, { confirmed }: Unsent): Sent {
  const [base, rival] = confirmed[head.part] ?? [];
  const { version } = head;
  if (!base || rival || !covers(version.vv, base.vv) || !keepsFields(base.body, version.body)) return head;
  return { ...head, patch: true, version: { ...version, body: changedFields(base.body, version.body) } };
}

export interface Batch {
  /** The whole versions, and the same as they travel. */
  whole: Change[];
  push: Change[];
}

/** The oldest records of the outbox, up to about `budget` characters. */
export function takeBatch(store: Store, budget: number): Batch {
  const batch: Batch = { whole: [], push: [] };
  const team = teamIn(store);
  if (!team || team.pullFirst) return batch;
  let weight = 0;
  for (const row of store.rows(outboxTable).values()) {
    if (weight >= budget) break;
    const { ready } = sort(store, row);
    if (ready.length === 0) continue;
    // The server takes a patch only on a head that this device is sure to have.
    const versions = team.since === team.cursor ? ready.map((head) => asPatch(head, row)) : ready;
    const change = { kind: row.kind, id: row.id, versions };
    batch.whole.push({ ...change, versions: ready });
    batch.push.push(change);
    weight += weightOf(change);
  }
  return batch;
}

export function hasReady(store: Store): boolean {
  for (const row of store.rows(outboxTable).values()) if (sort(store, row).ready.length > 0) return true;
  return false;
}
