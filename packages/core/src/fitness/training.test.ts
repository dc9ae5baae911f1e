import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { plainDate } from '../dates';
import { addReadySample } from '../sample/ready';
import { logPlanned, personalBests, plannedThenLogged } from './training';

test('bests compare pounds with kilograms, ignore spelling, and count a plan only once it is logged', async () => {
  const { store, clock } = await newDevice();
  const lift = (tx, date, name, load, unit, planned = false) =>
    tx.create('workout', { date, planned, exercises: [{ name, sets: 3, reps: 5, load, unit }] });
  const plan = await store.transact((tx) => {
    lift(tx, '2026-12-01', 'Dead lift', 100, 'kg');
    lift(tx, '2026-12-08', 'deadlift', 215, 'lb');
    lift(tx, '2027-02-08', 'Deadlift', 245, 'lb', true);
    return lift(tx, '2027-02-01', 'Deadlift', 225, 'lb', true);
  });
  const bests = () =>
    personalBests(store.list('workout')).flatMap((exercise) => exercise.bests.map(({ value }) => value));
  expect(bests()).toEqual(['100 kg × 5']);
  expect(plannedThenLogged(store.list('workout')).map(({ date }) => date.slice(5))).toEqual([
    '02-01',
    '02-08',
    '12-08',
    '12-01',
  ]);

  await store.transact((tx) => logPlanned(tx, plan));
  expect(store.get('workout', plan)).toMatchObject({ planned: false, date: plainDate(clock.now()) });
  expect(bests()).toEqual(['225 lb × 5']);
});

test('a race’s best is its fastest time and a hold’s its longest', async () => {
  const { store } = await newDevice();
  await store.transact(addReadySample);
  const timed = personalBests(store.list('workout')).filter(({ name }) => /Plank|run/.test(name));
  expect(timed.map(({ bests }) => bests.map(({ label, value }) => `${label} ${value}`))).toEqual([
    ['Longest 2:30'],
    ['Fastest 16:36'],
  ]);
});

test('nothing on the Ready tab can be shared', async () => {
  const { store } = await newDevice();
  await store.transact(addReadySample);
  for (const kind of ['workout', 'fitnessTest', 'inspection', 'validation']) {
    const id = await store.transact((tx) => tx.create(kind, store.list(kind)[0], { shared: true }));
    await store.transact((tx) => tx.setShared(kind, id, true));
    expect(store.get(kind, id).shared).toBe(false);
  }
});
