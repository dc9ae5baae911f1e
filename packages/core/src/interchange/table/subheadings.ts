import { spaced } from './header';
import type { Recognise } from './sheets';

/** What stands under a merged heading, when it is not a column's own name. */
const PART =
  /^(raw|result|time|score|pts|points|deg(rees?)?|min(utes?)?|sec(onds?)?|[dms]|n s|e w|dir|hem\w*|1st|2nd|best)$/;

/** One row of headings from two, such as “MDL” merged over “Raw” and “Pts”. Undefined when the rows are not such a pair. */
export function joinHeadings(upper: string[], below: string[], recognise: Recognise): string[] | undefined {
  const isName = (cell: string) => recognise([cell]) > 0;
  // A cell that is merged down both rows is in each.
  const lower = below.map((cell, at) => (cell === upper[at] ? '' : cell));
  const isPair =
    lower.some((cell, at) => cell && !upper[at]) &&
    upper.some((cell, at) => isName(cell) && !lower[at]) &&
    lower.every((cell) => !cell || isName(cell) || PART.test(spaced(cell)));
  if (!isPair) return undefined;
  let merged = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, at) => {
    merged = upper[at] || merged;
    const part = lower[at];
    if (!part) return upper[at] ?? '';
    return isName(part) ? part : `${merged} ${part}`.trim();
  });
}
