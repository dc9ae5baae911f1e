import type { PropsWithChildren } from 'react';
import { Modal } from 'react-native';

export interface DialogProps extends PropsWithChildren {
  label: string;
  /** Android's Back, a keyboard's Escape, or VoiceOver's scrub. */
  onClose(): void;
}

/** A transparent layer over the whole window, which takes every touch. */
export function Dialog({ label, onClose, children }: DialogProps) {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
