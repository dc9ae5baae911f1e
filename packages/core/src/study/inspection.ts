import * as v from 'valibot';
import { SECOND } from '../clock';
import { UserError } from '../errors';
import type { Stored, Values } from '../records/catalog';
import type { CreateOptions, Transaction } from '../store/transaction';
import { type Sourced, sourceLine } from './provenance';

export type Checklist = Values<'checklist'> & Sourced & { id: string };
type Run = Stored<'inspection'>;
export type Step = Run['steps'][number];

const JUMPERS = 'Use 1 to 10 jumpers';

export const runSettings = v.object({
  jumpers: v.pipe(v.number(JUMPERS), v.integer(JUMPERS), v.minValue(1, JUMPERS), v.maxValue(10, JUMPERS)),
  limitSeconds: v.nullable(
    v.pipe(v.number('Correct the time limit'), v.minValue(1, 'Use 0:01 or more, or leave it blank')),
  ),
});
export type RunSettings = v.InferOutput<typeof runSettings>;

/** Of the Jumpmaster Course's JMPI test, by its undated grading memorandum. */
export const TEST_CONDITIONS: RunSettings = { jumpers: 3, limitSeconds: 300 };

/** Copies the items, once for each jumper, and starts the clock. */
export function startRun(tx: Transaction, list: Checklist, settings: RunSettings, options?: CreateOptions): string {
  const steps = Array.from({ length: settings.jumpers }, (_, index) =>
    list.items.map((item) => ({ ...item, jumper: index + 1 })),
  ).flat();
  const startedAt = new Date(tx.store.clock.now()).toISOString();
  const { limitSeconds } = settings;
  const run = { checklistId: list.id, title: list.title, source: sourceLine(list), startedAt, limitSeconds, steps };
  return tx.create('inspection', run, options);
}

/** By the wall clock, so that it goes on through a lock or a restart. */
export const elapsed = (run: Run, now: number) =>
  run.seconds ?? Math.max(0, Math.floor((now - Date.parse(run.startedAt)) / SECOND));

export const jumpersIn = ({ steps }: Pick<Run, 'steps'>) => steps.at(-1)?.jumper ?? 1;

/** -1 when every item has an answer. */
export const firstUnanswered = (steps: readonly Step[]) => steps.findIndex((step) => step.pass === null);

function openRun(tx: Transaction, id: string): Run {
  const run = tx.get('inspection', id);
  if (!run || run.outcome) throw new UserError('This run is over. Start another.');
  return run;
}

/** The last answer stops the clock, so notes and corrections after it cost no time. */
export function markStep(tx: Transaction, id: string, index: number, mark: Partial<Pick<Step, 'pass' | 'note'>>) {
  const run = openRun(tx, id);
  const steps = run.steps.map((step, at) => (at === index ? { ...step, ...mark } : step));
  const seconds = firstUnanswered(steps) < 0 ? elapsed(run, tx.store.clock.now()) : null;
  tx.update('inspection', id, { steps, seconds });
}

export function finishRun(tx: Transaction, id: string): void {
  const { steps } = openRun(tx, id);
  if (firstUnanswered(steps) >= 0) throw new UserError('Mark every item pass or fail before finishing.');
  tx.update('inspection', id, { outcome: steps.some((step) => step.critical && !step.pass) ? 'fail' : 'pass' });
}

/** Items by their wording, so the count survives a reordered checklist. */
export function mostFailed(runs: readonly Run[]): { text: string; failed: number; checked: number }[] {
  const tally = new Map<string, { text: string; failed: number; checked: number }>();
  for (const { text, pass } of runs.flatMap((run) => (run.outcome ? run.steps : []))) {
    const item = tally.get(text) ?? { text, failed: 0, checked: 0 };
    item.checked++;
    if (!pass) item.failed++;
    tally.set(text, item);
  }
  return [...tally.values()].filter(({ failed }) => failed > 0).sort((a, b) => b.failed - a.failed);
}
