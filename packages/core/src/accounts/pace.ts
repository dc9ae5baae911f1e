import { type Clock, SECOND } from '../clock';
import { Unreachable } from './refusals';
import { Abandoned } from './requests';

/** Requests are sized to take about this long, so that a link cut every 20 seconds still carries some. */
const REQUEST_TIME = 5 * SECOND;
const STEP = 4;
/** A cut is often over at once. After this many failures in a row the caller decides when to try again. */
const TRIES = 5;

/** In bytes, for pieces of something longer. The least takes 4 seconds at 9.6 kbit/s. */
export const PIECE = { least: 4000, first: 16_000, most: 1_000_000 };

/** How much one request should carry, going by how the last ones fared. */
export class Pace {
  size: number;

  constructor(
    private readonly range: { least: number; first: number; most: number },
    private readonly clock: Clock,
  ) {
    this.size = range.first;
  }

  /** Only the time of a request that `wasFull` says that more would fit. */
  async time<Result>(
    request: (size: number) => Promise<Result>,
    wasFull: (result: Result) => boolean = () => true,
  ): Promise<Result> {
    const started = this.clock.monotonic();
    try {
      const result = await request(this.size);
      this.scale(Math.min(wasFull(result) ? STEP : 1, REQUEST_TIME / (this.clock.monotonic() - started + 1)));
      return result;
    } catch (failure) {
      this.scale(1 / STEP);
      throw failure;
    }
  }

  /** Asks again, for less, while the link is to blame. */
  async persist<Result>(request: (size: number) => Promise<Result>): Promise<Result> {
    for (let tries = 1; ; tries++) {
      try {
        return await this.time(request);
      } catch (error) {
        if (!(error instanceof Unreachable) || error instanceof Abandoned || tries === TRIES) throw error;
      }
    }
  }

  private scale(factor: number): void {
    const { least, most } = this.range;
    this.size = Math.round(Math.min(most, Math.max(least, this.size * factor)));
  }
}
