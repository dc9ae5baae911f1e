/** A grid, date or figure found in text. It is supported if a source gives any one of its readings. */
export interface Fact {
  end: number;
  readings: string[];
  /** What a source that states it also vouches for, such as a date without its year. */
  implies: string[];
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|' +
  'nov(?:ember)?|dec(?:ember)?)';
const DAY = '(\\d{1,2})(?:st|nd|rd|th)?';
const YEAR = '((?:19|20)\\d\\d)';

const SMALL_NUMBERS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen ' +
  'eighteen nineteen'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES: Record<string, number> = { hundred: 100, thousand: 1e3, million: 1e6, billion: 1e9 };
export const NUMBER_WORD = `(?:${[...TENS, ...SMALL_NUMBERS, ...Object.keys(SCALES)].join('|')})`;

type Part = string | undefined;
type Meaning = Omit<Fact, 'end'>;

const figure = (value: number): Meaning => ({ readings: [`#${Number(value.toPrecision(15))}`], implies: [] });

function date(day: Part, month: Part = '', year: Part, time?: string): Meaning {
  const m = Number(month) || MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const y = year && (year.length === 2 ? `20${year}` : year);
  const key = (d: Part, withYear: Part) => `${d ? Number(d) : ''}/${m}/${withYear ?? ''}`;
  return {
    readings: [key(day, y) + (time ?? '')],
    implies: [key(day, y), key(day, undefined), key(undefined, y), `#${y}`, `#${Number.parseInt(time ?? '', 10)}`],
  };
}

function eitherOrder(first: Part, second: Part, year: Part): Meaning {
  const [a, b] = [date(first, second, year), date(second, first, year)];
  return { readings: [...a.readings, ...b.readings], implies: [...a.implies, ...b.implies] };
}

function spelled(phrase: string): Meaning {
  let total = 0;
  let group = 0;
  for (const word of phrase.toLowerCase().split(/[ -]/)) {
    const scale = SCALES[word];
    if (scale === 100) group = (group || 1) * scale;
    else if (scale) [total, group] = [total + (group || 1) * scale, 0];
    else group += TENS.includes(word) ? (TENS.indexOf(word) + 2) * 10 : SMALL_NUMBERS.indexOf(word);
  }
  const value = figure(total + group);
  // "One" is more often a pronoun than a figure.
  return phrase.toLowerCase() === 'one' ? { readings: [], implies: value.readings } : value;
}

const grid = (text: string): Meaning => ({ readings: [text.replace(/ /g, '').toUpperCase()], implies: [] });

/** Tried in this order at each place, so that a grid or a date is not taken for loose figures. */
const FORMS: [pattern: string, read: (whole: string, ...parts: Part[]) => Meaning][] = [
  ['\\d{1,2}[C-X] ?[A-Z]{2} ?(?:\\d{5} \\d{5}|\\d{4} \\d{4}|\\d{3} \\d{3}|\\d{4,12})', grid],
  [`(\\d\\d)(\\d{4}[A-Z]) ?(${MONTH}) ?(\\d{4}|\\d\\d)`, (_, d, time, m, y) => date(d, m, y, time?.toUpperCase())],
  [`${YEAR}-(\\d\\d)-(\\d\\d)`, (_, y, m, d) => date(d, m, y)],
  ['(\\d{1,2})[/.](\\d{1,2})[/.](\\d{4}|\\d\\d)', (_, a, b, y) => eitherOrder(a, b, y)],
  [`(\\d{1,2})-?(${MONTH})-?(\\d{4}|\\d\\d)`, (_, d, m, y) => date(d, m, y)],
  [`${DAY} (?:of )?(${MONTH})(?:,? ${YEAR})?`, (_, d, m, y) => date(d, m, y)],
  [`(${MONTH}) ${YEAR}`, (_, m, y) => date(undefined, m, y)],
  [`(${MONTH})\\.? ${DAY}(?:,? ${YEAR})?(?![,.]\\d)`, (_, m, d, y) => date(d, m, y)],
  ['(\\d{1,3})-(\\d{1,3})(?![,.]\\d)', (range, from, to) => ({ readings: [range], implies: [`#${from}`, `#${to}`] })],
  ['(\\d{1,2}):(\\d\\d)', (_, hours, minutes) => figure(Number(`${hours}${minutes}`))],
  [
    '(\\d{1,3}(?:,\\d{3}){1,5}|\\d{1,30})(\\.\\d{1,30})?(?: (hundred|thousand|million|billion)|[a-z]{1,6})?',
    (_, whole = '', fraction = '', scale = '') =>
      figure(Number(whole.replaceAll(',', '') + fraction) * (SCALES[scale.toLowerCase()] ?? 1)),
  ],
  [`${NUMBER_WORD}(?:[ -]${NUMBER_WORD}){0,8}`, spelled],
];

const ANY_FORM = new RegExp(`\\b(?:${FORMS.map(([pattern]) => pattern).join('|')})\\b%?`, 'gi');
const EACH_FORM = FORMS.map(([pattern, read]) => [new RegExp(`^(?:${pattern})%?$`, 'i'), read] as const);

export function findFacts(text: string): Fact[] {
  return [...text.matchAll(ANY_FORM)].flatMap(({ 0: found, index }) => {
    for (const [pattern, read] of EACH_FORM) {
      const match = pattern.exec(found);
      if (match) return { ...read(found, ...match.slice(1)), end: index + found.length };
    }
    return [];
  });
}
