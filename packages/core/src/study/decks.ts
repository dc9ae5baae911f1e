import * as v from 'valibot';
import { UserError } from '../errors';
import type { Values } from '../records/catalog';
import type { Store } from '../store/store';
import { declareTable } from '../store/table';
import type { Transaction } from '../store/transaction';
import { grouped } from '../text';
import type { Sourced } from './provenance';
import { CARD_LIMIT, type Card } from './records';

export type Deck = Values<'deck'> & Sourced & { id: string };
export type CardText = Omit<Card, 'id'>;

/** FSRS's memory state for a card, with times in milliseconds. */
const schedule = v.object({
  due: v.number(),
  last_review: v.number(),
  stability: v.number(),
  difficulty: v.number(),
  scheduled_days: v.number(),
  learning_steps: v.number(),
  reps: v.number(),
  lapses: v.number(),
  state: v.number(),
});
export type Schedule = v.InferOutput<typeof schedule>;

/** Kept apart from the deck, so that an answer writes one small row however large the deck is. */
export const progressTable = declareTable(
  'cardProgress',
  v.object({ schedule: v.optional(schedule), missed: v.boolean() }),
  'carried',
);

const keyOf = (deckId: string, cardId: string) => `${deckId}/${cardId}`;

export const progressOf = (store: Store, deck: Deck, card: Card) =>
  store.rows(progressTable).get(keyOf(deck.id, card.id));

/** A card stays among the missed until it is next answered correctly. A quiz gives no schedule and leaves it alone. */
export function recordAnswer(tx: Transaction, deckId: string, cardId: string, right: boolean, next?: Schedule): void {
  const key = keyOf(deckId, cardId);
  tx.put(progressTable, key, { schedule: next ?? tx.read(progressTable, key)?.schedule, missed: !right });
}

/** `due` has the longest overdue first. */
export function standingOf(store: Store, deck: Deck) {
  const now = store.clock.now();
  const due: [at: number, card: Card][] = [];
  const unseen: Card[] = [];
  const missed: Card[] = [];
  for (const card of deck.cards) {
    const progress = progressOf(store, deck, card);
    if (progress?.missed) missed.push(card);
    if (!progress?.schedule) unseen.push(card);
    else if (progress.schedule.due <= now) due.push([progress.schedule.due, card]);
  }
  return { due: due.sort(([a], [b]) => a - b).map(([, card]) => card), unseen, missed };
}

const NEW_PER_SESSION = 20;

export function cardsToStudy(store: Store, deck: Deck, onlyMissed: boolean): Card[] {
  const { due, unseen, missed } = standingOf(store, deck);
  return onlyMissed ? missed : [...due, ...unseen.slice(0, NEW_PER_SESSION)];
}

const FULL = `A deck holds at most ${grouped(CARD_LIMIT)} cards. Start another.`;

function cardsIn(tx: Transaction, deckId: string): Card[] {
  const deck = tx.get('deck', deckId);
  if (!deck) throw new UserError('This deck no longer exists.');
  return deck.cards;
}

export function saveCard(tx: Transaction, deckId: string, card: Card): void {
  const cards = cardsIn(tx, deckId);
  const known = cards.some(({ id }) => id === card.id);
  if (!known && cards.length >= CARD_LIMIT) throw new UserError(FULL);
  tx.update('deck', deckId, {
    cards: known ? cards.map((old) => (old.id === card.id ? card : old)) : [...cards, card],
  });
}

export function removeCard(tx: Transaction, deckId: string, cardId: string): void {
  tx.update('deck', deckId, { cards: cardsIn(tx, deckId).filter(({ id }) => id !== cardId) });
  tx.remove(progressTable, keyOf(deckId, cardId));
}

/**
 * As in Anki, a question that the deck already has is updated and keeps its schedule.
 * A question that the file gives twice, with different answers, is kept twice.
 */
export function mergeCards(tx: Transaction, deckId: string, incoming: readonly CardText[]) {
  const cards = [...cardsIn(tx, deckId)];
  const places = new Map<string, number[]>();
  for (const [place, { q }] of [...cards.entries()].reverse()) {
    if (!places.has(q)) places.set(q, []);
    places.get(q)?.push(place);
  }
  const seen = new Set<string>();
  const tally = { added: 0, updated: 0, unchanged: 0 };
  for (const card of incoming) {
    const sides = `${card.q}\0${card.a}`;
    const place = seen.has(sides) ? undefined : places.get(card.q)?.pop();
    const old = place === undefined ? undefined : cards[place];
    if (seen.has(sides) || (old?.a === card.a && old.source === (card.source || old.source))) tally.unchanged++;
    else {
      cards[place ?? cards.length] = { ...card, id: old?.id ?? tx.store.newId() };
      tally[old ? 'updated' : 'added']++;
    }
    seen.add(sides);
  }
  if (cards.length > CARD_LIMIT) throw new UserError(FULL);
  tx.update('deck', deckId, { cards });
  return tally;
}

/** The user's own copy of a built-in deck, with what they have learned so far. */
export function copyDeck(tx: Transaction, deck: Deck): string {
  const id = tx.create('deck', { ...deck, title: `${deck.title} (my copy)` });
  for (const card of deck.cards) {
    const progress = progressOf(tx.store, deck, card);
    if (progress) tx.put(progressTable, keyOf(id, card.id), progress);
  }
  return id;
}
