import { type CellObject, read, SSF, type WorkBook } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { UserError } from '../../errors';
import { isZip, unzip } from '../zip';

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

function gridsOf(book: WorkBook) {
  const date1904 = book.Workbook?.WBProps?.date1904 ?? false;
  return book.SheetNames.filter((_, at) => !book.Workbook?.Sheets?.[at]?.Hidden).map((name) => {
    const cells: CellObject[][] = book.Sheets[name]?.['!data'] ?? [];
    return { name, grid: cells.map((row) => row.map((cell) => cellText(cell, date1904))) };
  });
}

/** Dates come out as ISO text, and numbers in full with a decimal point. Empty rows and cells are holes. */
export function readWorkbook(bytes: Uint8Array) {
  // SheetJS inflates without limit, so it gets a copy that is already inflated, less the pictures.
  const parts = isZip(bytes) && unzip(bytes, (name) => !/\/(media|embeddings)\//.test(name));
  try {
    const options = { dense: true, cellNF: true, cellText: false, cellHTML: false, cellFormula: false };
    return gridsOf(read(parts ? zipSync(parts, { level: 0 }) : bytes, options));
  } catch (cause) {
    throw new UserError('This is not a workbook, or it is damaged or locked with a password.', { cause });
  }
}
