import fc from 'fast-check';
import { expect, test } from 'vitest';
import { STEPS, World } from '../../test/simulation';
import { HOUR } from '../clock';

const HISTORIES = Number(process.env.CA_PLANNER_HISTORIES ?? 300);
const SEED = Number(process.env.CA_PLANNER_SEED ?? 3);

const WEIGHTS = { edit: 8, sync: 8, request: 4, create: 2, toggleShare: 2, hearSocket: 2, importFile: 2 };
const names = Object.keys(STEPS).flatMap((name) => Array(WEIGHTS[name] ?? 1).fill(name));
const dice = fc.noBias(fc.nat(239));
const step = fc.record({ name: fc.noBias(fc.constantFrom(...names)), who: dice, a: dice, b: dice });

/** Each history starts with a few records that every device holds. */
const opening = (size) => [
  ...[0, 1, 2, 3].map((a) => ({ name: 'create', who: 1, a, b: 2 })),
  ...[1, 0, 2, 3, 4].slice(0, size).map((who) => ({ name: 'sync', who, a: 0, b: 0 })),
];

const histories = (spoil = undefined) =>
  fc.asyncProperty(
    fc.integer({ min: 2, max: 5 }),
    fc.array(step, { maxLength: 160, size: 'max' }),
    async (size, steps) => {
      const world = await World.create(size, spoil);
      for (const each of [...opening(size), ...steps]) await world.step(each);
      await world.finish();
    },
  );

test('devices agree, no edit vanishes, removals hold and nothing private leaves', { timeout: HOUR }, async () => {
  await fc.assert(histories(), { seed: SEED, numRuns: HISTORIES });
});

test('the simulation notices a server that cannot tell it was restored', async () => {
  const withoutMark = (request, server) => {
    const mark = server.data.marks.at(-1) ?? [0, ''];
    return { ...request, mark, since: Math.min(request.since, mark[0]), cursor: Math.min(request.cursor, mark[0]) };
  };
  const result = await fc.check(histories(withoutMark), { seed: SEED, numRuns: 300, endOnFailure: true });
  expect(String(result.errorInstance)).toMatch(/[123]: /);
});
