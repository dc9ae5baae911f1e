import type { Contents } from '@ca/core/backup/parcel';
import { passphrase, pin } from '@ca/core/vault/credentials';
import { type PropsWithChildren, useState } from 'react';
import * as v from 'valibot';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { saveFile } from '../../platform/files';
import { useDevice } from '../../state/device';
import { useForm } from '../../state/form';
import { useStore } from '../../state/store';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/Progress';
import { usePrompts } from '../../ui/Prompts';
import { PasswordField } from '../account';
import { PinField } from '../lock';
import { AskIfKept } from './AskIfKept';
import { loadParcels, type Parcels } from './load';

const schema = v.pipe(
  v.object({ passphrase, repeat: v.string(), pin }),
  v.forward(
    v.partialCheck(
      [['passphrase'], ['repeat']],
      (typed) => typed.passphrase === typed.repeat,
      'The passphrases differ',
    ),
    ['repeat'],
  ),
);

/** A passphrase that only this phone's password manager knew would be lost with the phone. */
const NO_AUTOFILL = { autoComplete: 'off', importantForAutofill: 'no' } as const;

interface Props extends PropsWithChildren {
  title: string;
  action: string;
  /** What to do with the passphrase. */
  advice: string;
  disabled?: boolean;
  gather(parcels: Parcels): Promise<Contents>;
  /** Makes the screen ask whether the file was kept, since no system reports a cancelled share or download. */
  onKept?(madeAt: number): Promise<unknown>;
}

/** Asks for a passphrase and the PIN, then writes an encrypted file and hands it to the system. */
export function SealScreen({ title, action, advice, disabled, gather, onKept, children }: Props) {
  const go = useGo();
  const store = useStore();
  const { vault } = useDevice();
  const { toast } = usePrompts();
  const form = useForm(schema, { passphrase: '', repeat: '', pin: '' });
  const [progress, setProgress] = useState(0);
  const [made, setMade] = useState<{ name: string; madeAt: number }>();
  const submit = () =>
    form.submit(async (typed) => {
      setProgress(0);
      await vault.verifyPin(typed.pin);
      const parcels = await loadParcels();
      const contents = await gather(parcels);
      const file = parcels.parcelFile(store, contents, { passphrase: typed.passphrase, onProgress: setProgress });
      await saveFile(file);
      if (onKept) return setMade({ name: file.name, madeAt: contents.madeAt });
      go.back();
      toast({ text: `Made ${file.name}` });
    });
  if (made && onKept) {
    return (
      <AskIfKept title={title} name={made.name} onYes={() => onKept(made.madeAt)} onNo={() => setMade(undefined)} />
    );
  }
  return (
    <Screen
      title={title}
      error={form.error}
      footer={<Button kind="primary" label={action} busy={form.busy} disabled={disabled} onPress={submit} />}
    >
      {children}
      <PasswordField
        {...NO_AUTOFILL}
        label="Passphrase"
        hint={`15 characters or more. ${advice}`}
        {...form.field('passphrase')}
      />
      <PasswordField {...NO_AUTOFILL} label="Repeat passphrase" {...form.field('repeat')} />
      <PinField
        label="PIN"
        hint="The one that unlocks this app."
        {...form.field('pin')}
        onSubmitEditing={disabled ? undefined : submit}
      />
      {form.busy && <ProgressBar label="Writing the file" fraction={progress} />}
    </Screen>
  );
}
