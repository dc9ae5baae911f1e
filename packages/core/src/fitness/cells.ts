import * as v from 'valibot';
import { UserError } from '../errors';
import { readNumber } from '../interchange/table/numbers';
import { plainDigits, words } from '../text';
import { EVENT_NAMES, EVENTS, type EventName, isAerobic, rawSchema, type Sex } from './events';

const names = (list: string) => list.split(', ');

/** What people call each event, besides its label. */
const OTHER_NAMES: Record<EventName, string[]> = {
  mdl: names(
    'dead lift, max deadlift, maximum deadlift, 3RM deadlift, 3 rep max deadlift, 3 repetition maximum deadlift, three repetition maximum deadlift, DL',
  ),
  spt: names('standing power throw, throw, ball throw, med ball, medicine ball'),
  hrp: names('hand release push-ups, hand release push-up, push-up, HRPU, HR push-ups, PU'),
  sdc: names('sprint drag and carry'),
  plk: [],
  run2mi: names('2MR, run, 2 mile run, 2 mile, two mile, 2 mi run, 2 mi, run 2 mile, run 2 miles'),
  walk: names('walk2.5mi, 2.5 mi walk'),
  bike: names('bike12km, 12k bike, 12,000 m bike'),
  swim: names('swim1km, 1k swim, 1,000 m swim'),
  row: names('row5km, 5k row, 5,000 m row'),
};

export const namesOf = (event: EventName) => [event, EVENTS[event].label, ...OTHER_NAMES[event]];

export const plain = (text: string) => words(text).join('');

const EVENT_BY_NAME = new Map(EVENT_NAMES.flatMap((event) => namesOf(event).map((name) => [plain(name), event])));

export const quoted = (text: string) => (text ? `“${text.slice(0, 40)}”` : 'A blank');

export function readEvent(text: string): EventName {
  const event = EVENT_BY_NAME.get(plain(text)) ?? EVENT_BY_NAME.get(plain(text.replace(/\(.*/s, '')));
  if (!event) throw new UserError(`${quoted(text)} is not an event. Use ${EVENT_NAMES.join(', ')}.`);
  return event;
}

export function readSex(text: string): Sex {
  // The AFT prints the men's column as "M|C", since it is also the combat standard's.
  if (/^(m|male|man|men|mc)$/.test(plain(text))) return 'M';
  if (/^(f|female|woman|women)$/.test(plain(text))) return 'F';
  throw new UserError(`${quoted(text)} is not a sex category. Use M or F.`);
}

/** Gives back what passes the schema, or throws its message with the cell that broke it. */
export function checked<Value>(schema: v.GenericSchema<Value>, value: unknown, text: string): Value {
  const parsed = v.safeParse(schema, value);
  if (!parsed.success) throw new UserError(`${quoted(text)} is not allowed. ${parsed.issues[0].message}.`);
  return parsed.output;
}

const UNIT_SUFFIX = { lb: /(lbs?\.?|pounds)$/i, m: /(m|meters|metres)$/i, reps: /reps?$/i, s: /(s|secs?|seconds)$/i };
const NOT_DONE = /^([-–—]*|n\/?a)$/i;

/** A result in the event's own unit. Null for a blank. */
export function readRaw(event: EventName, text: string): number | null {
  if (NOT_DONE.test(text)) return null;
  const { unit } = EVENTS[event];
  const bare = plainDigits(text).replace(UNIT_SUFFIX[unit], '').trim();
  // A throw is never in the thousands, so its mark is a decimal one.
  const value = unit === 's' ? readTime(event, bare) : readNumber(event === 'spt' ? bare.replace(',', '.') : bare, '.');
  return checked(rawSchema(event), value, text);
}

function readTime(event: EventName, text: string): number {
  const clock = /^(\d{0,3}):([0-5]\d)(?::([0-5]\d))?(?:[.,]0+)?\s*([ap]m)?$/i.exec(text);
  if (!clock) return readSeconds(event, text);
  const [, first = '', second = '', third, half] = clock;
  const lead = half ? (Number(first) % 12) + (/p/i.test(half) ? 12 : 0) : Number(first);
  const asMinutes = lead * 60 + Number(second);
  if (third === undefined) return asMinutes;
  const asHours = asMinutes * 60 + Number(third);
  if (third !== '00') return asHours;
  // A spreadsheet takes a typed 16:30 for a time of day and writes 16:30:00. No event lasts that many hours.
  if (lead > (isAerobic(event) ? 1 : 0)) return asMinutes;
  if (isAerobic(event) || asMinutes < 10) return asHours;
  throw new UserError(`${quoted(text)} could be ${asMinutes} seconds or minutes. Write it in seconds.`);
}

function readSeconds(event: EventName, text: string): number {
  const unclear = () =>
    new UserError(`${quoted(text)} is not a clear time. Write m:ss, such as 16:30, or whole seconds.`);
  if (!/^-?[\d.,\s]+(e\+?\d+)?$/i.test(text)) throw unclear();
  const seconds = readNumber(text.replace(/^([1-3])[.,](\d{3})$/, '$1$2'));
  // 16.30 and 16 are meant as minutes; read as seconds they would earn 100 points.
  const asMinutes = seconds > 0 && seconds < 60 && (EVENTS[event].better === 'lower' || /[.,]\d\d$/.test(text));
  if (asMinutes || !Number.isInteger(seconds)) throw unclear();
  return seconds;
}

/**
 * Times typed without their colon, 239 for 2:39, never end in 60 to 99. Of true seconds four in ten do,
 * so twenty different values without one are no accident.
 */
export function lackColons(cells: readonly string[]): boolean {
  const bare = new Set(cells.filter((cell) => /^\d{3,4}$/.test(cell)).map(Number));
  const hundreds = new Set([...bare].map((value) => Math.floor(value / 100)));
  return bare.size >= 20 && hundreds.size > 1 && [...bare].every((value) => value % 100 < 60);
}

export const LACKING_COLONS =
  'The times look like m:ss without the colon, such as 239 for 2:39. Write m:ss or seconds.';
