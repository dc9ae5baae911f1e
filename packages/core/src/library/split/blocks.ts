import type { Steps } from '../../steps';
import { acronymAt, listsAcronyms, listsTerms, termAt } from './glossary';
import { CHAPTER, headingLevel, type Lexicon, readableHeading } from './headings';
import type { Line } from './lines';
import { PARAGRAPH_NUMBER, paragraphStarts } from './numbering';

/** The lines that are cited as one. */
export interface Block {
  /** Empty where the publication gives it no number or term. */
  para: string;
  headings: string[];
  lines: Line[];
}

const POINTERS = /^(?:contents|figures|tables|references|index|source notes)$/i;
const PROSE_AGAIN = /^(?:preface|foreword|introduction|glossary)$/i;
const FEWEST_NUMBERED = 10;
const FRONT_LINES = 600;

/** The headings above the current line. */
class Outline {
  private stack: { level: number; text: string }[] = [];

  get path(): string[] {
    return this.stack.map(({ text }) => text).filter((text) => !CHAPTER.test(text));
  }

  open(level: number, text: string, wrapped: boolean): void {
    const last = this.stack.at(-1);
    if (CHAPTER.test(text)) this.stack = [{ level: 0, text }];
    else if (wrapped && last && CHAPTER.test(last.text)) this.stack = [{ level: 1, text }];
    else if (wrapped && last?.level === level) last.text += ` ${text}`;
    else {
      const depth = POINTERS.test(text) || PROSE_AGAIN.test(text) ? Math.min(level, 1) : level;
      this.stack = [...this.stack.filter((above) => above.level < depth), { level: depth, text }];
    }
  }
}

/** Groups lines into numbered paragraphs, glossary entries, and the unnumbered text under each heading. */
export function* readBlocks(lines: readonly Line[], lexicon: Lexicon, designated: boolean): Steps<Block[]> {
  const starts = paragraphStarts(lines);
  const manual = designated || starts.size >= FEWEST_NUMBERED;
  const marked = lines.some((line) => line.level);
  const outline = new Outline();
  const blocks: Block[] = [];
  let block: Block | undefined;
  let para = '';
  let paragraphsLeft = starts.size;
  // A manual's cover and contents only point to its text.
  let skipping = manual && lines.slice(0, FRONT_LINES).some(({ text }) => text === 'Preface');
  let afterHeading = false;
  let list: 'acronyms' | 'terms' | undefined;

  const open = (label: string, first: Line) => {
    block = { para: label, headings: outline.path, lines: [first] };
    blocks.push(block);
  };

  for (const [at, line] of lines.entries()) {
    if (at % 200 === 0) yield at / lines.length;
    const number = starts.get(at);
    const titlesChapter: boolean = afterHeading && CHAPTER.test(lines[at - 1]?.text ?? '') && line.text.length < 80;
    const level: number | undefined = number
      ? undefined
      : (headingLevel(line, lines[at - 1], starts.has(at + 1), marked) ?? (titlesChapter ? 1 : undefined));
    if (number) {
      para = number;
      paragraphsLeft -= 1;
      skipping = false;
      open(para, { ...line, text: line.text.replace(PARAGRAPH_NUMBER, '') });
    } else if (level) {
      const text = readableHeading(line.text, lexicon);
      outline.open(level, text, afterHeading && manual);
      if (manual && POINTERS.test(text)) skipping = paragraphsLeft === 0 || paragraphsLeft === starts.size;
      if (PROSE_AGAIN.test(text) || text === 'Chapter 1') skipping = false;
      list = listsAcronyms(text) ? 'acronyms' : listsTerms(text) ? 'terms' : undefined;
      // A heading inside a figure does not end the paragraph that the figure belongs to.
      if (CHAPTER.test(text) || paragraphsLeft === 0 || line.page) para = '';
      block = undefined;
    } else if (!skipping) {
      const entry = list && (list === 'terms' ? termAt(line, lines[at - 1], marked) : acronymAt(line, lines[at + 1]));
      if (entry) open(entry.term, { ...line, text: `${entry.term}: ${entry.rest}`.trim() });
      else if (block) block.lines.push(line);
      else open(para, line);
    }
    afterHeading = level !== undefined;
  }
  return blocks;
}
