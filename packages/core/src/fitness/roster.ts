import { UserError } from '../errors';
import { readDay } from '../interchange/table/dates';
import type { Column } from '../interchange/table/header';
import { readNumber } from '../interchange/table/numbers';
import { at, readTable, type Table, textAt, whyNotData } from '../interchange/table/read';
import type { Row } from '../interchange/table/sheets';
import type { Cell } from '../interchange/table/write';
import { count, oneLine } from '../text';
import { checked, LACKING_COLONS, lackColons, namesOf, plain, readRaw, readSex } from './cells';
import {
  age,
  EVENT_NAMES,
  EVENTS,
  type EventName,
  eventsOf,
  isAerobic,
  isAlternate,
  type Standard,
  type TestName,
} from './events';
import { type Attempt, columnOf, scoreAttempt } from './scoring';
import { type Scales, type ScoringTable, scalesFor } from './table';

type Key = 'age' | 'born' | 'tested' | 'sex' | EventName;
type Roster = Table<Key>;

const SUFFIXES = [
  'raw',
  'time',
  'result',
  'lb',
  'lbs',
  'weight',
  'm',
  'meters',
  'metres',
  'reps',
  's',
  'sec',
  'seconds',
];

function eventColumn(event: EventName): Column {
  // A column headed "Row" numbers the rows.
  const names = namesOf(event).filter((name) => name !== 'row');
  return {
    names: [
      ...names.map((name) => `${name} raw`),
      ...names,
      ...names.flatMap((name) => SUFFIXES.map((suffix) => `${name} ${suffix}`)),
    ],
  };
}

const COLUMNS: Record<Key, Column> = {
  age: { names: ['age', 'age years', 'age at test', 'age on test date'] },
  born: { names: ['date of birth', 'DOB', 'birth date', 'birthday', 'born'] },
  tested: { names: ['test date', 'date of test', 'date tested', 'ACFT date', 'AFT date', 'date', 'DTG'] },
  sex: { names: ['sex', 'gender', 'sex category', 'M/F'], required: true },
  ...(Object.fromEntries(EVENT_NAMES.map((event) => [event, eventColumn(event)])) as Record<EventName, Column>),
};

/** Brackets that say a column holds something other than the result in the table's unit. */
const OTHER_UNIT = /[([]\s*(kgs?|kilo\w*|ft|feet|cm|yds?|yards|points|pts)\s*[)\]]/i;
const PROBLEMS_SHOWN = 20;

function checkAgeColumns({ columns }: Roster): void {
  if ('age' in columns || ('born' in columns && 'tested' in columns)) return;
  throw new UserError('This file has no column headed “age”. Add one, or both “date of birth” and “test date”.');
}

function eventColumns(roster: Roster): EventName[] {
  const events = EVENT_NAMES.filter((event) => event in roster.columns);
  if (events.length === 0)
    throw new UserError(`This file has no event column. Head them ${eventsOf('acft').join(', ')}.`);
  for (const event of events) {
    const heading = roster.headings[roster.columns[event] as number] ?? '';
    const { unit } = EVENTS[event];
    if (OTHER_UNIT.test(heading)) throw new UserError(`The column “${heading}” must hold the result, in ${unit}.`);
  }
  const timed = events.filter((event) => EVENTS[event].unit === 's');
  const times = roster.rows.flatMap(({ cells }) => timed.map((event) => cells[roster.columns[event] as number] ?? ''));
  // Round figures avoid 60 to 99 by chance more often than timed ones do.
  if (lackColons(times) && times.some((time) => /[1-46-9]$/.test(time))) throw new UserError(LACKING_COLONS);
  return events;
}

/** A roster with every event but the throw is an AFT's. */
function likelyTest(events: readonly EventName[], standard: Standard): TestName {
  const withoutThrow =
    !events.includes('spt') && eventsOf('aft').every((event) => isAerobic(event) || events.includes(event));
  return standard === 'combat' || withoutThrow ? 'aft' : 'acft';
}

function readPerson(roster: Roster, row: Row, events: readonly EventName[]): Omit<Attempt, 'test' | 'standard'> {
  const read = <Value>(key: Key, parse: (text: string) => Value) =>
    at(`Row ${row.number}, ${roster.headings[roster.columns[key] as number]}`, () => parse(textAt(roster, row, key)));
  const raw: Attempt['raw'] = {};
  for (const event of events) raw[event] = read(event, (text) => readRaw(event, text));
  const aerobic = events.filter(isAerobic).filter((event) => raw[event] !== null);
  if (aerobic.length > 1)
    throw new UserError(`Row ${row.number}: Keep one aerobic event, not ${aerobic.join(' and ')}.`);
  function ageFromDates(): number {
    const tested = read('tested', readDay);
    return read('born', (text) => {
      const born = readDay(text, Number.parseInt(tested, 10));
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
}

/** The roster's rows with their scores after them. If any row cannot be read, all such rows are listed and none is scored. */
export async function scoreRoster(
  bytes: Uint8Array,
  tables: Record<TestName, ScoringTable>,
  options: RosterOptions = {},
) {
  const { standard = 'general' } = options;
  if (options.test === 'acft' && standard === 'combat') throw new UserError('Only the AFT has a combat standard.');
  const roster = await readTable(bytes, COLUMNS);
  checkAgeColumns(roster);
  const given = eventColumns(roster);
  const table = tables[options.test ?? likelyTest(given, standard)];
  const events = [...eventsOf(table.test), ...given.filter(isAlternate)];
  const added = [...events.map((event) => `${event}_points`), 'total', 'result'];
  // A roster that was scored before gets new scores in place of the old.
  const stale = roster.headings.some((heading) => heading.endsWith('_points'))
    ? new Set([...added, 'spt_points'].map(plain))
    : undefined;
  const kept = roster.headings.flatMap((heading, index) => (stale?.has(plain(heading)) ? [] : index));
  const scales = new Map<string, Scales>();

  function scoresOf(row: Row): Cell[] {
    if (whyNotData(roster, row)) return added.map(() => null);
    // A platoon's name, or someone who has not tested yet.
    if (given.every((event) => !row.cells[roster.columns[event] as number])) {
      return [...events.map(() => null), null, 'incomplete'];
    }
    const attempt = { ...readPerson(roster, row, events), test: table.test, standard };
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
  return { table, rows, lacking: eventsOf(table.test).filter((event) => !given.includes(event)) };
}
