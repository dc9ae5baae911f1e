import { SECOND, systemClock } from '@ca/core/clock';
import { leaveForeground } from '@ca/core/vault/auto-lock';
import { useEffect, useEffectEvent, useState } from 'react';
import { watchPresence } from '../platform/foreground';

/** Locks after five minutes away. Returns whether the screen should be covered. */
export function useAutoLock(lock: () => void): boolean {
  const [covered, setCovered] = useState(false);
  const lockNow = useEffectEvent(lock);

  useEffect(() => {
    let overdue: (() => boolean) | undefined;
    let timer: ReturnType<typeof setInterval> | undefined;
    const check = () => overdue?.() && lockNow();
    const stop = watchPresence((presence) => {
      check();
      setCovered(presence.covered);
      if (presence.active) {
        overdue = undefined;
        clearInterval(timer);
      } else if (!overdue) {
        overdue = leaveForeground(systemClock);
        // An unfocused window is still on show, so it cannot wait for the user to return.
        timer = setInterval(check, 5 * SECOND);
      }
    });
    return () => {
      stop();
      clearInterval(timer);
    };
  }, []);

  return covered;
}
