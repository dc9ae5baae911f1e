import X from 'lucide-react-native/icons/x';
import { DateInput } from '../platform/DateInput';
import { IconButton } from './Button';
import { Field, type FieldProps, inputStyle } from './Field';
import { Inline } from './Layout';
import { useTheme } from './theme';

interface Props extends Omit<FieldProps<string | null | undefined>, 'onChange'> {
  /** Null when emptied. A required date's schema refuses that. */
  onChange(value: string | null): void;
  /** The value is an instant in UTC, shown in local time, instead of a plain date. */
  withTime?: boolean;
  optional?: boolean;
}

export function DateField({ value = null, onChange, withTime = false, optional, ...field }: Props) {
  const theme = useTheme();
  const style = inputStyle(theme, field.error);
  return (
    <Field {...field}>
      <Inline gap="xs" top>
        <DateInput
          label={field.label}
          value={value}
          onChange={onChange}
          withTime={withTime}
          night={theme.night}
          style={style}
        />
        {optional && value !== null && (
          <IconButton label={`Clear ${field.label}`} icon={X} onPress={() => onChange(null)} />
        )}
      </Inline>
    </Field>
  );
}
