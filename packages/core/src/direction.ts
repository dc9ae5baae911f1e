/** The blocks of the scripts written from right to left, as the inside of a character class. */
const RIGHT_TO_LEFT = '\\u0590-\\u08FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC';

const ANY = new RegExp(`[${RIGHT_TO_LEFT}]`);
const EACH = new RegExp(ANY, 'g');
const STARTS = new RegExp(`^[^\\p{L}]*[${RIGHT_TO_LEFT}]`, 'u');
const LEFT_TO_RIGHT_MARK = '\u200E';
const ISOLATE = { leftToRight: '\u2066', rightToLeft: '\u2067', end: '\u2069' };

/** From one right-to-left letter to the last before a left-to-right one, or before the dot between a row's fields. */
export const STRETCH = new RegExp(`([${RIGHT_TO_LEFT}]+(?:[^\\p{L}·]{1,40}?[${RIGHT_TO_LEFT}]+)*)`, 'gu');

/** Figures in groups, as in a grid, a phone number or a date, which would otherwise be set from the right. */
const CODE = /(?<![\w.])(?:[+-]\d|\d[\d.]{0,20}(?:[A-Z]|[ ,-]{1,3}\w))[\w .,-]*/g;

export const hasRightToLeft = (text: string) => ANY.test(text);

/** An English sentence, or a row of fields, may begin with an Arabic name and still runs from the left. */
export function runsRightToLeft(line: string): boolean {
  if (!STARTS.test(line) || line.includes(' · ')) return false;
  return (line.match(EACH)?.length ?? 0) > (line.match(/[A-Za-z]/g)?.length ?? 0);
}

/** Adds invisible marks, so that the figures beside a right-to-left word keep their order. */
export function keepOrder(text: string, rightToLeft: boolean): string {
  if (rightToLeft) return text.replace(CODE, `${LEFT_TO_RIGHT_MARK}$&`);
  return text.replace(STRETCH, (stretch, _, at) =>
    at + stretch.length < text.length ? stretch + LEFT_TO_RIGHT_MARK : stretch,
  );
}

/** For a screen, which would take the direction of every line from the first letter of the first. */
export function forDisplay(text: string): string {
  if (!hasRightToLeft(text)) return text;
  const several = text.includes('\n');
  return text.replace(/.+/g, (line) => {
    const rightToLeft = runsRightToLeft(line);
    const ordered = keepOrder(line, rightToLeft);
    if (several) return (rightToLeft ? ISOLATE.rightToLeft : ISOLATE.leftToRight) + ordered + ISOLATE.end;
    return !rightToLeft && STARTS.test(line) ? LEFT_TO_RIGHT_MARK + ordered : ordered;
  });
}
