import { type CellObject, read, SSF, type WorkBook } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { UserError } from '../../errors';
import { checkCount, LIMITS } from '../limits';
import { isZip, unzip } from '../zip';
import { HEADER_ROWS, type Row, type Sheet, toRow } from './sheets';

function numberText(value: number, format: string, date1904: boolean): string {
  const codes = format.replace(/"[^"]*"|\[[^\]]{3,}\]/g, '');
  if (SSF.is_date(format) && /[dy]/i.test(codes)) {
    return SSF.format(Number.isInteger(value) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss', value, { date1904 });
  }
  // Times, percentages and padded digits mean what they show. Other formats only round, which would move a position.
  if (SSF.is_date(format) || /%|^[^.#]*00/.test(codes)) return SSF.format(format, value);
  return String(Number(value.toPrecision(15)));
}

function cellText(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.v === undefined) return '';
  if (cell.t === 'e') return '#ERROR';
  return cell.t === 'n' ? numberText(cell.v as number, String(cell.z ?? 'General'), date1904) : String(cell.v);
}

function sheetsOf(book: WorkBook): Sheet[] {
  const date1904 = book.Workbook?.WBProps?.date1904 ?? false;
  return book.SheetNames.filter((_, at) => !book.Workbook?.Sheets?.[at]?.Hidden).map((name) => {
    const rows: Row[] = [];
    // forEach passes over the holes that empty rows leave.
    book.Sheets[name]?.['!data']?.forEach((cells: CellObject[], at: number) => {
      const texts = Array.from(cells, (cell) => cellText(cell, date1904));
      const row = toRow(texts, at + 1);
      if (row) checkCount(rows.push(row) - HEADER_ROWS, 'rows', LIMITS.items);
    });
    return { name, separator: null, rows };
  });
}

/** Dates come out as ISO text, and numbers in full with a decimal point. */
export function readWorkbook(bytes: Uint8Array): Sheet[] {
  // SheetJS inflates without limit, so it gets a copy that is already inflated, less the pictures.
  const parts = isZip(bytes) && unzip(bytes, (name) => !/\/(media|embeddings)\//.test(name));
  try {
    const options = { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
    return sheetsOf(read(parts ? zipSync(parts, { level: 0 }) : bytes, options));
  } catch (cause) {
    if (cause instanceof UserError) throw cause;
    throw new UserError('This is not a workbook, or it is damaged or locked with a password.', { cause });
  }
}
