import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { UserError } from '../errors';
import { readChecklist } from './checklist-file';
import { readDeck } from './deck-file';

const bytes = (file) => (typeof file === 'string' ? new TextEncoder().encode(file) : file);
function workbook(rows) {
  const book = utils.book_new();
  utils.book_append_sheet(book, utils.aoa_to_sheet(rows), 'Sheet1');
  return new Uint8Array(write(book, { type: 'array', bookType: 'xlsx' }));
}

describe('a deck', () => {
  const sides = async (file) => (await readDeck(bytes(file))).cards.map(({ q, a }) => [q, a]);
  const CARDS = [
    ['Café', 'Red, then green'],
    ['Two', 'Blue'],
  ];

  test.each([
    ['CSV', 'question,answer\nCafé,"Red, then green"\nTwo,Blue\n'],
    [
      'CSV with a title, other headings and another order',
      '\uFEFFMy deck\r\n\r\nBack;Tags;Front\r\nRed, then green;x;Café\r\nBlue;;Two',
    ],
    ['CSV with no header', 'Café,"Red, then green"\nTwo,Blue'],
    ['CSV with no header and numbered rows', '1,Café,"Red, then green"\n2,Two,Blue'],
    ['CSV with no header, by semicolons', 'Café;Red, then green\nTwo;Blue'],
    ['Excel’s Unicode text', Buffer.from('\uFEFFCafé\t"Red, then green"\r\nTwo\tBlue\r\n', 'utf16le')],
    ['Windows text', Buffer.from('Café\tRed, then green\r\nTwo\tBlue', 'latin1')],
    ['a workbook', workbook([['Term', 'Definition'], ...CARDS])],
    ['a workbook with no header', workbook(CARDS)],
    ['Quizlet text', 'Café\tRed, then green\nTwo\tBlue'],
    ['Quizlet text by commas', 'Café,Red, then green\nTwo,Blue'],
    ['Quizlet text by tabs and semicolons', 'Café\tRed, then green;Two\tBlue;'],
    ['Quizlet text by commas and semicolons', 'Café,Red, then green;Two,Blue;'],
    [
      'Anki notes',
      '#separator:tab\n#html:true\n#guid column:1\n#notetype column:2\n#deck column:3\n#tags column:6\n"a#1"\tBasic\tD\t<b>Caf&eacute;</b>\tRed,&nbsp;then green[sound:a.mp3]\tt\nb\tBasic\tD\tTwo\t<div>Blue</div>\t',
    ],
    [
      'Anki notes with named columns',
      '#separator:Semicolon\n#html:false\n#columns:Front;Back;Tags\nCafé;Red, then green;t\nTwo;Blue;',
    ],
    ['Anki notes with the columns turned round', '#separator:|\n#columns:Back|Front\nRed, then green|Café\nBlue|Two'],
  ])('is read from %s', async (_, file) => expect(await sides(file)).toEqual(CARDS));

  test('keeps line breaks, quotes and signs that are only text', async () => {
    expect(await sides('"Go" means\tExit\nat once\nIs a <b?\t5" > 4"')).toEqual([
      ['"Go" means', 'Exit\nat once'],
      ['Is a <b?', '5" > 4"'],
    ]);
    expect(await sides('#html:true\nList\tone<br>two')).toEqual([['List', 'one\ntwo']]);
  });

  test('turns a cloze into a question, and names the rows that have one side', async () => {
    const file = await readDeck(
      bytes('#separator:tab\n#html:true\nThe sky is {{c1::blue::colour}}\t\n<img src=a.png>\tCanopy'),
    );
    expect(file).toEqual({ cards: [{ q: 'The sky is [colour]', a: 'blue', source: '' }], skipped: [4] });
  });

  test.each([
    ['question,answer\nOne,Red, then green', /Row 2: More cells/],
    ['One,Red,green\nTwo,Blue', /Row 1 has more than two/],
    ['answer,source\nBlue,Handout', /no column headed “question”/],
    ['Just a sentence', /No cards/],
  ])('is refused when it is unclear: %s', (file, cause) => expect(sides(file)).rejects.toThrow(cause));
});

describe('a checklist', () => {
  const ITEMS = [
    { text: 'Radio, spare battery', critical: true },
    { text: 'Map', critical: false },
  ];

  test.each([
    'text,critical\n"Radio, spare battery",yes\nMap,no',
    'Kit check\n\nItem;Description;Severity\n1;Radio, spare battery;Major\n2;Map;Minor',
    'Step,What to look at,Critical?\n1,"Radio, spare battery",TRUE\n2,Map,',
    '"Radio, spare battery",x\nMap,',
    '1. Radio, spare battery (critical)\r\n\r\n2. Map\r\n',
    '! Radio, spare battery\nMap',
    workbook([
      ['Item', 'Critical'],
      ['Radio, spare battery', true],
      ['Map', false],
    ]),
  ])('is read from form %#', async (file) => expect(await readChecklist(bytes(file))).toEqual(ITEMS));

  test.each(['item,critical\n,yes', 'What to look at,Critical\nMap,yes', 'critical\nyes'])(
    'is refused without its wording: %s',
    (file) => expect(readChecklist(bytes(file))).rejects.toThrow(/nothing to check|no column headed “item”/),
  );

  test('never guesses whether an item is critical', () =>
    expect(readChecklist(bytes('item,critical\nMap,maybe'))).rejects.toThrow(/Row 2: “maybe”/));
});

test('any text gives a result or a message', async () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom('\t', '\n', ',', ';', '"', '#separator:', '#html:true\n', 'q,a\n', 'item', 'yes', '1', '<br>'),
  );
  const allowed = (error) => expect(error).toBeInstanceOf(UserError);
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 12 }), async (pieces) => {
      await readDeck(bytes(pieces.join(''))).catch(allowed);
      await readChecklist(bytes(pieces.join(''))).catch(allowed);
    }),
    { seed: 5, numRuns: 500 },
  );
});
