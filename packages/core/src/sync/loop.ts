import { isRefusal } from '../accounts/refusals';
import { SECOND } from '../clock';
import type { Ref } from '../records/fields';
import type { Store } from '../store/store';
import { applyNotice, exchange } from './exchange';
import { Uploader } from './files';
import { hasReady } from './outbox';
import { BUDGET, type Notice, type SyncStore } from './protocol';
import { teamIn } from './tables';

export const POLL = 15 * SECOND;
const LONGEST_RETRY = 10 * SECOND;
/** Without the socket nothing announces a new role, so the roster is read on every few polls. */
const POLLS_PER_ROSTER = 4;
/** Requests are sized to take about this long, so that a link cut every 20 seconds still carries some. */
const REQUEST_TIME = 5 * SECOND;

export interface LoopStatus {
  /** The socket is open. */
  live: boolean;
  /** Why the last attempt failed, until one succeeds. */
  failure?: unknown;
}

export interface LoopPorts {
  store: Store;
  remote: SyncStore;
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
  private budget = BUDGET.first;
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

  private nextStep(): (() => Promise<void>) | undefined {
    const { store } = this.ports;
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
    return (
      file && (() => this.sized(() => this.uploader.sendPiece(file, Math.round(this.budget / 2)).then(() => true)))
    );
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
    const { store, remote, onRejected } = this.ports;
    this.behind = false;
    await this.sized(async () => {
      const { more, rejected } = await exchange(store, remote, this.budget);
      if (more) this.behind = true;
      if (rejected.length > 0) onRejected(rejected);
      return more || hasReady(store);
    });
    if (this.stopped) return;
    this.failures = 0;
    this.report({ failure: undefined });
    this.closeSocket ??= this.listen();
    if (!this.status.live) this.askAgainIn(POLL);
  }

  /** `request` resolves to whether it used its whole budget, since only then does its time say that more would fit. */
  private async sized(request: () => Promise<boolean>): Promise<void> {
    const { clock } = this.ports.store;
    const started = clock.monotonic();
    const full = await request();
    this.scaleBudget(Math.min(full ? 4 : 1, REQUEST_TIME / (clock.monotonic() - started + 1)));
  }

  private scaleBudget(factor: number): void {
    this.budget = Math.round(Math.min(BUDGET.most, Math.max(BUDGET.least, this.budget * factor)));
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
    this.scaleBudget(1 / 4);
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
