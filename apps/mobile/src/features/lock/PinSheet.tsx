import { pin } from '@ca/core/vault/credentials';
import * as v from 'valibot';
import { useForm } from '../../state/form';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { PinField } from './PinField';

interface Props {
  /** The button's label. */
  action: string;
  /** Must hand the PIN to the vault, whose refusal is shown here. */
  onPin(pin: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for the PIN before something that needs it. */
export function PinSheet({ action, onPin, onClose }: Props) {
  const form = useForm(v.object({ pin }), { pin: '' });
  const field = form.field('pin');
  const submit = () => form.submit((typed) => onPin(typed.pin).then(onClose));
  return (
    <Sheet
      title="Enter your PIN"
      onClose={onClose}
      footer={<Button kind="primary" label={action} busy={form.busy} onPress={submit} />}
    >
      <PinField label="PIN" autoFocus {...field} error={field.error ?? form.error} onSubmitEditing={submit} />
    </Sheet>
  );
}
