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
import { type ComponentType, type PropsWithChildren, Suspense, useMemo } from 'react';
import { View } from 'react-native';
import { OpenScreensContext } from '../navigation/go';
import { HOME } from '../navigation/panes';
import { isPhone } from '../platform/form-factor';
import { Spinner } from '../ui/Progress';
import { themedStyles, useStyles, useWide } from '../ui/theme';
import { Boundary } from './Boundary';
import { screens } from './screens';
import { RAIL_WIDTH } from './TabBar';
import { Tabs } from './Tabs';

type State = StackNavigationState<ParamListBase>;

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
  >(StackRouter, { children, initialRouteName: HOME, screenOptions: { headerShown: false } });
  const styles = useStyles(sheets);
  const wide = useWide();
  const open = useMemo(() => state.routes.slice(1), [state.routes]);
  const top = open.at(-1);

  function styleOf(route: State['routes'][number]) {
    if (route.name !== HOME) return route === top ? styles.detail : styles.hidden;
    if (!top) return styles.alone;
    if (!wide) return styles.hidden;
    return screens[top.name]?.fullWidth ? styles.rail : styles.list;
  }

  return render(
    <OpenScreensContext value={open}>
      {isPhone ? (
        <NativeStackView {...{ state, descriptors, navigation, describe }} />
      ) : (
        <View style={styles.split}>
          {state.routes.map((route) => (
            <View key={route.key} style={styleOf(route)}>
              {descriptors[route.key]?.render()}
            </View>
          ))}
        </View>
      )}
    </OpenScreensContext>,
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
  alone: { flex: 1 },
  list: { width: RAIL_WIDTH + 420, borderRightWidth: 1, borderColor: theme.line },
  rail: { width: RAIL_WIDTH },
  detail: { flex: 1 },
  hidden: { display: 'none' },
}));
