import type { Steps } from '../../steps';
import type { Line } from './lines';

const LONGEST_WORD = 24;
const LONGEST_HEADING = 100;
const SMALL_WORDS = new Set('a an and as at by for from in of on or the to with'.split(' '));

export const CHAPTER = /^(?:chapter|appendix) \w{1,2}$/i;
export const PART = /^(?:contents|preface|foreword|introduction|glossary|references|index|source notes)$/i;
const SENTENCE = /(?: [a-z’,]+){5}\.$/;
const CAPTION = /^(?:figure|table|legend|note)\b/i;

const inCapitals = (text: string) => /[A-Z]{3}/.test(text) && !/[a-z]/.test(text);
const inTitleCase = (text: string) =>
  /^[A-Z][\p{L} ,’'-]{2,60}$/u.test(text) &&
  text.split(' ').every((word) => !/^[a-z]/.test(word) || SMALL_WORDS.has(word));

/** How deep a heading this line is, if it is one. Plain text and PDFs mark theirs only by capitals and place. */
export function headingLevel(
  line: Line,
  previous: Line | undefined,
  beforeParagraph: boolean,
  marked: boolean,
): number | undefined {
  const { text, level, bold } = line;
  const afterSentence = !previous || /\.[)”"]?$/.test(previous.text) || inCapitals(previous.text);
  if (text.length > LONGEST_HEADING) return undefined;
  // A converter marks a figure's large print as a heading, sentences included.
  if (level) return SENTENCE.test(text) ? undefined : level;
  if (!marked && (CHAPTER.test(text) || PART.test(text))) return 1;
  if (/[.,;:—]$|^•/.test(text) || CAPTION.test(text)) return undefined;
  if (marked) return bold === text && beforeParagraph ? 6 : undefined;
  if (!inCapitals(text)) return beforeParagraph && afterSentence && inTitleCase(text) ? 4 : undefined;
  return beforeParagraph || /^SECTION \w+ [-–]/.test(text) || (line.spaced && text.length > 7) ? 3 : undefined;
}

export interface Lexicon {
  /** How often each word is written in small letters. */
  counts: Map<string, number>;
  /** How often running text writes it in capitals. */
  capitals: Map<string, number>;
}

export function* readLexicon(lines: readonly Line[]): Steps<Lexicon> {
  const lexicon: Lexicon = { counts: new Map(), capitals: new Map() };
  for (const [at, { text }] of lines.entries()) {
    if (at % 200 === 0) yield at / lines.length;
    if (!/[a-z]{4}/.test(text)) continue;
    for (const word of text.match(/[A-Za-z]+/g) ?? []) {
      const small = word.toLowerCase();
      const tally = word.length > 1 && word === word.toUpperCase() ? lexicon.capitals : lexicon.counts;
      tally.set(small, (tally.get(small) ?? 0) + 1);
    }
  }
  return lexicon;
}

/** Small capitals lose their spaces in conversion. The likeliest reading in the publication's own words restores them. */
function separate(run: string, { counts, capitals }: Lexicon): string[] {
  if (counts.has(run) || capitals.has(run)) return [run];
  const best: ({ cost: number; words: string[] } | undefined)[] = [{ cost: 0, words: [] }];
  for (let end = 1; end <= run.length; end++) {
    for (let start = Math.max(0, end - LONGEST_WORD); start < end; start++) {
      const word = run.slice(start, end);
      const before = best[start];
      const seen =
        word.length > 2 || SMALL_WORDS.has(word)
          ? (counts.get(word) ?? (word.length > 3 ? capitals.get(word) : 0) ?? 0)
          : 0;
      if (!before || seen === 0) continue;
      const cost = before.cost + 12 - Math.log(seen);
      if (cost < (best[end]?.cost ?? Number.POSITIVE_INFINITY)) best[end] = { cost, words: [...before.words, word] };
    }
  }
  return best[run.length]?.words ?? [run];
}

/** "DEVELOP ACIVILNETWORK" as "Develop a Civil Network". */
export function readableHeading(text: string, lexicon: Lexicon): string {
  if (!inCapitals(text)) return text;
  const cased = (word: string) => {
    if (SMALL_WORDS.has(word)) return word;
    const acronym = word.length === 1 || (lexicon.capitals.get(word) ?? 0) > 5 * (lexicon.counts.get(word) ?? 0);
    return acronym ? word.toUpperCase() : word.charAt(0).toUpperCase() + word.slice(1);
  };
  return text
    .replace(/([A-Z]{3},?(?=[\d(])|,(?=[A-Z]))/g, '$1 ')
    .replace(/\b(?:ANNEX|APPENDIX)(?=[A-Z]\b)|’S(?=[A-Z])|-\d(?=[A-Z]{2})|(?:AND|BY|OR)(?=[GJS]-\d)/g, '$& ')
    .replace(/[A-Z]+/g, (run) => separate(run.toLowerCase(), lexicon).map(cased).join(' '))
    .replace(/(?<=’|')S\b/g, 's')
    .replace(/(?<=^(?:Annex|Appendix|Tab) )a\b|^[a-z]/g, (letter) => letter.toUpperCase());
}
