import { formatCode } from '@ca/core/accounts/schemas';
import { UserError } from '@ca/core/errors';
import { randomCode } from '../accounts/tokens';
import { enrolmentCode, newEnrolmentCode, setPassword } from '../accounts/users';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { byAccount, forgive } from '../http/limit';

export function listAccounts(db: Db) {
  return db
    .selectFrom('users')
    .leftJoin('teams', 'teams.id', 'users.teamId')
    .select(['email', 'users.name', 'teams.name as team', 'role', 'disabledAt'])
    .select(({ selectFrom }) => {
      const devices = selectFrom('devices').whereRef('userId', '=', 'users.id');
      return [
        devices.select(({ fn }) => fn.countAll<number>().as('total')).as('devices'),
        devices.select(({ fn }) => fn.max('lastSeenAt').as('latest')).as('lastSeenAt'),
      ];
    })
    .orderBy('email')
    .execute();
}

async function userWith(db: Db, email: string) {
  const user = await db.selectFrom('users').selectAll().where('email', '=', email.toLowerCase()).executeTakeFirst();
  if (!user) throw new UserError(`No account has the address ${email}.`);
  return user;
}

export async function disableAccount({ db, clock }: Context, email: string): Promise<void> {
  const { id } = await userWith(db, email);
  await db.updateTable('users').set({ disabledAt: clock.now() }).where('id', '=', id).execute();
}

/** Its devices must sign in again: a lost one may be why it was disabled. */
export async function enableAccount({ db }: Context, email: string): Promise<void> {
  const { id, disabledAt } = await userWith(db, email);
  if (disabledAt === null) return;
  await db.deleteFrom('devices').where('userId', '=', id).execute();
  await db.updateTable('users').set({ disabledAt: null }).where('id', '=', id).execute();
}

/** Returns the new password. */
export async function resetPassword(context: Context, email: string): Promise<string> {
  const user = await userWith(context.db, email);
  const password = formatCode(randomCode(20)).toLowerCase();
  await setPassword(context, user.id, password);
  await forgive(context, byAccount(user.email));
  return password;
}

/** For a team whose only lead is gone. */
export async function makeLead({ db }: Context, email: string): Promise<void> {
  const { id, teamId } = await userWith(db, email);
  if (!teamId) throw new UserError(`${email} is not in a team.`);
  await db.updateTable('users').set({ role: 'lead' }).where('id', '=', id).execute();
}

export async function currentEnrolmentCode({ db }: Context, renew: boolean): Promise<string> {
  if (renew)
    await db.updateTable('settings').set({ value: newEnrolmentCode() }).where('name', '=', 'enrolmentCode').execute();
  return enrolmentCode(db);
}
