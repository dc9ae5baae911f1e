import { expect, test } from 'vitest';
import { coverageOf, MATRIX } from './coverage';
import { guideTo } from './guide';

const NOW = Date.parse('2027-01-06T12:00:00');
const finding = (pmesii, ascope, asOf = '2027-01-01') => ({ pmesii, ascope, asOf });

test('the matrix counts findings with both axes, and each grid all that have its axis', () => {
  const coverage = coverageOf(
    [finding('political', 'people'), finding('political', null), finding(null, 'people')],
    NOW,
  );
  expect(coverage({ pmesii: 'political', ascope: null }).count).toBe(2);
  expect(coverage({ pmesii: null, ascope: 'people' }).count).toBe(2);
  expect(MATRIX.filter((cell) => coverage(cell).count > 0)).toEqual([{ pmesii: 'political', ascope: 'people' }]);
  expect(coverage({ pmesii: 'political', ascope: 'people' }).count).toBe(1);
});

test.each([
  [['2026-10-07'], true],
  [['2026-10-08'], false],
  [['2025-01-01', '2027-01-01', '2025-01-01'], false],
  [[], false],
])('a cell with findings of %j is stale: %s', (dates, stale) => {
  const findings = dates.map((asOf) => finding('time', 'events', asOf));
  expect(coverageOf(findings, NOW)({ pmesii: 'time', ascope: 'events' }).stale).toBe(stale);
});

test('each of the 48 cells has its own description and questions', () => {
  expect(new Set(MATRIX.map((cell) => guideTo(cell).belongs)).size).toBe(48);
  expect(new Set(MATRIX.flatMap((cell) => guideTo(cell).questions)).size).toBe(96);
});
