import type { PropsWithChildren } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

/** Goes around the whole app. */
export function KeyboardRoot({ children }: PropsWithChildren) {
  return <KeyboardProvider preload={false}>{children}</KeyboardProvider>;
}

/**
 * Keeps its content above the keyboard, wherever it is on the screen. React Native's own view misses a keyboard that
 * was open before it mounted, and measures from its parent.
 */
export function AboveKeyboard(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" automaticOffset {...props} />;
}
