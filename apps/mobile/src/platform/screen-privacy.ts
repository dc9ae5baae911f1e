import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { v4 as uuid } from 'uuid';

/** Android blocks screenshots and blanks its app switcher; iOS blurs its switcher. */
export function protectScreen(): Promise<void> {
  if (Platform.OS === 'ios') return enableAppSwitcherProtectionAsync(1);
  // Android can give a running app a new window, as when the text size changes, and Expo skips a key that it has seen.
  return preventScreenCaptureAsync(uuid());
}
