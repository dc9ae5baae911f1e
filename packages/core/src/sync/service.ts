import type { Account } from '../accounts/account';
import { Pace } from '../accounts/pace';
import { sessionOf } from '../accounts/session';
import { UserError } from '../errors';
import type { Ref } from '../records/fields';
import type { Store } from '../store/store';
import type { Bytes } from '../vault/ports';
import { fetchFile } from './files';
import { type HttpPorts, HttpSyncStore } from './http-sync-store';
import { type LoopStatus, SyncLoop } from './loop';
import { follow, follows, type Membership } from './membership';
import { BUDGET, type FileRef, type OnProgress, type SyncStore } from './protocol';
import { PAUSED_KEY, syncSettingsTable } from './tables';

/** Why nothing is being sent. */
export type Idle = 'no-team' | 'signed-out' | 'paused' | 'offline';

export interface SyncStatus extends LoopStatus {
  idle?: Idle;
}

export interface ServicePorts extends Pick<HttpPorts, 'openSocket'> {
  store: Store;
  account: Account;
  onRejected?(records: Ref[]): void;
}

function membershipIn(store: Store): Membership | undefined {
  const session = sessionOf(store);
  return session && { userId: session.user.id, team: session.team };
}

/** Makes the store follow the signed-in account, and runs the sync loop whenever it may. */
export class SyncService {
  status: SyncStatus = { live: false, idle: 'offline' };
  private active?: { key: string; loop: SyncLoop; remote: SyncStore };
  /** Outlasts a loop, so that a network which comes and goes loses neither the pace nor a download's start. */
  private link?: { key: string; remote: SyncStore; pace: Pace };
  private readonly listeners = new Set<() => void>();
  private online = false;
  private following = false;

  constructor(private readonly ports: ServicePorts) {}

  /** Returns the way to stop. Nothing is sent until `setOnline(true)`. */
  start(): () => void {
    const unsubscribe = this.ports.store.subscribe(() => this.review());
    this.review();
    return () => {
      unsubscribe();
      this.setOnline(false);
    };
  }

  setOnline(online: boolean): void {
    this.online = online;
    this.review();
  }

  syncNow(): void {
    this.active?.loop.syncNow();
  }

  async fetchFile(target: FileRef, onProgress?: OnProgress): Promise<Bytes> {
    if (!this.active) throw new UserError('This file is not on this device. Connect and sync to fetch it.');
    return fetchFile(this.ports.store, this.active.remote, target, onProgress);
  }

  /** An arrow, so that React can hold it unbound. */
  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Runs as each write commits, so a loop stops before it could send anything under a new sign-in. */
  private review(): void {
    const { store, account, openSocket, onRejected = () => {} } = this.ports;
    const session = sessionOf(store);
    const membership = membershipIn(store);
    const settled = !membership || follows(store, membership);
    if (!settled) void this.follow();

    const idle = this.idleReason();
    const key = settled && !idle ? `${session?.deviceId}/${session?.team?.id}` : undefined;
    if (key === this.active?.key && idle === this.status.idle) return;
    this.active?.loop.stop();
    this.active = undefined;
    this.report({ live: false, idle });
    if (!key || !session?.team) return;
    if (this.link?.key !== key) {
      const { clock } = store;
      const where = { server: session.server, teamId: session.team.id };
      const remote = new HttpSyncStore({ ...where, connection: account.connection, openSocket, clock });
      this.link = { key, remote, pace: new Pace(BUDGET, clock) };
    }
    const { remote, pace } = this.link;
    const onStatus = (status: LoopStatus) => this.report(status);
    const loop = new SyncLoop({ store, remote, pace, onStatus, onRejected, reloadRoster: () => account.reload() });
    this.active = { key, loop, remote };
  }

  private idleReason(): Idle | undefined {
    const { store } = this.ports;
    const session = sessionOf(store);
    if (!session?.tokens) return 'signed-out';
    if (!session.team) return 'no-team';
    if (store.rows(syncSettingsTable).get(PAUSED_KEY)) return 'paused';
    return this.online ? undefined : 'offline';
  }

  private async follow(): Promise<void> {
    if (this.following) return;
    this.following = true;
    const { store } = this.ports;
    try {
      await store.transact((tx) => {
        this.following = false;
        const membership = membershipIn(store);
        if (membership && !follows(store, membership)) follow(tx, membership);
      });
    } catch (failure) {
      this.following = false;
      this.report({ ...this.status, failure });
    }
  }

  private report(status: SyncStatus): void {
    this.status = status;
    for (const listener of [...this.listeners]) listener();
  }
}
