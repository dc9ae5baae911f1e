import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { DAY } from '@ca/core/clock';
import { Uploader } from '@ca/core/sync/files';
import { atEachWrite } from '@ca/core/testing/faults';
import { addVisit } from '@ca/core/testing/parcels';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { newStorage, PASSWORD, testServer } from '../test/server';
import { byHand } from '../test/syncing';
import { backUp, restore } from './admin/backup';
import { administer } from './admin/context';
import { purgeTrash } from './sync/purge';

const disk = vi.hoisted(() => ({
  fault: undefined,
  before(sql) {
    if (/^(insert|update|delete|create|alter|commit)/i.test(sql)) this.fault?.beforeWrite();
  },
}));

// The real SQLite, with the fault before each statement that writes or commits.
vi.mock('@photostructure/sqlite', async (original) => {
  const sqlite = await original();
  class DatabaseSync extends sqlite.DatabaseSync {
    prepare(sql) {
      const statement = super.prepare(sql);
      const method =
        (_, name) =>
        (...parameters) => {
          if (name === 'run' || name === 'all') disk.before(sql);
          return statement[name](...parameters);
        };
      return new Proxy({}, { get: method });
    }
  }
  return { ...sqlite, DatabaseSync };
});

// And the real PostgreSQL, under `npm run test:postgres`.
const { query } = pg.Client.prototype;
pg.Client.prototype.query = function (statement, ...rest) {
  disk.before(statement.text ?? statement);
  return query.call(this, statement, ...rest);
};

/** Every row, but the counts of guesses, which a failed attempt is meant to raise. */
async function rowsOf(db) {
  const rows = new Map();
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'attempts') continue;
    for (const row of await db.selectFrom(name).selectAll().execute()) rows.set(name + JSON.stringify(row), name);
  }
  return rows;
}

/** Which tables gained and lost how many rows. Ids and hashes differ from run to run; this does not. */
function changeBetween(before, after) {
  const only = (sign, rows, others) => [...rows].flatMap(([row, table]) => (others.has(row) ? [] : sign + table));
  return [...only('+', after, before), ...only('-', before, after)].sort();
}

async function teamAtWork() {
  const server = await testServer();
  const { lead, member } = await server.team('Lead', 'Member');
  const uploader = new Uploader(member.store, (await byHand(member)).remote);
  async function upload() {
    while (uploader.next()) await uploader.sendPiece(uploader.next(), 1000);
  }
  await member.do((tx) => addVisit(tx, 'old', { shared: true }));
  await member.sync();
  await upload();
  return { server, lead, member, upload };
}

/** Each is `act`, after `prepare`. A case that takes several commits says where between them it may stop. */
const CASES = {
  'a push': {
    prepare: ({ member }) =>
      member.do((tx) => {
        for (const name of ['Amina', 'Tomas']) tx.create('contact', { name }, { shared: true });
        tx.setShared('assessment', 'old', false);
      }),
    act: ({ member }) => member.sync(),
  },
  'an upload': {
    async prepare({ member }) {
      await member.do((tx) => addVisit(tx, 'new', { bytes: new Uint8Array(1500), shared: true }));
      await member.sync();
    },
    act: ({ upload }) => upload(),
    stopsAt: (whole) => whole.slice(1),
  },
  'a sign-up': {
    // An account whose sign-up seemed to fail can sign in, as after a lost reply.
    act: ({ server, lead }) => server.signUp('New', lead.session.team.invite.code),
    again: ({ server, lead }) => server.signIn('New').catch(() => server.signUp('New', lead.session.team.invite.code)),
    stopsAt: (whole) => whole.filter((change) => change !== '+devices'),
  },
  'a sign-in': { act: ({ server }) => server.signIn('Member') },
  'a new password': {
    prepare: ({ server }) => server.signIn('Member'),
    act: ({ member }) => member.account.changePassword(PASSWORD, `new ${PASSWORD}`),
  },
  'revoking a device': { act: ({ lead, member }) => lead.account.revokeDevice(member.session.deviceId) },
  'deleting an account': { act: ({ member }) => member.account.delete(PASSWORD) },
  'a new team': {
    prepare: ({ member }) => member.account.leaveTeam(),
    act: ({ member }) => member.account.createTeam('Second'),
  },
  'joining a team': {
    prepare: ({ lead, member }) => member.account.leaveTeam().then(() => lead.account.reload()),
    act: ({ lead, member }) => member.account.joinTeam(lead.session.team.invite.code),
    // The count of guesses is lowered last. If that fails, joining again is harmless.
    stopsAt: (whole) => whole,
  },
  'a new role': { act: ({ lead, member }) => lead.account.setRole(member.userId, 'lead') },
  'removing a member': { act: ({ lead, member }) => lead.account.removeMember(member.userId) },
  'the last member’s leaving': {
    prepare: ({ member }) => member.account.leaveTeam(),
    act: ({ lead }) => lead.account.leaveTeam(),
  },
  'the purge': {
    async prepare({ server, member }) {
      await member.do((tx) => tx.trash('assessment', 'old'));
      await member.sync();
      server.clock.advance(31 * DAY);
    },
    act: ({ server }) => purgeTrash(server.api),
  },
};

/** Checks that `act` changes all or nothing, fails unless it changed all, and works when tried again. */
async function tryUnder(fault, whole, { db, act, again = act, stopsAt = (_) => [] }) {
  const before = await rowsOf(db);
  const change = async () => changeBetween(before, await rowsOf(db));
  disk.fault = fault;
  const failure = await fault.during(act);
  if (!whole) {
    expect([failure, await change()]).toEqual([undefined, expect.arrayContaining([expect.any(String)])]);
    return change();
  }
  if (failure) {
    expect([[], stopsAt(whole)]).toContainEqual(await change());
    await again();
  }
  expect(await change()).toEqual(whole);
}

test.each(Object.entries(CASES))('%s survives a failure of each write', (_, { prepare, act, again = act, stopsAt }) =>
  atEachWrite(['fail'], async (fault, whole) => {
    const team = await teamAtWork();
    await prepare?.(team);
    const { api, close } = team.server;
    return tryUnder(fault, whole, { db: api.db, act: () => act(team), again: () => again(team), stopsAt }).finally(
      close,
    );
  }),
);

test('a restore survives a failure of each write', async () => {
  const { server } = await teamAtWork();
  const { db } = server.api;
  const scratch = () => join(server.storage.data, `${randomUUID()}.sqlite`);
  const backup = scratch();
  await backUp(db, backup);
  const act = () => administer(server.storage, (admin) => restore(admin.db, backup, scratch()));
  await atEachWrite(['fail'], async (fault, whole) => {
    await db.deleteFrom('filePieces').execute();
    await server.signUp(randomUUID());
    return tryUnder(fault, whole, { db, act });
  });
});

test('a first start that fails at any write leaves a folder that the next start can use', () =>
  atEachWrite(['fail'], async (fault) => {
    const storage = await newStorage();
    disk.fault = fault;
    await fault.during(async () => (await testServer({ storage })).close());
    const server = await testServer({ storage });
    expect((await server.signUp('Lead')).session.user.name).toBe('Lead');
    await server.close();
  }));
