import { UserError } from '../errors';
import { LINE_LIMIT, type Position } from '../records/fields';
import { VERTEX_LIMIT } from '../records/overlay';
import { OverLimit } from './limits';

export interface Geometry {
  shape: 'point' | 'line' | 'polygon';
  /** Once checked, a polygon's first point is not repeated at the end. */
  coords: Position[];
  holes: Position[][];
}

/** What a file may say about a thing besides its name. Several phones or languages go one to a line. */
export const DETAILS = ['type', 'role', 'organisation', 'phone', 'email', 'languages', 'place', 'notes'] as const;
export type Detail = (typeof DETAILS)[number];

/** One row, card or simple geometry: what every reader gives and every writer takes. */
export interface Item {
  /** Where it is in its file, such as "Row 4". */
  where: string;
  name: string;
  geometry: Geometry | null;
  details: Partial<Record<Detail, string>>;
  /** The rest, under the file's own headings. */
  other?: [heading: string, value: unknown][];
  colour?: string;
  /** The same in every export of a record, so that ATAK replaces its older copy. */
  uid?: string;
  layer?: string;
  /** Its name is a person's. */
  person?: boolean;
  /** Why it cannot be used. */
  problem?: string;
}

export const skip = (where: string, problem: string, name = ''): Item => ({
  where,
  name: name.slice(0, LINE_LIMIT),
  problem,
  geometry: null,
  details: {},
});

export const LONG_TEXT = 'It has a text of more than 100,000 characters.';

/** A fault in one item skips that item, not the file. */
export function orSkip(where: string, name: string, read: () => Item): Item {
  try {
    return read();
  } catch (error) {
    if (error instanceof UserError && !(error instanceof OverLimit)) return skip(where, error.message, name);
    throw error;
  }
}

export const pointAt = (position: Position): Geometry => ({ shape: 'point', coords: [position], holes: [] });

/** Stricter than `Number`, which takes empty text for zero. */
export const decimal = (text = '') => (/^[+-]?[\d.]+(e[+-]?\d+)?$/i.test(text.trim()) ? Number(text) : Number.NaN);

export const samePlace = (a?: Position, b?: Position) => a?.[0] === b?.[0] && a?.[1] === b?.[1];

function checkPosition([lon, lat]: Position): Position {
  if (!Number.isFinite(lon) || !Number.isFinite(lat)) throw new UserError('A coordinate is missing or not a number.');
  if (Math.abs(lon) <= 180 && Math.abs(lat) <= 90) return [lon, lat];
  const swapped = Math.abs(lon) <= 90 && Math.abs(lat) <= 180;
  const hint = swapped ? 'They may be swapped.' : 'Positions must be in degrees.';
  throw new UserError(`Latitude ${lat}, longitude ${lon} is not on Earth. ${hint}`);
}

export function checkGeometry({ shape, coords, holes }: Geometry, swap: boolean): Geometry {
  function ring(written: Position[]): Position[] {
    const closes = shape === 'polygon' && written.length > 1 && samePlace(written[0], written.at(-1));
    const points = closes ? written.slice(0, -1) : written;
    if (points.length > VERTEX_LIMIT) throw new UserError('A shape can have at most 100,000 points.');
    if (points.length === 0) throw new UserError('It has no coordinates.');
    if (shape === 'point' && points.length > 1) throw new UserError('A point has more than one position.');
    if (shape === 'line' && points.length < 2) throw new UserError('A line needs at least 2 points.');
    if (shape === 'polygon' && points.length < 3) throw new UserError('A polygon needs at least 3 points.');
    return points.map(([a, b]) => checkPosition(swap ? [b, a] : [a, b]));
  }
  return { shape, coords: ring(coords), holes: holes.map(ring) };
}

/** Outer ring first, each closed. Outer rings run anticlockwise and holes clockwise, as GeoJSON and KML ask. */
export function closedRings({ coords, holes }: Geometry): Position[][] {
  return [coords, ...holes].map((open, index) => {
    const ring = [...open, open[0] as Position];
    const turn = open.reduce((sum, [x, y], at) => {
      const [nextX, nextY] = ring[at + 1] as Position;
      return sum + (nextX - x) * (nextY + y);
    }, 0);
    return turn > 0 === (index === 0) ? ring.reverse() : ring;
  });
}

export const valueText = (value: unknown) =>
  (typeof value === 'string' ? value : JSON.stringify(value ?? undefined)) ?? '';

/** The notes, then a line for each thing that has no field of its own at the destination. */
export function notesOf({ details, other = [] }: Item, placed: readonly Detail[] = []): string {
  const lines = details.notes ? [details.notes] : [];
  for (const key of DETAILS) {
    const text = key === 'notes' || placed.includes(key) ? '' : details[key];
    if (text) lines.push(`${key.charAt(0).toUpperCase()}${key.slice(1)}: ${text.replaceAll('\n', ', ')}`);
  }
  for (const [heading, value] of other) {
    const text = valueText(value);
    if (text) lines.push(`${heading}: ${text}`);
  }
  return lines.join('\n');
}
