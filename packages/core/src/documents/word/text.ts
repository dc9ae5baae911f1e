import { type IParagraphOptions, Paragraph, TextRun } from 'docx';
import { keepOrder, runsRightToLeft, STRETCH } from '../../direction';
import { printable } from '../characters';
import type { Align, Span } from '../model';
import { splitAtBreaks, textOf } from '../spans';

/** Word measures in twentieths of a point, type in half points and pictures in pixels. */
export const twips = (points: number) => Math.round(points * 20);
export const pixels = (points: number) => points / 0.75;

const ALIGNMENTS = { left: 'left', centre: 'center', right: 'right' } as const;

/** Word does not work out direction by itself: it orders words and punctuation by the flag on each run. */
function runsOf({ text, bold, underline }: Span, rightToLeft: boolean, size?: number): TextRun[] {
  const style = { bold, underline: underline ? {} : undefined, size: size && size * 2 };
  return printable(text)
    .split('\n')
    .flatMap((line, index) => [
      ...(index > 0 ? [new TextRun({ break: 1 })] : []),
      ...keepOrder(line, rightToLeft)
        .split(STRETCH)
        .flatMap((part, at) =>
          part ? new TextRun({ ...style, text: part, rightToLeft: at % 2 === 1 || undefined }) : [],
        ),
    ]);
}

interface Options extends IParagraphOptions {
  align?: Align;
  size?: number;
}

export function wordParagraph(spans: Span[], { align, size, ...options }: Options = {}): Paragraph {
  const rightToLeft = runsRightToLeft(textOf(spans));
  return new Paragraph({
    children: spans.flatMap((span) => runsOf(span, rightToLeft, size)),
    bidirectional: rightToLeft || undefined,
    alignment: align && ALIGNMENTS[align],
    ...options,
  });
}

/** The spans, cut at each line break where the direction changes. A blank line stays with the one before it. */
function byDirection(spans: Span[]): Span[][] {
  const groups: { rightToLeft: boolean; spans: Span[] }[] = [];
  for (const line of splitAtBreaks(spans)) {
    const text = textOf(line);
    const rightToLeft = runsRightToLeft(text);
    const last = groups.at(-1);
    if (last && (last.rightToLeft === rightToLeft || !text.trim())) last.spans.push({ text: '\n' }, ...line);
    else groups.push({ rightToLeft, spans: line });
  }
  return groups.map((group) => group.spans);
}

/** For text that may have several lines: a Word paragraph has one direction, so each change of it starts another. */
export function wordLines(spans: Span[], options: Options): Paragraph[] {
  return byDirection(spans).map((group, index, { length }) =>
    wordParagraph(group, {
      ...options,
      ...(index > 0 && { bullet: undefined, indent: { left: options.indent?.left } }),
      ...(index < length - 1 && { spacing: { after: 0 } }),
    }),
  );
}
