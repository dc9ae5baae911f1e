import { isLight } from './light-words';
import type { Idea, Reading } from './question';
import { followedBy, phrasePlaces, SPAN, TEXT, type TextIndex, UPPER_HEADINGS } from './text-index';

/** BM25's constants. A passage under `shortest` words gains nothing more from being short. */
const BM25 = { k: 1.4, b: 0.6, shortest: 40 };
/** What a word counts for in a passage's own heading, in those above it, and among its first words. */
const PLACE = { own: 3.2, upper: 0.6, lead: 1.6 };
/** What is added for words that make one of doctrine's terms, and for words that stand together as they were asked. */
const BONUS = { term: 0.4, near: 0.2 };
/** What a light word counts for in a passage's score, and in how much of the question it covers. */
const LIGHT = { score: 0.6, cover: 0.4 };
const LEADING_WORDS = 12;
const NEAR = 3;

/** By item, counting on from one index to the next. */
export interface Scores {
  score: Float32Array;
  /** How much of the question the item speaks of, from 0 to 1. Rare words count most. */
  cover: Float32Array;
}

/** Places in each index. */
type Found = (readonly number[])[];

function weightAt(offset: number): number {
  if (offset < UPPER_HEADINGS) return PLACE.own;
  if (offset < TEXT) return PLACE.upper;
  return offset < TEXT + LEADING_WORDS ? PLACE.lead : 1;
}

/** BM25 over ideas in place of words, with credit for terms and for words that stand together as they were asked. */
export function scoreItems(indexes: readonly TextIndex[], { ideas, terms }: Reading): Scores {
  const lengths = indexes.flatMap((index) => index.lengths);
  const total = lengths.length;
  const usual = Math.max(BM25.shortest, lengths.reduce((sum, length) => sum + length, 0) / total);
  const score = new Float32Array(total);
  const cover = new Float32Array(total);
  const rarity = (items: number) => Math.log(1 + (total - items + 0.5) / (items + 0.5));

  function tally(found: Found, into = new Map<number, number>()): Map<number, number> {
    let first = 0;
    for (const [at, places] of found.entries()) {
      for (const place of places) {
        const item = first + Math.floor(place / SPAN);
        into.set(item, (into.get(item) ?? 0) + weightAt(place % SPAN));
      }
      first += indexes[at]?.lengths.length ?? 0;
    }
    return into;
  }

  function saturated(item: number, uses: number): number {
    const length = Math.max(BM25.shortest, lengths[item] ?? 0) / usual;
    return (uses * (BM25.k + 1)) / (uses + BM25.k * (1 - BM25.b + BM25.b * length));
  }

  function weigh(idea: Idea) {
    const wordings = idea.map(({ stems, trust }) => ({
      trust,
      found: indexes.map((index) => phrasePlaces(index, stems)),
    }));
    const exact = wordings.filter(({ trust }, at) => at === 0 || trust > 0.75);
    const uses = new Map<number, number>();
    for (const { found } of exact) tally(found, uses);
    const loose = wordings
      .filter((wording) => !exact.includes(wording))
      .map(({ trust, found }) => ({ trust, uses: tally(found) }));
    // An everyday word is rare in doctrine without being telling: it is worth about what it stands for.
    const worth = rarity(uses.size + Math.max(0, ...loose.map((wording) => wording.uses.size)) / 3);
    const light = idea[0]?.stems.every(isLight) ? LIGHT : { score: 1, cover: 1 };
    const best = new Map<number, [score: number, cover: number]>();
    for (const wording of [{ trust: idea[0]?.trust ?? 1, uses }, ...loose]) {
      const weight = light.score * wording.trust * Math.min(worth, rarity(wording.uses.size));
      for (const [item, count] of wording.uses) {
        const value = weight * saturated(item, count);
        if (value > (best.get(item)?.[0] ?? 0)) best.set(item, [value, light.cover * wording.trust * worth]);
      }
    }
    return { worth: light.cover * worth, best, found: wordings[0]?.found ?? [] };
  }

  const add = (to: Float32Array, item: number, value: number) => {
    to[item] = (to[item] ?? 0) + value;
  };
  const weighed = ideas.map(weigh);
  const asked = weighed.reduce((sum, { worth }) => sum + worth, 0);
  for (const [at, { best, found, worth }] of weighed.entries()) {
    for (const [item, [value, covered]] of best) {
      add(score, item, value);
      add(cover, item, covered / asked);
    }
    const next = weighed[at + 1];
    if (!next) continue;
    const together = tally(found.map((places, index) => followedBy(places, next.found[index] ?? [], -1, NEAR)));
    const weight = BONUS.near * Math.min(rarity(together.size), worth + next.worth);
    for (const [item, uses] of together) add(score, item, weight * saturated(item, uses));
  }
  for (const { best } of terms.map(weigh)) for (const [item, [value]] of best) add(score, item, BONUS.term * value);
  return { score, cover };
}
