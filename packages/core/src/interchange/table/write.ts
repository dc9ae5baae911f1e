import Papa from 'papaparse';

export type Cell = string | number | null | undefined;

/**
 * UTF-8 with a byte-order mark, without which Excel damages accents. Text that a spreadsheet would run as a formula
 * gets an apostrophe, which `readTable` takes off again. Pass numbers as numbers, so that negative ones get none.
 */
export function writeCsv(rows: readonly (readonly Cell[])[]): Uint8Array {
  const text = Papa.unparse(rows as Cell[][], { escapeFormulae: /^\s*'*[=+\-@]|^[\t\r]/ });
  return new TextEncoder().encode(`\uFEFF${text}\r\n`);
}
