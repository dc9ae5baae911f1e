import { create, type Font } from '@cantoo/fontkit';
import type { Face, FontFiles, PlacedGlyph } from './page';

export interface Shaped {
  glyphs: PlacedGlyph[];
  /** In ems. */
  width: number;
}

/** The embedded fonts: which one has a character, how wide it is, and how Arabic letters join. */
export class Fonts {
  private readonly opened = new Map<Face, Font>();
  private readonly advances = new Map<Face, Map<string, number | null>>();

  constructor(private readonly files: FontFiles) {}

  open(face: Face): Font {
    const font = this.opened.get(face) ?? (create(this.files[face]) as Font);
    this.opened.set(face, font);
    return font;
  }

  /** In ems, or null when the face lacks the character. */
  advance(face: Face, character: string): number | null {
    const known = this.advances.get(face) ?? new Map<string, number | null>();
    let advance = known.get(character);
    if (advance === undefined) {
      const font = this.open(face);
      const glyph = font.glyphForCodePoint(character.codePointAt(0) ?? 0);
      advance = glyph?.id ? glyph.advanceWidth / font.unitsPerEm : null;
      this.advances.set(face, known.set(character, advance));
    }
    return advance;
  }

  faceFor(character: string, bold: boolean): Face | undefined {
    const latin = bold ? 'bold' : 'regular';
    if (this.advance(latin, character) !== null) return latin;
    const arabic = bold ? 'arabicBold' : 'arabic';
    return this.advance(arabic, character) === null ? undefined : arabic;
  }

  /** The glyphs come in the order in which they stand on the page. */
  shape(face: Face, text: string, rightToLeft: boolean): Shaped {
    const font = this.open(face);
    const run = font.layout(text, rightToLeft ? {} : { liga: false }, null, null, rightToLeft ? 'rtl' : 'ltr');
    let pen = 0;
    const glyphs = run.glyphs.map((glyph, index) => {
      const { xAdvance = 0, xOffset = 0, yOffset = 0 } = run.positions?.[index] ?? {};
      const placed = { glyph, x: (pen + xOffset) / font.unitsPerEm, y: yOffset / font.unitsPerEm };
      pen += xAdvance;
      return placed;
    });
    return { glyphs, width: pen / font.unitsPerEm };
  }
}
