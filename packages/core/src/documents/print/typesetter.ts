import bidiFactory from 'bidi-js';
import { hasRightToLeft, keepOrder, runsRightToLeft } from '../../direction';
import type { Align, Span } from '../model';
import { splitAtBreaks, textOf } from '../spans';
import type { Fonts, Shaped } from './fonts';
import { COLOURS, type Face, filledBox, type Mark, type TextMark } from './page';

const BOX = '□';
const COMBINING = /\p{M}/u;
/** Direction marks, soft hyphens and variation selectors have no ink. */
const INVISIBLE = /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\p{Variation_Selector}/u;
/** These decide whether Arabic letters join, so they stay with their word. */
const JOINERS = '\u200C\u200D';

/** Part of a word, or a stretch of spaces, in one face and direction. */
interface Piece {
  text: string;
  face: Face;
  underline: boolean;
  /** The bidirectional level: odd runs right to left. */
  level: number;
  space: boolean;
  /** In ems. */
  width: number;
  glyphs?: Shaped['glyphs'];
}

export interface Frame {
  size: number;
  left: number;
  width: number;
  indent?: number;
  align?: Align;
}

export const leadingOf = (size: number) => size * 1.25;

const widthOf = (pieces: Piece[]) => pieces.reduce((sum, piece) => sum + piece.width, 0);

/** Rule L2 of the Unicode bidirectional algorithm. It applies to each line after wrapping, never before. */
function visualOrder(pieces: Piece[], level = 0): Piece[] {
  const groups: Piece[][] = [];
  for (const piece of pieces) {
    const last = groups.at(-1);
    if (piece.level > level && (last?.[0]?.level ?? 0) > level) last?.push(piece);
    else groups.push([piece]);
  }
  if (level % 2 === 1) groups.reverse();
  return groups.flatMap((group) => ((group[0]?.level ?? 0) > level ? visualOrder(group, level + 1) : group));
}

/** Breaks text into lines and places it. One serves one document, and notes what it could not print. */
export class Typesetter {
  readonly unprintable = new Set<string>();
  private readonly bidi = bidiFactory();
  private readonly shapes = new Map<string, Shaped>();

  constructor(private readonly fonts: Fonts) {}

  /** The marks of each line, measured from that line's top. */
  lines(spans: Span[], frame: Frame): Mark[][] {
    const placed: Mark[][] = [];
    for (const hardLine of splitAtBreaks(spans)) {
      const { ordered, levels, rightToLeft } = this.directed(hardLine);
      const align = frame.align ?? (rightToLeft ? 'right' : 'left');
      const indent = frame.indent ?? 0;
      const pieces = this.pieces(ordered, levels);
      for (const [index, line] of this.wrap(pieces, frame.width / frame.size, indent / frame.size).entries()) {
        const start = index === 0 ? indent : 0;
        const spare = frame.width - start - widthOf(line) * frame.size;
        const x = frame.left + start + { left: 0, centre: spare / 2, right: spare }[align];
        placed.push(place(levels ? visualOrder(line) : line, x, frame.size));
      }
    }
    return placed;
  }

  private directed(spans: Span[]): { ordered: Span[]; levels?: Uint8Array; rightToLeft?: boolean } {
    const text = textOf(spans);
    if (!hasRightToLeft(text)) return { ordered: spans };
    const rightToLeft = runsRightToLeft(text);
    const ordered = spans.map((span) => ({ ...span, text: keepOrder(span.text, rightToLeft) }));
    const { levels } = this.bidi.getEmbeddingLevels(textOf(ordered), rightToLeft ? 'rtl' : 'ltr');
    return { ordered, levels, rightToLeft };
  }

  private pieces(spans: Span[], levels?: Uint8Array): Piece[] {
    const pieces: Piece[] = [];
    let offset = 0;
    for (const { text, bold = false, underline = false } of spans) {
      let piece: Piece | undefined;
      for (let character of text) {
        const level = levels?.[offset] ?? 0;
        offset += character.length;
        if (character > '~' && INVISIBLE.test(character)) continue;
        if (character > '~' && JOINERS.includes(character)) {
          if (piece?.face.startsWith('arabic')) piece.text += character;
          continue;
        }
        let face = this.fonts.faceFor(character, bold);
        if (!face) {
          this.unprintable.add(character);
          character = BOX;
          face = bold ? 'bold' : 'regular';
        }
        const space = character === ' ';
        if (piece?.face !== face || piece.level !== level || piece.space !== space) {
          piece = { text: '', face, underline, level, space, width: 0 };
          pieces.push(piece);
        }
        piece.text += level % 2 === 1 ? (this.bidi.getMirroredCharacter(character) ?? character) : character;
      }
    }
    for (const piece of pieces) this.measure(piece);
    return pieces;
  }

  /** Shaping is a hundred times slower than adding up widths, so only the text that needs it gets it. */
  private measure(piece: Piece): Piece {
    const { text, face, level, space } = piece;
    if (space || (level % 2 === 0 && !face.startsWith('arabic') && !COMBINING.test(text))) {
      for (const character of text) piece.width += this.fonts.advance(face, character) ?? 0;
      return piece;
    }
    const key = `${face}${level % 2}${text}`;
    const shaped = this.shapes.get(key) ?? this.fonts.shape(face, text, level % 2 === 1);
    this.shapes.set(key, shaped);
    return Object.assign(piece, shaped);
  }

  private wrap(pieces: Piece[], width: number, indent: number): Piece[][] {
    let line: Piece[] = [];
    const lines = [line];
    let used = indent;
    const add = (word: Piece[]) => {
      const needed = widthOf(word);
      if (used + needed > width && line.length > 0 && !word[0]?.space) {
        while (line.at(-1)?.space) line.pop();
        line = [];
        lines.push(line);
        used = 0;
      }
      line.push(...word);
      used += needed;
    };
    for (const word of wordsOf(pieces)) {
      if (widthOf(word) <= width - (line.length === 0 ? used : 0)) add(word);
      else for (const letter of word.flatMap((piece) => this.letters(piece))) add([letter]);
    }
    return lines;
  }

  /** For a word that is longer than a whole line. */
  private letters(piece: Piece): Piece[] {
    const letters = piece.text.match(/.\p{M}*/gsu) ?? [];
    return letters.map((text) => this.measure({ ...piece, text, width: 0, glyphs: undefined }));
  }
}

function wordsOf(pieces: Piece[]): Piece[][] {
  const words: Piece[][] = [];
  for (const piece of pieces) {
    const last = words.at(-1);
    if (last && !piece.space && !last[0]?.space) last.push(piece);
    else words.push([piece]);
  }
  return words;
}

function place(line: Piece[], left: number, size: number): Mark[] {
  const marks: Mark[] = [];
  const y = size * 0.95;
  let x = left;
  let run: TextMark | undefined;
  let underlinedFrom: number | undefined;
  for (const [index, { text, face, glyphs, width, underline }] of line.entries()) {
    if (run?.face === face && !run.glyphs && !glyphs) run.text += text;
    else {
      run = { type: 'text', x, y, size, face, text, glyphs };
      marks.push(run);
    }
    if (underline) underlinedFrom ??= x;
    x += width * size;
    if (underlinedFrom !== undefined && !line[index + 1]?.underline) {
      marks.push(filledBox(COLOURS.ink, underlinedFrom, y + size * 0.12, x - underlinedFrom, size * 0.06));
      underlinedFrom = undefined;
    }
  }
  return marks;
}
