import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

/** Unlike `display: none`, this keeps the browser's layout of the content, so that showing it again costs nothing. */
const SKIPPED = { contentVisibility: 'hidden', pointerEvents: 'none' } as ViewStyle;

export function Hideable({ hidden, style, ...view }: ViewProps & { hidden: boolean }) {
  return <View {...view} aria-hidden={hidden} style={[style, hidden && [StyleSheet.absoluteFill, SKIPPED]]} />;
}
