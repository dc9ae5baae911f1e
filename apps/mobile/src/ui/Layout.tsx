import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'l', grow, style, ...rest }: Props) {
  return <View {...rest} style={[gaps[gap], grow && styles.grow, style]} />;
}

/** Children side by side. */
export function Inline({ gap = 's', grow, wrap, top, style, ...rest }: Props & { wrap?: boolean; top?: boolean }) {
  return (
    <View
      {...rest}
      style={[styles.row, top && styles.top, wrap && styles.wrap, gaps[gap], grow && styles.grow, style]}
    />
  );
}

const gaps = StyleSheet.create(Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])));

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
