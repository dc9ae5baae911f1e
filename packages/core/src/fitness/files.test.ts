import { readFileSync } from 'node:fs';
import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { UserError } from '../errors';
import { readRaw } from './cells';
import { formatSeconds, isAlternate } from './events';
import { OFFICIAL_TABLES } from './official';
import { scoreRoster } from './roster';
import { readScoringTable, tableAsCsv, tableAsJson } from './table-file';

const bytes = (text) => new TextEncoder().encode(text);
function workbook(...sheets) {
  const book = utils.book_new();
  for (const rows of sheets) utils.book_append_sheet(book, utils.aoa_to_sheet(rows));
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx' }));
}

test.each([
  ['run2mi', '16:30', 990],
  ['run2mi', '990', 990],
  ['run2mi', '1,050', 1050],
  ['run2mi', '00:16:30', 990],
  ['run2mi', '0:16:00', 960],
  ['run2mi', '16:30:00', 990],
  ['run2mi', '4:30:00 PM', 990],
  ['run2mi', '12:16:30 AM', 990],
  ['run2mi', '16:30.0', 990],
  ['run2mi', '1:00:00', 3600],
  ['sdc', '1:41:00', 101],
  ['plk', '0:02:00', 120],
  ['plk', ':45', 45],
  ['plk', '239', 239],
  ['spt', '12,5', 12.5],
  ['spt', '10.400', 10.4],
  ['mdl', '300 lbs', 300],
  ['hrp', 'N/A', null],
  ['run2mi', '1.017E+03', 1017],
  ['run2mi', '١٦:٣٠', 990],
  ['spt', '８．５', 8.5],
])('reads %s %s as %s', (event, text, value) => expect(readRaw(event, text)).toBe(value));

test.each([
  ['run2mi', '16.30'],
  ['run2mi', '16'],
  ['run2mi', '16:75'],
  ['run2mi', '0.011458'],
  ['run2mi', '61:00'],
  ['plk', '0:45:00'],
  ['plk', '2.00'],
  ['mdl', '136 kg'],
  ['hrp', '-3'],
  ['mdl', '3400'],
  ['spt', '85'],
  ['hrp', '4040'],
  ['plk', '999999'],
])('refuses %s %s', (event, text) => expect(() => readRaw(event, text)).toThrow(UserError));

describe('a scoring table', () => {
  const official = readFileSync(new URL('fixtures/acft-2022.csv', import.meta.url), 'utf8');
  const rows = official
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const graded = OFFICIAL_TABLES.acft.scales.filter(({ event }) => !isAlternate(event));
  const read = (file, test = 'acft') =>
    readScoringTable(typeof file === 'string' ? bytes(file) : file, test, 'unit.csv');
  const withTimes = (format) =>
    rows
      .map(([event, band, sex, raw, points]) => [
        event,
        band,
        sex,
        /sdc|plk|run/.test(event) ? format(+raw) : raw,
        points,
      ])
      .join('\n');

  test.each([
    ['as published', official],
    ['with a byte-order mark and a title', `\uFEFFACFT scales\r\n\r\n${official}`],
    ['with semicolons and decimal commas', official.replaceAll(',', ';').replaceAll('.', ',')],
    [
      'in the printed words',
      official
        .replaceAll('62+', 'Over 62')
        .replaceAll('-', '–')
        .replaceAll(',M,', ',Male,')
        .replaceAll('run2mi', '2MR'),
    ],
    ['with rows of units and totals', `${official.replace('\n', '\n,,,(lb),-\n')}Total,,,1,2`],
    ['with times as m:ss', withTimes(formatSeconds)],
    ['as a workbook', workbook(rows.map((row) => row.map((cell) => (Number.isNaN(+cell) ? cell : +cell))))],
  ])('is read %s', async (_, file) => expect((await read(file)).scales).toEqual(graded));

  test.each(['acft', 'aft'])('survives export and import: %s', async (name) => {
    const table = OFFICIAL_TABLES[name];
    expect(await read(tableAsJson(table), name)).toEqual(table);
    expect((await read(tableAsCsv(table), name)).scales).toEqual(table.scales);
  });

  test.each([
    [official.replace('330,99', ',99'), /Row 3: It has no result/],
    [official.replace('330,99', '330,199'), /Row 3: .*0 to 100/],
    [official.replace('330,99', '33,99'), /Row 3: 33 lb earns 99 points, but the better 320 lb in row 4/],
    [official.replace('mdl,17-21,M,330', 'squat,17-21,M,330'), /Row 3: “squat” is not an event/],
    [official.replace('mdl,17-21,M,330', 'mdl,17-25,M,330'), /overlap/],
    [official.slice(0, official.indexOf('run2mi')), /no rows for the two-mile run/],
    [withTimes((seconds) => formatSeconds(seconds).replace(':', '')), /without the colon/],
    [official.replace('points', 'grade'), /no column headed “points”/],
    ['{"version":"x","rows":[{"event":"mdl"}]}', /Row 1: It needs “raw”/],
    ['{"version":', /not valid JSON/],
    ['{"version":"x"}', /not a scoring table/],
  ])('is refused with its row and cause: %#', (file, cause) => expect(read(file)).rejects.toThrow(cause));

  test('is refused for the other test', () => expect(read(official, 'aft')).rejects.toThrow(/AFT has no power throw/));
});

describe('a roster', () => {
  const HEADER = 'name,age,sex,mdl,spt,hrp,sdc,plk,run2mi';
  const score = async (file, options) =>
    (await scoreRoster(typeof file === 'string' ? bytes(file) : file, OFFICIAL_TABLES, options)).rows;
  const SCORES = [99, 60, 60, 60, 100, 60, 439, 'pass'];
  const time = (seconds, z) => ({ t: 'n', v: seconds / 86_400, z });

  test('keeps its columns and gains the points, total and result', async () => {
    const rows = await score(
      `${HEADER}\n"Orlu, N",20,M,330,6.0,10,2:28,220,22:00\nKel,20,M,330,,10,148,3:40,1320\nVanu`,
    );
    expect(rows[0].join()).toBe(
      `${HEADER},mdl_points,spt_points,hrp_points,sdc_points,plk_points,run2mi_points,total,result`,
    );
    expect(rows[1]).toEqual(['Orlu, N', '20', 'M', '330', '6.0', '10', '2:28', '220', '22:00', ...SCORES]);
    expect(rows[2].slice(9)).toEqual([99, null, 60, 60, 100, 60, 379, 'incomplete']);
    expect(rows[3].at(-1)).toBe('incomplete');
  });

  test.each([
    [
      'ordinary names',
      'Team 4\n\nSoldier;Age;Gender;Deadlift (lb);Standing Power Throw;Hand-Release Push-Ups;Sprint-Drag-Carry;Plank time;2-Mile Run\nA;20;male;330;6,0;10;2:28;3:40;22:00',
    ],
    [
      'times that Excel took for hours',
      workbook([
        HEADER.split(','),
        ['A', 20, 'M', 330, 6, 10, time(148 * 60, 'h:mm'), time(220, 'mm:ss'), time(1320 * 60, '[h]:mm:ss')],
      ]),
    ],
    ['longer headings', 'name,age,sex,Best MDL,SPT distance,HRP reps,SDC (min),plk,run\nA,20,M,330,6,10,2:28,220,1320'],
    ['old scores', `${HEADER},mdl_points,total,result\nA,20,M,330,6,10,148,220,1320,1,2,fail`],
  ])('is read with %s', async (_, file) => expect((await score(file))[1].slice(9)).toEqual(SCORES));

  test.each(['h:mm', 'h:mm:ss AM/PM', 'mm:ss'])('keeps the minutes that a cell formatted %s hides', async (format) => {
    const typed = (seconds) => time(seconds * 60, format);
    const rows = await score(
      workbook([HEADER.split(','), ['A', 20, 'M', 330, 6, 10, typed(148), typed(220), typed(1445)]]),
    );
    expect(rows[1].slice(9)).toEqual((await score(`${HEADER}\nA,20,M,330,6,10,148,220,1445`))[1].slice(9));
  });

  test.each(['0:05', '12:05:00 AM'])('is refused where a spreadsheet has cut a slow run to %s', (run) =>
    expect(score(`age,sex,run2mi\n20,M,${run}`)).rejects.toThrow('too fast to be true'),
  );

  test.each([
    ['one soldier', '20,M,239,215,1630'],
    ['a fast team', '20,M,141,340,1352\n24,F,158,305,1447\n31,M,136,322,1318'],
    ['round times', '20,M,150,245,1630\n24,F,220,300,1905'],
    ['one mistyped', '20,M,141,340,1680\n24,F,158,305,1747\n31,M,136,90,1518\n22,M,202,211,1822'],
    ['leading zeros', '20,M,0150,,'],
    ['runs alone', '20,M,,,1632\n24,F,,,1745\n31,M,,,1508'],
  ])('is refused where its times lack their colons: %s', (_, rows) =>
    expect(score(`age,sex,sdc,plk,run\n${rows}`)).rejects.toThrow(/without the colon.*add \(s\)/),
  );

  test.each([
    ['its headings say so', 'sdc (s),plk (s),run (s)\n20,M,148,220,1630'],
    ['a time could not be m:ss', 'sdc,plk,run\n20,M,148,220,1630\n20,M,148,190,1630'],
    ['a run is of ordinary length', 'sdc,plk,run\n20,M,148,220,1630\n20,M,148,220,1012'],
  ])('is read in seconds where %s', async (_, rest) =>
    expect((await score(`age,sex,${rest}`))[1].slice(8, 11)).toEqual([60, 100, 0]),
  );

  test.each([
    ['run (mm:ss)\n20,M,1430', 'without the colon'],
    ['run\n20,M,16:30\n20,M,19:05\n20,M,1545', 'Row 4: the run “1545” may lack its colon'],
    [`run${'\n20,M,16:30'.repeat(5)}\n20,M,1345`, 'Row 7: the run “1345” may lack its colon'],
    ['run,Aerobic Event\n20,M,16:10,Run\n20,M,24:10,Row', 'Row 3: “Aerobic Event” names an alternate event'],
    ['run,Alt Event,Alt Time\n20,M,,Walk,30:10', 'Row 2: “Alt Event” names an alternate event'],
  ])('is refused where a time could be misread: %j', (rest, cause) =>
    expect(score(`age,sex,${rest}`)).rejects.toThrow(cause),
  );

  test.each(['#":"00', '##\\:##', '00\\:00'])('takes the colon that a cell formatted %s shows', async (z) => {
    const file = workbook([
      HEADER.split(','),
      ['A', 20, 'M', 330, 6, 10, ...[228, 340, 2200].map((v) => ({ t: 'n', v, z }))],
    ]);
    expect((await score(file))[1].slice(9)).toEqual(SCORES);
  });

  test('leaves an average unscored above a signature', async () => {
    const rows = await score(`${HEADER}\nA,20,M,330,6,10,148,220,1320\nAverage,20.5,,330\nOIC: CPT Ray`);
    expect(rows.slice(1, 3).map((row) => row.at(-1))).toEqual(['pass', null]);
  });

  test('may have a header of two rows, and attempts beside the best', async () => {
    const rows = await score('Name,Age,Sex,MDL,,SPT,,\n,,,Raw,Pts,1st,2nd,Best\nA,20,M,330,1,3,6,6');
    expect(rows[1].slice(8, 10)).toEqual(SCORES.slice(0, 2));
  });

  test.each([
    ['MDL (1st),MDL (2nd)\n20,M,130,250', 'are the same event'],
    ['mdl,mdl\n20,M,130,250', 'are the same event'],
    ['Plank min,Plank sec\n20,M,3,20', 'are the same event'],
    ['MDL (score)\n20,M,81', 'must hold the result, in lb'],
    ['Plank (min)\n20,M,3', 'in m:ss or seconds'],
    ['mdl,Toss,hrp,sdc,plk,run\n20,M,330,3,10,148,220,1320', 'If “Toss” is the power throw'],
  ])('is refused where its columns are ambiguous: %j', (rest, cause) =>
    expect(score(`age,sex,${rest}`)).rejects.toThrow(cause),
  );

  test('names the sheets that it did not read, and reads one by name', async () => {
    const file = workbook(
      ...[330, 140].map((mdl) => [
        ['age', 'sex', 'mdl'],
        [20, 'M', mdl],
      ]),
    );
    expect((await scoreRoster(file, OFFICIAL_TABLES)).remarks.at(-1)).toContain('“Sheet2” was not read');
    expect((await score(file, { sheet: 'sheet2' }))[1][2]).toBe('140');
  });

  test('takes the order of day and month from its other dates, if they agree', async () => {
    const born = (tested) => score(`DOB,Test date,sex,mdl\n3/7/2005,${tested},M,300`);
    const [younger, older] = (await score('age,sex,mdl\n21,M,300\n22,M,300')).slice(1).map((row) => row[3]);
    expect([(await born('17/5/2027'))[1][4], (await born('5/17/2027'))[1][4]]).toEqual([younger, older]);
    await expect(born('17/5/2027,M,300\n1/1/2005,5/17/2027')).rejects.toThrow('its day or its month first');
  });

  test('without the throw is an AFT, and may have an alternate event', async () => {
    const rows = await score('age,sex,mdl,hrp,sdc,plk,run2mi,walk\n20,M,330,60,80,220,,30:00');
    expect(rows[1].slice(8)).toEqual([98, 100, 100, 100, null, 60, 458, 'pass']);
  });

  test('leaves its rows of units and totals unscored', async () => {
    const rows = await score(`${HEADER}\n,(years),,(lb)\nA,20,M,330,6,10,148,220,1320\nTotal,20,,330`);
    expect(rows.map((row) => row.at(-1))).toEqual(['result', null, 'pass', null]);
  });

  test('without ages takes them from the dates of birth and of the test', async () => {
    const rows = await score(
      'DOB,Test date,sex,mdl\n07JAN05,061430ZJAN27,M,300\n6 Jan 2005,06 1430Z JAN 27,M,300\n14-Mar-64,2027-01-06,M,200',
    );
    const byAge = await score('age,sex,mdl\n21,M,300\n22,M,300\n62,M,200');
    expect(rows.map((row) => row[4])).toEqual(byAge.map((row) => row[3]));
    expect(rows[1][4]).not.toBe(rows[2][4]);
    await expect(score('DOB,sex,mdl\n07JAN05,M,300')).rejects.toThrow('no column headed “age”');
  });

  test('lists every row that cannot be read', () =>
    expect(score(`${HEADER}\nA,,M,330\nB,20,X,330\nC,20,M,330,6,10,148,220,16.30`)).rejects.toThrow(
      /3 rows.*\nRow 2, age.*\nRow 3, sex.*\nRow 4, run2mi/,
    ));

  test('in kilograms is refused', () => expect(score('age,sex,Deadlift (kg)\n20,M,150')).rejects.toThrow(/in lb/));
});

test('any text gives a result or a message', async () => {
  const cell = fc.oneof(fc.string(), fc.constantFrom('mdl', 'sdc', '17-21', '20', 'M', '1:41', '60', '', '"'));
  const body = fc.array(fc.array(cell, { maxLength: 6 }), { maxLength: 4 }).map((rows) => rows.join('\n'));
  const allowed = (error) => expect(error).toBeInstanceOf(UserError);
  await fc.assert(
    fc.asyncProperty(body, fc.json(), async (text, json) => {
      await readScoringTable(bytes(`event,ageBand,sex,raw,points\n${text}`), 'acft', 'a').catch(allowed);
      await readScoringTable(bytes(json), 'acft', 'a').catch(allowed);
      await scoreRoster(bytes(`age,sex,mdl,sdc\n${text}`), OFFICIAL_TABLES).catch(allowed);
    }),
    { seed: 5, numRuns: 300 },
  );
});
