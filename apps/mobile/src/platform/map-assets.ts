import { FONT } from '@ca/core/map/base-style';
import type { RenderedFile } from '@ca/core/map/tile-source';
import { Directory, File, Paths } from 'expo-file-system';
import { unzipSync } from 'fflate';
import { bundledFile } from './bundled-file';
import { rangesOf } from './map-packs';

export const bundledPack = async (module: number): Promise<RenderedFile> => rangesOf(await bundledFile(module));

/** Returns the style's address for glyphs. */
export async function bundledGlyphs(module: number): Promise<string> {
  const zip = await bundledFile(module);
  const home = new Directory(Paths.cache, `glyphs-${zip.size}`);
  const blocks = Array.from(
    { length: 256 },
    (_, block) => new File(home, FONT, `${block * 256}-${block * 256 + 255}.pbf`),
  );
  if (!blocks.every((file) => file.exists)) {
    const bundled = unzipSync(await zip.bytes());
    // Every block gets a file, even an empty one: a missing block would stop the whole tile from being drawn.
    for (const file of blocks) {
      file.create({ intermediates: true, overwrite: true });
      const glyphs = bundled[file.name];
      if (glyphs) file.write(glyphs);
    }
  }
  return `${home.uri.replace(/\/$/, '')}/{fontstack}/{range}.pbf`;
}
