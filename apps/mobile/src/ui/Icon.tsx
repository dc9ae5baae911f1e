import type { LucideIcon } from 'lucide-react-native';
import type { Ink } from './Text';
import { useTheme } from './theme';

/** Import each from `lucide-react-native/icons/<name>`: the package's index would bundle all of them. */
export type Glyph = LucideIcon;

export function Icon({ glyph: Shape, ink = 'text', size = 20 }: { glyph: Glyph; ink?: Ink; size?: number }) {
  return <Shape aria-hidden color={useTheme()[ink]} size={size} style={FIXED} />;
}

const FIXED = { flexShrink: 0 };
