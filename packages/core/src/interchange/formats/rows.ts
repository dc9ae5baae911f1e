import { UserError } from '../../errors';
import { distance } from '../../geo/measure';
import { toMgrs } from '../../geo/mgrs';
import { parsePosition, readPosition } from '../../geo/position';
import type { Position } from '../../records/fields';
import type { Steps } from '../../steps';
import { joinPresent } from '../../text';
import type { ColumnKey } from '../columns';
import { decimal, type Geometry, type Item, orSkip, pointAt, samePlace, valueText } from '../item';
import { checkCount, LIMITS } from '../limits';
import { type Table, textAt, whyNotData } from '../table/read';
import type { Row } from '../table/sheets';
import { headingAt } from '../table/table';
import { type Cell, writeCsv } from '../table/write';
import { readWkt, toWkt } from './wkt';

type Cells = (key: ColumnKey) => string;

const NOTHING = /^(n\/?a|none|null|nan|unknown|tbd|[-–—?]+)$/i;
/** Beyond the corner-to-centre distance of the coarsest grid in use, a kilometre square. */
const AGREEMENT_METRES = 1500;

function fromAngles(lat: string, lon: string, swap: boolean): Position | null {
  if (!lat || !lon)
    throw new UserError(lat ? 'It has a latitude but no longitude.' : 'It has a longitude but no latitude.');
  // No angle reaches a thousand, so a comma can only be a decimal mark.
  const [north, east] = (swap ? [lon, lat] : [lat, lon]).map((angle) => angle.replace(',', '.'));
  const plain: Position = [decimal(east), decimal(north)];
  if (!plain.some(Number.isNaN)) return samePlace(plain, [0, 0]) ? null : plain;
  if ([lat, lon].some((angle) => /^\(|[-−]$/.test(angle))) {
    throw new UserError('An angle is in brackets or ends in a minus. Put a minus before south and west.');
  }
  const { position } = readPosition(`${north}; ${east}`);
  if (!position)
    throw new UserError(`“${lat.slice(0, 40)}” and “${lon.slice(0, 40)}” are not a latitude and longitude.`);
  return position;
}

/** Sheets put coordinates under "Location" and "Position" too. */
const hiddenPosition = (text: string) => (/\d[.°] ?\d|\d{5}/.test(text) && readPosition(text).position ? text : '');

function geometryOf(cell: Cells, swap: boolean): Geometry | null {
  const [lat = '', lon = '', grid, wkt] = (['lat', 'lon', 'grid', 'wkt'] as const).map((key) =>
    cell(key).replace(NOTHING, ''),
  );
  const angles = lat || lon ? fromAngles(lat, lon, swap) : null;
  if (angles) {
    const second = grid && readPosition(grid).position;
    if (second && distance(angles, second) > AGREEMENT_METRES) {
      throw new UserError('Its grid and its latitude and longitude are different places.');
    }
    return pointAt(angles);
  }
  const typed = grid || (!wkt && (hiddenPosition(cell('place')) || hiddenPosition(cell('role'))));
  if (!typed) return wkt ? readWkt(wkt) : null;
  // Letters fix the order, so only two bare numbers can have been swapped.
  const pair = swap && /^([+-]?[\d.]+)[ ,;]+([+-]?[\d.]+)$/.exec(typed);
  return pointAt(parsePosition(pair ? `${pair[2]}, ${pair[1]}` : typed));
}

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

function readRow(table: Table<ColumnKey>, row: Row, swap: boolean): Item {
  const cell: Cells = (key) => textAt(table, row, key);
  const aside = whyNotData(table, row);
  if (aside) throw new UserError(aside);
  const phone = listed(`${cell('phone')}\n${cell('otherPhone')}`, /[\n;,] ?(?=[+(\d][\d ()-]{6})|\n| \/ |:::/);
  if (/\d[.,]\d+E\+\d/i.test(phone)) {
    throw new UserError(`A spreadsheet cut its phone number to ${phone.slice(0, 40)}. Format that column as text.`);
  }
  const placed = Object.values(table.columns);
  return {
    where: `Row ${row.number}`,
    name: nameOf(cell),
    person: Boolean(cell('givenName') || cell('familyName') || phone || cell('email') || cell('role')),
    geometry: geometryOf(cell, swap),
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
  for (const row of table.rows) {
    const name = nameOf((key) => row.cells[table.columns[key] ?? -1] ?? '');
    yield items.push(orSkip(`Row ${row.number}`, name, () => readRow(table, row, swap))) / table.rows.length;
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
