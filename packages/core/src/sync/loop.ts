import type { Pace } from '../accounts/pace';
import { isRefusal } from '../accounts/refusals';
import { SECOND } from '../clock';
import type { Ref } from '../records/fields';
import type { Store } from '../store/store';
import { applyNotice, exchange, type Outcome } from './exchange';
import { Uploader } from './files';
import { hasReady } from './outbox';
import type { Notice, SyncStore } from './protocol';
import { teamIn } from './tables';

export const POLL = 15 * SECOND;
const LONGEST_RETRY = 10 * SECOND;
/** Without the socket nothing announces a new role, so the roster is read on every few polls. */
const POLLS_PER_ROSTER = 4;

export interface LoopStatus {
  /** The socket is open. */
  live: boolean;
  /** Why the last attempt failed, until one succeeds. */
  failure?: unknown;
}

export interface LoopPorts {
  store: Store;
  remote: SyncStore;
  /** Of each request's budget. */
  pace: Pace;
  reloadRoster(): Promise<void>;
  onStatus(status: LoopStatus): void;
  onRejected(records: Ref[]): void;
}

/** Keeps one store level with its team, one request at a time, from construction until `stop`. */
export class SyncLoop {
  private status: LoopStatus = { live: false };
  private readonly uploader: Uploader;
  private readonly notices: Notice[] = [];
  private readonly stopWatching: () => void;
  private closeSocket?: () => void;
  private timer?: ReturnType<typeof setTimeout>;
  private behind = true;
  private rosterStale = false;
  private failures = 0;
  private polls = 0;
  private running = false;
  private stopped = false;

  constructor(private readonly ports: LoopPorts) {
    this.uploader = new Uploader(ports.store, ports.remote);
    // After a failure the retry timer decides, or typing into a draft would hammer a dead link.
    this.stopWatching = ports.store.subscribe(() => this.failures === 0 && void this.run());
    void this.run();
  }

  /** Asks the server now, whatever was scheduled. */
  syncNow(): void {
    this.behind = true;
    void this.run();
  }

  stop(): void {
    this.stopped = true;
    clearTimeout(this.timer);
    this.stopWatching();
    this.closeSocket?.();
    this.ports.remote.abort();
  }

  private nextStep(): (() => Promise<unknown>) | undefined {
    const { store, pace } = this.ports;
    if (this.stopped) return undefined;
    const notice = this.notices.shift();
    if (notice) {
      return async () => {
        if (!(await applyNotice(store, notice))) this.behind = true;
      };
    }
    if (this.behind || teamIn(store)?.pullFirst || hasReady(store)) return () => this.exchange();
    if (this.rosterStale) return () => this.reloadRoster();
    const file = this.uploader.next();
    return file && (() => pace.time((budget) => this.uploader.sendPiece(file, Math.round(budget / 2)), Boolean));
  }

  private async run(): Promise<void> {
    if (this.running) return;
    this.running = true;
    try {
      for (let step = this.nextStep(); step; step = this.nextStep()) await step();
    } catch (failure) {
      if (!this.stopped) await this.failed(failure);
    } finally {
      this.running = false;
    }
  }

  private async exchange(): Promise<void> {
    const { store, remote, pace, onRejected } = this.ports;
    this.behind = false;
    const wasFull = ({ more }: Outcome) => more || hasReady(store);
    const { more, rejected } = await pace.time((budget) => exchange(store, remote, budget), wasFull);
    if (more) this.behind = true;
    if (rejected.length > 0) onRejected(rejected);
    if (this.stopped) return;
    this.failures = 0;
    this.report({ failure: undefined });
    this.closeSocket ??= this.listen();
    if (!this.status.live) this.askAgainIn(POLL);
  }

  private async reloadRoster(): Promise<void> {
    this.rosterStale = false;
    await this.ports.reloadRoster().catch((failure) => {
      this.rosterStale = true;
      throw failure;
    });
  }

  private async failed(failure: unknown): Promise<void> {
    this.behind = true;
    this.report({ failure });
    // If this fails too, the retry meets the same refusal and asks again.
    if (isRefusal(failure, 'not-a-member')) await this.reloadRoster().catch(() => {});
    this.askAgainIn(Math.min(LONGEST_RETRY, SECOND * 2 ** this.failures++));
  }

  private askAgainIn(delay: number): void {
    clearTimeout(this.timer);
    if (this.stopped) return;
    this.timer = setTimeout(() => {
      if (!this.status.live && ++this.polls % POLLS_PER_ROSTER === 0) this.rosterStale = true;
      this.syncNow();
    }, delay);
  }

  private listen(): () => void {
    const heard = (notice: Notice) => {
      this.notices.push(notice);
      void this.run();
    };
    return this.ports.remote.subscribe({
      notice: heard,
      hello: (mark) => {
        if (this.failures === 0) clearTimeout(this.timer);
        this.report({ live: true });
        this.rosterStale = true;
        heard({ after: mark, mark });
      },
      closed: () => {
        this.closeSocket = undefined;
        // One that never opened is tried again at the next poll.
        if (this.status.live) this.askAgainIn(SECOND);
        this.report({ live: false });
      },
    });
  }

  private report(change: Partial<LoopStatus>): void {
    const next = { ...this.status, ...change };
    if (this.stopped || (next.live === this.status.live && next.failure === this.status.failure)) return;
    this.status = next;
    this.ports.onStatus(next);
  }
}
