import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { formatMgrs } from '../geo/mgrs';
import { loadSample } from '../sample/load';
import { conditionOf } from '../sites/reading';
import { gridFor } from './grid';
import { pinColourOf } from './legend';
import { ownPlaceSearch } from './own-places';
import { PinIndex } from './pins';
import { describeShape, extentOf, shapesAt } from './shapes';
import { cameraFor, project, unproject } from './viewport';

const SIZE = { width: 400, height: 600 };
const view = (centre, zoom) => ({ centre, zoom, ...SIZE });
const polygon = (coords, holes = []) => ({ kind: 'overlay', shape: 'polygon', coords, holes });
const square = (lon, lat, side) => [
  [lon, lat],
  [lon + side, lat],
  [lon + side, lat + side],
  [lon, lat + side],
];

test('a pixel and its position convert both ways, across the antimeridian too', () => {
  const viewport = view([179.999, 60], 12);
  const [lon, lat] = unproject(viewport, [390, 20]);
  expect(project(viewport, [lon - 360, lat]).map(Math.round)).toEqual([390, 20]);
});

test('shapes are measured, without their holes, and a crossed one gets no area', () => {
  // A tenth of a degree at the equator is 11.12 km.
  expect(describeShape(polygon(square(0, 0, 0.1)))).toBe('4 points · 124 km² · 44.5 km around');
  expect(describeShape(polygon(square(0, 0, 0.1), [square(0.01, 0.01, 0.05)]))).toContain('92.7 km²');
  expect(
    describeShape(
      polygon([
        [0, 0],
        [1, 1],
        [1, 0],
        [0, 1],
      ]),
    ),
  ).toContain('edges cross');
  const fiji = polygon([
    [179.95, 0],
    [-179.95, 0],
    [-179.95, 0.1],
    [179.95, 0.1],
  ]);
  expect(describeShape(fiji)).toContain('124 km²');
  expect(cameraFor(extentOf([fiji]), SIZE).zoom).toBeGreaterThan(10);
});

test('a tap finds an outline, or the smallest polygon round it that fits on screen', () => {
  const [area, camp] = [polygon(square(-1, -1, 2)), polygon(square(0, 0, 0.02))];
  expect(shapesAt([area, camp], view([0, 0], 12), [0.01, 0.01])).toEqual([camp]);
  expect(shapesAt([area, camp], view([0, 0], 12), [-0.01, -0.01])).toEqual([]);
  expect(shapesAt([area, camp], view([1, 0], 12), [1.001, 0])).toEqual([area]);
});

test('a cluster zooms in, and pins on one spot are listed', async () => {
  const { store } = await newDevice();
  const positions = [[44, 33], [44, 33], [44.01, 33], null];
  await store.transact((tx) => positions.map((position) => tx.create('contact', { name: 'Amal', position })));
  const index = new PinIndex(store, store.list('contact'));
  expect(index.pinsFor(view([44, 33], 5)).features).toMatchObject([{ properties: { count: 3 } }]);
  const { camera } = index.hit(view([44, 33], 5), [44, 33]);
  expect(index.hit({ ...camera, ...SIZE }, [44, 33]).records).toHaveLength(2);
  expect(index.recordsIn(view([44, 33], 5))).toHaveLength(3);
});

test('a site keeps its colour under other pins, but not beside another site', async () => {
  const { store } = await newDevice();
  await store.transact(loadSample);
  const [site, other] = store.list('site');
  const { position } = site;
  const finding = { ...store.list('finding')[0], position };
  const pinOf = (...records) => new PinIndex(store, records).pinsFor(view(position, 12)).features[0].properties;
  expect(pinOf(finding, site, finding)).toEqual({ count: 3, mark: '3', colour: pinOf(site).colour });
  expect(pinOf(site, { ...other, position })).toEqual({ count: 2, mark: '2' });
});

test('pins follow an edit and a move, whether or not the clusters are made again', async () => {
  const { store } = await newDevice();
  const id = await store.transact((tx) => tx.create('contact', { name: 'Amal', position: [44, 33] }));
  let index = new PinIndex(store, store.list('contact'));
  async function pinsAfter(changes) {
    await store.transact((tx) => tx.update('contact', id, changes));
    index = new PinIndex(store, store.list('contact'), index);
    const { features } = index.pinsFor(view([44, 33], 5));
    return features.map(({ properties, geometry }) => [properties.label, ...geometry.coordinates.map(Math.round)]);
  }
  expect(await pinsAfter({ name: 'Basil' })).toEqual([['Basil', 44, 33]]);
  expect(await pinsAfter({ position: [45, 33] })).toEqual([['Basil', 45, 33]]);
  expect(await pinsAfter({ position: null })).toEqual([]);
});

test('a promise is pinned where its contact is', async () => {
  const { store } = await newDevice();
  await store.transact(loadSample);
  const promise = store.list('promise').find(({ contactId }) => store.get('contact', contactId)?.position);
  const { position } = store.get('contact', promise.contactId);
  const index = new PinIndex(store, [{ ...promise, engagementId: null }]);
  expect(index.hit(view(position, 15), position).records).toMatchObject([{ id: promise.id }]);
});

test('the user’s own places are found by name, each once', async () => {
  const { store } = await newDevice();
  await store.transact((tx) => {
    tx.create('overlay', { shape: 'point', coords: [[44, 33]], label: 'Écluse Nord' });
    tx.create('contact', { name: 'Amal', place: 'Ecluse nord', position: [44, 33] });
    tx.create('contact', { name: 'Basil', place: 'North market', position: [45, 33] });
    tx.create('contact', { name: 'Dana', place: 'North gate' });
  });
  const found = (typed) => ownPlaceSearch(store)(typed, 5).map(({ title, detail }) => `${title}: ${detail}`);
  expect(found('nor')).toEqual(['Écluse Nord: Overlay', 'North market: Contact · Basil']);
  expect([found('nord ecl').length, found('ord'), found(' ')]).toEqual([1, [], []]);
});

test('sites have one colour for each condition', async () => {
  const { store } = await newDevice();
  await store.transact(loadSample);
  const distinct = (of) => new Set(store.list('site').map(of)).size;
  expect(distinct((site) => pinColourOf(store, site))).toBeGreaterThan(1);
  expect(distinct((site) => pinColourOf(store, site))).toBe(distinct(({ id }) => conditionOf(store, id)));
});

test.each([
  [44.4, 33.3],
  [48, 33],
  [3, 60],
  [21, 78],
  [180, -17],
  [30, 0],
])('grid lines near %d, %d lie on the kilometres that they name', (lon, lat) => {
  const lines = gridFor(view([lon, lat], 12)).features.filter(({ properties }) => properties.label);
  expect(lines.length).toBeGreaterThan(4);
  for (const { geometry, properties } of lines) {
    const [[x0, y0], [x1, y1]] = geometry.coordinates;
    const metres = formatMgrs([(x0 + x1) / 2, (y0 + y1) / 2])
      .split(' ')
      .slice(2);
    expect(metres.map((digits) => (Math.round(digits / 10) * 10) % 100_000)).toContain(properties.label * 1000);
  }
});

test('a grid can be drawn for any view', () => {
  const within = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const near = (limit) => fc.oneof(within(limit), fc.integer({ min: -limit, max: limit }));
  const property = fc.property(near(180), near(85), fc.integer({ min: 0, max: 38 }), (lon, lat, halves) =>
    gridFor(view([lon, lat], halves / 2)).features.every(({ geometry }) =>
      geometry.coordinates.flat().every(Number.isFinite),
    ),
  );
  fc.assert(property, { seed: 1, numRuns: 400 });
});
