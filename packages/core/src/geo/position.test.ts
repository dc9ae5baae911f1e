import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distance } from './measure';
import { formatMgrs, toMgrs } from './mgrs';
import { parsePosition, readPosition } from './position';

// Made with GeographicLib's GeoConvert 2.1.2.
const cases = readFileSync(new URL('./fixtures/mgrs-cases.csv', import.meta.url), 'utf8')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((row) => row.split(','));

test('all 400 GeoConvert cases hold in both directions', () => {
  expect(cases).toHaveLength(400);
  for (const [lat, lon, grid] of cases) {
    const position = [Number(lon), Number(lat)];
    expect(toMgrs(position)).toBe(grid);
    expect(distance(parsePosition(grid), position), grid).toBeLessThan(0.75);
    expect(parsePosition(formatMgrs(position).toLowerCase())).toEqual(parsePosition(grid));
  }
});

test('a grid is truncated and keeps its leading zeros', () => {
  expect(formatMgrs([-115.0820944, 36.2361322])).toBe('11S PA 72349 11844');
  expect(formatMgrs(parsePosition('11SPA7234900237'))).toBe('11S PA 72349 00237');
});

test.each([
  ['38smb4405486254', '38S MB 44054 86254'],
  [' MGRS: 38 S MB 44054\u00a086254. ', '38S MB 44054 86254'],
  ['38S-MB-44054-86254', '38S MB 44054 86254'],
  ['38S MB 440 862', '38S MB 44000 86200'],
  ['4QFJ1234567890', '04Q FJ 12345 67890'],
])('reads the grid %s', (typed, grid) => expect(formatMgrs(parsePosition(typed))).toBe(grid));

test.each([
  '-33.51, 44.26',
  '-33.51,44.26',
  '(−33.51 +44.26)',
  '-33.51\t44.26\n',
  '-33,51; 44,26',
  '-33,51 44,26',
  '-33,51, 44,26',
  '\u200e-٣٣٫٥١، ٤٤٫٢٦',
  '33.51° S, 44.26° E',
  '44.26E 33.51S',
  's33.51 e44.26',
  'Lat: -33.51 Long: 44.26',
  'longitude=44.26, latitude=-33.51',
  `33°30'36"S 44°15'36"E`,
  '33º 30′ 36,0″ South, 44º 15′ 36,0″ East',
  `-33°30'36" 44°15'36"`,
  '-33 30 36 44 15 36',
  '33:30:36S 44:15:36E',
  '33-30-36S/044-15-36E',
  '33d30m36sS 44d15m36sE',
  `33 deg 30' 36.00" S, 44 deg 15' 36.00" E`,
  `S 33° 30.600' E 044° 15.600'`,
  '-33 30.6, 44 15.6',
  '333036S0441536E',
  '3330.6S 04415.6E',
  'geo:-33.51,44.26;u=10',
  'https://maps.example/place/@-33.4,44.1,12z/data=!3d-33.51!4d44.26',
  'https://maps.example/?q=-33.51%2C44.26',
])('reads %s', (typed) => {
  const [lon, lat] = parsePosition(typed);
  expect(lat).toBeCloseTo(-33.51, 9);
  expect(lon).toBeCloseTo(44.26, 9);
});

test('a minus sign applies to the minutes of a zero degree', () => {
  expect(parsePosition('-0 30, -0 15')).toEqual([-0.25, -0.5]);
});

test.each([
  ['38SMB44x5486254', '“X” among its digits'],
  ['38SMB440548625', '9 digits'],
  ['38S MB 4405 486254', 'easting has 4 digits and the northing 6'],
  ['38SMB440548625411', '10 at most'],
  ['38SMO4405486254', 'I or O'],
  ['61SMB4405486254', '1 to 60'],
  ['38SAB4405486254', 'no square AB in 38S'],
  ['38TMB4405486254', 'no square MB in 38T'],
  ['SMB4405486254', 'zone number'],
  ['MB 44054 86254', 'a zone, three letters'],
  ['38S 444054 3686254', 'a zone, three letters'],
  ['38SMB', 'easting and northing'],
  ['115.08, 36.2', 'Latitude comes first'],
  ['33 61 00N 44 00 00E', 'under 60'],
  ['33.5N 44.2N', 'one of E or W'],
  ['-33.5N 44.2E', 'minus sign'],
  ['33.5', 'latitude and longitude'],
  ['44.2,33.5,0', 'latitude and longitude'],
  ['33.5.1, 44.2', 'latitude and longitude'],
  ['https://maps.example/abc', 'no coordinates'],
  ['', 'Enter a grid'],
])('refuses %s', (typed, cause) => expect(readPosition(typed).problem).toContain(cause));

test('any text gives a position on Earth or a cause', () => {
  const pieces = fc.constantFrom(...`0123456789NSEWMBZ °'".,;-+:/`, '38S', 'LAT', 'LON', '44', '90');
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: pieces, maxLength: 14 })), (typed) => {
      const { position, problem } = readPosition(typed);
      return position
        ? Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90 && toMgrs(position) !== ''
        : !!problem;
    }),
    { seed: 1, numRuns: 5000 },
  );
});
