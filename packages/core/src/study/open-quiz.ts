import * as v from 'valibot';
import { declareTable } from '../store/table';
import type { Transaction } from '../store/transaction';
import type { Deck } from './decks';
import { finishQuiz, makeQuiz, type Question } from './quiz';
import type { Card } from './records';

/** Cards are named by id, so that no text outlives its deck. An option is the card whose answer it is. */
const openQuiz = v.object({
  questions: v.array(v.object({ cardId: v.string(), optionIds: v.array(v.string()) })),
  /** Whether each question so far was answered correctly. */
  marks: v.array(v.boolean()),
  /** The place of the option picked for the next question. Kept, since picking shows the right one. */
  picked: v.optional(v.number()),
});
export type OpenQuiz = v.InferOutput<typeof openQuiz>;

/** Each deck's unfinished quiz, so that a lock or a restart loses nothing. */
export const openQuizTable = declareTable('openQuiz', openQuiz, 'carried');

export function newQuiz({ cards }: Deck, random: () => number): OpenQuiz {
  const idOf = new Map(cards.map(({ a, id }) => [a, id]));
  const questions = makeQuiz(cards, random).map(({ card, options }) => ({
    cardId: card.id,
    optionIds: options.map((answer) => (answer === card.a ? card.id : (idOf.get(answer) as string))),
  }));
  return { questions, marks: [] };
}

/** Undefined once one of its cards has been deleted. */
export function questionsOf(deck: Deck, quiz: OpenQuiz): Question[] | undefined {
  const cards = new Map(deck.cards.map((card) => [card.id, card]));
  const intact = quiz.questions.every(({ cardId, optionIds }) => [cardId, ...optionIds].every((id) => cards.has(id)));
  if (!intact) return undefined;
  const cardOf = (id: string) => cards.get(id) as Card;
  return quiz.questions.map(({ cardId, optionIds }) => ({
    card: cardOf(cardId),
    options: optionIds.map((id) => cardOf(id).a),
  }));
}

/** After the last question, returns the result's id. */
export function markQuestion(tx: Transaction, deck: Deck, quiz: OpenQuiz, right: boolean): string | undefined {
  const marks = [...quiz.marks, right];
  if (marks.length < quiz.questions.length) {
    tx.put(openQuizTable, deck.id, { questions: quiz.questions, marks });
    return undefined;
  }
  tx.remove(openQuizTable, deck.id);
  const answers = (questionsOf(deck, quiz) ?? []).map(({ card }, place) => ({ card, right: Boolean(marks[place]) }));
  return finishQuiz(tx, deck, answers);
}
