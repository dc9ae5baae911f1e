import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { mapPositionOf } from './place';

test('an assessment lies at its site, and a promise at its meeting or else with its contact', async () => {
  const { store } = await newDevice();
  const at = '2027-01-06T08:00:00Z';
  await store.transact((tx) => {
    tx.create('site', { name: 'Pump', position: [1, 1] }, { id: 'site' });
    tx.create('contact', { name: 'Nadia', position: [2, 2] }, { id: 'contact' });
    tx.create('engagement', { startAt: at, position: [3, 3] }, { id: 'meeting' });
    tx.create('assessment', { siteId: 'site', template: 'general', visitedAt: at });
    tx.create('promise', { text: 'Diesel', side: 'ours', contactId: 'contact', engagementId: 'meeting' });
  });
  const places = () => ['assessment', 'promise'].map((kind) => mapPositionOf(store, store.list(kind)[0]));
  expect(places()).toEqual([
    [1, 1],
    [3, 3],
  ]);
  await store.transact((tx) => {
    tx.trash('site', 'site');
    tx.update('engagement', 'meeting', { position: null });
  });
  expect(places()).toEqual([null, [2, 2]]);
});
