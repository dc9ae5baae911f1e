import * as v from 'valibot';
import { formatDate } from '../dates';
import { declareRecord } from '../records/declare';
import { day, maybe, oneOf, prose } from '../records/fields';
import { joinPresent } from '../text';
import { AEROBIC, age, EVENT_NAMES, type EventName, eventsOf, rawSchema, SEXES, STANDARDS, TESTS } from './events';
import { RESULTS, scoreSchema } from './scoring';
import { tableSchema } from './table';
import { workout } from './workout';

const result = (event: EventName) => maybe(rawSchema(event));
const results = Object.fromEntries(EVENT_NAMES.map((event) => [event, result(event)]));

const fitnessTest = declareRecord({
  noun: 'Fitness test',
  shareable: false,
  schema: v.pipe(
    v.object({
      date: day,
      test: oneOf(TESTS),
      standard: v.optional(oneOf(STANDARDS), 'general'),
      age,
      sex: oneOf(SEXES, 'Choose a sex category'),
      aerobic: v.optional(v.picklist(AEROBIC), 'run2mi'),
      raw: v.object(results as Record<EventName, ReturnType<typeof result>>),
      /** Null until a table covers it. */
      score: maybe(scoreSchema),
      notes: prose(),
    }),
    v.forward(
      v.check((t) => eventsOf(t.test, t.aerobic).some((event) => t.raw[event] !== null), 'Enter at least one result'),
      ['raw'],
    ),
  ),
  title: (t) => `${TESTS[t.test]}, ${formatDate(t.date)}`,
  summary: ({ score }) => (score ? joinPresent([`${score.total} points`, RESULTS[score.result]]) : 'Not scored'),
  text: (t) => [t.notes],
  sortKey: (t) => t.date + t.updatedAt,
  descending: true,
});

/** Stands in for a test's built-in table, and has the test's name as its id. With no scales, the table was removed. */
const scoringTable = declareRecord({
  noun: 'Scoring table',
  shareable: false,
  schema: tableSchema,
  title: (table) => table.version,
  text: () => [],
  sortKey: (table) => table.test,
});

export const fitnessTypes = { workout, fitnessTest, scoringTable };
