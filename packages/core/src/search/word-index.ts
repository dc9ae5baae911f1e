import SearchableMap from 'minisearch/SearchableMap';

const TITLE_WEIGHT = 3;
const EXACT = 1;
const PREFIX = 0.6;
const TYPO = 0.4;

/** A figure with one digit wrong is another figure. */
const typosAllowed = (word: string) => (word.length < 4 || /\d/.test(word) ? 0 : word.length < 7 ? 1 : 2);

interface Postings {
  title: number[];
  text: number[];
}

/**
 * Which numbered items hold each word. MiniSearch's tree finds the words that a query may mean; its own index of
 * documents is left out, since term counts and match details cost most of its time and no screen shows them.
 */
export class WordIndex {
  private readonly postings = new Map<string, Postings>();
  private readonly vocabulary = new SearchableMap<Postings>();
  private size = 0;

  /** Returns the item's number. Numbers rise from 0. */
  add(title: readonly string[], text: readonly string[]): number {
    for (const word of title) this.post(this.postingsOf(word).title);
    for (const word of text) this.post(this.postingsOf(word).text);
    return this.size++;
  }

  /** A score for each item by its number: 0 unless it holds every word, or its start, or nearly. */
  score(query: readonly string[], titlesOnly: boolean): Float32Array {
    return query
      .map((word) => this.scoreWord(word, titlesOnly))
      .reduce((sums, scores) => sums.map((sum, item) => sum && (scores[item] ? sum + scores[item] : 0)));
  }

  private scoreWord(word: string, titlesOnly: boolean): Float32Array {
    const scores = new Float32Array(this.size);
    function credit({ title, text }: Postings, weight: number) {
      for (const item of title) scores[item] = Math.max(scores[item] as number, weight * TITLE_WEIGHT);
      if (!titlesOnly) for (const item of text) scores[item] = Math.max(scores[item] as number, weight);
    }
    for (const postings of this.vocabulary.atPrefix(word).values()) credit(postings, PREFIX);
    for (const [postings, typos] of this.vocabulary.fuzzyGet(word, typosAllowed(word)).values()) {
      credit(postings, typos === 0 ? EXACT : TYPO / typos);
    }
    return scores;
  }

  private post(items: number[]): void {
    if (items[items.length - 1] !== this.size) items.push(this.size);
  }

  private postingsOf(word: string): Postings {
    let postings = this.postings.get(word);
    if (!postings) {
      postings = { title: [], text: [] };
      this.postings.set(word, postings);
      this.vocabulary.set(word, postings);
    }
    return postings;
  }
}
