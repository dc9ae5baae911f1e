import * as v from 'valibot';
import { formatDate } from '../dates';
import { declareRecord } from '../records/declare';
import { day, id, instant, LIST_LIMIT, line, listOf, maybe, oneOf, prose, refsTo, required } from '../records/fields';
import { count, fold } from '../text';

export const CARD_LIMIT = 10_000;
const SIDE_LIMIT = 5000;
export const NOTE_LIMIT = 1000;

export const cardText = v.object({
  q: required('Enter a question', SIDE_LIMIT),
  a: required('Enter an answer', SIDE_LIMIT),
  /** Empty when it is the deck's. */
  source: line(),
});
const card = v.object({ id, ...cardText.entries });
export type Card = v.InferOutput<typeof card>;

/** Where the material comes from, and the date of that edition. */
const provenance = { source: line(), sourceDate: maybe(day) };

export const deckDetails = v.object({ title: required('Enter a title'), ...provenance });

const deck = declareRecord({
  noun: 'Deck',
  shareable: false,
  schema: v.object({ ...deckDetails.entries, cards: listOf(card, CARD_LIMIT) }),
  title: (d) => d.title,
  summary: (d) => count(d.cards.length, 'card'),
  text: (d) => d.cards.flatMap(({ q, a }) => [q, a]),
  sortKey: (d) => fold(d.title),
});

const quizResult = declareRecord({
  noun: 'Quiz result',
  shareable: false,
  schema: v.object({
    deckId: id,
    at: instant,
    correct: v.number(),
    total: v.number(),
    missed: listOf(v.object({ q: v.string(), a: v.string(), source: v.string() })),
  }),
  title: (r) => `Quiz: ${r.correct} of ${r.total}`,
  summary: (r) => formatDate(r.at),
  text: () => [],
  links: (r) => refsTo('deck', r.deckId),
  sortKey: (r) => r.at,
  descending: true,
});

const item = { text: required('Say what to check', 1000), critical: v.optional(v.boolean(), false) };

const checklist = declareRecord({
  noun: 'Checklist',
  shareable: false,
  schema: v.object({
    title: required('Enter a title'),
    ...provenance,
    items: v.pipe(
      v.array(v.object(item)),
      v.minLength(1, 'Add an item'),
      v.maxLength(LIST_LIMIT, `Use at most ${LIST_LIMIT} items`),
    ),
  }),
  title: (c) => c.title,
  summary: (c) => count(c.items.length, 'item'),
  text: (c) => c.items.map(({ text }) => text),
  sortKey: (c) => fold(c.title),
});

export const OUTCOMES = { pass: 'Pass', fail: 'Fail' } as const;

const inspection = declareRecord({
  noun: 'Inspection run',
  shareable: false,
  schema: v.object({
    checklistId: id,
    title: line(),
    source: line(1000),
    startedAt: instant,
    limitSeconds: maybe(v.number()),
    /** From the start until every item had an answer. */
    seconds: maybe(v.number()),
    /** A copy of the checklist for each jumper, so that a later edit does not rewrite history. */
    steps: v.array(v.object({ ...item, jumper: v.number(), pass: maybe(v.boolean()), note: line(NOTE_LIMIT) })),
    /** Null until it is finished. */
    outcome: maybe(oneOf(OUTCOMES)),
  }),
  title: (run) => run.title,
  summary: (run) => `${formatDate(run.startedAt)} · ${run.outcome ? OUTCOMES[run.outcome] : 'In progress'}`,
  text: (run) => run.steps.flatMap((step) => step.note || []),
  links: (run) => refsTo('checklist', run.checklistId),
  sortKey: (run) => run.startedAt,
  descending: true,
});

export const VALIDATION_RESULTS = { go: 'Go', 'no-go': 'No-go' } as const;
const WHOLE_DAYS = 'Use a whole number of days from 1 to 3,660';

const validation = declareRecord({
  noun: 'Validation',
  shareable: false,
  schema: v.object({
    subject: required('Say what was validated'),
    date: day,
    /** Orders two attempts on one day. */
    loggedAt: instant,
    result: oneOf(VALIDATION_RESULTS, 'Choose go or no-go'),
    validDays: maybe(
      v.pipe(
        v.number(WHOLE_DAYS),
        v.check((days) => Number.isInteger(days) && days >= 1 && days <= 3660, WHOLE_DAYS),
      ),
    ),
    notes: prose(),
  }),
  title: (attempt) => attempt.subject,
  summary: (attempt) => `${formatDate(attempt.date)} · ${VALIDATION_RESULTS[attempt.result]}`,
  text: (attempt) => [attempt.notes],
  sortKey: (attempt) => attempt.date + attempt.loggedAt,
  descending: true,
});

export const studyTypes = { deck, quizResult, checklist, inspection, validation };
