import type { Position } from '../records/fields';

/** West, south, east, north. */
export type Bounds = [number, number, number, number];

const EARTH_RADIUS = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** Metres along the great circle. */
export function distance([lon1, lat1]: Position, [lon2, lat2]: Position): number {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS) / 2) ** 2;
  const h = haversine(lat2 - lat1) + Math.cos(lat1 * RADIANS) * Math.cos(lat2 * RADIANS) * haversine(lon2 - lon1);
  return 2 * EARTH_RADIUS * Math.asin(Math.sqrt(Math.min(1, h)));
}

/** Degrees east from one longitude to another, the short way round. */
export const eastward = (from: number, to: number) => ((((to - from) % 360) + 540) % 360) - 180;

const COMPASS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export function compassPoint([lon1, lat1]: Position, [lon2, lat2]: Position): string {
  const bearing = Math.atan2(eastward(lon1, lon2) * Math.cos(lat1 * RADIANS), lat2 - lat1) / RADIANS;
  return COMPASS[Math.round((bearing + 360) / 45) % 8] as string;
}

/** The same points with no jump at the antimeridian, so longitudes may pass 180. */
export function unwrap(points: readonly Position[]): Position[] {
  let previous = points[0]?.[0] ?? 0;
  return points.map(([lon, lat]) => {
    previous = lon + Math.round((previous - lon) / 360) * 360;
    return [previous, lat];
  });
}

export function boundsOf(points: readonly Position[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  const origin = points[0]?.[0] ?? 0;
  for (const [longitude, lat] of points) {
    const lon = origin + eastward(origin, longitude);
    bounds[0] = Math.min(bounds[0], lon);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lon);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export const contains = ([west, south, east, north]: Bounds, [lon, lat]: Position) =>
  lon >= west && lon <= east && lat >= south && lat <= north;

/** Each point with the next; for a ring, the last with the first too. */
export function edges<Point>(points: readonly Point[], ring: boolean): [Point, Point][] {
  const starts = ring && points.length > 2 ? points : points.slice(0, -1);
  return starts.map((point, index) => [point, points[(index + 1) % points.length] as Point]);
}

export const lengthOf = (points: readonly Position[], ring: boolean) =>
  edges(points, ring).reduce((sum, [from, to]) => sum + distance(from, to), 0);

/** Square metres on the sphere. */
export function areaOf(ring: readonly Position[]): number {
  const strips = edges(ring, true).map(
    ([from, to]) => eastward(from[0], to[0]) * RADIANS * (Math.sin(from[1] * RADIANS) + Math.sin(to[1] * RADIANS)),
  );
  return (Math.abs(strips.reduce((sum, strip) => sum + strip, 0)) * EARTH_RADIUS ** 2) / 2;
}

const figure = (value: number) => value.toLocaleString('en-US', { maximumFractionDigits: value < 100 ? 1 : 0 });

export const formatDistance = (metres: number) =>
  metres < 999.5 ? `${Math.round(metres)} m` : `${figure(metres / 1000)} km`;

export function formatArea(squareMetres: number): string {
  if (squareMetres < 1e4) return `${figure(Math.round(squareMetres))} m²`;
  return squareMetres < 1e6 ? `${figure(squareMetres / 1e4)} ha` : `${figure(squareMetres / 1e6)} km²`;
}
