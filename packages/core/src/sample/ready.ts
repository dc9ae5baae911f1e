import type { Transaction } from '../store/transaction';
import { sourceLine } from '../study/provenance';
import { JMPI_PRACTICE } from '../study/starters/airborne';
import { sampleKit } from './kit';

const FICTIONAL = 'Fictional sample.';

/** Its tests come unscored, and the app scores them by whichever table is in use. */
export function addReadySample(tx: Transaction): void {
  const { add, day, time } = sampleKit(tx);

  const strength = (deadlift: number, pushUps: number) => [
    { name: 'Hex-bar deadlift', sets: 5, reps: 3, load: deadlift },
    { name: 'Hand-release push-up', sets: 4, reps: pushUps },
    { name: 'Plank', sets: 2, seconds: 150 },
  ];
  const run = (seconds: number) => [{ name: 'Two-mile run', sets: 1, seconds }];
  const workouts = [
    [-9, 'Strength', strength(265, 20)],
    [-7, 'Harbour road run', run(1012)],
    [-4, 'Strength', strength(275, 22)],
    [-2, 'Harbour road run', run(996)],
    [0, 'Strength', strength(285, 22)],
    [2, 'Harbour road run', run(990)],
  ] as const;
  for (const [index, [offset, title, exercises]] of workouts.entries()) {
    add('workout', `workout-${index}`, { title, date: day(offset), planned: offset >= 0, exercises, notes: FICTIONAL });
  }

  const tests = [
    [-570, 29, { mdl: 250, spt: 8.9, hrp: 34, sdc: 118, plk: 150, run2mi: 1075 }],
    [-390, 29, { mdl: 270, spt: 9.4, hrp: 38, sdc: 112, plk: 165, run2mi: 1050 }],
    [-205, 30, { mdl: 280, spt: 9.9, hrp: 41, sdc: 107, plk: 170, run2mi: 1034 }],
    [-25, 30, { mdl: 300, spt: 10.4, hrp: 44, sdc: 101, plk: 190, run2mi: 1002 }],
  ] as const;
  for (const [index, [offset, age, raw]] of tests.entries()) {
    add('fitnessTest', `test-${index}`, { date: day(offset), test: 'acft', age, sex: 'M', raw, notes: FICTIONAL });
  }

  const runs = [
    [-6, 334, [2, 8, 23]],
    [-3, 309, [8]],
    [-1, 287, []],
  ] as const;
  for (const [index, [offset, seconds, failures]] of runs.entries()) {
    const failed = new Set<number>(failures);
    const steps = [1, 2, 3]
      .flatMap((jumper) => JMPI_PRACTICE.items.map((item) => ({ ...item, jumper })))
      .map((step, place) => ({ ...step, pass: !failed.has(place) }));
    add('inspection', `inspection-${index}`, {
      checklistId: JMPI_PRACTICE.id,
      title: `${JMPI_PRACTICE.title} (fictional run)`,
      source: sourceLine(JMPI_PRACTICE),
      startedAt: time(offset, '17:30'),
      limitSeconds: 300,
      seconds,
      steps,
      outcome: failed.size > 0 ? 'fail' : 'pass',
    });
  }

  const attempts = [
    ['Pre-jump', -80, 'go', 90],
    ['JMPI', -21, 'no-go', 120],
    ['JMPI', -14, 'go', 120],
  ] as const;
  for (const [index, [subject, offset, result, validDays]] of attempts.entries()) {
    const notes = `${FICTIONAL} The interval is invented too.`;
    add('validation', `validation-${index}`, {
      subject,
      date: day(offset),
      loggedAt: time(offset, '12:00'),
      result,
      validDays,
      notes,
    });
  }
}
