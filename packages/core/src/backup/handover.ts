import * as v from 'valibot';
import { isKind, typeOf } from '../records/catalog';
import type { Ref } from '../records/fields';
import type { Steps, Watch } from '../steps';
import { entryTable } from '../store/entry';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { admit } from '../sync/admit';
import { emptySummary, type ImportSummary, readChanges } from '../sync/carry';
import { pack, packed } from '../sync/columns';
import { isLate, mergeInto, type Placed, versionsIn } from '../sync/parts';
import type { Change } from '../sync/protocol';
import { saveEntry } from '../sync/replica';
import { covered, winner } from '../sync/version';
import { damaged } from './container';
import { gather } from './gather';
import type { Parcel } from './parcel';
import { receive } from './receive';

/** A lead's review and the team's tombstones are the team's own business. */
const staysBehind = ({ part }: Placed) => part === 'review' || part === 'presence';

/** Keeps the version's id, so that a later handover of the same record is known to follow this one. */
function ownedBy(userId: string, { part, version }: Placed): Placed {
  const body = part === 'access' ? { ownerId: userId, assigneeId: null } : version.body;
  return { part, version: { ...version, author: userId, body } };
}

/** The records as the user sees them: no losing edits, no accounts, and no kind that cannot be shared. */
export function gatherHandover(store: Store, records: readonly Ref[], photos = true) {
  const changes = records.flatMap(({ kind, id }) => {
    const { parts, sample } = store.rows(entryTable(kind)).get(id) ?? {};
    if (!parts?.main || sample || !isKind(kind) || !typeOf(kind).shareable) return [];
    const shown = versionsIn(parts).filter(
      (head) => head.version === winner(parts[head.part]) && !staysBehind(head) && !isLate(parts, head.part),
    );
    return [{ kind, id, versions: shown.map((head) => ownedBy('handover', head)) }];
  });
  return gather(store, 'handover', pack(changes), photos);
}

export function handoverChanges(body: unknown): Change[] {
  const parsed = v.safeParse(packed, body, { abortEarly: true });
  if (!parsed.success) throw damaged();
  return readChanges(parsed.output);
}

/** Records arrive private and owned by the importer, with their ids. What the importer's team shares is left alone. */
export function* mergeHandover(tx: Transaction, changes: readonly Change[]): Steps<ImportSummary> {
  const summary = emptySummary();
  for (const [at, { kind, id, versions }] of changes.entries()) {
    yield at / changes.length;
    const record = { kind, id };
    const entry = tx.read(entryTable(kind), id) ?? { parts: {} };
    const closed = entry.shared || entry.sample || entry.purged || entry.tombstone;
    const unknown = versions
      .filter((head) => !closed && !staysBehind(head) && !covered(entry.parts[head.part], head.version))
      .map((head) => ownedBy(tx.identity.userId, head));
    const admitted = admit(record, entry.parts, unknown, {});
    if (unknown.length === 0) summary.unchanged += 1;
    else if (admitted.length < unknown.length) summary.refused.push(record);
    else {
      summary[entry.parts.main ? 'updated' : 'added'].push(record);
      saveEntry(tx, record, { ...entry, parts: mergeInto(entry.parts, admitted) });
    }
  }
  return summary;
}

export const importHandover = (store: Store, parcel: Parcel, watch?: Watch) =>
  receive(store, parcel, (tx) => mergeHandover(tx, handoverChanges(parcel.body)), watch);
