import Papa from 'papaparse';
import { UserError } from '../../errors';
import { decode } from '../decode';
import { checkCount, checkFileSize, countSigns, LIMITS, OverLimit, tally } from '../limits';
import { isZip } from '../zip';

export interface Row {
  /** As a spreadsheet shows it, from 1. */
  number: number;
  cells: string[];
}

/** Trimmed cells, without the empty rows. */
export interface Sheet {
  /** Empty for a text file. */
  name: string;
  /** Null for a workbook. */
  separator: string | null;
  rows: Row[];
}

/** How far down a header may be. */
export const HEADER_ROWS = 50;
const SEPARATORS = ['\t', ';', ',', '|'];

/** The apostrophe that `writeCsv` and others put before a formula's sign, and the `="007"` that keeps zeros. */
const unguard = (cell: string) =>
  !/^['=]/.test(cell) ? cell : cell.replace(/^'(?='*[=+\-@])/, '').replace(/^="([^"]*)"$/, '$1');

function toRow(raw: string[], number: number): Row | null {
  checkCount(raw.length, 'columns', LIMITS.columns);
  if (raw.some((cell) => cell.length > LIMITS.cellLength)) {
    throw new OverLimit(`Row ${number} has a cell of more than 100,000 characters. Is a closing quote missing?`);
  }
  const cells = raw.map((cell) => unguard(cell.trim()));
  return cells.some(Boolean) ? { number, cells } : null;
}

/** The commonest of the widths, and how many rows have it. */
export function usualWidth(widths: number[]): { width: number; rows: number } {
  const tally = widths.map((width) => ({ width, rows: widths.filter((other) => other === width).length }));
  return tally.sort((a, b) => b.rows - a.rows || b.width - a.width)[0] ?? { width: 0, rows: 0 };
}

/** How many of a row's cells the caller knows as column names. */
export type Recognise = (cells: string[]) => number;

/** Papa Parse's own guess is misled by title rows and decimal commas, so the one that reveals a header wins. */
function chooseSeparator(text: string, recognise: Recognise): string {
  const scored = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text.slice(0, 100_000), { delimiter, preview: HEADER_ROWS });
    const { rows } = usualWidth(data.map((cells) => cells.length).filter((width) => width > 1));
    return { delimiter, rows, known: Math.max(0, ...data.map(recognise)) };
  });
  const [best] = scored.sort((a, b) => b.known - a.known || b.rows - a.rows);
  return best?.rows ? best.delimiter : ',';
}

/** Excel can save a million rows of bare separators under a sheet's last. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && '\n,;\t'.includes(text.charAt(end - 1))) end--;
  return text.slice(0, text.indexOf('\n', end) + 1 || undefined);
}

/** A typed cell such as `"Doc" Smith` starts with a quote but is not quoted. */
function quoteNicknames(text: string, separator: string): string {
  const edge = `\\n\\u${separator.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const typed = new RegExp(`(?<![^${edge}])"[^"${edge}]+" *[^" ${edge}][^"${edge}]*(?![^${edge}])`, 'g');
  return text.replace(typed, (cell) => `"${cell.replaceAll('"', '""')}"`);
}

/** For text that came through `decode`. */
export function readDelimited(whole: string, recognise: Recognise = () => 0): Sheet {
  if (whole.includes('\0')) throw new UserError('This file is not a table. Save it as CSV or XLSX.');
  const lines = withoutEmptyEnd(whole);
  const declared = /^"?sep=(.)"?[^\n\w]*\n/i.exec(lines);
  const text = lines.slice(declared?.[0].length);
  const separator = declared?.[1] ?? chooseSeparator(text, recognise);
  countSigns(text, separator, tally('cells', LIMITS.pieces));
  const rows: Row[] = [];
  let number = 0;
  // People who type a space after each separator put it before an opening quote too, where Papa Parse allows none.
  const spaced = `${separator} "`;
  const tight = text.includes(`${separator}"`) ? text : text.replaceAll(spaced, `${separator}"`);
  Papa.parse<string[]>(quoteNicknames(tight, separator), {
    delimiter: separator,
    newline: '\n',
    step({ data, errors }) {
      number += 1;
      // A stray quote swallows the rows after it, so nothing from there on can be trusted.
      if (errors.length > 0) throw new UserError(`Row ${number} has a quote that is not closed. Close or remove it.`);
      const row = toRow(data, number);
      if (row) checkCount(rows.push(row) - HEADER_ROWS, 'rows');
    },
  });
  return { name: '', separator, rows };
}

export const isWorkbook = (bytes: Uint8Array) =>
  isZip(bytes) || [0xd0, 0xcf, 0x11, 0xe0].every((byte, at) => bytes[at] === byte);

/** Every visible sheet of a workbook, or the one of a text file. For a file that may have no header. */
export async function readSheets(bytes: Uint8Array, recognise?: Recognise): Promise<Sheet[]> {
  checkFileSize(bytes.length);
  if (!isWorkbook(bytes)) return [readDelimited(decode(bytes), recognise)];
  const { readWorkbook } = await import('./workbook');
  const addCharacters = tally('characters of text', LIMITS.characters);
  return readWorkbook(bytes).map(({ name, grid }) => {
    const rows = grid.flatMap((cells, at) => {
      addCharacters(cells.reduce((sum, cell) => sum + cell.length, 0));
      return toRow(cells, at + 1) ?? [];
    });
    checkCount(rows.length - HEADER_ROWS, 'rows');
    return { name, separator: null, rows };
  });
}
