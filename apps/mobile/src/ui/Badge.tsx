import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';
import { space, type Tone, toneColours, useTheme } from './theme';

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  /** Without its tint. */
  plain?: boolean;
}

/** A status in a word, so that colour is never the only sign. */
export function Badge({ label, tone = 'neutral', icon, plain }: Props) {
  const { tint } = toneColours(useTheme(), tone);
  const ink = tone === 'neutral' ? 'muted' : tone;
  return (
    <Inline gap="xs" style={!plain && [styles.badge, { backgroundColor: tint }]}>
      {icon && <Icon glyph={icon} ink={ink} size={14} />}
      <Text variant="caption" ink={ink}>
        {label}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: space.s, paddingVertical: 3, borderRadius: 6 } });
