import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { markQuestion, newQuiz, openQuizTable, questionsOf } from './open-quiz';

const cards = ['Red', 'Green', 'Blue'].map((a) => ({ id: `card-${a}`, q: `Which is ${a}?`, a, source: '' }));
const deck = { id: 'colours', title: 'Colours', source: '', sourceDate: null, cards };

test('an unfinished quiz is kept until its last answer, and lapses if one of its cards is deleted', async () => {
  const { store } = await newDevice();
  const kept = () => store.rows(openQuizTable).get(deck.id);
  const mark = (quiz, right) => store.transact((tx) => markQuestion(tx, deck, quiz, right));
  await mark(
    newQuiz(deck, () => 0),
    true,
  );
  await mark(kept(), false);
  expect(questionsOf(deck, kept())[2]).toEqual({ card: cards[2], options: expect.arrayContaining(['Red', 'Blue']) });
  expect(questionsOf({ ...deck, cards: cards.slice(1) }, kept())).toBeUndefined();

  const result = store.get('quizResult', await mark(kept(), true));
  expect([result, kept()]).toMatchObject([{ correct: 2, total: 3, missed: [{ a: 'Green' }] }, undefined]);
});
