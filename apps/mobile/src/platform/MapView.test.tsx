import { PALETTES } from '@ca/core/map/palette';
import { recordLayers } from '@ca/core/map/record-layers';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { MapView } from './MapView';

// MapLibre's own components, over stand-ins for its native modules.
jest.mock('@maplibre/maplibre-react-native', () => {
  const { NativeModules } = require('react-native');
  const names =
    'Log TransformRequest Network Location StaticMap Offline Images MapView VectorSource GeoJSONSource Camera';
  for (const name of names.split(' '))
    NativeModules[`MLRN${name}Module`] = { onLog: () => ({ remove() {} }), setStop: jest.fn() };
  jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);
  return jest.requireActual('@maplibre/maplibre-react-native');
});

const layers = recordLayers(PALETTES.day);
const data = Object.fromEntries(layers.map(({ source }) => [source, { type: 'FeatureCollection', features: [] }]));
const start = { centre: [44, 33], zoom: 5 };
const onSettle = jest.fn();
const mapIn = (style, camera = start) => <MapView {...{ style, camera, layers, data, onSettle }} />;

const natives = (name) => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && name.test(type));
const nativeMap = () => natives(/^MLRN\w*MapView$/)[0];
const layOut = () => fireEvent(natives(/^View$/)[0], 'layout');
const sentTo = () => NativeModules.MLRNCameraModule.setStop.mock.lastCall[1];

test('MapLibre accepts every layer, in order', () => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  render(mapIn({ name: 'day' }));
  layOut();
  const given = natives(/^MLRNLayer$/).map(({ props }) => [props.id, Object.keys(props.reactStyle).length]);
  expect(given).toEqual(layers.map(({ id, paint, layout }) => [id, Object.keys({ ...paint, ...layout }).length]));
  for (const spy of complaints) expect(spy).not.toHaveBeenCalled();
});

test('a change of style makes a new map, where the user left the old one', () => {
  render(mapIn({ name: 'day' }));
  layOut();
  const day = nativeMap();
  fireEvent(day, 'regionDidChange', { nativeEvent: { center: [0, 0], zoom: 0 } });
  expect(onSettle).not.toHaveBeenCalled();
  fireEvent(day, 'didFinishLoadingStyle');
  fireEvent(day, 'regionDidChange', { nativeEvent: { center: [45, 34], zoom: 9 } });

  const night = { name: 'night' };
  screen.rerender(mapIn(night));
  expect(nativeMap()).toBeUndefined();
  layOut();
  fireEvent(nativeMap(), 'didFinishLoadingStyle');
  expect(sentTo()).toMatchObject({ center: [45, 34], zoom: 9 });

  screen.rerender(mapIn(night, { centre: [1, 2], zoom: 3 }));
  expect(sentTo()).toMatchObject({ center: [1, 2], zoom: 3 });
});
