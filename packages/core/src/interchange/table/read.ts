import { UserError } from '../../errors';
import { checkCount, LIMITS } from '../limits';
import { type Columns, isTagRow, mapColumns, recogniser } from './header';
import { HEADER_ROWS, type Recognise, type Row, readSheets, type Sheet, usualWidth } from './sheets';
import { joinHeadings } from './subheadings';
import type { Table } from './table';

export type { Table };

const filled = (row: Row) => row.cells.filter(Boolean).length;

/** The row with the most known headings. Failing that, the first one that is as full as the rest. */
function findHeader(top: Row[], recognise: Recognise): number {
  const { width } = usualWidth(top.map(filled));
  const scores = top.map((row) => recognise(row.cells) + (filled(row) >= Math.min(width, 2) ? 0.5 : 0));
  const best = Math.max(...scores);
  return best >= 1 ? scores.indexOf(best) : top.findIndex((row) => filled(row) >= width);
}

/** The headings, and the place of the header's last row. */
function headerAt(top: Row[], found: number, recognise: Recognise): [cells: string[], last: number] {
  const cellsAt = (index: number) => top[index]?.cells ?? [];
  for (const upper of [found, found - 1]) {
    const joined = joinHeadings(cellsAt(upper), cellsAt(upper + 1), recognise);
    if (joined) return [joined, upper + 1];
  }
  return [cellsAt(found), found];
}

/** Exports that were printed or pasted together repeat their header. Under one in another order, every value would be wrong. */
function withoutRepeats(rows: Row[], header: string[]): Row[] {
  const small = header.map((cell) => cell.toLowerCase());
  const known = new Set(small.filter(Boolean));
  return rows.filter((row) => {
    const named = row.cells.filter((cell) => known.has(cell.toLowerCase())).length;
    if (named < 2 || named <= filled(row) / 2) return true;
    if (row.cells.every((cell, index) => !cell || cell.toLowerCase() === small[index])) return false;
    throw new UserError(`Row ${row.number} starts a table with other columns. Give it a file or a sheet of its own.`);
  });
}

export function tableOf<Key extends string>(sheet: Sheet, columns: Columns<Key>): Table<Key> {
  const top = sheet.rows.slice(0, HEADER_ROWS);
  const recognise = recogniser(columns);
  const named = findHeader(top, recognise);
  // A lone tag-like cell far from the header, such as #water in a note, is data.
  const tagged = top.findIndex(
    ({ cells }, index) => isTagRow(cells) && (index <= named || cells.filter(Boolean).length > 1),
  );
  const tags = top[tagged]?.cells ?? [];
  const [cells, last] = tagged < 0 ? headerAt(top, named, recognise) : [top[tagged - 1]?.cells ?? [], tagged];
  const headings = Array.from({ length: Math.max(cells.length, tags.length) }, (_, index) => cells[index] ?? '');
  const below = sheet.rows.slice(last + 1);
  const mapping = mapColumns(
    columns,
    headings,
    tags,
    below.slice(0, HEADER_ROWS).map((row) => row.cells),
  );
  // With no known heading, the first row may itself be data.
  const rows = Object.keys(mapping).length > 0 ? withoutRepeats(below, cells) : below;
  checkCount(rows.length * headings.length, 'cells', LIMITS.pieces);
  return { sheet, headings, tags, columns: mapping, rows };
}

/** A table for each sheet that has rows, the one with the most known columns first. */
export function tablesOf<Key extends string>(sheets: Sheet[], columns: Columns<Key>): Table<Key>[] {
  const known = (table: Table<Key>) => (table.rows.length > 0 ? Object.keys(table.columns).length : -1);
  return sheets
    .filter((sheet) => sheet.rows.length > 0)
    .map((sheet) => (sheet.name ? at(`Sheet “${sheet.name}”`, () => tableOf(sheet, columns)) : tableOf(sheet, columns)))
    .sort((a, b) => known(b) - known(a));
}

/** The sheet that was named or else the first, and a remark on each other that nobody has ruled out. */
export function chooseSheet<Key extends string>(tables: Table<Key>[], name?: string) {
  const table = name ? tables.find(({ sheet }) => sheet.name.toLowerCase() === name.toLowerCase()) : tables[0];
  if (!table) throw new UserError(name ? `This file has no sheet named “${name}”.` : 'This file is empty.');
  const unread = name ? [] : tables.slice(1);
  return { table, remarks: unread.map(({ sheet }) => `Sheet “${sheet.name}” was not read. Choose it with --sheet.`) };
}

/** Reads CSV, TSV or a workbook, and finds the given columns under any title rows. */
export async function readTable<Key extends string>(bytes: Uint8Array, columns: Columns<Key>, sheet?: string) {
  const { table, remarks } = chooseSheet(tablesOf(await readSheets(bytes, recogniser(columns)), columns), sheet);
  const missing = (Object.keys(columns) as Key[]).filter((key) => columns[key].required && !(key in table.columns));
  if (missing.length === 0) return { ...table, remarks };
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

const TOTAL = /^((grand )?totals?|average|avg):?$/i;
const FILLER = /^([-–—=`]+\w{0,3}|[([][^\d]{1,20}[)\]])$/;

const FOOT_ROWS = 8;

const saysTotal = (row: Row) => TOTAL.test(row.cells.find(Boolean) ?? '');

/** A fuel station may be called Total, so only more totals and one-cell notes may follow a true one. */
function isAtFoot({ rows }: Table<string>, row: Row): boolean {
  const at = rows.indexOf(row, -FOOT_ROWS);
  return at >= 0 && rows.slice(at + 1).every((later) => saysTotal(later) || (filled(later) === 1 && filled(row) > 1));
}

/** Why a row under the header is not data, if it is not. */
export function whyNotData(table: Table<string>, row: Row): string | undefined {
  if (saysTotal(row) && isAtFoot(table, row)) return 'It is a row of totals.';
  return row.cells.every((text) => !text || FILLER.test(text)) ? 'It holds only units or dashes.' : undefined;
}

/** Runs `read`, and puts where it was reading before the message of a refusal. */
export function at<Value>(place: string, read: () => Value): Value {
  try {
    return read();
  } catch (cause) {
    throw cause instanceof UserError ? new UserError(`${place}: ${cause.message}`) : cause;
  }
}
