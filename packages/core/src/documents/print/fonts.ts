import { create, type Font, type Glyph } from '@cantoo/fontkit';
import type { Face, FontFiles, PlacedGlyph } from './page';

export interface Shaped {
  glyphs: PlacedGlyph[];
  /** In ems. */
  width: number;
}

/** The embedded fonts: which one has a character, how wide it is, and how Arabic letters join. */
export class Fonts {
  private readonly opened = new Map<Face, Font>();
  /** Drawing a letter makes fontkit remember its parts as glyphs of no character, which it then will not join. */
  private readonly undrawn = new Map<Face, Font>();
  private readonly advances = new Map<Face, Map<string, number | null>>();

  constructor(private readonly files: FontFiles) {}

  open(face: Face, among = this.opened): Font {
    const font = among.get(face) ?? (create(this.files[face]) as Font);
    among.set(face, font);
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
    const run = this.open(face, this.undrawn).layout(
      text,
      rightToLeft ? {} : { liga: false },
      null,
      null,
      rightToLeft ? 'rtl' : 'ltr',
    );
    let pen = 0;
    const glyphs = run.glyphs.map(({ id, codePoints }, index) => {
      const { xAdvance = 0, xOffset = 0, yOffset = 0 } = run.positions?.[index] ?? {};
      const placed = {
        glyph: font.getGlyph(id) as Glyph,
        codePoints,
        x: (pen + xOffset) / font.unitsPerEm,
        y: yOffset / font.unitsPerEm,
      };
      pen += xAdvance;
      return placed;
    });
    return { glyphs, width: pen / font.unitsPerEm };
  }
}
