import { type Layout, PAGE } from '@ca/core/documents/print/page';
import { useEffect, useRef, useState } from 'react';
import { FlatList, ScrollView, View } from 'react-native';
import { space } from '../../ui/theme';
import { PageView } from './PageView';

const WIDEST = 860;

interface Props {
  layout: Layout;
  zoomed: boolean;
  /** The paragraph whose page is brought into view. */
  anchor?: string;
}

/** Draws only the pages near the screen. */
export function Pages({ layout, zoomed, anchor }: Props) {
  const list = useRef<FlatList>(null);
  const [room, setRoom] = useState(0);
  const width = Math.min(room - 2 * space.l, WIDEST) * (zoomed ? 2 : 1);
  const length = (width * PAGE.height) / PAGE.width + space.l;
  const wanted = anchor === undefined ? undefined : layout.anchors.get(anchor);

  useEffect(() => {
    if (wanted !== undefined) list.current?.scrollToOffset({ offset: wanted * length, animated: false });
  }, [wanted, length]);

  return (
    // A hidden screen measures zero, which would throw away the place in the list.
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}>
      {room > 0 && (
        <ScrollView horizontal scrollEnabled={zoomed}>
          <FlatList
            ref={list}
            tabIndex={0}
            role="group"
            aria-label="Pages"
            style={{ width: Math.max(room, width + 2 * space.l) }}
            data={layout.pages}
            keyExtractor={(_, index) => String(index)}
            getItemLayout={(_, index) => ({ length, offset: length * index, index })}
            initialNumToRender={1}
            maxToRenderPerBatch={1}
            windowSize={2}
            renderItem={({ item }) => (
              <View style={{ height: length, alignItems: 'center', paddingTop: space.xs }}>
                <PageView page={item} width={width} />
              </View>
            )}
          />
        </ScrollView>
      )}
    </View>
  );
}
