import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { titleOf } from '../records/catalog';
import { matchingLine, RecordIndex } from './record-index';

async function indexed() {
  const { store } = await newDevice();
  await store.transact((tx) => {
    tx.create('contact', { name: 'Inés Serrano', role: 'Medical officer' }, { id: 'ines' });
    tx.create('contact', { name: 'Muhammad Haddad', otherNames: ['مُحَمَّد الحداد', 'Мухаммед Хаддад'] });
    tx.create('engagement', {
      startAt: '2027-01-04T12:00:00Z',
      objectives: 'Clinic visit',
      notes: 'Warm welcome.\nThe generator serves 1200 people',
    });
  });
  const index = new RecordIndex(store, ['contact', 'engagement', 'task']);
  const find = (query) => {
    index.work(1000);
    return index.search(query).map(titleOf);
  };
  return { store, index, find };
}

test.each([
  ['ines', ['Inés Serrano']],
  ['SERR', ['Inés Serrano']],
  ['serano medical', ['Inés Serrano']],
  ['mohammed', ['Muhammad Haddad']],
  ['محمد', ['Muhammad Haddad']],
  ['حداد', ['Muhammad Haddad']],
  ['хадд', ['Muhammad Haddad']],
  ['generater', ['Clinic visit']],
  ['1200', ['Clinic visit']],
  ['1300', []],
  ['ines generator', []],
  ['(*', []],
])('"%s" finds %j', async (query, titles) => {
  expect((await indexed()).find(query)).toEqual(titles);
});

test('it follows edits, the trash and restores', async () => {
  const { store, find } = await indexed();
  expect(find('medical')).toHaveLength(1);
  await store.transact((tx) => tx.update('contact', 'ines', { role: 'Surgeon' }));
  expect([find('medical'), find('surgeon')]).toEqual([[], ['Inés Serrano']]);
  await store.transact((tx) => tx.trash('contact', 'ines'));
  expect(find('surgeon')).toEqual([]);
  await store.transact((tx) => tx.restore('contact', 'ines'));
  expect(find('surgeon')).toEqual(['Inés Serrano']);
});

test('a result shows the line that matched', async () => {
  const { store } = await indexed();
  expect(matchingLine(store.list('engagement')[0], 'gener')).toBe('The generator serves 1200 people');
});

test('a name outranks a title, a whole word its start, and either a typo; only the best hundred come back', async () => {
  const { store, find } = await indexed();
  await store.transact((tx) => {
    tx.create('task', { title: 'Ask about the wells', rank: 'a0' });
    tx.create('task', { title: 'Paint the wall', rank: 'a1' });
    tx.create('task', { title: 'Test the well', rank: 'a2' });
    tx.create('contact', { name: 'Omar Well' });
    for (let n = 0; n < 150; n++) tx.create('task', { title: 'Visit', description: 'Near the well', rank: 'a3' });
  });
  const found = find('well');
  expect(found.slice(0, 5)).toEqual(['Omar Well', 'Test the well', 'Ask about the wells', 'Paint the wall', 'Visit']);
  expect(found).toHaveLength(100);
});
