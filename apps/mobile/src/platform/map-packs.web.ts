import type { PackFile, TileSource } from '@ca/core/map/tile-source';
import type { Bytes } from '@ca/core/vault/ports';
import { deleteDB, type IDBPDatabase, openDB } from 'idb';

const DATABASE = 'map-packs';
type Schema = { packs: { key: string; value: { id: string; name: string; blob: Blob } } };

async function withDatabase<Result>(use: (database: IDBPDatabase<Schema>) => Promise<Result>): Promise<Result> {
  const database = await openDB<Schema>(DATABASE, 1, {
    upgrade: (created) => void created.createObjectStore('packs', { keyPath: 'id' }),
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
  async add(name, pieces) {
    const blobs: Blob[] = [];
    for await (const piece of pieces) blobs.push(new Blob([piece as Bytes]));
    await withDatabase((database) => database.put('packs', { id: crypto.randomUUID(), name, blob: new Blob(blobs) }));
  },
};

export const eraseMapPacks = (): Promise<void> => deleteDB(DATABASE);
