import { type IParagraphOptions, Paragraph, TextRun } from 'docx';
import { printable, RIGHT_TO_LEFT } from '../characters';
import type { Align, Span } from '../model';

/** Word measures in twentieths of a point, type in half points and pictures in pixels. */
export const twips = (points: number) => Math.round(points * 20);
export const pixels = (points: number) => points / 0.75;

const ALIGNMENTS = { left: 'left', centre: 'center', right: 'right' } as const;

/** From one right-to-left letter to the last before a left-to-right one. */
const RIGHT_TO_LEFT_STRETCH = new RegExp(`([${RIGHT_TO_LEFT}](?:[^\\p{L}]*[${RIGHT_TO_LEFT}])*)`, 'u');
const STARTS_RIGHT_TO_LEFT = new RegExp(`^[^\\p{L}]*[${RIGHT_TO_LEFT}]`, 'u');

/** Word does not work out direction by itself: it orders words and punctuation by the flag on each run. */
function runsOf({ text, bold, underline }: Span, size?: number): TextRun[] {
  const style = { bold, underline: underline ? {} : undefined, size: size && size * 2 };
  return printable(text)
    .split('\n')
    .flatMap((line, index) => [
      ...(index > 0 ? [new TextRun({ break: 1 })] : []),
      ...line
        .split(RIGHT_TO_LEFT_STRETCH)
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
  return new Paragraph({
    children: spans.flatMap((span) => runsOf(span, size)),
    bidirectional: STARTS_RIGHT_TO_LEFT.test(spans[0]?.text ?? '') || undefined,
    alignment: align && ALIGNMENTS[align],
    ...options,
  });
}
