import { isKind, type Stored, titleOf } from '../records/catalog';
import type { Ref } from '../records/fields';
import { assemble } from '../store/entry';
import type { Store } from '../store/store';
import { type ImportSummary, readChanges, type TeamHeads } from '../sync/carry';
import { keyOf, mergeInto } from '../sync/parts';
import { previewHandover } from './handover';
import type { Parcel } from './parcel';
import { previewTeamFile } from './team-file';

export interface ImportPreview extends ImportSummary {
  /** As the file has it, or as this device does where the file removes it. */
  titleFor(record: Ref): string | undefined;
}

/** What importing a team or handover file would change. It writes nothing. */
export function previewParcel(store: Store, parcel: Parcel): ImportPreview {
  const team = parcel.purpose === 'team';
  // Either of these refuses a body of the wrong shape.
  const summary = (team ? previewTeamFile : previewHandover)(store, parcel);
  const changes = readChanges(team ? (parcel.body as TeamHeads).records : (parcel.body as TeamHeads['records']));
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
