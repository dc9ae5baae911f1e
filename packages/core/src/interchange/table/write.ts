import Papa from 'papaparse';

export type Cell = string | number | null | undefined;

/**
 * UTF-8 with a byte-order mark, without which Excel damages accents. Text that a spreadsheet would run as a formula
 * gets an apostrophe, which `readTable` takes off again. Pass numbers as numbers, so that negative ones get none.
 */
export function writeCsv(rows: readonly (readonly Cell[])[]): Uint8Array {
  const text = Papa.unparse(rows as Cell[][], {
    escapeFormulae: /^\s*'*[=+\-@]|^[\t\r]/,
    // Some spreadsheets split at these too, which would start a new cell in the middle of a text.
    quotes: (cell) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return new TextEncoder().encode(`\uFEFF${text}\r\n`);
}
