import { UserError } from '../errors';
import { decode, linesOf } from '../interchange/decode';
import { checkCount } from '../interchange/limits';
import { recogniser } from '../interchange/table/header';
import { tableOf, textAt } from '../interchange/table/read';
import { HEADER_ROWS, type Row, readSheets, type Sheet } from '../interchange/table/sheets';
import type { Values } from '../records/catalog';
import { LIST_LIMIT } from '../records/fields';
import { oneLine, words } from '../text';

type Item = Values<'checklist'>['items'][number];

const COLUMNS = {
  text: { names: ['text', 'description', 'check', 'inspection item', 'checklist item', 'item', 'station', 'step'] },
  critical: { names: ['critical', 'crit', 'is critical', 'critical item', 'major', 'severity', 'deficiency'] },
};

const YES = /^(y|yes|true|1|x|✓|critical|major)$/i;
const NO = /^(|n|no|false|0|-|minor|not critical|non-critical)$/i;
const NUMBERING = /^(\d{1,3}[.)]|[-•])\s+/;
const CRITICAL_MARK = /^!\s*|[([]critical[)\]]$/i;

function toItem(text: string, flag: string, row: Row): Item[] {
  if (!YES.test(flag) && !NO.test(flag)) {
    throw new UserError(
      `Row ${row.number}: “${flag.slice(0, 40)}” does not say whether it is critical. Use yes or no.`,
    );
  }
  const worded = oneLine(text).replace(NUMBERING, '');
  if (!worded && YES.test(flag)) throw new UserError(`Row ${row.number} is critical but says nothing to check.`);
  return words(worded).length > 0
    ? [{ text: worded.replace(CRITICAL_MARK, '').trim(), critical: YES.test(flag) || CRITICAL_MARK.test(worded) }]
    : [];
}

/** Undefined when the rows are not in columns, as in a plain list whose items have commas. */
function fromColumns(sheet: Sheet): Item[] | undefined {
  const table = tableOf(sheet, COLUMNS);
  const place = table.columns.text;
  if (place !== undefined) {
    // Under "Item" or "Step" there may be only its number, with the wording beside it.
    const onlyNumbers = table.rows.every(({ cells }) => /^[\d.]*$/.test(cells[place] ?? ''));
    if (onlyNumbers && table.columns.critical !== place + 1) table.columns.text = place + 1;
    return table.rows.flatMap((row) => toItem(textAt(table, row, 'text'), textAt(table, row, 'critical'), row));
  }
  // With no wording beside it, or unlike the flags under it, the cell is a heading and not an item's own flag.
  const flags = table.columns.critical;
  if (
    flags !== undefined &&
    (flags === 0 ||
      !YES.test(table.headings[flags] ?? '') ||
      table.rows.some(({ cells }) => /^(yes|no|true|false)$/i.test(cells[flags] ?? '')))
  ) {
    throw new UserError('This file has no column headed “item”. Add or rename it in the header row.');
  }
  const numbered = sheet.rows.every(({ cells }) => /^\d+\.?$/.test(cells[0] ?? '') && cells[1]);
  const rows = sheet.rows.map((row) => ({ ...row, cells: row.cells.slice(numbered ? 1 : 0) }));
  const flagged = rows.some(({ cells: [, flag] }) => flag && (YES.test(flag) || NO.test(flag)));
  if (!flagged && !numbered && sheet.separator) return undefined;
  return rows.flatMap((row) => toItem(row.cells[0] ?? '', row.cells[1] ?? '', row));
}

const fromLines = (text: string) =>
  linesOf(text).flatMap((line, index) => {
    // A spreadsheet quotes a lone cell that holds a comma.
    const unquoted = line.trim().replace(/^"((?:[^"]|"")*)"$/, (_, inner: string) => inner.replaceAll('""', '"'));
    return toItem(unquoted, '', { number: index + 1, cells: [] });
  });

/** Reads a table with an item and a critical column, or text with one item a line. */
export async function readChecklist(bytes: Uint8Array): Promise<Item[]> {
  const sheet = (await readSheets(bytes, recogniser(COLUMNS))).find(({ rows }) => rows.length > 0);
  checkCount((sheet?.rows.length ?? 0) - HEADER_ROWS, 'items', LIST_LIMIT);
  const items = (sheet && fromColumns(sheet)) ?? (sheet ? fromLines(decode(bytes)) : []);
  if (items.length === 0) throw new UserError('This file has no items.');
  checkCount(items.length, 'items', LIST_LIMIT);
  return items;
}
