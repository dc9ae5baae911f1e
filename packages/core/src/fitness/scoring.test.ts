import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { installTable, removeTable, restoreTable, saveTest, tableInUse } from './actions';
import { changeSinceLast, trend } from './history';
import { OFFICIAL_TABLES } from './official';
import { scoreSheet } from './score-sheet';
import { nextStep, scoreAttempt, weakestEvent } from './scoring';

const fixture = (name) =>
  Papa.parse(readFileSync(new URL(`fixtures/${name}.csv`, import.meta.url), 'utf8'), {
    header: true,
    skipEmptyLines: true,
  }).data;

const PERSON = { test: 'acft', standard: 'general', age: 24, sex: 'M', aerobic: 'run2mi' };
const RAW = { mdl: 300, spt: 10.4, hrp: 44, sdc: 101, plk: 190, run2mi: 1002 };
const score = (attempt) => scoreAttempt(OFFICIAL_TABLES[attempt.test ?? 'acft'], { ...PERSON, ...attempt });
const pointsFor = (table, age, sex, event, raw) =>
  score({ test: table.split('-')[0], age, sex, raw: { [event]: raw } }).events[event].points;
const edgesOf = (band) => (band === '62+' ? [62, 99] : band.split('-').map(Number));

test('all 400 score cases', () => {
  const cases = fixture('score-cases');
  expect(cases).toHaveLength(400);
  expect(cases.filter((c) => pointsFor(c.table, +c.age, c.sex, c.event, +c.raw) !== +c.points)).toEqual([]);
});

test.each([
  ['acft-2022', 7567],
  ['aft-2025', 6614],
])('every cell of %s, at its threshold and one step worse, at both ends of its age band', (table, size) => {
  const cells = fixture(table);
  expect(cells).toHaveLength(size);
  const columns = new Map();
  for (const cell of cells) {
    const key = cell.event + cell.ageBand + cell.sexCategory;
    columns.set(key, [...(columns.get(key) ?? []), cell]);
  }
  const wrong = [];
  for (const column of columns.values()) {
    const { event, ageBand, sexCategory } = column[0];
    const sign = event === 'sdc' || event === 'run2mi' ? -1 : 1;
    const step = event === 'spt' ? 0.1 : sign;
    for (const raw of column.flatMap((cell) => [+cell.raw, +(cell.raw - step).toFixed(1)])) {
      const expected = Math.max(
        0,
        ...column.filter((cell) => sign * raw >= sign * cell.raw).map((cell) => +cell.points),
      );
      for (const age of edgesOf(ageBand)) {
        if (pointsFor(table, age, sexCategory, event, raw) !== expected) wrong.push({ event, age, sexCategory, raw });
      }
    }
  }
  expect(wrong).toEqual([]);
});

test('every alternate event is a go at its time and a no-go one second later', () => {
  for (const { table, event, ageBand, sexCategory: sex, maxSeconds } of fixture('alternate-events')) {
    const aerobic = /^[a-z]+/.exec(event)[0];
    const at = (seconds) =>
      score({ test: table.split('-')[0], age: edgesOf(ageBand)[0], sex, aerobic, raw: { [aerobic]: seconds } }).events[
        aerobic
      ].points;
    expect([at(+maxSeconds), at(+maxSeconds + 1)]).toEqual([60, 0]);
  }
});

test('a throw that arithmetic left a hair short still meets its row', () => {
  expect(pointsFor('acft', 20, 'M', 'spt', 5.999999999)).toBe(60);
});

test('a blank is unscored, not zero, and a failed event fails the test at once', () => {
  expect(score({ raw: { ...RAW, plk: null } })).toMatchObject({
    result: 'incomplete',
    events: { plk: { points: null } },
  });
  expect(score({ raw: { ...RAW, plk: 0 } })).toMatchObject({ result: 'fail', events: { plk: { points: 0 } } });
  expect(score({ raw: { mdl: 100 } }).result).toBe('fail');
});

test('the combat standard scores a woman in the men’s column and needs 350', () => {
  const { events } = score({ test: 'aft', raw: {} });
  const raw = Object.fromEntries(Object.entries(events).map(([event, { minimum }]) => [event, minimum]));
  expect(score({ test: 'aft', raw })).toMatchObject({ total: 300, result: 'pass' });
  expect(score({ test: 'aft', standard: 'combat', sex: 'F', raw })).toMatchObject({ total: 300, result: 'fail' });
  expect(score({ test: 'aft', standard: 'combat', sex: 'F', raw: RAW }).result).toBe('pass');
});

test('gives the limits, what the next point takes and the weakest event', () => {
  const scored = score({ age: 20, raw: { mdl: 320, sdc: 200, plk: 220 } });
  expect(scored.events.mdl).toEqual({ points: 96, minimum: 140, maximum: 340, next: 330 });
  expect(nextStep('mdl', 320, scored.events.mdl)).toBe('10 lb to the next point');
  expect(nextStep('sdc', 200, scored.events.sdc)).toBe('1 s to the next point, 52 s to pass');
  expect(nextStep('plk', 220, scored.events.plk)).toBe('Top score');
  expect(weakestEvent(scored)).toBe('sdc');
});

describe('stored tests', () => {
  const { acft, aft } = OFFICIAL_TABLES;
  const entry = { ...PERSON, date: '2026-06-12', raw: RAW };
  const harsher = {
    ...acft,
    version: 'Harsher',
    scales: acft.scales.map((s) => ({ ...s, points: s.points.map((p) => p >> 1) })),
  };

  test('wait for a table, and then keep its version until a result changes', async () => {
    const { store, reopen } = await newDevice();
    await store.transact((tx) => removeTable(tx, 'acft'));
    expect(tableInUse(store.get('scoringTable', 'acft'), acft)).toBeNull();
    const id = await store.transact((tx) => saveTest(tx, entry, null));
    expect(store.get('fitnessTest', id)).toMatchObject({ score: null, raw: RAW });

    expect(await store.transact((tx) => installTable(tx, harsher))).toBe(1);
    expect(await store.transact((tx) => restoreTable(tx, acft))).toBe(0);
    await store.transact((tx) => saveTest(tx, { ...entry, notes: 'Windy' }, acft, { id }));
    expect((await reopen()).get('fitnessTest', id).score.tableVersion).toBe('Harsher');

    await store.transact((tx) => saveTest(tx, { ...entry, raw: { ...RAW, hrp: 45 } }, acft, { id }));
    expect(store.get('fitnessTest', id).score.tableVersion).toBe(acft.version);
  });

  test.each([{ mdl: -1 }, { hrp: 1.5 }, { run2mi: 0 }, { run2mi: 3601 }, { sdc: 0 }, { plk: Number.NaN }])(
    'refuse %o',
    async (raw) => {
      const { store } = await newDevice();
      await expect(store.transact((tx) => saveTest(tx, { ...entry, raw: { ...RAW, ...raw } }, acft))).rejects.toThrow(
        /Use|Enter/,
      );
    },
  );

  test('compare only complete totals of the same test', async () => {
    const { store } = await newDevice();
    await store.transact((tx) => {
      saveTest(tx, entry, acft);
      saveTest(tx, { ...entry, date: '2026-08-01', test: 'aft' }, aft);
      saveTest(tx, { ...entry, date: '2026-09-01', raw: { mdl: 310 } }, acft);
      saveTest(tx, { ...entry, date: '2026-12-12', raw: { ...RAW, mdl: 340 } }, acft);
    });
    const all = store.list('fitnessTest');
    const acfts = all.filter((saved) => saved.test === 'acft');
    const [first, last] = trend(acfts, 'total');
    expect([first.date, last.date]).toEqual(['2026-06-12', '2026-12-12']);
    expect(trend(acfts, 'mdl')).toHaveLength(3);
    expect(changeSinceLast(all[0], all)).toBe(`up ${last.points - first.points} since 12 Jun 2026`);
    expect(scoreSheet(all[0]).parts[0].blocks[2].rows[0]).toEqual([
      'Deadlift',
      '340 lb',
      '100',
      '140 lb',
      '340 lb',
      'Top score',
    ]);
  });
});
