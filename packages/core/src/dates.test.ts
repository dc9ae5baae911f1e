import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { dateTimeGroup, formatDate, plainDate, readDateTimeGroup, ZONE_LETTERS, zoneName } from './dates';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['2023-04-19T18:30:00Z', 'Z', '191830ZAPR23'],
  ['2026-12-31T23:30:00-08:00', 'Z', '010730ZJAN27'],
  ['2027-01-01T07:30:00Z', 'U', '312330UDEC26'],
  ['2027-01-06T00:00:00Z', 'I', '060900IJAN27'],
  ['2027-01-06T00:00:00Z', 'K', '061000KJAN27'],
  ['2027-01-06T00:00:00Z', 'Y', '051200YJAN27'],
])('%s in zone %s is %s', (instant, zone, group) => {
  expect(dateTimeGroup(instant, zone)).toBe(group);
});

test.each(['Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Kabul'])('a plain date keeps its day in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect([plainDate('2027-01-01'), formatDate('2027-01-01')]).toEqual(['2027-01-01', '1 Jan 2027']);
});

test('a zone is named with its offset', () => {
  expect(['Z', 'C', 'R'].map(zoneName)).toEqual(['Zulu (UTC)', 'Charlie (UTC+3)', 'Romeo (UTC-5)']);
});

test.each([
  ['061430ZJAN27', '2027-01-06T14:30'],
  ['06 1430Z JAN 27', '2027-01-06T14:30'],
  ['dtg: 06 14:30 (c) jan 2027', '2027-01-06T11:30'],
  ['06143000MMAR27', '2027-03-06T02:30'],
  ['062400ZJAN27', '2027-01-07T00:00'],
  ['061430JJAN27', '2027-01-06T10:00'],
  ['061430JAN27', '2027-01-06T10:00'],
])('in Kabul, %s is %s Zulu', (typed, instant) => {
  vi.stubEnv('TZ', 'Asia/Kabul');
  expect(readDateTimeGroup(typed).instant).toBe(`${instant}:00.000Z`);
});

test.each([
  ['301430ZFEB27', 'does not exist'],
  ['062530ZJAN27', 'does not exist'],
  ['061430ZJNA27', 'no month'],
])('%s is refused', (typed, cause) => expect(() => readDateTimeGroup(typed)).toThrow(cause));

test('any minute comes back from its group, in any zone', () => {
  const minute = fc.integer({ min: 16e6, max: 68e6 }).map((minutes) => new Date(minutes * 60_000).toISOString());
  const survives = fc.property(minute, fc.constantFrom(...ZONE_LETTERS), (instant, zone) => {
    expect(readDateTimeGroup(dateTimeGroup(instant, zone)).instant).toBe(instant);
  });
  fc.assert(survives, { seed: 8, numRuns: 500 });
});
