import { SECOND } from '../clock';
import type { Bytes } from '../vault/ports';
import { concatBytes } from '../vault/sealing';
import type { Connection } from './connection';
import type { Outgoing } from './http';
import { Refusal, Unreachable } from './refusals';

export const STALL = 20 * SECOND;
/** An upload reports no progress, so it gets the time that half of a 9.6 kbit/s link would take. */
const SLOWEST_BYTES_PER_SECOND = 600;

/** The device gave the request up, so it is not to be tried again. */
export class Abandoned extends Unreachable {}

/** Requests under one path, which give up when nothing arrives for a while, however long the whole reply takes. */
export class Requests {
  private readonly inFlight = new Set<AbortController>();

  constructor(
    private readonly connection: Connection,
    readonly base: string,
  ) {}

  async send<Result>(path: string, request: Outgoing, read: (bytes: Bytes, response: Response) => Result) {
    const control = new AbortController();
    const giveUpIn = (time: number) => setTimeout(() => control.abort(), time);
    let timer = giveUpIn(STALL + ((request.body?.length ?? 0) / SLOWEST_BYTES_PER_SECOND) * SECOND);
    this.inFlight.add(control);
    try {
      const response = await this.connection.fetch(this.base + path, { ...request, signal: control.signal });
      const reader = response.body?.getReader();
      const chunks: Uint8Array[] = [];
      for (;;) {
        clearTimeout(timer);
        timer = giveUpIn(STALL);
        const chunk = (await reader?.read())?.value;
        if (!this.inFlight.has(control)) throw new Abandoned();
        if (!chunk) return read(concatBytes(...chunks), response);
        chunks.push(chunk);
      }
    } catch (error) {
      if (!this.inFlight.has(control)) throw new Abandoned(error);
      // Only the server's own refusal means anything. A reply that cannot be read is no reply.
      throw error instanceof Refusal || error instanceof Unreachable ? error : new Unreachable(error);
    } finally {
      clearTimeout(timer);
      this.inFlight.delete(control);
    }
  }

  abandon(): void {
    for (const request of this.inFlight) request.abort();
    this.inFlight.clear();
  }
}
