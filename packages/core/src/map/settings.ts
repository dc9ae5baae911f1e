import * as v from 'valibot';
import { maybe, position } from '../records/fields';
import { declareTable } from '../store/table';
import type { Transaction } from '../store/transaction';

const settings = v.object({
  hiddenKinds: v.array(v.string()),
  grid: v.boolean(),
  camera: maybe(v.object({ centre: position, zoom: v.number() })),
});

export type MapSettings = v.InferOutput<typeof settings>;

/** Sealed like a record, since where the map was left says where the team works. */
export const mapSettingsTable = declareTable('mapSettings', settings, 'carried');
export const MAP_SETTINGS_KEY = 'map';
/** Promises and assessments lie on other pins, where a cluster would hide a site's condition, so they start off. */
export const DEFAULT_MAP_SETTINGS: MapSettings = { hiddenKinds: ['promise', 'assessment'], grid: false, camera: null };

export function changeMapSettings(tx: Transaction, changes: Partial<MapSettings>): void {
  const current = tx.read(mapSettingsTable, MAP_SETTINGS_KEY) ?? DEFAULT_MAP_SETTINGS;
  tx.put(mapSettingsTable, MAP_SETTINGS_KEY, { ...current, ...changes });
}
