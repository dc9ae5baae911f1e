import type { Stored } from '../records/catalog';
import { fold } from '../text';
import type { Exercise } from './workout';

/** Each exercise as it was last logged, by its folded name. Takes workouts newest first, and keeps that order. */
export function recentExercises(workouts: readonly Stored<'workout'>[]): Map<string, Exercise> {
  const latest = new Map<string, Exercise>();
  for (const exercise of workouts.flatMap(({ planned, exercises }) => (planned ? [] : exercises))) {
    const name = fold(exercise.name);
    if (!latest.has(name)) latest.set(name, exercise);
  }
  return latest;
}
