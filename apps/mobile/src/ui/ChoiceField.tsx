import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Rows } from './Card';
import { Chip, RadioChips } from './Chip';
import { Field, type FieldProps, inputBox } from './Field';
import { Icon } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useTheme } from './theme';

interface Props<Key extends string> extends Omit<FieldProps<Key | null | undefined>, 'onChange'> {
  /** Labels by value, in the order to show them. */
  options: Record<Key, string>;
  onChange(value: NoInfer<Key>): void;
  /** Makes the choice optional. */
  onClear?(): void;
  disabled?: boolean;
}

const entriesOf = <Key extends string>(options: Record<Key, string>) => Object.entries(options) as [Key, string][];

/** A few options, all in view. Tapping the chosen one again clears an optional choice. */
export function ChoiceField<Key extends string>({ options, value, onChange, onClear, disabled, ...field }: Props<Key>) {
  return (
    <Field {...field}>
      <RadioChips
        {...{ options, value, disabled }}
        label={field.label}
        onChange={(key) => (key === value && onClear ? onClear() : onChange(key))}
      />
    </Field>
  );
}

interface SheetProps<Key extends string> extends Props<Key> {
  /** What clearing is called. */
  none?: string;
}

export function OptionsSheet<Key extends string>(props: SheetProps<Key> & { onClose(): void }) {
  const { label, options, value, onChange, onClear, none = 'None', onClose } = props;
  const row = (key: string, title: string, chosen: boolean, choose: () => void) => (
    <Row
      key={key}
      title={title}
      trailing={chosen && <Icon glyph={Check} ink="accent" />}
      onPress={() => {
        onClose();
        choose();
      }}
    />
  );
  return (
    <Sheet title={label} onClose={onClose}>
      <Rows>
        {onClear && row('', none, !value, onClear)}
        {entriesOf(options).map(([key, title]) => row(key, title, key === value, () => onChange(key)))}
      </Rows>
    </Sheet>
  );
}

/** Many or long options, chosen in a sheet. */
export function SelectField<Key extends string>(props: SheetProps<Key>) {
  const { label, options, value, error, hint, disabled, none = 'None' } = props;
  const [open, setOpen] = useState(false);
  const box = inputBox(useTheme(), error);
  const shown = (value && options[value]) || none;
  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        aria-label={`${label}: ${shown}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[box, { flexDirection: 'row', alignItems: 'center' }]}
      >
        <Text grow ink={value ? 'text' : 'muted'}>
          {shown}
        </Text>
        <Icon glyph={ChevronDown} ink="muted" />
      </Touchable>
      {open && <OptionsSheet {...props} onClose={() => setOpen(false)} />}
    </Field>
  );
}

/** A list's filter: it shows its name until something is chosen. */
export function FilterChip<Key extends string>(
  props: Pick<Props<Key>, 'label' | 'options' | 'value'> & { onChange(value: Key | null): void },
) {
  const [open, setOpen] = useState(false);
  const chosen = props.value ? props.options[props.value] : undefined;
  return (
    <>
      <Chip
        label={chosen ?? props.label}
        name={`${props.label} filter${chosen ? `: ${chosen}` : ''}`}
        selected={Boolean(chosen)}
        trailingIcon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionsSheet {...props} none="All" onClear={() => props.onChange(null)} onClose={() => setOpen(false)} />
      )}
    </>
  );
}
