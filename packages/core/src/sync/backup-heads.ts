import * as v from 'valibot';
import { UserError } from '../errors';
import type { Ref } from '../records/fields';
import { type Steps, stretch } from '../steps';
import { entryTable } from '../store/entry';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { isName, wellFormed } from './admit';
import { DAMAGED, mergeShared, type Roster, readChanges, sharedHeads } from './carry';
import { pack, packed } from './columns';
import { listLosses } from './losses';
import { allRecords, follow, reattribute } from './membership';
import { accessOf, mergeInto, type Parts, removalOf, versionsIn } from './parts';
import type { Change } from './protocol';
import { saveEntry } from './replica';
import { teamIn, teamOf } from './tables';

const name = v.pipe(v.string(), v.check(isName));

/** Every record but the sample's, as plain JSON. The caller adds files and other tables, and seals it. */
const backupHeads = v.object({
  userId: name,
  team: v.nullable(v.object({ id: name, role: v.picklist(['member', 'lead']) })),
  private: packed,
  shared: packed,
  /** Private records that were erased for good. */
  purged: v.array(v.object({ kind: name, id: name })),
});

export type BackupHeads = v.InferOutput<typeof backupHeads>;

export function exportBackup(store: Store): BackupHeads {
  const team = teamIn(store);
  const own: Change[] = [];
  const shared: Change[] = [];
  const purged: Ref[] = [];
  for (const record of allRecords(store)) {
    const entry = store.rows(entryTable(record.kind)).get(record.id);
    if (!entry || entry.sample) continue;
    if (entry.purged) purged.push(record);
    if (team && (entry.shared || entry.tombstone)) shared.push(sharedHeads(store, record));
    if (entry.parts.main && !(team && entry.shared)) own.push({ ...record, versions: versionsIn(entry.parts) });
  }
  const { userId, role } = store.identity;
  return { userId, team: team ? { id: team.teamId, role } : null, private: pack(own), shared: pack(shared), purged };
}

/** Returns whether anything changed. */
function mergePrivate(tx: Transaction, record: Ref, { presence, ...copy }: Parts): boolean {
  const entry = tx.read(entryTable(record.kind), record.id) ?? { parts: {} };
  if (entry.purged || entry.sample) return false;
  if (entry.shared && teamOf(tx)) {
    // Text that was private when it was backed up does not reach the team by being restored.
    listLosses(tx, record, { before: copy, after: entry.parts });
    return false;
  }
  // Once the team has taken a record away, only the one who unshared it has a copy to get back.
  const { tombstone } = entry;
  const keeper = tombstone?.presence?.some(({ author }) => author === tx.identity.userId);
  if (tombstone && !entry.parts.main && !(keeper && removalOf(tombstone) === 'unshared')) return false;
  const parts = mergeInto(entry.parts, versionsIn(copy));
  if (Object.keys(parts).every((part) => parts[part] === entry.parts[part])) return false;
  saveEntry(tx, record, { ...entry, parts });
  return true;
}

/**
 * Merges a backup with what is here: the later version of each record stands, and concurrent ones go under Conflicts.
 * A device with no team takes on the backup's. From another team, only the user's own records come, as private ones.
 */
export function* restoreHeads(
  tx: Transaction,
  file: unknown,
  roster: Roster = [],
): Steps<{ restored: number; skipped: number }> {
  const parsed = v.safeParse(backupHeads, file, { abortEarly: true });
  if (!parsed.success) throw new UserError(DAMAGED);
  const { userId, team, purged } = parsed.output;
  yield 0;
  const [own, shared] = [readChanges(parsed.output.private), readChanges(parsed.output.shared)];
  for (const { versions } of [...own, ...shared]) {
    yield 0;
    if (!versions.every(wellFormed)) throw new UserError(DAMAGED);
  }
  const ofShared = shared.length / (own.length + shared.length || 1);
  if (team && !teamOf(tx)) follow(tx, { userId, team });
  const sameTeam = team !== null && teamOf(tx)?.teamId === team.id;

  let [restored, skipped] = [0, 0];
  const restorePrivate = ({ kind, id, versions }: Change) => {
    const copy = reattribute(mergeInto({}, versions), userId, tx.identity.userId);
    if (mergePrivate(tx, { kind, id }, copy)) restored += 1;
  };
  if (sameTeam) {
    const known = roster.length > 0 ? roster : [{ userId, role: team.role }];
    const { added, updated, refused } = yield* stretch(mergeShared(tx, shared, known), 0, ofShared);
    [restored, skipped] = [added.length + updated.length, refused.length];
  }
  for (const [at, change] of own.entries()) {
    yield ofShared + (at / own.length) * (1 - ofShared);
    restorePrivate(change);
  }
  for (const change of shared) {
    yield 1;
    const parts = mergeInto({}, change.versions);
    if (!parts.main) continue;
    const mine = accessOf(parts)?.ownerId === userId;
    if (mine && (!sameTeam || tx.read(entryTable(change.kind), change.id)?.tombstone)) restorePrivate(change);
    else if (!sameTeam) skipped += 1;
  }
  for (const record of purged) if (!tx.read(entryTable(record.kind), record.id)?.shared) tx.purgePrivate(record);
  return { restored, skipped };
}
