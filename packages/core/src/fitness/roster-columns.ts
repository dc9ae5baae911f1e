import { UserError } from '../errors';
import { type Column, spaced } from '../interchange/table/header';
import type { Table } from '../interchange/table/read';
import { namesOf } from './cells';
import {
  EVENT_NAMES,
  EVENTS,
  type EventName,
  eventsOf,
  isAerobic,
  isAlternate,
  type Standard,
  type TestName,
} from './events';

export type Key = 'age' | 'born' | 'tested' | 'sex' | EventName;
export type Roster = Table<Key>;

const SUFFIXES = 'time result lb lbs weight m meters metres distance reps s sec seconds'.split(' ');
const ATTEMPT = '(attempt|try|throw|lift|[123]|1st|2nd|3rd|first|second|best)';

function eventColumn(event: EventName): Column {
  // A column headed "Row" numbers the rows.
  const names = namesOf(event).filter((name) => name !== 'row');
  const endings = EVENTS[event].unit === 's' ? [...SUFFIXES, 'min', 'mins', 'minutes'] : SUFFIXES;
  const ending = (...suffixes: string[]) => names.flatMap((name) => suffixes.map((suffix) => `${name} ${suffix}`));
  return {
    names: [...ending('raw', 'best'), ...names, ...ending(...endings)],
    pattern: new RegExp(`^(${ATTEMPT} )*(${names.map(spaced).join('|')})( ?${ATTEMPT}| (${endings.join('|')}))*$`),
  };
}

export const COLUMNS: Record<Key, Column> = {
  age: { names: ['age', 'age years', 'age at test', 'age on test date'] },
  born: { names: ['date of birth', 'DOB', 'birth date', 'birthday', 'born'] },
  tested: { names: ['test date', 'date of test', 'date tested', 'ACFT date', 'AFT date', 'date', 'DTG'] },
  sex: { names: ['sex', 'gender', 'sex category', 'M/F'], required: true },
  ...(Object.fromEntries(EVENT_NAMES.map((event) => [event, eventColumn(event)])) as Record<EventName, Column>),
};

/** Brackets that say a column holds something other than the result in the table's unit. */
const OTHER_UNIT = /[([]\s*(kgs?|kilo\w*|ft|feet|cm|yds?|yards|points|pts|score)\s*[)\]]/i;
const IN_MINUTES = /\bmin(ute)?s?\W*$/i;

export const headingOf = ({ headings, columns }: Roster, key: Key) => headings[columns[key] ?? -1] ?? '';

export const cellsUnder = ({ rows, columns }: Roster, key: Key) =>
  rows.map(({ cells }) => cells[columns[key] ?? -1] ?? '');

export function checkAgeColumns({ columns }: Roster): void {
  if ('age' in columns || ('born' in columns && 'tested' in columns)) return;
  throw new UserError('This file has no column headed “age”. Add one, or both “date of birth” and “test date”.');
}

const unmatched = ({ headings, columns }: Roster) =>
  [...headings.entries()].filter(([at, heading]) => heading && !Object.values(columns).includes(at));

function checkEventColumn(roster: Roster, event: EventName): void {
  const heading = headingOf(roster, event);
  const bareMinutes = IN_MINUTES.test(heading) && cellsUnder(roster, event).some((cell) => /^[\d.,]+$/.test(cell));
  if (bareMinutes || OTHER_UNIT.test(heading)) {
    const { unit } = EVENTS[event];
    throw new UserError(`The column “${heading}” must hold the result, in ${unit === 's' ? 'm:ss or seconds' : unit}.`);
  }
  const rival = unmatched(roster).find(([, other]) => COLUMNS[event].pattern?.test(spaced(other)));
  if (rival && !/raw|best/i.test(heading)) {
    throw new UserError(
      `“${heading}” and “${rival[1]}” are the same event. Keep one column, with the result that counts.`,
    );
  }
}

/** With the event named in one column and its time in another, a row or a walk would be scored as a run. */
function checkNamedAlternates(roster: Roster): void {
  for (const [at, heading] of unmatched(roster)) {
    if (!/\b(alt|aerobic|cardio|event)/.test(spaced(heading))) continue;
    for (const { number, cells } of roster.rows) {
      const said = spaced(cells[at] ?? '').split(' ');
      const event = EVENT_NAMES.find((name) => isAlternate(name) && said.some((word) => word.startsWith(name)));
      if (!event || cells[roster.columns[event] ?? -1]) continue;
      throw new UserError(
        `Row ${number}: “${heading}” names an alternate event. Put its time in a column headed “${EVENTS[event].label}”.`,
      );
    }
  }
}

export function eventColumns(roster: Roster): EventName[] {
  const events = EVENT_NAMES.filter((event) => event in roster.columns);
  if (events.length === 0)
    throw new UserError(`This file has no event column. Head them ${eventsOf('acft').join(', ')}.`);
  for (const event of events) checkEventColumn(roster, event);
  checkNamedAlternates(roster);
  return events;
}

/** A roster with every event but the throw is an AFT's, unless an unknown column stands in the throw's place. */
export function likelyTest(roster: Roster, events: readonly EventName[], standard: Standard): TestName {
  if (standard === 'combat') return 'aft';
  if (events.includes('spt') || eventsOf('aft').some((event) => !isAerobic(event) && !events.includes(event)))
    return 'acft';
  const { mdl = 0, hrp = 0 } = roster.columns;
  const unknown = unmatched(roster).find(
    ([at, heading]) => at > mdl && at < hrp && !/mdl|lift|pts|points|score/i.test(heading),
  );
  if (unknown) throw new UserError(`If “${unknown[1]}” is the power throw, head it spt. If not, add --test aft.`);
  return 'aft';
}
