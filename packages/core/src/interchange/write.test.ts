import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { expect, onTestFinished, test } from 'vitest';
import { runAtOnce } from '../steps';
import { itemsOf, readSource } from './read';
import { WRITERS } from './write';

const ring = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));
const item = (name, shape, coords, holes = []) => ({
  name,
  geometry: { shape, coords: ring(coords), holes },
  details: { notes: 'a <b> c\nd' },
});
const ITEMS = [
  item('=École & نادية', 'point', '-44.5,33.25'),
  item('Route', 'line', '1,2 3,4'),
  item('Camp', 'polygon', '0,0 4,0 4,4 0,4', [ring('1,1 1,2 2,2')]),
];
const write = (format, items = ITEMS) => runAtOnce(WRITERS[format](items, 'Test', Date.parse('2027-01-06')));
const readBack = async (bytes) => runAtOnce(itemsOf(await readSource(bytes)));

test.each(['kml', 'geojson', 'csv'])('GDAL reads %s with longitude first', (format) => {
  const folder = mkdtempSync(join(tmpdir(), 'export-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, `layers.${format}`);
  writeFileSync(path, write(format));
  const report = execFileSync('ogrinfo', ['-ro', '-al', path], { encoding: 'utf8' });
  for (const expected of [
    'Feature Count: 3',
    '=École & نادية',
    'POINT (-44.5 33.25)',
    'LINESTRING (1 2,3 4)',
    'POLYGON ((0 0,4 0,4 4,0 4,0 0),(1 1,1 2,2 2,1 1))',
  ]) {
    expect(report).toContain(expected);
  }
});

test.each(['kml', 'geojson', 'csv'])('%s reads back the same', async (format) => {
  expect(await readBack(write(format))).toMatchObject(ITEMS);
});

test('a data package lists neutral events that ATAK can recognise', () => {
  const files = Object.entries(unzipSync(write('atak'))).map(([path, bytes]) => [
    path,
    new TextDecoder().decode(bytes),
  ]);
  const [[manifestPath, manifest], ...events] = files;
  expect([manifestPath, events.length]).toEqual(['MANIFEST/manifest.xml', 3]);
  for (const [path, xml] of events) {
    expect(manifest).toContain(`zipEntry="${path}"`);
    // ATAK looks no further than this for the mark of an event.
    expect(xml.slice(0, 256)).toContain('<point');
  }
  expect(events.map(([, xml]) => /type="(.*?)"/.exec(xml)[1])).toEqual(['a-n-G', 'u-d-f', 'u-d-f']);
});

test('any name and position survive Cursor-on-Target', () => {
  const degrees = (limit) => fc.integer({ min: 1, max: limit * 1e7 }).map((n) => n / 1e7);
  const survives = fc.asyncProperty(fc.string(), degrees(180), degrees(90), async (text, lon, lat) => {
    const items = [item(text.trim(), 'point', `${-lon},${lat}`), item('Area', 'polygon', `0,0 ${lon},0 0,${lat}`)];
    expect(await readBack(write('atak', items))).toMatchObject(items);
  });
  return fc.assert(survives, { seed: 4 });
});
