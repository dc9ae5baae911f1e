import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { loadSample } from '../sample/load';
import { draftTable } from '../store/drafts';
import { addFindings, suggestedFindings } from './findings';
import { keepPhoto, sweepPhotos } from './photos';
import { assessmentLines, conditionOf, previousVisit, waterSupply } from './reading';

async function pump() {
  const { store } = await newDevice();
  await store.transact(loadSample);
  return { store, visit: store.get('assessment', 'sample-visit-eastPump-1') };
}

test.each([
  [{ litres: 1500, people: 100 }, '15 litres per person per day, meeting'],
  [{ litres: 1496, people: 100 }, '14.9 litres per person per day, below'],
  [{ litres: 0, people: 100 }, '0 litres per person per day, below'],
  [{ litres: null, people: 100 }, undefined],
  [{ litres: 100, people: 0 }, undefined],
])('%j is %s', (answers, text) => {
  expect(waterSupply(answers)?.text).toBe(text && `${text} the Sphere minimum of 15`);
});

test('a repeat visit shows what changed, and unknown is not zero', async () => {
  const { store, visit } = await pump();
  expect(conditionOf(store, visit.siteId)).toBe('black');
  expect(assessmentLines(visit, previousVisit(store, visit))).toEqual(
    expect.arrayContaining([
      { label: 'Condition', value: 'Out of service', was: 'Degraded' },
      { label: 'People served', value: '3,400' },
      { label: 'Water supplied a day', value: '0 litres', was: '40,000 litres' },
      { label: 'Treated or chlorinated', value: 'Unknown', was: 'Yes' },
      { label: 'Usual wait', value: 'Unknown' },
    ]),
  );
});

test('an assessment yields linked findings once', async () => {
  const { store, visit } = await pump();
  await store.transact((tx) => addFindings(tx, visit, suggestedFindings(store, visit)));
  expect(store.linkedTo('finding', visit.id).find(({ ascope }) => ascope === 'structures')).toMatchObject({
    text: 'East Pump Station. Assessed as out of service. Supplies 0 litres per person per day, below the Sphere minimum of 15.',
    position: store.get('site', visit.siteId).position,
  });
  expect(suggestedFindings(store, visit)).toEqual([]);
});

test('a photo is swept only when no record or draft names it', async () => {
  const { store, visit } = await pump();
  const [saved, drafted] = await Promise.all([1, 2, 3].map((byte) => keepPhoto(store, Uint8Array.of(byte))));
  await store.transact((tx) => {
    tx.update('assessment', visit.id, { photos: [{ id: saved, width: 1, height: 1 }] });
    tx.put(draftTable, 'draft', {
      values: { photos: [{ id: drafted }] },
      opened: {},
      savedAt: 0,
      label: '',
      screen: { name: '' },
    });
  });
  await sweepPhotos(store, await store.fileIds());
  expect((await store.fileIds()).sort()).toEqual([saved, drafted].sort());
});
