import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { checkFileSize, LIMITS } from '@ca/core/interchange/limits';

/** A file or a pipe, read no further than the limit on its size. */
export async function readInput(file: string): Promise<Uint8Array> {
  const found = await stat(file);
  if (found.isFile()) checkFileSize(found.size);
  // Node 20 decodes Windows-1252 as Latin-1, which loses curly apostrophes and dashes.
  Object.assign(globalThis, { TextDecoder: (await import('@exodus/bytes/encoding-lite.js')).TextDecoder });
  return buffer(createReadStream(file, { end: LIMITS.fileBytes, highWaterMark: 2 ** 20 }));
}
