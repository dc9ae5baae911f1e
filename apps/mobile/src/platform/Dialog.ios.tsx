import { type ComponentType, type Context, type PropsWithChildren, useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { DialogProps } from './Dialog';
import { watchPresence } from './foreground';
import { useSystemScreenShown } from './system-screen';

// What a Modal uses to tell a list inside it that it is not part of a list behind it. Both are missing from the types.
const OutsideLists = (Modal as unknown as { Context: ComponentType<PropsWithChildren> }).Context;
const ScrollContext = (ScrollView as unknown as { Context: Context<null> }).Context;

/**
 * Not a Modal, which on iOS is a view controller: a second one does not open beside the first, and closing one while
 * it shows another, or a picker, closes only that and leaves itself over the app.
 */
export function Dialog({ label, onClose, children }: DialogProps) {
  const [covered, setCovered] = useState(false);
  useEffect(() => watchPresence((presence) => setCovered(presence.covered)), []);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // The overlay lies above pickers too, and above the cover that the app switcher shows.
  const hidden = useSystemScreenShown() || covered;

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!hidden}>
      <View
        role="dialog"
        aria-label={label}
        aria-hidden={hidden}
        collapsable={false}
        onAccessibilityEscape={onClose}
        // Keeps a touch from pressing whatever this dialog was declared in.
        onStartShouldSetResponder={() => true}
        style={[StyleSheet.absoluteFill, hidden && styles.hidden]}
      >
        <OutsideLists>
          <ScrollContext value={null}>{children}</ScrollContext>
        </OutsideLists>
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({ hidden: { opacity: 0, pointerEvents: 'none' } });
