import { expect, test } from 'vitest';
import { createDuplicateFinder } from './duplicates';

const isDuplicate = (known, typed) => createDuplicateFinder()([known], typed).length === 1;

test.each([
  ['Mohammed Haddad', 'Dr Muhammad Hadad'],
  ['Inés Serrano', 'SERRANO, ines'],
  ['Abdul Rahman', 'Abdulrahman'],
  ['Omar al-Khatib', 'Omar Khatib'],
  ['Nadia Orlu', 'Nadia Mira Orlu'],
  ['أحمد علي', 'احمد على'],
])('%s may be %s', (known, typed) => {
  expect(isDuplicate({ name: known }, { name: typed })).toBe(true);
});

test.each([
  ['Nadia Orlu', 'Nadia Berin'],
  ['Nadia Orlu', 'Nadia'],
  ['Ali Kel', 'Ami Kel'],
  ['Nadia Orlu', 'Dr'],
])('%s is not %s', (known, typed) => {
  expect(isDuplicate({ name: known }, { name: typed })).toBe(false);
});

test('another spelling, a phone or an e-mail address also gives someone away', () => {
  const known = {
    name: 'Tomas Berin',
    otherNames: ['Томас Берин'],
    phones: ['+999 7555 0102'],
    email: 'tb@water.example',
  };
  expect(isDuplicate(known, { name: 'томас берин' })).toBe(true);
  expect(isDuplicate(known, { name: 'The engineer', phones: ['07555-0102'] })).toBe(true);
  expect(isDuplicate(known, { name: 'The engineer', email: 'TB@water.example' })).toBe(true);
});
