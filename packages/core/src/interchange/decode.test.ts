import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { expect, test, vi } from 'vitest';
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

const WESTERN = [
  'Aïcha a été créée à Ségou',
  'João da Conceição é à ré',
  'Søren Kjær Brønshøj',
  'Nicolò Forlì',
  'Simões',
  'Sœur d’Œuvre – où',
  '¿Dónde? Nº 5 1ª 40 m³/h £20',
  'Jääskeläinen',
  'Þórður Guðmundsson',
  'Tõnu Rõõmus',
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
