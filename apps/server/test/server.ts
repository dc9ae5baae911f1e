import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Account } from '@ca/core/accounts/account';
import { sessionOf } from '@ca/core/accounts/session';
import { manualClock, newDevice } from '@ca/core/testing/device';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { authenticate } from '../src/accounts/caller';
import { startServer } from '../src/server';
import { watchTeam } from '../src/sync/watch';

export const PASSWORD = 'correct horse battery staple';

/** An empty data folder and, under `npm run test:postgres`, an empty PostgreSQL database. */
export async function newStorage() {
  const data = await mkdtemp(join(tmpdir(), 'ca-planner-'));
  onTestFinished(() => rm(data, { recursive: true, force: true }));
  const cluster = process.env.CA_PLANNER_TEST_POSTGRES;
  if (!cluster) return { data };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(cluster);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return { data, databaseUrl: new URL(name, cluster).href };
}

/** A real store with its account, not yet signed in. Replace `link.fetch` to spoil its network. */
export async function newClient(ports = {}) {
  const device = await newDevice(ports);
  const link = { fetch };
  const account = new Account({
    store: device.store,
    deviceName: 'Test phone',
    fetch: (...call) => link.fetch(...call),
  });
  return {
    ...device,
    link,
    account,
    connection: account.connection,
    get session() {
      return sessionOf(device.store);
    },
    get userId() {
      return sessionOf(device.store).user.id;
    },
  };
}

export const emailOf = (name) => `${name.toLowerCase()}@example.test`;

/** Signs clients in to the server at `url`. */
export function clientsOf({ url, enrolmentCode }) {
  async function signUp(name, code = enrolmentCode) {
    const client = await newClient();
    await client.account.auth.signUp(url, { name, email: emailOf(name), password: PASSWORD, code });
    return client;
  }
  /** Another device of an existing user. */
  async function signIn(name, password = PASSWORD) {
    const client = await newClient();
    await client.account.auth.signIn(url, { email: emailOf(name), password });
    return client;
  }
  /** The first name leads and the others are members. */
  async function team(leadName = 'Lead', ...memberNames) {
    const lead = await signUp(leadName);
    await lead.account.createTeam(`${leadName}’s team`);
    const members = [];
    for (const name of memberNames) members.push(await signUp(name, lead.session.team.invite.code));
    for (const client of [lead, ...members]) await client.account.reload();
    return { teamId: lead.session.team.id, lead, member: members[0], members };
  }
  return { signUp, signIn, team };
}

/** A real server on a free port, closed when the test ends. Pass another's `storage` for a restart or second node. */
export async function testServer({ storage = undefined, clock = manualClock(), ...options } = {}) {
  const where = storage ?? (await newStorage());
  const server = await startServer({ host: '127.0.0.1', port: 0, clock, ...where, ...options });
  let closing: Promise<void>;
  const close = () => (closing ??= server.close());
  onTestFinished(close);
  return { ...server, ...clientsOf(server), close, clock, storage: where };
}

/** The code that a call is refused with. */
export const refusalOf = (call) =>
  call.then(
    () => 'accepted',
    (error) => error.code ?? error.constructor.name,
  );

/** Notes what a client's socket on this node would be told. */
export async function watch(server, client) {
  const caller = await authenticate(server.api, await client.connection.token());
  const seen = [];
  const stop = watchTeam(server.api, caller, {
    onCommit: () => seen.push('records'),
    onCheck() {},
    onTeam: () => seen.push('team'),
    onEnd: (reason) => seen.push(reason.code),
  });
  onTestFinished(stop);
  return seen;
}
