import { pin } from '@ca/core/vault/credentials';
import * as v from 'valibot';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useDevice } from '../../state/device';
import { useForm } from '../../state/form';
import { Button } from '../../ui/Button';
import { usePrompts } from '../../ui/Prompts';
import { NewPinFields, newPinSchema, PinField } from '../lock';

const schema = v.intersect([v.object({ current: pin }), newPinSchema]);

export function ChangePin() {
  const go = useGo();
  const { vault } = useDevice();
  const { toast } = usePrompts();
  const form = useForm(schema, { current: '', pin: '', again: '' });
  const submit = () =>
    form.submit(async (typed) => {
      await vault.changePin(typed.current, typed.pin);
      go.back();
      toast({ text: 'PIN changed' });
    });
  return (
    <Screen
      title="Change PIN"
      error={form.error}
      footer={<Button kind="primary" label="Change PIN" busy={form.busy} onPress={submit} />}
    >
      <PinField label="Current PIN" {...form.field('current')} />
      <NewPinFields form={form} onSubmit={submit} />
    </Screen>
  );
}
