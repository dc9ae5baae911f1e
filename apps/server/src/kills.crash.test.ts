import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Unreachable } from '@ca/core/accounts/refusals';
import { Uploader } from '@ca/core/sync/files';
import { mergeInto, uncovered } from '@ca/core/sync/parts';
import { addVisit } from '@ca/core/testing/parcels';
import { DatabaseSync } from '@photostructure/sqlite';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../../e2e/support/server';
import { clientsOf, newStorage } from '../test/server';
import { byHand } from '../test/syncing';
import { sqlitePath } from './db/database';

const SERVERS = 2;
const KILLS_EACH = 100;
const PIECE = 24_000;

const digest = (text) => createHash('sha256').update(text).digest('hex');
/** A torn contact shows, since its notes follow from its name. */
const contactNamed = (name) => ({ name, notes: digest(name).repeat(10) });
const photoOf = (id) => new Uint8Array(Buffer.from(digest(id).repeat(700)));

/** The built server, started again on the same folder after each kill. */
async function killableServer() {
  const { data } = await newStorage();
  const start = () => startServer({ data, args: ['--log-level', 'error'] });
  let node = await start();
  let up = true;
  onTestFinished(() => node.stop());
  return {
    ...clientsOf({ url: node.url, enrolmentCode: node.printedAddress.split('code=')[1] }),
    /** Nothing is sent while it is down, since its old port may be another program's by then. */
    fetch: (url, request) =>
      up ? fetch(url.replace(new URL(url).origin, node.url), request) : Promise.reject(new Error('down')),
    async kill() {
      up = false;
      await node.stop('SIGKILL');
    },
    async restart() {
      node = await start();
      up = true;
    },
    soundness() {
      const database = new DatabaseSync(sqlitePath(data), { readOnly: true });
      const faults = ['integrity_check', 'foreign_key_check'].flatMap((name) =>
        database.prepare(`pragma ${name}`).all(),
      );
      database.close();
      return faults.flatMap(Object.values);
    },
  };
}

/** Notes what the server acknowledges to this client. Left alone, the client would send any loss again and hide it. */
function noteAcknowledged({ remote }, ledger) {
  const [push, putFile] = [remote.push.bind(remote), remote.putFile.bind(remote)];
  remote.push = async (position, changes) => {
    ledger.travelling += 1;
    const reply = await push(position, changes).finally(() => ledger.travelling--);
    expect(reply).toMatchObject({ denied: [] });
    ledger.records.push(...changes.filter((_, at) => !reply.resend.includes(at)));
    ledger.onAcknowledged();
    return reply;
  };
  remote.putFile = async (target, piece) => {
    const stored = await putFile(target, piece);
    ledger.files.push({ target, stored, size: piece.size, putFile });
    ledger.onAcknowledged();
    return stored;
  };
}

/** Creates, edits and uploads until the server is gone. */
async function keepWriting(client) {
  const { store, remote } = client;
  const uploader = new Uploader(store, remote);
  try {
    for (;;) {
      while (uploader.next()) await uploader.sendPiece(uploader.next(), PIECE);
      await client.do((tx) => {
        for (let n = 0; n < 5; n++)
          client.made.push(tx.create('contact', contactNamed(randomUUID()), { shared: true }));
        tx.update('contact', client.made[(client.made.length * 0.618) | 0], contactNamed(randomUUID()));
        const id = randomUUID();
        addVisit(tx, id, { bytes: photoOf(id), shared: true });
      });
      await client.sync();
    }
  } catch (failure) {
    if (!(failure instanceof Unreachable)) throw failure;
  }
}

async function expectKept(reader, records, files) {
  await reader.sync();
  for (const { kind, id, versions } of records) {
    expect(uncovered(mergeInto({}, versions), reader.store.baseOf(kind, id) ?? {})).toEqual([]);
    const record = reader.store.get(kind, id);
    if (kind === 'contact') expect(record).toMatchObject(contactNamed(record.name));
  }
  for (const { target, stored, size, putFile } of files) {
    expect(await putFile(target, { offset: 0, size, bytes: new Uint8Array() })).toBeGreaterThanOrEqual(stored);
    if (stored < size) continue;
    expect(digest(await reader.remote.getFile(target))).toBe(digest(photoOf(target.id)));
  }
}

async function killRepeatedly() {
  const server = await killableServer();
  const { lead, members } = await server.team('Lead', 'Ana', 'Ben');
  const writers = [lead, ...members];
  const [reader, newcomer] = [await server.signIn('Lead'), await server.signIn('Ana')];
  const ledger = { records: [], files: [], travelling: 0, onAcknowledged() {} };
  for (const client of [...writers, reader, newcomer]) {
    client.link.fetch = server.fetch;
    client.made = [];
    noteAcknowledged(await byHand(client), ledger);
  }

  let midRequest = 0;
  for (let kill = 0; kill < KILLS_EACH; kill++) {
    const [records, files] = [ledger.records.length, ledger.files.length];
    let replies = 4 + (kill % 13);
    const underWay = new Promise((resolve) => Object.assign(ledger, { onAcknowledged: () => --replies || resolve() }));
    const load = Promise.all(writers.map(keepWriting));
    await Promise.race([underWay, load]);
    await sleep(kill % 17);
    if (ledger.travelling > 0) midRequest += 1;
    await server.kill();
    await load;
    await server.restart();
    expect(server.soundness()).toEqual(['ok']);
    await expectKept(reader, ledger.records.slice(records), ledger.files.slice(files));
  }

  for (const client of [...writers, ...writers]) await client.sync();
  await expectKept(newcomer, ledger.records, ledger.files);
  expect(newcomer.store.list('contact').length).toBe(writers.flatMap(({ made }) => made).length);
  for (const { store } of writers) expect(store.list('contact')).toEqual(newcomer.store.list('contact'));
  const photos = ledger.files.filter(({ stored, size }) => stored === size).length;
  return { kills: KILLS_EACH, midRequest, records: ledger.records.length, photos };
}

test('200 kills of the server under load lose and tear nothing that it acknowledged', async () => {
  const totals = await Promise.all(Array.from({ length: SERVERS }, killRepeatedly));
  console.table(totals);
  for (const { records, photos } of totals) expect(Math.min(records, photos)).toBeGreaterThan(0);
});
