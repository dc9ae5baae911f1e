import {
  getStateFromPath,
  type InitialState,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import type { PaneName } from '../navigation/feature';
import { HOME, TABS, tabOf } from '../navigation/panes';
import { screens } from './screens';
import type { Start } from './session';

const homeAt = (pane: PaneName) => ({ name: HOME, state: { routes: [{ name: tabOf(pane), params: { pane } }] } });

/** A screen, with its own list under it so that Back has somewhere to go. */
function stackFor(route: { name: string; params?: object }) {
  const screen = screens[route.name];
  return screen && { index: 1, routes: [homeAt(screen.pane), route] };
}

export const startState = (start: Start): InitialState =>
  stackFor({ name: start }) ?? { routes: [homeAt('engagements')] };

export const linking: LinkingOptions<{ [HOME]: NavigatorScreenParams<ParamListBase> }> = {
  prefixes: ['caplanner://'],
  config: {
    screens: {
      [HOME]: { screens: Object.fromEntries(TABS.map((tab) => [tab, `${tab.toLowerCase()}/:pane?`])) },
      ...Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path])),
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const [route] = state?.routes ?? [];
    return (route && stackFor(route)) ?? state;
  },
};
