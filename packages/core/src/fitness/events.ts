import * as v from 'valibot';

export const SEXES = { M: 'Male', F: 'Female' } as const;
export type Sex = keyof typeof SEXES;

export const STANDARDS = { general: 'General', combat: 'Combat' } as const;
export type Standard = keyof typeof STANDARDS;

export const EVENTS = {
  mdl: { label: 'Deadlift', unit: 'lb', better: 'higher' },
  spt: { label: 'Power throw', unit: 'm', better: 'higher' },
  hrp: { label: 'Push-ups', unit: 'reps', better: 'higher' },
  sdc: { label: 'Sprint-drag-carry', unit: 's', better: 'lower' },
  plk: { label: 'Plank', unit: 's', better: 'higher' },
  run2mi: { label: 'Two-mile run', unit: 's', better: 'lower' },
  walk: { label: '2.5-mile walk', unit: 's', better: 'lower' },
  bike: { label: '12 km bike', unit: 's', better: 'lower' },
  swim: { label: '1 km swim', unit: 's', better: 'lower' },
  row: { label: '5 km row', unit: 's', better: 'lower' },
} as const;
export type EventName = keyof typeof EVENTS;
export const EVENT_NAMES = Object.keys(EVENTS) as EventName[];

/** The run, and the go or no-go events that can stand in for it. */
export const AEROBIC = ['run2mi', 'walk', 'bike', 'swim', 'row'] as const;
export type Aerobic = (typeof AEROBIC)[number];
export const isAerobic = (event: EventName): event is Aerobic => AEROBIC.includes(event as Aerobic);
export const isAlternate = (event: EventName) => isAerobic(event) && event !== 'run2mi';

export const TESTS = { acft: 'ACFT', aft: 'AFT' } as const;
export type TestName = keyof typeof TESTS;
export const TEST_NAMES = Object.keys(TESTS) as TestName[];

/** In the order in which they are taken. */
export function eventsOf(test: TestName, aerobic: Aerobic = 'run2mi'): EventName[] {
  return test === 'acft' ? ['mdl', 'spt', 'hrp', 'sdc', 'plk', aerobic] : ['mdl', 'hrp', 'sdc', 'plk', aerobic];
}

export const highestTotal = (test: TestName) => eventsOf(test).length * 100;

export const age = v.pipe(
  v.number('Enter the age on the day of the test'),
  v.check((years) => Number.isInteger(years) && years >= 17 && years <= 99, 'Use a whole age from 17 to 99'),
);

const atLeastZero = v.pipe(v.number('Enter a number'), v.finite('Enter a number'), v.minValue(0, 'Use 0 or more'));
const whole = v.pipe(atLeastZero, v.integer('Use a whole number'));
// A race of no seconds would earn 100 points, when it means that the event was not done.
const race = v.pipe(
  whole,
  v.check((seconds) => seconds >= 1 && seconds <= 3600, 'Use a time from 0:01 to 60:00, or leave it blank'),
);

const upTo = (schema: v.GenericSchema<number>, most: number, shown: string) =>
  v.pipe(schema, v.maxValue(most, `Use at most ${shown}`));

/** Far past what anyone achieves. A larger figure is a slip of the finger, and would earn 100 points. */
const RESULTS: Partial<Record<EventName, v.GenericSchema<number>>> = {
  mdl: upTo(whole, 1500, '1,500 lb'),
  spt: upTo(atLeastZero, 40, '40 m'),
  hrp: upTo(whole, 500, '500'),
  plk: upTo(whole, 10 * 3600, '600:00'),
};

export const rawSchema = (event: EventName): v.GenericSchema<number> => RESULTS[event] ?? race;

/** A result as an integer that grows as it gets better, so that no comparison rests on a float. */
export function merit(event: EventName, raw: number): number {
  return Math.round(raw * 1000) * (EVENTS[event].better === 'lower' ? -1 : 1);
}

export const formatSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

export function formatRaw(event: EventName, raw: number): string {
  const { unit } = EVENTS[event];
  if (unit === 's') return formatSeconds(raw);
  if (unit === 'm' && Number.isInteger(raw)) return `${raw}.0 m`;
  return `${raw} ${unit === 'reps' && raw === 1 ? 'rep' : unit}`;
}

/** How far `raw` falls short of `goal`: "10 lb", "3 s". */
export function formatGap(event: EventName, raw: number, goal: number): string {
  const gap = (merit(event, goal) - merit(event, raw)) / 1000;
  return EVENTS[event].unit === 's' && gap < 60 ? `${gap} s` : formatRaw(event, gap);
}
