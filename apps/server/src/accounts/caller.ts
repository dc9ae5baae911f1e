import { Refusal } from '@ca/core/accounts/refusals';
import type { Role } from '@ca/core/records/permissions';
import type { Api } from '../context';
import { isPostgres } from '../db/dialect';
import { prepared } from '../db/prepared';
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

const holderOf = prepared((db, deviceId: string) =>
  db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select(['userId', 'teamId', 'role', 'disabledAt'])
    .where('devices.id', '=', deviceId),
);

/** Who holds this device now. Refuses a revoked device and a disabled account. */
export async function callerOf(db: Db, deviceId: string): Promise<Caller> {
  const [row] = await holderOf(db, deviceId);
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

const lockRow = prepared((db, teamId: string) =>
  db.selectFrom('teams').select('id').where('id', '=', teamId).forNoKeyUpdate(),
);

/** Holds back the team's other transactions, on every node, until this one ends. */
export async function lockTeam(trx: Db, teamId: string): Promise<void> {
  if (isPostgres(trx)) await lockRow(trx, teamId);
}

/** One transaction, serialised per team, that begins by checking the device, membership and role again. */
export function inTeam<Result>(
  { transact }: Api,
  { deviceId, teamId }: TeamCaller,
  work: (trx: Db, caller: TeamCaller) => Promise<Result>,
): Promise<Result> {
  return transact(async (trx) => {
    await lockTeam(trx, teamId);
    return work(trx, requireMember(await callerOf(trx, deviceId), teamId));
  });
}
