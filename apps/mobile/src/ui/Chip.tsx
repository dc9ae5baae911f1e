import { View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { space, TOUCH, themedStyles, useStyles } from './theme';

interface Props extends Pick<TouchableProps, 'role' | 'disabled'> {
  label: string;
  name?: string;
  selected?: boolean;
  icon?: Glyph;
  trailingIcon?: Glyph;
  onPress(): void;
}

/** A pill to tap: a filter, a choice, or something attached. With role radio or checkbox it reports `selected`. */
export function Chip({ label, name, selected = false, icon, trailingIcon, role = 'button', disabled, onPress }: Props) {
  const styles = useStyles(sheets);
  const ink = selected ? 'accent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={name ?? label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon glyph={icon} ink={ink} size={16} />}
        <Text variant="label" ink={ink} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} ink={ink} size={16} />}
      </View>
    </Touchable>
  );
}

/** A wrapping row of chips. Their touch targets already space the lines. */
export function Chips({ radioGroup, children }: React.PropsWithChildren<{ radioGroup?: string }>) {
  return (
    <View role={radioGroup ? 'radiogroup' : undefined} aria-label={radioGroup} style={useStyles(sheets).row}>
      {children}
    </View>
  );
}

interface RadioChipsProps<Key extends string> {
  /** For screen readers only. */
  label: string;
  options: Record<Key, string>;
  value: Key | null | undefined;
  disabled?: boolean;
  onChange(value: NoInfer<Key>): void;
}

export function RadioChips<Key extends string>({ label, options, value, disabled, onChange }: RadioChipsProps<Key>) {
  return (
    <Chips radioGroup={label}>
      {(Object.keys(options) as Key[]).map((key) => (
        <Chip
          key={key}
          role="radio"
          label={options[key]}
          selected={key === value}
          disabled={disabled}
          onPress={() => onChange(key)}
        />
      ))}
    </Chips>
  );
}

const sheets = themedStyles((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.s },
  target: { minHeight: TOUCH, maxWidth: '100%', paddingVertical: space.xs, justifyContent: 'center' },
  pill: {
    minHeight: 40,
    minWidth: TOUCH,
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: theme.line,
    backgroundColor: theme.surface,
  },
  selected: { backgroundColor: theme.accentTint, borderColor: theme.accent },
  label: { flexShrink: 1 },
}));
