import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { DAY } from '../clock';
import { purgeExpired } from './actions';

const names = (store) => store.list('contact').map(({ name }) => name);
const add = (store, name, more = {}) => store.transact((tx) => tx.create('contact', { name, ...more }));

test('records are listed in order as they change, and survive a restart', async () => {
  const { store, reopen } = await newDevice();
  const [carla] = [await add(store, 'Carla'), await add(store, 'Bilal', { notes: 'x'.repeat(100_000) })];
  expect(names(store)).toEqual(['Bilal', 'Carla']);
  await store.transact((tx) => tx.update('contact', carla, { name: 'Amina' }));
  expect(names(store)).toEqual(['Amina', 'Bilal']);
  expect((await reopen()).list('contact')).toEqual(store.list('contact'));
});

test('a failed write or an invalid record changes neither memory nor disk', async () => {
  const { store, storage, reopen } = await newDevice();
  await expect(store.transact((tx) => ['Valid', ''].map((name) => tx.create('contact', { name })))).rejects.toThrow(
    'Enter a name',
  );
  storage.failWrites = true;
  await expect(add(store, 'Amina')).rejects.toThrow('Could not save');
  storage.failWrites = false;
  await add(store, 'Bilal');
  expect([names(store), names(await reopen())]).toEqual([['Bilal'], ['Bilal']]);
});

test('an unchanged save writes nothing, and an editor keeps what this device wrote while it was open', async () => {
  const { store } = await newDevice();
  const id = await add(store, 'Amina');
  const opened = store.baseOf('contact', id);
  await store.transact((tx) => tx.update('contact', id, { name: 'Amina' }));
  expect(store.baseOf('contact', id)).toBe(opened);
  await store.transact((tx) => tx.update('contact', id, { notes: 'From another pane' }));
  await store.transact((tx) => tx.update('contact', id, { role: 'Teacher', notes: '' }, opened));
  expect(store.get('contact', id)).toMatchObject({ role: 'Teacher', notes: 'From another pane' });
});

test('the way back along a link follows the trash, which is emptied after 30 days', async () => {
  const { store, clock } = await newDevice();
  const contact = await add(store, 'Amina');
  const id = await store.transact((tx) =>
    tx.create('engagement', { startAt: '2027-01-06T08:00:00.000Z', contactIds: [contact] }),
  );
  expect(store.linkedTo('engagement', contact)).toHaveLength(1);
  await store.transact((tx) => tx.trash('engagement', id));
  expect(store.linkedTo('engagement', contact)).toEqual([]);
  for (const [days, left] of [
    [29, 1],
    [1, 0],
  ]) {
    clock.advance(days * DAY);
    await store.transact(purgeExpired);
    expect(store.trash('engagement')).toHaveLength(left);
  }
  await expect(store.transact((tx) => tx.restore('engagement', id))).rejects.toThrow('no longer exists');
});

test('a change in steps shows nothing until it ends, holds later ones back, and writes nothing if cancelled', async () => {
  const { store } = await newDevice();
  const names = () => store.list('contact').map(({ name }) => name);
  const cancel = new AbortController();
  function* add(tx, name, between) {
    tx.create('contact', { name });
    between();
    yield 0.5;
  }
  const first = store.transactInSteps((tx) => add(tx, 'Amina', () => expect(names()).toEqual([])));
  const second = store.transactInSteps((tx) => add(tx, 'Tomas', () => cancel.abort()), { signal: cancel.signal });
  const [done, cancelled, later] = await Promise.allSettled([first, second, store.transact(names)]);
  expect([done.status, cancelled.status, later.value]).toEqual(['fulfilled', 'rejected', ['Amina']]);
});

test('a damaged page is counted and left on disk, and the others still open', async () => {
  const { store, storage, reopen } = await newDevice();
  for (const name of ['Amina', 'Bilal']) await add(store, name, { notes: 'x'.repeat(40_000) });
  const page = [...storage.data.keys()]
    .filter((key) => key.startsWith('page/'))
    .sort()
    .at(-1);
  storage.data.get(page)[20] ^= 1;
  const damaged = storage.data.get(page);
  const restarted = await reopen();
  await add(restarted, 'Carla');
  expect([restarted.damaged, names(restarted)]).toEqual([1, ['Amina', 'Carla']]);
  expect(storage.data.get(page)).toBe(damaged);
});
