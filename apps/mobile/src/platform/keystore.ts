import type { Bytes, Keystore } from '@ca/core/vault/ports';
import { base64 } from '@scure/base';
import * as Keychain from 'react-native-keychain';

const DEVICE = { service: 'org.caplanner.device-secret' };
const BIOMETRIC = {
  service: 'org.caplanner.biometric-key',
  accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  authenticationPrompt: { title: 'Unlock CA Planner', cancel: 'Use PIN' },
};

/** Secrets here cannot be copied off the device with its files. */
export const hasHardwareKeystore = true;

export const biometricAvailable = async () => (await Keychain.getSupportedBiometryType()) !== null;

async function read(options: Keychain.GetOptions): Promise<Bytes | undefined> {
  const found = await Keychain.getGenericPassword(options);
  return found ? (base64.decode(found.password) as Bytes) : undefined;
}

async function write(secret: Bytes, options: Keychain.SetOptions): Promise<void> {
  const accessible = Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
  if (!(await Keychain.setGenericPassword('key', base64.encode(secret), { accessible, ...options }))) {
    throw new Error('The keychain refused the secret');
  }
}

export async function openKeystore(): Promise<Keystore> {
  return {
    readDeviceSecret: () => read(DEVICE),
    writeDeviceSecret: (secret) => write(secret, { ...DEVICE, storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH }),
    // Cancelling the prompt rejects, as does a key that a newly enrolled finger made invalid.
    readBiometricKey: () => read(BIOMETRIC).catch(() => undefined),
    async writeBiometricKey(key) {
      if (key) await write(key, { ...BIOMETRIC, storage: Keychain.STORAGE_TYPE.AES_GCM });
      else await Keychain.resetGenericPassword(BIOMETRIC);
    },
    async clear() {
      await Keychain.resetGenericPassword(DEVICE);
      await Keychain.resetGenericPassword(BIOMETRIC);
    },
  };
}
