import { isValid } from 'date-fns/isValid';
import { MONTHS, readDateTimeGroup, toDate } from '../../dates';
import { UserError } from '../../errors';
import { plainDigits } from '../../text';

const YEAR_FIRST = /^(\d{4})(?=\D|\d{4})[-/.]?(\d\d|\d(?=\D))[-/.]?(\d\d?)(?:[T ]\d\d?:.*)?$/;
const DAY_THEN_NAME = /^(\d\d?)[-/. ]*([A-Z]{3})[A-Z]{0,6}[-/., ]*(\d\d|\d{4})$/;
const NAME_THEN_DAY = /^([A-Z]{3})[A-Z]{0,6}\.? (\d\d?),? (\d{4})$/;
const FIGURES = /^(\d\d?)([-/.])(\d\d?)\2(\d\d|\d{4})$/;

type Parts = [year: string, month: number, day: string];
const monthNamed = (name = '') => MONTHS.indexOf(name) + 1;

type Order = 'day' | 'month';

function orderShown(text: string): Order | undefined {
  const [, first, mark, second] = FIGURES.exec(text) ?? [];
  if (mark === '.' || Number(first) > 12) return 'day';
  return Number(second) > 12 ? 'month' : undefined;
}

/** Which comes first in these dates, if those that show it all agree. */
export function orderOf(cells: readonly string[]): Order | undefined {
  const shown = new Set(cells.flatMap((cell) => orderShown(cell) ?? []));
  return shown.size === 1 ? [...shown][0] : undefined;
}

function partsOf(text: string, usual?: Order): Parts | undefined {
  const [, year, month, day = ''] = YEAR_FIRST.exec(text) ?? [];
  if (year) return [year, Number(month), day];
  const named = DAY_THEN_NAME.exec(text);
  if (named) return [named[3] as string, monthNamed(named[2]), named[1] as string];
  const american = NAME_THEN_DAY.exec(text);
  if (american) return [american[3] as string, monthNamed(american[1]), american[2] as string];
  const [, first = '', , second = '', last] = FIGURES.exec(text) ?? [];
  if (!last) return undefined;
  const order = orderShown(text) ?? usual;
  if (order === 'day' || Number(first) === Number(second)) return [last, Number(second), first];
  if (order === 'month') return [last, Number(first), second];
  throw new UserError(`“${text}” could have its day or its month first. Write it as 6 Jan 2027 or 2027-01-06.`);
}

/** A cell's calendar day, as `2027-01-06`. A two-digit year is the latest that is not after `latestYear`. */
export function readDay(typed: string, order?: Order, latestYear = 2068): string {
  const text = plainDigits(typed.slice(0, 60)).trim().toUpperCase();
  const group = readDateTimeGroup(text);
  if (group) return group.day;
  const [year = '', month = 0, day = ''] = partsOf(text, order) ?? [];
  const fullYear = year.length === 2 ? latestYear - ((latestYear - Number(year)) % 100) : year;
  const date = `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (year && isValid(toDate(date))) return date;
  throw new UserError(`“${typed.slice(0, 40)}” is not a date. Write it as 6 Jan 2027, 2027-01-06 or 061430ZJAN27.`);
}
