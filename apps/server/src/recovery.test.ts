import { join } from 'node:path';
import { outboxOf } from '@ca/core/sync/outbox';
import { expect, test } from 'vitest';
import { EVENTUALLY, shareContacts, spawnNode, syncThrough } from '../test/nodes';
import { newStorage, testServer } from '../test/server';
import { backUp, restore } from './admin/backup';
import { administer } from './admin/context';

const drained = (client) => expect.poll(() => outboxOf(client.store).pending, EVENTUALLY).toEqual([]);
const holds = (client, total) => expect.poll(() => client.store.list('contact').length, EVENTUALLY).toBe(total);

test('what a server acknowledged is there after it is killed', async () => {
  const storage = await newStorage();
  const node = await spawnNode(storage);
  const { lead, member } = await node.team('Lead', 'Member');
  const sync = await syncThrough(lead, () => node);
  await shareContacts(lead, 200);
  await drained(lead);
  await node.stop('SIGKILL');
  sync.setOnline(false);

  const restarted = await spawnNode(storage);
  await syncThrough(member, () => restarted);
  await holds(member, 200);
});

test('after a running server is restored, devices send back what the backup lacked', async () => {
  const server = await testServer();
  const [file, undo] = ['backup', 'undo'].map((name) => join(server.storage.data, `${name}.sqlite`));
  const { lead, member } = await server.team('Lead', 'Member');
  const sync = await syncThrough(lead, () => server);
  await shareContacts(lead, 120);
  await drained(lead);
  await administer(server.storage, ({ db }) => backUp(db, file));
  await shareContacts(lead, 30);
  await drained(lead);
  sync.setOnline(false);

  await administer(server.storage, ({ db }) => restore(db, file, undo));
  await syncThrough(member, () => server);
  await holds(member, 120);
  sync.setOnline(true);
  await holds(member, 150);
});
