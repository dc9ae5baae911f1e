import { type Bounds, eastward } from '../geo/measure';
import type { Position } from '../records/fields';

// The map is always north up and flat, so these few sums replace asking the renderer, and give the same answers on
// phones and in browsers.

export interface Camera {
  centre: Position;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Viewport = Camera & Size;

/** Somewhere to look: a camera, or an extent to fit. */
export type View = Camera | Bounds;

export type Pixel = [x: number, y: number];

export const MAX_ZOOM = 19;
export const STREET_ZOOM = 15;
export const WHOLE_WORLD: Camera = { centre: [20, 20], zoom: 1 };

const EQUATOR = 40_075_017;
const RADIANS = Math.PI / 180;

const worldSize = (zoom: number) => 512 * 2 ** zoom;
const northing = (lat: number) =>
  Math.asinh(Math.tan(Math.max(-85.05, Math.min(85.05, lat)) * RADIANS)) / (2 * Math.PI);
const latitude = (north: number) => Math.atan(Math.sinh(north * 2 * Math.PI)) / RADIANS;

export const wrapped = ([lon, lat]: Position): Position => [Math.abs(lon) > 180 ? eastward(0, lon) : lon, lat];

export function project({ centre, zoom, width, height }: Viewport, [lon, lat]: Position): Pixel {
  const size = worldSize(zoom);
  return [
    width / 2 + (eastward(centre[0], lon) / 360) * size,
    height / 2 - (northing(lat) - northing(centre[1])) * size,
  ];
}

/** The longitude may pass 180. */
export function unproject({ centre, zoom, width, height }: Viewport, [x, y]: Pixel): Position {
  const size = worldSize(zoom);
  return [centre[0] + ((x - width / 2) / size) * 360, latitude(northing(centre[1]) - (y - height / 2) / size)];
}

/** What is on screen, and `margin` screens beyond each edge. */
export function visibleBounds(viewport: Viewport, margin = 0): Bounds {
  const { width, height } = viewport;
  return [
    ...unproject(viewport, [-width * margin, height * (1 + margin)]),
    ...unproject(viewport, [width * (1 + margin), -height * margin]),
  ];
}

export function cameraFor(view: View, { width, height }: Size): Camera {
  if (!Array.isArray(view)) return view;
  const [west, south, east, north] = view;
  const [bottom, top] = [northing(south), northing(north)];
  const scale = 0.8 * Math.min(width / ((east - west) / 360), height / (top - bottom));
  return {
    centre: wrapped([(west + east) / 2, latitude((bottom + top) / 2)]),
    zoom: Math.max(0, Math.min(STREET_ZOOM + 1, Math.log2(scale / 512))),
  };
}

export const metresPerPixel = ({ centre, zoom }: Camera) => (EQUATOR * Math.cos(centre[1] * RADIANS)) / worldSize(zoom);

/** The longest round distance that fits in `room` pixels. */
export function scaleBar(camera: Camera, room: number): { metres: number; pixels: number } {
  const most = metresPerPixel(camera) * room;
  const power = 10 ** Math.floor(Math.log10(most));
  const metres = power * ([5, 2].find((step) => step * power <= most) ?? 1);
  return { metres, pixels: (metres / most) * room };
}
