import * as v from 'valibot';
import { oneOf } from '../records/fields';
import {
  type Aerobic,
  EVENTS,
  type EventName,
  eventsOf,
  formatGap,
  isAlternate,
  merit,
  type Sex,
  type Standard,
  type TestName,
} from './events';
import { type Scale, type Scales, type ScoringTable, scalesFor } from './table';

export const PASS_MARK = 60;
export const COMBAT_TOTAL = 350;

export const RESULTS = { pass: 'Pass', fail: 'Fail', incomplete: 'Incomplete' } as const;

const figure = v.nullable(v.number());
const eventScore = v.object({
  /** Null while the event is blank, which is not the same as 0. */
  points: figure,
  /** The results that pass, that earn 100, and that earn the next point up. */
  minimum: figure,
  maximum: figure,
  next: figure,
});
export type EventScore = v.InferOutput<typeof eventScore>;

/** It holds all that is shown of a test, so a later table changes nothing in it. */
export const scoreSchema = v.object({
  tableVersion: v.string(),
  ageBand: v.string(),
  /** Without the events for which the table has no figures. */
  events: v.record(oneOf(EVENTS), eventScore),
  total: v.number(),
  /** Every event has points, so the total can be compared with another. */
  complete: v.boolean(),
  result: oneOf(RESULTS),
});
export type Score = v.InferOutput<typeof scoreSchema>;

export interface Attempt {
  test: TestName;
  standard: Standard;
  age: number;
  sex: Sex;
  aerobic: Aerobic;
  raw: Partial<Record<EventName, number | null>>;
}

export const isCombat = ({ test, standard }: Pick<Attempt, 'test' | 'standard'>) =>
  test === 'aft' && standard === 'combat';

/** The combat standard scores everyone in the men's column. */
export const columnOf = (attempt: Pick<Attempt, 'test' | 'standard' | 'sex'>) =>
  isCombat(attempt) ? 'M' : attempt.sex;

/** The most points among the rows met, 0 when none is, and never a value between two rows. */
export function scoreEvent({ event, raws, points }: Scale, raw: number | null): EventScore {
  const easiestFor = (wanted: number) => raws[countWhile(points, (earned) => earned >= wanted) - 1] ?? null;
  const limits = { minimum: easiestFor(PASS_MARK), maximum: easiestFor(100) };
  if (raw === null) return { points: null, next: null, ...limits };
  const achieved = merit(event, raw);
  const earned = points[countWhile(raws, (needed) => merit(event, needed) > achieved)] ?? 0;
  return { points: earned, next: easiestFor(earned + 1), ...limits };
}

/** By halving, since a scale is in order. */
function countWhile(values: readonly number[], holds: (value: number) => boolean): number {
  let [low, high] = [0, values.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (holds(values[middle] as number)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Null when the table has nothing for this age and sex. A caller with many attempts can pass `scales` in. */
export function scoreAttempt(
  table: ScoringTable,
  attempt: Attempt,
  scales: Scales = scalesFor(table, attempt.age, columnOf(attempt)),
): Score | null {
  const taken = eventsOf(attempt.test, attempt.aerobic);
  const ageBand = scales.mdl?.ageBand;
  if (!ageBand) return null;
  const events: Score['events'] = {};
  for (const event of taken) {
    const scale = scales[event];
    if (scale) events[event] = scoreEvent(scale, attempt.raw[event] ?? null);
  }
  const earned = taken.flatMap((event) => events[event]?.points ?? []);
  const total = earned.reduce((sum, points) => sum + points, 0);
  const complete = earned.length === taken.length;
  const failed = earned.some((points) => points < PASS_MARK) || (complete && isCombat(attempt) && total < COMBAT_TOTAL);
  const result = failed ? 'fail' : complete ? 'pass' : 'incomplete';
  return { tableVersion: table.version, ageBand, events, total, complete, result };
}

/** The graded event with the fewest points. None when they are all level. */
export function weakestEvent(score: Score): EventName | undefined {
  const graded = (Object.entries(score.events) as [EventName, EventScore][])
    .flatMap(([event, { points }]) => (points === null || (isAlternate(event) && points > 0) ? [] : { event, points }))
    .sort((a, b) => a.points - b.points);
  return graded[0]?.points === graded.at(-1)?.points ? undefined : graded[0]?.event;
}

/** What to aim for: a pass first, then the next point. */
export function nextStep(event: EventName, raw: number, { points, minimum, next }: EventScore): string {
  if (points === null) return '';
  if (points < PASS_MARK && minimum !== null) {
    const toPass = `${formatGap(event, raw, minimum)} to pass`;
    return next === null || next === minimum ? toPass : `${formatGap(event, raw, next)} to the next point, ${toPass}`;
  }
  if (isAlternate(event)) return 'Go';
  return next === null ? 'Top score' : `${formatGap(event, raw, next)} to the next point`;
}
