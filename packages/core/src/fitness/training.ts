import { plainDate } from '../dates';
import type { Stored } from '../records/catalog';
import type { Transaction } from '../store/transaction';
import { words } from '../text';
import { formatSeconds } from './events';
import type { Exercise } from './workout';

type Workout = Stored<'workout'>;

const KG_PER_LB = 0.45359237;

/** Plans from the soonest, then the log from the latest. `workouts` come latest first. */
export const plannedThenLogged = (workouts: readonly Workout[]) => [
  ...workouts.filter((workout) => workout.planned).reverse(),
  ...workouts.filter((workout) => !workout.planned),
];

/** Logs a plan as done today, just as it was written. */
export function logPlanned(tx: Transaction, id: string): void {
  tx.update('workout', id, { planned: false, date: plainDate(tx.store.clock.now()) });
}

export interface Best {
  label: string;
  value: string;
  workout: Workout;
}

interface Measure {
  label: string;
  /** Higher is better. Null when the exercise does not have it. */
  of(exercise: Exercise): number | null;
  show(exercise: Exercise): string;
}

const showTime = ({ seconds }: Exercise) => formatSeconds(seconds ?? 0);

// Where the name does not tell a hold from a race, both ends of the time are kept.
const HOLD = /\b(plank|hold|hang|sit)s?\b/i;
const RACE = /\b(run|ruck|march|sprint|swim|row|bike|mile|\d+ ?(k|km|m|mi))s?\b/i;

const MEASURES: Measure[] = [
  {
    label: 'Heaviest',
    of: ({ load, unit }) => (load ? load * (unit === 'lb' ? KG_PER_LB : 1) : null),
    show: ({ load, unit, reps }) => `${load} ${unit}${reps ? ` × ${reps}` : ''}`,
  },
  { label: 'Most reps', of: ({ load, reps }) => (load ? null : reps), show: ({ reps }) => String(reps) },
  { label: 'Fastest', of: ({ name, seconds }) => (HOLD.test(name) ? null : seconds && -seconds), show: showTime },
  {
    label: 'Longest',
    of: ({ name, seconds }) => (RACE.test(name) && !HOLD.test(name) ? null : seconds),
    show: showTime,
  },
];

/** Each logged exercise's bests, by name. A tie goes to the day on which it was first done. */
export function personalBests(workouts: readonly Workout[]): { name: string; bests: Best[] }[] {
  const byName = new Map<string, { name: string; done: [Exercise, Workout][] }>();
  for (const workout of workouts) {
    for (const exercise of workout.planned ? [] : workout.exercises) {
      const key = words(exercise.name).join('');
      if (!byName.has(key)) byName.set(key, { name: exercise.name, done: [] });
      byName.get(key)?.done.push([exercise, workout]);
    }
  }
  return [...byName.values()]
    .map(({ name, done }) => ({ name, bests: MEASURES.flatMap((measure) => bestBy(measure, done)) }))
    .filter(({ bests }) => bests.length > 0)
    .sort((a, b) => a.name.localeCompare(b.name));
}

function bestBy({ label, of, show }: Measure, latestFirst: [Exercise, Workout][]): Best[] {
  const measured = latestFirst.filter(([exercise]) => of(exercise) !== null);
  if (measured.length === 0) return [];
  const [exercise, workout] = measured.reduce((best, next) =>
    Number(of(next[0])) >= Number(of(best[0])) ? next : best,
  );
  return [{ label, value: show(exercise), workout }];
}
