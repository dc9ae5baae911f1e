import { UserError } from '../errors';
import type { Input, Kind, Values } from '../records/catalog';
import { LINE_LIMIT, type Position } from '../records/fields';
import { SITE_TYPES } from '../sites/templates';
import { fold, joinPresent } from '../text';
import { type Item, notesOf } from './item';
import { siteTypeOf } from './site-types';

/** A kind of record that a file can become. A new one needs only an entry in `TARGETS`. */
export interface Target<K extends Kind = Kind> {
  label: string;
  /** Throws a `UserError` to skip the item. */
  toRecord(item: Item): Input<K>;
  /** Two records that share one of these are the same thing. */
  marks(record: Values<K>): string[];
}

/** To about 10 cm, since other programs round what they pass on. */
const spot = (position: Position | null) => position?.map((degrees) => Math.round(degrees * 1e6)).join() ?? '';
const linesOf = (text = '') => [...new Set(text.split('\n').filter(Boolean))];

function positionOf({ geometry }: Item): Position | null {
  if (geometry && geometry.shape !== 'point')
    throw new UserError(`It is a ${geometry.shape}. Import it as an overlay.`);
  return geometry?.coords[0] ?? null;
}

function present(name: string | undefined): string {
  if (!name) throw new UserError('It has no name.');
  return name;
}

const overlay: Target<'overlay'> = {
  label: 'Map overlays',
  toRecord(item) {
    if (!item.geometry) throw new UserError('It has no position.');
    const label = item.name || item.details.place || '';
    const notes = joinPresent([label.length > LINE_LIMIT && label, notesOf(item)], '\n');
    return { ...item.geometry, label: label.slice(0, LINE_LIMIT), notes, colour: item.colour };
  },
  // Sorted, because a polygon may come back wound the other way.
  marks: (o) => [[o.shape, fold(o.label), ...o.coords.map(spot).sort()].join('|')],
};

const contact: Target<'contact'> = {
  label: 'Contacts',
  toRecord(item) {
    const { role, organisation, phone, email, languages, place } = item.details;
    const phones = linesOf(phone);
    return {
      name: present(item.name || organisation || email || phones[0]),
      role,
      organisation,
      phones,
      email,
      languages: linesOf(languages),
      place,
      position: positionOf(item),
      notes: notesOf(item, ['role', 'organisation', 'phone', 'email', 'languages', 'place']),
    };
  },
  marks(c) {
    const lines = [...c.phones.map((phone) => phone.replace(/\D/g, '').slice(-8)), c.email].filter(Boolean);
    // Namesakes are common, so a name alone never makes two people one.
    const ways = lines.length > 0 ? lines : [[c.role, c.organisation, c.place, spot(c.position)].join('|')];
    return ways.map((way) => fold(`${c.name}|${way}`));
  },
};

const site: Target<'site'> = {
  label: 'Sites',
  toRecord(item) {
    const { place, type: described = '' } = item.details;
    const type = siteTypeOf(described || item.name);
    const notes = notesOf(item, fold(described) === fold(SITE_TYPES[type]) ? ['place', 'type'] : ['place']);
    return { name: present(item.name || place), type, place, position: positionOf(item), notes };
  },
  marks: (s) => [fold(`${s.name}|${s.position ? spot(s.position) : s.place}`)],
};

export const TARGETS = { overlay, contact, site };
export type TargetKind = keyof typeof TARGETS;
