import { useEffect, useState } from 'react';
import { biometricAvailable } from '../../platform/keystore';
import { useAction } from '../../state/action';
import { useDevice } from '../../state/device';
import { Banner } from '../../ui/Banner';
import { SwitchField } from '../../ui/SwitchField';
import { PinSheet } from '../lock';

export function BiometricSwitch() {
  const { vault } = useDevice();
  const [available, setAvailable] = useState(false);
  const [asking, setAsking] = useState(false);
  const { run, error } = useAction();
  useEffect(() => void biometricAvailable().then(setAvailable), []);
  if (!available && !vault.biometricEnabled) return null;
  return (
    <>
      <SwitchField
        label="Unlock with fingerprint or face"
        value={vault.biometricEnabled}
        onChange={(on) => (on ? setAsking(true) : run(() => vault.disableBiometric()))}
      />
      <Banner tone="danger" text={error} />
      {asking && (
        <PinSheet action="Turn on" onPin={(pin) => vault.enableBiometric(pin)} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
