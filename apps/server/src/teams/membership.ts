import { randomUUID } from 'node:crypto';
import { Refusal } from '@ca/core/accounts/refusals';
import { CODE_LENGTH, type Profile } from '@ca/core/accounts/schemas';
import { type Clock, HOUR } from '@ca/core/clock';
import type { Role } from '@ca/core/records/permissions';
import { lockTeam } from '../accounts/caller';
import { randomCode } from '../accounts/tokens';
import type { Db } from '../db/tables';

const INVITE_LIFETIME = 72 * HOUR;

const newInvite = (clock: Clock) => ({
  inviteCode: randomCode(CODE_LENGTH),
  inviteExpiresAt: clock.now() + INVITE_LIFETIME,
});

export async function profileOf(db: Db, userId: string): Promise<Profile> {
  const found = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!found) throw new Refusal('device-revoked');
  const { email, name, teamId, role } = found;
  const user = { id: userId, email, name };
  const team = await db
    .selectFrom('teams')
    .selectAll()
    .where('id', '=', teamId ?? '')
    .executeTakeFirst();
  if (!team) return { user, team: null };
  const members = await db
    .selectFrom('users')
    .select(['id as userId', 'name', 'email', 'role'])
    .where('teamId', '=', team.id)
    .orderBy('name')
    .orderBy('id')
    .execute();
  const everyone = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'name'])
    .where('memberships.teamId', '=', team.id)
    .orderBy('userId')
    .execute();
  const former = everyone.filter((each) => !members.some((member) => member.userId === each.userId));
  const invite = role === 'lead' ? { code: team.inviteCode, expiresAt: team.inviteExpiresAt } : null;
  return { user, team: { id: team.id, name: team.name, role, members, former, invite } };
}

/** The team that this code invites to, locked so that the code is not replaced meanwhile. */
export async function invitingTeam(trx: Db, clock: Clock, code: string): Promise<string> {
  const find = trx.selectFrom('teams').select('id').where('inviteCode', '=', code);
  const candidate = await find.where('inviteExpiresAt', '>', clock.now()).executeTakeFirst();
  if (candidate) await lockTeam(trx, candidate.id);
  if (!candidate || !(await find.executeTakeFirst())) throw new Refusal('code-invalid');
  return candidate.id;
}

export async function enterTeam(trx: Db, userId: string, teamId: string, role: Role): Promise<void> {
  const { numUpdatedRows } = await trx
    .updateTable('users')
    .set({ teamId, role })
    .where('id', '=', userId)
    .where('teamId', 'is', null)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new Refusal('already-in-team');
  await trx
    .insertInto('memberships')
    .values({ teamId, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function createTeam(trx: Db, clock: Clock, userId: string, name: string): Promise<void> {
  const id = randomUUID();
  await trx
    .insertInto('teams')
    .values({ id, name, createdBy: userId, ...newInvite(clock) })
    .execute();
  await enterTeam(trx, userId, id, 'lead');
}

export async function renewInvite(trx: Db, clock: Clock, teamId: string): Promise<void> {
  await trx.updateTable('teams').set(newInvite(clock)).where('id', '=', teamId).execute();
}

/** Changes one member under the team's lock. Returns how many remain, of whom one must be a lead who can sign in. */
async function changeMember(trx: Db, teamId: string, userId: string, change: { role: Role; teamId?: null }) {
  const members = trx.selectFrom('users').select(['id', 'role', 'disabledAt']).where('teamId', '=', teamId);
  const before = await members.where('id', '=', userId).executeTakeFirst();
  if (!before) throw new Refusal('not-found', 'That person is no longer in the team.');
  await trx.updateTable('users').set(change).where('id', '=', userId).execute();
  const remaining = await members.execute();
  const led = remaining.some(({ role, disabledAt }) => role === 'lead' && disabledAt === null);
  if (before.role === 'lead' && remaining.length > 0 && !led) throw new Refusal('last-lead');
  return remaining.length;
}

export async function setRole(trx: Db, teamId: string, userId: string, role: Role): Promise<void> {
  await changeMember(trx, teamId, userId, { role });
}

/** Whoever goes may know the invite code, so it is replaced. A team left empty is deleted, with its records. */
export async function removeMember(trx: Db, clock: Clock, teamId: string, userId: string): Promise<void> {
  const remaining = await changeMember(trx, teamId, userId, { role: 'member', teamId: null });
  if (remaining > 0) await renewInvite(trx, clock, teamId);
  else await trx.deleteFrom('teams').where('id', '=', teamId).execute();
}
