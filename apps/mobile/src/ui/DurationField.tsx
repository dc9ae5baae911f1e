import { plainDigits } from '@ca/core/text';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { Field, type FieldProps, inputStyle } from './Field';
import { Inline } from './Layout';
import { Text } from './Text';
import { useTheme } from './theme';

interface Props extends Omit<FieldProps<number | null | undefined>, 'onChange'> {
  /** Seconds. Null when both boxes are blank; NaN when unreadable, which blocks the save. */
  onChange(value: number | null): void;
  /** What screen readers call it, before "minutes" and "seconds", when the label alone would be ambiguous. */
  name?: string;
}

const UNITS = { minutes: 'min', seconds: 's' } as const;
type Boxes = Record<keyof typeof UNITS, string>;

function read({ minutes, seconds }: Boxes): number | null {
  if (!minutes && !seconds) return null;
  // "239" under seconds is a mistyped 2:39 as often as it is 3:59, so it is neither.
  if (!/^\d{0,8}$/.test(minutes + seconds) || Number(seconds) > 59) return Number.NaN;
  return Number(minutes) * 60 + Number(seconds);
}

function write(value: number | null): Boxes {
  if (value === null) return { minutes: '', seconds: '' };
  return { minutes: String(Math.floor(value / 60)), seconds: String(value % 60).padStart(2, '0') };
}

/** Two boxes, since a phone's number keypad has no colon. */
export function DurationField({ value = null, onChange, label, name = label, hint, error }: Props) {
  const theme = useTheme();
  const [typed, setTyped] = useState(() => write(null));
  const unreadable = Number.isNaN(value);
  const shown = unreadable || read(typed) === value ? typed : write(value);
  const problem = unreadable ? 'Use whole minutes, and seconds from 0 to 59' : error;
  function change(unit: keyof Boxes, text: string) {
    const next = { ...shown, [unit]: plainDigits(text).trim() };
    setTyped(next);
    onChange(read(next));
  }
  return (
    <Field label={label} hint={hint} error={problem}>
      <Inline>
        {(Object.keys(UNITS) as (keyof Boxes)[]).map((unit) => (
          <Inline key={unit} gap="xs" grow>
            <TextInput
              aria-label={`${name} ${unit}`}
              aria-invalid={Boolean(problem)}
              autoComplete="off"
              inputMode="numeric"
              value={shown[unit]}
              onChangeText={(text) => change(unit, text)}
              style={[inputStyle(theme, problem), { flex: 1, minWidth: 0 }]}
            />
            <Text aria-hidden variant="small" ink="muted">
              {UNITS[unit]}
            </Text>
          </Inline>
        ))}
      </Inline>
    </Field>
  );
}
