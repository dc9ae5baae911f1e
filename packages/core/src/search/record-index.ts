import MiniSearch from 'minisearch';
import { type Kind, type Stored, titleOf, typeOf } from '../records/catalog';
import { entryTable } from '../store/entry';
import type { Store } from '../store/store';
import { words } from '../text';

const RESULTS = 100;
const QUERY_WORDS = 12;

/** Arabic joins "the" to its noun, so such a word is indexed both ways. */
const withoutArticle = (word: string) => (word.length > 4 && word.startsWith('ال') ? [word, word.slice(2)] : word);

function fieldsOf(record: Stored) {
  const names = record.kind === 'contact' ? record.otherNames : [];
  return {
    id: `${record.kind}/${record.id}`,
    title: [titleOf(record), ...names].join('\n'),
    text: typeOf(record.kind).text(record).join('\n'),
  };
}

/** A search over every record, by prefix and across accents and typos. It lives in memory only, and follows the store. */
export class RecordIndex {
  private readonly index = new MiniSearch({ fields: ['title', 'text'], tokenize: words, processTerm: withoutArticle });
  /** Ids not yet indexed, or changed since. */
  private readonly waiting: Map<Kind, Set<string>>;

  /** Kinds are indexed in the order given. */
  constructor(
    private readonly store: Store,
    kinds: readonly Kind[],
  ) {
    this.waiting = new Map(kinds.map((kind) => [kind, new Set(store.rows(entryTable(kind)).keys())]));
    store.subscribe((changes) => {
      for (const [kind, ids] of this.waiting)
        for (const id of changes.get(entryTable(kind).name)?.keys() ?? []) ids.add(id);
    });
  }

  /** Indexes for about this long, so that the screen stays responsive. Returns the share that is done, from 0 to 1. */
  work(milliseconds: number): number {
    const until = this.store.clock.monotonic() + milliseconds;
    for (const [kind, ids] of this.waiting) {
      for (const id of ids) {
        if (this.store.clock.monotonic() > until) return this.progress();
        ids.delete(id);
        if (this.index.has(`${kind}/${id}`)) this.index.discard(`${kind}/${id}`);
        const record = this.store.get(kind, id);
        if (record && !record.deleted) this.index.add(fieldsOf(record));
      }
    }
    return 1;
  }

  /** The best matches that hold every word. */
  search(query: string): Stored[] {
    const wanted = words(query).slice(0, QUERY_WORDS).join(' ');
    const hits = this.index.search(wanted, {
      combineWith: 'AND',
      processTerm: (word) => word,
      prefix: true,
      // A figure with one digit wrong is another figure.
      fuzzy: (word) => (word.length < 4 || /\d/.test(word) ? false : word.length < 7 ? 1 : 2),
      // One or two letters begin a word in nearly every text.
      fields: wanted.length < 3 ? ['title'] : ['title', 'text'],
      boost: { title: 3 },
      boostDocument: (key: string) => (key.startsWith('contact/') ? 2 : 1),
    });
    return hits.slice(0, RESULTS).flatMap((hit) => {
      const [kind = '', id = ''] = String(hit.id).split('/');
      const record = this.store.find({ kind, id });
      return record && !record.deleted ? [record] : [];
    });
  }

  private progress(): number {
    const left = [...this.waiting.values()].reduce((sum, ids) => sum + ids.size, 0);
    return this.index.documentCount / (this.index.documentCount + left);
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
