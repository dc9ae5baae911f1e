import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { currentMission, isUnsupported, supportFor } from '../mission/picture';
import { KINDS, linksOf } from '../records/catalog';
import { loadSample, removeSample } from './load';

async function withSample() {
  const { store } = await newDevice();
  await store.transact(loadSample);
  return { store, all: () => KINDS.flatMap((kind) => store.list(kind)) };
}

test('every sample record is marked, cannot be shared, and links only to records that exist or ship with the app', async () => {
  const { store, all } = await withSample();
  await store.transact((tx) => tx.setShared('contact', 'sample-orlu', true));
  expect(all().filter((record) => !record.sample || record.shared)).toEqual([]);
  expect(
    all()
      .flatMap(linksOf)
      .filter((link) => !store.find(link) && !link.id.startsWith('starter-')),
  ).toEqual([]);
});

test('loading twice adds nothing, and removing it keeps the user’s own records', async () => {
  const { store, all } = await withSample();
  const total = all().length;
  await store.transact(loadSample);
  expect(all()).toHaveLength(total);
  await store.transact((tx) => tx.create('contact', { name: 'A real person' }));
  await store.transact(removeSample);
  expect(all()).toMatchObject([{ name: 'A real person' }]);
});

test('the mission picture sorts work by objective and finds the one that nothing supports', async () => {
  const { store } = await withSample();
  const objectives = store.linkedTo('objective', currentMission(store).id);
  expect(objectives.filter(({ id }) => isUnsupported(store, id)).map(({ id }) => id)).toEqual(['sample-handover']);
  const { done, open } = supportFor(store, 'sample-routes');
  expect([done, open].map((records) => records.map(({ id }) => id))).toEqual([
    ['sample-market-walk'],
    ['sample-task-bridge'],
  ]);
});
