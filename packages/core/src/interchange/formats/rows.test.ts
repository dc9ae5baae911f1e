import { utils, write } from '@e965/xlsx';
import { expect, test } from 'vitest';
import { runAtOnce } from '../../steps';
import { convert } from '../convert';
import { itemsOf, readSource } from '../read';

const bytes = (file) => (typeof file === 'string' ? new TextEncoder().encode(file) : file);
const itemsIn = async (file) => runAtOnce(itemsOf(await readSource(bytes(file))));

function workbook(rows, ...merges) {
  const book = utils.book_new();
  utils.book_append_sheet(book, { ...utils.aoa_to_sheet(rows), '!merges': merges.map(utils.decode_range) });
  return new Uint8Array(write(book, { type: 'array' }));
}
const angle = (degrees) => ({ t: 'n', v: degrees / 24, z: `[h]°mm\\'ss\\"` });

test.each([
  'name,lat,lon\nA,-12.5,-70.255',
  'Name,Lat (deg),Lat (min),Lat (sec),Lon (deg),Lon (min),Lon (sec)\nA,-12,30,,-70,15,18',
  'Name,Lat deg,Lat min,N/S,Long deg,Long min,E/W\nA,12,30,S,70,15.3,W',
  'Name,Latitude,,,Longitude,,\nA,-12,30,0,-70,15,18',
  'Name,Latitude,,,,Longitude,,,\n,Deg,Min,Sec,N/S,Deg,Min,Sec,E/W\nA,12,30,0,S,70,15,18,W',
  'name,Latitude (S),Longitude (°W)\nA,12.5,70.255',
  'name,Latitude S,Longitude West\nA,12.5,70.255',
  'name,Latitude (°N),Longitude (E/W)\nA,-12.5,-70.255',
  'name,N/S,lat,E/W,lon\nA,S,12.5,W,70.255',
  'Lat Dir,Long Dir,name,Latitude,Longitude\nSouth,West,A,12.5,70.255',
  'name,"Coordinates (lon, lat)"\nA,"-70.255, -12.5"',
  'name,Long/Lat\nA,-70.255 -12.5',
  'Name,Coordinates,\n,Lat,Lon\nA,-12.5,-70.255',
  'name,location-Latitude,location-Longitude\nA,-12.5,-70.255',
  'Name,GPS Lat,GPS Long\nA,-12.5,-70.255',
  'Health Facility Name,GPS\nA,-12.5 -70.255 1650.2 4.5',
  'Name,Grid Location\nA,-12.5 -70.255',
  'nom,lat,N/S,lon,E/W\nA,12.5,Sud,70.255,W',
  'NAME,POINT_X,POINT_Y\nA,-70.255,-12.5',
  workbook(
    [
      ['Name', 'Position'],
      [null, 'Lat', 'Lon'],
      ['A', -12.5, -70.255],
    ],
    'A1:A2',
    'B1:C1',
  ),
  workbook([
    ['Name', 'Latitude (S)', 'Longitude (W)'],
    ['A', angle(12.5), angle(70.255)],
  ]),
])('the same position, however its columns are laid out: %#', async (file) => {
  const [item, ...others] = await itemsIn(file);
  expect([item.name, item.problem, item.other, others]).toEqual(['A', undefined, [], []]);
  expect(item.geometry.coords).toEqual([[expect.closeTo(-70.255, 9), expect.closeTo(-12.5, 9)]]);
});

test('columns that only stand beside the angles stay notes', async () => {
  const [item] = await itemsIn('name,Ref,lat,lon,Altitude (m)\nA,K-7,34,69,12');
  expect(item.geometry.coords).toEqual([[69, 34]]);
  expect(Object.fromEntries(item.other)).toEqual({ Ref: 'K-7', 'Altitude (m)': '12' });
});

test.each(['lat,lon\nA,0,0', 'coordinates\nA,"0.0, 0.0"', 'WKT\nA,POINT (0 0)'])(
  '0, 0 is no position: %j',
  async (rest) => expect(await itemsIn(`name,${rest}`)).toMatchObject([{ name: 'A', geometry: null }]),
);

test('a second table in another order is refused', () =>
  expect(itemsIn('name,lat,lon\nA,1,2\n\nSchools\nName,Lon,Lat\nB,2,1')).rejects.toThrow('Row 5 starts a table'));

test('a cell that is merged down belongs to each of its rows', async () => {
  const items = await itemsIn(workbook([['Name', 'District'], ['A', 'North'], ['B'], ['C', 'South']], 'B2:B3'));
  expect(items.map(({ details }) => details.place)).toEqual(['North', 'North', 'South']);
});

test('a cell may start with a quoted word', async () => {
  const items = await itemsIn('name,notes\n"Doc" Smith,"Big" well\n"Kel, A","Said,""no"" twice,\n""then"" yes"');
  expect(items.map(({ name, details }) => [name, details.notes])).toEqual([
    ['"Doc" Smith', '"Big" well'],
    ['Kel, A', 'Said,"no" twice,\n"then" yes'],
  ]);
});

test('converting to a map says when no position was found', async () => {
  const { remarks } = await convert(bytes('name,Easting,Northing\nA,1,2'), { to: 'geojson', title: 'T', now: 0 });
  expect(remarks).toEqual([expect.stringContaining('No row has a position')]);
});

test.each([
  ['Names,Contact\nMary Ade,0803123456', { phone: '0803123456' }],
  ['Name of focal person,Contact\nMary Ade,+234 803 123 456', { phone: '+234 803 123 456' }],
  ['Name,Contact\nMary Ade,mary@example.org', { phone: '', email: 'mary@example.org' }],
  ['Contact,Role\nMary Ade,Nurse', { phone: '' }],
])('a column headed Contact is what its cells show: %j', async (file, details) =>
  expect(await itemsIn(file)).toMatchObject([{ name: 'Mary Ade', details }]),
);

test.each(["Nom;Latitude;Longitude\nA;14°31'N;4°05'O", 'Nom;Lat;N/S;Lon;E/W\nA;14,5;N;4,1;O'])(
  'a longitude marked O is skipped with its cause: %j',
  async (file) => expect(JSON.stringify(await itemsIn(file))).toContain('Write W or E'),
);
