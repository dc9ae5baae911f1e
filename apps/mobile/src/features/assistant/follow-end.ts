import { useEffect, useRef } from 'react';
import type { NativeScrollEvent, ScrollView } from 'react-native';

/** A reader who has scrolled further up than this is left where they are. */
const NEAR_END = 80;

/** Props that keep a scroll view at its end as it grows, and take it back there when a message is sent. */
export function useFollowEnd(sent: number) {
  const ref = useRef<ScrollView>(null);
  const following = useRef(true);
  const offset = useRef(0);
  useEffect(() => {
    following.current = true;
    if (sent > 0) ref.current?.scrollToEnd({ animated: false });
  }, [sent]);
  return {
    ref,
    scrollEventThrottle: 100,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }: { nativeEvent: NativeScrollEvent }) {
      // A growing reply also leaves the end out of sight, so only a move upwards stops the following.
      if (contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END) following.current = true;
      else if (contentOffset.y < offset.current) following.current = false;
      offset.current = contentOffset.y;
    },
    onContentSizeChange: () => following.current && ref.current?.scrollToEnd({ animated: false }),
  };
}
