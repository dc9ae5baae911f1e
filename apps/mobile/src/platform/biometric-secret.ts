import * as Keychain from 'react-native-keychain';

const OPTIONS = {
  service: 'org.caplanner.biometric-key',
  accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  authenticationPrompt: { title: 'Unlock CA Planner' },
};

/** One secret, released only to a finger or face that was enrolled when it was written. */
export const biometricSecret = {
  available: async () => (await Keychain.getSupportedBiometryType()) !== null,
  async read(): Promise<string | null> {
    const found = await Keychain.getGenericPassword(OPTIONS);
    return found ? found.password : null;
  },
  write: async (secret: string) => void (await Keychain.setGenericPassword('key', secret, OPTIONS)),
  erase: async () => void (await Keychain.resetGenericPassword(OPTIONS)),
};
