import { PDFDocument, PDFName, type PDFPage } from '@cantoo/pdf-lib';
import type { Fonts } from './fonts';
import { COLOURS, type Face, type ImageMark, type Layout, PAGE, type ShapeMark, type TextMark } from './page';
import { PdfFont } from './pdf-font';

const short = (n: number) => Math.round(n * 100) / 100;
const rgb = (colour: string) =>
  [1, 3, 5].map((at) => short(Number.parseInt(colour.slice(at, at + 2), 16) / 255)).join(' ');

/** From a band's own measure to the PDF's, which starts at the bottom left. */
const at = (x: number, y: number, top: number) => `${short(PAGE.margin + x)} ${short(PAGE.height - top - y)}`;

function drawText({ x, y, size, face, text, glyphs }: TextMark, top: number, font: PdfFont): string {
  const show = (dx: number, dy: number, codes: string) =>
    `1 0 0 1 ${at(x + dx * size, y - dy * size, top)} Tm <${codes}> Tj`;
  const shown =
    glyphs?.map((g) => show(g.x, g.y, font.codeOf(g.glyph, g.codePoints))).join(' ') ?? show(0, 0, font.encode(text));
  return `BT /${face} ${size} Tf ${shown} ET`;
}

function drawShape({ rings, fill, stroke, weight = 0.75 }: ShapeMark, top: number): string {
  const path = rings.map((ring) => `${ring.map(([x, y], i) => `${at(x, y, top)} ${i ? 'l' : 'm'}`).join(' ')} h`);
  const paint = fill && stroke ? 'B*' : fill ? 'f*' : 'S';
  return `q ${rgb(fill ?? COLOURS.ink)} rg ${rgb(stroke ?? COLOURS.ink)} RG ${weight} w 1 j ${path.join(' ')} ${paint} Q`;
}

async function drawImage({ x, width, height, picture }: ImageMark, top: number, page: PDFPage): Promise<string> {
  // A copy, because pdf-lib reads a JPEG from the start of its buffer whatever the view's offset.
  const bytes = new Uint8Array(picture.bytes);
  const image = await (picture.format === 'png' ? page.doc.embedPng(bytes) : page.doc.embedJpg(bytes));
  const name = page.node.newXObject('Image', image.ref);
  return `q ${short(width)} 0 0 ${short(height)} ${at(x, height, top)} cm ${name.asString()} Do Q`;
}

/** The user's text reaches the file only as glyph numbers, so nothing in it can be taken for a PDF command. */
export async function writePdf(title: string, layout: Layout, fonts: Fonts): Promise<Uint8Array> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title, { showInWindowTitleBar: true });
  pdf.setLanguage('en-US');
  const used = new Map<Face, PdfFont>();
  const fontFor = (face: Face) => {
    const font = used.get(face) ?? new PdfFont(fonts.open(face));
    used.set(face, font);
    return font;
  };

  for (const { bands } of layout.pages) {
    const page = pdf.addPage([PAGE.width, PAGE.height]);
    const commands: string[] = [];
    for (const { top, marks } of bands) {
      for (const mark of marks) {
        if (mark.type === 'text') commands.push(drawText(mark, top, fontFor(mark.face)));
        else commands.push(mark.type === 'shape' ? drawShape(mark, top) : await drawImage(mark, top, page));
      }
    }
    page.node.addContentStream(pdf.context.register(pdf.context.flateStream(commands.join('\n'))));
  }
  for (const [face, font] of used) {
    const embedded = font.embed(pdf.context);
    for (const page of pdf.getPages()) page.node.setFontDictionary(PDFName.of(face), embedded);
  }
  return pdf.save({ objectsPerTick: Infinity });
}
