import {
  Document,
  Footer,
  Header,
  ImageRun,
  type ISectionOptions,
  Packer,
  PageNumber,
  Paragraph,
  type Run,
  Table,
  TableCell,
  TableRow,
  TextRun,
} from 'docx';
import { printable } from '../characters';
import { type Block, type DocumentModel, hasHeader, type Table as ModelTable, type Part, spansOf } from '../model';
import {
  BULLET_GAP,
  CELL_PADDING,
  COLOURS,
  columnWidths,
  fitPicture,
  PAGE,
  PARAGRAPH_GAP,
  SIZES,
  TAB,
  TEXT_WIDTH,
} from '../print/page';
import { sketchRun } from './sketch';
import { pixels, twips, wordLines, wordParagraph } from './text';

const TIGHT = { spacing: { after: 0 } };

function wordTable(table: ModelTable): Table {
  const widths = columnWidths(table.columns).map(twips);
  const row = (cells: string[], isHeader: boolean) =>
    new TableRow({
      tableHeader: isHeader || undefined,
      cantSplit: cells.join('').length < 1000,
      children: table.columns.map(({ align }, column) => {
        const bold = isHeader || (column === 0 && !hasHeader(table));
        const options = { ...TIGHT, align, size: SIZES.small, keepNext: isHeader };
        return new TableCell({
          width: { size: widths[column] ?? 0, type: 'dxa' },
          shading: isHeader ? { type: 'clear', fill: COLOURS.shade.slice(1) } : undefined,
          children: wordLines([{ text: cells[column] ?? '', bold }], options),
        });
      }),
    });
  const titles = table.columns.map((column) => column.title);
  const padding = twips(CELL_PADDING);
  return new Table({
    layout: 'fixed',
    width: { size: twips(TEXT_WIDTH), type: 'dxa' },
    columnWidths: widths,
    margins: { top: padding, right: padding, bottom: padding, left: padding },
    rows: [...(hasHeader(table) ? [row(titles, true)] : []), ...table.rows.map((cells) => row(cells, false))],
  });
}

function figure(run: Run | ImageRun, caption?: string): Paragraph[] {
  return [
    new Paragraph({ children: [run], alignment: 'center', keepNext: Boolean(caption), spacing: { after: twips(6) } }),
    ...(caption ? [wordParagraph([{ text: caption, bold: true }], { align: 'centre', size: SIZES.small })] : []),
  ];
}

function wordBlock(block: Block): (Paragraph | Table)[] {
  switch (block.type) {
    case 'heading':
      return [wordParagraph([{ text: block.text }], { heading: block.main ? 'Title' : 'Heading1', keepNext: true })];
    case 'paragraph': {
      const indent = { firstLine: twips((block.level ?? 0) * TAB), left: twips(block.signature ? TEXT_WIDTH / 2 : 0) };
      const { align, keepWithNext: keepNext, signature: keepLines } = block;
      return wordLines(spansOf(block), { align, indent, keepNext, keepLines, widowControl: true });
    }
    case 'bullets':
      return block.items.flatMap((text, index, { length }) => {
        const spacing = { after: twips(index === length - 1 ? PARAGRAPH_GAP : BULLET_GAP) };
        return wordLines([{ text }], {
          bullet: { level: 0 },
          indent: { left: twips(TAB), hanging: twips(TAB) },
          spacing,
        });
      });
    case 'table':
      // Word refuses a table with no rows, and joins two that have no paragraph between them.
      return hasHeader(block) || block.rows.length > 0 ? [wordTable(block), new Paragraph(TIGHT)] : [];
    case 'image': {
      const { width, height } = fitPicture(block);
      const transformation = { width: pixels(width), height: pixels(height) };
      return figure(new ImageRun({ type: block.format, data: block.bytes, transformation }), block.caption);
    }
    case 'sketch':
      return figure(sketchRun(block), block.caption);
  }
}

function wordSection({ marking, notice }: DocumentModel, part: Part): ISectionOptions {
  const banner = () => wordParagraph([{ text: marking ?? '', bold: true }], { ...TIGHT, align: 'centre' });
  const top = () => [banner(), wordParagraph([{ text: notice ?? '' }], { align: 'centre', size: SIZES.small })];
  const runningTitle = part.runningTitle ? [wordParagraph([{ text: part.runningTitle, bold: true }])] : [];
  const footer = () => {
    const number = [new TextRun(part.pagePrefix ?? ''), new TextRun({ children: [PageNumber.CURRENT] })];
    return new Footer({ children: [new Paragraph({ ...TIGHT, alignment: 'center', children: number }), banner()] });
  };
  const margin = twips(PAGE.margin);
  return {
    properties: {
      titlePage: true,
      page: {
        size: { width: twips(PAGE.width), height: twips(PAGE.height) },
        margin: { top: margin, right: margin, bottom: margin, left: margin },
        pageNumbers: { start: 1 },
      },
    },
    headers: { first: new Header({ children: top() }), default: new Header({ children: [...top(), ...runningTitle] }) },
    footers: { first: footer(), default: footer() },
    children: part.blocks.flatMap(wordBlock),
  };
}

/** It brings a large library, so the app loads it with `import()`. */
export async function writeWord(model: DocumentModel): Promise<Uint8Array> {
  const type = (size: number, bold = false) => ({ font: 'Arial', size: size * 2, bold, color: '000000' });
  const file = new Document({
    title: printable(model.title),
    creator: '',
    lastModifiedBy: '',
    styles: {
      default: {
        document: { run: type(SIZES.body), paragraph: { spacing: { after: twips(PARAGRAPH_GAP) } } },
        title: { run: type(SIZES.title, true) },
        heading1: { run: type(SIZES.heading, true) },
      },
    },
    sections: model.parts.map((part) => wordSection(model, part)),
  });
  return new Uint8Array(await Packer.toArrayBuffer(file));
}
