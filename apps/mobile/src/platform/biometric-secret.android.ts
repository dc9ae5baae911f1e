import * as SecureStore from 'expo-secure-store';

const NAME = 'org.caplanner.biometric-key';
const OPTIONS = { requireAuthentication: true, authenticationPrompt: 'Unlock CA Planner' };

/**
 * Not react-native-keychain: on Android its key opens for five seconds after any screen unlock and outlives the
 * enrolling of a new finger, so the phone's screen-lock code would be enough to get past the app's PIN.
 */
export const biometricSecret = {
  available: async () => SecureStore.canUseBiometricAuthentication(),
  read: () => SecureStore.getItemAsync(NAME, OPTIONS),
  write: (secret: string) => SecureStore.setItemAsync(NAME, secret, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(NAME, OPTIONS),
};
