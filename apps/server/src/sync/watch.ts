import { HEARTBEAT } from '@ca/core/sync/protocol';
import { callerOf, requireMember, type TeamCaller } from '../accounts/caller';
import type { Commit } from '../bus';
import type { Context } from '../context';

export interface Watcher {
  onCommit(commit: Commit): void;
  /** The roster may have changed, or the whole database. */
  onTeam(): Promise<void>;
  /** Now and then, since a node that stops just after a commit announces nothing. */
  onCheck(): Promise<void>;
  /** The caller lost access (a `Refusal`), or it could not be checked. Nothing follows. */
  onEnd(reason: unknown): void;
}

/** Follows a team's events, from any node, for as long as the caller may see them. Returns the way to stop. */
export function watchTeam({ db, bus }: Context, caller: TeamCaller, watcher: Watcher): () => void {
  let watching = true;
  async function ifStillMember(wake?: () => Promise<void>) {
    try {
      requireMember(await callerOf(db, caller.deviceId), caller.teamId);
      if (watching) await wake?.();
    } catch (reason) {
      if (watching) watcher.onEnd(reason);
      stop();
    }
  }
  const unsubscribe = bus.subscribe(caller, (event) => {
    if (event.type === 'records') watcher.onCommit(event.commit);
    else void ifStillMember(event.type === 'user' ? undefined : watcher.onTeam);
  });
  const checks = setInterval(() => ifStillMember(watcher.onCheck), HEARTBEAT);
  function stop() {
    watching = false;
    clearInterval(checks);
    unsubscribe();
  }
  // Access may have ended between the caller's authentication and this subscription.
  void ifStillMember();
  return stop;
}
