import { UserError } from '../../errors';
import { type Steps, stretch } from '../../steps';
import { HEADING_SEPARATOR, type Passage } from '../passage';
import { readBlocks } from './blocks';
import { identify, withoutFurniture } from './furniture';
import { readableHeading, readLexicon } from './headings';
import { readLines } from './lines';
import { piecesOf } from './pieces';

export interface SplitPublication {
  pub: string;
  title: string;
  year?: number;
  passages: Pick<Passage, 'para' | 'heading' | 'text' | 'page'>[];
}

const COVER_END = /\d{4}$|^distribution|^headquarters/i;

/** `content` is a text or Markdown file, or a PDF's text page by page. */
export function* splitPublication(fileName: string, content: string | readonly string[]): Steps<SplitPublication> {
  const all = yield* stretch(readLines(content), 0, 0.4);
  const { designation, year } = identify(all, fileName);
  const lines = withoutFurniture(all, designation);
  const lexicon = yield* stretch(readLexicon(lines), 0.45, 0.7);
  const blocks = yield* stretch(readBlocks(lines, lexicon, Boolean(designation)), 0.7, 0.9);

  const passages: SplitPublication['passages'] = [];
  for (const [at, { para, headings, lines: own }] of blocks.entries()) {
    if (at % 50 === 0) yield 0.9 + (0.1 * at) / blocks.length;
    const heading = headings.join(HEADING_SEPARATOR);
    for (const { text, page } of piecesOf(own)) {
      passages.push({ para: para || (page ? `p. ${page}` : (headings.at(-1) ?? '')), heading, text, page });
    }
  }
  if (passages.length === 0) {
    const scan = typeof content !== 'string';
    throw new UserError(scan ? 'This PDF holds no text. Run a scan through OCR first.' : 'This file holds no text.');
  }

  const cover = lines.slice(0, 4);
  const titleLines = cover.slice(
    0,
    Math.max(
      0,
      cover.findIndex(({ text }) => COVER_END.test(text)),
    ),
  );
  const title = readableHeading(titleLines.map(({ text }) => text).join(' '), lexicon);
  const name = fileName
    .replace(/\.[a-z]+$/i, '')
    .replaceAll('_', ' ')
    .trim();
  return { pub: designation ?? (name || 'Untitled'), title: designation ? title : '', year, passages };
}
