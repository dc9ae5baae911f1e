import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { UserError } from '../errors';
import { utf8 } from '../vault/sealing';
import { excerpt } from './excerpt';
import { readPdfPages } from './pdf';
import { PRIMER } from './primer/primer';
import { readPublication } from './reading';
import { Shelf } from './shelf';

const MANUAL = `# Unit SOP

## Ferries

1-1. The harbour coordination cell (HCC) inspects each ferry before relief cargo is loaded.

1-2. Life jackets are counted by the HCC, as shown in
figure 1-1. Damaged ones are replaced.

## Wells

1-3. A flooded well is chlorinated overnight, under the S-4.

1-4. An **after action review****follows.**
`;

const fileOf = (text, name = 'Unit SOP.md') => ({ name, size: text.length, read: async () => utf8(text) });

async function shelved() {
  const shelf = new Shelf((await newDevice()).store);
  await shelf.add(fileOf(MANUAL), readPdfPages);
  const { search } = await shelf.open();
  return { shelf, find: (question) => search.find(question, { summaries: false }).passages.map(({ para }) => para) };
}

test.each([['\n'], ['\r\n']])('passages keep their number and heading, with %j line ends', async (end) => {
  const { passages } = await readPublication(fileOf(MANUAL.replaceAll('\n', end)), readPdfPages);
  expect(passages.map(({ para, heading }) => `${para} ${heading.match(/\w+$/)}`)).toEqual([
    '1-1 Ferries',
    '1-2 Ferries',
    '1-3 Wells',
    '1-4 Wells',
  ]);
});

test.each([
  ['chlorinating wells', '1-3'],
  ['flodded well', '1-3'],
  ['S4', '1-3'],
  ['harbour coordination cell life jackets', '1-2'],
  ['HCC ferry inspection', '1-1'],
  ['what exactly is the definition of HCC', '1-1'],
  ['chlori', '1-3'],
  ['AAR', '1-4'],
])('"%s" finds paragraph %s', async (question, para) => {
  expect((await shelved()).find(question)[0]).toBe(para);
});

test('in plain text, a subheading in title case heads its paragraph and is not the end of the one before', async () => {
  const text = 'WATER POINTS\n1-1. Wells are tested weekly.\nHand Pumps\n1-2. Seals are replaced yearly.';
  const { passages } = await readPublication(fileOf(text, 'sop.txt'), readPdfPages);
  expect(passages).toMatchObject([
    { para: '1-1', heading: 'Water Points', text: 'Wells are tested weekly.' },
    { para: '1-2', heading: 'Water Points › Hand Pumps' },
  ]);
});

test('nothing is returned when nothing fits, and a file added twice is held once', async () => {
  const { shelf, find } = await shelved();
  expect(find('sourdough croissant recipe')).toEqual([]);
  expect((await shelf.add(fileOf(MANUAL), readPdfPages))[1]).toBe(false);
});

test.each(['\n', '\r'])('a file of a million lines ending in %j is refused before it is split', async (end) => {
  await expect(readPublication(fileOf(end.repeat(1e6)), readPdfPages)).rejects.toThrow('more than 500,000 lines');
});

test('an excerpt is the stretch that holds the words sought, in any form', () => {
  const text = `${'Other words. '.repeat(30)}Flooded wells are closed.`;
  const runs = excerpt(text, new Set(['flood', 'well']));
  expect(runs.slice(1)).toEqual([
    { text: 'Flooded wells ', found: true },
    { text: 'are closed. ', found: false },
  ]);
  expect(runs[0].text).toMatch(/^… Other/);
});

test('the primer has at least 120 entries, each its own and labelled as a summary', () => {
  expect(new Set(PRIMER.filter(({ summary }) => summary).map(({ id }) => id)).size).toBe(PRIMER.length);
  expect(PRIMER.length).toBeGreaterThanOrEqual(120);
});

test('any text gives passages or a message', async () => {
  const piece = fc.oneof(fc.constantFrom('\n', '\n\n', '# ', '1-1. ', 'A-2. ', '| ', '\0'), fc.string());
  const property = fc.asyncProperty(fc.array(piece), async (pieces) => {
    const result = await readPublication(fileOf(pieces.join('')), readPdfPages).catch((error) => error);
    expect(result instanceof UserError || Array.isArray(result.passages)).toBe(true);
  });
  await fc.assert(property, { seed: 1, numRuns: 200 });
});
