import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { coverageOf } from '../frameworks/coverage';
import { makeTask } from '../promises/actions';
import { groupOf, inLedgerOrder, trackRecord } from '../promises/ledger';
import { summaryOf } from '../records/catalog';
import { loadSample } from '../sample/load';
import { briefFor } from './brief';

async function sample() {
  const { store } = await newDevice();
  await store.transact(loadSample);
  return store;
}

const texts = (records) => records.map(({ text }) => text);

test('a brief has the last meetings, open promises both ways, requests apart, and questions from gaps', async () => {
  const store = await sample();
  const brief = briefFor(store, store.get('engagement', 'sample-fuel-talks'));
  expect(brief.meetings.map(({ id }) => id)).toEqual(['sample-first-call']);
  expect(texts(brief.promises)).toEqual(['Engineer survey of the east pump', 'List of displaced families']);
  expect(texts(brief.requests)).toEqual(['A tanker of diesel for the district']);
  const coverage = coverageOf(store.list('finding'), store.clock.now());
  expect(brief.questions.map(({ cell }) => coverage(cell).count === 0 || coverage(cell).stale)).toEqual([
    true,
    true,
    true,
    true,
  ]);
});

test('a request is never overdue, owed, or counted in anyone’s record', async () => {
  const store = await sample();
  const request = store.get('promise', 'sample-promise-4');
  expect(groupOf(request, '2099-01-01')).toBe('requested');
  expect(summaryOf(request)).toMatch(/^They asked us · wanted by/);
  const hers = store.linkedTo('promise', 'sample-orlu');
  expect([trackRecord(hers, 'theirs'), trackRecord(hers, 'ours')]).toEqual(['They kept 1 of 1 promise', null]);
  expect(inLedgerOrder(hers, '2027-01-06').map((promise) => groupOf(promise, '2027-01-06'))).toEqual([
    'overdue',
    'open',
    'requested',
    'closed',
  ]);
});

test('a long promise becomes a task without losing its text', async () => {
  const { store } = await newDevice();
  const text = 'Bring a mechanic and spare parts. '.repeat(6).trim();
  const id = await store.transact((tx) =>
    tx.create('promise', { text, side: 'ours', status: 'promised', dueOn: '2027-02-01' }),
  );
  await store.transact((tx) => makeTask(tx, store.get('promise', id)));
  expect(store.linkedTo('task', id)).toMatchObject([
    { description: text, dueOn: '2027-02-01', title: expect.stringMatching(/^Bring.{90,114}…$/) },
  ]);
});
