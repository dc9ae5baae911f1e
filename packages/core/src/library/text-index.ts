import type { Steps } from '../steps';
import { acronymsIn } from './acronyms';
import { HEADING_SEPARATOR, ownHeading } from './passage';
import { contentWords, stem } from './terms';
import { addAcronym, type Wordings } from './wordings';

export interface Searchable {
  text: string;
  heading?: string;
}

/**
 * A word's place is one number: its passage times SPAN, plus its offset there. A passage's own heading comes first,
 * then the headings above that, then the text, so the offset also tells in which of them a word stands.
 */
export const SPAN = 4096;
export const UPPER_HEADINGS = 32;
export const TEXT = 80;

/** Where each word stands in one publication. Places make phrases and nearness a merge of two sorted lists. */
export interface TextIndex<Item extends Searchable = Searchable> {
  items: readonly Item[];
  /** Rising places, by stem. */
  places: Map<string, number[]>;
  /** The same lists by the words as written, against which typos are put right. */
  spellings: Map<string, number[]>;
  /** Words in each item's text. */
  lengths: number[];
  /** Of the acronyms that it defines. */
  wordings: Wordings;
}

export function* buildIndex<Item extends Searchable>(items: readonly Item[]): Steps<TextIndex<Item>> {
  const index: TextIndex<Item> = { items, places: new Map(), spellings: new Map(), lengths: [], wordings: new Map() };

  function placesOf(word: string): number[] {
    const root = stem(word);
    const places = index.places.get(root) ?? [];
    index.places.set(root, places);
    index.spellings.set(word, places);
    return places;
  }

  function add(text: string, first: number, room: number): number {
    const found = contentWords(text).slice(0, room);
    let place = first;
    for (const word of found) (index.spellings.get(word) ?? placesOf(word)).push(place++);
    return found.length;
  }

  for (const [at, { text, heading = '' }] of items.entries()) {
    if (at % 10 === 0) yield at / items.length;
    const start = at * SPAN;
    add(ownHeading(heading), start, UPPER_HEADINGS - 8);
    add(heading.split(HEADING_SEPARATOR).slice(0, -1).join(' '), start + UPPER_HEADINGS, TEXT - UPPER_HEADINGS - 8);
    index.lengths.push(add(text, start + TEXT, SPAN - TEXT - 8));
    for (const acronym of [ownHeading(heading), text].flatMap(acronymsIn)) addAcronym(index.wordings, acronym);
  }
  return index;
}

/** The places in `first` that have one of `second` between `from` and `to` words later. */
export function followedBy(first: readonly number[], second: readonly number[], from: number, to = from): number[] {
  const found: number[] = [];
  let at = 0;
  for (const place of first) {
    while ((second[at] ?? Number.POSITIVE_INFINITY) < place + from) at++;
    if ((second[at] ?? Number.POSITIVE_INFINITY) <= place + to) found.push(place);
  }
  return found;
}

/** Where these stems stand one after another. */
export function phrasePlaces({ places }: TextIndex, [first = '', ...rest]: readonly string[]): readonly number[] {
  return rest.reduce((found, next, at) => followedBy(found, places.get(next) ?? [], at + 1), places.get(first) ?? []);
}
