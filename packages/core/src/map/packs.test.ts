import { readFileSync } from 'node:fs';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserError } from '../errors';
import { baseStyle } from './base-style';
import { coverageAt } from './coverage';
import { collection } from './geojson';
import { inspectPack, installPack } from './packs';
import { PALETTES } from './palette';
import { recordLayers } from './record-layers';

const asset = (name) => readFileSync(`apps/mobile/src/features/map/assets/${name}.pmtiles`);
const island = asset('island');
const fileOf = (bytes, name = 'area.pmtiles') => ({
  name,
  size: bytes.length,
  read: async (start, end) => bytes.subarray(start, end),
});
const patched = (at, value) => Buffer.from(island).fill(value, at, at + 1);

function newSource() {
  const kept = new Set();
  return {
    list: async () => [...kept],
    async add(name, pieces) {
      let size = 0;
      for await (const piece of pieces) size += piece.length;
      const file = { name, size, remove: async () => kept.delete(file) };
      kept.add(file);
    },
  };
}

test.each([
  ['MBTiles', Buffer.from('SQLite format 3\0'), 'pmtiles convert area.pmtiles area-converted.pmtiles'],
  ['an empty file', Buffer.alloc(0), 'not a PMTiles'],
  ['a cut-off file', island.subarray(0, 30_000), 'cut off'],
  ['version 2', patched(7, 2), 'version 3'],
  ['AVIF tiles', patched(99, 5), 'tile format'],
  ['Brotli tiles', patched(98, 3), 'Brotli'],
  ['a broken directory', patched(127, 0), 'damaged'],
  ['other vector layers', asset('world'), 'would be blank'],
])('%s is refused with its reason, and the pack of that name stays', async (_, bytes, reason) => {
  const source = newSource();
  await installPack(source, fileOf(island));
  await expect(installPack(source, fileOf(bytes))).rejects.toThrow(reason);
  expect(await source.list()).toMatchObject([{ name: 'area.pmtiles', size: island.length }]);
});

test('a 1 GB pack is copied in small ranges, and replaces its namesake only when whole', async () => {
  const zeros = Buffer.alloc(4 * 2 ** 20);
  const read = async (start, end) =>
    end <= island.length ? island.subarray(start, end) : zeros.subarray(0, end - start);
  const large = { name: 'area.pmtiles', size: 1e9, read };
  const source = newSource();
  await installPack(source, fileOf(island));
  const control = new AbortController();
  await expect(
    installPack(source, large, { signal: control.signal, onProgress: () => control.abort() }),
  ).rejects.toThrow('Cancelled');
  expect(await source.list()).toMatchObject([{ size: island.length }]);
  await installPack(source, large);
  expect(await source.list()).toMatchObject([{ size: 1e9 }]);
});

test('any damage to the header gives details or a reason', async () => {
  const property = fc.asyncProperty(fc.nat(126), fc.nat(255), (at, value) =>
    inspectPack(fileOf(patched(at, value))).then(
      ({ bounds }) => bounds[0] < bounds[2],
      (error) => error instanceof UserError,
    ),
  );
  await fc.assert(property, { seed: 1, numRuns: 200 });
});

test.each(Object.keys(PALETTES))('the %s style is valid and names nothing off the device', async (theme) => {
  const details = await inspectPack(fileOf(island));
  const packs = ['protomaps', 'openmaptiles', 'raster'].map((format) => ({
    ...details,
    format,
    uri: `file:///${format}`,
  }));
  const style = baseStyle(
    { worldUri: 'file:///world', glyphs: 'file:///{fontstack}/{range}.pbf', packs },
    PALETTES[theme],
  );
  for (const layer of recordLayers(PALETTES[theme])) {
    style.layers.push(layer);
    style.sources[layer.source] = { type: 'geojson', data: collection([]) };
  }
  expect(validateStyleMin(style)).toEqual([]);
  expect(JSON.stringify(style)).not.toMatch(/https?:/);
});

test('the map is blank only outside every pack and past the world layer', async () => {
  const packs = [await inspectPack(fileOf(island))];
  const at = (centre, zoom) => coverageAt(packs, { centre, zoom, width: 400, height: 600 });
  expect(at([64, -8.5], 14)).toEqual({ outside: false, blank: false, attribution: 'Varna Island is fictional' });
  expect(at([44, 33], 14)).toEqual({ outside: true, blank: true, attribution: '' });
  expect(at([44, 33], 5)).toEqual({ outside: true, blank: false, attribution: 'Natural Earth, GeoNames' });
});
