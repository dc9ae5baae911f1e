import { type Clock, MINUTE, SECOND } from '../clock';

export const AUTO_LOCK_AFTER = 5 * MINUTE;

/** Time servers nudge the clock back by fractions of a second. */
const CLOCK_SLEW = 2 * SECOND;

/**
 * Notes the moment that the app leaves the foreground, and returns a test of whether it must now lock.
 * Both clocks count: the monotonic one pauses while a phone sleeps, and the wall one can be set back.
 */
export function leaveForeground(clock: Clock): () => boolean {
  const wall = clock.now();
  const monotonic = clock.monotonic();
  return () => {
    const byWall = clock.now() - wall;
    const byMonotonic = clock.monotonic() - monotonic;
    return Math.max(byWall, byMonotonic) >= AUTO_LOCK_AFTER || byWall < byMonotonic - CLOCK_SLEW;
  };
}
