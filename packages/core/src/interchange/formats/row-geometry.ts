import { UserError } from '../../errors';
import { distance } from '../../geo/measure';
import { parsePosition, readPosition } from '../../geo/position';
import type { Position } from '../../records/fields';
import type { ColumnKey } from '../columns';
import { decimal, type Geometry, pointAt, samePlace } from '../item';
import { spaced } from '../table/header';
import { type Table, textAt } from '../table/read';
import type { Row } from '../table/sheets';
import { angleReader } from './angle-columns';
import { readWkt } from './wkt';

const NOTHING = /^(n\/?a|none|null|nan|unknown|tbd|[-–—?]+)$/i;
/** Beyond the corner-to-centre distance of the coarsest grid in use, a kilometre square. */
const AGREEMENT_METRES = 1500;

function fromAngles(lat: string, lon: string, swap: boolean): Position {
  if (!lat || !lon)
    throw new UserError(lat ? 'It has a latitude but no longitude.' : 'It has a longitude but no latitude.');
  // No angle reaches a thousand, so a comma can only be a decimal mark.
  const [north, east] = (swap ? [lon, lat] : [lat, lon]).map((angle) => angle.replace(',', '.'));
  const plain: Position = [decimal(east), decimal(north)];
  if (!plain.some(Number.isNaN)) return plain;
  if ([lat, lon].some((angle) => /^\(|[-−]$/.test(angle))) {
    throw new UserError('An angle is in brackets or ends in a minus. Put a minus before south and west.');
  }
  if (/^o[\s\d]|[^a-z]o$/i.test(lon)) throw new UserError('O is west in French but east in German. Write W or E.');
  const { position } = readPosition(`${north}; ${east}`);
  if (!position)
    throw new UserError(`“${lat.slice(0, 40)}” and “${lon.slice(0, 40)}” are not a latitude and longitude.`);
  return position;
}

/** Sheets put coordinates under "Location" and "Position" too. */
const hidesPosition = (text: string) => /\d[.°] ?\d|\d{5}/.test(text) && readPosition(text).position;

const LONGITUDE_FIRST = /\b(lon|lng)\w* (and )?lat|\bx y\b/;

/** Devices write 0, 0 when they have no fix. */
const unlessZero = (geometry: Geometry) =>
  geometry.shape === 'point' && samePlace(geometry.coords[0] as Position, [0, 0]) ? null : geometry;

/** Gives a row's point or shape, and the unmatched columns that went into it. */
export function geometryReader(table: Table<ColumnKey>, swap: boolean) {
  const anglesOf = angleReader(table);
  const longitudeFirst = table.headings.map((heading) => LONGITUDE_FIRST.test(spaced(heading)));

  function inOrder(text: string, key: ColumnKey): string {
    const reversed = swap !== Boolean(longitudeFirst[table.columns[key] as number]);
    // Letters fix the order, so only two bare numbers can be reversed.
    const pair = reversed && /^[([]?([+-]?[\d.]+)[ ,;]+([+-]?[\d.]+)[)\]]?$/.exec(text);
    return pair ? `${pair[2]}, ${pair[1]}` : text;
  }

  function read(row: Row, [lat = '', lon = '']: string[]): Geometry | null {
    const cell = (key: ColumnKey) => textAt(table, row, key).replace(NOTHING, '');
    const [grid, wkt] = [cell('grid'), cell('wkt')];
    const point = lat || lon ? unlessZero(pointAt(fromAngles(lat, lon, swap))) : null;
    if (point) {
      const second = grid && readPosition(inOrder(grid, 'grid')).position;
      if (second && distance(point.coords[0] as Position, second) > AGREEMENT_METRES) {
        throw new UserError('Its grid and its latitude and longitude are different places.');
      }
      return point;
    }
    const key = grid
      ? 'grid'
      : !wkt && (['place', 'role'] as const).find((each) => hidesPosition(inOrder(cell(each), each)));
    if (key) return unlessZero(pointAt(parsePosition(inOrder(cell(key), key))));
    return wkt ? unlessZero(readWkt(wkt)) : null;
  }

  return (row: Row) => {
    const angles = anglesOf(row.cells);
    const texts = angles.map(({ text }) => text.replace(NOTHING, ''));
    return { geometry: read(row, texts), used: angles.flatMap(({ used }) => used) };
  };
}
