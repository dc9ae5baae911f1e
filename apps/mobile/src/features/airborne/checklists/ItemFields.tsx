import type { Input } from '@ca/core/records/catalog';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Inline, Stack } from '../../../ui/Layout';
import { TextField } from '../../../ui/TextField';
import { space } from '../../../ui/theme';

type Item = Input<'checklist'>['items'][number];

/** `change` gets a copy of the list to alter. */
export type EditItems = (change: (items: Item[]) => void) => void;

interface Props extends Item {
  /** From 1. */
  number: number;
  error?: string;
  edit: EditItems;
}

export const ItemFields = memo(function ItemFields({ number, text, critical, error, edit }: Props) {
  const at = number - 1;
  const replace = (item: Item) => edit((items) => items.splice(at, 1, item));
  const moveUp = () => edit((items) => items.splice(at - 1, 0, ...items.splice(at, 1)));
  return (
    <Stack gap="xs" style={styles.item}>
      <TextField
        label={`Item ${number}`}
        lines={1}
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
        <IconButton label={`Remove item ${number}`} icon={X} onPress={() => edit((items) => items.splice(at, 1))} />
      </Inline>
    </Stack>
  );
});

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.m, paddingTop: space.m, paddingBottom: space.xs },
});
