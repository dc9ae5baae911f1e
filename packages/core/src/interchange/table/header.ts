import { words } from '../../text';

export interface Column {
  /** Its headings, the best first. Case, accents, punctuation and anything in brackets do not count. */
  names: readonly string[];
  /** HXL tags such as `#geo+lat`, which win over headings. */
  tags?: readonly string[];
  /** For a longer heading, when none of the names is there. It is tried on the heading's words, spaced singly. */
  pattern?: RegExp;
  /** For a name that sheets use for several things: what most of the cells under it must look like. */
  holds?: Record<string, RegExp>;
  required?: boolean;
}

export type Columns<Key extends string> = Record<Key, Column>;
/** Where each column is, from 0. */
export type Mapping<Key extends string> = Partial<Record<Key, number>>;

const LONGEST_HEADING = 200;
const plain = (heading: string) => (heading.length > LONGEST_HEADING ? '' : words(heading).join(''));
export const spaced = (heading: string) => words(heading.slice(0, LONGEST_HEADING)).join(' ');
const unbracketed = (heading: string) => plain(heading.slice(0, LONGEST_HEADING).replace(/[([].*/s, ''));

const isTag = (cell: string) => cell.length < LONGEST_HEADING && /^#[a-z]\w*(\s*\+\s*[a-z]\w*)*$/i.test(cell);
const tagParts = (tag: string) => tag.toLowerCase().replace(/\s/g, '').split('+');

export function isTagRow(cells: string[]): boolean {
  const filled = cells.map((cell) => cell.trim()).filter(Boolean);
  return filled.filter(isTag).length > filled.length / 2;
}

function hasTag(cell: string, wanted: string): boolean {
  const parts = tagParts(cell);
  // `#org+code` is a key, not the organisation's name.
  return tagParts(wanted).every((part) => parts.includes(part)) && parts.includes('code') === wanted.includes('+code');
}

/** Gives each column its own place: by tag, then by whole heading, then by heading less its brackets, then by pattern. */
export function mapColumns<Key extends string>(
  columns: Columns<Key>,
  headings: string[],
  tags: string[] = [],
  sample: string[][] = [],
) {
  const mapping: Mapping<Key> = {};
  const taken = new Set<number>();
  function pass<Wanted>(
    cells: string[],
    wantedBy: (column: Column) => readonly Wanted[],
    fits: (cell: string, wanted: Wanted, column: Column, at: number) => boolean,
  ) {
    for (const key of Object.keys(columns) as Key[]) {
      for (const wanted of wantedBy(columns[key])) {
        if (mapping[key] !== undefined) break;
        const at = cells.findIndex(
          (cell, index) => cell && !taken.has(index) && fits(cell, wanted, columns[key], index),
        );
        if (at < 0) continue;
        mapping[key] = at;
        taken.add(at);
      }
    }
  }
  pass(tags, (column) => column.tags ?? [], hasTag);
  const names = (column: Column) => column.names.map(plain);
  function isNamed(cell: string, name: string, { holds }: Column, at: number): boolean {
    const look = holds?.[name];
    if (cell !== name || !look) return cell === name;
    const values = sample.flatMap((row) => row[at] || []);
    return values.filter((value) => look.test(value)).length >= values.length / 2;
  }
  for (const simplify of [plain, unbracketed]) pass(headings.map(simplify), names, isNamed);
  pass(
    headings.map(spaced),
    ({ pattern }) => (pattern ? [pattern] : []),
    (cell, pattern) => pattern.test(cell),
  );
  return mapping;
}

/** Counts the cells of a row that are headings of these columns, or HXL tags. */
export function recogniser(columns: Columns<string>) {
  const names = new Set(Object.values(columns).flatMap((column) => column.names.map(plain)));
  return (cells: string[]) =>
    new Set(cells.filter((cell) => isTag(cell.trim()) || names.has(plain(cell)) || names.has(unbracketed(cell)))).size;
}
