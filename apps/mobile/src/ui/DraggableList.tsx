import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Icon } from './Icon';
import { Inline } from './Layout';
import { FloatingAction, ListCell, type ListProps, useListLayout } from './List';
import { space, TOUCH } from './theme';

export interface DraggableListProps<Item>
  extends Pick<ListProps<Item>, 'items' | 'render' | 'header' | 'empty' | 'action'> {
  onMove(from: number, to: number): Promise<unknown>;
}

export function DraggableList<Item extends { id: string }>({
  items,
  render,
  header,
  action,
  onMove,
}: DraggableListProps<Item>) {
  // Holds a dropped row in place until the move is saved, or has failed.
  const [dropped, setDropped] = useState<Item[]>();
  return (
    <GestureHandlerRootView style={styles.fill}>
      <DraggableFlatList
        {...useListLayout(action)}
        data={dropped ?? (items as Item[])}
        keyExtractor={(item) => item.id}
        containerStyle={styles.fill}
        // Without a distance, the drag gesture would also swallow scrolling.
        activationDistance={8}
        ListHeaderComponent={header}
        onDragEnd={({ data, from, to }) => {
          setDropped(data);
          void onMove(from, to).finally(() => setDropped(undefined));
        }}
        renderItem={({ item, getIndex, drag, isActive }) => (
          <View style={isActive && styles.lifted}>
            <ListCell first={getIndex() === 0} last={getIndex() === items.length - 1}>
              <Inline gap="none">
                {/* Hidden from screen readers and keyboards, which reorder through the row's menu. */}
                <Pressable
                  testID="drag-handle"
                  aria-hidden
                  tabIndex={-1}
                  onPressIn={drag}
                  style={[styles.handle, noBrowserPan]}
                >
                  <Icon glyph={GripVertical} ink="muted" />
                </Pressable>
                <View style={styles.fill}>{render(item)}</View>
              </Inline>
            </ListCell>
          </View>
        )}
      />
      {action && <FloatingAction {...action} />}
    </GestureHandlerRootView>
  );
}

const noBrowserPan = { touchAction: 'none' } as ViewStyle;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  handle: {
    width: TOUCH,
    marginRight: -space.m,
    zIndex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  lifted: { boxShadow: '0 6px 16px #00000040' },
});
