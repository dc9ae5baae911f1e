import { textOfHtml } from '../interchange/html';
import { type Row, readDelimited } from '../interchange/table/sheets';

const SEPARATORS = new Map(
  Object.entries({ comma: ',', semicolon: ';', tab: '\t', space: ' ', pipe: '|', colon: ':' }),
);
const SETTING = /^#(separator|html|columns|tags|deck|notetype|if matches|(?:tags|deck|notetype|guid) column):(.*)$/i;
const MARKUP = /<(br ?\/?|\/(div|p|b|i|u|span|li))>|&nbsp;/i;

export const hasMarkup = (text: string) => MARKUP.test(text);

export const sideOfHtml = (html: string) => textOfHtml(html.replace(/\[sound:[^[\]]*\]/g, ''));

const CLOZE = /\{\{c\d+::([^{}]*)\}\}/g;

/** A cloze note as one card: the text with its gaps, and what fills them. */
export function clozeSides(text: string): [q: string, a: string] | undefined {
  const gaps = [...text.matchAll(CLOZE)].map(([, gap = '']) => gap.split('::')[0]);
  if (gaps.length === 0) return undefined;
  return [text.replace(CLOZE, (_, gap: string) => `[${gap.split('::')[1] ?? '…'}]`), gaps.join('; ')];
}

/** The notes' own fields, without the columns that Anki adds. Undefined when the text has none of its header lines. */
export function readAnki(lines: readonly string[]): { rows: Row[]; headings: string[]; html?: boolean } | undefined {
  const firstNote = lines.findIndex((line) => line.trim() && !line.startsWith('#'));
  const header = firstNote < 0 ? lines : lines.slice(0, firstNote);
  const settings = new Map<string, string>();
  for (const [, name = '', value = ''] of header.map((line) => SETTING.exec(line) ?? [])) {
    if (name) settings.set(name.toLowerCase(), value);
  }
  if (settings.size === 0) return undefined;
  // A spreadsheet pads these lines with separators when it saves the file again.
  const word = (name: string) => /\w+/.exec(settings.get(name) ?? '')?.[0].toLowerCase();
  const separator = SEPARATORS.get(word('separator') ?? '') ?? settings.get('separator')?.[0];
  // Blank lines stand in for the header, so that a row's number is still its line's.
  const body = lines.map((line, index) => (index < header.length ? '' : line)).join('\n');
  const sheet = readDelimited(separator ? `sep=${separator}\n${body}` : body);
  const added = ['tags', 'deck', 'notetype', 'guid'].map((name) => Number(word(`${name} column`)) - 1);
  const own = (cells: string[]) => cells.filter((_, index) => !added.includes(index));
  const rows = sheet.rows.map((row) => ({ ...row, cells: own(row.cells) }));
  const headings = own(settings.get('columns')?.split(sheet.separator ?? '\t') ?? []);
  return { rows, headings, html: settings.has('html') ? word('html') === 'true' : undefined };
}
