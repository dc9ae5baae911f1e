import type { KeptFile, TileSource } from '@ca/core/map/tile-source';
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'map-packs');
const PARTIAL = 'partial';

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
      const handle = file.open();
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
  async list() {
    const homes = folder().exists ? folder().list() : [];
    return homes.flatMap((home) => (home instanceof Directory && home.name !== PARTIAL ? keptIn(home) : []));
  },
  async add(name, pieces) {
    const home = new Directory(folder(), PARTIAL);
    if (home.exists) home.delete();
    home.create({ intermediates: true });
    try {
      const file = new File(home, name);
      file.create();
      const handle = file.open();
      try {
        for await (const piece of pieces) handle.writeBytes(piece);
      } finally {
        handle.close();
      }
      home.rename(String(Date.now()));
    } catch (error) {
      home.delete();
      throw error;
    }
  },
};

export async function eraseMapPacks(): Promise<void> {
  if (folder().exists) folder().delete();
}
