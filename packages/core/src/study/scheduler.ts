import { createEmptyCard, fsrs, type Grade, Rating } from 'ts-fsrs';
import type { Schedule } from './decks';

const GRADES = { Again: Rating.Again, Hard: Rating.Hard, Good: Rating.Good, Easy: Rating.Easy } as const;

export interface Choice {
  label: keyof typeof GRADES;
  schedule: Schedule;
}

/** Where each of the four answers would leave a card. */
export function choicesFor(current: Schedule | undefined, now: number): Choice[] {
  // FSRS refuses a review dated before the last one, which a clock set back would give it.
  const card = current
    ? { ...current, elapsed_days: 0, last_review: Math.min(current.last_review, now) }
    : createEmptyCard(now);
  const outcomes = fsrs().repeat(card, now);
  return (Object.entries(GRADES) as [Choice['label'], Grade][]).map(([label, grade]) => {
    const { elapsed_days: _derived, due, ...next } = outcomes[grade].card;
    return { label, schedule: { ...next, due: due.getTime(), last_review: now } };
  });
}
