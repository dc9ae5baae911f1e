import { UserError } from './errors';
import type { Bytes } from './vault/ports';

const MARKER = 0xff;
const START_OF_IMAGE = 0xd8;
const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;
/** Baseline, extended and progressive. */
const FRAMES = [0xc0, 0xc1, 0xc2];

const NOT_A_JPEG = 'This is not a whole JPEG picture.';

/** APP1 to APP15 hold EXIF, XMP and IPTC. APP2 and APP14 say how to read the colours, so they stay. */
const isMetadata = (kind = 0) => kind === COMMENT || (kind >= 0xe1 && kind <= 0xef && kind !== 0xe2 && kind !== 0xee);

const wordAt = (bytes: Uint8Array, at: number) => (bytes[at] ?? 0) * 256 + (bytes[at + 1] ?? 0);

/** Each starts with a marker and its kind, and the last holds the pixels. Throws unless they account for every byte. */
function segmentsOf(jpeg: Uint8Array): Uint8Array[] {
  if (jpeg[0] !== MARKER || jpeg[1] !== START_OF_IMAGE) throw new UserError(NOT_A_JPEG);
  const segments = [jpeg.subarray(0, 2)];
  for (let at = 2; jpeg[at] === MARKER && segments.length < 1000; ) {
    if (jpeg[at + 1] === START_OF_SCAN) return [...segments, jpeg.subarray(at)];
    const end = at + 2 + wordAt(jpeg, at + 2);
    segments.push(jpeg.subarray(at, end));
    at = end;
  }
  throw new UserError(NOT_A_JPEG);
}

/** A freshly encoded JPEG without whatever its encoder wrote about it. */
export function withoutMetadata(jpeg: Uint8Array): Bytes {
  const kept = new Uint8Array(jpeg.length);
  let size = 0;
  for (const segment of segmentsOf(jpeg).filter(([, kind]) => !isMetadata(kind))) {
    kept.set(segment, size);
    size += segment.length;
  }
  return kept.slice(0, size);
}

/** Read from the header, so that a huge picture can be refused before it is decoded. */
export function pixelCount(jpeg: Uint8Array): number {
  const frame = segmentsOf(jpeg).find(([, kind = 0]) => FRAMES.includes(kind));
  if (!frame) throw new UserError(NOT_A_JPEG);
  return wordAt(frame, 5) * wordAt(frame, 7);
}
