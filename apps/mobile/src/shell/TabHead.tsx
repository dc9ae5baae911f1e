import Settings from 'lucide-react-native/icons/settings';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { MissionCard } from '../features/mission';
import type { PaneName, TabName } from '../navigation/feature';
import { useSlot } from '../navigation/features';
import { useGo } from '../navigation/go';
import { PANES } from '../navigation/panes';
import { IconButton } from '../ui/Button';
import { Inline, Stack } from '../ui/Layout';
import { column } from '../ui/List';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';

interface Props {
  tab: TabName;
  pane: PaneName;
  onChoose(pane: PaneName): void;
}

/** A tab's title, header buttons, segments and notices. */
export const TabHead = memo(function TabHead({ tab, pane, onChoose }: Props) {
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
  head: { paddingHorizontal: space.l, paddingBottom: space.xs },
  header: { minHeight: 56, marginTop: space.xs, marginRight: -space.m, marginBottom: -space.xs },
});
