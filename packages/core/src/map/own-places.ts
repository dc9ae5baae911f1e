import { positionOf, type Stored, titleOf, typeOf } from '../records/catalog';
import type { Position } from '../records/fields';
import type { Store } from '../store/store';
import { fold, joinPresent } from '../text';
import { MAPPED_KINDS } from './legend';

interface OwnPlace {
  title: string;
  detail: string;
  position: Position;
}

/** Sites and labelled shapes are named for a place; other records are found by the place that they give. */
function placeOf(record: Stored): OwnPlace[] {
  const { noun } = typeOf(record.kind);
  const position = record.kind === 'overlay' ? record.coords[0] : positionOf(record);
  const named = record.kind === 'site' || record.kind === 'overlay';
  const title = named ? titleOf(record) : 'place' in record && record.place;
  return position && title ? [{ title, detail: joinPresent([noun, !named && titleOf(record)]), position }] : [];
}

/** Finds the places in the user's own records, which no gazetteer has. Every typed word must begin a word of the name. */
export function ownPlaceSearch(store: Store) {
  const kinds = new Set(['site', 'overlay', ...MAPPED_KINDS] as const);
  const places = [...kinds].flatMap((kind) => (store.list(kind) as readonly Stored[]).flatMap(placeOf));
  const byName = new Map<string, OwnPlace>();
  for (const place of places) {
    const key = ` ${fold(place.title)} @${place.position.map((degrees) => degrees.toFixed(3))}`;
    if (!byName.has(key)) byName.set(key, place);
  }
  return (typed: string, most: number): OwnPlace[] => {
    const wanted = fold(typed).split(/\s+/).filter(Boolean);
    const found = [...byName].filter(([key]) => wanted.length > 0 && wanted.every((word) => key.includes(` ${word}`)));
    return found.slice(0, most).map(([, place]) => place);
  };
}
