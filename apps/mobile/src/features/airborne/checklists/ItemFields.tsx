import type { Input } from '@ca/core/records/catalog';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Inline, Stack } from '../../../ui/Layout';
import { Row } from '../../../ui/Row';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';
import { CRITICAL } from './Outcome';

type Item = Input<'checklist'>['items'][number];

export const blankItem = () => ({ text: '', critical: false });

/** `change` gets a copy of the list to alter. */
export type EditItems = (change: (items: Item[]) => void) => void;

interface Props extends Item {
  /** From 1. */
  number: number;
  error?: string;
  open: boolean;
  onOpen(number: number | undefined): void;
  edit: EditItems;
}

/** A plain row until it is tapped, since hundreds of text fields take seconds to draw and minutes to scroll. */
export const ItemFields = memo(function ItemFields({ number, text, critical, error, open, onOpen, edit }: Props) {
  if (text && !error && !open) {
    return (
      <Row unclipped title={`${number}. ${text}`} trailing={critical && CRITICAL} onPress={() => onOpen(number)} />
    );
  }
  const at = number - 1;
  function change(next: number | undefined, alter: Parameters<EditItems>[0]) {
    edit(alter);
    onOpen(next);
  }
  const replace = (item: Item) => change(number, (items) => items.splice(at, 1, item));
  const moveUp = () => change(number - 1, (items) => items.splice(at - 1, 0, ...items.splice(at, 1)));
  const addBelow = () => change(number + 1, (items) => items.splice(number, 0, blankItem()));
  const remove = () => change(undefined, (items) => items.splice(at, 1));
  return (
    <Stack gap="xs" style={styles.item}>
      <TextField
        label={`Item ${number}`}
        lines={1}
        autoFocus={open && !text}
        value={text}
        error={error}
        onChange={(typed) => replace({ text: typed, critical })}
      />
      <Inline gap="none">
        <Inline grow>
          <Chip
            role="checkbox"
            label="Critical"
            name={`Item ${number} is critical`}
            icon={critical ? Check : undefined}
            selected={critical}
            onPress={() => replace({ text, critical: !critical })}
          />
        </Inline>
        <IconButton label={`Move item ${number} up`} icon={ArrowUp} disabled={at === 0} onPress={moveUp} />
        <IconButton label={`Add an item after item ${number}`} icon={Plus} onPress={addBelow} />
        <IconButton label={`Remove item ${number}`} icon={X} onPress={remove} />
      </Inline>
    </Stack>
  );
});

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.m, paddingTop: space.m, paddingBottom: space.xs },
});
