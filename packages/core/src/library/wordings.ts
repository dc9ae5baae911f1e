import type { Acronym } from './acronyms';
import { COMMON_ACRONYMS } from './common-acronyms';
import { PLAIN_WORDS } from './plain-words';
import { stems } from './terms';

/** One way in which a text may say something: stems in a row, and how far they can be trusted to mean it. */
export interface Wording {
  stems: readonly string[];
  trust: number;
  /** As it is written, where that is not how it was typed. */
  text?: string;
}

export const TRUST = { same: 1, respelled: 0.9, plain: 0.7, completed: 0.8 };

/** Joined stems, and the other wordings that they have. */
export type Wordings = Map<string, Wording[]>;

const lacks = (known: readonly Wording[], { stems: wanted }: Wording) =>
  !known.some((wording) => wording.stems.join() === wanted.join());

function add(wordings: Wordings, from: readonly string[], wording: Wording): void {
  const known = wordings.get(from.join(' ')) ?? [];
  if (from.length > 0 && wording.stems.length > 0 && lacks(known, wording)) {
    wordings.set(from.join(' '), [...known, wording]);
  }
}

/** In both directions. */
export function addAcronym(wordings: Wordings, [short, long]: Acronym): void {
  const [letters, words] = [stems(short), stems(long)];
  add(wordings, letters, { stems: words, trust: TRUST.same, text: long });
  // Two letters are too often something else.
  add(wordings, words, { stems: letters, trust: short.length > 2 ? TRUST.same : TRUST.respelled, text: short });
}

function builtIn(): Wordings {
  const wordings: Wordings = new Map();
  for (const acronym of COMMON_ACRONYMS) addAcronym(wordings, acronym);
  for (const line of PLAIN_WORDS.trim().split('\n')) {
    const [plain = [], doctrinal = []] = line.split(': ').map((side) => side.split(', ').map(stems));
    for (const from of plain) for (const to of doctrinal) add(wordings, from, { stems: to, trust: TRUST.plain });
  }
  return wordings;
}

const BUILT_IN = builtIn();

/** The other ways to say these stems: first those that the publications define. */
export function otherWordings(run: readonly string[], indexes: readonly { wordings: Wordings }[]): Wording[] {
  const key = run.join(' ');
  const all = [...indexes.map(({ wordings }) => wordings), BUILT_IN].flatMap((table) => table.get(key) ?? []);
  return all.filter((wording, at) => lacks(all.slice(0, at), wording));
}
