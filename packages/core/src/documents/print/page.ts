import type { Glyph } from '@cantoo/fontkit';
import type { Picture } from '../model';

/** US Letter with one-inch margins. All lengths are in points, measured from the top left. */
export const PAGE = { width: 612, height: 792, margin: 72 };
export const TEXT_WIDTH = PAGE.width - 2 * PAGE.margin;
export const TAB = 18;
export const PARAGRAPH_GAP = 11;
export const BULLET_GAP = 4;
export const CELL_PADDING = 4;
export const SIZES = { title: 16, heading: 12, body: 11, small: 9 };
export const COLOURS = { ink: '#000000', paper: '#FFFFFF', rule: '#666666', shade: '#E8E8E8' };

export type Face = 'regular' | 'bold' | 'arabic' | 'arabicBold';
export type FontFiles = Record<Face, Uint8Array>;
export type Point = [x: number, y: number];

/** A glyph and its offset from the start of its run, in ems, with y upwards. */
export interface PlacedGlyph {
  glyph: Glyph;
  codePoints: number[];
  x: number;
  y: number;
}

export interface TextMark {
  type: 'text';
  x: number;
  /** The baseline. */
  y: number;
  size: number;
  face: Face;
  text: string;
  /** Present where the text is not simply one glyph after another, left to right. */
  glyphs?: PlacedGlyph[];
}

export interface ShapeMark {
  type: 'shape';
  /** Closed outlines. One inside another is a hole. */
  rings: Point[][];
  fill?: string;
  stroke?: string;
  weight?: number;
}

export interface ImageMark {
  type: 'image';
  x: number;
  width: number;
  height: number;
  picture: Picture;
}

export type Mark = TextMark | ShapeMark | ImageMark;

/** A band of a page. Its marks are measured from the left margin and from its own top. */
export interface Band {
  top: number;
  marks: Mark[];
}

export interface Page {
  /** As printed: `K-3`. */
  number: string;
  bands: Band[];
}

export interface Layout {
  pages: Page[];
  /** The index of the page on which each anchored paragraph starts. */
  anchors: Map<string, number>;
  /** Characters that no font has. Each is drawn as a box. */
  unprintable: string[];
}

export const rectangle = (x: number, y: number, width: number, height: number): Point[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

export const filledBox = (fill: string, ...box: Parameters<typeof rectangle>): ShapeMark => ({
  type: 'shape',
  rings: [rectangle(...box)],
  fill,
});

export const svgPath = ({ rings }: ShapeMark) =>
  rings.map((ring) => `M${ring.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}Z`).join('');

/** A picture's size on the page: never enlarged past 96 dots an inch, and short enough for two to share a page. */
export function fitPicture({ width, height }: Picture) {
  const scale = Math.min(0.75, TEXT_WIDTH / width, 280 / height);
  return { width: width * scale, height: height * scale };
}

export function columnWidths(columns: readonly { width?: number }[]): number[] {
  const total = columns.reduce((sum, { width = 1 }) => sum + width, 0);
  return columns.map(({ width = 1 }) => (TEXT_WIDTH * width) / total);
}
