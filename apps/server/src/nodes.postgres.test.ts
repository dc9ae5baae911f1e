import { join } from 'node:path';
import { outboxOf } from '@ca/core/sync/outbox';
import { conflictTable } from '@ca/core/sync/tables';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { EVENTUALLY, shareContacts, spawnNode, syncThrough } from '../test/nodes';
import { newStorage, refusalOf, testServer, watch } from '../test/server';
import { backUp, restore } from './admin/backup';
import { openDatabase } from './db/database';
import { CHANNEL_SETTING, setting } from './db/settings';
import { MESSAGE_BYTES } from './sync/live';

/** Both start at once on an empty database. */
async function twoNodes() {
  const storage = await newStorage();
  expect(storage.databaseUrl, 'run this with npm run test:postgres').toBeDefined();
  return Promise.all([testServer({ storage }), testServer({ storage })]);
}

test('a change or a revocation on one node reaches a device on the other', async () => {
  const [one, two] = await twoNodes();
  expect(two.enrolmentCode).toBe(one.enrolmentCode);
  const { teamId, lead, member } = await one.team('Lead', 'Member');
  const seen = await watch(two, member);
  one.api.bus.publish({ type: 'records', teamId, commit: { seq: 1, message: '' } });
  await expect.poll(() => seen, EVENTUALLY).toContain('records');
  await lead.account.revokeDevice(member.session.deviceId);
  await expect.poll(() => seen, EVENTUALLY).toContain('device-revoked');
});

test('the nodes share one count of guesses', async () => {
  const nodes = await twoNodes();
  const guesses = Array.from({ length: 30 }, (_, n) => refusalOf(nodes[n % 2].signIn('Dana', 'wrong')));
  expect((await Promise.all(guesses)).filter((code) => code === 'sign-in-failed')).toHaveLength(10);
});

test('a node that lost its database connections catches up on a revocation that it missed', async () => {
  const [one, two] = await twoNodes();
  const { lead, member } = await one.team('Lead', 'Member');
  const seen = await watch(two, member);
  await sql`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`.execute(one.api.db);
  await lead.account.revokeDevice(member.session.deviceId);
  await expect.poll(() => seen, EVENTUALLY).toContain('device-revoked');
});

test('a database’s own defaults weaken neither the team lock nor durability', async () => {
  const storage = await newStorage();
  const before = await openDatabase(storage);
  const name = sql.id(new URL(storage.databaseUrl).pathname.slice(1));
  await sql`alter database ${name} set synchronous_commit = off`.execute(before);
  await sql`alter database ${name} set default_transaction_isolation = 'repeatable read'`.execute(before);
  await before.destroy();
  const { api } = await testServer({ storage });
  const settings = sql`select current_setting('synchronous_commit') a, current_setting('transaction_isolation') b`;
  expect((await api.transact((trx) => settings.execute(trx))).rows).toEqual([{ a: 'on', b: 'read committed' }]);
});

test('a database that cannot hold every script is refused at start', async () => {
  const { api, storage } = await testServer();
  await sql`create database latin template template0 encoding 'LATIN1'`.execute(api.db);
  const databaseUrl = new URL('latin', storage.databaseUrl).href;
  await expect(openDatabase({ ...storage, databaseUrl })).rejects.toThrow('its encoding is LATIN1');
});

test('each database has a secret channel of its own, which a restore from another leaves as it is', async () => {
  const [source, target] = [await testServer(), await testServer()];
  const channelOf = ({ api }) => setting(api.db, CHANNEL_SETTING, () => 'none');
  const before = await channelOf(target);
  expect(before).toMatch(/^ca_[\da-f]{32}$/);
  expect(await channelOf(source)).not.toBe(before);
  const file = join(source.storage.data, 'backup.sqlite');
  await backUp(source.api.db, file);
  await restore(target.api.db, file, join(target.storage.data, 'undo.sqlite'));
  expect(await channelOf(target)).toBe(before);
});

test('the largest notice, with every character quoted, reaches the other node', async () => {
  const [one, two] = await twoNodes();
  const { teamId, member } = await one.team('Lead', 'Member');
  const seen = await watch(two, member);
  const commit = { seq: 2 ** 53, message: '"'.repeat(MESSAGE_BYTES), deviceId: member.session.deviceId };
  one.api.bus.publish({ type: 'records', teamId, commit });
  await expect.poll(() => seen, EVENTUALLY).toContain('records');
});

test('with one of two nodes killed mid-sync, every record arrives once through the other', async () => {
  const storage = await newStorage();
  const [doomed, survivor] = await Promise.all([spawnNode(storage), spawnNode(storage)]);
  const { lead, member } = await doomed.team('Lead', 'Member');
  let leadsNode = doomed;
  await syncThrough(lead, () => leadsNode);
  await syncThrough(member, () => survivor);

  await shareContacts(lead, 3000);
  await expect.poll(() => member.store.list('contact').length, { ...EVENTUALLY, interval: 1 }).toBeGreaterThan(0);
  await doomed.stop('SIGKILL');
  expect(outboxOf(lead.store).pending.length).toBeGreaterThan(0);
  leadsNode = survivor;

  await expect.poll(() => outboxOf(lead.store).pending.length, EVENTUALLY).toBe(0);
  await expect.poll(() => member.store.list('contact').length, EVENTUALLY).toBe(3000);
  expect(member.store.list('contact')).toEqual(lead.store.list('contact'));
  expect([lead, member].map(({ store }) => store.rows(conflictTable).size)).toEqual([0, 0]);
});
