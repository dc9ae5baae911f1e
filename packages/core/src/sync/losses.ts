import type { Ref } from '../records/fields';
import { draftTable } from '../store/drafts';
import type { Transaction } from '../store/transaction';
import { keyOf, type Parts, type Placed, presenceOf, versionsIn } from './parts';
import { type Conflict, conflictTable } from './tables';
import {
  type Ancestry,
  changedFields,
  counterOf,
  covers,
  idOf,
  markOf,
  sameText,
  type Version,
  winner,
  wroteText,
} from './version';

/** A place in a list and a share switch are nobody's text. */
const holdsText = ({ part }: Placed) => part !== 'rank' && part !== 'presence';

const conflictKey = (record: Ref, { part, version }: Placed) => `${keyOf(record)}/${part}/${idOf(version)}`;

function list(tx: Transaction, { kind, id }: Ref, { part, version }: Placed, reason: Conflict['reason']): void {
  const conflict = { kind, id, part, version, reason, listedAt: tx.store.clock.now() };
  tx.put(conflictTable, conflictKey(conflict, conflict), conflict);
}

export interface Transition {
  before: Parts;
  after: Parts;
  /** The team's presence heads, which stand in for the parts that a tombstone cleared. */
  presence?: readonly Version[];
  denied?: ReadonlySet<string>;
}

/** Lists under Conflicts each version that this change pushes out of sight, unless an edit was made on top of it. */
export function listLosses(tx: Transaction, record: Ref, { before, after, presence = [], denied }: Transition): void {
  const among = (of: Parts, { part, version }: Placed) => of[part]?.some((head) => idOf(head) === idOf(version));
  const wins = (of: Parts, { part, version }: Placed) => idOf(winner(of[part]) ?? version) === idOf(version);
  const differs = ({ part, version }: Placed) => !sameText(version, winner(after[part]));
  const listLoser = (head: Placed) => list(tx, record, head, markOf(winner(after[head.part])) ? 'final' : 'lost');

  for (const head of versionsIn(after).filter(holdsText)) {
    const lostBefore = among(before, head) && !wins(before, head);
    if (wins(after, head)) {
      if (lostBefore) tx.remove(conflictTable, conflictKey(record, head));
    } else if (!lostBefore && differs(head)) listLoser(head);
  }

  for (const head of versionsIn(before).filter(holdsText)) {
    if (among(after, head) || !differs(head)) continue;
    const { part, version } = head;
    const mine = wroteText(tx.identity.userId, version);
    const later: Ancestry[] = [...(after[part] ?? []), ...presence.flatMap((p) => presenceOf(p).follows[part] ?? [])];
    const successors = later.filter(({ vv }) => covers(vv, version.vv));
    if (successors.length > 0) {
      const lost = successors.some((successor) => successor.lost[version.device] === counterOf(version));
      if (lost && wins(before, head) && (mine || after.main)) listLoser(head);
    } else if (after.main && denied?.has(idOf(version))) list(tx, record, head, 'rejected');
    else if (mine) list(tx, record, head, 'removed');
  }
}

/** When a record's content goes, so do the copies of it. Only what this user wrote stays, under Conflicts. */
export function clearCopies(tx: Transaction, record: Ref): void {
  for (const [key, { version }] of tx.rowsOf(conflictTable, record)) {
    if (!wroteText(tx.identity.userId, version)) tx.remove(conflictTable, key);
  }
  for (const [key, draft] of tx.rowsOf(draftTable, record)) {
    tx.remove(draftTable, key);
    const typed = changedFields(draft.opened, draft.values);
    if (Object.keys(typed).length > 0)
      list(tx, record, { part: 'main', version: tx.nextVersion([], typed) }, 'removed');
  }
}
