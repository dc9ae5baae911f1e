import { printable } from './characters';
import type { Span } from './model';

export const textOf = (spans: Span[]) => spans.map(({ text }) => text).join('');

export function splitAtBreaks(spans: Span[]): Span[][] {
  const lines: Span[][] = [[]];
  for (const span of spans) {
    for (const [index, text] of printable(span.text).split('\n').entries()) {
      if (index > 0) lines.push([]);
      lines.at(-1)?.push({ ...span, text });
    }
  }
  return lines;
}
