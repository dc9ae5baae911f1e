import type { PackFile, TileSource } from '@ca/core/map/tile-source';
import type { Bytes } from '@ca/core/vault/ports';
import { deleteDB, type IDBPDatabase, openDB } from 'idb';

const DATABASE = 'map-packs';
type Schema = {
  packs: { key: string; value: { id: string; name: string; blob: Blob } };
  pieces: { key: [copy: string, offset: number]; value: { copy: string; offset: number; blob: Blob } };
};

const piecesOf = (copy: string) => IDBKeyRange.bound([copy, 0], [copy, Infinity]);

async function withDatabase<Result>(use: (database: IDBPDatabase<Schema>) => Promise<Result>): Promise<Result> {
  const database = await openDB<Schema>(DATABASE, 1, {
    upgrade(created) {
      created.createObjectStore('packs', { keyPath: 'id' });
      created.createObjectStore('pieces', { keyPath: ['copy', 'offset'] });
    },
  });
  return use(database).finally(() => database.close());
}

/** The browser keeps a Blob on disk, and a slice reads only its own bytes. */
export const rangesOf = (name: string, blob: Blob): PackFile => ({
  name,
  size: blob.size,
  read: async (start, end) => new Uint8Array(await blob.slice(start, end).arrayBuffer()),
});

export const tileSource: TileSource = {
  async list() {
    const packs = await withDatabase((database) => database.getAll('packs'));
    return packs.map(({ id, name, blob }) => ({
      ...rangesOf(name, blob),
      uri: id,
      remove: () => withDatabase((database) => database.delete('packs', id)),
    }));
  },
  async copies() {
    // They come in order, so each copy's last piece is the one that stays.
    const pieces = await withDatabase((database) => database.getAll('pieces'));
    return new Map(pieces.map(({ copy, offset, blob }) => [copy, offset + blob.size]));
  },
  async append(copy, piece, offset) {
    await withDatabase((database) => database.put('pieces', { copy, offset, blob: new Blob([piece as Bytes]) }));
  },
  finish: (copy, name) =>
    withDatabase(async (database) => {
      const pieces = await database.getAll('pieces', piecesOf(copy));
      await database.put('packs', { id: crypto.randomUUID(), name, blob: new Blob(pieces.map(({ blob }) => blob)) });
      await database.delete('pieces', piecesOf(copy));
    }),
  discard: (copy) => withDatabase((database) => database.delete('pieces', piecesOf(copy))),
};

export const eraseMapPacks = (): Promise<void> => deleteDB(DATABASE);
