import '../src/platform/runtime';
import { systemClock } from '@ca/core/clock';
import { loadSample } from '@ca/core/sample/load';
import { newDevice } from '@ca/core/testing/device';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { FeaturesContext } from '../src/navigation/features';
import { HOME, PANES, tabOf } from '../src/navigation/panes';
import { features } from '../src/shell/features';
import { Unlocked } from '../src/shell/Unlocked';
import { DeviceContext } from '../src/state/device';

/** It holds the sample deployment. */
export let device;
beforeAll(async () => {
  device = await newDevice({ clock: systemClock });
  await device.store.transact(loadSample);
});

/** A browser shows text wherever it is. A phone drops any that is not inside a `Text`. */
const strayText = () =>
  screen.UNSAFE_root.findAll(({ type }) => type === 'View').flatMap(({ children }) =>
    children.filter((child) => typeof child === 'string'),
  );

/** Mounts the unlocked app on these routes, and returns what React and the app complained of. */
export async function complaintsOn(routes, andThen) {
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
  await andThen?.();
  expect(strayText()).toEqual([]);
  await screen.unmountAsync();
  const complaints = errors.mock.calls.map((call) => call.join(' ').slice(0, 600));
  errors.mockRestore();
  return complaints;
}

export const homeAt = (pane) => ({ name: HOME, state: { routes: [{ name: tabOf(pane), params: { pane } }] } });

export const ALL_PANES = Object.values(PANES).flatMap(Object.keys);
