import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { DAY } from '@ca/core/clock';
import { exchange } from '@ca/core/sync/exchange';
import { fetchFile } from '@ca/core/sync/files';
import { outboxOf } from '@ca/core/sync/outbox';
import { BUDGET } from '@ca/core/sync/protocol';
import { expect, test, vi } from 'vitest';
import { refusalOf, testServer } from '../../test/server';
import { byHand } from '../../test/syncing';
import { dropExpiredParcels } from './parcels';

const noise = (length) => createHash('shake256', { outputLength: length }).digest();
/** About 70 kB, however it is compressed. */
const NOTES = noise(70_000).toString('base64');

async function setUp() {
  const server = await testServer();
  const { teamId, lead, member } = await server.team('Lead', 'Member');
  const parcels = () => server.api.db.selectFrom('filePieces').select('key').distinct().execute();
  return { server, teamId, parcels, lead: await byHand(lead), member: await byHand(member) };
}

/** A link that carries 12 kB and then stays down until `mend`, so nothing longer ever crosses in one request. */
function spoil(client) {
  let left = 0;
  function carry(length) {
    left -= length;
    if (left < 0) throw new Error('cut');
  }
  client.link.fetch = async (url, request) => {
    carry(request.body?.length ?? 0);
    const response = await fetch(url, request);
    carry((await response.clone().arrayBuffer()).byteLength);
    return response;
  };
  /** Resolves to how many times the link had to come back. */
  return async function untilDone(attempt) {
    for (let mended = 1; mended <= 40; mended++) {
      left = 12_000;
      if ((await refusalOf(attempt())) === 'accepted') return mended;
    }
    throw new Error('It never got through');
  };
}

const shareLong = (client) =>
  client.do((tx) => tx.create('contact', { name: 'Amina', notes: NOTES }, { shared: true }));
const once = ({ store, remote }) => exchange(store, remote, BUDGET.least);

test('a record many times longer than the link lasts goes up and down, each byte about once', async () => {
  const { lead, member } = await setUp();
  const id = await shareLong(member);
  expect(await spoil(member)(() => once(member))).toBeLessThan(20);
  expect(outboxOf(member.store).pending).toEqual([]);
  expect(await spoil(lead)(() => once(lead))).toBeLessThan(20);
  expect(lead.store.get('contact', id).notes).toBe(NOTES);
});

test('a photo’s download goes on from where the link was lost', async () => {
  const { lead, member } = await setUp();
  const [file, bytes] = ['photo-1', new Uint8Array(noise(70_000))];
  const visit = { siteId: 'site', template: 'school', visitedAt: '2027-01-06T08:00:00.000Z' };
  const photos = [{ id: file, width: 4, height: 3 }];
  const id = await member.do((tx) => {
    tx.putFile(file, bytes);
    return tx.create('assessment', { ...visit, photos }, { shared: true });
  });
  const target = { kind: 'assessment', id, file };
  for (const client of [member, lead]) await client.sync();
  await member.remote.putFile(target, { offset: 0, size: bytes.length, bytes });
  await spoil(lead)(() => fetchFile(lead.store, lead.remote, target));
  expect(Buffer.from(await lead.store.readFile(file)).equals(bytes)).toBe(true);
});

test('a transfer that the device abandons sends nothing more', async () => {
  const { member } = await setUp();
  await shareLong(member);
  member.link.fetch = vi.fn((url, request) => {
    if (request.body.length > 0) member.remote.abort();
    return fetch(url, request);
  });
  await expect(member.sync()).rejects.toThrow('cannot be reached');
  expect(member.link.fetch).toHaveBeenCalledTimes(2);
});

test('a parcel goes when its record is unshared, or after a day', async () => {
  const { server, parcels, member } = await setUp();
  const id = await shareLong(member);
  await once(member);
  expect(await parcels()).toHaveLength(1);
  await member.do((tx) => tx.setShared('contact', id, false));
  await member.sync();
  expect(await parcels()).toEqual([]);

  await shareLong(member);
  await once(member);
  await dropExpiredParcels(server.api);
  expect(await parcels()).toHaveLength(1);
  server.clock.advance(DAY);
  await dropExpiredParcels(server.api);
  expect(await parcels()).toEqual([]);
});

test.each([
  ['is not gzip', Buffer.from('text'), 'malformed'],
  ['holds no changes', gzipSync('{}'), 'malformed'],
  ['nests without end', gzipSync('['.repeat(1000)), 'too-large'],
  ['inflates past the limit', gzipSync(Buffer.alloc(40e6)), 'malformed'],
])('a parcel that %s is refused and dropped, and was never a teammate’s to use', async (_, body, code) => {
  const { teamId, parcels, lead, member } = await setUp();
  const headers = { 'content-type': 'application/octet-stream' };
  const path = `/teams/${teamId}/parcels/mine?offset=0&size=${body.length}`;
  await member.connection.fetch(path, { method: 'PUT', headers, body });
  const request = { mark: null, since: 0, cursor: 0, budget: 1, parcel: 'mine' };
  const use = ({ connection }) => refusalOf(connection.call('POST', `/teams/${teamId}/sync`, undefined, request));
  expect([await use(lead), await use(member), await parcels()]).toEqual(['not-found', code, []]);
});
