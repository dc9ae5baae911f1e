import { KINDS, typeOf } from '@ca/core/records/catalog';
import { loadSample } from '@ca/core/sample/load';
import { splitFields } from '@ca/core/store/entry';
import { pack } from '@ca/core/sync/columns';
import { presence } from '@ca/core/sync/parts';
import { newDevice } from '@ca/core/testing/device';
import * as v from 'valibot';
import { expect, test, vi } from 'vitest';
import { testServer } from '../../test/server';
import { byHand, listen } from '../../test/syncing';

const START = { mark: null, since: 0, cursor: 0, budget: 1 };
const SHAREABLE = KINDS.filter((kind) => typeOf(kind).shareable);
const ROLES = ['lead', 'owner', 'assignee', 'other'];

/** A valid record of each kind, as the bodies of its parts. The sample deployment supplies them. */
async function specimens() {
  const { store } = await newDevice();
  await store.transact(loadSample);
  await store.transact((tx) => tx.create('overlay', { shape: 'point', coords: [[43, 11]] }));
  return (kind) => splitFields(typeOf(kind), v.parse(typeOf(kind).schema, store.list(kind)[0]));
}

/** Pushes versions as they are, past the app's own checks. Resolves to whether all were accepted. */
function pusher() {
  let counter = 0;
  return async (client, record, bodies, author = client.userId) => {
    const versions = Object.entries(bodies).map(([part, body]) => ({
      part,
      version: { device: 'test', author, vv: { test: ++counter }, lost: {}, at: counter, body },
    }));
    return (await client.remote.push(START, [{ ...record, versions }])).denied.length === 0;
  };
}

async function setUp() {
  const server = await testServer();
  const { teamId, lead, members } = await server.team('Lead', 'Owner', 'Assignee', 'Other');
  const [owner, assignee, other] = members;
  const clients = { lead, owner, assignee, other };
  for (const client of Object.values(clients)) await byHand(client);
  return { server, teamId, push: pusher(), clients, ...clients };
}

test('each role may do to each collection what the rules say, and the socket tells of nothing else', async () => {
  const { server, teamId, push, clients, lead, owner, assignee, other } = await setUp();
  const bodiesOf = await specimens();
  const access = { ownerId: owner.userId, assigneeId: assignee.userId };
  const [managers, leadOnly] = [['lead', 'owner'], ['lead']];
  const actions = ({ main, status, rank, review }) => ({
    edit: [{ main }, managers],
    delete: [{ main: { ...main, deleted: true } }, managers],
    handOver: [{ access: { ...access, ownerId: other.userId } }, leadOnly],
    assignAnother: [{ access: { ...access, assigneeId: other.userId } }, leadOnly],
    unshare: [{ presence: presence('unshared', {}) }, ['owner']],
    purge: [{ presence: presence('purged', {}) }, managers],
    writeSection: [{ 'sections.extra': { body: 'Text' } }, managers],
    ...(status && { setStatus: [{ status }, ['lead', 'owner', 'assignee']] }),
    ...(rank && { reorder: [{ rank }, leadOnly] }),
    ...(review && { review: [{ review }, leadOnly] }),
  });

  const { heard } = await listen(await server.signIn('Other'), teamId);
  let announced = 1;
  for (const kind of SHAREABLE) {
    const bodies = bodiesOf(kind);
    for (const [action, [change, allowed]] of Object.entries(actions(bodies))) {
      for (const role of ROLES) {
        const record = { kind, id: `${action}-${role}` };
        expect(await push(lead, record, { ...bodies, access })).toBe(true);
        const accepted = await push(clients[role], record, change);
        expect(accepted, `${role} ${action} ${kind}`).toBe(allowed.includes(role));
        announced += accepted ? 2 : 1;
      }
    }
    const { review, ...own } = bodies;
    for (const role of ROLES) {
      const asOwner = await push(
        clients[role],
        { kind, id: `new-${role}` },
        { ...own, access: { ownerId: owner.userId } },
      );
      expect(asOwner, `${role} creates a ${kind} for the owner`).toBe(managers.includes(role));
      if (asOwner) announced += 1;
    }
  }
  await vi.waitFor(() => expect(heard.filter(Boolean)).toHaveLength(announced));
});

test('a private collection, an unreadable body and a forged author are denied, and block nothing else', async () => {
  const { push, lead, owner, other } = await setUp();
  const access = { ownerId: owner.userId };
  for (const kind of KINDS.filter((each) => !SHAREABLE.includes(each))) {
    expect(await push(lead, { kind, id: 'private' }, { access, main: {} }), kind).toBe(false);
  }
  const record = { kind: 'contact', id: 'amina' };
  expect(await push(owner, record, { access, main: { name: 'Amina' } })).toBe(true);
  expect(await push(owner, record, { main: { name: '' } })).toBe(false);
  expect(await push(owner, record, { constructor: {} })).toBe(false);
  expect(await push(owner, { kind: 'contact', id: 'a\0b' }, { access, main: { name: 'Nul' } })).toBe(false);
  expect(await push(other, record, { main: { name: 'As the owner' } }, owner.userId)).toBe(false);
  expect(await push(lead, record, { main: { name: 'Carried for another' } }, other.userId)).toBe(false);
  expect(await push(lead, record, { main: { name: 'Carried', newer: 1 } }, owner.userId)).toBe(true);
  expect(await push(owner, { kind: 'newerKind', id: 'kept' }, { access, main: { any: 1 } })).toBe(true);

  await other.sync();
  expect(other.store.list('contact').map(({ name }) => name)).toEqual(['Carried']);
  expect(other.store.baseOf('contact', 'amina').main[0].body.newer).toBe(1);
  expect(other.store.baseOf('newerKind', 'kept').main[0].body).toEqual({ any: 1 });
  const short = { ...pack([]), ids: ['a'] };
  const malformed = owner.connection.call('POST', `/teams/${owner.session.team.id}/sync`, v.any(), {
    ...START,
    push: short,
  });
  await expect(malformed).rejects.toMatchObject({ code: 'malformed' });
});

test('another team’s lead, a removed member and a revoked device get nothing by any route', async () => {
  const { server, teamId, push, lead, owner, assignee: removed, other: revoked } = await setUp();
  const stranger = await byHand((await server.team('Stranger')).lead, teamId);
  const sockets = [await listen(removed, teamId), await listen(revoked, teamId), await listen(stranger, teamId)];
  await lead.account.removeMember(removed.userId);
  await lead.account.revokeDevice(revoked.session.deviceId);
  expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([4403, 4401, 4403]);
  await push(owner, { kind: 'contact', id: 'a' }, { access: { ownerId: owner.userId }, main: { name: 'Amina' } });

  const file = { kind: 'contact', id: 'a', file: 'photo' };
  for (const [client, status] of [
    [stranger, 403],
    [removed, 403],
    [revoked, 401],
  ]) {
    const again = await listen(client, teamId);
    expect([await again.closed, again.heard]).toEqual([4000 + status, []]);
    const access = { ownerId: client.userId };
    const attempts = [
      () => client.remote.pull(START),
      () => client.remote.getFile(file),
      () => client.connection.fetch(`/teams/${teamId}/parcels/any?offset=0&length=1`),
      () => client.connection.fetch(`/teams/${teamId}/parcels/any?offset=0&size=1`, { method: 'PUT' }),
      () => client.remote.putFile(file, { offset: 0, size: 1, bytes: new Uint8Array(1) }),
      ...SHAREABLE.map((kind) => () => push(client, { kind, id: 'new' }, { access, main: {} })),
    ];
    for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject({ status });
  }
  expect(sockets.flatMap(({ heard }) => heard).join()).not.toContain('Amina');
});
