import { Refusal } from '@ca/core/accounts/refusals';
import type { Role } from '@ca/core/records/permissions';
import type { Api, Context } from '../context';
import { isPostgres } from '../db/dialect';
import type { Db } from '../db/tables';

export interface Caller {
  userId: string;
  deviceId: string;
  teamId: string | null;
  role: Role;
}

export interface TeamCaller extends Caller {
  teamId: string;
}

/** Who holds this device now. Refuses a revoked device and a disabled account. */
export async function callerOf(db: Db, deviceId: string): Promise<Caller> {
  const row = await db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select(['userId', 'teamId', 'role', 'disabledAt'])
    .where('devices.id', '=', deviceId)
    .executeTakeFirst();
  if (!row) throw new Refusal('device-revoked');
  if (row.disabledAt !== null) throw new Refusal('account-disabled');
  return { userId: row.userId, deviceId, teamId: row.teamId, role: row.role };
}

export async function authenticate({ db, tokens }: Api, token: string): Promise<Caller> {
  return callerOf(db, await tokens.deviceOf(token));
}

export function requireMember(caller: Caller, teamId: string | undefined, role: Role = 'member'): TeamCaller {
  if (!teamId || caller.teamId !== teamId) throw new Refusal('not-a-member');
  if (role === 'lead' && caller.role !== 'lead') throw new Refusal('lead-only');
  return { ...caller, teamId };
}

/** Holds back the team's other transactions, on every node, until this one ends. */
export async function lockTeam(trx: Db, teamId: string): Promise<void> {
  const query = trx.selectFrom('teams').select('id').where('id', '=', teamId);
  if (isPostgres(trx)) await query.forNoKeyUpdate().execute();
}

/** One transaction, serialised per team, that begins by checking the device, membership and role again. */
export function inTeam<Result>(
  db: Db,
  { deviceId, teamId }: TeamCaller,
  work: (trx: Db, caller: TeamCaller) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await lockTeam(trx, teamId);
    return work(trx, requireMember(await callerOf(trx, deviceId), teamId));
  });
}

export interface Watcher {
  onRecords(): void;
  onTeam(): void;
  /** The caller lost access (a `Refusal`), or it could not be checked. Nothing follows. */
  onEnd(reason: unknown): void;
}

/** Follows a team's events, from any node, for as long as the caller may see them. Returns the way to stop. */
export function watchTeam({ db, bus }: Context, { userId, deviceId, teamId }: TeamCaller, watcher: Watcher) {
  let watching = true;
  function stop() {
    watching = false;
    unsubscribe();
  }
  async function ifStillMember(...wakers: (() => void)[]) {
    try {
      requireMember(await callerOf(db, deviceId), teamId);
      if (watching) for (const wake of wakers) wake.call(watcher);
    } catch (reason) {
      if (watching) watcher.onEnd(reason);
      stop();
    }
  }
  const unsubscribe = bus.subscribe((event) => {
    if (event.type === 'records' && event.teamId === teamId && event.deviceId !== deviceId) watcher.onRecords();
    if (event.type === 'team' && event.teamId === teamId) void ifStillMember(watcher.onTeam);
    if (event.type === 'user' && event.userId === userId) void ifStillMember();
    if (event.type === 'anything') void ifStillMember(watcher.onTeam, watcher.onRecords);
  });
  // Access may have ended between the caller's authentication and this subscription.
  void ifStillMember();
  return stop;
}
