import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { UserError } from '../../errors';
import { readDay } from './dates';
import { readNumber } from './numbers';
import { readTable, textAt } from './read';
import { writeCsv } from './write';

const COLUMNS = {
  name: { names: ['Name', 'Soldier'], tags: ['#contact+name'], required: true },
  throw: { names: ['Power throw', 'SPT'] },
};
const utf8 = (text) => new TextEncoder().encode(text);

async function read(file) {
  const table = await readTable(typeof file === 'string' ? utf8(file) : file, COLUMNS);
  return table.rows.map((row) => [textAt(table, row, 'name'), readNumber(textAt(table, row, 'throw'))]);
}

function workbook(sheets) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  return new Uint8Array(write(book, { type: 'array' }));
}

describe('the same table, however it was saved', () => {
  const clean = 'Name,SPT\n"Núñez, Ana",12.5\nBo,9\n';
  test.each(
    Object.entries({
      clean,
      'byte-order mark': `\uFEFF${clean}`,
      'Windows-1252': Buffer.from(clean, 'latin1'),
      'UTF-16': Buffer.from(`\uFEFF${clean}`, 'utf16le'),
      'semicolons and decimal commas': 'Name;SPT\r\nNúñez, Ana;12,5\r\nBo;9\r\n',
      tabs: 'SPT\tName\r12.5\tNúñez, Ana\r9\tBo',
      'sep=': 'sep=|\nName|SPT\nNúñez, Ana|12.5\nBo|9',
      'spaces after commas': 'SPT, Name\n12.5, "Núñez, Ana"\n9, Bo',
      'titles, gaps and synonyms': 'Roster, B Co\n\n;\n SOLDIER ;power_throw (m)\n\nNúñez, Ana;12,5\n;\nBo;9\n',
      'a repeated header': 'Name,SPT\n"Núñez, Ana",12.5\nName,SPT\nBo,9\n',
      'HXL tags': 'Qui,SPT\n#contact +name,#indicator\n"Núñez, Ana",12.5\nBo,9\n',
      'a workbook with a cover sheet': workbook({
        Cover: [['Read me']],
        Data: [['Roster'], [], ['Name', 'SPT'], ['Núñez, Ana', 12.5], ['Bo', 9]],
      }),
    }),
  )('%s', async (_, file) => {
    expect(await read(file)).toEqual([
      ['Núñez, Ana', 12.5],
      ['Bo', 9],
    ]);
  });
});

test('rows keep the numbers that a spreadsheet shows', async () => {
  const { rows } = await readTable(utf8('Title\n\nName,SPT\n"two\nlines",1\n\nBo,2'), COLUMNS);
  expect(rows.map((row) => row.number)).toEqual([4, 6]);
});

test('a workbook gives whole numbers, ISO dates, and times and padded digits as shown', async () => {
  const cells = [
    [41.029101, '0.00'],
    [46028, 'm/d/yy'],
    [101 / 86400, 'm:ss'],
    [7, '000'],
  ].map(([v, z]) => ({ t: 'n', v, z }));
  const { rows } = await readTable(workbook({ A: [['Name'], cells] }), COLUMNS);
  expect(rows[0].cells).toEqual(['41.029101', '2026-01-06', '1:41', '007']);
});

test('a number is read however it is written, and an ambiguous one is refused', async () => {
  expect(() => readNumber('1,250')).toThrow('could be 1250 or 1.25');
  expect(() => readNumber('1.250')).toThrow('could be 1.25 or 1250');
  expect([readNumber('1,250', '.'), readNumber('1,250', ','), readNumber('12,5', '.')]).toEqual([1250, 1.25, 12.5]);
  expect(['1.017E+03', '８．５', '١٢٫٥', '۱٬۲۰۰'].map((text) => readNumber(text))).toEqual([1017, 8.5, 12.5, 1200]);
  expect(['1 250,5', '1,250.5', '−0,125'].map((text) => readNumber(text))).toEqual([1250.5, 1250.5, -0.125]);
});

test.each([
  ['Who,SPT\nAna,1', 'no column headed “Name”'],
  ['Name,SPT\nAna,12,5', 'More cells than the header'],
  ['Name,SPT\n"Ana,1\nBo,2', 'Row 2 has a quote'],
  [`Name\n${'x'.repeat(100_001)}`, 'Row 2 has a cell of more than'],
  [`Name\n${'x\n'.repeat(100_100)}`, 'more than 100,000 rows'],
  [`Name${','.repeat(2000)}\nx`, 'more than 1,000 columns'],
  ['', 'empty'],
])('refusal %# names its cause', (file, cause) => expect(read(file)).rejects.toThrow(cause));

test.each([
  '2027-01-16',
  '2027/1/16',
  '20270116',
  '2027-01-16 14:30:00',
  '16JAN27',
  '16-Jan-27',
  '16 January 2027',
  'Jan 16, 2027',
  '16/01/2027',
  '1/16/27',
  '16.1.2027',
  '162330RJAN27',
  '16 1430Z JAN 27',
])('%s is a day', (typed) => expect(readDay(typed)).toBe('2027-01-16'));

test.each([
  ['01/02/2027', 'its day or its month first'],
  ['31 Feb 2027', 'not a date'],
  ['46403', 'not a date'],
  ['202711', 'not a date'],
  ['', 'not a date'],
])('%j is refused as a day', (typed, cause) => expect(() => readDay(typed)).toThrow(cause));

test('a million empty rows under a sheet do not count against it', async () => {
  expect(await read(`Name,SPT\r\nBo,9\r\n${',,,,,,,,\r\n'.repeat(1e6)}`)).toEqual([['Bo', 9]]);
});

test('a linked cell keeps its text', async () => {
  const linked = { t: 's', v: 'Bo', l: { Target: 'mailto:bo@example.org' } };
  expect(
    await read(
      workbook({
        A: [
          ['Name', 'SPT'],
          [linked, 9],
        ],
      }),
    ),
  ).toEqual([['Bo', 9]]);
});

test('written text stays text in a spreadsheet, and reads back unchanged', async () => {
  const names = ['=1+1\nx', '+235 66', '@a', "'=kept", 'Zoë', 'نادية'];
  const bytes = writeCsv([['Name', 'SPT'], ...names.map((name) => [name, -1.5])]);
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(new TextDecoder().decode(bytes)).toContain(`"'=1+1\nx",-1.5`);
  expect(await read(bytes)).toEqual(names.map((name) => [name, -1.5]));
});

test('any text gives rows or a message', () => {
  const piece = fc.constantFrom('Name', 'SPT', ',', ';', '\t', '"', '\n', '\r', '1', '.', '#org', 'sep=', ' ', 'é');
  const reads = fc.asyncProperty(fc.array(piece, { maxLength: 40 }), async (pieces) => {
    await read(pieces.join('')).catch((error) => expect(error).toBeInstanceOf(UserError));
  });
  return fc.assert(reads, { seed: 1, numRuns: 500 });
});
