import { type IParagraphOptions, Paragraph, TextRun } from 'docx';
import { keepOrder, runsRightToLeft, STRETCH } from '../../direction';
import { printable } from '../characters';
import type { Align, Span } from '../model';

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
  const rightToLeft = runsRightToLeft(spans.map(({ text }) => text).join(''));
  return new Paragraph({
    children: spans.flatMap((span) => runsOf(span, rightToLeft, size)),
    bidirectional: rightToLeft || undefined,
    alignment: align && ALIGNMENTS[align],
    ...options,
  });
}
