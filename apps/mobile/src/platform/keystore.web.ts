import type { Keystore } from '@ca/core/vault/ports';
import { openStorage } from './storage.web';

const DEVICE_SECRET = 'device-secret';

/** A copy of the browser's profile holds this secret too, which is why onboarding offers a passphrase. */
export const hasHardwareKeystore = false;

export const biometricAvailable = async () => false;

export async function openKeystore(): Promise<Keystore> {
  const storage = await openStorage('keys');
  return {
    readDeviceSecret: () => storage.get(DEVICE_SECRET),
    async writeDeviceSecret(secret) {
      await storage.write(new Map([[DEVICE_SECRET, secret]]));
      // Otherwise the browser may evict the records when its disk runs low.
      void navigator.storage.persist();
    },
    readBiometricKey: async () => undefined,
    async writeBiometricKey(key) {
      if (key) throw new Error('Browsers have no biometric keystore');
    },
    clear: () => storage.clear(),
  };
}
