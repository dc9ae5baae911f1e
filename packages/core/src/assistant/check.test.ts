import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ReplyChecker } from './check';

const SOURCES = [
  {
    kind: 'finding',
    id: 'f',
    title: 'Clinic',
    text: 'At 38PKT9790182044 on 5 Jan 2027, 09:30. Serves 12,000 people; six days of fuel; 2.5 million litres; 40%.',
  },
  { kind: 'passage', id: 'p', title: 'FM 3-57, 2-54', text: 'Civil reconnaissance. Reported 070630ZFEB27.' },
];

function check(reply, pieces = [reply]) {
  const checker = new ReplyChecker(SOURCES, ['We have 7 trucks.']);
  return { text: pieces.map((piece) => checker.push(piece)).join('') + checker.end(), notes: checker.notes() };
}

test.each([
  'The clinic (38P KT 97901 82044) serves 12000 people [1].',
  'Seen on January 5, 2027, on 2027-01-05, on 05JAN27, on 1/5/2027, on the 5th of January, in January 2027 and in 2027.',
  'It has 6 days of fuel at 0930, 2,500,000 litres, 40 percent, for twelve thousand people and our seven trucks.',
  'See FM 3-57, paragraph 2-54 [2], reported at 070630ZFEB27 on 7 February.',
  '## 8. Situation\n9. No one was hurt.\n**10.** Done',
])('leaves what the sources support: %s', (reply) => {
  expect(check(reply).text).toBe(reply);
});

test.each([
  ['At 38P KT 97901 82045.', 'At 38P KT 97901 82045 [unverified].'],
  ['On 6 January 2027 or 5 Jan 2026.', 'On 6 January 2027 [unverified] or 5 Jan 2026 [unverified].'],
  ['At 070730ZFEB27.', 'At 070730ZFEB27 [unverified].'],
  ['It serves 1,200 people, 45% of them', 'It serves 1,200 [unverified] people, 45% [unverified] of them'],
  ['Send 5 trucks 30km for three weeks.', 'Send 5 [unverified] trucks 30km [unverified] for three [unverified] weeks.'],
  ['It has 2.5 litres.', 'It has 2.5 [unverified] litres.'],
])('marks what no source says: %s', (reply, marked) => {
  expect(check(reply).text).toBe(marked);
});

test.each([
  ['Fuel is short [3].', 'Fuel is short.'],
  ['Fuel is short [1, 9].', 'Fuel is short [1].'],
  ['Fuel is short [Source 2] (source 1) [1-3] [0].', 'Fuel is short [2] [1] [1][2].'],
  ['As FM 3-24 says.', 'As [citation removed] says.'],
  ['As FM 3-5 says.', 'As [citation removed] says.'],
  ['See FM 3-57, para 2-5.', 'See [citation removed].'],
])('removes a citation of what was not supplied: %s', (reply, checked) => {
  expect(check(reply).text).toBe(checked);
});

test('says what it did', () => {
  expect(check('There are 99 [4].').notes).toEqual([
    'Removed 1 citation of something that was not supplied.',
    'Marked 1 grid, date or figure found in no source.',
    'The model cited none of its sources. Check the text against them.',
  ]);
});

test('lets plain words through before the reply ends', () => {
  expect(new ReplyChecker(SOURCES, []).push('The clinic is short of fuel ')).toBe('The clinic is short of');
});

test('the result does not depend on how the stream is cut', () => {
  const words =
    'the fuel of 5 5th January 2027, 38P KT 97901 82044 [1, 9] [2] FM 3-57, para 2-54 twelve thousand \n 1. (source';
  const reply = fc.array(fc.oneof(fc.constantFrom(...words.split(' ')), fc.string()), { maxLength: 30 });
  const property = fc.property(reply, fc.integer({ min: 1, max: 9 }), (parts, size) => {
    const text = parts.join(' ');
    expect(check(text, text.match(new RegExp(`[^]{1,${size}}`, 'g')) ?? [])).toEqual(check(text));
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
