import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useNavigationState } from '@react-navigation/native';
import PanelRight from 'lucide-react-native/icons/panel-right';
import { memo, Suspense, useCallback, useContext, useMemo, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { PaneName, TabName } from '../navigation/feature';
import { useSlot } from '../navigation/features';
import { TopScreenContext } from '../navigation/go';
import { PANES, TABS } from '../navigation/panes';
import { Hideable } from '../platform/Hideable';
import { Sleeper } from '../state/Sleeper';
import { EmptyState } from '../ui/EmptyState';
import { Spinner } from '../ui/Progress';
import { LIST_WIDTH, themedStyles, useStyles, useWide } from '../ui/theme';
import { Boundary } from './Boundary';
import { screens } from './screens';
import { useSettled } from './settled';
import { TabHead } from './TabHead';

/** A tab's header and segments, above whichever pane is chosen. */
export function TabScreen({ route, navigation }: BottomTabScreenProps<ParamListBase>) {
  const tab = route.name as TabName;
  const names = panesOf(tab);
  const asked = (route.params as { pane?: string } | undefined)?.pane;
  const pane = names.find((name) => name === asked) ?? (names[0] as PaneName);
  const top = useContext(TopScreenContext);
  const wide = useWide();
  const styles = useStyles(sheets);
  // Its panes are all lists, so it keeps the room for a record, and nothing jumps when one opens.
  const awaitsRecord = wide && !top && tab === 'Engage';
  const displaced = wide && top !== undefined && Boolean(screens[top]?.fullWidth);
  const covered = displaced || (!wide && top !== undefined);
  const current = useNavigationState((state) => state.routes[state.index]?.key === route.key);
  const choose = useCallback((next: PaneName) => navigation.setParams({ pane: next }), [navigation]);
  const content = useMemo(
    () => (
      <SafeAreaView edges={EDGES} style={styles.fill}>
        <TabHead tab={tab} pane={pane} onChoose={choose} />
        <View style={styles.fill}>
          {panesOf(tab).map((name) => (
            <Pane key={name} name={name} chosen={name === pane} wanted={current && name === pane} />
          ))}
        </View>
      </SafeAreaView>
    ),
    [tab, pane, choose, current, styles],
  );

  return (
    <Hideable hidden={!current || displaced} style={styles.split}>
      {/* A tab that is out of sight need not redraw when a screen opens or closes. */}
      <TopScreenContext value={current ? top : undefined}>
        <View style={awaitsRecord ? styles.list : styles.fill}>
          <Sleeper asleep={!current || covered}>{content}</Sleeper>
        </View>
      </TopScreenContext>
      {awaitsRecord && (
        <View style={styles.fill}>
          <EmptyState icon={PanelRight} title="Nothing open" text="Choose a row to read it here." />
        </View>
      )}
    </Hideable>
  );
}

const EDGES = ['top', 'left', 'right'] as const;
const panesOf = (tab: TabName) => Object.keys(PANES[tab]) as PaneName[];
const DRAWING_ORDER = TABS.flatMap(panesOf);

/** Hidden panes are drawn ahead, one by one, so that changing tab only uncovers one. The map loads when asked for. */
const Pane = memo(function Pane({ name, chosen, wanted }: { name: PaneName; chosen: boolean; wanted: boolean }) {
  const Content = useSlot('panes').find(([, panes]) => name in panes)?.[1][name];
  const styles = useStyles(sheets);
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

const sheets = themedStyles((theme) => ({
  fill: { flex: 1 },
  split: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_WIDTH, borderRightWidth: 1, borderColor: theme.line },
}));
