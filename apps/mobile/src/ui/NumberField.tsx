import { readNumber } from '@ca/core/interchange/table/numbers';
import { useState } from 'react';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends Omit<TextFieldProps, 'value' | 'onChange' | 'lines'> {
  value: number | null | undefined;
  /** Null when blank. NaN when unreadable, which every number schema refuses, so the save is blocked. */
  onChange(value: number | null): void;
  /** Offers a keypad with a decimal mark. */
  decimal?: boolean;
}

/** It settles only what `1,200` means, which is 1.2 to someone whose keypad has a decimal comma. */
const DEVICE_MARK = (0.5).toLocaleString().includes(',') ? ',' : '.';

function readTyped(typed: string): number | null {
  if (typed.trim() === '') return null;
  try {
    return readNumber(typed, DEVICE_MARK);
  } catch {
    return Number.NaN;
  }
}

export function NumberField({ value = null, onChange, decimal, error, ...field }: Props) {
  const [typed, setTyped] = useState('');
  const unreadable = Number.isNaN(value);
  // What was typed keeps its spelling, such as "12.", for as long as it still says the same as the value.
  const shown = unreadable || readTyped(typed) === value ? typed : String(value ?? '');
  function change(text: string) {
    setTyped(text);
    onChange(readTyped(text));
  }
  return (
    <TextField
      inputMode={decimal ? 'decimal' : 'numeric'}
      {...field}
      value={shown}
      onChange={change}
      error={unreadable ? `Use digits only, such as ${decimal ? '12.5' : '1200'}` : error}
    />
  );
}
