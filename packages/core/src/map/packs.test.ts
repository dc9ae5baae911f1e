import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { UserError } from '../errors';
import { baseStyle } from './base-style';
import { coverageAt } from './coverage';
import { collection } from './geojson';
import { downloadPack, importPack, unfinishedPacks } from './install';
import { inspectPack } from './packs';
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

function withMetadata(bytes) {
  const block = gzipSync(bytes);
  const pack = Buffer.concat([island, block]);
  pack.writeBigUInt64LE(BigInt(island.length), 24);
  pack.writeBigUInt64LE(BigInt(block.length), 32);
  return pack;
}

/** Keeps only the sizes, unless asked for the bytes too. */
function newSource({ withBytes = false } = {}) {
  const kept = new Set();
  const copies = new Map();
  const sizeOf = (pieces) => pieces.reduce((sum, { length }) => sum + length, 0);
  return {
    list: async () => [...kept],
    copies: async () => new Map([...copies].map(([copy, pieces]) => [copy, sizeOf(pieces)])),
    append: async (copy, piece) => void copies.set(copy, [...(copies.get(copy) ?? []), piece]),
    discard: async (copy) => void copies.delete(copy),
    async finish(copy, name) {
      const pieces = copies.get(copy);
      const bytes = withBytes && Buffer.concat(pieces);
      const file = { name, size: sizeOf(pieces), bytes, remove: async () => kept.delete(file) };
      kept.add(file);
      copies.delete(copy);
    },
  };
}

/** A server that offers one file, over a link that goes down after `link.left` bytes. */
function serving(bytes, modifiedAt) {
  const link = { left: Infinity, sent: 0 };
  async function fetch(_, { headers }) {
    const [start, last] = headers.range.match(/\d+/g).map(Number);
    if (link.sent + last - start >= link.left) throw new TypeError('fetch failed');
    link.sent += last + 1 - start;
    return new Response(bytes.subarray(start, last + 1));
  }
  const file = { name: 'Delta_2.pmtiles', size: bytes.length, modifiedAt };
  return { link, download: (source) => downloadPack(source, { fetch }, file) };
}

test.each([
  ['MBTiles', Buffer.from('SQLite format 3\0'), 'pmtiles convert area.pmtiles area-converted.pmtiles'],
  ['an empty file', Buffer.alloc(0), 'not a PMTiles'],
  ['a gzipped pack', gzipSync(island), 'Unzip it'],
  ['a zip file', Buffer.from('PK\x03\x04'), 'Unzip it'],
  ['a saved sign-in page', Buffer.from('<!doctype html>'), 'not a PMTiles'],
  ['a cut-off file', island.subarray(0, 30_000), 'cut off'],
  ['version 2', patched(7, 2), 'version 3'],
  ['AVIF tiles', patched(99, 5), 'tile format'],
  ['Brotli tiles', patched(98, 3), 'Brotli'],
  ['a broken directory', patched(127, 0), 'damaged'],
  ['metadata that inflates to 40 MB', withMetadata(`{}${' '.repeat(4e7)}`), 'damaged'],
  ['other vector layers', asset('world'), 'would be blank'],
])('%s is refused with its reason, and the pack of that name stays', async (_, bytes, reason) => {
  const source = newSource();
  await importPack(source, fileOf(island));
  await expect(importPack(source, fileOf(bytes))).rejects.toThrow(reason);
  expect(await source.list()).toMatchObject([{ name: 'area.pmtiles', size: island.length }]);
});

test.each([
  ['AREA.PMTILES', 'AREA.pmtiles'],
  ['area (1).pmtiles', 'area (1).pmtiles'],
  ['Île [v2]|50%.pmtiles', 'Île v2 50.pmtiles'],
  ['../area', 'area.pmtiles'],
])('a pack saved as %s is kept as %s', async (saved, name) => {
  const source = newSource();
  await importPack(source, fileOf(island, saved));
  expect(await source.list()).toMatchObject([{ name, size: island.length }]);
});

test('a 1 GB pack is copied in small ranges, and replaces its namesake only when whole', async () => {
  const zeros = Buffer.alloc(4 * 2 ** 20);
  const read = async (start, end) =>
    end <= island.length ? island.subarray(start, end) : zeros.subarray(0, end - start);
  const large = { name: 'area.pmtiles', size: 1e9, read };
  const source = newSource();
  await importPack(source, fileOf(island));
  const control = new AbortController();
  await expect(
    importPack(source, large, { signal: control.signal, onProgress: () => control.abort() }),
  ).rejects.toThrow('Cancelled');
  expect(await source.list()).toMatchObject([{ size: island.length }]);
  expect(await unfinishedPacks(source)).toEqual([]);
  await importPack(source, large);
  expect(await source.list()).toMatchObject([{ size: 1e9 }]);
});

test('a download that was cut off goes on where it stopped, unless the file has been replaced', async () => {
  const padded = (filler) => Buffer.concat([island, Buffer.alloc(3e6, filler)]);
  const source = newSource({ withBytes: true });
  const first = serving(padded('first'), 1);
  async function cutOff() {
    Object.assign(first.link, { left: 1e6, sent: 0 });
    await expect(first.download(source)).rejects.toThrow('cannot be reached');
    Object.assign(first.link, { left: Infinity, sent: 0 });
  }
  await cutOff();
  const [{ name, size, held }] = await unfinishedPacks(source);
  expect([name, size, held > 0, await source.list()]).toEqual(['Delta_2.pmtiles', padded('first').length, true, []]);
  await first.download(source);
  // The pack's head is read once more, to check it.
  expect(first.link.sent).toBeLessThan(size - held + 30_000);
  expect((await source.list())[0].bytes.equals(padded('first'))).toBe(true);

  await cutOff();
  await serving(padded('other'), 2).download(source);
  expect((await source.list()).map(({ bytes }) => bytes.equals(padded('other')))).toEqual([true]);
  expect(await unfinishedPacks(source)).toEqual([]);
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
