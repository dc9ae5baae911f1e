import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** Unlike `display: none`, this keeps the browser's layout of the content, so that showing it only has to paint. */
const SKIPPED = { contentVisibility: 'hidden', zIndex: -1 } as ViewStyle;

/** The tab navigator switches this inherited property, which would restyle every element inside. */
const steady = StyleSheet.create({ pointers: { pointerEvents: 'auto' } });

export function Hideable({ hidden, style, ...view }: ViewProps & { hidden: boolean }) {
  const ref = useRef<View>(null);
  const [startedHidden] = useState(hidden);
  useEffect(() => {
    // Such content has no layout to keep until something measures it.
    if (startedHidden) (ref.current as unknown as Element).firstElementChild?.getBoundingClientRect();
  }, [startedHidden]);
  return (
    <View
      {...view}
      ref={ref}
      aria-hidden={hidden}
      style={[style, steady.pointers, hidden && [StyleSheet.absoluteFill, SKIPPED]]}
    />
  );
}
