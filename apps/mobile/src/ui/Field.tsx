import type { PropsWithChildren, RefObject } from 'react';
import { type TextInput, type TextStyle, View } from 'react-native';
import { useFault } from './faults';
import { Text, typeScale } from './Text';
import { radius, space, type Theme, TOUCH } from './theme';

/** What every field takes, and what a form's `field(name)` supplies besides the label. */
export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  error?: string;
  hint?: string;
}

interface Props extends PropsWithChildren {
  label?: string;
  error?: string;
  hint?: string;
  /** Takes the focus when a save is refused over this field. */
  input?: RefObject<TextInput | null>;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, error, hint, input, children }: Props) {
  return (
    <View ref={useFault(Boolean(error), input)} tabIndex={error ? -1 : undefined} style={{ gap: space.xs }}>
      {label && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error || hint) && (
        <Text
          key={error ? 'error' : 'hint'}
          role={error ? 'alert' : undefined}
          variant="small"
          ink={error ? 'danger' : 'muted'}
        >
          {error || hint}
        </Text>
      )}
    </View>
  );
}

export const inputBox = (theme: Theme, error?: string) => ({
  minHeight: TOUCH,
  paddingHorizontal: space.m,
  paddingVertical: 11,
  borderWidth: 1,
  borderRadius: radius.m,
  borderColor: error ? theme.danger : theme.edge,
  backgroundColor: theme.surface,
});

export const inputStyle = (theme: Theme, error?: string): TextStyle => ({
  ...inputBox(theme, error),
  ...typeScale.body,
  color: theme.text,
});
