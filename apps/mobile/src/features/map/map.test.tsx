import { readFileSync } from 'node:fs';
import '../../platform/runtime';
import { importPack } from '@ca/core/map/install';
import { PALETTES } from '@ca/core/map/palette';
import { recordLayers } from '@ca/core/map/record-layers';
import * as MapLibre from '@maplibre/maplibre-react-native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { MapView } from '../../platform/MapView';
import { eraseMapPacks, tileSource } from '../../platform/map-packs';

test('a phone keeps a pack once it is whole, reads it in ranges, and erases it on a wipe', async () => {
  const bytes = new Uint8Array(readFileSync(`${__dirname}/assets/island.pmtiles`));
  await importPack(tileSource, {
    name: 'Delta.pmtiles',
    size: bytes.length,
    read: async (start, end) => bytes.slice(start, end),
  });
  await tileSource.append('1_2_Île (2).pmtiles', bytes.slice(0, 100), 0);
  await tileSource.append('1_2_Île (2).pmtiles', bytes.slice(100, 300), 100);
  expect([...(await tileSource.copies())]).toEqual([['1_2_Île (2).pmtiles', 300]]);

  const kept = await tileSource.list();
  expect(kept).toMatchObject([{ name: 'Delta.pmtiles', size: bytes.length }]);
  expect([...(await kept[0].read(200, 210))]).toEqual([...bytes.slice(200, 210)]);
  await eraseMapPacks();
  expect([...(await tileSource.list()), ...(await tileSource.copies())]).toEqual([]);
});

test('the native map gets the shared layers in order, and reports presses and its camera', () => {
  const layers = recordLayers(PALETTES.day);
  const data = Object.fromEntries(layers.map(({ source }) => [source, { type: 'FeatureCollection', features: [] }]));
  const on = { onLongPress: jest.fn(), onSettle: jest.fn() };
  render(<MapView {...{ layers, data }} style={{}} camera={{ centre: [0, 0], zoom: 1 }} {...on} />);
  expect(screen.UNSAFE_getAllByType(MapLibre.Layer).map(({ props }) => props.id)).toEqual(layers.map(({ id }) => id));

  const map = screen.UNSAFE_getByType(MapLibre.Map);
  fireEvent(map, 'longPress', { nativeEvent: { lngLat: [44, 33] } });
  fireEvent(map, 'regionDidChange', { nativeEvent: { center: [45, 34], zoom: 9 } });
  expect(on.onLongPress).toHaveBeenCalledWith([44, 33]);
  expect(on.onSettle).toHaveBeenCalledWith({ centre: [45, 34], zoom: 9 });
});
