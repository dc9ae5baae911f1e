import * as v from 'valibot';
import { id, line, listOf, maybe } from '../records/fields';
import { OBJECTIVE_LIMIT } from '../records/mission';
import { type Edited, type Opened, saveRecord } from '../store/actions';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';

/** An objective as a line of the mission's editor. `was` is its text when the editor opened. */
export const objectiveLines = v.object({
  objectives: listOf(v.object({ id: maybe(id), was: line(OBJECTIVE_LIMIT), text: line(OBJECTIVE_LIMIT) })),
});

export type ObjectiveLines = v.InferOutput<typeof objectiveLines>;

export const objectivesAsLines = (store: Store, missionId: string): ObjectiveLines['objectives'] =>
  store.linkedTo('objective', missionId).map(({ id, text }) => ({ id, text, was: text }));

/** Objectives are shared as their mission is. An emptied line goes to the trash; an untouched one is not written. */
export function saveMission(tx: Transaction, values: Edited<'mission'> & ObjectiveLines, opened?: Opened): string {
  const missionId = saveRecord(tx, 'mission', values, opened);
  const { shared = false, sample } = tx.get('mission', missionId) ?? {};
  let order = tx.store.linkedTo('objective', missionId).at(-1)?.order ?? -1;
  for (const { id, was, text } of v.parse(objectiveLines, values).objectives) {
    const existing = id ? tx.get('objective', id) : undefined;
    if (!existing) {
      if (text) tx.create('objective', { missionId, text, order: ++order }, { shared, sample });
      continue;
    }
    if (!text) tx.trash('objective', existing.id);
    else if (text !== was) tx.update('objective', existing.id, { text });
    if (shared !== opened?.shared) tx.setShared('objective', existing.id, shared);
  }
  return missionId;
}
