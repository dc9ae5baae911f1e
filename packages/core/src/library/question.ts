import { distance } from 'fastest-levenshtein';
import { isLight } from './light-words';
import { contentWords, stem } from './terms';
import type { TextIndex } from './text-index';
import { otherWordings, TRUST, type Wording } from './wordings';

/** One thing that a question asks about. A passage scores for its best wording only. */
export type Idea = Wording[];

export interface Reading {
  /** One for each word of the question. */
  ideas: Idea[];
  /** Runs of its words that doctrine treats as one term. */
  terms: Idea[];
  /** Acronyms and typos, as typed and as they were read. */
  readAs: [typed: string, meant: string][];
}

const LONGEST_QUESTION = 48;
const LONGEST_PHRASE = 10;

const letters = (word: string) => [...word].sort().join('');

/** The commonest of the library's words that are one slip away; two slips for a long word. */
function respell(word: string, indexes: readonly TextIndex[]): string | undefined {
  if (word.length < 4 || /\d/.test(word)) return undefined;
  const allowed = word.length > 8 ? 2 : 1;
  let best: { word: string; cost: number } | undefined;
  for (const { spellings } of indexes) {
    for (const [known, places] of spellings) {
      if (known[0] !== word[0] || Math.abs(known.length - word.length) > allowed) continue;
      const edits = distance(word, known);
      const swapped = edits === 2 && letters(word) === letters(known);
      // Among short words, one letter changed is usually another word.
      const slips = swapped ? 1 : word.length < 6 && known.length <= word.length ? edits + 1 : edits;
      const cost = slips + 1 / (1 + places.length);
      if (slips <= allowed && cost < (best?.cost ?? Number.POSITIVE_INFINITY)) best = { word: known, cost };
    }
  }
  return best?.word;
}

function complete(start: string, indexes: readonly TextIndex[]): string | undefined {
  let best: [word: string, uses: number] | undefined;
  for (const { spellings } of indexes) {
    for (const [known, { length }] of spellings)
      if (known.startsWith(start) && length > (best?.[1] ?? 0)) best = [known, length];
  }
  return best?.[0];
}

const isKnown = (root: string, indexes: readonly TextIndex[]) =>
  isLight(root) || indexes.some(({ places }) => places.has(root)) || otherWordings([root], indexes).length > 0;

/** While `typing`, the last word may be unfinished. */
export function readQuestion(question: string, indexes: readonly TextIndex[], typing = false): Reading {
  const typed = contentWords(question).slice(0, LONGEST_QUESTION);
  const reading: Reading = { ideas: [], terms: [], readAs: [] };
  const roots = typed.map((word, at) => {
    const known = isKnown(stem(word), indexes);
    const mayBeCutShort = word.length > 4 || (typing && at === typed.length - 1);
    const completed = !known && mayBeCutShort ? complete(word, indexes) : undefined;
    const respelled = known || completed ? undefined : respell(word, indexes);
    if (respelled) reading.readAs.push([word, respelled]);
    const root = stem(completed ?? respelled ?? word);
    reading.ideas.push([
      { stems: [root], trust: completed ? TRUST.completed : respelled ? TRUST.respelled : TRUST.same },
    ]);
    return root;
  });

  for (let from = 0; from < roots.length; from++) {
    for (let to = from + 1; to <= Math.min(roots.length, from + LONGEST_PHRASE); to++) {
      const run = roots.slice(from, to);
      const others = otherWordings(run, indexes);
      if (others.length === 0) continue;
      for (const idea of reading.ideas.slice(from, to)) idea.push(...others);
      if (run.length > 1) reading.terms.push([{ stems: run, trust: TRUST.same }, ...others]);
      const spelledOut = others.find(({ trust, stems }) => trust === TRUST.same && stems.length > run.length);
      if (spelledOut?.text) reading.readAs.push([typed.slice(from, to).join('-').toUpperCase(), spelledOut.text]);
    }
  }
  return reading;
}
