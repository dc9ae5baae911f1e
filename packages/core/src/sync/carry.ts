import * as v from 'valibot';
import { UserError } from '../errors';
import type { Ref } from '../records/fields';
import type { Role } from '../records/permissions';
import { type Steps, stretch } from '../steps';
import { entryTable, teamParts } from '../store/entry';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { admit, isName, type Offered, permittedAmong } from './admit';
import { pack, packed, unpack } from './columns';
import { allRecords } from './membership';
import { keyOf, removalOf, versionsIn } from './parts';
import type { Change } from './protocol';
import { queueUploads, reconcile } from './replica';
import { outboxTable, TEAM_KEY, teamIn, teamOf, teamTable } from './tables';
import { covered, idOf } from './version';

/** A team's versions as plain JSON, to be carried by hand. The caller seals it. */
export const teamHeads = v.object({ teamId: v.string(), records: packed });
export type TeamHeads = v.InferOutput<typeof teamHeads>;

export type Roster = readonly { userId: string; role: Role }[];

/** What this device shares of one record, each version marked if the server has accepted it. */
export function sharedHeads(store: Store, { kind, id }: Ref): Change {
  const row = store.rows(outboxTable).get(keyOf({ kind, id }));
  const versions = versionsIn(teamParts(store.rows(entryTable(kind)).get(id))).map((head) => ({
    ...head,
    settled: !row || covered(row.confirmed[head.part], head.version) || row.settled.includes(idOf(head.version)),
  }));
  return { kind, id, versions };
}

/** The heads of these shared records, by default all, and tombstones. Nothing private is among them. */
export function exportHeads(store: Store, records: readonly Ref[] = allRecords(store)): TeamHeads {
  const team = teamIn(store);
  if (!team) throw new UserError('Join a team first. A team file holds what your team shares.');
  const changes = records.map((record) => sharedHeads(store, record)).filter(({ versions }) => versions.length > 0);
  return { teamId: team.teamId, records: pack(changes) };
}

export function readChanges(columns: TeamHeads['records']): Change[] {
  try {
    const changes = unpack(columns);
    const sound = changes.every(({ kind, id, versions }) => isName(kind) && isName(id) && versions.every(isWhole));
    if (sound && new Set(changes.map(keyOf)).size === changes.length) return changes;
  } catch (cause) {
    throw new UserError(DAMAGED, { cause });
  }
  throw new UserError(DAMAGED);
}

export const DAMAGED = 'This file is damaged, so nothing was imported.';
const isWhole = ({ part, patch }: Change['versions'][number]) => isName(part) && !patch;

/** What an import does to each record. A file's authorship is not signed, and a preview should say so. */
export interface ImportSummary {
  added: Ref[];
  updated: Ref[];
  /** Unshared or purged by the file. */
  removed: Ref[];
  /** Of the above, those that this user cannot send, which stay unconfirmed until someone who can has synced. */
  unconfirmed: Ref[];
  /** With a version that its author had no right to write, or that cannot be read. */
  refused: Ref[];
  /** Already here, or since withdrawn. */
  unchanged: number;
}

export const emptySummary = (): ImportSummary => ({
  added: [],
  updated: [],
  removed: [],
  unconfirmed: [],
  refused: [],
  unchanged: 0,
});

const heldIn = (tx: Transaction, { kind, id }: Ref) => teamParts(tx.read(entryTable(kind), id));

/** Decides what to take of each record, and changes nothing. */
export function* planImport(tx: Transaction, changes: readonly Change[], roster: Roster) {
  const roleOf = (author: string) => roster.find(({ userId }) => userId === author)?.role ?? 'member';
  const summary = emptySummary();
  const merges: [Ref, Offered[]][] = [];
  for (const [at, { kind, id, versions }] of changes.entries()) {
    yield at / changes.length;
    const record = { kind, id };
    const before = heldIn(tx, record);
    const unknown = versions.filter(({ part, version }) => !covered(before[part], version));
    const admitted = admit(record, before, unknown, { roleOf });
    if (admitted.length < unknown.length && !removalOf(before)) summary.refused.push(record);
    else if (admitted.length === 0) summary.unchanged += 1;
    if (admitted.length === 0) continue;
    merges.push([record, admitted]);
    const removes = admitted.some(({ part, version }) => part === 'presence' && version.body.state !== 'shared');
    summary[removes ? 'removed' : before.main ? 'updated' : 'added'].push(record);
    const carried = permittedAmong(before, admitted, { carrier: tx.store.identity });
    if (carried.length < admitted.length) summary.unconfirmed.push(record);
  }
  return { summary, merges };
}

export function teamChanges(store: Store, file: unknown): Change[] {
  const parsed = v.safeParse(teamHeads, file);
  if (!parsed.success) throw new UserError(DAMAGED);
  const team = teamIn(store);
  if (!team) throw new UserError('This is a team file. Sign in and join that team first.');
  if (team.teamId !== parsed.output.teamId) throw new UserError('This file belongs to another team.');
  return readChanges(parsed.output.records);
}

/** What this user may write becomes pending, so a lead carries everyone's work to the server. */
export function* mergeShared(tx: Transaction, changes: readonly Change[], roster: Roster): Steps<ImportSummary> {
  const { summary, merges } = yield* stretch(planImport(tx, changes, roster), 0, 0.5);
  for (const [at, [record, added]] of merges.entries()) {
    yield 0.5 + at / merges.length / 2;
    const before = heldIn(tx, record);
    reconcile(tx, record, { added, settled: added.flatMap(({ version, settled }) => (settled ? idOf(version) : [])) });
    queueUploads(tx, record, heldIn(tx, record), before);
  }
  const team = teamOf(tx);
  if (team && merges.length > 0) tx.put(teamTable, TEAM_KEY, { ...team, pullFirst: true });
  return summary;
}
