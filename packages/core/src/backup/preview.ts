import { isKind, type Stored, titleOf } from '../records/catalog';
import type { Ref } from '../records/fields';
import { runInSlices, type Watch } from '../steps';
import { assemble } from '../store/entry';
import type { Store } from '../store/store';
import { Transaction } from '../store/transaction';
import { type ImportSummary, planImport, teamChanges } from '../sync/carry';
import { keyOf, mergeInto } from '../sync/parts';
import { handoverChanges, mergeHandover } from './handover';
import type { Parcel } from './parcel';
import { rosterOf } from './team-file';

export interface ImportPreview extends ImportSummary {
  /** As the file has it, or as this device does where the file removes it. */
  titleFor(record: Ref): string | undefined;
}

/** What importing a team or handover file would change. It writes nothing. */
export async function previewParcel(store: Store, parcel: Parcel, watch?: Watch): Promise<ImportPreview> {
  const team = parcel.purpose === 'team';
  const changes = team ? teamChanges(store, parcel.body) : handoverChanges(parcel.body);
  const neverCommitted = new Transaction(store);
  const summary = team
    ? (await runInSlices(planImport(neverCommitted, changes, rosterOf(store)), watch)).summary
    : await runInSlices(mergeHandover(neverCommitted, changes), watch);
  const refused = new Set(summary.refused.map(keyOf));
  const offered = new Map(changes.map((change) => [keyOf(change), change.versions]));
  function titleFor({ kind, id }: Ref) {
    if (!isKind(kind)) return undefined;
    const key = keyOf({ kind, id });
    const parts = mergeInto({}, refused.has(key) ? [] : (offered.get(key) ?? []));
    const record = assemble(kind, id, { parts }) ?? store.get(kind, id);
    return record && titleOf(record as Stored);
  }
  return { ...summary, titleFor };
}
