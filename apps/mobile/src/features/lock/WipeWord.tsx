import * as v from 'valibot';
import { useDevice } from '../../state/device';
import { useForm } from '../../state/form';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField, type TextFieldProps } from '../../ui/TextField';

export const wipeWord = v.pipe(v.string(), v.trim(), v.value('WIPE', 'Type WIPE in capitals'));

export function WipeWordField(props: Omit<TextFieldProps, 'label'>) {
  return <TextField label="Type WIPE to confirm" autoCapitalize="characters" autoCorrect={false} {...props} />;
}

/** Erasing without the PIN, for when it is forgotten or the key is lost. */
export function EraseSheet({ onClose }: { onClose(): void }) {
  const { wipe } = useDevice();
  const form = useForm(v.object({ word: wipeWord }), { word: '' });
  return (
    <Sheet
      title="Erase this device"
      onClose={onClose}
      footer={<Button kind="danger" label="Erase everything" busy={form.busy} onPress={() => form.submit(wipe)} />}
    >
      <Text>
        Nobody can recover the records here without the PIN and key. Erasing lets you start again, then restore a backup
        or sync with your team. Anything that was only on this device is lost.
      </Text>
      <WipeWordField {...form.field('word')} />
    </Sheet>
  );
}
