import type { Transaction } from '../store/transaction';
import { words } from '../text';
import { type Deck, recordAnswer } from './decks';
import { sourceLine } from './provenance';
import type { Card } from './records';

export const QUIZ_LENGTH = 10;
const WRONG_OPTIONS = 3;
const CANDIDATES = 40;

export interface Question {
  card: Card;
  /** Empty when the deck has no other answer to offer; the user then marks themself. */
  options: string[];
}

function sample<Item>(items: readonly Item[], size: number, random: () => number): Item[] {
  const pool = [...items];
  return Array.from({ length: Math.min(size, pool.length) }, () =>
    pool.splice(Math.floor(random() * pool.length), 1),
  ).flat();
}

const gist = (text: string) => words(text).join(' ') || text;

/** Mostly the share of words that the questions have in common; then whether the answers look alike. */
function likeness(one: Card, other: Card): number {
  const [mine, theirs] = [new Set(words(one.q)), new Set(words(other.q))];
  const shared = [...mine].filter((word) => theirs.has(word)).length / (Math.max(mine.size, theirs.size) || 1);
  const lengths = Math.min(one.a.length, other.a.length) / Math.max(one.a.length, other.a.length);
  return 3 * shared + lengths + Number(/\d/.test(one.a) === /\d/.test(other.a));
}

/** Wrong options are the answers of the most alike cards, so that the odd one out is no clue. */
export function makeQuiz(cards: readonly Card[], random: () => number, length = QUIZ_LENGTH): Question[] {
  return sample(cards, length, random).map((card) => {
    const alsoRight = new Set(cards.filter(({ q }) => q === card.q).map(({ a }) => gist(a)));
    const others = new Map(sample(cards, CANDIDATES, random).map((other) => [gist(other.a), other]));
    const wrong = [...others]
      .flatMap(([key, other]) => (alsoRight.has(key) ? [] : { answer: other.a, likeness: likeness(card, other) }))
      .sort((a, b) => b.likeness - a.likeness)
      .slice(0, WRONG_OPTIONS)
      .map(({ answer }) => answer);
    return { card, options: wrong.length > 0 ? sample([card.a, ...wrong], WRONG_OPTIONS + 1, random) : [] };
  });
}

export interface Answer {
  card: Card;
  right: boolean;
}

/** Returns the result's id. */
export function finishQuiz(tx: Transaction, deck: Deck, answers: readonly Answer[]): string {
  for (const { card, right } of answers) recordAnswer(tx, deck.id, card.id, right);
  const missed = answers.flatMap(({ card, right }) =>
    right ? [] : { ...card, source: sourceLine(deck, card.source) },
  );
  const at = new Date(tx.store.clock.now()).toISOString();
  const total = answers.length;
  return tx.create('quizResult', { deckId: deck.id, at, correct: total - missed.length, total, missed });
}
