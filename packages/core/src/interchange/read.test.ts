import fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { UserError } from '../errors';
import { runAtOnce } from '../steps';
import { itemsOf, readSource } from './read';

const utf8 = (text) => new TextEncoder().encode(text);
const read = async (file, swap) =>
  runAtOnce(itemsOf(await readSource(typeof file === 'string' ? utf8(file) : file), swap));
const outline = (items) => items.map((item) => item.problem ?? item.geometry?.shape ?? null);
const point = (at) => `<Point><coordinates>${at}</coordinates></Point>`;
const kml = (body) => `<kml><Document>${body}</Document></kml>`;

test('a KMZ accounts for everything in its nested folders', async () => {
  const line = '<LineString><coordinates>1, 2\n3 ,4</coordinates></LineString>';
  const doc = kml(`<Folder><Folder><Placemark><MultiGeometry>${point('1,2')}${line}</MultiGeometry></Placemark></Folder>
    <Placemark/><NetworkLink/><Placemark>${point('12,5,41,25')}</Placemark><Placemark>${point('10,95')}</Placemark></Folder>`);
  expect(outline(await read(zipSync({ 'doc.kml': utf8(doc), 'files/icon.png': utf8('x') })))).toEqual([
    'point',
    'line',
    'It has no point, line or polygon.',
    expect.stringContaining('never followed'),
    expect.stringContaining('not a number'),
    expect.stringContaining('may be swapped'),
  ]);
});

test('a description keeps its words and loses its HTML, however it was written', async () => {
  for (const html of ['<![CDATA[<b>Dry</b><br>A &amp; B]]>', '<b>Dry</b><br>A & B', 'Dry\nA &amp; B']) {
    const [item] = await read(kml(`<Placemark><description>${html}</description>${point('1,2')}</Placemark>`));
    expect([item.details.notes, item.geometry.coords]).toEqual(['Dry\nA & B', [[1, 2]]]);
  }
});

test('each segment of a GPX track is a line, and an empty one is skipped', async () => {
  const segment = '<trkseg><trkpt lat="1" lon="2"/><trkpt lat="3" lon="4"/></trkseg>';
  const items = await read(`<gpx><trk>${segment}${segment}<trkseg/></trk></gpx>`);
  expect(outline(items)).toEqual(['line', 'line', 'It has no coordinates.']);
});

test.each([
  'Name,Lon,Lat\nWell,44.5,33.25',
  'NOM;Latitude (dd);Longitude (dd)\nWell;33,25;44,5',
  `Name\tLat\tLong\nWell\t33°15'N\t44°30'E`,
  'Name,Coordinates\nWell,"33.25, 44.5"',
  'Name,Location\nWell,33.25 44.5',
  'a,b,c\n#loc+name,#geo+lon,#geo +lat\nWell,44.5,33.25',
  'Name,WKT\nWell,POINT (44.5 33.25)',
])('a position in a table: %j', async (table) => {
  expect(await read(table)).toMatchObject([{ name: 'Well', geometry: { coords: [[44.5, 33.25]] } }]);
});

test('a row that would be misread is skipped with its cause', async () => {
  const rows = [
    'A,,,38SMB4405486254,',
    'B,1,2,38SMB4405486254,',
    'C,1,,,',
    'D,,,,2.35661E+11',
    'E,0,0,n/a,',
    'F,1,5,2,5,,9',
  ];
  expect(outline(await read(`name,lat,lon,mgrs,phone\n${rows.join('\n')}`))).toEqual([
    'point',
    expect.stringContaining('different places'),
    'It has a latitude but no longitude.',
    expect.stringContaining('cut its phone number'),
    null,
    expect.stringContaining('More cells'),
  ]);
});

test('units, totals and accountants’ negatives never become places', async () => {
  expect(outline(await read('name,lat,lon\n,(deg),(deg)\nTotal,1,2\nB,(1.5),2\nC,1.5-,2\nTotal,3,6'))).toEqual([
    'It holds only units or dashes.',
    'point',
    expect.stringContaining('in brackets'),
    expect.stringContaining('ends in a minus'),
    'It is a row of totals.',
  ]);
});

test('a vCard from Android joins its soft breaks', async () => {
  const card =
    'BEGIN:VCARD\r\nN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:N=C3=BA=C3=\r\n=B1ez;Ana\r\nTEL:1\r\nTEL;PREF:2\r\n';
  expect(await read(`${card}END:VCARD\r\n${card}`)).toMatchObject([
    { name: 'Ana Núñez', details: { phone: '2\n1' } },
    { problem: 'The card is cut short.' },
  ]);
});

test('a skipped row or card keeps its name', async () => {
  expect(await read('First name,Last name,lat\nAna,Kel,1')).toMatchObject([{ name: 'Ana Kel', geometry: null }]);
  expect(await read('BEGIN:VCARD\nFN:Ana Kel\nGEO:north\nEND:VCARD')).toMatchObject([
    { name: 'Ana Kel', geometry: null },
  ]);
});

test.each(['\r\n', '\r'])('notes have plain line ends, from %j', async (end) => {
  const [item] = await read(kml(`<Placemark><description>Dry${end}Locked</description>${point('1,2')}</Placemark>`));
  expect(item.details.notes).toBe('Dry\nLocked');
});

test.each(['Ana\u00a0Kel', 'Ana\nKel', 'Ana \t Kel', '\u001b[32mAna Kel\u001b[0m'])(
  'the name %j is one plain line',
  async (name) => {
    expect(await read(`Name,Role\n"${name}",Nurse`)).toMatchObject([{ name: 'Ana Kel' }]);
  },
);

test('GeoJSON properties fill a contact’s own fields', async () => {
  const feature = { type: 'Feature', geometry: null, properties: { name: 'Ana', phone: '555 0101', beds: 4 } };
  expect(await read(JSON.stringify(feature))).toMatchObject([{ details: { phone: '555 0101' }, other: [['beds', 4]] }]);
});

describe('refusals', () => {
  const nested = (depth) => zipSync(depth ? { 'a.zip': nested(depth - 1) } : { 'a.kml': utf8(kml('')) });
  function declaring(size) {
    const zip = zipSync({ 'a.kml': new Uint8Array(5e6) });
    const directory = Buffer.from(zip).lastIndexOf('PK\x01\x02');
    new DataView(zip.buffer).setUint32(directory + 24, size, true);
    return zip;
  }
  test.each([
    ['is empty', ''],
    ['limit is 50 MB', new Uint8Array(51 * 2 ** 20)],
    ['unpacks to more than', zipSync({ 'a.kml': new Uint8Array(101 * 2 ** 20) }, { level: 1 })],
    ['misstates its own size', declaring(10)],
    ['zips more than 3 deep', nested(4)],
    ['damaged, cut short', nested(0).slice(0, 40)],
    ['nested more than', `<kml>${'<Folder>'.repeat(10_000)}`],
    ['nested more than', `{"type":"Feature","properties":${'['.repeat(10_000)}${']'.repeat(10_000)}}`],
    ['cut short', '<kml><Placemark>'],
    ['<name> is still open at line 2', '<kml><Placemark><name>A\n</Placemark></kml>'],
    ['EPSG:3857', '{"type":"FeatureCollection","crs":{"properties":{"name":"EPSG:3857"}},"features":[]}'],
    ['not GeoJSON', '{"a":1}'],
    ['not a table', Uint8Array.of(0x89, 0x50, 0, 0)],
  ])('%s', (cause, file) => expect(read(file)).rejects.toThrow(cause));
});

describe('any input gives items or a message', () => {
  const pieces = {
    'BEGIN:VCARD\n':
      'END:VCARD|BEGIN:VCARD|\n|\r\n| |FN|N|GEO|TEL|;|:|"|\\|=|=C3|;ENCODING=QUOTED-PRINTABLE|;CHARSET=X|1.5|é',
    '<event ': `type="a-n-G">|type="u-d-f">|type="u-d-c-c">|</event>|<point lat="1" lon="2"/>|<point lat="1e999"/>|<detail>|</detail>|<link point="1,2"/>|<link point=""/>|<shape><ellipse major="1e99"/></shape>|<color argb="x"/>|&|<`,
    '<kml><Placemark>':
      '</Placemark></kml>|<Polygon/>|<Point><coordinates>|</coordinates></Point>|1|,| |<description>|</description>|<br>',
    'name,lat,lon,mgrs,wkt\n': ',|\n|"|1|.|-|N|38SMB|44|POINT|POLYGON|(|)| ',
  };
  test.each(Object.entries(pieces))('%j', (start, alphabet) => {
    const reads = fc.asyncProperty(
      fc.array(fc.constantFrom(...alphabet.split('|')), { maxLength: 14 }),
      async (rest) => {
        const items = await read(start + rest.join('')).catch((error) => void expect(error).toBeInstanceOf(UserError));
        for (const [lon, lat] of (items ?? []).flatMap((item) => item.geometry?.coords ?? [])) {
          expect(Math.abs(lon) <= 180 && Math.abs(lat) <= 90).toBe(true);
        }
      },
    );
    return fc.assert(reads, { seed: 4, numRuns: 1000 });
  });
});

test('any name survives a vCard’s escaping and folding', () => {
  const survives = fc.asyncProperty(fc.string({ unit: 'grapheme', minLength: 1 }), fc.nat(20), async (text, at) => {
    const name = `a${text};,\\z`;
    const line = [...`FN:${name.replace(/[\\,;]/g, '\\$&')}`];
    const [item] = await read(
      `BEGIN:VCARD\r\n${line.slice(0, at + 3).join('')}\r\n ${line.slice(at + 3).join('')}\r\nEND:VCARD`,
    );
    expect(item.name).toBe(name);
  });
  return fc.assert(survives, { seed: 4 });
});
