// Run by limits.test.ts in a process of its own, where memory is capped. Prints what becomes of each file.
import { utils, write } from '@e965/xlsx';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { UserError } from '../src/errors';
import { OFFICIAL_TABLES } from '../src/fitness/official';
import { scoreRoster } from '../src/fitness/roster';
import { readScoringTable } from '../src/fitness/table-file';
import { convert } from '../src/interchange/convert';
import { readChecklist } from '../src/study/checklist-file';
import { readDeck } from '../src/study/deck-file';

const READERS = {
  map: async (file) => (await convert(file, { to: 'csv', title: '', now: 0 })).remarks[0],
  roster: (file) => scoreRoster(file, OFFICIAL_TABLES),
  scores: (file) => readScoringTable(file, 'acft', 'a'),
  deck: readDeck,
  checklist: readChecklist,
};

/** Just under the limit on a file's size, so that some other limit has to refuse it. */
const FULL = 49 * 2 ** 20;
const filled = (start, piece, end = '', size = FULL) =>
  Buffer.concat([Buffer.from(start), Buffer.alloc(size - (size % piece.length), piece), Buffer.from(end)]);
const LONG = 'x'.repeat(90_000);

function workbook(bookType, path, change) {
  const book = utils.book_new(utils.aoa_to_sheet([['Name'], [LONG.slice(0, 30_000)]]));
  const parts = unzipSync(write(book, { type: 'buffer', bookType, bookSST: true }));
  return zipSync({ ...parts, [path]: Buffer.from(change(strFromU8(parts[path]))) }, { level: 0 });
}
const withRows = (rows, after = '') =>
  workbook('xlsx', 'xl/worksheets/sheet1.xml', (xml) => xml.replace('</sheetData>', `${rows}</sheetData>${after}`));
const rowsOf = (count, cell) =>
  Array.from({ length: count }, (_, n) => `<row r="${n + 3}">${cell(n + 3)}</row>`).join('');

/** One deflated entry, listed many times over under other names. */
function overlapping(times) {
  const names = Array.from({ length: times }, (_, n) => `${1000 + n}.kml`);
  const zip = Buffer.from(zipSync(Object.fromEntries(names.map((name, n) => [name, new Uint8Array(n ? 0 : 5e6)]))));
  const first = zip.indexOf('PK\x01\x02');
  for (let at = first; at >= 0; at = zip.indexOf('PK\x01\x02', at + 1)) {
    zip.copy(zip, at + 10, first + 10, first + 28);
    zip.writeUInt32LE(0, at + 42);
  }
  return zip;
}

const [KML, END_KML] = ['<kml><Placemark>', '</Placemark></kml>'];
const POINT = '<Point><coordinates>1,2</coordinates></Point>';
const LINE = `<LineString><coordinates>${'0,0 '.repeat(90_000)}</coordinates></LineString>`;
const [CARD, END_CARD] = ['BEGIN:VCARD\n', '\nEND:VCARD'];
const REPEATS =
  '<table:table-row table:number-rows-repeated="1000000"><table:table-cell table:number-columns-repeated="1000" office:value-type="float" office:value="1"/></table:table-row>';

/** The reader, what it must say, and the file. */
export const CASES = {
  'a zip of 5 GB': ['map', 'unpacks to more than 100 MB', () => overlapping(1000)],
  'deep XML': ['map', 'nested more than 100', () => filled('<kml>', '<Folder>', '', 8e6)],
  'countless XML tags': ['map', '5,000,000 XML tags', () => filled('<kml>', '<a/>')],
  'countless XML attributes': ['map', '5,000,000 XML tags', () => filled('<kml ', 'a="" ', '/>')],
  'an XML entity that would expand': [
    'map',
    'no point, line or polygon',
    () => {
      const entities = Array.from({ length: 12 }, (_, n) => `<!ENTITY e${n + 1} "${`&e${n};`.repeat(10)}">`);
      return Buffer.from(`<!DOCTYPE kml [<!ENTITY e0 "x">${entities.join('')}]>${KML}<name>&e12;</name>${END_KML}`);
    },
  ],
  'a huge KML name': [
    'map',
    'text of more than 100,000',
    () => filled(`${KML}<name>`, 'x ', `</name>${POINT}${END_KML}`, 2e7),
  ],
  'an endless KML line': [
    'map',
    'at most 100,000 points',
    () => filled(`${KML}<LineString><coordinates>`, '0,0 ', `</coordinates></LineString>${END_KML}`, 2e7),
  ],
  'many long KML lines': ['map', '2,000,000 points', () => filled(KML, LINE, END_KML, 1e7)],
  'one long note for many shapes': [
    'map',
    'characters of text',
    () => Buffer.from(`${KML}<description>${LONG}</description>${POINT.repeat(20_000)}${END_KML}`),
  ],
  'deep JSON': ['map', 'nested more than 100', () => filled('{"a":', '[')],
  'countless JSON values': ['map', '5,000,000 values', () => filled('[', '{},', '{}]')],
  'countless GeoJSON parts': [
    'map',
    '100,000 shapes',
    () => filled('{"type":"MultiPoint","coordinates":[', '0,', '0]}', 8e6),
  ],
  'countless lines': ['map', '5,000,000 lines', () => filled(CARD, '\n', END_CARD)],
  'an endless card': ['map', 'lines in one card', () => filled(CARD, 'TEL:1234567890\n', END_CARD)],
  'a huge vCard note': [
    'map',
    'text of more than 100,000',
    () => filled(`${CARD}NOTE;QUOTED-PRINTABLE:`, '=41', END_CARD),
  ],
  'countless cells': ['map', '5,000,000 cells', () => filled('name,lat\n', ',', 'x')],
  'countless rows': ['map', '100,000 rows', () => filled('name,lat,lon\n', 'Well 1,1.5,2.5\n', '', 1e7)],
  'a quote that never closes': ['map', 'quote that is not closed', () => filled('name,lat\n"', 'x')],
  'a long heading over many rows': ['map', 'characters of text', () => filled(`name,${LONG}\n`, 'a,b\n', '', 8e4)],
  'a wide header over many rows': [
    'roster',
    '5,000,000 cells',
    () => filled(`age,sex,mdl${',x'.repeat(900)}\n`, 'a\n', '', 1e5),
  ],
  'countless workbook cells': ['map', '5,000,000 XML tags', () => withRows(`<row>${'<c/>'.repeat(6e6)}</row>`)],
  'workbook cells far to the right': [
    'map',
    '5,000,000 cells',
    () => withRows(rowsOf(5000, (row) => `<c r="XFD${row}"><v>1</v></c>`)),
  ],
  'a workbook row far down': [
    'map',
    '5,000,000 lines',
    () => withRows('<row r="2000000000"><c r="A2000000000"><v>1</v></c></row>'),
  ],
  'one long text in many workbook cells': [
    'map',
    'characters of text',
    () => withRows(rowsOf(5000, (row) => `<c r="A${row}" t="s"><v>1</v></c>`)),
  ],
  'a link over a whole sheet': [
    'map',
    'read',
    () => withRows('', '<hyperlinks><hyperlink ref="A1:XFD1048576" location="A1"/></hyperlinks>'),
  ],
  'a cell repeated a billion times': [
    'map',
    '5,000,000 cells',
    () => workbook('ods', 'content.xml', (xml) => xml.replace('</table:table>', `${REPEATS}$&`)),
  ],
  'a scoring table of countless rows': ['scores', '100,000 rows', () => filled('[', '{},', '{}]', 3e6)],
  'a deck of countless lines': ['deck', '100,000 lines', () => filled('', 'question\tanswer\n')],
  'a deck on one line': ['deck', 'separators', () => filled('', 'q,a;')],
  'a huge card': ['deck', 'more than 100,000 characters', () => filled('q\t', '<div>')],
  'a checklist of countless items': ['checklist', '500 items', () => filled('', 'Check the strap\n', '', 1e6)],
};

if (process.argv[1] === import.meta.filename) {
  for (const [name, [reader, , file]] of Object.entries(CASES)) {
    if (process.argv[2] && !name.includes(process.argv[2])) continue;
    const said = await READERS[reader](file()).catch((error) => {
      if (error instanceof UserError) return error.message;
      throw error;
    });
    console.log(JSON.stringify([name, said ?? 'read']));
  }
}
