import type { Connection } from '../accounts/connection';
import type { ServerFile } from '../accounts/schemas';
import { downloadInPieces } from '../accounts/server-files';
import type { PackFile } from './tile-source';

/** A pack on the server, read in ranges like any other, so that a bad one is refused before it is downloaded. */
export const serverPack = (connection: Connection, file: ServerFile, signal?: AbortSignal): PackFile => ({
  name: file.name,
  size: file.size,
  async read(start, end) {
    const range = new Uint8Array(end - start);
    const onPiece = (bytes: Uint8Array, offset: number) => range.set(bytes, offset - start);
    await downloadInPieces(connection, 'maps', { ...file, size: end }, { signal, from: start, onPiece });
    return range;
  },
});
