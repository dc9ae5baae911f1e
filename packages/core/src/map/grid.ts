/// <reference path="../geo/geographiclib-mgrs.d.ts" />
import TransverseMercator from 'geographiclib-mgrs/src/transverse-mercator.mjs';
import type { Feature, FeatureCollection } from 'geojson';
import { type Bounds, contains, edges } from '../geo/measure';
import { formatMgrs } from '../geo/mgrs';
import type { Position } from '../records/fields';
import { collection, feature, point } from './geojson';
import { metresPerPixel, type Viewport, visibleBounds, wrapped } from './viewport';

const SQUARE = 100_000;
const CLOSEST_LINES = 44;

// Set up once, where the library's own conversions do it at each call. It leaves out UTM's false easting and northing,
// which are whole squares and so move no line.
const UTM = TransverseMercator.UTM();

/** The zones round Norway and Svalbard that are not six degrees wide, by the band's southern edge. */
const IRREGULAR: Record<number, Record<number, [number, number] | null>> = {
  56: { 31: [0, 3], 32: [3, 12] },
  72: { 31: [0, 9], 32: null, 33: [9, 21], 34: null, 35: [21, 33], 36: null, 37: [33, 42] },
};

interface Cell {
  zone: number;
  /** The whole grid zone, and the part of it in view. */
  whole: Bounds;
  shown: Bounds;
}

function* cellsWithin([west, south, east, north]: Bounds): Generator<Cell> {
  const shifts = east - west >= 360 ? [0] : [-360, 0, 360];
  for (let bottom = -80; bottom <= 72; bottom += 8) {
    const top = bottom === 72 ? 84 : bottom + 8;
    if (top <= south || bottom >= north) continue;
    for (let zone = 1; zone <= 60; zone++) {
      const irregular = IRREGULAR[bottom]?.[zone];
      if (irregular === null) continue;
      const [left, right] = irregular ?? [zone * 6 - 186, zone * 6 - 180];
      const shift = shifts.find((by) => shifts.length === 1 || (right > west + by && left < east + by));
      if (shift === undefined) continue;
      yield {
        zone,
        whole: [left, bottom, right, top],
        shown: [
          Math.max(left, west + shift),
          Math.max(bottom, south),
          Math.min(right, east + shift),
          Math.min(top, north),
        ],
      };
    }
  }
}

/** The part of a line inside a box, for a line that passes through it once. */
function clip(line: Position[], box: Bounds): Position[] {
  return edges(line, false).flatMap(([from, to]) => {
    let [enter, leave] = [0, 1];
    for (const axis of [0, 1] as const) {
      const run = to[axis] - from[axis] || Number.MIN_VALUE;
      const [low, high] = [(box[axis] - from[axis]) / run, ((axis ? box[3] : box[2]) - from[axis]) / run];
      enter = Math.max(enter, Math.min(low, high));
      leave = Math.min(leave, Math.max(low, high));
    }
    const along = (t: number): Position => [from[0] + (to[0] - from[0]) * t, from[1] + (to[1] - from[1]) * t];
    return enter < leave ? [along(enter), along(leave)] : [];
  });
}

function multiples(from: number, to: number, step: number): number[] {
  const first = Math.ceil(from / step);
  return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, index) => (first + index) * step);
}

function linesOf({ zone, shown }: Cell, step: number): Feature[] {
  const [west, south, east, north] = shown;
  const meridian = zone * 6 - 183;
  const lons = [west, east, Math.max(west, Math.min(east, meridian))];
  const corners = [south, north].flatMap((lat) => lons.map((lon) => UTM.forward(meridian, lat, lon)));
  const range = (values: number[]) => [Math.min(...values), Math.max(...values)] as const;
  const [xs, ys] = [range(corners.map(({ x }) => x)), range(corners.map(({ y }) => y))];
  // Grid lines curve, but hardly over the short distances that a fine grid spans.
  const pieces = step <= 1000 ? 2 : 6;
  const samples = ([from, to]: readonly [number, number]) =>
    Array.from({ length: pieces + 1 }, (_, index) => from + ((to - from) * index) / pieces);

  function positionAt(x: number, y: number): Position {
    const { lon, lat } = UTM.reverse(meridian, x, y);
    return [lon + Math.round((meridian - lon) / 360) * 360, lat];
  }
  function line(metres: number, points: Position[]) {
    const coordinates = clip(points, shown);
    // The digits that a map's margin prints: kilometres, and hundreds of metres when they are drawn.
    const label =
      step === SQUARE
        ? ''
        : String(((metres % SQUARE) + SQUARE) % SQUARE)
            .padStart(5, '0')
            .slice(0, step < 1000 ? 3 : 2);
    return coordinates.length > 0
      ? feature({ type: 'LineString', coordinates }, { label, major: metres % SQUARE === 0 })
      : [];
  }
  const middles = (span: readonly [number, number]) =>
    step < SQUARE ? [] : multiples(span[0] - SQUARE / 2, span[1] - SQUARE / 2, SQUARE).map((edge) => edge + SQUARE / 2);
  const squares = middles(xs).flatMap((x) => middles(ys).map((y) => positionAt(x, y)));
  return [
    ...multiples(...xs, step).flatMap((x) =>
      line(
        x,
        samples(ys).map((y) => positionAt(x, y)),
      ),
    ),
    ...multiples(...ys, step).flatMap((y) =>
      line(
        y,
        samples(xs).map((x) => positionAt(x, y)),
      ),
    ),
    ...squares.filter((middle) => contains(shown, middle)).map((middle) => nameAt(middle, 2)),
  ];
}

const nameAt = (position: Position, parts: number) =>
  point(position, { label: formatMgrs(wrapped(position)).split(' ').slice(0, parts).join(' ') });

/** MGRS lines as fine as the zoom allows: grid zones, then 100 km, 10 km, 1 km and 100 m. None in the polar regions. */
export function gridFor(viewport: Viewport): FeatureCollection {
  if (viewport.zoom < 2) return collection([]);
  const step = [100, 1000, 10_000, SQUARE].find((metres) => metres / metresPerPixel(viewport) >= CLOSEST_LINES);
  const features = [...cellsWithin(visibleBounds(viewport, 0.25))].flatMap((cell) => {
    const [west, south, east, north] = cell.whole;
    const coordinates = [
      [west, north],
      [west, south],
      [east, south],
    ];
    const edge = feature({ type: 'LineString', coordinates }, { label: '', major: Boolean(step) });
    if (step) return [edge, ...linesOf(cell, step)];
    return viewport.zoom < 3 ? [edge] : [edge, nameAt([(west + east) / 2, (south + north) / 2], 1)];
  });
  return collection(features);
}
