import { distance } from 'fastest-levenshtein';
import { COMMON_ACRONYMS } from './common-acronyms';
import { isLight } from './light-words';
import { PLAIN_WORDS } from './plain-words';
import { contentWords, stem, stems } from './terms';
import type { TextIndex } from './text-index';

/** One way in which a text may say something: stems in a row, and how far they can be trusted to mean it. */
export interface Wording {
  stems: readonly string[];
  trust: number;
}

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
const TRUST = { same: 1, respelled: 0.9, plain: 0.7, completed: 0.8 };

/** Joined stems, and the other wordings that they have. */
export type Wordings = Map<string, (Wording & { text: string })[]>;

/** The plain words, and in both directions the acronyms that these publications define. */
export function wordingsOf(indexes: readonly TextIndex[]): Wordings {
  const wordings: Wordings = new Map();
  function add(from: string, text: string, trust: number) {
    const [key, to] = [stems(from).join(' '), stems(text)];
    const known = wordings.get(key) ?? [];
    if (!key || to.length === 0 || known.some((wording) => wording.stems.join() === to.join())) return;
    wordings.set(key, [...known, { stems: to, trust, text }]);
  }
  for (const [short, long] of [...indexes.flatMap((index) => index.acronyms), ...COMMON_ACRONYMS]) {
    add(short, long, TRUST.same);
    // Two letters are too often something else.
    add(long, short, short.length > 2 ? TRUST.same : TRUST.respelled);
  }
  for (const line of PLAIN_WORDS.trim().split('\n')) {
    const [plain = [], doctrinal = []] = line.split(': ').map((side) => side.split(', '));
    for (const from of plain) for (const to of doctrinal) add(from, to, TRUST.plain);
  }
  return wordings;
}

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

/** While `typing`, the last word may be unfinished. */
export function readQuestion(
  question: string,
  indexes: readonly TextIndex[],
  wordings: Wordings,
  typing = false,
): Reading {
  const typed = contentWords(question).slice(0, LONGEST_QUESTION);
  const reading: Reading = { ideas: [], terms: [], readAs: [] };
  const roots = typed.map((word, at) => {
    const known =
      isLight(stem(word)) || wordings.has(stem(word)) || indexes.some(({ places }) => places.has(stem(word)));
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
      const others = wordings.get(run.join(' '));
      if (!others) continue;
      for (const idea of reading.ideas.slice(from, to)) idea.push(...others);
      if (run.length > 1) reading.terms.push([{ stems: run, trust: TRUST.same }, ...others]);
      const spelledOut = others.find(({ trust, stems }) => trust === TRUST.same && stems.length > run.length);
      if (spelledOut) reading.readAs.push([typed.slice(from, to).join('-').toUpperCase(), spelledOut.text]);
    }
  }
  return reading;
}
