import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { expect, test, vi } from 'vitest';
import { readChecklist } from '../study/checklist-file';
import { readDeck } from '../study/deck-file';
import { readSource } from './read';

// As the app and the command do, since Node 20 reads Windows-1252 as Latin-1.
vi.stubGlobal('TextDecoder', TextDecoder);

/** As Windows saves it: one byte a letter. */
function saved(text, codePage) {
  const letters = [...new TextDecoder(codePage).decode(Uint8Array.from({ length: 256 }, (_, byte) => byte))];
  return Uint8Array.from([...text], (letter) => letters.indexOf(letter));
}
const sheet = (name) => `Name,Role\r\nAna Kel,Nurse\r\n${name},Mayor\r\n`;
const secondName = async (file) => (await readSource(file)).table.rows[1].cells[0];

test.each([
  ['محمد', 'windows-1256'],
  ['علي', 'windows-1256'],
  ['Иван Петров', 'windows-1251'],
  ['Наталія', 'windows-1251'],
  ['Μαρία', 'windows-1253'],
  ['דוד', 'windows-1255'],
  ...['Paweł', 'Dąbrowski', 'Łukasz', 'Mureş', 'Ştefan', 'Dvořák', 'Němec', 'Petrović', 'Gergő', 'Šťastná'].map(
    (name) => [name, 'windows-1250'],
  ),
  ['Yılmaz', 'windows-1254'],
  ['Ayşe', 'windows-1254'],
  ['Kazimieras Žukas', 'windows-1257'],
  ['José', 'macintosh'],
])('%s in %s is refused with its row and the remedy', (name, codePage) =>
  expect(readSource(saved(sheet(name), codePage))).rejects.toThrow(/^Row 3 reads .* old code page.* CSV UTF-8/),
);

test('the refusal quotes the whole word', () =>
  expect(readSource(saved(sheet('Lech Wałęsa'), 'windows-1250'))).rejects.toThrow('Row 3 reads “Wa³êsa”'));

test.each([
  ['Shift JIS', '\x83\x7d\x83\x8a'],
  ['MS-DOS', 'S\x82gou'],
])('a name from %s is refused', (_, bytes) =>
  expect(readSource(Buffer.from(sheet(bytes), 'latin1'))).rejects.toThrow('old code page'),
);

test.each([
  [readDeck, 'Water\tВода'],
  [readChecklist, 'Шлем'],
  [readSource, 'BEGIN:VCARD\nFN:Иван\nEND:VCARD'],
  [readSource, '<kml><Placemark><name>Школа</name></Placemark></kml>'],
])('so is every other kind of file: %#', (read, text) =>
  expect(read(saved(text, 'windows-1251'))).rejects.toThrow('old code page'),
);

const WESTERN = [
  'Aïcha a été créée à Ségou',
  'João da Conceição é à ré',
  'Søren Kjær Brønshøj',
  'Nicolò Forlì',
  'Simões',
  'Sœur d’Œuvre – où',
  '¿Dónde? Nº 5 1ª 40 m³/h £20',
  'Jääskeläinen',
  '±½° «é» 3×4÷2',
];

test.each(WESTERN)('%s is read from Windows-1252', async (name) =>
  expect(await secondName(saved(sheet(name), 'windows-1252'))).toBe(name),
);

test.each([...WESTERN, 'Đỗ Thị Ánh ở Đà Nẵng', 'Şükrü Çağlar', 'Þórður 😀', 'àéîõü'])(
  '%s is read from Unicode',
  async (name) => {
    expect(await secondName(Buffer.from(sheet(name)))).toBe(name);
    expect(await secondName(Buffer.from(`\uFEFF${sheet(name)}`, 'utf16le'))).toBe(name);
  },
);
