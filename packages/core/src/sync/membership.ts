import type { Ref } from '../records/fields';
import type { Role } from '../records/permissions';
import { ENTRY_TABLE_PREFIX, type Entry, entryTable, teamParts } from '../store/entry';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { accessOf, keyOf, mergeInto, type Parts, uncovered, versionsIn } from './parts';
import { confirmedOf, queueUploads, replaceEntry } from './replica';
import { conflictTable, outboxTable, TEAM_KEY, teamIn, teamOf, teamTable, uploadTable } from './tables';
import { idOf } from './version';

/** Every record on disk, of known and unknown kinds. */
export function allRecords(store: Store): Ref[] {
  const tables = store.tableNames().filter((name) => name.startsWith(ENTRY_TABLE_PREFIX));
  const kinds = tables.map((name) => name.slice(ENTRY_TABLE_PREFIX.length));
  return kinds.flatMap((kind) => [...store.rows(entryTable(kind)).keys()].map((id) => ({ kind, id })));
}

function eachEntry(tx: Transaction, visit: (record: Ref, entry: Entry) => void): void {
  for (const record of allRecords(tx.store)) {
    const entry = tx.read(entryTable(record.kind), record.id);
    if (entry) visit(record, entry);
  }
}

/** Forgets what the server was known to hold. After the download, whatever it lacks is treated as if from a file. */
export function downloadAgain(tx: Transaction): void {
  const team = teamOf(tx);
  if (!team) return;
  eachEntry(tx, (record, entry) => {
    if (!teamParts(entry).access) return;
    const accepted = versionsIn(confirmedOf(tx, record)).map(({ version }) => idOf(version));
    const settled = [...accepted, ...(tx.read(outboxTable, keyOf(record))?.settled ?? [])];
    tx.put(outboxTable, keyOf(record), { ...record, confirmed: {}, settled });
    queueUploads(tx, record, teamParts(entry));
  });
  tx.put(teamTable, TEAM_KEY, { teamId: team.teamId, mark: null, since: 0, cursor: 0, pullFirst: true });
}

/** The user's own records stay, as private ones. Teammates' go, all but this user's unsent edits to them. */
export function leaveTeam(tx: Transaction): void {
  if (!teamOf(tx)) return;
  eachEntry(tx, (record, entry) => {
    const { presence, ...content } = entry.parts;
    if (!entry.shared && !entry.tombstone) return;
    if (content.main && (!entry.shared || accessOf(content)?.ownerId === tx.identity.userId)) {
      tx.put(entryTable(record.kind), record.id, { parts: content });
      return;
    }
    // What the server holds is no loss, so only the rest is weighed for Conflicts.
    replaceEntry(tx, record, undefined, { before: mergeInto({}, uncovered(content, confirmedOf(tx, record))) });
    if (entry.purged) tx.put(entryTable(record.kind), record.id, { parts: {}, purged: true });
  });
  for (const table of [outboxTable, uploadTable, teamTable]) {
    for (const key of tx.store.rows<unknown>(table).keys()) tx.remove(table, key);
  }
  tx.setIdentity({ role: 'member', clockOffset: 0 });
}

/** A private record's versions, as written by `to` instead of `from`. They keep their ids, so backups still merge. */
export function reattribute(of: Parts, from: string, to: string): Parts {
  const swap = (value: unknown) => (value === from ? to : value);
  const parts = Object.entries(of).map(([part, heads]) => [
    part,
    heads.map((head) => {
      const people = part === 'access' && Object.entries(head.body).map(([field, value]) => [field, swap(value)]);
      return { ...head, author: swap(head.author), body: people ? Object.fromEntries(people) : head.body };
    }),
  ]);
  return Object.fromEntries(parts);
}

export interface Membership {
  userId: string;
  team: { id: string; role: Role } | null;
}

export function follows(store: Store, { userId, team }: Membership): boolean {
  const { identity } = store;
  return identity.userId === userId && teamIn(store)?.teamId === team?.id && identity.role === (team?.role ?? 'member');
}

/** Makes the store this account's. One team's records and outbox never reach another team or account. */
export function follow(tx: Transaction, { userId, team }: Membership): void {
  const from = tx.identity.userId;
  if (from !== userId || teamOf(tx)?.teamId !== team?.id) {
    leaveTeam(tx);
    // Joining shares nothing: a switch set with no team, or for another, was not set for this one.
    eachEntry(tx, (record, { shared, ...entry }) => {
      if (!shared && from === userId) return;
      tx.put(entryTable(record.kind), record.id, { ...entry, parts: reattribute(entry.parts, from, userId) });
    });
    for (const key of tx.store.rows(conflictTable).keys()) {
      const conflict = tx.read(conflictTable, key);
      if (conflict?.version.author !== from) continue;
      tx.put(conflictTable, key, { ...conflict, version: { ...conflict.version, author: userId } });
    }
    if (team) tx.put(teamTable, TEAM_KEY, { teamId: team.id, mark: null, since: 0, cursor: 0 });
  }
  tx.setIdentity({ userId, role: team?.role ?? 'member' });
}
