import { UserError } from '../../errors';
import type { Position } from '../../records/fields';
import { closedRings, type Geometry } from '../item';
import { parseJson } from '../json';
import { simpleGeometries } from './geojson';

const path = (points: Position[]) => `(${points.map((point) => point.join(' ')).join(', ')})`;

export function toWkt(geometry: Geometry): string {
  if (geometry.shape === 'polygon') return `POLYGON (${closedRings(geometry).map(path).join(', ')})`;
  return `${geometry.shape === 'line' ? 'LINESTRING' : 'POINT'} ${path(geometry.coords)}`;
}

const WKT = /^((?:MULTI)?(?:POINT|LINESTRING|POLYGON)) ?Z?M? ?(\(.*\))$/i;

/** Well-known text differs from GeoJSON's coordinates only in its punctuation. */
export function readWkt(text: string): Geometry {
  const [, type = '', body = ''] = WKT.exec(text.replace(/\s+/g, ' ')) ?? [];
  const tuple = (figures: string) => (figures.trim() ? JSON.stringify(figures.trim().split(' ').map(Number)) : '');
  const json = body
    .replace(/[^(),]+/g, tuple)
    .replaceAll('(', '[')
    .replaceAll(')', ']');
  let parts: Geometry[];
  try {
    const nested = parseJson(json) as unknown[];
    parts = simpleGeometries({ type, coordinates: /^point$/i.test(type) ? nested[0] : nested });
  } catch (cause) {
    throw new UserError('Its shape is not a point, line or polygon in well-known text.', { cause });
  }
  if (!parts[0] || parts.length > 1) throw new UserError('A row can hold only one shape. Save the file as GeoJSON.');
  return parts[0];
}
