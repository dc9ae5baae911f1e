import { SECOND } from '@ca/core/clock';
import { pin } from '@ca/core/vault/credentials';
import type { Lockout } from '@ca/core/vault/lockout';
import type { SealedStorage } from '@ca/core/vault/sealed-storage';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Lock from 'lucide-react-native/icons/lock';
import { useEffect, useReducer, useState } from 'react';
import * as v from 'valibot';
import { useAction } from '../../state/action';
import { useDevice } from '../../state/device';
import { useForm } from '../../state/form';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { TextField } from '../../ui/TextField';
import { Frame } from './Frame';
import { PinField } from './PinField';
import { EraseSheet } from './WipeWord';

/** Seconds of lockout left, counted down while there are any. */
function useCountdown(lockout: Lockout): number {
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);
  const seconds = Math.ceil(lockout.remaining / SECOND);
  const running = seconds > 0;
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => {
      tick();
      lockout.save();
    }, SECOND);
    return () => clearInterval(timer);
  }, [lockout, running]);
  return seconds;
}

export function LockScreen({ onUnlocked }: { onUnlocked(storage: SealedStorage): Promise<void> }) {
  const { vault } = useDevice();
  const form = useForm(v.object({ pin }), { pin: '', passphrase: '' });
  const attempt = useAction();
  const [erasing, setErasing] = useState(false);
  const seconds = useCountdown(vault.lockout);
  // The fifth try counts as wrong until it has been checked.
  const lockedOut = seconds > 0 && !attempt.busy;

  // The countdown says it all, and the refusal must not reappear when that ends.
  if (lockedOut && attempt.error) attempt.setError(undefined);

  const unlock = () =>
    form.submit((typed) =>
      attempt.run(async () => {
        const storage = await vault.unlock(typed).finally(() => form.hookForm.reset({ ...typed, pin: '' }));
        await onUnlocked(storage);
      }),
    );
  const unlockWithBiometric = () =>
    attempt.run(async () => {
      const storage = await vault.unlockWithBiometric();
      if (storage) await onUnlocked(storage);
    });

  const clock = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return (
    <Frame icon={Lock} title="Locked" text="Enter your PIN to open CA Planner.">
      {vault.needsPassphrase && (
        <TextField label="Passphrase" secureTextEntry autoFocus editable={!lockedOut} {...form.field('passphrase')} />
      )}
      <PinField
        label="PIN"
        autoFocus={!vault.needsPassphrase && !vault.biometricEnabled}
        editable={!lockedOut}
        blurOnSubmit={false}
        {...form.field('pin')}
        onSubmitEditing={unlock}
      />
      {lockedOut ? (
        <Banner tone="warning" text={`Too many wrong PINs. Try again in ${clock}.`} />
      ) : (
        <Banner tone="danger" text={attempt.error} />
      )}
      <Button kind="primary" label="Unlock" busy={attempt.busy} disabled={lockedOut} onPress={unlock} />
      {vault.biometricEnabled && (
        <Button icon={Fingerprint} label="Use fingerprint or face" disabled={lockedOut} onPress={unlockWithBiometric} />
      )}
      {vault.lockout.hasLockedOut && !attempt.busy && (
        <Button kind="quiet" label="Forgot your PIN?" onPress={() => setErasing(true)} />
      )}
      {erasing && <EraseSheet onClose={() => setErasing(false)} />}
    </Frame>
  );
}
