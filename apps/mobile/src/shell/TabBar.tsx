import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Activity from 'lucide-react-native/icons/activity';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Handshake from 'lucide-react-native/icons/handshake';
import MapIcon from 'lucide-react-native/icons/map';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { memo } from 'react';
import { View } from 'react-native';
import type { TabName } from '../navigation/feature';
import { useGo } from '../navigation/go';
import { TABS } from '../navigation/panes';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { radius, space, themedStyles, useStyles, useWide } from '../ui/theme';

export const RAIL_WIDTH = 92;

const ICONS = { Engage: Handshake, Plan: ClipboardList, Map: MapIcon, Ready: Activity, Assistant: MessageSquareText };

export function TabBar({ state, insets }: BottomTabBarProps) {
  const styles = useStyles(sheets);
  const wide = useWide();
  const { top, bottom, left, right } = insets;
  const clearOfEdges = { paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <View
      role="tablist"
      aria-label="Sections"
      style={wide ? [styles.rail, { paddingTop: top + space.m }] : [styles.bar, clearOfEdges]}
    >
      {TABS.map((tab) => (
        <TabButton key={tab} tab={tab} selected={state.routes[state.index]?.name === tab} wide={wide} />
      ))}
    </View>
  );
}

const TabButton = memo(function TabButton({ tab, selected, wide }: { tab: TabName; selected: boolean; wide: boolean }) {
  const styles = useStyles(sheets);
  const go = useGo();
  const ink = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={() => go.tab(tab)}
      style={[styles.tab, !wide && styles.share]}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        <Icon glyph={ICONS[tab]} ink={ink} size={22} />
      </View>
      <Text variant="caption" ink={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {tab}
      </Text>
    </Touchable>
  );
});

const sheets = themedStyles((theme) => ({
  bar: { flexDirection: 'row', backgroundColor: theme.surface, borderTopWidth: 1, borderColor: theme.line },
  rail: {
    width: RAIL_WIDTH,
    gap: space.xs,
    backgroundColor: theme.surface,
    borderRightWidth: 1,
    borderColor: theme.line,
  },
  tab: { alignItems: 'center', gap: 2, paddingVertical: space.s },
  share: { flex: 1 },
  pill: { width: 56, height: 30, borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
  selected: { backgroundColor: theme.accentTint },
}));
