import * as v from 'valibot';
import { type Clock, HOUR, MINUTE } from '../clock';
import type { Preferences } from './ports';

export const TRIES_PER_LOCKOUT = 5;
const FIRST_LOCKOUT = 5 * MINUTE;
const PREFERENCE = 'lockout';

const saved = v.pipe(v.string(), v.parseJson(), v.object({ failures: v.number(), remaining: v.number() }));

/**
 * Counts wrong PINs. The time remaining is stored and runs down on the monotonic clock,
 * so neither a restart nor a changed clock shortens it.
 */
export class Lockout {
  private failures = 0;
  private endsAt = 0;

  constructor(
    private readonly preferences: Preferences,
    private readonly clock: Clock,
  ) {
    const stored = preferences.get(PREFERENCE);
    if (stored === undefined) return;
    const parsed = v.safeParse(saved, stored);
    // An unreadable count must not mean fresh tries.
    const state = parsed.success ? parsed.output : { failures: TRIES_PER_LOCKOUT, remaining: FIRST_LOCKOUT };
    this.failures = state.failures;
    this.endsAt = clock.monotonic() + state.remaining;
  }

  get remaining(): number {
    return Math.max(0, this.endsAt - this.clock.monotonic());
  }

  get triesLeft(): number {
    return TRIES_PER_LOCKOUT - (this.failures % TRIES_PER_LOCKOUT);
  }

  get hasLockedOut(): boolean {
    return this.failures >= TRIES_PER_LOCKOUT;
  }

  /** Called before the PIN is checked, so that killing the app mid-check gains no try. Throws if it cannot be stored. */
  countAttempt(): void {
    const failures = this.failures + 1;
    const lockouts = failures / TRIES_PER_LOCKOUT;
    const remaining = Number.isInteger(lockouts) ? Math.min(HOUR, FIRST_LOCKOUT * 2 ** (lockouts - 1)) : 0;
    this.store(failures, remaining);
    this.failures = failures;
    this.endsAt = this.clock.monotonic() + remaining;
  }

  reset(): void {
    this.failures = 0;
    this.endsAt = 0;
    this.save();
  }

  /** Call while counting down, so that time already served survives a restart. */
  save(): void {
    try {
      this.store(this.failures, this.remaining);
    } catch {
      // What stays stored is only stricter, which is no reason to turn the right PIN away.
    }
  }

  private store(failures: number, remaining: number): void {
    this.preferences.set(PREFERENCE, JSON.stringify({ failures, remaining }));
  }
}
