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

const figure = (value: number) => value.toLocaleString('en-US', { maximumFractionDigits: value < 100 ? 1 : 0 });

export const formatDistance = (metres: number) =>
  metres < 999.5 ? `${Math.round(metres)} m` : `${figure(metres / 1000)} km`;
