import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { radius, space, type Tone, toneColours, useTheme } from '../../ui/theme';

interface Props {
  label: string;
  tone: Exclude<Tone, 'neutral'>;
  detail?: string;
  /** Makes it large enough to hit in gloves, without looking. */
  icon?: Glyph;
  chosen?: boolean;
  onPress(): void;
}

/** One of a row of answers that share the footer's width. */
export function AnswerButton({ label, tone, detail, icon, chosen, onPress }: Props) {
  const { ink, tint } = toneColours(useTheme(), tone);
  return (
    <Touchable
      aria-label={detail ? `${label}, next in ${detail}` : label}
      onPress={() => onPress()}
      style={[styles.button, icon && styles.large, { backgroundColor: tint, borderColor: chosen ? ink : tint }]}
    >
      {icon && <Icon glyph={icon} ink={tone} size={32} />}
      <Text variant={icon ? 'heading' : 'strong'} ink={tone} centred>
        {label}
      </Text>
      {detail && (
        <Text variant="caption" ink={tone} centred>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 60,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.m,
    borderWidth: 2,
  },
  large: { minHeight: 104, gap: space.xs, borderRadius: radius.l },
});
