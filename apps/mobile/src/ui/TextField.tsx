import { type ReactNode, type Ref, useCallback, useImperativeHandle, useRef, useState } from 'react';
import { TextInput, type TextInputContentSizeChangeEvent, type TextInputProps } from 'react-native';
import { Field, type FieldProps, inputStyle } from './Field';
import { Inline } from './Layout';
import { useTheme } from './theme';

export interface TextFieldProps extends FieldProps<string | undefined>, Omit<TextInputProps, 'value' | 'onChange'> {
  onChange(value: string): void;
  /** Makes it a text area, at least this many lines tall, that grows with its text. */
  lines?: number;
  /** For a search box or composer, whose purpose is plain. Screen readers still get the label. */
  hideLabel?: boolean;
  /** A button beside the input. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

const LINE_HEIGHT = 23;
const PADDING = 24;
const TALLEST = 20 * LINE_HEIGHT + PADDING;

export function TextField({
  label,
  value = '',
  onChange,
  error,
  hint,
  lines,
  hideLabel,
  trailing,
  style,
  ref,
  ...input
}: TextFieldProps) {
  const theme = useTheme();
  const own = useRef<TextInput>(null);
  useImperativeHandle(ref, () => own.current as TextInput);
  const [contentHeight, setContentHeight] = useState(0);
  // react-native-web measures the text area again, with a forced layout, whenever this is a new function.
  // biome-ignore lint/correctness/useExhaustiveDependencies: a value set from outside must be measured too
  const measure = useCallback(
    (event: TextInputContentSizeChangeEvent) => setContentHeight(event.nativeEvent.contentSize.height),
    [value],
  );
  const area = lines && {
    minHeight: Math.max(lines * LINE_HEIGHT + PADDING, value ? Math.min(contentHeight, TALLEST) : 0),
    maxHeight: Math.max(lines * LINE_HEIGHT + PADDING, TALLEST),
    textAlignVertical: 'top' as const,
  };
  return (
    <Field label={hideLabel ? undefined : label} error={error} hint={hint} input={own}>
      <Inline gap="xs">
        <TextInput
          ref={own}
          aria-label={label}
          aria-invalid={Boolean(error)}
          // Browsers keep autofill history unencrypted, and their spelling check may use a remote service.
          autoComplete="off"
          importantForAutofill="no"
          spellCheck={false}
          placeholderTextColor={theme.muted}
          multiline={Boolean(lines)}
          onContentSizeChange={lines ? measure : undefined}
          // Far above any field's own limit, whose error the user still sees.
          maxLength={lines ? 1_000_000 : 10_000}
          {...input}
          value={value}
          onChangeText={onChange}
          style={[inputStyle(theme, error), { flex: 1, minWidth: 0 }, area || null, style]}
        />
        {trailing}
      </Inline>
    </Field>
  );
}

export function SearchField(props: Omit<TextFieldProps, 'hideLabel'>) {
  return (
    <TextField
      hideLabel
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

const splitValues = (typed: string) => typed.split(/[,;،]/).flatMap((value) => value.trim() || []);

/** Several short values typed with commas between them, such as languages. */
export function ValuesField({
  value = [],
  onChange,
  ...field
}: FieldProps<string[] | undefined> & Pick<TextInputProps, 'placeholder' | 'inputMode'>) {
  const [typed, setTyped] = useState('');
  // What was typed keeps its trailing comma, for as long as it still says the same as the value.
  const shown = splitValues(typed).join() === value.join() ? typed : value.join(', ');
  function change(text: string) {
    setTyped(text);
    onChange(splitValues(text));
  }
  return <TextField {...field} value={shown} onChange={change} />;
}
