import { randomUUID } from 'node:crypto';
import { Refusal } from '@ca/core/accounts/refusals';
import type { Registration } from '@ca/core/accounts/schemas';
import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../context';
import { setting } from '../db/settings';
import type { Db } from '../db/tables';
import { enterTeam, invitingTeam, removeMember } from '../teams/membership';
import { type Caller, callerOf, lockTeam } from './caller';
import { digest, randomCode } from './tokens';

export const newEnrolmentCode = () => randomCode(12);

/** Lets someone sign up without an invite, as a team's first lead must. */
export const enrolmentCode = (db: Db) => setting(db, 'enrolmentCode', newEnrolmentCode);

/** Argon2id at OWASP's setting. */
const hashPassword = (password: string) => hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });

/** Returns the new user's id. An invite code also joins its team. */
export async function createUser({ db, bus, clock }: Context, { name, email, password, code }: Registration) {
  const enrolled = digest(code) === digest(await enrolmentCode(db));
  const user = { id: randomUUID(), name, email, passwordHash: await hashPassword(password), createdAt: clock.now() };
  const teamId = await db.transaction().execute(async (trx) => {
    const invitedTo = enrolled ? undefined : await invitingTeam(trx, clock, code);
    const created = await trx
      .insertInto('users')
      .values({ ...user, role: 'member' })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) throw new Refusal('email-taken');
    if (invitedTo) await enterTeam(trx, user.id, invitedTo, 'member');
    return invitedTo;
  });
  if (teamId) bus.publish({ type: 'team', teamId });
  return user.id;
}

/** Returns the user's id. An unknown address gets the same answer as a wrong password, and takes as long. */
export async function checkCredentials(db: Db, email: string, password: string): Promise<string> {
  const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (!user) await hashPassword(password);
  if (!user || !(await verify(user.passwordHash, password))) throw new Refusal('sign-in-failed');
  if (user.disabledAt !== null) throw new Refusal('account-disabled');
  return user.id;
}

export async function checkPassword(db: Db, userId: string, password: string): Promise<void> {
  const user = await db.selectFrom('users').select('passwordHash').where('id', '=', userId).executeTakeFirst();
  if (!user || !(await verify(user.passwordHash, password))) throw new Refusal('wrong-password');
}

/** Signs out every device but the one named, since the old password may be how they got in. */
export async function setPassword({ db, bus }: Context, userId: string, password: string, keptDeviceId = '') {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await trx.deleteFrom('devices').where('userId', '=', userId).where('id', '!=', keptDeviceId).execute();
  });
  bus.publish({ type: 'user', userId });
}

export async function deleteUser({ db, bus, clock }: Context, { userId, deviceId }: Caller): Promise<void> {
  const teamId = await db.transaction().execute(async (trx) => {
    const { teamId } = await callerOf(trx, deviceId);
    if (teamId) {
      await lockTeam(trx, teamId);
      await removeMember(trx, clock, teamId, userId);
    }
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    return teamId;
  });
  bus.publish({ type: 'user', userId });
  if (teamId) bus.publish({ type: 'team', teamId });
}
