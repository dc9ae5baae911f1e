import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useNavigationState } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { Activity, memo, Suspense, useCallback, useContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { MissionCard } from '../features/mission';
import type { PaneName, TabName } from '../navigation/feature';
import { useSlot } from '../navigation/features';
import { TopScreenContext, useGo } from '../navigation/go';
import { PANES } from '../navigation/panes';
import { Hideable } from '../platform/Hideable';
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
  const names = Object.keys(PANES[tab]) as PaneName[];
  const asked = (route.params as { pane?: string } | undefined)?.pane;
  const pane = names.find((name) => name === asked) ?? (names[0] as PaneName);
  const top = useContext(TopScreenContext);
  const displaced = useWide() && top !== undefined && screens[top]?.fullWidth;
  const current = useNavigationState((state) => state.routes[state.index]?.key === route.key);
  const choose = useCallback((next: PaneName) => navigation.setParams({ pane: next }), [navigation]);

  return (
    <Hideable hidden={!current || Boolean(displaced)} style={styles.fill}>
      <SafeAreaView edges={EDGES} style={styles.fill}>
        <Activity mode={current ? 'visible' : 'hidden'}>
          <Head tab={tab} pane={pane} onChoose={choose} />
        </Activity>
        {names.map((name) => (
          <Pane key={name} name={name} shown={current && name === pane} />
        ))}
      </SafeAreaView>
    </Hideable>
  );
}

const EDGES = ['top', 'left', 'right'] as const;

/**
 * React draws a hidden pane while it has nothing else to do, and does not update it on a save, so both changing tab
 * and saving stay quick. The map is the exception: it loads only when asked for, and hiding it would restart it.
 */
const Pane = memo(function Pane({ name, shown }: { name: PaneName; shown: boolean }) {
  const Content = useSlot('panes').find(([, panes]) => name in panes)?.[1][name];
  const settled = useSettled();
  const [visited, setVisited] = useState(false);
  if (shown && !visited) setVisited(true);
  const content = useMemo(
    () => (
      <View style={styles.fill}>
        <Boundary>
          <Suspense fallback={<Spinner />}>{Content && <Content />}</Suspense>
        </Boundary>
      </View>
    ),
    [Content],
  );
  if (name === 'map') return visited ? content : null;
  if (!visited && !settled) return null;
  return <Activity mode={shown ? 'visible' : 'hidden'}>{content}</Activity>;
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
  head: { paddingHorizontal: space.l, paddingBottom: space.xs },
  header: { minHeight: 56, marginTop: space.xs, marginRight: -space.m, marginBottom: -space.xs },
});
