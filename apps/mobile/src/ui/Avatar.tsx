import { View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

const HONORIFIC = /^(dr|mr|mrs|ms|prof|rev)\.?\s+/i;

function initials(name: string): string {
  const letters =
    name
      .replace(HONORIFIC, '')
      .match(/(?:^|\s)\p{L}/gu)
      ?.map((start) => start.trim()) ?? [];
  // The joiner keeps two Arabic initials from reading as a word.
  return (letters.length > 1 ? `${letters[0]}\u200c${letters.at(-1)}` : (letters[0] ?? '')).toUpperCase();
}

/** A person's initials, or an icon for anything else. */
export function Avatar({ of, large }: { of: string | Glyph; large?: boolean }) {
  const size = large ? 56 : 40;
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: useTheme().accentTint };
  return (
    <View aria-hidden style={[circle, { alignItems: 'center', justifyContent: 'center' }]}>
      {typeof of === 'string' ? (
        <Text variant={large ? 'heading' : 'label'} ink="accent" allowFontScaling={false}>
          {initials(of)}
        </Text>
      ) : (
        <Icon glyph={of} ink="accent" size={large ? 26 : 20} />
      )}
    </View>
  );
}
