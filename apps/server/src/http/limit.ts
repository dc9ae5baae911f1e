import { Refusal } from '@ca/core/accounts/refusals';
import { MINUTE, SECOND } from '@ca/core/clock';
import { count } from '@ca/core/text';
import { digest } from '../accounts/tokens';
import type { Context } from '../context';

export interface Limit {
  key: string;
  /** An IP address, when each has a count of its own. */
  from?: string;
  max: number;
  /** In milliseconds. */
  window: number;
}

const rowKey = ({ key, from }: Limit) => digest(key) + (from ? digest(from) : '');

/** Counts one attempt, and refuses it past the limit. The count is in the database, so all nodes share it. */
export async function spend({ db, clock }: Context, limit: Limit): Promise<void> {
  const { max, window } = limit;
  const now = clock.now();
  await db.deleteFrom('attempts').where('resetAt', '<=', now).execute();
  const spent = await db
    .insertInto('attempts')
    .values({ key: rowKey(limit), count: 1, resetAt: now + window })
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
  await context.db
    .updateTable('attempts')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('key', 'in', limits.map(rowKey))
    .execute();
  return result;
}

/** For every address. */
export async function forgive({ db }: Context, { key }: Limit): Promise<void> {
  await db
    .deleteFrom('attempts')
    .where('key', 'like', `${digest(key)}%`)
    .execute();
}

const GUESS_WINDOW = 15 * MINUTE;

export const byAccount = (account: string): Limit => ({ key: `account:${account}`, max: 10, window: GUESS_WINDOW });
/** Anyone may know an e-mail address, so guesses from one place stop long before its owner is locked out elsewhere. */
export const bySignIn = (email: string, ip: string): Limit[] => [
  { ...byAccount(email), from: ip },
  { ...byAccount(email), max: 100 },
];
/** Higher, since a whole team may share one address. */
export const byAddress = (ip: string): Limit => ({ key: `address:${ip}`, max: 50, window: GUESS_WINDOW });
