import type { Db } from './tables';

/** Where PostgreSQL nodes hear each other. */
export const CHANNEL_SETTING = 'channel';

/** Reads a setting that all nodes share. The first to ask creates it. */
export async function setting(db: Db, name: string, create: () => string): Promise<string> {
  await db
    .insertInto('settings')
    .values({ name, value: create() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db.selectFrom('settings').select('value').where('name', '=', name).executeTakeFirstOrThrow();
  return value;
}
