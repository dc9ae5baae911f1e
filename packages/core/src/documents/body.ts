import { type Table, table } from './model';

/** A passage of a section's text, with the items listed under it. */
export interface Passage {
  text: string;
  items: string[];
}

const ITEM = /^\s*[-•*]\s+/;
const MOST_COLUMNS = 10;
/** The line of dashes that Markdown puts under a table's header. */
const RULER = /^[\s|:-]+$/;

/** A line may have a bar at each end, but one at the end alone closes an empty cell. */
const cellsOf = (line: string) =>
  line
    .trim()
    .replace(/^\|(.*)\|$/, '$1')
    .split('|')
    .map((cell) => cell.trim());

function tableIn(lines: string[]): Table | undefined {
  if (lines.length < 2 || !lines.every((line) => line.includes('|'))) return undefined;
  const rows = lines.filter((line, index) => index !== 1 || !RULER.test(line)).map(cellsOf);
  const length = rows.reduce((most, row) => Math.max(most, row.length), 0);
  if (length > MOST_COLUMNS) return undefined;
  const columns = Array.from({ length }, (_, column) => {
    const cells = rows.map((row) => row[column] ?? '');
    const longestWord = cells.flatMap((cell) => cell.split(' ')).reduce((most, word) => Math.max(most, word.length), 0);
    const average = cells.join('').length / cells.length;
    return { title: cells[0] ?? '', width: 3 + Math.min(Math.max(longestWord, average), 28) };
  });
  return table(columns, rows.slice(1));
}

function passageIn(lines: string[]): Passage {
  const text: string[] = [];
  const items: string[] = [];
  for (const line of lines) {
    if (ITEM.test(line)) items.push(line.replace(ITEM, ''));
    else if (items.length > 0) items.push(`${items.pop()}\n${line.trim()}`);
    else text.push(line);
  }
  return { text: text.join('\n'), items };
}

/** A blank line ends a passage, a leading dash makes an item, and lines that all have bars make a table. */
export function parseBody(body: string): (Passage | Table)[] {
  const groups: string[][] = [[]];
  for (const line of body.split(/\r\n?|\n/)) {
    if (line.trim()) groups.at(-1)?.push(line.trimEnd());
    else groups.push([]);
  }
  return groups.filter((lines) => lines.length > 0).map((lines) => tableIn(lines) ?? passageIn(lines));
}

export const isPassage = (part: Passage | Table): part is Passage => 'items' in part;
