import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Inline } from './Layout';
import type { MainAction } from './List';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, space, TOUCH, type Tone, toneColours, useTheme } from './theme';

interface Props {
  /** Nothing is drawn without one, so an optional error can be passed straight in. */
  text: string | null | undefined;
  tone?: Exclude<Tone, 'neutral'>;
  icon?: Glyph;
  action?: MainAction;
}

export function Banner({ text, tone = 'info', icon, action }: Props) {
  const { tint } = toneColours(useTheme(), tone);
  if (!text) return null;
  const urgent = tone === 'danger';
  return (
    <Inline role={urgent ? 'alert' : 'status'} style={[styles.banner, { backgroundColor: tint }]}>
      <Icon glyph={icon ?? (urgent || tone === 'warning' ? CircleAlert : Info)} ink={tone} size={18} />
      <Text variant="small" ink={tone} grow style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable aria-label={action.name ?? action.label} onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" ink={tone} style={styles.link}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.m, borderRadius: radius.m },
  text: { paddingVertical: space.m },
  action: { minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center', alignItems: 'center' },
  link: { textDecorationLine: 'underline' },
});
