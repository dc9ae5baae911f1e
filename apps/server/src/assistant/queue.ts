import { SECOND } from '@ca/core/clock';
import pLimit, { type LimitFunction } from 'p-limit';

const REMINDER = 10 * SECOND;

/** Runs a few jobs at a time. Those that wait are reminded, so that their callers do not take the silence for a fault. */
export class Queue {
  private readonly limit: LimitFunction;

  constructor(atOnce: number) {
    this.limit = pLimit(atOnce);
  }

  run<Result>(job: () => Promise<Result>, stillWaiting: () => void): Promise<Result> {
    stillWaiting();
    const reminders = setInterval(stillWaiting, REMINDER);
    return this.limit(() => {
      clearInterval(reminders);
      return job();
    });
  }
}
