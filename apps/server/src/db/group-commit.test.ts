import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { newStorage } from '../../test/server';
import { openDatabase } from './database';
import { groupCommits } from './group-commit';

async function setUp() {
  const db = await openDatabase({ data: (await newStorage()).data });
  onTestFinished(() => db.destroy());
  const transact = groupCommits(db);
  const put = (name, then = async (_trx) => {}) =>
    transact(async (trx) => {
      await trx.insertInto('settings').values({ name, value: '' }).execute();
      await then(trx);
    });
  const outcomes = async (...jobs) => (await Promise.allSettled(jobs)).map(({ status }) => status);
  const stored = async () => (await db.selectFrom('settings').select('name').execute()).map(({ name }) => name);
  return { db, put, outcomes, stored };
}

test('work that fails undoes its own writes and nobody else’s', async () => {
  const { put, outcomes, stored } = await setUp();
  const refused = () => Promise.reject(new Error('refused'));
  expect(await outcomes(put('a'), put('b', refused), put('c'))).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(await stored()).toEqual(['a', 'c']);
});

test('more work than one group holds is all committed', async () => {
  const { put, stored } = await setUp();
  await Promise.all(Array.from({ length: 100 }, (_, n) => put(String(n))));
  expect(await stored()).toHaveLength(100);
});

test('when the shared commit fails, nobody in the group is told of success', async () => {
  const { put, outcomes, stored } = await setUp();
  async function failAtCommit(trx) {
    await sql`pragma defer_foreign_keys = on`.execute(trx);
    await trx.insertInto('commits').values({ teamId: 'missing', seq: 1, tag: '' }).execute();
  }
  expect(await outcomes(put('a'), put('b', failAtCommit))).toEqual(['rejected', 'rejected']);
  await put('c');
  expect(await stored()).toEqual(['c']);
});

test('a full disk fails its whole group, and later work goes through', async () => {
  const { db, put, outcomes, stored } = await setUp();
  await sql`pragma max_page_count = 100`.execute(db);
  const overflow = (trx) =>
    trx
      .insertInto('settings')
      .values({ name: 'big', value: 'x'.repeat(1e6) })
      .execute();
  expect(await outcomes(put('a'), put('b', overflow), put('c'))).toEqual(['rejected', 'rejected', 'rejected']);
  await put('d');
  expect(await stored()).toEqual(['d']);
});
