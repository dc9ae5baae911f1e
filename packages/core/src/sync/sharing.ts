import { UserError } from '../errors';
import type { Fields } from '../records/declare';
import type { Ref } from '../records/fields';
import { canWrite } from '../records/permissions';
import { type Entry, entryTable, teamParts, wasPurged } from '../store/entry';
import type { Transaction } from '../store/transaction';
import { accessOf, mergeInto, type Parts, type Placed, type Presence, presence, writeOf } from './parts';
import { confirmedOf, queueUploads, reconcile } from './replica';
import { teamOf } from './tables';
import { ancestry, covered, dotOf, pointwiseMax, winner } from './version';

function nextPresence(tx: Transaction, entry: Entry, state: Presence['state']): Placed {
  const { presence: heads = [] } = teamParts(entry);
  return { part: 'presence', version: tx.nextVersion(heads, presence(state, entry.parts)) };
}

/** The sharer owns the record, and a member assigns only to themself. */
function accessToShare(tx: Transaction, team: Parts, body: Fields): Fields {
  const owned = { ...body, ownerId: tx.identity.userId };
  if (canWrite(tx.identity, writeOf(team, 'access', owned))) return owned;
  return { ...owned, assigneeId: accessOf(team)?.assigneeId ?? null };
}

/** Each part is written afresh, since the team may never have accepted the authors of the private copy. */
export function share(tx: Transaction, record: Ref, entry: Entry): void {
  if (!teamOf(tx)) {
    tx.put(entryTable(record.kind), record.id, { ...entry, shared: true });
    return;
  }
  if (wasPurged(entry)) throw new UserError('The team deleted this record for good, so it cannot be shared again.');
  const { access, ...content } = entry.parts;
  // An unshare that has not been sent leaves the team's copy in place, and permissions are judged against that.
  let team = confirmedOf(tx, record);
  const added: Placed[] = entry.tombstone ? [nextPresence(tx, entry, 'shared')] : [];
  const add = (part: string, body: Fields) => {
    tx.checkShared(record.kind, team, part, body);
    const own = entry.parts[part] ?? [];
    // An assignment that crossed with the unshare is replaced unseen, so it counts as lost.
    const unseen = (entry.tombstone?.[part] ?? []).filter((head) => !covered(own, head));
    const version = tx.nextVersion([...own, ...unseen], body);
    const lost = pointwiseMax([ancestry(own).lost, ...unseen.flatMap((head) => [head.lost, dotOf(head)])]);
    const placed = { part, version: { ...version, lost } };
    added.push(placed);
    team = mergeInto(team, [placed]);
  };
  add('access', accessToShare(tx, team, winner(access)?.body ?? {}));
  for (const [part, heads] of Object.entries(content)) {
    const body = winner(heads)?.body ?? {};
    if (part === 'main' || canWrite(tx.identity, writeOf(team, part, body))) add(part, body);
  }
  reconcile(tx, record, { added });
  queueUploads(tx, record, entry.parts);
}

export function unshare(tx: Transaction, record: Ref, entry: Entry): void {
  if (!teamOf(tx)) {
    tx.put(entryTable(record.kind), record.id, { parts: entry.parts });
    return;
  }
  if (accessOf(entry.parts)?.ownerId !== tx.identity.userId) {
    throw new UserError('Only its owner can make a shared record private.');
  }
  reconcile(tx, record, { added: [nextPresence(tx, entry, 'unshared')] });
}

export function purgeForTeam(tx: Transaction, record: Ref, entry: Entry): void {
  const tombstone = nextPresence(tx, entry, 'purged');
  tx.checkShared(record.kind, entry.parts, 'presence', tombstone.version.body);
  reconcile(tx, record, { added: [tombstone] });
}
