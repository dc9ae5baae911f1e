import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { HOUR } from './clock';
import { UserError } from './errors';

/** A plain date (`2027-01-06`) or an instant, as ISO text or milliseconds. */
type Moment = string | number;

// parseISO reads a plain date as local midnight, so it keeps its day in every zone.
export const toDate = (moment: Moment) => (typeof moment === 'string' ? parseISO(moment) : new Date(moment));

/** The calendar day on this device. */
export const plainDate = (moment: Moment) => format(toDate(moment), 'yyyy-MM-dd');
export const formatDate = (moment: Moment) => format(toDate(moment), 'd MMM yyyy');
export const formatTime = (moment: Moment) => format(toDate(moment), 'HH:mm');
export const formatDateTime = (moment: Moment) => format(toDate(moment), 'd MMM yyyy, HH:mm');

/** Military zone letters from UTC−12 to UTC+12. J, the observer's local time, is never used in an order. */
export const ZONE_LETTERS = [...'YXWVUTSRQPONZABCDEFGHIKLM'];

const zoneOffsetHours = (letter: string) => ZONE_LETTERS.indexOf(letter) - 12;

export const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];

const two = (n: number) => String(n).padStart(2, '0');

/** A date-time group such as `191830ZAPR23`. */
export function dateTimeGroup(instant: Moment, zone = 'Z'): string {
  const shifted = new Date(toDate(instant).getTime() + zoneOffsetHours(zone) * HOUR);
  const dayAndTime = [shifted.getUTCDate(), shifted.getUTCHours(), shifted.getUTCMinutes()].map(two).join('');
  return `${dayAndTime}${zone}${MONTHS[shifted.getUTCMonth()]}${two(shifted.getUTCFullYear() % 100)}`;
}

const GROUP = /^(?:DTG[ :]*)?(\d\d) ?(\d\d):?(\d\d)(\d\d)? ?\(?([A-Z])?\)? ?([A-Z]{3}) ?(\d\d|\d{4})$/;

/**
 * Reads `061430ZJAN27`, in any case and spacing, with or without seconds. Undefined for text of another shape.
 * J, or no zone letter, is this device's time. `day` is the one written, whatever the zone.
 */
export function readDateTimeGroup(typed: string): { day: string; instant: string } | undefined {
  const text = typed.toUpperCase().replace(/\s+/g, ' ').trim();
  const [, date, hour, minute, second = '00', zone = 'J', name = '', year] = GROUP.exec(text) ?? [];
  if (!year) return undefined;
  if (!MONTHS.includes(name)) throw new UserError(`“${text}” has no month such as JAN after its zone letter.`);
  const day = `${year.padStart(4, '20')}-${two(MONTHS.indexOf(name) + 1)}-${date}`;
  const written = toDate(`${day}T${hour}:${minute}:${second}${zone === 'J' ? '' : 'Z'}`);
  if (!isValid(written)) throw new UserError(`“${text}” names a day or a time that does not exist.`);
  const offset = zone === 'J' ? 0 : zoneOffsetHours(zone) * HOUR;
  return { day, instant: new Date(written.getTime() - offset).toISOString() };
}

const ZONE_NAMES = (
  'Alpha Bravo Charlie Delta Echo Foxtrot Golf Hotel India Kilo Lima Mike November Oscar Papa Quebec Romeo ' +
  'Sierra Tango Uniform Victor Whiskey X-ray Yankee Zulu'
).split(' ');

/** "Charlie (UTC+3)". */
export function zoneName(letter: string): string {
  const hours = zoneOffsetHours(letter);
  const offset = hours === 0 ? '' : `${hours > 0 ? '+' : '-'}${Math.abs(hours)}`;
  return `${ZONE_NAMES.find((name) => name.startsWith(letter))} (UTC${offset})`;
}

/** Each zone’s name by its letter, from west to east. */
export const ZONES = Object.fromEntries(ZONE_LETTERS.map((letter) => [letter, zoneName(letter)]));
