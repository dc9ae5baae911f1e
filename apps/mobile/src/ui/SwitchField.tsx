import { View } from 'react-native';
import type { FieldProps } from './Field';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { radius, space, TOUCH, themedStyles, useStyles } from './theme';

/** The whole row is the switch, since the knob alone is too small for a thumb. */
export function SwitchField({
  label,
  hint,
  value = false,
  onChange,
  disabled,
}: Omit<FieldProps<boolean | undefined>, 'onChange'> & { onChange(value: boolean): void; disabled?: boolean }) {
  const styles = useStyles(sheets);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack gap="none" grow>
        <Text>{label}</Text>
        {hint && (
          <Text variant="small" ink="muted">
            {hint}
          </Text>
        )}
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.knob, value && styles.knobOn]} />
      </View>
    </Touchable>
  );
}

const sheets = themedStyles((theme) => ({
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: space.m },
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: theme.edge },
  trackOn: { backgroundColor: theme.accent, alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: theme.surface },
  knobOn: { backgroundColor: theme.onAccent },
}));
