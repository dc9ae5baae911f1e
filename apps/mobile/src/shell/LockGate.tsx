import type { Preferences } from '@ca/core/vault/ports';
import type { InitialState } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { LockScreen, Onboarding, StartupProblem, Unreadable } from '../features/lock';
import { type Device, DeviceContext } from '../state/device';
import { Spinner } from '../ui/Progress';
import { useTheme } from '../ui/theme';
import { useAutoLock } from './auto-lock';
import { startState } from './linking';
import { useSession } from './session';
import { Unlocked } from './Unlocked';

interface Props extends Pick<Device, 'themeChoice' | 'chooseTheme'> {
  preferences: Preferences;
}

/** The navigator exists only while unlocked, so no link or Back can mount a protected screen. */
export function LockGate({ preferences, themeChoice, chooseTheme }: Props) {
  const { session, actions } = useSession(preferences);
  const covered = useAutoLock(() => void actions?.lock());
  const { background } = useTheme();
  const lastPlace = useRef<InitialState>(undefined);
  const device = useMemo(
    () => actions && { ...actions, themeChoice, chooseTheme },
    [actions, themeChoice, chooseTheme],
  );

  // A wiped device must not reopen where its last user was.
  useEffect(() => {
    if (session.phase === 'empty') lastPlace.current = undefined;
  }, [session.phase]);

  if (session.phase === 'waiting') {
    return (
      <StartupProblem
        title="Open in another tab"
        text="Only one tab can hold your records. Close the other one and this tab will carry on."
      />
    );
  }
  if (session.phase === 'failed') return <StartupProblem title="CA Planner could not start" text={session.message} />;
  if (session.phase === 'starting' || !device) return <Spinner />;

  const { phase } = session;
  return (
    <DeviceContext value={device}>
      {phase === 'empty' && <Onboarding onCreated={device.open} />}
      {phase === 'ready' && <LockScreen onUnlocked={device.open} />}
      {(phase === 'key-missing' || phase === 'newer' || phase === 'damaged') && <Unreadable reason={phase} />}
      {session.phase === 'open' && (
        <>
          <Unlocked
            store={session.store}
            initialState={session.start ? startState(session.start) : lastPlace.current}
            onStateChange={(state) => {
              lastPlace.current = state;
            }}
          />
          {covered && <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]} />}
        </>
      )}
    </DeviceContext>
  );
}
