import type { Ref } from '../records/fields';
import { entryTable, teamParts } from '../store/entry';
import type { Store } from '../store/store';
import { allRecords } from '../sync/membership';
import { versionsIn } from '../sync/parts';

/** The shared records, removals included, that anyone changed at or after `since`. */
export function sharedSince(store: Store, since = Number.NEGATIVE_INFINITY): Ref[] {
  return allRecords(store).filter(({ kind, id }) =>
    versionsIn(teamParts(store.rows(entryTable(kind)).get(id))).some(({ version }) => version.at >= since),
  );
}
