import { UserError } from '../errors';
import { orderOf, readDay } from '../interchange/table/dates';
import { readNumber } from '../interchange/table/numbers';
import { at, readTable, textAt, whyNotData } from '../interchange/table/read';
import type { Row } from '../interchange/table/sheets';
import type { Cell } from '../interchange/table/write';
import { count, oneLine } from '../text';
import { checked, plain, quoted, readRaw, readSex } from './cells';
import { age, type EventName, eventsOf, isAerobic, isAlternate, type Standard, type TestName } from './events';
import { checkColons } from './roster-colons';
import {
  COLUMNS,
  cellsUnder,
  checkAgeColumns,
  eventColumns,
  headingOf,
  type Key,
  likelyTest,
  type Roster,
} from './roster-columns';
import { type Attempt, columnOf, scoreAttempt } from './scoring';
import { type Scales, type ScoringTable, scalesFor } from './table';

const PROBLEMS_SHOWN = 20;
/** Faster than anyone has run two miles, or done any event that stands in for that. */
const IMPOSSIBLE_SECONDS = 7 * 60;

function readResult(event: EventName, text: string): number | null {
  const raw = readRaw(event, text);
  if (raw === null || !isAerobic(event) || !text.includes(':') || raw >= IMPOSSIBLE_SECONDS) return raw;
  throw new UserError(
    `${quoted(text)} is too fast to be true. A spreadsheet may show 24:05 as 0:05; write it in seconds.`,
  );
}

function readPerson(
  roster: Roster,
  row: Row,
  events: readonly EventName[],
  order: ReturnType<typeof orderOf>,
): Omit<Attempt, 'test' | 'standard'> {
  const read = <Value>(key: Key, parse: (text: string) => Value) =>
    at(`Row ${row.number}, ${headingOf(roster, key)}`, () => parse(textAt(roster, row, key)));
  const raw: Attempt['raw'] = {};
  for (const event of events) raw[event] = read(event, (text) => readResult(event, text));
  const aerobic = events.filter(isAerobic).filter((event) => raw[event] !== null);
  if (aerobic.length > 1)
    throw new UserError(`Row ${row.number}: Keep one aerobic event, not ${aerobic.join(' and ')}.`);
  function ageFromDates(): number {
    const tested = read('tested', (text) => readDay(text, order));
    return read('born', (text) => {
      const born = readDay(text, order, Number.parseInt(tested, 10));
      const beforeBirthday = tested.slice(4) < born.slice(4);
      return checked(age, Number.parseInt(tested, 10) - Number.parseInt(born, 10) - Number(beforeBirthday), text);
    });
  }
  return {
    age:
      'age' in roster.columns
        ? read('age', (text) => checked(age, text ? readNumber(text) : null, text))
        : ageFromDates(),
    sex: read('sex', readSex),
    aerobic: aerobic[0] ?? 'run2mi',
    raw,
  };
}

export interface RosterOptions {
  test?: TestName;
  standard?: Standard;
  sheet?: string;
}

/** The roster's rows with their scores after them. If any row cannot be read, all such rows are listed and none is scored. */
export async function scoreRoster(
  bytes: Uint8Array,
  tables: Record<TestName, ScoringTable>,
  options: RosterOptions = {},
) {
  const { standard = 'general' } = options;
  if (options.test === 'acft' && standard === 'combat') throw new UserError('Only the AFT has a combat standard.');
  const roster = await readTable(bytes, COLUMNS, options.sheet);
  checkAgeColumns(roster);
  const given = eventColumns(roster);
  checkColons(roster, given);
  const table = tables[options.test ?? likelyTest(roster, given, standard)];
  const events = [...eventsOf(table.test), ...given.filter(isAlternate)];
  const added = [...events.map((event) => `${event}_points`), 'total', 'result'];
  // A roster that was scored before gets new scores in place of the old.
  const stale = roster.headings.some((heading) => heading.endsWith('_points'))
    ? new Set([...added, 'spt_points'].map(plain))
    : undefined;
  const kept = roster.headings.flatMap((heading, index) => (stale?.has(plain(heading)) ? [] : index));
  const dateOrder = orderOf([...cellsUnder(roster, 'born'), ...cellsUnder(roster, 'tested')]);
  const scales = new Map<string, Scales>();

  function scoresOf(row: Row): Cell[] {
    if (whyNotData(roster, row)) return added.map(() => null);
    // A platoon's name, or someone who has not tested yet.
    if (given.every((event) => !row.cells[roster.columns[event] as number])) {
      return [...events.map(() => null), null, 'incomplete'];
    }
    const attempt = { ...readPerson(roster, row, events, dateOrder), test: table.test, standard };
    const group = attempt.age + columnOf(attempt);
    if (!scales.has(group)) scales.set(group, scalesFor(table, attempt.age, columnOf(attempt)));
    const score = scoreAttempt(table, attempt, scales.get(group));
    const points = events.map((event) => score?.events[event]?.points ?? null);
    return [...points, points.some((earned) => earned !== null) ? score?.total : null, score?.result];
  }

  const rows: Cell[][] = [[...kept.map((index) => roster.headings[index]), ...added]];
  const problems: string[] = [];
  for (const row of roster.rows) {
    try {
      rows.push([...kept.map((index) => row.cells[index]), ...scoresOf(row)]);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      problems.push(oneLine(error.message));
    }
  }
  if (problems.length > 0) {
    const heading = `Nothing was scored, because ${count(problems.length, 'row')} could not be read.`;
    throw new UserError([heading, ...problems.slice(0, PROBLEMS_SHOWN)].join('\n'));
  }
  const lacking = eventsOf(table.test).filter((event) => !given.includes(event));
  const remarks = lacking.length > 0 ? [`No column was found for ${lacking.join(', ')}.`] : [];
  return { table, rows, remarks: [...remarks, ...roster.remarks] };
}
