import { UserError } from './errors';
import type { Bytes } from './vault/ports';

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;

/** APP1 to APP15 hold EXIF, XMP and IPTC. APP2 and APP14 say how to read the colours, so they stay. */
const isMetadata = (kind: number) =>
  kind === COMMENT || (kind >= 0xe1 && kind <= 0xef && kind !== 0xe2 && kind !== 0xee);

/** A freshly encoded JPEG without whatever its encoder wrote about it. Throws unless it can account for every segment. */
export function withoutMetadata(jpeg: Uint8Array): Bytes {
  const kept = new Uint8Array(jpeg.length);
  let size = 0;
  const keep = (start: number, end: number) => {
    kept.set(jpeg.subarray(start, end), size);
    size += end - start;
  };
  if (jpeg[0] === MARKER && jpeg[1] === START_OF_IMAGE) {
    keep(0, 2);
    for (let at = 2; jpeg[at] === MARKER; ) {
      const [kind = 0, high = 0, low = 0] = jpeg.subarray(at + 1, at + 4);
      const end = at + 2 + high * 256 + low;
      if (end > jpeg.length) break;
      if (kind === START_OF_SCAN) {
        keep(at, jpeg.length);
        return kept.slice(0, size);
      }
      if (!isMetadata(kind)) keep(at, end);
      at = end;
    }
  }
  throw new UserError('This is not a whole JPEG picture.');
}
