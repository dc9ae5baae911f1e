import * as v from 'valibot';
import { UserError } from '../errors';
import { decode, linesOf } from '../interchange/decode';
import { checkCount, checkFileSize, countSigns, OverLimit, tally } from '../interchange/limits';
import { mapColumns, recogniser } from '../interchange/table/header';
import { at, tableOf, textAt } from '../interchange/table/read';
import { HEADER_ROWS, isWorkbook, type Row, readDelimited, readSheets, type Sheet } from '../interchange/table/sheets';
import { clozeSides, hasMarkup, readAnki, sideOfHtml } from './anki';
import type { CardText } from './decks';
import { CARD_LIMIT, cardText } from './records';

const COLUMNS = {
  q: { names: ['question', 'questions', 'front', 'term', 'terms', 'q', 'prompt', 'word'] },
  a: { names: ['answer', 'answers', 'back', 'definition', 'definitions', 'a', 'meaning', 'response'] },
  source: { names: ['source', 'reference', 'ref'] },
};

/** A hundred for each card of a full deck. */
const MOST_SEPARATORS = 100 * CARD_LIMIT;

export interface DeckFile {
  cards: CardText[];
  /** The rows with only one side, such as a title or a card that is a picture. */
  skipped: number[];
}

/** Cells are the question, the answer and perhaps the source. */
function toCards(rows: readonly Row[], html = false): DeckFile {
  checkCount(rows.length, 'cards', CARD_LIMIT);
  const file: DeckFile = { cards: [], skipped: [] };
  for (const { number, cells } of rows) {
    const [front = '', back = '', source = ''] = cells.map((cell) => (html ? sideOfHtml(cell) : cell.trim()));
    const [q, a] = clozeSides(front) ?? [front, back];
    const card = v.safeParse(cardText, { q, a, source });
    if (card.success) file.cards.push(card.output);
    else if (!q || !a) file.skipped.push(number);
    else throw new UserError(`Row ${number}: ${card.issues[0].message}.`);
  }
  if (file.cards.length > 0) return file;
  throw new UserError('No cards were found. Give each a line: the question, a tab or comma, then the answer.');
}

const isHeader = ({ cells }: Row) => {
  const { q, a } = mapColumns(COLUMNS, cells);
  return q !== undefined && a !== undefined;
};

function underHeader(sheet: Sheet): Row[] | undefined {
  if (!sheet.rows.slice(0, HEADER_ROWS).some(isHeader)) {
    const found = mapColumns(COLUMNS, sheet.rows[0]?.cells ?? []);
    if (Object.keys(found).length < 2) return undefined;
    throw new UserError(`This file has no column headed “${'q' in found ? 'answer' : 'question'}”. Add or rename it.`);
  }
  const table = tableOf(sheet, COLUMNS);
  return table.rows.map((row) => ({
    ...row,
    cells: at(`Row ${row.number}`, () => (['q', 'a', 'source'] as const).map((key) => textAt(table, row, key))),
  }));
}

/** The first two columns, after any that is empty or only numbers the cards. */
function firstTwo(rows: readonly Row[]): Row[] {
  const full = rows.filter(({ cells }) => cells.filter(Boolean).length > 1);
  const spare = (column: number) =>
    full.every(({ cells }) => /^\d*\.?$/.test(cells[column] ?? '') && cells[column + 2]);
  let first = 0;
  while (full.length > 0 && spare(first)) first++;
  return rows.map((row) => ({ ...row, cells: row.cells.slice(first, first + 2) }));
}

/**
 * Quizlet quotes nothing. Cards end at a line break or a semicolon, and a piece with no separator in it carries on the
 * answer before. Its comma has no space after it, which tells it from the commas of a sentence.
 */
function readQuizlet(lines: readonly string[], separator: RegExp): Row[] {
  const filled = lines.filter((line) => line.trim());
  const oneLine = filled.length === 1 && (filled[0] as string).split(separator).length > 2;
  const rows: Row[] = [];
  for (const [index, piece] of (oneLine ? (filled[0] as string).split(';') : lines).entries()) {
    const cells = piece.split(separator);
    const last = rows.at(-1)?.cells;
    if (!piece.trim() || piece.startsWith('```')) continue;
    if (cells.filter((cell) => cell.trim()).length > 2) {
      throw new UserError(
        `Row ${index + 1} has more than two parts. Put a tab between question and answer, and nowhere else.`,
      );
    }
    if (cells.length === 1 && last?.[1]) last[1] += (oneLine ? ';' : '\n') + piece;
    else rows.push({ number: index + 1, cells: cells.slice(0, 2) });
  }
  return rows;
}

/** Undefined when a quote is only a quote, as in Quizlet's text. */
function asTable(text: string): Sheet | undefined {
  try {
    return readDelimited(text, recogniser(COLUMNS));
  } catch (error) {
    if (error instanceof UserError && !(error instanceof OverLimit) && text.includes('\t') && !text.includes('\0'))
      return undefined;
    throw error;
  }
}

function rowsIn(text: string, lines: readonly string[]): Row[] {
  const sheet = asTable(text);
  const headed = sheet && underHeader(sheet);
  if (headed) return headed;
  const tabbed = lines.filter((line) => line.includes('\t')).length * 4 >= lines.filter(Boolean).length;
  const widths = new Set(sheet?.rows.map(({ cells }) => cells.length));
  const quoting = /(^|[\t,;|])"/m.test(text);
  const regular = quoting || (widths.size === 1 && (widths.has(2) || (lines.length > 1 && !/[^\s,], \S/.test(text))));
  if (sheet && sheet.rows.length > 1 && (tabbed ? sheet.separator === '\t' && widths.size === 1 : regular)) {
    const uneven = sheet.rows.find(({ cells }) => widths.size > 1 && cells.slice(2).some(Boolean));
    if (uneven)
      throw new UserError(
        `Row ${uneven.number} has more than two cells. Put quotes around a side that holds “${sheet.separator}”.`,
      );
    return firstTwo(sheet.rows);
  }
  if (tabbed) return readQuizlet(lines, /\t/);
  return sheet?.separator === ',' || lines.length === 1
    ? readQuizlet(lines, /,(?!\s|\d{3}\b)/)
    : firstTwo(sheet?.rows ?? []);
}

/** Reads CSV, a workbook, or the text that Anki or Quizlet exports. */
export async function readDeck(bytes: Uint8Array): Promise<DeckFile> {
  checkFileSize(bytes.length);
  if (isWorkbook(bytes)) {
    const sheets = await readSheets(bytes);
    return toCards(sheets.flatMap((sheet) => underHeader(sheet) ?? firstTwo(sheet.rows)));
  }
  const text = decode(bytes);
  const lines = linesOf(text.trimEnd());
  countSigns(text, '\t,;', tally('separators', MOST_SEPARATORS));
  const anki = readAnki(lines);
  if (!anki) return toCards(rowsIn(text, lines), hasMarkup(text));
  const { q, a, source = -1 } = mapColumns(COLUMNS, anki.headings);
  const places = q === undefined || a === undefined ? [0, 1] : [q, a, source];
  const notes = anki.rows.map((row) => ({ ...row, cells: places.map((place) => row.cells[place] ?? '') }));
  return toCards(notes, anki.html ?? hasMarkup(text));
}
