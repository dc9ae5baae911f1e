import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { paragraph, table } from './model';
import { PAGE, TEXT_WIDTH } from './print/page';
import { createPrinter } from './print/printer';
import { writeWord } from './word/word';

const font = (path) => readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${path}.ttf`));
const FONTS = {
  regular: font('arimo/400Regular/Arimo_400Regular'),
  bold: font('arimo/700Bold/Arimo_700Bold'),
  arabic: font('ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic_400Regular'),
  arabicBold: font('ibm-plex-sans-arabic/700Bold/IBMPlexSansArabic_700Bold'),
};
const printer = createPrinter(FONTS);

const modelOf = (...blocks) => ({ title: 'Test', marking: 'UNCLASSIFIED', parts: [{ blocks, pagePrefix: 'K-' }] });
const read = async (model, ...options) =>
  execFileSync('pdftotext', [...options, '-', '-'], { input: await printer.pdf(model), encoding: 'utf8' });

test('accented, Cyrillic, Arabic and Pashto names come back out of the PDF beside their digits', async () => {
  const names = ['Inés Nguyễn', 'Томас Берин', 'محمد', 'ښاغلی'];
  const model = modelOf(...names.map((name) => paragraph(`Met ${name} at gate 250.`)), paragraph('وصل 1250 نازح'));
  const text = await read(model);
  expect(printer.layOut(model).unprintable).toEqual([]);
  for (const expected of [...names, '1250', 'نازح']) expect(text).toContain(expected);
  expect(text.match(/gate 250/g)).toHaveLength(4);
});

test('Arabic letters are joined, so they differ from their lone forms', () => {
  const glyphs = (text) =>
    printer
      .layOut(modelOf(paragraph(text)))
      .pages[0].bands.flatMap(({ marks }) => marks.flatMap((mark) => mark.glyphs ?? []));
  const lone = glyphs('م ح د').map(({ glyph }) => glyph.id);
  expect(glyphs('محمد').map(({ glyph }) => lone.includes(glyph.id))).toEqual([false, false, false, false]);
});

test('a character that no font has is reported', () => {
  expect(printer.layOut(modelOf(paragraph('Mayor 王'))).unprintable).toEqual(['王']);
});

test('every page has its markings and number, a table repeats its header, and nothing leaves the margins', async () => {
  const rows = Array.from({ length: 90 }, (_, row) => [`Row${row}`, 'x'.repeat(row * 2)]);
  const model = modelOf({ type: 'bullets', items: ['word '.repeat(80)] }, table(['Task', 'Detail'], rows));
  const pages = (await read(model)).split('\f').slice(0, -1);
  expect(pages.length).toBeGreaterThan(2);
  for (const [index, page] of pages.entries())
    expect(page).toMatch(new RegExp(`^UNCLASSIFIED.*Task.*K-${index + 1}\\s+UNCLASSIFIED`, 's'));
  expect(pages.join().match(/Row\d+/g)).toHaveLength(90);
  const rightEdges = [...(await read(model, '-bbox')).matchAll(/xMax="([\d.]+)"/g)].map(([, x]) => Number(x));
  expect(Math.max(...rightEdges)).toBeLessThanOrEqual(PAGE.margin + TEXT_WIDTH + 1);
});

test('Arabic letters join the same way whatever was printed before', async () => {
  const glyphsOf = (using) =>
    using
      .layOut(modelOf(paragraph('على مصطفى')))
      .pages[0].bands.flatMap(({ marks }) => marks)
      .flatMap((mark) => mark.glyphs?.map(({ glyph }) => glyph.id) ?? []);
  const used = createPrinter(FONTS);
  await used.pdf(modelOf(paragraph('الجبوري')));
  const fresh = glyphsOf(createPrinter(FONTS));
  expect(fresh.length).toBeGreaterThan(4);
  expect(glyphsOf(used)).toEqual(fresh);
});

test('in Word, the user’s text stays text and Arabic runs right to left', async () => {
  const files = unzipSync(await writeWord(modelOf(paragraph('<w:br/> & محمد 250 \u0007'))));
  const xml = strFromU8(files['word/document.xml']);
  expect(xml).toContain('&lt;w:br/&gt; &amp; ');
  expect(xml).toMatch(/<w:rtl\/><\/w:rPr><w:t[^>]*>محمد</);
  expect(xml).not.toContain('\u0007');
});

test('in Word, a mark keeps a grid from joining the Arabic word before it', async () => {
  const model = modelOf(paragraph('Seen near محمد 38S MB 44000 86200'), paragraph('وصل النازحون 42S WD 15815 20729'));
  const xml = strFromU8(unzipSync(await writeWord(model))['word/document.xml']);
  for (const marked of ['\u200E 38S MB 44000 86200', '\u200E42S WD 15815 20729']) expect(xml).toContain(marked);
});

const MIXED = 'وصل النازحون إلى القرية صباح اليوم\nيحتاجون إلى الماء\n12 tents sent.';

test.each([
  ['a paragraph', paragraph(MIXED)],
  ['a bullet', { type: 'bullets', items: [MIXED] }],
  ['a cell', { type: 'table', columns: [{ title: '' }], rows: [[MIXED]] }],
])('in Word, an English line among Arabic ones runs from the left in %s', async (_, block) => {
  const paragraphs = strFromU8(unzipSync(await writeWord(modelOf(block)))['word/document.xml']).split('<w:p>');
  const holding = (text) => paragraphs.find((xml) => xml.includes(text));
  expect(holding('النازحون')).toMatch(/<w:bidi\/>.*الماء/);
  expect(holding('12 tents sent.')).not.toMatch(/<w:bidi|<w:numPr/);
});
