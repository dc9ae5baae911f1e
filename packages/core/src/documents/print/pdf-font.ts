import type { Font, Glyph, Subset } from '@cantoo/fontkit';
import { type PDFContext, type PDFRef, PDFString } from '@cantoo/pdf-lib';

const hex = (n: number) => n.toString(16).padStart(4, '0');

const utf16 = (codePoints: number[]) =>
  String.fromCodePoint(...codePoints)
    .split('')
    .map((unit) => hex(unit.charCodeAt(0)))
    .join('');

/** A CMap section holds at most 100 entries. */
function toUnicode(entries: string[]): string {
  const sections: string[] = [];
  for (let start = 0; start < entries.length; start += 100) {
    const some = entries.slice(start, start + 100);
    sections.push(`${some.length} beginbfchar`, ...some, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...sections,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/**
 * The glyphs of one font that a PDF uses. pdf-lib's own embedder takes only strings and shapes them again, slowly and
 * without the positions of marks, so its pages would differ from the preview's.
 */
export class PdfFont {
  private readonly subset: Subset;
  private readonly glyphs = new Map<number, { glyph: Glyph; codePoints: number[] }>();
  private readonly codes = new Map<string, string>();

  constructor(private readonly font: Font) {
    this.subset = font.createSubset();
  }

  codeOf(glyph: Glyph, codePoints: number[]): string {
    const code = this.subset.includeGlyph(glyph);
    this.glyphs.set(code, { glyph, codePoints });
    return hex(code);
  }

  encode(text: string): string {
    let encoded = '';
    for (const character of text) {
      let code = this.codes.get(character);
      if (!code) {
        const codePoint = character.codePointAt(0) ?? 0;
        // A glyph that fontkit first met inside another, as the o of an ó, does not know its own character.
        code = this.codeOf(this.font.glyphForCodePoint(codePoint) as Glyph, [codePoint]);
        this.codes.set(character, code);
      }
      encoded += code;
    }
    return encoded;
  }

  embed(context: PDFContext): PDFRef {
    const { font } = this;
    const scaled = (units: number) => (units * 1000) / font.unitsPerEm;
    const used = [...this.glyphs];
    const name = `CAPLAN+${font.postscriptName}`;
    const file = this.subset.encode();
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      FontName: name,
      Flags: 4,
      FontBBox: [font.bbox.minX, font.bbox.minY, font.bbox.maxX, font.bbox.maxY].map(scaled),
      ItalicAngle: 0,
      Ascent: scaled(font.ascent),
      Descent: scaled(font.descent),
      CapHeight: scaled(font.capHeight),
      StemV: 80,
      FontFile2: context.register(context.flateStream(file, { Length1: file.length })),
    });
    const descendant = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: name,
      CIDToGIDMap: 'Identity',
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
      FontDescriptor: context.register(descriptor),
      W: used.flatMap(([code, { glyph }]) => [code, [scaled(glyph.advanceWidth)]]),
    });
    // Readers reverse right-to-left text letter by letter, so an Arabic ligature lists its letters backwards.
    const letters = used
      .filter(([, { codePoints }]) => codePoints.length > 0)
      .map(([code, { codePoints }]) => `<${hex(code)}> <${utf16([...codePoints].reverse())}>`);
    return context.register(
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: name,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(descendant)],
        ToUnicode: context.register(context.flateStream(toUnicode(letters))),
      }),
    );
  }
}
