import type { Mapping } from './header';
import type { Row, Sheet } from './sheets';

export interface Table<Key extends string> {
  sheet: Sheet;
  /** One for each column, empty where the file has none. */
  headings: string[];
  /** The HXL tag of each column, or none at all. */
  tags: string[];
  columns: Mapping<Key>;
  /** The rows under the header. */
  rows: Row[];
}

export const headingAt = (table: Table<string>, at: number) =>
  table.headings[at] || table.tags[at] || `Column ${at + 1}`;

/** For a sheet whose first row is data. */
export function withoutHeader<Key extends string>(table: Table<Key>): Table<Key> {
  const { rows } = table.sheet;
  const width = rows.reduce((widest, row) => Math.max(widest, row.cells.length), 0);
  return { ...table, rows, headings: Array(width).fill(''), tags: [] };
}
