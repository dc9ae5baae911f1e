import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { read } from '@e965/xlsx';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { DomUtils, parseDocument } from 'htmlparser2';
import Papa from 'papaparse';
import { SaxesParser } from 'saxes';
import { expect, onTestFinished, test } from 'vitest';
import { newDevice } from '../test/device';
import { HOSTILE } from '../test/hostile';
import { writeOpenExport } from './backup/open-export';
import { heading, paragraph, table } from './documents/model';
import { createPrinter } from './documents/print/printer';
import { writeWord } from './documents/word/word';
import { exportItems } from './interchange/layers';
import { WRITERS } from './interchange/write';
import { runAtOnce } from './steps';
import { fileName } from './text';

const CONTROLS = 'a\u0001\u001b[2J\uFFFE\ud800b';

async function storeOf(texts) {
  const { store } = await newDevice();
  await store.transact((tx) => {
    for (const text of texts) tx.create('contact', { name: text, notes: text, position: [1, 2] });
  });
  return store;
}

async function exported(format, texts = HOSTILE) {
  const items = runAtOnce(exportItems(await storeOf(texts), ['contact'], true));
  return runAtOnce(WRITERS[format](items, texts.join(' '), 0));
}

/** By a strict parser, which throws at anything malformed. */
function readXml(bytes) {
  const found = { tags: new Set(), texts: [] };
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    found.tags.add(name);
    found.texts.push(...Object.values(attributes));
  });
  parser.on('text', (text) => found.texts.push(text));
  parser.write(strFromU8(bytes)).close();
  return found;
}

test.each(['kml', 'geojson'])('GDAL reads each name in %s as it was typed', async (format) => {
  const folder = mkdtempSync(join(tmpdir(), 'hostile-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const path = join(folder, `layers.${format}`);
  writeFileSync(path, await exported(format));
  const report = execFileSync('ogrinfo', ['-ro', '-al', path], { encoding: 'utf8' });
  const names = [...report.matchAll(/^ {2}name \(String\) = (.*)$/gim)].map(([, name]) => name);
  expect(names.sort()).toEqual(HOSTILE.toSorted());
});

test.each(HOSTILE)('a KML viewer, which takes descriptions for HTML, shows %s', async (text) => {
  const [, description] = /(<description>.*<\/description>)/s.exec(strFromU8(await exported('kml', [text])));
  const page = parseDocument(readXml(Buffer.from(description)).texts[0]);
  expect(DomUtils.findAll(({ name }) => name !== 'div', page)).toEqual([]);
  expect(DomUtils.textContent(page)).toBe(text);
});

test('a data package holds each text as a callsign and a remark, under file names of its own', async () => {
  const files = Object.entries(unzipSync(await exported('atak')));
  for (const [path] of files) expect(path).toMatch(/^(MANIFEST\/manifest\.xml|[\da-f-]+\/[\da-f-]+\.cot)$/);
  const texts = files.flatMap(([, bytes]) => readXml(bytes).texts);
  for (const text of HOSTILE) expect(texts.filter((each) => each === text)).toHaveLength(2);
});

test('control characters leave KML and Cursor-on-Target well formed', async () => {
  const files = [await exported('kml', [CONTROLS]), ...Object.values(unzipSync(await exported('atak', [CONTROLS])))];
  for (const file of files) expect(readXml(file).texts).toContain('a[2J\uFFFDb');
});

async function openExport() {
  const chunks = [];
  for await (const chunk of writeOpenExport(await storeOf(HOSTILE))) chunks.push(chunk);
  return unzipSync(Buffer.concat(chunks))['contact.csv'];
}

test.each([
  ['map layers', () => exported('csv')],
  ['the open export', openExport],
])('a spreadsheet finds no formula in %s', async (_, write) => {
  const bytes = await write();
  const cells = Object.values(read(bytes, { dense: true }).Sheets)[0]['!data'].flat();
  expect(cells.filter((cell) => cell.f || (cell.t === 's' && /^[=+\-@]/.test(cell.v)))).toEqual([]);
  expect(cells.map((cell) => String(cell.v).replace(/^'(?=[=+\-@])/, ''))).toEqual(expect.arrayContaining(HOSTILE));
  // LibreOffice splits at semicolons as well as commas.
  const { data } = Papa.parse(strFromU8(bytes).replaceAll(';', ','), { delimiter: ',' });
  expect(data.flat().filter((cell) => cell.startsWith('='))).toEqual([]);
});

const documentOf = (text) => ({
  title: text,
  parts: [
    {
      runningTitle: text,
      blocks: [heading(text), paragraph(text), { type: 'bullets', items: [text] }, table([''], [[text]])],
    },
  ],
});

test('poppler reads each text from a PDF’s heading, paragraph, list and table', async () => {
  const font = readFileSync(
    createRequire(import.meta.url).resolve('@expo-google-fonts/arimo/400Regular/Arimo_400Regular.ttf'),
  );
  const printer = createPrinter({ regular: font, bold: font, arabic: font, arabicBold: font });
  const input = await printer.pdf({
    title: HOSTILE.join(' '),
    parts: HOSTILE.flatMap((text) => documentOf(text).parts),
  });
  const pages = execFileSync('pdftotext', ['-raw', '-', '-'], { input, encoding: 'utf8' }).split('\f');
  expect(HOSTILE.map((text, at) => pages[at].split(text).length - 1)).toEqual(HOSTILE.map(() => 4));
});

test('Word gets the same elements whatever the text', async () => {
  async function partsOf(text) {
    const files = Object.entries(unzipSync(await writeWord(documentOf(text))));
    return files.filter(([path]) => path.endsWith('.xml')).map(([, bytes]) => readXml(bytes));
  }
  const plain = (await partsOf('Plain')).map(({ tags }) => tags);
  for (const text of [...HOSTILE, CONTROLS]) {
    const parts = await partsOf(text);
    expect(parts.map(({ tags }) => tags)).toEqual(plain);
    if (text !== CONTROLS) expect(parts.flatMap(({ texts }) => texts).filter((each) => each === text)).toHaveLength(6);
  }
});

test('any title makes a file name that is no path, option, device or header', () => {
  const titles = fc.oneof(
    fc.constantFrom(...HOSTILE, 'CON', 'nul', '-rf', 'a\r\nSet-Cookie: b', 'a\u202Efdp.exe'),
    fc.string({ unit: 'binary', size: 'large' }),
  );
  const safe = fc.property(titles, (title) => {
    const name = fileName(title, 'pdf');
    expect(name).toMatch(/^(?![- ]|(con|nul)\.)[^\p{C}/\\:*?"<>|.;%]+\.pdf$/iu);
    expect(Buffer.byteLength(name)).toBeLessThan(256);
  });
  fc.assert(safe, { seed: 8, numRuns: 500 });
});
