import { runAtOnce } from '../steps';
import { excerpt, type Run } from './excerpt';
import { isLight } from './light-words';
import { isEntry, type Passage } from './passage';
import { type Reading, readQuestion } from './question';
import { type Scores, scoreItems } from './scoring';
import { buildIndex, type Searchable, type TextIndex } from './text-index';

export interface Answer {
  /** Best first, one for each paragraph. Empty when nothing fits. */
  passages: Passage[];
  readAs: Reading['readAs'];
  /** The stretch of a passage's text that best shows why it was found. */
  excerpt(text: string): Run[];
}

export interface SearchOptions {
  limit?: number;
  /** The last word may be unfinished. */
  typing?: boolean;
  /** False leaves the primer's entries out. They still lead to the paragraphs that they cite. */
  summaries?: boolean;
}

/** Results this far below the best are noise. */
const WEAKEST = 0.3;
/** Nothing fits unless one of the best three covers this much of the question. */
const FIT = 0.45;
/** The share that a paragraph gets of its neighbour's score. */
const CONTEXT = 0.25;
/** Stands in for the neighbour of a summary or a glossary entry, which has none. */
const USUAL_NEIGHBOUR = 0.6;
/** The power of its cover by which a score is multiplied, so that all of a question beats much of one word. */
const COMPLETENESS = 0.25;
/** A glossary entry is so short that it would otherwise beat the paragraph that explains it. */
const ENTRY = 0.7;
const LENT = { alone: 0.9, both: 0.4 };
const PUBLICATION = /\b[a-z]{2,4} ?\d+-\d+(?:\.\d+)?/gi;
const PARAGRAPH = /^\W*(?:para(?:graph)?\W*)?(\w{1,2}-\d+)\W*$/i;

const keyOf = ({ pub, year, para }: Passage) => `${pub}\n${year}\n${para}`;
const squeezed = (name: string) => name.replace(' ', '').toUpperCase();

/** The items that scored, best first. */
function ranking(score: Float32Array, weakest: number): number[] {
  const least = weakest * score.reduce((most, value) => Math.max(most, value), 0);
  const items: number[] = [];
  for (let item = 0; item < score.length; item++) if ((score[item] ?? 0) > least) items.push(item);
  return items.sort((a, b) => (score[b] ?? 0) - (score[a] ?? 0));
}

/** Orders any texts by how well they answer, leaving out those that have nothing in common with the question. */
export function rankPassages<Item extends Searchable>(items: readonly Item[], question: string): Item[] {
  const indexes = [runAtOnce(buildIndex(items))];
  const { score } = scoreItems(indexes, readQuestion(question, indexes));
  return ranking(score, 0).map((at) => items[at] as Item);
}

/** A search over a fixed set of indexed publications. */
export class LibrarySearch {
  private readonly passages: Passage[];
  private readonly pubs: Set<string>;
  /** For each of the primer's entries, the pieces of the paragraph that it cites. */
  private readonly cited = new Map<number, number[]>();

  constructor(private readonly indexes: readonly TextIndex<Passage>[]) {
    this.passages = indexes.flatMap((index) => index.items);
    this.pubs = new Set([...new Set(this.passages.map(({ pub }) => pub))].map(squeezed));
    const pieces = new Map<string, number[]>();
    for (const [at, passage] of this.passages.entries()) {
      if (!passage.summary) continue;
      this.cited.set(at, pieces.get(keyOf(passage)) ?? []);
      pieces.set(keyOf(passage), this.cited.get(at) ?? []);
    }
    for (const [at, passage] of this.passages.entries()) if (!passage.summary) pieces.get(keyOf(passage))?.push(at);
  }

  find(question: string, { limit = 5, typing = false, summaries = true }: SearchOptions = {}): Answer {
    const named = question.match(PUBLICATION)?.find((name) => this.pubs.has(squeezed(name)));
    const rest = named ? question.replace(named, ' ') : question;
    const wanted = (passage: Passage) =>
      (summaries || !passage.summary) && (!named || squeezed(passage.pub) === squeezed(named));
    const para = PARAGRAPH.exec(rest)?.[1]?.toUpperCase();
    const lookedUp =
      para || (named && !rest.trim())
        ? this.passages.filter((passage) => wanted(passage) && (!para || passage.para === para))
        : [];
    if (lookedUp.length > 0) return answerOf(distinct(lookedUp, limit), { ideas: [], terms: [], readAs: [] });

    const reading = readQuestion(rest, this.indexes, typing);
    const { score, cover } = this.withPrimer(this.inContext(scoreItems(this.indexes, reading)));
    if (named || !summaries) for (const [at, passage] of this.passages.entries()) if (!wanted(passage)) score[at] = 0;
    const ranked = ranking(score, WEAKEST);
    const fits = ranked.slice(0, 3).some((item) => (cover[item] ?? 0) >= FIT);
    const passages = fits ? ranked.map((item) => this.passages[item] as Passage) : [];
    return answerOf(distinct(passages, limit), reading);
  }

  /** A paragraph seldom repeats what its neighbours have said, so it gains from the better of them in its section. */
  private inContext({ score: own, cover }: Scores): Scores {
    const { passages } = this;
    const score = new Float32Array(own.length);
    const beside = (at: number, heading: string) => (own[at] && passages[at]?.heading === heading ? own[at] : 0);
    for (let at = 0; at < own.length; at++) {
      const [value, passage] = [own[at], passages[at]];
      if (!value || !passage) continue;
      const entry = isEntry(passage);
      const context =
        entry || passage.summary
          ? USUAL_NEIGHBOUR * value
          : Math.max(beside(at - 1, passage.heading), beside(at + 1, passage.heading));
      score[at] = (value + CONTEXT * context) * (cover[at] ?? 0) ** COMPLETENESS * (entry ? ENTRY : 1);
    }
    return { score, cover };
  }

  /** The primer says in plain words what doctrine says in its own, so a match there speaks for the paragraph too. */
  private withPrimer({ score, cover }: Scores): Scores {
    for (const [entry, pieces] of this.cited) {
      for (const piece of pieces) {
        const [own = 0, lent = 0] = [score[piece], score[entry]];
        score[piece] = Math.max(own, LENT.alone * lent) + LENT.both * Math.min(own, lent);
        cover[piece] = Math.max(cover[piece] ?? 0, cover[entry] ?? 0);
      }
    }
    return { score, cover };
  }
}

function answerOf(passages: Passage[], { ideas, readAs }: Reading): Answer {
  // One word of a longer wording, such as "operations", would be marked everywhere.
  const wordings = ideas.flat().filter(({ stems }) => stems.length === 1);
  const sought = new Set(wordings.flatMap(({ stems }) => stems).filter((root) => !isLight(root)));
  return { passages, readAs, excerpt: (text) => excerpt(text, sought) };
}

/** The best piece or summary of each paragraph, and one definition of a term however many glossaries repeat it. */
function distinct(passages: readonly Passage[], limit: number): Passage[] {
  const kept = new Map<string, Passage>();
  for (const passage of passages) {
    if (kept.size >= limit) break;
    const key = !passage.para ? passage.id : isEntry(passage) ? passage.para.toLowerCase() : keyOf(passage);
    if (!kept.has(key)) kept.set(key, passage);
  }
  return [...kept.values()];
}
