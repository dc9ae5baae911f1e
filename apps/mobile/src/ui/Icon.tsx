import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { Ink } from './Text';
import { useTheme } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle all of them. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  ink?: Ink;
  size?: number;
}

export const Icon = memo(function Icon({ glyph: Shape, ink = 'text', size = 20 }: Props) {
  return <Shape aria-hidden color={useTheme()[ink]} size={size} style={FIXED} />;
});

const FIXED = { flexShrink: 0 };
