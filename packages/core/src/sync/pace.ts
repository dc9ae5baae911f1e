import { type Clock, SECOND } from '../clock';

/** Requests are sized to take about this long, so that a link cut every 20 seconds still carries some. */
const REQUEST_TIME = 5 * SECOND;
const STEP = 4;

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

  private scale(factor: number): void {
    const { least, most } = this.range;
    this.size = Math.round(Math.min(most, Math.max(least, this.size * factor)));
  }
}
