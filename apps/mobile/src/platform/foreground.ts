import { AppState } from 'react-native';

export interface Presence {
  /** The user is in the app. Time away counts towards the auto-lock. */
  active: boolean;
  /** The system may be taking a picture of the screen for its app switcher. */
  covered: boolean;
}

export function watchPresence(onChange: (presence: Presence) => void): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    onChange({ active: state === 'active', covered: state !== 'active' }),
  );
  return () => subscription.remove();
}
