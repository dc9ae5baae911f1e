import { type Credentials, passphrase } from '@ca/core/vault/credentials';
import type { SealedStorage } from '@ca/core/vault/sealed-storage';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useState } from 'react';
import * as v from 'valibot';
import type { ScreenName } from '../../navigation/feature';
import { useSlot } from '../../navigation/features';
import { useBack } from '../../platform/back';
import { biometricAvailable, hasHardwareKeystore } from '../../platform/keystore';
import { useAction } from '../../state/action';
import { useDevice } from '../../state/device';
import { useForm } from '../../state/form';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { SwitchField } from '../../ui/SwitchField';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Frame } from './Frame';
import { NewPinFields, newPinSchema } from './PinField';

type Start = ScreenName | 'Engage';

export function Onboarding({ onCreated }: { onCreated(storage: SealedStorage, start: Start): Promise<void> }) {
  const { vault } = useDevice();
  const [start, setStart] = useState<Start>();
  const [pin, setPin] = useState<string>();
  if (!start) return <Welcome onChoose={setStart} />;

  const create = async (credentials: Credentials, biometric = false) => {
    const storage = await vault.create(credentials);
    // Cancelling the phone's prompt leaves it off, as Settings then shows.
    if (biometric) await vault.enableBiometric(credentials.pin).catch(() => {});
    await onCreated(storage, start);
  };
  if (pin) return <ChooseProtection onChoose={(phrase) => create({ pin, passphrase: phrase })} />;
  return (
    <ChoosePin
      onBack={() => setStart(undefined)}
      onChoose={async (chosen, biometric) =>
        hasHardwareKeystore ? create({ pin: chosen }, biometric) : setPin(chosen)
      }
    />
  );
}

function Welcome({ onChoose }: { onChoose(start: Start): void }) {
  return (
    <Frame
      title="CA Planner"
      text="Log engagements, build the civil picture and write Annex K. It works with no signal, and everything on this device is encrypted."
    >
      <Button kind="primary" label="Start without an account" onPress={() => onChoose('Engage')} />
      {useSlot('start').map(([name, { label, screen }]) => (
        <Button key={name} label={label} onPress={() => onChoose(screen)} />
      ))}
      <Text variant="small" ink="muted">
        For unclassified information only. The developers collect no data.
      </Text>
    </Frame>
  );
}

function ChoosePin({ onChoose, onBack }: { onChoose(pin: string, biometric: boolean): Promise<void>; onBack(): void }) {
  const form = useForm(newPinSchema, { pin: '', again: '' });
  const action = useAction();
  useBack(onBack);
  const [offered, setOffered] = useState(false);
  const [biometric, setBiometric] = useState(false);
  useEffect(() => void biometricAvailable().then(setOffered), []);
  const submit = () => form.submit(({ pin }) => action.run(() => onChoose(pin, biometric)));
  return (
    <Frame icon={Lock} title="Choose a PIN" text="It unlocks your records. Nobody can reset it for you.">
      <NewPinFields form={form} onSubmit={submit} />
      {offered && (
        <SwitchField label="Also unlock with fingerprint or face" value={biometric} onChange={setBiometric} />
      )}
      <Banner tone="danger" text={action.error} />
      <Button kind="primary" label="Continue" busy={action.busy} onPress={submit} />
      <Button kind="quiet" label="Back" onPress={onBack} />
    </Frame>
  );
}

const passphraseSchema = v.pipe(
  v.object({ passphrase, again: v.string() }),
  v.forward(
    v.check((typed) => typed.passphrase === typed.again, 'The two passphrases differ'),
    ['again'],
  ),
);

function ChooseProtection({ onChoose }: { onChoose(passphrase?: string): Promise<void> }) {
  const form = useForm(passphraseSchema, { passphrase: '', again: '' });
  const { run, busy, error } = useAction();
  const submit = () => form.submit((typed) => run(() => onChoose(typed.passphrase)));
  return (
    <Frame
      icon={KeyRound}
      title="Protect this browser"
      text="Someone who copies this browser’s files could try every short PIN. A passphrase stops that. You type it once each time the page loads."
    >
      <TextField label="Passphrase" hint="15 characters or more" secureTextEntry {...form.field('passphrase')} />
      <TextField label="Repeat passphrase" secureTextEntry {...form.field('again')} onSubmitEditing={submit} />
      <Banner tone="danger" text={error} />
      <Button kind="primary" label="Add passphrase (recommended)" busy={busy} onPress={submit} />
      <Button
        label="PIN only: this computer’s disk is encrypted"
        disabled={busy}
        onPress={() => run(() => onChoose())}
      />
    </Frame>
  );
}
