import { utils, write } from '@e965/xlsx';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDateTimeGroup } from './dates';
import { parseBody } from './documents/body';
import { UserError } from './errors';
import { readRaw } from './fitness/cells';
import { EVENT_NAMES, formatSeconds } from './fitness/events';
import { convert } from './interchange/convert';
import { readWkt } from './interchange/formats/wkt';
import { textOfHtml } from './interchange/html';
import { readDay } from './interchange/table/dates';
import { readNumber } from './interchange/table/numbers';

/** Fails unless `read` gives a result that passes `check`, or throws a message meant for the user. */
async function holds(inputs, read, check, numRuns = 500) {
  let results = 0;
  const property = fc.asyncProperty(inputs, async (input) => {
    let result;
    try {
      result = await read(input);
    } catch (error) {
      if (error instanceof UserError) return;
      throw error;
    }
    results += 1;
    check(result);
  });
  await fc.assert(property, { seed: 8, numRuns });
  expect(results).toBeGreaterThan(0);
}

const ODD = [
  '',
  ' ',
  '\n',
  '\0',
  '-',
  '.',
  ',',
  ':',
  '"',
  '<',
  '[',
  '(',
  '0',
  '99',
  '1e999',
  'null',
  '{}',
  'Z',
  '٣',
  '\ud800',
];

/** A good example with a few slips in it, which reaches further into a parser than random text does. */
const spoilt = (...examples) =>
  fc
    .tuple(
      fc.constantFrom(...examples),
      fc.array(fc.tuple(fc.nat(), fc.nat(3), fc.constantFrom(...ODD)), { maxLength: 3 }),
    )
    .map(([example, slips]) =>
      slips.reduce((text, [place, cut, put]) => {
        const at = place % (text.length + 1);
        return text.slice(0, at) + put + text.slice(at + cut);
      }, example),
    );
const typed = (...examples) => fc.oneof(spoilt(...examples), spoilt(...examples), fc.string({ unit: 'binary' }));

test('a date-time group', () =>
  holds(typed('061430ZJAN27', '29 2359 M FEB 2028'), readDateTimeGroup, (group) => {
    if (group) expect(Math.abs(Date.parse(group.instant) - Date.parse(group.day))).toBeLessThan(2 * 864e5);
  }));

test('a day', () =>
  holds(typed('2027-01-16', '16JAN27', 'Jan 16, 2027', '1/16/27', '061430ZJAN27'), readDay, (day) =>
    expect(new Date(day).toISOString().slice(0, 10)).toBe(day),
  ));

test('a number', () =>
  holds(typed('1,250.5', '1 250,5', '-1.5e3'), readNumber, (value) => expect(Number.isFinite(value)).toBe(true)));

test('a duration or other result', () =>
  holds(
    fc.tuple(fc.constantFrom(...EVENT_NAMES), typed('16:30', '0:16:30', '4:30:00 PM', '990 s', '300 lb', '12,5')),
    ([event, text]) => readRaw(event, text),
    (raw) => expect(raw === null || (raw >= 0 && raw <= 36_000)).toBe(true),
    1500,
  ));

test('every time that is shown reads back', () => {
  for (let seconds = 1; seconds <= 3600; seconds++) expect(readRaw('run2mi', formatSeconds(seconds))).toBe(seconds);
});

test('well-known text', () =>
  holds(typed('POINT Z (1 2 3)', 'MULTIPOLYGON (((0 0, 1 0, 1 1, 0 0)))'), readWkt, ({ shape }) =>
    expect(['point', 'line', 'polygon']).toContain(shape),
  ));

test('HTML', () =>
  holds(typed('<p>a<br>b &amp; c</p><script>d</script>'), textOfHtml, (text) => expect(text).toBe(text.trim())));

test('a paragraph’s lists and tables', () =>
  holds(typed('a\n- b\n c\n\n|d|e|\n|-|-|\n|f|'), parseBody, (parts) => {
    for (const { columns = [] } of parts) for (const { width } of columns) expect(width).toBeGreaterThan(0);
  }));

const asGeoJson = (file) => convert(Buffer.from(file), { to: 'geojson', title: '', now: 0 });
function isOnEarth({ output }) {
  const { features } = JSON.parse(Buffer.from(output).toString());
  const figures = features.flatMap(({ geometry }) => geometry?.coordinates.flat(2) ?? []);
  expect(figures.every((figure, at) => typeof figure === 'number' && Math.abs(figure) <= (at % 2 ? 90 : 180))).toBe(
    true,
  );
}

const FILES = {
  vCard: 'BEGIN:VCARD\nN;CHARSET=UTF-8;QUOTED-PRINTABLE:N=C3=BA=\n=C3=B1ez;Ana\nGEO:1.5;2.5\nADR:;;a\\,b\nEND:VCARD',
  'Cursor-on-Target':
    '<event type="u-d-c-c"><point lat="89.9" lon="179.9"/><detail><shape><ellipse major="500"/></shape><color argb="-1"/></detail></event>',
  KML: '<kml><Style id="a"/><Placemark><styleUrl>#a</styleUrl><Polygon><outerBoundaryIs><LinearRing><coordinates>0,0 4,0 4,4 0,0</coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark></kml>',
  GPX: '<gpx><wpt lat="1.5" lon="2.5"/><rte><rtept lat="1" lon="2"/><rtept lat="89" lon="179"/></rte></gpx>',
  GeoJSON:
    '{"type":"Feature","properties":{"name":"a","phone":"1"},"geometry":{"type":"MultiPoint","coordinates":[[1,2],[179,-89]]}}',
  CSV: 'name;lat;lon;mgrs\nA;1,5;2,5;\nB;;;38SMB4405486254',
};
test.each(Object.keys(FILES))('%s', (format) => holds(spoilt(FILES[format]), asGeoJson, isOnEarth));

test('a workbook or a data package with damaged bytes', async () => {
  const workbook = write(
    utils.book_new(
      utils.aoa_to_sheet([
        ['name', 'lat', 'lon'],
        ['A', 1, 2],
      ]),
    ),
    { type: 'buffer' },
  );
  const { output: zip } = await convert(Buffer.from(FILES.GPX), { to: 'atak', title: '', now: 0 });
  const damaged = fc.tuple(fc.constantFrom(workbook, zip), fc.nat(), fc.nat(255));
  await holds(
    damaged,
    ([file, at, byte]) => asGeoJson(Uint8Array.from(file).with(at % file.length, byte)),
    isOnEarth,
    200,
  );
});
