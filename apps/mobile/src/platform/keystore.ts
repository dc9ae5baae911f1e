import { UserError } from '@ca/core/errors';
import type { Bytes, Keystore } from '@ca/core/vault/ports';
import { base64 } from '@scure/base';
import * as Keychain from 'react-native-keychain';
import { biometricSecret } from './biometric-secret';

const DEVICE = {
  service: 'org.caplanner.device-secret',
  accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
};

/** Secrets here cannot be copied off the device with its files. */
export const hasHardwareKeystore = true;

export const biometricAvailable = biometricSecret.available;

const decoded = (secret: string | null) => (secret ? (base64.decode(secret) as Bytes) : undefined);

export async function openKeystore(): Promise<Keystore> {
  return {
    async readDeviceSecret() {
      const found = await Keychain.getGenericPassword(DEVICE);
      return decoded(found ? found.password : null);
    },
    async writeDeviceSecret(secret) {
      await Keychain.setGenericPassword('key', base64.encode(secret), DEVICE);
    },
    // Cancelling the prompt rejects.
    readBiometricKey: () => biometricSecret.read().then(decoded, () => undefined),
    async writeBiometricKey(key) {
      if (!key) return biometricSecret.erase();
      // Android prompts for this too.
      await biometricSecret.write(base64.encode(key)).catch((cause) => {
        throw new UserError('Your fingerprint or face was not confirmed, so it will not unlock the app.', { cause });
      });
    },
    async clear() {
      await Keychain.resetGenericPassword(DEVICE);
      await biometricSecret.erase();
    },
  };
}
