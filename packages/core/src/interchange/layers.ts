import { KINDS, type Kind, positionOf, type Stored, summaryOf, titleOf, typeOf } from '../records/catalog';
import { SITE_TYPES } from '../sites/templates';
import type { Steps } from '../steps';
import type { Store } from '../store/store';
import { joinPresent, words } from '../text';
import { importTable } from './imports';
import { type Geometry, type Item, pointAt } from './item';

/** Every kind of record that can be on the map. */
export const LAYERS = KINDS.filter((kind) => typeOf(kind).position);

export const layerName = (kind: Kind) => `${typeOf(kind).noun}s`;

export const onMap = (store: Store, kind: Kind): Stored[] =>
  (store.list(kind) as readonly Stored[]).filter((record) => record.kind === 'overlay' || positionOf(record));

function geometryOf(record: Stored): Geometry | null {
  if (record.kind === 'overlay') return { shape: record.shape, coords: record.coords, holes: record.holes };
  const position = positionOf(record);
  return position && pointAt(position);
}

/** Their titles are names of places. Any other kind's is a person's name or the start of a note. */
const NAMED_PLACES: readonly Kind[] = ['overlay', 'site'];
/** Joining words and titles, which belong to nobody's name in particular. */
const COMMON_WORDS = new Set(
  words(
    'the of and de del da du des la le van von al el bin ibn bint abu mr mrs ms dr sheikh haji imam mayor chief بن ابو الشيخ',
  ),
);

const nameWords = (text: string) => words(text).filter((word) => /^\D{2}/.test(word) && !COMMON_WORDS.has(word));

/** Whether a record was imported from a person's card or row, or has any word of a contact's name in its title. */
function personDetector(store: Store) {
  const contacts = [...store.list('contact'), ...store.trash('contact')];
  // An office's card has only its organisation for a name.
  const spellings = contacts.flatMap(({ name, organisation, otherNames }) =>
    name === organisation ? [] : [name, ...otherNames],
  );
  const names = new Set(spellings.flatMap(nameWords));
  const imported = [...store.rows(importTable).values()].flatMap((batch) =>
    batch.kind === 'overlay' ? batch.records : [],
  );
  const people = new Set(imported.filter((each) => each.person).map((each) => each.id));
  // People leave out the apostrophe of "Nadia's well".
  const isName = (word: string) => names.has(word) || names.has(word.replace(/s$/, ''));
  return (record: Stored) => people.has(record.id) || (names.size > 0 && words(titleOf(record)).some(isName));
}

function personalDetails(record: Stored): Item['details'] {
  if (record.kind === 'contact') {
    const { role, organisation, email, place, notes } = record;
    return {
      role,
      organisation,
      phone: record.phones.join('\n'),
      email,
      languages: record.languages.join('\n'),
      place,
      notes,
    };
  }
  if (record.kind === 'overlay') return { notes: record.notes };
  if (record.kind === 'site') return { place: record.place, notes: record.notes };
  // An engagement's talking points and limits are the team's own, and never go to a partner.
  const written = record.kind === 'engagement' ? [record.notes, record.outcome] : typeOf(record.kind).text(record);
  return { notes: joinPresent([summaryOf(record), ...written], '\n') };
}

/** Without `personal`, nothing typed about a record leaves but the name of a place, and a site's type. */
export function* exportItems(store: Store, kinds: readonly Kind[], personal: boolean): Steps<Item[]> {
  const namesPerson = personDetector(store);
  const items: Item[] = [];
  for (const [done, kind] of kinds.entries()) {
    const records = onMap(store, kind);
    for (const [index, record] of records.entries()) {
      const where = `${typeOf(kind).noun} ${index + 1}`;
      const named = personal || (NAMED_PLACES.includes(kind) && !namesPerson(record));
      const title = record.kind === 'overlay' ? record.label : titleOf(record);
      items.push({
        where,
        name: named ? title : where,
        geometry: geometryOf(record),
        details: {
          ...(record.kind === 'site' && { type: SITE_TYPES[record.type] }),
          ...(personal && personalDetails(record)),
        },
        other: record.sample ? [['Sample', 'Fictional']] : [],
        colour: record.kind === 'overlay' ? record.colour : undefined,
        uid: record.id,
        layer: layerName(kind),
      });
      yield (done + index / records.length) / kinds.length;
    }
  }
  return items;
}
