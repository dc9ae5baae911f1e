import * as v from 'valibot';
import { declareRecord } from '../records/declare';
import { day, LIST_LIMIT, line, maybe, oneOf, prose, required } from '../records/fields';
import { count, grouped, joinPresent } from '../text';
import { formatSeconds } from './events';

export const LOAD_UNITS = { lb: 'lb', kg: 'kg' } as const;

const wholeFromOne = (message: string, most: number, shown = grouped(most)) =>
  v.pipe(v.number(message), v.integer(message), v.minValue(1, message), v.maxValue(most, `Use at most ${shown}`));

const exercise = v.object({
  name: required('Name the exercise'),
  sets: wholeFromOne('Use 1 or more', 1000),
  reps: maybe(wholeFromOne('Use 1 or more', 100_000)),
  /** Kept as typed, since 225 lb turned into kilograms and back is no longer 225. */
  load: maybe(
    v.pipe(v.number('Enter a number'), v.minValue(0, 'Use 0 or more'), v.maxValue(5000, 'Use at most 5,000')),
  ),
  unit: v.optional(oneOf(LOAD_UNITS), 'lb'),
  seconds: maybe(wholeFromOne('Use a time of 0:01 or more', 100 * 3600, '100 hours')),
});
export type Exercise = v.InferOutput<typeof exercise>;

export const workout = declareRecord({
  noun: 'Workout',
  shareable: false,
  schema: v.object({
    title: line(),
    date: day,
    planned: v.optional(v.boolean(), false),
    exercises: v.pipe(
      v.array(exercise),
      v.minLength(1, 'Add an exercise'),
      v.maxLength(LIST_LIMIT, `Use at most ${LIST_LIMIT} exercises`),
    ),
    notes: prose(),
  }),
  title: (w) => w.title || w.exercises.map(({ name }) => name).join(', '),
  summary: (w) => w.exercises.map((e) => `${e.name} ${describeExercise(e)}`).join('; '),
  text: (w) => [w.notes, ...w.exercises.map(({ name }) => name)],
  sortKey: (w) => w.date + w.updatedAt,
  descending: true,
});

/** "3 × 5 at 225 lb". */
export function describeExercise({ sets, reps, load, unit, seconds }: Exercise): string {
  const time = seconds !== null && formatSeconds(seconds);
  const each = reps ?? time;
  const amount = !each ? count(sets, 'set') : sets === 1 && reps === null ? time : `${sets} × ${each}`;
  return joinPresent(
    [String(amount), Boolean(load) && `at ${load} ${unit}`, reps !== null && time && `in ${time}`],
    ' ',
  );
}
