import { type Kind, type Stored, titleOf, typeOf } from '../records/catalog';
import type { Ref } from '../records/fields';
import { entryTable } from '../store/entry';
import type { Store } from '../store/store';
import { keyOf } from '../sync/parts';
import { words } from '../text';
import { WordIndex } from './word-index';

const RESULTS = 100;
const QUERY_WORDS = 12;
const CONTACT_WEIGHT = 2;

/** Arabic joins "the" to its noun, so such a word is indexed both ways. */
function indexedWords(lines: readonly string[]): string[] {
  const found = words(lines.join('\n'));
  for (const word of found) if (word.length > 4 && word.startsWith('ال')) found.push(word.slice(2));
  return found;
}

interface Hit {
  record: Stored;
  score: number;
}

const outranks = (a: Hit, b: Hit) =>
  a.score === b.score ? a.record.updatedAt > b.record.updatedAt : a.score > b.score;

/** A search over every record, by prefix and across accents and typos. It lives in memory only, and follows the store. */
export class RecordIndex {
  private readonly index = new WordIndex();
  /** Each record as it was indexed, by its number there. A changed record is indexed again under a new number. */
  private readonly records: (Stored | undefined)[] = [];
  private readonly numbers = new Map<string, number>();
  /** Ids not yet indexed, or changed since. */
  private readonly waiting: Map<Kind, Set<string>>;

  /** Kinds are indexed in the order given. */
  constructor(
    private readonly store: Store,
    kinds: readonly Kind[],
  ) {
    this.waiting = new Map(kinds.map((kind) => [kind, new Set(store.rows(entryTable(kind)).keys())]));
    store.subscribe((changes) => {
      for (const [kind, ids] of this.waiting) {
        for (const id of changes.get(entryTable(kind).name)?.keys() ?? []) {
          this.forget({ kind, id });
          ids.add(id);
        }
      }
    });
  }

  /** Indexes for about this long, so that the screen stays responsive. Returns the share that is done, from 0 to 1. */
  work(milliseconds: number): number {
    const until = this.store.clock.monotonic() + milliseconds;
    for (const [kind, ids] of this.waiting) {
      for (const id of ids) {
        if (this.store.clock.monotonic() > until) return this.progress();
        ids.delete(id);
        const record = this.store.get(kind, id);
        if (record && !record.deleted) this.add(record);
      }
    }
    return 1;
  }

  /** The best matches that hold every word, the latest first among equals. */
  search(query: string): Stored[] {
    const wanted = words(query).slice(0, QUERY_WORDS);
    if (wanted.length === 0) return [];
    // One or two letters begin a word in nearly every text.
    const scores = this.index.score(wanted, wanted.join(' ').length < 3);
    const best: Hit[] = [];
    // Newest numbers first, since they tend to win ties, which leaves few to insert.
    for (let number = scores.length - 1; number >= 0; number--) {
      const record = scores[number] && this.records[number];
      if (!record) continue;
      const hit = { record, score: (scores[number] as number) * (record.kind === 'contact' ? CONTACT_WEIGHT : 1) };
      let place = best.length;
      while (place > 0 && outranks(hit, best[place - 1] as Hit)) place--;
      if (place === RESULTS) continue;
      best.splice(place, 0, hit);
      best.length = Math.min(best.length, RESULTS);
    }
    return best.map(({ record }) => record);
  }

  private add(record: Stored): void {
    const title = [titleOf(record), ...(record.kind === 'contact' ? record.otherNames : [])];
    const number = this.index.add(indexedWords(title), indexedWords(typeOf(record.kind).text(record)));
    this.records[number] = record;
    this.numbers.set(keyOf(record), number);
  }

  private forget(record: Ref): void {
    const number = this.numbers.get(keyOf(record));
    if (number !== undefined) this.records[number] = undefined;
  }

  private progress(): number {
    const left = [...this.waiting.values()].reduce((sum, ids) => sum + ids.size, 0);
    return this.records.length / (this.records.length + left);
  }
}

/** The line of a record's text that shows why it matched, unless its title does. */
export function matchingLine(record: Stored, query: string): string | undefined {
  const wanted = words(query);
  const matches = (line: string) => words(line).some((word) => wanted.some((start) => word.startsWith(start)));
  if (matches(titleOf(record))) return undefined;
  return typeOf(record.kind)
    .text(record)
    .flatMap((text) => text.split(/\n|\.\s/))
    .find(matches);
}
