import type { KeptFile, TileSource } from '@ca/core/map/tile-source';
import { Directory, File, FileMode, Paths } from 'expo-file-system';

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

export function rangesOf(file: File) {
  return {
    name: file.name,
    size: file.size,
    uri: file.uri,
    async read(start: number, end: number) {
      // Bundled packs lie in the app's read-only folder.
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}

export const tileSource: TileSource = {
  list: async () => contentsOf(shelf()).flatMap((home) => (home instanceof Directory ? keptIn(home) : [])),
  copies: async () => new Map(contentsOf(copies()).map(({ name, size }) => [name, size ?? 0])),
  async append(copy, piece, offset) {
    const file = new File(copies(), copy);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open();
    try {
      handle.offset = offset;
      handle.writeBytes(piece);
    } finally {
      handle.close();
    }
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
