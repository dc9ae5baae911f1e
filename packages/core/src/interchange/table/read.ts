import { UserError } from '../../errors';
import { type Columns, isTagRow, mapColumns, recogniser } from './header';
import { type DecimalMark, decimalMarkOf, readNumber } from './numbers';
import { HEADER_ROWS, type Row, readSheets, type Sheet, usualWidth } from './sheets';
import type { Table } from './table';

export type { Table };

const filled = (row: Row) => row.cells.filter(Boolean).length;

/** The row with the most known headings. Failing that, the first one that is as full as the rest. */
function findHeader(top: Row[], columns: Columns<string>): number {
  const recognise = recogniser(columns);
  const { width } = usualWidth(top.map(filled));
  const scores = top.map((row) => recognise(row.cells) + (filled(row) >= Math.min(width, 2) ? 0.5 : 0));
  const best = Math.max(...scores);
  return best >= 1 ? scores.indexOf(best) : top.findIndex((row) => filled(row) >= width);
}

export function tableOf<Key extends string>(sheet: Sheet, columns: Columns<Key>): Table<Key> {
  const top = sheet.rows.slice(0, HEADER_ROWS);
  const named = findHeader(top, columns);
  // A lone tag-like cell far from the header, such as #water in a note, is data.
  const tagged = top.findIndex(({ cells }, at) => isTagRow(cells) && (at <= named || cells.filter(Boolean).length > 1));
  const tags = top[tagged]?.cells ?? [];
  const cells = top[tagged < 0 ? named : tagged - 1]?.cells ?? [];
  const headings = Array.from({ length: Math.max(cells.length, tags.length) }, (_, at) => cells[at] ?? '');
  // Exports that were printed or pasted together repeat their header.
  const repeats = (row: Row) => cells.length > 1 && cells.every((cell, at) => cell === row.cells[at]);
  const rows = sheet.rows.slice((tagged < 0 ? named : tagged) + 1).filter((row) => !repeats(row));
  return { sheet, headings, tags, columns: mapColumns(columns, headings, tags), rows };
}

/** A table for each sheet that has rows, the one with the most known columns first. */
export function tablesOf<Key extends string>(sheets: Sheet[], columns: Columns<Key>): Table<Key>[] {
  const known = (table: Table<Key>) => (table.rows.length > 0 ? Object.keys(table.columns).length : -1);
  return sheets
    .filter((sheet) => sheet.rows.length > 0)
    .map((sheet) => tableOf(sheet, columns))
    .sort((a, b) => known(b) - known(a));
}

/** Reads CSV, TSV or a workbook, and finds the given columns under any title rows. */
export async function readTable<Key extends string>(bytes: Uint8Array, columns: Columns<Key>): Promise<Table<Key>> {
  const [table] = tablesOf(await readSheets(bytes, recogniser(columns)), columns);
  if (!table) throw new UserError('This file is empty.');
  const missing = (Object.keys(columns) as Key[]).filter((key) => columns[key].required && !(key in table.columns));
  if (missing.length === 0) return table;
  const names = missing.map((key) => `“${columns[key].names[0]}”`).join(', ');
  throw new UserError(`This file has no column headed ${names}. Add or rename it in the header row.`);
}

/** Empty for a column that the file lacks. Throws for a row whose cells have slipped out of their columns. */
export function textAt<Key extends string>(table: Table<Key>, row: Row, key: Key): string {
  const { separator } = table.sheet;
  if (separator && row.cells.length > table.headings.length && row.cells.slice(table.headings.length).some(Boolean)) {
    throw new UserError(`More cells than the header has. Put quotes around any cell that holds “${separator}”.`);
  }
  return row.cells[table.columns[key] ?? -1] ?? '';
}

/**
 * Gives a row's number in a column, or null for an empty cell. The column's other cells settle what `1,250` means.
 * Like `textAt`, it leaves the row's number for the caller to put before the message of what it throws.
 */
export function numberReader<Key extends string>(table: Table<Key>) {
  const marks = new Map<Key, DecimalMark | null>();
  return (row: Row, key: Key): number | null => {
    const text = textAt(table, row, key);
    if (!text) return null;
    if (!marks.has(key)) marks.set(key, decimalMarkOf(table.rows.map((r) => r.cells[table.columns[key] ?? -1] ?? '')));
    // Spreadsheets that write decimal commas never separate with commas, and a workbook's numbers come with points.
    const pointIsDecimal = [',', null].includes(table.sheet.separator) && !text.includes(',');
    return readNumber(text, pointIsDecimal ? '.' : marks.get(key));
  };
}
