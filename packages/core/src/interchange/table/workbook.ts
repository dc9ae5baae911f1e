import { type CellObject, type Range, read, SSF, type WorkBook } from '@e965/xlsx';
import { strFromU8, strToU8, zipSync } from 'fflate';
import { UserError } from '../../errors';
import { checkCount, countSigns, LIMITS, type Tally, tally } from '../limits';
import { isZip, unzip } from '../zip';

function numberText(value: number, format: string, date1904: boolean): string {
  const codes = format.replace(/"[^"]*"|\[[^\]]{3,}\]/g, '');
  if (SSF.is_date(format) && /[dy]/i.test(codes)) {
    return SSF.format(Number.isInteger(value) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss', value, { date1904 });
  }
  // A typed 24:05 is hours to a spreadsheet, and h:mm would show it as 0:05. Past a month it is a date's time of day.
  const overflows = value >= (/h/i.test(codes) ? 1 : 1 / 24) && value < 31;
  if (SSF.is_date(format) && (overflows || /\[h/i.test(codes))) return SSF.format('[h]:mm:ss', value);
  // Times, percentages and padded digits mean what they show. Other formats only round, which would move a position.
  if (SSF.is_date(format) || /[#0]["\\]:/.test(format) || /%|^[^.#]*00/.test(codes)) return SSF.format(format, value);
  return String(Number(value.toPrecision(15)));
}

function cellText(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.v === undefined) return '';
  if (cell.t === 'e') return '#ERROR';
  return cell.t === 'n' ? numberText(cell.v as number, String(cell.z ?? 'General'), date1904) : String(cell.v);
}

/** A cell that is merged down several rows, such as a district beside its villages, belongs to each. */
function fillDown(grid: string[][], { s: start, e: end }: Range, addCells: Tally): void {
  const text = grid[start.r]?.[start.c];
  if (!text || start.c !== end.c) return;
  const rows = grid.slice(start.r + 1, end.r + 1);
  addCells(rows.length * (start.c + 1));
  for (const row of rows) {
    if (!row?.some(Boolean)) continue;
    while (row.length < start.c) row.push('');
    row[start.c] = text;
  }
}

function gridsOf(book: WorkBook) {
  const date1904 = book.Workbook?.WBProps?.date1904 ?? false;
  const addCells = tally('cells', LIMITS.pieces);
  return book.SheetNames.filter((_, at) => !book.Workbook?.Sheets?.[at]?.Hidden).map((name) => {
    const cells: CellObject[][] = book.Sheets[name]?.['!data'] ?? [];
    checkCount(cells.length, 'lines', LIMITS.pieces);
    const grid = cells.map((row) => {
      addCells(row.length);
      return Array.from(row, (cell) => cellText(cell, date1904));
    });
    for (const merged of book.Sheets[name]?.['!merges'] ?? []) fillDown(grid, merged, addCells);
    return { name, grid };
  });
}

const SHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const OPEN_DOCUMENT_PART = /<table:table-(row|cell)\b[^<>]*>/g;

/** OpenDocument can repeat one cell a billion times in a few bytes, and SheetJS makes every copy. */
function countRepeats(xml: string): void {
  const add = tally('cells', LIMITS.pieces);
  let rows = 1;
  for (const [tag, part] of xml.matchAll(OPEN_DOCUMENT_PART)) {
    const times = Number(/-repeated=["'](\d+)/.exec(tag)?.[1] ?? 1);
    if (part === 'row') rows = times;
    else if (tag.includes('value') || !tag.endsWith('/>')) add(rows * times);
  }
}

/** SheetJS has no limits of its own, so it gets a copy that is inflated, counted and cut down to the cells. */
function bareCopy(zip: Uint8Array): Uint8Array {
  const parts = unzip(zip, (name) => !/\/(media|embeddings)\/|calcChain/.test(name));
  const addTags = tally('XML tags', LIMITS.pieces);
  for (const [name, bytes] of Object.entries(parts)) {
    if (!name.endsWith('.xml')) continue;
    const xml = strFromU8(bytes);
    countSigns(xml, '<', addTags);
    if (name === 'content.xml') countRepeats(xml);
    // A link comes after the cells, and one over a whole sheet would be copied into each of its 17 billion.
    const links = SHEET.test(name) ? xml.search(/<(\w+:)?hyperlink/) : -1;
    if (links >= 0) parts[name] = strToU8(xml.slice(0, links));
  }
  return zipSync(parts, { level: 0 });
}

/** Dates come out as ISO text, and numbers in full with a decimal point. Empty rows are holes. */
export function readWorkbook(bytes: Uint8Array) {
  const file = isZip(bytes) ? bareCopy(bytes) : bytes;
  try {
    const options = { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
    return gridsOf(read(file, options));
  } catch (cause) {
    if (cause instanceof UserError) throw cause;
    throw new UserError('This is not a workbook, or it is damaged or locked with a password.', { cause });
  }
}
