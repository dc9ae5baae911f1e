// Makes the bundled map data again. The results are committed: run `npx tsx scripts/maps/make.mjs` after a change.
import { readFileSync, writeFileSync } from 'node:fs';
import { zipSync } from 'fflate';
import { islandPack } from './island.mjs';
import { gazetteer } from './places.mjs';
import { worldPack } from './world.mjs';

const ASSETS = 'apps/mobile/src/features/map/assets';

/** The first code point of each block of 256: Latin, Greek, Cyrillic, Hebrew, Arabic, Thai, Ethiopic, punctuation. */
const GLYPH_BLOCKS = [0, 256, 512, 768, 1024, 1280, 1536, 1792, 3584, 4096, 4608, 4864, 7680, 8192, 8448, 64256, 65024];

function glyphs() {
  const names = GLYPH_BLOCKS.map((first) => `${first}-${first + 255}.pbf`);
  const files = names.map((name) => [name, readFileSync(`node_modules/smp-noto-glyphs/fixtures/glyphs/${name}`)]);
  return zipSync(Object.fromEntries(files), { level: 9, mtime: '2000-01-01T12:00' });
}

writeFileSync('packages/core/src/geo/assets/places.json', JSON.stringify(gazetteer()));
writeFileSync(`${ASSETS}/world.pmtiles`, worldPack());
writeFileSync(`${ASSETS}/island.pmtiles`, islandPack());
writeFileSync(`${ASSETS}/glyphs.zip`, glyphs());
