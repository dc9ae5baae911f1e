import { ActivityIndicator } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { type Ink, Text } from './Text';
import { Touchable } from './Touchable';
import { radius, space, TOUCH, themedStyles, useStyles, useTheme } from './theme';

const INKS = { primary: 'onAccent', secondary: 'text', quiet: 'accent', danger: 'danger' } satisfies Record<
  string,
  Ink
>;

interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof INKS;
  icon?: Glyph;
  /** A fuller name for screen readers, when the label alone would be ambiguous. */
  name?: string;
  disabled?: boolean;
  busy?: boolean;
  grow?: boolean;
}

export function Button({ label, onPress, kind = 'secondary', icon, name, disabled, busy, grow }: ButtonProps) {
  const styles = useStyles(sheets);
  const theme = useTheme();
  const ink = INKS[kind];
  return (
    <Touchable
      aria-label={name ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], grow && styles.grow]}
    >
      {busy ? <ActivityIndicator aria-hidden color={theme[ink]} /> : icon && <Icon glyph={icon} ink={ink} size={18} />}
      <Text variant={kind === 'primary' ? 'strong' : 'label'} ink={ink} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> {
  icon: Glyph;
  ink?: Ink;
}

export function IconButton({ label, icon, ink, onPress, disabled }: IconButtonProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={useStyles(sheets).icon}>
      <Icon glyph={icon} ink={ink} size={22} />
    </Touchable>
  );
}

const sheets = themedStyles((theme) => ({
  button: {
    minHeight: TOUCH,
    maxWidth: '100%',
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.m,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  primary: { backgroundColor: theme.accent, minHeight: 52, paddingHorizontal: 20, borderRadius: 14 },
  secondary: { backgroundColor: theme.surface, borderWidth: 1, borderColor: theme.line },
  quiet: { paddingHorizontal: space.s },
  danger: { backgroundColor: theme.dangerTint },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  icon: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
}));
