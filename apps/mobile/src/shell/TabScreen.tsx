import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useNavigationState } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { memo, Suspense, useCallback, useContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MissionCard } from '../features/mission';
import type { PaneName, TabName } from '../navigation/feature';
import { useSlot } from '../navigation/features';
import { TopScreenContext, useGo } from '../navigation/go';
import { PANES, TABS } from '../navigation/panes';
import { Hideable } from '../platform/Hideable';
import { Sleeper } from '../state/Sleeper';
import { IconButton } from '../ui/Button';
import { Inline, Stack } from '../ui/Layout';
import { column } from '../ui/List';
import { Spinner } from '../ui/Progress';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { space, useWide } from '../ui/theme';
import { Boundary } from './Boundary';
import { screens } from './screens';
import { useSettled } from './settled';

/** A tab's header and segments, above whichever pane is chosen. */
export function TabScreen({ route, navigation }: BottomTabScreenProps<ParamListBase>) {
  const tab = route.name as TabName;
  const names = panesOf(tab);
  const asked = (route.params as { pane?: string } | undefined)?.pane;
  const pane = names.find((name) => name === asked) ?? (names[0] as PaneName);
  const top = useContext(TopScreenContext);
  const wide = useWide();
  const displaced = wide && top !== undefined && Boolean(screens[top]?.fullWidth);
  const covered = displaced || (!wide && top !== undefined);
  const current = useNavigationState((state) => state.routes[state.index]?.key === route.key);
  const choose = useCallback((next: PaneName) => navigation.setParams({ pane: next }), [navigation]);
  const content = useMemo(
    () => (
      <SafeAreaView edges={EDGES} style={styles.fill}>
        <Head tab={tab} pane={pane} onChoose={choose} />
        <View style={styles.fill}>
          {panesOf(tab).map((name) => (
            <Pane key={name} name={name} chosen={name === pane} wanted={current && name === pane} />
          ))}
        </View>
      </SafeAreaView>
    ),
    [tab, pane, choose, current],
  );

  return (
    <Hideable hidden={!current || displaced} style={styles.fill}>
      {/* A tab that is out of sight need not redraw when a screen opens or closes. */}
      <TopScreenContext value={current ? top : undefined}>
        <Sleeper asleep={!current || covered}>{content}</Sleeper>
      </TopScreenContext>
    </Hideable>
  );
}

const EDGES = ['top', 'left', 'right'] as const;
const panesOf = (tab: TabName) => Object.keys(PANES[tab]) as PaneName[];
const DRAWING_ORDER = TABS.flatMap(panesOf);

/** Hidden panes are drawn ahead, one by one, so that changing tab only uncovers one. The map loads when asked for. */
const Pane = memo(function Pane({ name, chosen, wanted }: { name: PaneName; chosen: boolean; wanted: boolean }) {
  const Content = useSlot('panes').find(([, panes]) => name in panes)?.[1][name];
  const ahead = useSettled(DRAWING_ORDER.indexOf(name)) && name !== 'map';
  const [visited, setVisited] = useState(false);
  if (wanted && !visited) setVisited(true);
  const content = useMemo(
    () => (
      <Boundary>
        <Suspense fallback={<Spinner />}>{Content && <Content />}</Suspense>
      </Boundary>
    ),
    [Content],
  );
  if (!visited && !ahead) return null;
  return (
    <Hideable hidden={!chosen} style={styles.fill}>
      <Sleeper asleep={!chosen}>{content}</Sleeper>
    </Hideable>
  );
});

const Head = memo(function Head({
  tab,
  pane,
  onChoose,
}: {
  tab: TabName;
  pane: PaneName;
  onChoose(pane: PaneName): void;
}) {
  const labels = PANES[tab] as Record<PaneName, string>;
  return (
    <Stack gap="s" style={[styles.head, tab !== 'Map' && column]}>
      <Header tab={tab} />
      {tab === 'Plan' && <MissionCard />}
      {Object.keys(labels).length > 1 && <Segments labels={labels} value={pane} onChange={onChoose} />}
      <Notices />
    </Stack>
  );
});

const Header = memo(function Header({ tab }: { tab: TabName }) {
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
});

const Notices = memo(function Notices() {
  return useSlot('Notice').map(([name, Notice]) => <Notice key={name} />);
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { paddingHorizontal: space.l, paddingBottom: space.xs },
  header: { minHeight: 56, marginTop: space.xs, marginRight: -space.m, marginBottom: -space.xs },
});
