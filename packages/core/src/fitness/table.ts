import * as v from 'valibot';
import { line, oneOf, required } from '../records/fields';
import { EVENTS, type EventName, SEXES, type Sex, TESTS } from './events';

/** One column of a printed table, from most points to fewest. An alternate event has one row: its go time. */
const scale = v.object({
  event: oneOf(EVENTS),
  /** `17-21` or `62+`. */
  ageBand: v.pipe(v.string(), v.regex(/^\d+(-\d+|\+)$/)),
  sex: oneOf(SEXES),
  raws: v.array(v.number()),
  points: v.array(v.number()),
});
export type Scale = v.InferOutput<typeof scale>;

export const tableSchema = v.object({
  test: oneOf(TESTS),
  version: required('Name the table'),
  source: line(1000),
  scales: v.array(scale),
});
export type ScoringTable = v.InferOutput<typeof tableSchema>;

export function agesIn(ageBand: string): [from: number, to: number] {
  const [from, to] = ageBand.split(/[-+]/);
  return [Number(from), to ? Number(to) : Number.POSITIVE_INFINITY];
}

export type Scales = Partial<Record<EventName, Scale>>;

/** The columns that apply to one person. */
export function scalesFor(table: ScoringTable, age: number, sex: Sex): Scales {
  const applies = (candidate: Scale) => {
    const [from, to] = agesIn(candidate.ageBand);
    return age >= from && age <= to;
  };
  return Object.fromEntries(table.scales.filter((s) => s.sex === sex && applies(s)).map((s) => [s.event, s]));
}

/** The table as the specification lays it out, which is also what is exported. */
export function rowsOf({ scales }: ScoringTable) {
  return scales.flatMap(({ event, ageBand, sex, raws, points }) =>
    raws.map((raw, row) => ({ event, ageBand, sexCategory: sex, raw, points: points[row] as number })),
  );
}
