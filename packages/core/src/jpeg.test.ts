import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserError } from './errors';
import { withoutMetadata } from './jpeg';

const segment = (kind, text) => [0xff, kind, 0, text.length + 2, ...Buffer.from(text)];
const jpeg = (...segments) =>
  Uint8Array.from([0xff, 0xd8, ...segments.flat(), ...segment(0xda, 'scan'), 7, 0xff, 0xd9]);

test('drops EXIF, XMP, IPTC and comments, and keeps the picture', () => {
  const [jfif, tables] = [segment(0xe0, 'JFIF'), segment(0xdb, 'tables')];
  const told = [segment(0xe1, 'Exif GPS'), segment(0xe1, 'xmp'), segment(0xed, 'IPTC'), segment(0xfe, 'comment')];
  expect(withoutMetadata(jpeg(jfif, ...told, tables))).toEqual(jpeg(jfif, tables));
});

test('refuses what it cannot account for', () => {
  expect(() => withoutMetadata(Buffer.from('\x89PNG'))).toThrow(UserError);
  expect(() => withoutMetadata(jpeg(segment(0xe1, 'Exif GPS')).slice(0, 9))).toThrow(UserError);
});

test('any bytes give a picture or a message', () => {
  const bytes = fc.array(fc.oneof(fc.constantFrom(0xff, 0xda, 0xe1, 0, 2), fc.nat(255)));
  const property = fc.property(bytes, (rest) => {
    try {
      expect(withoutMetadata(Uint8Array.from([0xff, 0xd8, ...rest])).length).toBeLessThanOrEqual(rest.length + 2);
    } catch (error) {
      expect(error).toBeInstanceOf(UserError);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
