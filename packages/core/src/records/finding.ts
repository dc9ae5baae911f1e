import * as v from 'valibot';
import { formatDate } from '../dates';
import { firstLine, joinPresent } from '../text';
import { declareRecord } from './declare';
import { day, id, line, listOf, maybe, oneOf, PROSE_LIMIT, position, prose, ref, refsTo, required } from './fields';
import { ORGANISATION_KINDS } from './organisation';

export const PMESII = {
  political: 'Political',
  military: 'Military',
  economic: 'Economic',
  social: 'Social',
  information: 'Information',
  infrastructure: 'Infrastructure',
  physical: 'Physical environment',
  time: 'Time',
} as const;

export const ASCOPE = {
  areas: 'Areas',
  structures: 'Structures',
  capabilities: 'Capabilities',
  organizations: 'Organizations',
  people: 'People',
  events: 'Events',
} as const;

export type Pmesii = keyof typeof PMESII;
export type Ascope = keyof typeof ASCOPE;

/** A matrix cell when it has both axes; a whole row or column when it has one. */
export interface Cell {
  pmesii: Pmesii | null;
  ascope: Ascope | null;
}

export const cellName = ({ pmesii, ascope }: Cell) =>
  joinPresent([pmesii && PMESII[pmesii], ascope && ASCOPE[ascope]], ' × ');

// Both scales are lettered in ATP 3-57.50, 3-27 to 3-31.
export const RELIABILITY = {
  A: 'Reliable',
  B: 'Usually reliable',
  C: 'Fairly reliable',
  D: 'Not usually reliable',
  E: 'Unreliable',
  F: 'Cannot be judged',
} as const;

export const ACCURACY = {
  A: 'Confirmed',
  B: 'Probably true',
  C: 'Possibly true',
  D: 'Doubtfully true',
  E: 'Improbable',
  F: 'Cannot be judged',
} as const;

const core = {
  text: required('Write what you learned', PROSE_LIMIT),
  pmesii: maybe(oneOf(PMESII)),
  ascope: maybe(oneOf(ASCOPE)),
};

const hasAnAxis = (cell: Cell) => Boolean(cell.pmesii || cell.ascope);
const NEEDS_AN_AXIS = 'Choose a PMESII-PT variable, an ASCOPE category or both';

/** The least that makes a finding, as it is jotted down inside an engagement. */
export const findingCore = v.pipe(
  v.object(core),
  v.forward(
    v.check((f) => hasAnAxis(f), NEEDS_AN_AXIS),
    ['pmesii'],
  ),
);

export const finding = declareRecord({
  noun: 'Finding',
  shareable: true,
  schema: v.pipe(
    v.object({
      ...core,
      implication: prose(),
      asOf: day,
      reliability: maybe(oneOf(RELIABILITY)),
      accuracy: maybe(oneOf(ACCURACY)),
      /** The name of the place or organisation that the finding is about. */
      place: line(),
      position: maybe(position),
      organisationKind: maybe(oneOf(ORGANISATION_KINDS)),
      sources: listOf(ref),
      objectiveIds: listOf(id),
    }),
    v.forward(
      v.check((f) => hasAnAxis(f), NEEDS_AN_AXIS),
      ['pmesii'],
    ),
  ),
  title: (f) => firstLine(f.text),
  summary: (f) => joinPresent([formatDate(f.asOf), cellName(f), f.place]),
  text: (f) => [f.text, f.implication, f.place],
  links: (f) => [...f.sources, ...refsTo('objective', ...f.objectiveIds)],
  position: (f) => f.position,
  sortKey: (f) => f.asOf,
  descending: true,
});
