import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { restoreBackup } from '@ca/core/backup/backup';
import { Store } from '@ca/core/store/store';
import { fetchFile } from '@ca/core/sync/files';
import { follow } from '@ca/core/sync/membership';
import { outboxOf } from '@ca/core/sync/outbox';
import { devicePorts, memoryKeystore, memoryStorage, newDevice, PIN } from '@ca/core/testing/device';
import { opened } from '@ca/core/testing/parcels';
import { syncFully } from '@ca/core/testing/team';
import { Vault } from '@ca/core/vault/vault';
import { describe, expect, test } from 'vitest';
import { remoteOf, visibleIn } from '../test/kept';
import { newStorage, testServer } from '../test/server';
import { sqlitePath } from './db/database';

const FIXTURES = join(import.meta.dirname, '../test/fixtures');
const versions = readdirSync(FIXTURES).filter((name) => /^\d/.test(name));

// A later version may add fields, so what it reads must match these and need not equal them.
describe.each(versions)('what version %s wrote', (version) => {
  const read = (name) => readFileSync(join(FIXTURES, version, name));
  const json = (name) => JSON.parse(gunzipSync(read(`${name}.json.gz`)).toString());
  const expected = json('expected');

  async function expectWhole(store) {
    const visible = await visibleIn(store);
    expect(Object.keys(visible.records).sort()).toEqual(Object.keys(expected.records).sort());
    expect(visible).toMatchObject(expected);
    expect([store.damaged, outboxOf(store).pending]).toMatchObject([0, [{ id: 'unsent' }]]);
  }

  test('its device store unlocks whole', async () => {
    const decode = (rows) => new Map(rows.map(([key, text]) => [key, new Uint8Array(Buffer.from(text, 'base64'))]));
    const { storage, secrets } = json('device');
    const ports = devicePorts({ storage: memoryStorage(decode(storage)), keystore: memoryKeystore(decode(secrets)) });
    const vault = new Vault(ports);
    await vault.inspect();
    await expectWhole(await Store.open({ ...ports, storage: await vault.unlock({ pin: PIN }) }));
  });

  test('its backup restores whole', async () => {
    const { store } = await newDevice();
    await restoreBackup(store, await opened(new Uint8Array(read('backup.caplan'))));
    await expectWhole(store);
  });

  test('its server database signs a member in and serves every shared record', async () => {
    const { data } = await newStorage();
    writeFileSync(sqlitePath(data), gunzipSync(read('server.sqlite.gz')));
    const member = await (await testServer({ storage: { data } })).signIn('Member');
    await member.store.transact((tx) => follow(tx, { userId: member.userId, team: member.session.team }));
    await syncFully(member.store, remoteOf(member));
    await fetchFile(member.store, remoteOf(member), { kind: 'assessment', id: 'shared', file: 'photo-shared' });

    const sent = Object.entries(expected.records).filter(([, { shared, id }]) => shared && id !== 'unsent');
    const { records, files } = await visibleIn(member.store);
    expect(Object.keys(records).sort()).toEqual(sent.map(([key]) => key).sort());
    expect(records).toMatchObject(Object.fromEntries(sent));
    expect(files).toEqual({ 'photo-shared': expected.files['photo-shared'] });
  });
});
