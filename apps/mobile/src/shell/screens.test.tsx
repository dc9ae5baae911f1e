import '../platform/runtime';
import { FONT } from '@ca/core/map/base-style';
import { isKind } from '@ca/core/records/catalog';
import * as MapLibre from '@maplibre/maplibre-react-native';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { SLOW } from '../../test/phone';
import { ALL_PANES, complaintsOn, device, homeAt } from '../../test/unlocked';
import { screens } from './screens';

test.each(ALL_PANES)('the %s pane mounts', async (pane) => {
  expect(await complaintsOn([homeAt(pane)])).toEqual([]);
});

test('the map unpacks its files and is given only addresses on the phone', async () => {
  async function layOut() {
    const layout = { x: 0, y: 0, width: 390, height: 600 };
    // The map's code arrives lazily, and its frame with it.
    return waitFor(async () => {
      for (const spinner of screen.queryAllByLabelText('Loading the map'))
        await fireEventAsync(spinner, 'layout', { nativeEvent: { layout } });
      return screen.UNSAFE_getByType(MapLibre.Map);
    }, SLOW);
  }
  const complaints = await complaintsOn([homeAt('map')], async () => {
    const { glyphs, sources } = (await layOut()).props.mapStyle;
    expect(sources.world.url).toMatch(/^pmtiles:\/\/file:\/\/\//);
    const block = (range) => new File(glyphs.replace('{fontstack}', FONT).replace('{range}', range));
    expect(block('0-255').size).toBeGreaterThan(0);
    expect(block('65280-65535').exists).toBe(true);
  });
  expect(complaints).toEqual([]);
});

/** The sample record that a screen is named after, or that its address starts with. */
function sampleFor(name, path) {
  const kinds = [name, name.replace(/^edit(.)/, (_, letter) => letter.toLowerCase()), path.split(/s?\//)[0]];
  return kinds.filter(isKind).flatMap((kind) => device.store.list(kind))[0];
}

test.each(Object.entries(screens))('the %s screen mounts, with its record and without', async (name, { path }) => {
  const unknown = Object.fromEntries([...path.matchAll(/:(\w+)(?![\w?])/g)].map(([, param]) => [param, 'unknown']));
  const record = sampleFor(name, path);
  for (const params of [unknown, ...(record ? [{ ...unknown, id: record.id }] : [])]) {
    expect(await complaintsOn([homeAt('assistant'), { name, params }])).toEqual([]);
  }
});
