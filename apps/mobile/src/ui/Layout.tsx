import { View, type ViewProps } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  grow?: boolean;
}

const spacing = (gap: Props['gap'] = 'none', grow = false) => [
  gap !== 'none' && { gap: space[gap] },
  grow && { flex: 1, minWidth: 0 },
];

/** Children one under another. */
export function Stack({ gap = 'l', grow, style, ...rest }: Props) {
  return <View {...rest} style={[spacing(gap, grow), style]} />;
}

/** Children side by side. */
export function Inline({ gap = 's', grow, wrap, top, style, ...rest }: Props & { wrap?: boolean; top?: boolean }) {
  const row = {
    flexDirection: 'row',
    alignItems: top ? 'flex-start' : 'center',
    flexWrap: wrap ? 'wrap' : 'nowrap',
  } as const;
  return <View {...rest} style={[row, spacing(gap, grow), style]} />;
}
