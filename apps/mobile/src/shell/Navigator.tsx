import {
  createNavigatorFactory,
  type ParamListBase,
  type RouteProp,
  type StackActionHelpers,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
  useNavigationBuilder,
} from '@react-navigation/native';
import {
  type NativeStackNavigationEventMap,
  type NativeStackNavigationOptions,
  NativeStackView,
} from '@react-navigation/native-stack';
import { type ComponentType, type PropsWithChildren, Suspense } from 'react';
import { View } from 'react-native';
import { OpenBesideContext, TopScreenContext } from '../navigation/go';
import { HOME } from '../navigation/panes';
import { isPhone } from '../platform/form-factor';
import { Hideable } from '../platform/Hideable';
import { Spinner } from '../ui/Progress';
import { LIST_WIDTH, themedStyles, useStyles, useWide } from '../ui/theme';
import { Boundary } from './Boundary';
import { screens } from './screens';
import { RAIL_WIDTH } from './TabBar';
import { Tabs } from './Tabs';

type State = StackNavigationState<ParamListBase>;

// From iOS 26 a swipe from anywhere goes back, which would fight panning a map.
const screenOptions = { headerShown: false, fullScreenGestureEnabled: false };

/**
 * One stack. Phones show it natively. Elsewhere the top screen sits beside the tabs when there is room,
 * and only styles change with the width, so resizing or rotating remounts nothing.
 */
function AdaptiveStack({ children }: PropsWithChildren) {
  const { state, descriptors, navigation, describe, render } = useNavigationBuilder<
    State,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(StackRouter, { children, initialRouteName: HOME, screenOptions });
  const styles = useStyles(sheets);
  const wide = useWide();
  const [, first] = state.routes;
  const top = first && state.routes.at(-1);
  const beside = wide ? (first?.params as { id?: string } | undefined)?.id : undefined;

  function styleOf(route: State['routes'][number]) {
    if (route.name !== HOME || !top || !wide) return styles.fill;
    return screens[top.name]?.fullWidth ? styles.rail : styles.list;
  }
  const isShown = (route: State['routes'][number]) => route === (top ?? route) || (wide && route.name === HOME);

  return render(
    <TopScreenContext value={top?.name}>
      <OpenBesideContext value={beside}>
        {isPhone ? (
          <NativeStackView {...{ state, descriptors, navigation, describe }} />
        ) : (
          <View style={styles.split}>
            {state.routes.map((route) => (
              <Hideable key={route.key} hidden={!isShown(route)} style={styleOf(route)}>
                {descriptors[route.key]?.render()}
              </Hideable>
            ))}
          </View>
        )}
      </OpenBesideContext>
    </TopScreenContext>,
  );
}

const Stack = createNavigatorFactory(AdaptiveStack)();

const withParamsAsProps = (Component: ComponentType<object>) =>
  function Route({ route }: { route: RouteProp<ParamListBase> }) {
    return (
      <Boundary>
        <Suspense fallback={<Spinner />}>
          <Component {...route.params} />
        </Suspense>
      </Boundary>
    );
  };

const routes = Object.entries(screens).map(([name, { component }]) => (
  <Stack.Screen key={name} name={name} component={withParamsAsProps(component)} />
));

export function Navigator() {
  return (
    <Stack.Navigator>
      <Stack.Screen name={HOME} component={Tabs} />
      {routes}
    </Stack.Navigator>
  );
}

const sheets = themedStyles((theme) => ({
  split: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1 },
  list: { width: RAIL_WIDTH + LIST_WIDTH, borderRightWidth: 1, borderColor: theme.line },
  rail: { width: RAIL_WIDTH },
}));
