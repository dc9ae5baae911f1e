import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { inspectPack } from './packs';

test.each([
  ['protomaps-v4-perth', { format: 'protomaps', maxZoom: 15, attribution: '© OpenStreetMap' }],
  ['openmaptiles-wedel', { format: 'openmaptiles', attribution: '© OpenMapTiles © OpenStreetMap contributors' }],
  ['usgs-mt-whitney-webp', { format: 'raster', minZoom: 8, maxZoom: 15 }],
])('%s is recognised', async (name, details) => {
  const bytes = readFileSync(`${process.env.CA_PLANNER_CORPUS}/maps/${name}.pmtiles`);
  const read = async (start, end) => bytes.subarray(start, end);
  expect(await inspectPack({ name, size: bytes.length, read })).toMatchObject(details);
});
