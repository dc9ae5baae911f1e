import { deepEqual } from 'fast-equals';
import * as v from 'valibot';
import type { Input, Stored } from '../records/catalog';
import type { Opened } from '../store/actions';
import type { Transaction } from '../store/transaction';
import { eventsOf, TESTS, type TestName } from './events';
import { fitnessTypes } from './records';
import { type Attempt, isCombat, scoreAttempt } from './scoring';
import type { ScoringTable } from './table';

/** The table that scores a test: the user's own, else the built-in one. Null once it has been removed. */
export function tableInUse(own: Stored<'scoringTable'> | undefined, builtIn: ScoringTable): ScoringTable | null {
  if (!own) return builtIn;
  return own.scales.length > 0 ? own : null;
}

/** Only what the score depends on, without results left in the fields of another test or aerobic event. */
function attemptIn({ test, standard, age, sex, aerobic, raw }: Attempt): Attempt {
  const taken = Object.fromEntries(eventsOf(test, aerobic).map((event) => [event, raw[event] ?? null]));
  return { test, standard: isCombat({ test, standard }) ? 'combat' : 'general', age, sex, aerobic, raw: taken };
}

/** A saved test keeps its score, and so its table's version, until something that it was scored on changes. */
export function scoreToKeep(attempt: Attempt, table: ScoringTable | null, saved?: Stored<'fitnessTest'>) {
  if (saved?.score && deepEqual(attemptIn(saved), attemptIn(attempt))) return saved.score;
  return table && scoreAttempt(table, attempt);
}

export function saveTest(tx: Transaction, input: Input<'fitnessTest'>, table: ScoringTable | null, opened?: Opened) {
  const values = v.parse(fitnessTypes.fitnessTest.schema, input);
  const score = scoreToKeep(values, table, opened && tx.get('fitnessTest', opened.id));
  const scored = { ...values, ...attemptIn(values), score };
  if (!opened) return tx.create('fitnessTest', scored);
  tx.update('fitnessTest', opened.id, scored);
  return opened.id;
}

/** Scores the tests that were waiting for a table, those in the trash too. Returns how many. */
export function scoreWaiting(tx: Transaction, table: ScoringTable): number {
  let scored = 0;
  for (const test of [...tx.store.list('fitnessTest'), ...tx.store.trash('fitnessTest')]) {
    const score = test.test === table.test && !test.score && scoreAttempt(table, test);
    if (!score) continue;
    tx.update('fitnessTest', test.id, { score });
    if (!test.deleted) scored++;
  }
  return scored;
}

function replaceTable(tx: Transaction, table: ScoringTable): void {
  if (tx.get('scoringTable', table.test)) tx.update('scoringTable', table.test, table);
  else tx.create('scoringTable', table, { id: table.test });
}

export function installTable(tx: Transaction, table: ScoringTable): number {
  replaceTable(tx, table);
  return scoreWaiting(tx, table);
}

export function removeTable(tx: Transaction, test: TestName): void {
  replaceTable(tx, { test, version: `No ${TESTS[test]} table`, source: '', scales: [] });
}

export function restoreTable(tx: Transaction, builtIn: ScoringTable): number {
  tx.erase('scoringTable', builtIn.test);
  return scoreWaiting(tx, builtIn);
}
