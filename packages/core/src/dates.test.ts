import { afterEach, expect, test, vi } from 'vitest';
import { dateTimeGroup, formatDate, plainDate, zoneName } from './dates';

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
