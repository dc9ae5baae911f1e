import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { saveTask } from './actions';
import { lastRank, moveTask, tasksIn } from './order';
import { progressOf } from './tree';

async function planner() {
  const { store } = await newDevice();
  await store.transact((tx) => tx.setIdentity({ role: 'lead' }));
  const add = (title, fields = {}, shared = false) =>
    store.transact((tx) => tx.create('task', { title, rank: lastRank(store), ...fields }, { id: title, shared }));
  const titles = (scope) => tasksIn(store, scope).map(({ title }) => title);
  const move = (scope, from, to) => store.transact((tx) => moveTask(tx, scope, tasksIn(store, scope), from, to));
  return { store, add, titles, move };
}

test('any drags give the order that the user saw', async () => {
  const place = fc.integer({ min: 0, max: 4 });
  const drags = fc.asyncProperty(
    fc.constantFrom('mine', 'team'),
    fc.array(fc.tuple(place, place)),
    async (scope, moves) => {
      const { add, titles, move } = await planner();
      const expected = [...'abcde'];
      for (const title of expected) await add(title, {}, scope === 'team');
      for (const [from, to] of moves) {
        await move(scope, from, to);
        expected.splice(to, 0, ...expected.splice(from, 1));
      }
      await add('f', {}, scope === 'team');
      expect(titles(scope)).toEqual([...expected, 'f']);
    },
  );
  await fc.assert(drags, { seed: 1, numRuns: 40 });
});

test('Mine has team tasks assigned to me, and its order leaves the team’s alone', async () => {
  const { store, add, titles, move } = await planner();
  await add('private');
  await add('theirs', { assigneeId: 'someone' }, true);
  await add('assigned', { assigneeId: store.identity.userId }, true);
  await move('mine', 1, 0);
  expect([titles('mine'), titles('team')]).toEqual([
    ['assigned', 'private'],
    ['theirs', 'assigned'],
  ]);
});

test('progress rolls up through every level', async () => {
  const { store, add, titles } = await planner();
  await add('pump');
  await add('survey', { parentId: 'pump', status: 'done', dueOn: '2027-01-01' });
  await add('parts', { parentId: 'pump', dueOn: '2027-01-06' });
  await add('motor', { parentId: 'parts', dueOn: '2027-01-05' });
  expect(titles('mine')).toEqual(['pump']);
  expect(progressOf(store, 'pump', '2027-01-06')).toEqual({ total: 3, done: 1, overdue: 1 });
});

test('a cycle of parents is refused, and one made by a merge still displays', async () => {
  const { store, add, titles } = await planner();
  await add('a');
  await add('b', { parentId: 'a' });
  await add('c', { parentId: 'b' });
  const looped = store.transact((tx) => saveTask(tx, { ...store.get('task', 'a'), parentId: 'c' }, { id: 'a' }));
  await expect(looped).rejects.toThrow('cannot be part of itself');
  await store.transact((tx) => tx.update('task', 'a', { parentId: 'b' }));
  expect(titles('mine')).toEqual(['a', 'b']);
  expect(progressOf(store, 'a', '2027-01-06').total).toBe(2);
});
