import { type Block, hasHeader, type Sketch, type Span, spansOf, type Table } from '../model';
import { drawSketch, SKETCH } from '../sketch';
import {
  BULLET_GAP,
  CELL_PADDING,
  COLOURS,
  columnWidths,
  filledBox,
  fitPicture,
  type Mark,
  PARAGRAPH_GAP,
  SIZES,
  TAB,
  TEXT_WIDTH,
} from './page';
import { type Frame, leadingOf, type Typesetter } from './typesetter';

/** The smallest thing that a page break may not cut: a line of text, a line of a table row, or a picture. */
export interface Slice {
  height: number;
  marks: Mark[];
  /** Space above it, except at the top of a page. */
  gap?: number;
  keepWithNext?: boolean;
  anchor?: string;
  /** The table's header, to repeat if it comes first on a page. */
  header?: Slice[];
}

const RULE = 0.5;
/** A taller row may be split between pages. */
const WHOLE_ROW_LINES = 12;

const lowered = (marks: Mark[], by: number): Mark[] =>
  marks.map((mark) => {
    if (mark.type === 'shape') return { ...mark, rings: mark.rings.map((ring) => ring.map(([x, y]) => [x, y + by])) };
    return mark.type === 'text' ? { ...mark, y: mark.y + by } : mark;
  });

/** No first or last line is left alone on a page. */
export function textSlices(setter: Typesetter, spans: Span[], frame: Partial<Frame>, keepWithNext = false): Slice[] {
  const { size = SIZES.body } = frame;
  return setter.lines(spans, { left: 0, width: TEXT_WIDTH, size, ...frame }).map((marks, index, { length }) => ({
    marks,
    height: leadingOf(size),
    keepWithNext: keepWithNext || (length > 1 && (index === 0 || index === length - 2)),
  }));
}

function bulletSlices(setter: Typesetter, text: string): Slice[] {
  const [bullet] = textSlices(setter, [{ text: '•' }], {});
  return textSlices(setter, [{ text }], { left: TAB, width: TEXT_WIDTH - TAB }).map((slice, index) =>
    index === 0 ? { ...slice, gap: BULLET_GAP, marks: [...(bullet?.marks ?? []), ...slice.marks] } : slice,
  );
}

function rowSlices(setter: Typesetter, table: Table, row: string[], isHeader: boolean): Slice[] {
  const edges = [0];
  const cells = columnWidths(table.columns).map((width, column) => {
    const left = edges.at(-1) ?? 0;
    edges.push(left + width);
    const bold = isHeader || (column === 0 && !hasHeader(table));
    const box = { left: left + CELL_PADDING, width: width - 2 * CELL_PADDING };
    return setter.lines([{ text: row[column] ?? '', bold }], {
      ...box,
      size: SIZES.small,
      align: table.columns[column]?.align,
    });
  });
  const length = Math.max(...cells.map((lines) => lines.length));
  return Array.from({ length }, (_, line) => {
    const [first, last] = [line === 0, line === length - 1];
    const above = first ? CELL_PADDING : 0;
    const height = above + leadingOf(SIZES.small) + (last ? CELL_PADDING : 0);
    const across = (y: number) => filledBox(COLOURS.rule, 0, y - RULE / 2, TEXT_WIDTH, RULE);
    const marks = [
      ...(isHeader ? [filledBox(COLOURS.shade, 0, 0, TEXT_WIDTH, height)] : []),
      ...edges.map((x) => filledBox(COLOURS.rule, x - RULE / 2, 0, RULE, height)),
      ...(first ? [across(0)] : []),
      ...(last ? [across(height)] : []),
      ...cells.flatMap((lines) => lowered(lines[line] ?? [], above)),
    ];
    return { height, marks, keepWithNext: isHeader || (!last && length <= WHOLE_ROW_LINES) };
  });
}

function tableSlices(setter: Typesetter, table: Table): Slice[] {
  const titles = table.columns.map((column) => column.title);
  const header = hasHeader(table) ? rowSlices(setter, table, titles, true) : [];
  const repeated = header.length <= WHOLE_ROW_LINES ? header : undefined;
  const rows = table.rows.flatMap((row) => rowSlices(setter, table, row, false));
  return [...header, ...rows.map((slice) => ({ ...slice, header: repeated }))];
}

function sketchMarks(setter: Typesetter, sketch: Sketch): Mark[] {
  const { shapes, labels } = drawSketch(sketch);
  const size = SKETCH.labelSize;
  const texts = labels.flatMap(({ text, middle, ...frame }) =>
    lowered(setter.lines([{ text }], { ...frame, size }).flat(), middle - size * 0.6),
  );
  return [...shapes, ...texts];
}

function figure(setter: Typesetter, height: number, marks: Mark[], caption?: string): Slice[] {
  if (!caption) return [{ height, marks }];
  const lines = textSlices(setter, [{ text: caption, bold: true }], { size: SIZES.small, align: 'centre' });
  return [{ height: height + 6, marks, keepWithNext: true }, ...lines];
}

function slicesWithoutGap(setter: Typesetter, block: Block): Slice[] {
  switch (block.type) {
    case 'heading': {
      const size = block.main ? SIZES.title : SIZES.heading;
      return textSlices(setter, [{ text: block.text, bold: true }], { size }, true);
    }
    case 'paragraph': {
      const left = block.signature ? TEXT_WIDTH / 2 : 0;
      const frame = { left, width: TEXT_WIDTH - left, indent: (block.level ?? 0) * TAB, align: block.align };
      return textSlices(setter, spansOf(block), frame, block.keepWithNext);
    }
    case 'bullets':
      return block.items.flatMap((item) => bulletSlices(setter, item));
    case 'table':
      return tableSlices(setter, block);
    case 'image': {
      const { width, height } = fitPicture(block);
      const image: Mark = { type: 'image', x: (TEXT_WIDTH - width) / 2, width, height, picture: block };
      return figure(setter, height, [image], block.caption);
    }
    case 'sketch':
      return figure(setter, SKETCH.height, sketchMarks(setter, block), block.caption);
  }
}

export function slicesOf(setter: Typesetter, block: Block): Slice[] {
  const anchor = block.type === 'paragraph' ? block.anchor : undefined;
  return slicesWithoutGap(setter, block).map((slice, index) =>
    index === 0 ? { ...slice, gap: PARAGRAPH_GAP, anchor } : slice,
  );
}
