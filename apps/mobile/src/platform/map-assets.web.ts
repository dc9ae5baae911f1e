import type { RenderedFile } from '@ca/core/map/tile-source';
import { Asset } from 'expo-asset';
import { unzipSync } from 'fflate';
import { addProtocol } from 'maplibre-gl';
import { rangesOf } from './map-packs.web';

/** Whole, because the service worker's copy answers no range requests. Bundled files are small. */
async function fetched(module: number): Promise<Blob> {
  const response = await fetch(Asset.fromModule(module).uri);
  if (!response.ok) throw new Error(`A bundled map file answered ${response.status}`);
  return response.blob();
}

export async function bundledPack(module: number): Promise<RenderedFile> {
  const { name } = Asset.fromModule(module);
  return { ...rangesOf(name, await fetched(module)), uri: name };
}

export async function bundledGlyphs(module: number): Promise<string> {
  const zip = new Uint8Array(await (await fetched(module)).arrayBuffer());
  addProtocol('glyphs', async ({ url }) => {
    const [glyphs] = Object.values(unzipSync(zip, { filter: ({ name }) => url.endsWith(`/${name}`) }));
    // MapLibre then draws those characters with the computer's own fonts.
    if (!glyphs) throw new Error('This script is not bundled');
    return { data: glyphs.buffer };
  });
  return 'glyphs://{fontstack}/{range}.pbf';
}
