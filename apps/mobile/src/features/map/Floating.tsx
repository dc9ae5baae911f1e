import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, useStyles } from '../../ui/theme';

/** A surface for controls that lie on the map. */
export function Floating({ row, children }: PropsWithChildren<{ row?: boolean }>) {
  const styles = useStyles(sheets);
  return <View style={[styles.surface, row && styles.row]}>{children}</View>;
}

const sheets = themedStyles((theme) => ({
  surface: {
    backgroundColor: theme.surface,
    borderRadius: radius.m,
    borderWidth: 1,
    borderColor: theme.line,
    boxShadow: '0 1px 6px #00000026',
    flexShrink: 1,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
}));
