import type { Ascope, Pmesii } from '../records/finding';

export interface Question {
  /** Answers are stored under it, so it never changes. */
  key: string;
  label: string;
  /** A count or measure, in this unit. */
  unit?: string;
  /** One of these. A question with neither a unit nor options takes free text. */
  options?: Record<string, string>;
  /** The cell of the finding that an answer suggests. */
  cell?: [Pmesii, Ascope];
}

export interface Template {
  name: string;
  /** Where the site's own condition belongs in the crosswalk. */
  cell: [Pmesii, Ascope];
  questions: Question[];
}

const YES_NO = { yes: 'Yes', no: 'No' };
const SERVICE = { good: 'Meets needs', partial: 'Partly', poor: 'Barely', none: 'None' };
const CAPABILITY: Question['cell'] = ['infrastructure', 'capabilities'];

// The four grades are those of ATP 3-57.50, appendix A.
const damage: Question = {
  key: 'damage',
  label: 'Damage',
  options: {
    none: 'Undamaged',
    usable: 'Damaged but usable',
    unusable: 'Damaged and unusable',
    destroyed: 'Destroyed',
  },
};
const power: Question = {
  key: 'power',
  label: 'Power',
  options: { mains: 'Mains', generator: 'Generator', solar: 'Solar', none: 'None' },
};
const safeWater: Question = { key: 'safeWater', label: 'Safe water on site', options: YES_NO };
const toilets: Question = { key: 'toilets', label: 'Working toilets', unit: '' };
const served: Question = { key: 'people', label: 'People served', unit: '' };
const needs: Question = { key: 'needs', label: 'Most urgent need', cell: CAPABILITY };
const service = (key: string, label: string, cell = CAPABILITY): Question => ({ key, label, options: SERVICE, cell });

/** A site's type picks its template. These are the project's own forms, not official ones. */
export const TEMPLATES = {
  village: {
    name: 'Village',
    cell: ['social', 'areas'],
    questions: [
      { key: 'people', label: 'Residents', unit: '', cell: ['social', 'people'] },
      { key: 'displaced', label: 'Displaced people staying here', unit: '', cell: ['social', 'people'] },
      service('sewage', 'Sewage'),
      service('water', 'Water'),
      service('electricity', 'Electricity'),
      service('academics', 'Academics', ['social', 'capabilities']),
      service('trash', 'Trash'),
      service('medical', 'Medical'),
      service('safety', 'Safety', ['political', 'capabilities']),
      { key: 'other', label: 'Other considerations' },
      needs,
    ],
  },
  clinic: {
    name: 'Clinic',
    cell: ['infrastructure', 'structures'],
    questions: [
      served,
      { key: 'patients', label: 'Patients a day', unit: '' },
      { key: 'doctors', label: 'Doctors', unit: '' },
      { key: 'nurses', label: 'Nurses and midwives', unit: '' },
      { key: 'beds', label: 'Beds', unit: '' },
      power,
      { key: 'fuel', label: 'Fuel on hand', unit: 'days', cell: ['time', 'capabilities'] },
      { key: 'medicines', label: 'Essential medicines on hand', unit: 'days', cell: ['time', 'capabilities'] },
      { key: 'coldChain', label: 'Vaccine fridge works', options: YES_NO },
      safeWater,
      damage,
      { key: 'illnesses', label: 'Commonest illnesses', cell: ['social', 'people'] },
      needs,
    ],
  },
  water: {
    name: 'Water point',
    cell: ['infrastructure', 'structures'],
    questions: [
      served,
      { key: 'litres', label: 'Water supplied a day', unit: 'litres' },
      {
        key: 'origin',
        label: 'Water comes from',
        options: {
          borehole: 'Borehole',
          well: 'Well',
          spring: 'Spring',
          piped: 'Pipe',
          surface: 'River or lake',
          truck: 'Truck',
        },
      },
      { key: 'treated', label: 'Treated or chlorinated', options: YES_NO },
      { key: 'taps', label: 'Working taps', unit: '' },
      { key: 'queue', label: 'Usual wait', unit: 'minutes' },
      damage,
      { key: 'keeper', label: 'Maintained by', cell: ['infrastructure', 'organizations'] },
      needs,
    ],
  },
  school: {
    name: 'School',
    cell: ['social', 'structures'],
    questions: [
      { key: 'open', label: 'Holding lessons', options: YES_NO, cell: ['social', 'capabilities'] },
      { key: 'girls', label: 'Girls enrolled', unit: '' },
      { key: 'boys', label: 'Boys enrolled', unit: '' },
      { key: 'teachers', label: 'Teachers present', unit: '' },
      { key: 'rooms', label: 'Usable classrooms', unit: '' },
      toilets,
      safeWater,
      damage,
      needs,
    ],
  },
  market: {
    name: 'Market',
    cell: ['economic', 'structures'],
    questions: [
      { key: 'stalls', label: 'Stalls trading', unit: '' },
      { key: 'usualStalls', label: 'Stalls in normal times', unit: '' },
      { key: 'days', label: 'Market days', cell: ['economic', 'events'] },
      {
        key: 'prices',
        label: 'Staple prices',
        options: { falling: 'Falling', steady: 'Steady', rising: 'Rising', doubled: 'Doubled or more' },
        cell: ['economic', 'capabilities'],
      },
      { key: 'stock', label: 'Staples in stock', unit: 'days', cell: ['time', 'capabilities'] },
      { key: 'shortages', label: 'Goods that have run out', cell: ['economic', 'capabilities'] },
      damage,
    ],
  },
  shelter: {
    name: 'Shelter site',
    cell: ['social', 'structures'],
    questions: [
      { key: 'people', label: 'People sheltered', unit: '', cell: ['social', 'people'] },
      { key: 'capacity', label: 'Capacity', unit: 'people' },
      { key: 'litres', label: 'Water supplied a day', unit: 'litres' },
      toilets,
      { key: 'food', label: 'Food on hand', unit: 'days', cell: ['time', 'capabilities'] },
      { key: 'lit', label: 'Lit at night', options: YES_NO },
      { key: 'manager', label: 'Run by', cell: ['social', 'organizations'] },
      damage,
      needs,
    ],
  },
  route: {
    name: 'Road or bridge',
    cell: ['infrastructure', 'structures'],
    questions: [
      {
        key: 'passable',
        label: 'Passable by',
        options: { truck: 'Truck', car: 'Light vehicle', foot: 'Foot only', none: 'Nothing' },
        cell: ['infrastructure', 'areas'],
      },
      { key: 'surface', label: 'Surface', options: { paved: 'Paved', gravel: 'Gravel', earth: 'Earth' } },
      { key: 'width', label: 'Narrowest width', unit: 'metres' },
      { key: 'load', label: 'Posted load limit', unit: 'tonnes' },
      { key: 'cutOff', label: 'People cut off if it closes', unit: '' },
      { key: 'bypass', label: 'Way round' },
      damage,
      needs,
    ],
  },
  general: {
    name: 'General',
    cell: ['infrastructure', 'structures'],
    questions: [{ key: 'use', label: 'Used for' }, served, power, safeWater, damage, needs],
  },
} satisfies Record<string, Template>;

export type SiteType = keyof typeof TEMPLATES;

export const templateOf = (type: SiteType): Template => TEMPLATES[type];

export const SITE_TYPES = Object.fromEntries(
  Object.entries(TEMPLATES).map(([type, { name }]) => [type, name]),
) as Record<SiteType, string>;
