import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip } from './Chip';
import { OptionsSheet } from './ChoiceField';

interface Props<Key extends string> {
  label: string;
  options: Record<Key, string>;
  value: Key;
  onChange(value: Key): void;
}

/** Chooses what a view shows. Unlike a `FilterChip`, it always has a value. */
export function PickerChip<Key extends string>(props: Props<Key>) {
  const [open, setOpen] = useState(false);
  const shown = props.options[props.value] ?? props.value;
  return (
    <>
      <Chip label={shown} name={`${props.label}: ${shown}`} trailingIcon={ChevronDown} onPress={() => setOpen(true)} />
      {open && <OptionsSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
