import type { KeptFile, TileSource } from '@ca/core/map/tile-source';
import { Directory, File, Paths } from 'expo-file-system';
import { readRange, writePieces } from './file-bytes';

const folder = () => new Directory(Paths.document, 'map-packs');
const shelf = () => new Directory(folder(), 'kept');
const copies = () => new Directory(folder(), 'copies');
const contentsOf = (directory: Directory) => (directory.exists ? directory.list() : []);

/** Each pack has a folder of its own, named for when it came, so that a replacement has a new address. */
function keptIn(home: Directory): KeptFile[] {
  return home
    .list()
    .flatMap((file) => (file instanceof File ? { ...rangesOf(file), remove: async () => home.delete() } : []));
}

export const rangesOf = (file: File) => ({
  name: file.name,
  size: file.size,
  uri: file.uri,
  read: async (start: number, end: number) => readRange(file, start, end),
});

export const tileSource: TileSource = {
  list: async () => contentsOf(shelf()).flatMap((home) => (home instanceof Directory ? keptIn(home) : [])),
  copies: async () => new Map(contentsOf(copies()).map(({ name, size }) => [name, size ?? 0])),
  async append(copy, piece) {
    const file = new File(copies(), copy);
    if (!file.exists) file.create({ intermediates: true });
    await writePieces(file, [piece]);
  },
  async finish(copy, name) {
    const home = new Directory(shelf(), String(Date.now()));
    home.create({ intermediates: true });
    await new File(copies(), copy).move(new File(home, name));
  },
  async discard(copy) {
    const file = new File(copies(), copy);
    if (file.exists) file.delete();
  },
};

export async function eraseMapPacks(): Promise<void> {
  if (folder().exists) folder().delete();
}
