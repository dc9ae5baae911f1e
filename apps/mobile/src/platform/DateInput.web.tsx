import { formatTime, plainDate } from '@ca/core/dates';
import { useState } from 'react';
import * as ReactNativeWeb from 'react-native';
import type { DateInputProps } from './DateInput';

// Lets a DOM element take the same style as the app's other inputs.
const { unstable_createElement: element } = ReactNativeWeb as unknown as {
  unstable_createElement(tag: string, props: object): React.JSX.Element;
};

export function DateInput({ label, value, withTime, night, style, onChange }: DateInputProps) {
  const shown = value && withTime ? `${plainDate(value)}T${formatTime(value)}` : (value ?? '');
  // While a year is half typed it is year 2 or 20; reformatting that would move the caret.
  const [typing, setTyping] = useState<string>();
  return element('input', {
    'aria-label': label,
    type: withTime ? 'datetime-local' : 'date',
    value: typing ?? shown,
    max: withTime ? '9999-12-31T23:59' : '9999-12-31',
    style: [
      style,
      { flex: 1, minWidth: 0, borderStyle: 'solid', boxSizing: 'border-box', colorScheme: night ? 'dark' : 'light' },
    ],
    onBlur: () => setTyping(undefined),
    onChange({ target: { value: typed } }: React.ChangeEvent<HTMLInputElement>) {
      setTyping(typed);
      onChange(typed && withTime ? new Date(typed).toISOString() : typed || null);
    },
  });
}
