import { expect, test } from 'vitest';
import { describeNearest, placeSearch } from './gazetteer';
import { parsePosition } from './position';

test('a band letter that is valid elsewhere shows as another country', () => {
  expect(describeNearest(parsePosition('38SMB4405486254'))).toMatch(/Baghdad, Iraq$/);
  expect(describeNearest(parsePosition('38UMB4405486254'))).toMatch(/Russia$/);
});

test('places are found without accents, and narrowed by country', () => {
  const search = placeSearch();
  expect(search('sao paulo', 1)).toMatchObject([{ name: 'São Paulo', country: 'Brazil' }]);
  expect(search('Tripoli, leb', 5)).toMatchObject([{ country: 'Lebanon' }]);
  expect(search('Simferopol', 1)).toMatchObject([{ country: 'Ukraine' }]);
});
