import '../platform/runtime';
import { systemClock } from '@ca/core/clock';
import { isKind } from '@ca/core/records/catalog';
import { loadSample } from '@ca/core/sample/load';
import { newDevice } from '@ca/core/testing/device';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { FeaturesContext } from '../navigation/features';
import { HOME, PANES, tabOf } from '../navigation/panes';
import { DeviceContext } from '../state/device';
import { features } from './features';
import { screens } from './screens';
import { Unlocked } from './Unlocked';

let device;
beforeAll(async () => {
  device = await newDevice({ clock: systemClock });
  await device.store.transact(loadSample);
});

/** Mounts the unlocked app on these routes, and returns what React and the app complained of. */
async function complaintsOn(...routes) {
  const errors = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderAsync(
    <FeaturesContext value={features}>
      <DeviceContext value={{ vault: device.vault, themeChoice: 'system' }}>
        <Unlocked store={device.store} initialState={{ index: routes.length - 1, routes }} onStateChange={() => {}} />
      </DeviceContext>
    </FeaturesContext>,
  );
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  expect(screen.getAllByRole('heading').length).toBeGreaterThan(0);
  await screen.unmountAsync();
  const complaints = errors.mock.calls.map((call) => call.join(' ').slice(0, 600));
  errors.mockRestore();
  return complaints;
}

const homeAt = (pane) => ({ name: HOME, state: { routes: [{ name: tabOf(pane), params: { pane } }] } });

test.each(Object.values(PANES).flatMap(Object.keys))('the %s pane mounts', async (pane) => {
  expect(await complaintsOn(homeAt(pane))).toEqual([]);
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
    expect(await complaintsOn(homeAt('assistant'), { name, params })).toEqual([]);
  }
});
