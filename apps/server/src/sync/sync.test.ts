import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { DAY } from '@ca/core/clock';
import { conflictsOf } from '@ca/core/sync/conflicts';
import { fetchFile } from '@ca/core/sync/files';
import { outboxOf, takeBatch } from '@ca/core/sync/outbox';
import { HEARTBEAT, SHARED_PART_CHARACTERS } from '@ca/core/sync/protocol';
import { PAUSED_KEY, syncSettingsTable, teamIn, uploadTable } from '@ca/core/sync/tables';
import { expect, onTestFinished, test, vi } from 'vitest';
import { testServer } from '../../test/server';
import { byHand, listen, running } from '../../test/syncing';
import { purgeTrash } from './purge';

const eventually = (check) => vi.waitFor(check, { timeout: 40_000 });
const names = ({ store }) => store.list('contact').map(({ name }) => name);
const share = (client, name) => client.do((tx) => tx.create('contact', { name }, { shared: true }));

async function setUp() {
  const server = await testServer();
  const { lead, member } = await server.team('Lead', 'Member');
  const rows = (table) => server.api.db.selectFrom(table).selectAll().execute();
  return { server, rows, lead: await byHand(lead), member: await byHand(member) };
}

test('a reply lost ten times gives one record, no conflict and an empty outbox', async () => {
  const { rows, lead, member } = await setUp();
  await share(member, 'Amina');
  member.link.fetch = (...call) => fetch(...call).then(() => Promise.reject(new Error('cut')));
  for (let tries = 0; tries < 10; tries++) await expect(member.sync()).rejects.toThrow('cannot be reached');
  member.link.fetch = fetch;
  for (const client of [member, lead]) await client.sync();
  expect([names(lead), conflictsOf(member.store), outboxOf(member.store).pending]).toEqual([['Amina'], [], []]);
  expect(await rows('commits')).toHaveLength(1);
});

test('a part over the stated size is denied, whatever the device checked', async () => {
  const { rows, member } = await setUp();
  await share(member, 'Amina');
  const { push } = takeBatch(member.store, 1000);
  const main = push[0].versions.find(({ part }) => part === 'main');
  main.version = { ...main.version, body: { ...main.version.body, unknown: 'x'.repeat(SHARED_PART_CHARACTERS) } };
  const { denied } = await member.remote.push({ mark: null, since: 0, cursor: 0, budget: 1000 }, push);
  expect([denied.length, await rows('records')]).toEqual([push[0].versions.length, []]);
});

test('twenty parallel pushes of one change give one revision', async () => {
  const { rows, member } = await setUp();
  await share(member, 'Amina');
  const { push } = takeBatch(member.store, 1000);
  const position = { mark: null, since: 0, cursor: 0, budget: 1000 };
  const replies = await Promise.all(Array.from({ length: 20 }, () => member.remote.push(position, push)));
  expect(replies.flatMap(({ denied }) => denied)).toEqual([]);
  expect(await rows('commits')).toHaveLength(1);
});

test.each([
  ['a captive portal', () => new Response('<html>', { headers: { 'content-type': 'text/html' } })],
  ['a proxy’s error', () => new Response('Bad gateway', { status: 502 })],
  ['a reply that is cut off', () => new Response('{"cursor":')],
])('%s reverts nothing', async (_, answer) => {
  const { member } = await setUp();
  await share(member, 'Amina');
  member.link.fetch = async () => answer();
  await expect(member.sync()).rejects.toThrow('cannot be reached');
  expect([names(member), outboxOf(member.store).pending.length]).toEqual([['Amina'], 1]);
});

test('an edit and a new role arrive over the socket, and nothing is sent while sync is off', async () => {
  const { lead, member } = await setUp();
  const services = [running(lead), running(member)];
  await eventually(() => expect(services.map(({ status }) => status.live)).toEqual([true, true]));
  await share(member, 'Amina');
  await eventually(() => expect(names(lead)).toEqual(['Amina']));
  await lead.account.setRole(member.userId, 'lead');
  await eventually(() => expect(member.store.identity.role).toBe('lead'));

  await member.do((tx) => tx.put(syncSettingsTable, PAUSED_KEY, true));
  member.link.fetch = vi.fn(fetch);
  await share(member, 'Bilal');
  services[1].syncNow();
  expect(services[1].status).toEqual({ live: false, idle: 'paused' });
  expect(member.link.fetch).not.toHaveBeenCalled();
  await member.do((tx) => tx.put(syncSettingsTable, PAUSED_KEY, false));
  await eventually(() => expect(names(lead)).toEqual(['Amina', 'Bilal']));
});

test('a commit or a revocation that was never announced reaches a socket at its next check', async () => {
  const { server, lead, member } = await setUp();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const [leads, members] = [await listen(lead, lead.session.team.id), await listen(member, lead.session.team.id)];
  server.api.bus.publish = () => {};
  await share(member, 'Amina');
  await member.sync();
  await lead.account.revokeDevice(member.session.deviceId);
  vi.advanceTimersByTime(HEARTBEAT);
  expect(await members.closed).toBe(4401);
  const told = JSON.stringify({ mark: teamIn(member.store).mark });
  while (!leads.heard.includes(told)) await once(leads.socket, 'message');
});

test('without a socket, polling brings a teammate’s edit', async () => {
  const { lead, member } = await setUp();
  running(lead, {
    openSocket() {
      throw new Error('blocked');
    },
  });
  await eventually(() => expect(teamIn(lead.store).syncedAt).toBeDefined());
  await share(member, 'Amina');
  await member.sync();
  await eventually(() => expect(names(lead)).toEqual(['Amina']));
});

test('a removed member keeps their own records as private, and loses the team’s', async () => {
  const { lead, member } = await setUp();
  await share(lead, 'The lead’s');
  await lead.sync();
  await share(member, 'Mine');
  running(member);
  await eventually(() => expect(names(member)).toHaveLength(2));
  await lead.account.removeMember(member.userId);
  await eventually(() => expect(member.store.list('contact')).toMatchObject([{ name: 'Mine', shared: false }]));
});

test('the outbox is never sent under another account', async () => {
  const { server, rows, member } = await setUp();
  await share(member, 'Unsent');
  await member.account.auth.signOut();
  const service = running(member);
  await member.account.auth.signIn(server.url, {
    email: 'lead@example.test',
    password: 'correct horse battery staple',
  });
  await eventually(() => expect(service.status.live).toBe(true));
  expect(member.store.list('contact')).toMatchObject([{ name: 'Unsent', shared: false }]);
  expect(await rows('records')).toEqual([]);
});

test('the server purges a record 30 days after its delete, and keeps none of its text', async () => {
  const { server, rows, lead, member } = await setUp();
  const id = await share(member, 'Amina');
  await member.do((tx) => tx.trash('contact', id));
  for (const client of [member, lead]) await client.sync();
  const purgeAfter = (days) => purgeTrash({ ...server.api, clock: { now: () => server.clock.now() + days * DAY } });
  await purgeAfter(29);
  expect(JSON.stringify(await rows('records'))).toContain('Amina');
  await purgeAfter(30);
  expect(JSON.stringify(await rows('records'))).not.toContain('Amina');
  await lead.sync();
  expect(lead.store.get('contact', id)).toBeUndefined();
});

test.each([
  ['an unshare', (tx, id) => tx.setShared('assessment', id, false), 0],
  ['its removal from the record', (tx, id) => tx.update('assessment', id, { photos: [] }), 0],
  ['a delete', (tx, id) => tx.trash('assessment', id), 1],
])('a photo travels on request, and a teammate’s copy goes with %s', async (_, remove, keptOnServer) => {
  const { rows, lead, member } = await setUp();
  const [file, bytes] = ['photo-1', new Uint8Array(randomBytes(200_000))];
  const id = await member.do((tx) => {
    tx.putFile(file, bytes);
    const visit = { siteId: 'site', template: 'school', visitedAt: '2027-01-06T08:00:00.000Z' };
    return tx.create('assessment', { ...visit, photos: [{ id: file, width: 4, height: 3 }] }, { shared: true });
  });
  await member.sync();
  await lead.sync();
  const target = { kind: 'assessment', id, file };
  await expect(fetchFile(lead.store, lead.remote, target)).rejects.toThrow('not uploaded');
  running(member);
  await eventually(() => expect(member.store.rows(uploadTable).size).toBe(0));
  expect(await lead.store.fileIds()).toEqual([]);
  await fetchFile(lead.store, lead.remote, target);
  expect(Buffer.from(await lead.store.readFile(file)).equals(bytes)).toBe(true);

  await member.do((tx) => remove(tx, id));
  await eventually(() => expect(outboxOf(member.store).pending).toEqual([]));
  await lead.sync();
  expect(await lead.store.fileIds()).toEqual([]);
  expect(Math.min(1, (await rows('filePieces')).length)).toBe(keptOnServer);
});
