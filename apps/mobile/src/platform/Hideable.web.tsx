import { useEffect, useRef } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** Unlike `display: none`, this keeps the browser's layout of the content, so that showing it only has to paint. */
const SKIPPED = { contentVisibility: 'hidden', pointerEvents: 'none' } as ViewStyle;

export function Hideable({ hidden, style, ...view }: ViewProps & { hidden: boolean }) {
  const ref = useRef<View>(null);
  // Content that starts hidden has no layout to keep until something measures it.
  useEffect(() => void (ref.current as unknown as Element).firstElementChild?.getBoundingClientRect(), []);
  return (
    <View {...view} ref={ref} aria-hidden={hidden} style={[style, hidden && [StyleSheet.absoluteFill, SKIPPED]]} />
  );
}
