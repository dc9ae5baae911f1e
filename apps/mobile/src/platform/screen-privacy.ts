import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Android blocks screenshots and blanks its app switcher; iOS blurs its switcher, open dialogs included. */
export const protectScreen = () =>
  Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync();
