import { formatMgrs } from '@ca/core/geo/mgrs';
import type { Position } from '@ca/core/records/fields';
import { Field, type FieldProps } from '../../ui/Field';
import { Text } from '../../ui/Text';

export function PositionField({
  value,
  onChange,
  ...field
}: Omit<FieldProps<Position | null | undefined>, 'onChange'> & { onChange(value: Position | null): void }) {
  return (
    <Field {...field}>
      <Text>{value ? formatMgrs(value) : 'None'}</Text>
    </Field>
  );
}
