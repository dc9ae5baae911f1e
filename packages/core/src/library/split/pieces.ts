import { BULLET, type Line } from './lines';

export interface Piece {
  text: string;
  page?: number;
}

/** A paragraph that has swallowed a figure matches every question, and is too long to read on a phone. */
const LONGEST = 1500;
const AIM = 1000;

function joint(before: string, line: Line): string {
  if (line.spaced || line.text.startsWith(BULLET) || /^(?:\(?[a-z\d]{1,2}[.)] |Note[.:]|\|)/.test(line.text))
    return '\n';
  return /[\p{L}\d]-$/u.test(before) ? '' : ' ';
}

/** Where to cut: at the last line, sentence or word that ends before the aim. */
function cutAt(text: string): number {
  const ends = ['\n', '. ', ' '].map((mark) => text.lastIndexOf(mark, AIM) + 1);
  return ends.find((end) => end > AIM / 2) ?? AIM;
}

/** Unwraps a paragraph's lines, and cuts a long one into pieces. */
export function piecesOf(lines: readonly Line[]): Piece[] {
  const pieces: Piece[] = [];
  let text = '';
  let page = lines[0]?.page;
  for (const [at, line] of lines.entries()) {
    text += (text ? joint(lines[at - 1]?.text.slice(-2) ?? '', line) : '') + line.text;
    while (text.length > LONGEST) {
      const cut = cutAt(text);
      pieces.push({ text: text.slice(0, cut).trim(), page });
      text = text.slice(cut);
      page = line.page;
    }
  }
  return [...pieces, { text: text.trim(), page }].filter((piece) => piece.text);
}
