import { formatDate } from '../dates';
import type { Stored } from '../records/catalog';
import type { EventName } from './events';

type Test = Stored<'fitnessTest'>;

export interface TrendPoint {
  date: string;
  points: number;
}

/** Oldest first. Give it tests of one kind: an ACFT's total is out of 600 and an AFT's out of 500. */
export function trend(latestFirst: readonly Test[], of: EventName | 'total'): TrendPoint[] {
  return latestFirst
    .flatMap(({ date, score }) => {
      const points = of === 'total' ? score?.complete && score.total : score?.events[of]?.points;
      return typeof points === 'number' ? [{ date, points }] : [];
    })
    .reverse();
}

/** "up 24 since 12 Jun 2026", against the complete test of the same kind before it. */
export function changeSinceLast(test: Test, latestFirst: readonly Test[]): string | undefined {
  const earlier = latestFirst.slice(latestFirst.indexOf(test) + 1);
  const last = earlier.find(
    (other) => other.test === test.test && other.sample === test.sample && other.score?.complete,
  );
  if (!test.score?.complete || !last?.score) return undefined;
  const change = test.score.total - last.score.total;
  const direction = change === 0 ? 'level' : `${change > 0 ? 'up' : 'down'} ${Math.abs(change)}`;
  return `${direction} since ${formatDate(last.date)}`;
}
