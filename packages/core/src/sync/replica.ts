import { deepEqual } from 'fast-equals';
import type { Ref } from '../records/fields';
import { type Entry, entryTable, filesOf, teamParts } from '../store/entry';
import type { Transaction } from '../store/transaction';
import { clearCopies, listLosses, type Transition } from './losses';
import {
  accessOf,
  clearIfRemoved,
  keyOf,
  mergeInto,
  type Parts,
  type Placed,
  presenceOf,
  removalOf,
  uncovered,
} from './parts';
import { conflictTable, outboxTable, teamOf, uploadTable } from './tables';
import { idOf, winner } from './version';

/** The server's heads as last known. With no outbox row, they are this device's own. */
export function confirmedOf(tx: Transaction, record: Ref): Parts {
  return tx.read(outboxTable, keyOf(record))?.confirmed ?? teamParts(tx.read(entryTable(record.kind), record.id));
}

export function queueUploads(tx: Transaction, { kind, id }: Ref, of: Parts, except: Parts = {}): void {
  const known = filesOf(kind, except);
  for (const file of filesOf(kind, of)) if (!known.includes(file)) tx.put(uploadTable, file, { kind, id });
}

/** Stores a local edit, with its outbox row in the same write. */
export function saveEntry(tx: Transaction, record: Ref, entry: Entry): void {
  const before = tx.read(entryTable(record.kind), record.id)?.parts ?? {};
  if (entry.shared && teamOf(tx)) {
    if (!tx.read(outboxTable, keyOf(record))) {
      tx.put(outboxTable, keyOf(record), { ...record, confirmed: before, settled: [] });
    }
    queueUploads(tx, record, entry.parts, before);
  }
  if (before.main) listLosses(tx, record, { before, after: entry.parts });
  tx.put(entryTable(record.kind), record.id, entry);
}

export interface News {
  /** The server's heads, if it has said anything new. */
  confirmed?: Parts;
  /** Versions that the server is not known to hold. */
  added?: readonly Placed[];
  /** Ids of those among `added` that the server once accepted. */
  settled?: readonly string[];
  /** Ids of unsent versions to give up, by the server's verdict or the user's choice. */
  denied?: ReadonlySet<string>;
  discarded?: ReadonlySet<string>;
}

/**
 * Rebuilds a record as the server's heads merged with what the server has yet to see. Every change to what a device
 * shares, a plain edit aside, goes through here, so the two can differ only by what the outbox holds.
 */
export function reconcile(tx: Transaction, { kind, id }: Ref, news: News): void {
  const record = { kind, id };
  const entry = tx.read(entryTable(kind), id);
  if (entry?.sample) return;
  const row = tx.read(outboxTable, keyOf(record));
  const confirmed = clearIfRemoved(news.confirmed ?? confirmedOf(tx, record));
  const unsent = row ? uncovered(teamParts(entry), row.confirmed) : [];
  const kept = unsent.filter(({ version }) => !(news.denied ?? news.discarded)?.has(idOf(version)));
  const merged = clearIfRemoved(mergeInto(confirmed, [...kept, ...(news.added ?? [])]));
  const next = entryFor(entry, merged, tx.identity.userId);

  const stillUnsent = uncovered(teamParts(next), confirmed).map(({ version }) => idOf(version));
  const settled = stillUnsent.filter((each) => row?.settled.includes(each) || news.settled?.includes(each));
  if (stillUnsent.length > 0) tx.put(outboxTable, keyOf(record), { kind, id, confirmed, settled });
  else if (row) tx.remove(outboxTable, keyOf(record));
  replaceEntry(tx, record, next, { denied: news.denied });
}

function entryFor(entry: Entry | undefined, team: Parts, userId: string): Entry | undefined {
  const content = Object.fromEntries(Object.entries(entry?.parts ?? {}).filter(([part]) => part !== 'presence'));
  if (removalOf(team)) {
    const mine = team.presence?.some((head) => head.author === userId && presenceOf(head).state === 'unshared');
    const keeps = !entry?.shared || (mine && removalOf(team) === 'unshared');
    return { parts: keeps ? content : {}, tombstone: team, purged: entry?.purged };
  }
  if (team.main) return { parts: team, shared: true };
  // The team never took it.
  return entry && (!entry.shared || accessOf(content)?.ownerId === userId) && content.main
    ? { parts: content }
    : undefined;
}

/** Puts a record's new state in place of one that this user did not choose to give up. */
export function replaceEntry(tx: Transaction, record: Ref, next?: Entry, weigh?: Partial<Transition>): void {
  const entry = tx.read(entryTable(record.kind), record.id);
  const before = entry?.parts ?? {};
  const after = next?.parts ?? {};
  // An acknowledgement changes nothing here, and need not seal the record's page again.
  if (!deepEqual(entry, next)) tx.put(entryTable(record.kind), record.id, next);
  listLosses(tx, record, { before, after, presence: teamParts(next).presence, ...weigh });
  if (before.main && !after.main) clearCopies(tx, record);

  const named = filesOf(record.kind, before);
  if (named.length === 0) return;
  // A teammate's files are only copies, and can be fetched again if the record leaves the trash.
  const dispensable =
    next?.shared && winner(after.main)?.body.deleted && accessOf(after)?.ownerId !== tx.identity.userId;
  const needed = [
    ...filesOf(record.kind, after).filter((file) => !dispensable || tx.read(uploadTable, file)),
    ...tx
      .rowsOf(conflictTable, record)
      .flatMap(([, { part, version }]) => filesOf(record.kind, { ...before, [part]: [version] })),
  ];
  for (const file of named) if (!needed.includes(file)) tx.removeFile(file);
}
