import { toMgrs } from '../../geo/mgrs';
import { positionOf, type Stored, titleOf } from '../../records/catalog';
import type { Store } from '../../store/store';
import { type Block, table } from '../model';
import type { AnnexDetails, Marking } from '../records';

/** The area and pins that this device can draw, and how many of the chosen ones it cannot. */
export function sketchRecords(store: Store, { areaId, pins: links }: AnnexDetails) {
  const overlay = areaId ? store.get('overlay', areaId) : undefined;
  const area = overlay?.shape === 'polygon' && !overlay.deleted ? overlay : undefined;
  const pins = links.flatMap((link) => {
    const record = store.find(link);
    const position = record && !record.deleted && positionOf(record);
    return position ? [{ record, position }] : [];
  });
  return { area, pins, missing: links.length - pins.length + (areaId && !area ? 1 : 0) };
}

export const pinName = (record: Stored) =>
  (record.kind !== 'contact' && 'place' in record && record.place) || titleOf(record);

/** The sketch and the key to its pins, drawn from the records as they are now. */
export function sketchBlocks(store: Store, details: AnnexDetails, marking: Marking): Block[] {
  const { area, pins } = sketchRecords(store, details);
  if (!area && pins.length === 0) return [];
  const sketch: Block = {
    type: 'sketch',
    rings: area ? [area.coords, ...area.holes] : [],
    pins: pins.map((pin) => pin.position),
    caption: `Figure K-1. (${marking}) Sketch of ${area?.label || 'the area of operations'}`,
  };
  const key = table(
    [{ title: 'No.' }, { title: 'Place', width: 9 }, { title: 'Grid', width: 3.5 }],
    pins.map(({ record, position }, index) => [String(index + 1), pinName(record), toMgrs(position)]),
  );
  return pins.length > 0 ? [sketch, key] : [sketch];
}
