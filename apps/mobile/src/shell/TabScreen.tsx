import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useNavigationState } from '@react-navigation/native';
import Construction from 'lucide-react-native/icons/construction';
import Settings from 'lucide-react-native/icons/settings';
import { Suspense, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MissionCard } from '../features/mission';
import type { PaneName, TabName } from '../navigation/feature';
import { useSlot } from '../navigation/features';
import { OpenScreensContext, useGo } from '../navigation/go';
import { PANES } from '../navigation/panes';
import { IconButton } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Inline, Stack } from '../ui/Layout';
import { column } from '../ui/List';
import { Spinner } from '../ui/Progress';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { space, useWide } from '../ui/theme';
import { Boundary } from './Boundary';
import { screens } from './screens';

/** A tab's header and segments, above whichever pane is chosen. */
export function TabScreen({ route, navigation }: BottomTabScreenProps<ParamListBase>) {
  const tab = route.name as TabName;
  const labels = PANES[tab] as Record<PaneName, string>;
  const names = Object.keys(labels) as PaneName[];
  const asked = (route.params as { pane?: string } | undefined)?.pane;
  const pane = names.find((name) => name === asked) ?? (names[0] as PaneName);
  const Pane = useSlot('panes').find(([, panes]) => pane in panes)?.[1][pane];
  const top = useContext(OpenScreensContext).at(-1);
  const displaced = useWide() && top && screens[top.name]?.fullWidth;
  // Other tabs stay mounted; hiding them takes their controls out of the keyboard's way.
  const hidden = !useIsCurrentTab(route.key) || displaced;

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={[styles.fill, hidden && styles.hidden]}>
      <Stack gap="s" style={[styles.head, tab !== 'Map' && column]}>
        <Header tab={tab} />
        {tab === 'Plan' && <MissionCard />}
        {names.length > 1 && (
          <Segments labels={labels} value={pane} onChange={(next) => navigation.setParams({ pane: next })} />
        )}
        <Notices />
      </Stack>
      <View key={pane} style={styles.fill}>
        <Boundary>
          <Suspense fallback={<Spinner />}>
            {Pane ? (
              <Pane />
            ) : (
              <EmptyState
                icon={Construction}
                title={`${labels[pane]} is not built yet`}
                text="It is not part of this version."
              />
            )}
          </Suspense>
        </Boundary>
      </View>
    </SafeAreaView>
  );
}

const useIsCurrentTab = (key: string) => useNavigationState((state) => state.routes[state.index]?.key === key);

function Header({ tab }: { tab: TabName }) {
  const go = useGo();
  return (
    <Inline gap="none" style={styles.header}>
      <Text role="heading" aria-level={1} variant="title" grow numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {tab}
      </Text>
      {useSlot('HeaderItem').map(([name, Item]) => (
        <Item key={name} />
      ))}
      <IconButton label="Settings" icon={Settings} onPress={() => go.to('settings')} />
    </Inline>
  );
}

function Notices() {
  return useSlot('Notice').map(([name, Notice]) => <Notice key={name} />);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  head: { paddingHorizontal: space.l, paddingBottom: space.xs },
  header: { minHeight: 56, marginTop: space.xs, marginRight: -space.m, marginBottom: -space.xs },
});
