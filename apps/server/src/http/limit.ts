import { Refusal } from '@ca/core/accounts/refusals';
import { MINUTE, SECOND } from '@ca/core/clock';
import { count } from '@ca/core/text';
import { digest } from '../accounts/tokens';
import type { Context } from '../context';

export interface Limit {
  key: string;
  max: number;
  /** In milliseconds. */
  window: number;
}

/** Counts one attempt, and refuses it past the limit. The count is in the database, so all nodes share it. */
export async function spend({ db, clock }: Context, { key, max, window }: Limit): Promise<void> {
  const now = clock.now();
  await db.deleteFrom('attempts').where('resetAt', '<=', now).execute();
  const spent = await db
    .insertInto('attempts')
    .values({ key: digest(key), count: 1, resetAt: now + window })
    .onConflict((conflict) => conflict.column('key').doUpdateSet((eb) => ({ count: eb('attempts.count', '+', 1) })))
    .returningAll()
    .executeTakeFirstOrThrow();
  if (spent.count <= max) return;
  const wait = spent.resetAt - now;
  const message = `Too many attempts. Try again in ${count(Math.ceil(wait / MINUTE), 'minute')}.`;
  throw new Refusal('rate-limited', message, Math.ceil(wait / SECOND));
}

/** Limits wrong guesses. Each is counted before it is checked, so that parallel ones cannot slip through. */
export async function guess<Result>(context: Context, limits: Limit[], check: () => Promise<Result>): Promise<Result> {
  for (const limit of limits) await spend(context, limit);
  const result = await check();
  const keys = limits.map(({ key }) => digest(key));
  await context.db
    .updateTable('attempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('key', 'in', keys)
    .execute();
  return result;
}

export async function forgive({ db }: Context, { key }: Limit): Promise<void> {
  await db.deleteFrom('attempts').where('key', '=', digest(key)).execute();
}

const GUESS_WINDOW = 15 * MINUTE;

export const byAccount = (account: string): Limit => ({ key: `account:${account}`, max: 10, window: GUESS_WINDOW });
/** Higher, since a whole team may share one address. */
export const byAddress = (ip: string): Limit => ({ key: `address:${ip}`, max: 50, window: GUESS_WINDOW });
