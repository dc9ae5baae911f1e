import { describe, expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { DAY, SECOND } from '../clock';
import { cardsToStudy, mergeCards, progressOf, recordAnswer, standingOf } from './decks';
import { finishRun, markStep, mostFailed, startRun, TEST_CONDITIONS } from './inspection';
import { sourceLine } from './provenance';
import { finishQuiz, makeQuiz } from './quiz';
import { choicesFor } from './scheduler';
import { JMPI_PRACTICE } from './starters/airborne';
import { STARTER_DECKS } from './starters/all';
import { latestAttempts, validityOf } from './validity';

const choice = (label, schedule, now) => choicesFor(schedule, now).find((each) => each.label === label).schedule;
function seeded(state = 7) {
  return () => {
    state = (state * 16807) % 2147483647;
    return state / 2147483647;
  };
}

describe('decks', () => {
  const [deck] = STARTER_DECKS;

  test('a known card returns at growing intervals, also after a restart or a clock set back', async () => {
    const { store, clock, reopen } = await newDevice();
    const [card] = deck.cards;
    const gaps = [];
    for (let review = 0; review < 4; review++) {
      const next = choice('Good', progressOf(store, deck, card)?.schedule, clock.now());
      await store.transact((tx) => recordAnswer(tx, deck.id, card.id, true, next));
      expect(cardsToStudy(store, deck, false)).not.toContain(card);
      gaps.push(next.due - clock.now());
      clock.advance(gaps.at(-1));
      expect(standingOf(await reopen(), deck).due).toEqual([card]);
    }
    expect(gaps).toEqual([...gaps].sort((a, b) => a - b));
    expect(gaps.at(-1)).toBeGreaterThan(7 * DAY);
    expect(choicesFor(progressOf(store, deck, card).schedule, clock.now() - 400 * DAY)).toHaveLength(4);
  });

  test('importing again updates an answer and keeps its schedule', async () => {
    const { store, clock } = await newDevice();
    const id = await store.transact((tx) => tx.create('deck', { title: 'Mine' }));
    const merge = (...cards) =>
      store.transact((tx) =>
        mergeCards(
          tx,
          id,
          cards.map(([q, a]) => ({ q, a, source: '' })),
        ),
      );
    expect(await merge(['A', '1'], ['A', '1'], ['B', '2'], ['B', '3'])).toEqual({ added: 3, updated: 0, unchanged: 1 });
    await store.transact((tx) =>
      recordAnswer(tx, id, tx.get('deck', id).cards[0].id, true, choice('Easy', undefined, clock.now())),
    );
    expect(await merge(['A', 'one'], ['B', '2'], ['B', '3'])).toEqual({ added: 0, updated: 1, unchanged: 2 });
    expect(standingOf(store, store.get('deck', id)).unseen.map(({ a }) => a)).toEqual(['2', '3']);
  });

  test('a quiz offers one right answer, keeps its score, and marks what was missed', async () => {
    const { store } = await newDevice();
    const questions = makeQuiz(deck.cards, seeded());
    expect(new Set(questions.map(({ card }) => card)).size).toBe(10);
    for (const { card, options } of questions) {
      expect(new Set(options).size).toBe(4);
      expect(options).toContain(card.a);
    }
    const id = await store.transact((tx) =>
      finishQuiz(
        tx,
        deck,
        questions.map(({ card }, at) => ({ card, right: at > 0 })),
      ),
    );
    expect(store.get('quizResult', id)).toMatchObject({ correct: 9, total: 10 });
    expect(cardsToStudy(store, deck, true)).toEqual([questions[0].card]);
  });

  test('another right answer is never offered as a wrong one', () => {
    const cards = [
      { q: 'A', a: 'Red' },
      { q: 'A', a: 'Blue' },
      { q: 'B', a: 'red.' },
    ];
    const offered = makeQuiz(cards, seeded()).filter(({ card }) => card.q === 'A');
    expect(offered.map(({ options }) => options)).toEqual([[], []]);
  });

  test('every starter card names its source, and its date or that it has none', () => {
    for (const starter of STARTER_DECKS) {
      expect(new Set(starter.cards.map(({ id }) => id)).size).toBe(starter.cards.length);
      for (const card of starter.cards)
        expect(sourceLine(starter, card.source)).toMatch(/^Source: .*(20\d\d|undated|date unknown)/);
    }
    expect(sourceLine(JMPI_PRACTICE)).toContain('Not checked against the current TC 3-21.220');
  });
});

describe('an inspection run', () => {
  async function begin(settings = { jumpers: 1, limitSeconds: null }) {
    const device = await newDevice();
    const items = [{ text: 'Radio', critical: true }, { text: 'Map' }];
    const listId = await device.store.transact((tx) => tx.create('checklist', { title: 'Kit', items }));
    const id = await device.store.transact((tx) => startRun(tx, tx.get('checklist', listId), settings));
    return { ...device, id, listId };
  }

  test.each([
    [[true, true], 'pass'],
    [[true, false], 'pass'],
    [[false, true], 'fail'],
  ])('with a critical and a minor item marked %j is a %s', async (marks, outcome) => {
    const { store, id } = await begin();
    for (const [index, pass] of marks.entries()) await store.transact((tx) => markStep(tx, id, index, { pass }));
    await store.transact((tx) => finishRun(tx, id));
    expect(store.get('inspection', id).outcome).toBe(outcome);
  });

  test('keeps its own items and its clock through a restart, and finishes only when all are answered', async () => {
    const { store, clock, reopen, id, listId } = await begin(TEST_CONDITIONS);
    await store.transact((tx) => tx.update('checklist', listId, { items: [{ text: 'Other' }] }));
    await store.transact((tx) => markStep(tx, id, 0, { pass: true }));
    await expect(store.transact((tx) => finishRun(tx, id))).rejects.toThrow(/every item/);

    clock.advance(310 * SECOND);
    const restarted = await reopen();
    for (const index of [1, 2, 3, 4, 5])
      await restarted.transact((tx) => markStep(tx, id, index, { pass: index % 2 === 0 }));
    clock.advance(60 * SECOND);
    await restarted.transact((tx) => markStep(tx, id, 5, { note: 'Torn' }));
    await restarted.transact((tx) => finishRun(tx, id));
    expect(restarted.get('inspection', id).seconds).toBe(310);
    expect(mostFailed(restarted.list('inspection'))).toEqual([{ text: 'Map', failed: 3, checked: 3 }]);
  });
});

describe('a validation', () => {
  test.each([
    [180, '2026-05-30', 'inDate'],
    [180, '2026-05-31', 'dueSoon'],
    [180, '2026-06-30', 'dueSoon'],
    [180, '2026-07-01', 'expired'],
    [30, '2026-01-02', 'inDate'],
    [null, '2030-01-01', undefined],
  ])('of 1 January that lasts %s days is, on %s, %s', (validDays, today, state) =>
    expect(validityOf({ date: '2026-01-01', result: 'go', validDays }, today)?.state).toBe(state),
  );

  test('is superseded by a later no-go', () => {
    const noGo = { subject: 'Pre-jump', date: '2026-02-01', result: 'no-go', validDays: 90 };
    expect(latestAttempts([noGo, { ...noGo, subject: 'prejump', date: '2026-01-01', result: 'go' }])).toEqual([noGo]);
    expect(validityOf(noGo, '2026-02-02')).toBeUndefined();
  });
});
