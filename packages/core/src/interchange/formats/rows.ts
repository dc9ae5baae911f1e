import { UserError } from '../../errors';
import { toMgrs } from '../../geo/mgrs';
import type { Steps } from '../../steps';
import { joinPresent } from '../../text';
import type { ColumnKey } from '../columns';
import { type Item, orSkip, valueText } from '../item';
import { checkCount, LIMITS } from '../limits';
import { type Table, textAt, whyNotData } from '../table/read';
import type { Row } from '../table/sheets';
import { headingAt } from '../table/table';
import { type Cell, writeCsv } from '../table/write';
import { geometryReader } from './row-geometry';
import { toWkt } from './wkt';

type Cells = (key: ColumnKey) => string;

const listed = (text: string, between: RegExp) =>
  joinPresent(
    text.split(between).map((each) => each.trim()),
    '\n',
  );

/** Beside "Prénom", "Nom" is the family name; beside "Apellido", "Nombre" is the given one. */
function nameOf(cell: Cells): string {
  const [name, given, family] = [cell('name'), cell('givenName'), cell('familyName')];
  return joinPresent([!name.includes(given) && given, name, !name.includes(family) && family], ' ');
}

function readRow(table: Table<ColumnKey>, row: Row, geometryOf: ReturnType<typeof geometryReader>): Item {
  const cell: Cells = (key) => textAt(table, row, key);
  const aside = whyNotData(table, row);
  if (aside) throw new UserError(aside);
  const phone = listed(`${cell('phone')}\n${cell('otherPhone')}`, /[\n;,] ?(?=[+(\d][\d ()-]{6})|\n| \/ |:::/);
  if (/\d[.,]\d+E\+\d/i.test(phone)) {
    throw new UserError(`A spreadsheet cut its phone number to ${phone.slice(0, 40)}. Format that column as text.`);
  }
  const { geometry, used } = geometryOf(row);
  const placed = [...Object.values(table.columns), ...used];
  return {
    where: `Row ${row.number}`,
    name: nameOf(cell),
    person: Boolean(cell('givenName') || cell('familyName') || phone || cell('email') || cell('role')),
    geometry,
    details: {
      type: cell('type'),
      role: cell('role'),
      organisation: cell('organisation'),
      phone,
      email: cell('email'),
      languages: listed(cell('languages'), /[\n,;/]/),
      place: cell('place'),
      notes: cell('notes'),
    },
    other: row.cells.flatMap((text, at): [string, string][] =>
      text && !placed.includes(at) ? [[headingAt(table, at), text]] : [],
    ),
  };
}

export function* readRows(table: Table<ColumnKey>, swap: boolean): Steps<Item[]> {
  const items: Item[] = [];
  const geometryOf = geometryReader(table, swap);
  for (const row of table.rows) {
    const name = nameOf((key) => row.cells[table.columns[key] ?? -1] ?? '');
    yield items.push(orSkip(`Row ${row.number}`, name, () => readRow(table, row, geometryOf))) / table.rows.length;
  }
  return items;
}

const POSITION_HEADINGS = ['name', 'lat', 'lon', 'mgrs'];

/** Points get `lat`, `lon` and `mgrs`. Once there is a line or polygon, every row also gets `WKT`, which GIS tools read. */
export function* writeRows(items: readonly Item[]): Steps<Uint8Array> {
  const shapes = items.some(({ geometry }) => geometry && geometry.shape !== 'point');
  const headings = new Set(POSITION_HEADINGS);
  const rows: Map<string, Cell>[] = [];
  for (const { name, layer, geometry, details, other = [] } of items) {
    const point = geometry?.shape === 'point' ? geometry.coords[0] : undefined;
    const row = new Map<string, Cell>(
      Object.entries({ name, lat: point?.[1], lon: point?.[0], mgrs: point && toMgrs(point) }),
    );
    const wkt = shapes && geometry ? toWkt(geometry) : '';
    for (const [heading, value] of [...Object.entries({ layer, ...details, WKT: wkt }), ...other]) {
      const cell = typeof value === 'number' ? value : valueText(value);
      if (cell === '') continue;
      const free = row.has(heading) ? `${heading} 2` : heading;
      row.set(free, cell);
      checkCount(headings.add(free).size, 'columns', LIMITS.columns);
    }
    yield rows.push(row) / items.length;
  }
  const header = [...headings];
  checkCount(header.length * rows.length, 'cells', LIMITS.pieces);
  return writeCsv([header, ...rows.map((row) => header.map((heading) => row.get(heading)))]);
}
