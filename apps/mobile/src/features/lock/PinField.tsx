import { pin } from '@ca/core/vault/credentials';
import * as v from 'valibot';
import type { Form } from '../../state/form';
import { TextField, type TextFieldProps } from '../../ui/TextField';

export function PinField(props: TextFieldProps) {
  return <TextField secureTextEntry inputMode="numeric" {...props} />;
}

export const newPinSchema = v.pipe(
  v.object({ pin, again: v.string() }),
  v.forward(
    v.check((typed) => typed.pin === typed.again, 'The two PINs differ'),
    ['again'],
  ),
);

export function NewPinFields({
  form,
  onSubmit,
}: {
  form: Pick<Form<{ pin: string; again: string }>, 'field'>;
  onSubmit(): void;
}) {
  return (
    <>
      <PinField label="New PIN" hint="4 to 8 digits" {...form.field('pin')} />
      <PinField label="Repeat PIN" {...form.field('again')} onSubmitEditing={onSubmit} />
    </>
  );
}
