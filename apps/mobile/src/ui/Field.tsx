import type { PropsWithChildren } from 'react';
import type { TextStyle } from 'react-native';
import { Stack } from './Layout';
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

/** A control with its label above, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  children,
}: PropsWithChildren<{ label?: string; error?: string; hint?: string }>) {
  return (
    <Stack gap="xs">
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
    </Stack>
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
