import type { Bytes } from '@ca/core/vault/ports';
import { type File, FileMode } from 'expo-file-system';

/** Stops at the end of the file. */
export function readRange(file: File, start: number, end: number): Bytes {
  // The default mode also asks to write, which iOS refuses for the files that ship with the app.
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(Math.max(0, end - start)) as Bytes;
  } finally {
    handle.close();
  }
}

/** Adds to the end of a file that exists. */
export async function writePieces(file: File, pieces: Iterable<Uint8Array> | AsyncIterable<Uint8Array>): Promise<void> {
  const handle = file.open(FileMode.Append);
  try {
    for await (const piece of pieces) handle.writeBytes(piece);
  } finally {
    handle.close();
  }
}
