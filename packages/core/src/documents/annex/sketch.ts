import { toMgrs } from '../../geo/mgrs';
import { positionOf, type Stored, titleOf } from '../../records/catalog';
import type { Ref } from '../../records/fields';
import type { Store } from '../../store/store';
import { type Block, table } from '../model';
import type { FrozenSketch, Marking } from '../records';
import { detailsOf } from './paragraphs';

type Annex = Stored<'document'>;

export const pinName = (record: Stored) =>
  (record.kind !== 'contact' && 'place' in record && record.place) || titleOf(record);

function areaFrom(store: Store, id: string | null) {
  const record = id ? store.get('overlay', id) : undefined;
  if (record?.shape !== 'polygon' || record.deleted) return undefined;
  return { record, name: record.label, rings: [record.coords, ...record.holes] };
}

function pinFrom(store: Store, link: Ref) {
  const record = store.find(link);
  const position = record && !record.deleted && positionOf(record);
  return position ? { record, name: pinName(record), position } : undefined;
}

/** The area and pins that this device can draw, and how many of the chosen ones it cannot. */
export function sketchOf(store: Store, annex: Annex) {
  const { areaId, pins: links } = detailsOf(annex);
  const frozen = annex.frozen?.sketch;
  const area = frozen?.area ?? areaFrom(store, areaId);
  const pins = links.flatMap((link) => frozen?.pins[link.id] ?? pinFrom(store, link) ?? []);
  return { area, pins, missing: links.length - pins.length + (areaId && !area ? 1 : 0) };
}

/** A shared annex takes no copy of a private record, which is still drawn on its owner's device alone. */
export function freezeSketch(store: Store, annex: Annex): FrozenSketch {
  const details = detailsOf(annex);
  const copiable = <Each extends { record: Stored }>(each?: Each) =>
    each && (each.record.shared || !annex.shared) ? [each] : [];
  const [area] = copiable(areaFrom(store, details.areaId));
  const pins = details.pins.flatMap((link) => copiable(pinFrom(store, link)));
  return {
    area: area ? { name: area.name, rings: area.rings } : null,
    pins: Object.fromEntries(pins.map(({ record, ...pin }) => [record.id, pin])),
    fromPrivate: [area, ...pins].some((each) => each && !each.record.shared && !each.record.sample),
  };
}

/** The sketch and the key to its pins. */
export function sketchBlocks(store: Store, annex: Annex, marking: Marking): Block[] {
  const { area, pins } = sketchOf(store, annex);
  if (!area && pins.length === 0) return [];
  const sketch: Block = {
    type: 'sketch',
    rings: area?.rings ?? [],
    pins: pins.map((pin) => pin.position),
    caption: `Figure K-1. (${marking}) Sketch of ${area?.name || 'the area of operations'}`,
  };
  const key = table(
    [{ title: 'No.' }, { title: 'Place', width: 9 }, { title: 'Grid', width: 3.5 }],
    pins.map(({ name, position }, index) => [String(index + 1), name, toMgrs(position)]),
  );
  return pins.length > 0 ? [sketch, key] : [sketch];
}
