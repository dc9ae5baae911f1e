import { KINDS, type Kind, type Stored, typeOf } from '../records/catalog';
import { conditionOf } from '../sites/reading';
import { CONDITIONS, type Condition } from '../sites/records';
import type { Store } from '../store/store';

/** Every kind of record that has or borrows a position is a layer of the map. */
export const MAPPED_KINDS = KINDS.filter((kind) => typeOf(kind).position || typeOf(kind).placedBy);

export interface PinStyle {
  /** Dark enough for a white letter. */
  colour: string;
  /** For a kind whose colour says something about each record, such as a site's condition. */
  shades?: { label: string; colour: string; applies(store: Store, record: Stored): boolean }[];
  /** Other kinds that the shades depend on. */
  reads?: Kind[];
}

const CONDITION_COLOURS: Record<Condition, string> = {
  green: '#1E8449',
  amber: '#B86500',
  red: '#C2281E',
  black: '#000000',
};

const PIN_STYLES: Partial<Record<string, PinStyle>> = {
  contact: { colour: '#1F5675' },
  engagement: { colour: '#3B5A2C' },
  finding: { colour: '#9C2F6F' },
  promise: { colour: '#7A4F00' },
  assessment: { colour: '#2F6F73' },
  site: {
    colour: '#6B7463',
    reads: ['assessment'],
    shades: [
      ...(Object.keys(CONDITIONS) as Condition[]).map((condition) => ({
        label: CONDITIONS[condition],
        colour: CONDITION_COLOURS[condition],
        applies: (store: Store, site: Stored) => conditionOf(store, site.id) === condition,
      })),
      { label: 'Not assessed', colour: '#6B7463', applies: () => true },
    ],
  },
  overlay: { colour: '#6B3FA0' },
};

export const pinStyleOf = (kind: Kind): PinStyle => PIN_STYLES[kind] ?? { colour: '#586054' };

/** Every kind whose changes can change a pin. */
export const PIN_READS = MAPPED_KINDS.flatMap((kind) => [kind, ...(pinStyleOf(kind).reads ?? [])]);

/** The kind is told by a letter as well as a colour. */
export const pinLetterOf = (kind: Kind) => (kind === 'overlay' ? '•' : typeOf(kind).noun.charAt(0));

export function pinColourOf(store: Store, record: Stored): string {
  if (record.kind === 'overlay') return record.colour;
  const { colour, shades } = pinStyleOf(record.kind);
  return shades?.find(({ applies }) => applies(store, record))?.colour ?? colour;
}

export const OVERLAY_COLOURS = {
  '#6B3FA0': 'Purple',
  '#3B5A2C': 'Green',
  '#1F6FB2': 'Blue',
  '#C2281E': 'Red',
  '#B86500': 'Amber',
  '#1B1F1A': 'Black',
};
