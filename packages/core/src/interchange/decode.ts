import { ensureString } from 'ensure-string';
import { checkCount, countSigns, LIMITS, tally } from './limits';

/** A file's text, with every kind of line end as `\n`. */
export function decode(bytes: Uint8Array): string {
  const text = ensureString(bytes);
  for (const end of '\r\n') countSigns(text, end, tally('lines', LIMITS.pieces));
  return text.replace(/\r\r\n|\r\n?/g, '\n');
}

/** For a list with about one item to a line. */
export function linesOf(text: string): string[] {
  const lines = text.split('\n', LIMITS.items + 1);
  checkCount(lines.length, 'lines');
  return lines;
}
