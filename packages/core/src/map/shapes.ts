import type { Feature } from 'geojson';
import { areaOf, type Bounds, boundsOf, edges, formatArea, formatDistance, lengthOf, unwrap } from '../geo/measure';
import { positionOf, type Stored, type Values } from '../records/catalog';
import type { Position } from '../records/fields';
import { count, joinPresent } from '../text';
import { feature, point } from './geojson';
import { type Pixel, project, type Viewport, visibleBounds } from './viewport';

export type Shape = Pick<Values<'overlay'>, 'shape' | 'coords' | 'holes'>;
type Overlay = Stored<'overlay'>;

const REACH = 14;
const LONGEST_LABEL = 40;
/** Finding a crossing takes the square of this. Larger shapes come from surveys, not from fingers. */
const CHECKED_POINTS = 300;

export const labelOf = (title: string) =>
  title.length > LONGEST_LABEL ? `${[...title].slice(0, LONGEST_LABEL - 1).join('')}…` : title;

/** A shape as the map draws it. One with too few points yet is drawn as far as it goes. */
export function shapeFeatures({ shape, coords, holes }: Shape, colour: string, title = ''): Feature[] {
  if (shape === 'point' || coords.length < 2) return [];
  const line = unwrap(coords);
  // Halfway along the first edge. Text set along the outline is dropped wherever that is short or bends.
  const [[x0, y0], [x1, y1]] = line as [Position, Position];
  const label = title ? [point([(x0 + x1) / 2, (y0 + y1) / 2], { colour, label: labelOf(title) })] : [];
  if (shape === 'line' || coords.length < 3)
    return [feature({ type: 'LineString', coordinates: line }, { colour }), ...label];
  const rings = [coords, ...holes].map((ring) => unwrap([...ring, ...ring.slice(0, 1)]));
  return [feature({ type: 'Polygon', coordinates: rings }, { colour }), ...label];
}

/** A shape being edited, with a dot on each of the given corners. */
export function sketchFeatures(shape: Shape, colour: string, corners: readonly number[], selected?: number): Feature[] {
  const dots = corners.flatMap((index) => {
    const corner = shape.coords[index];
    return corner ? point(corner, { colour, selected: index === selected || shape.shape === 'point' }) : [];
  });
  return [...shapeFeatures(shape, colour), ...dots];
}

function crossesItself(ring: readonly Position[]): boolean {
  if (ring.length > CHECKED_POINTS) return false;
  const side = (a: Position, b: Position, c: Position) => (b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]);
  const all = edges(unwrap(ring), true);
  return all.some(([a, b], index) =>
    all.slice(index + 2).some(([c, d]) => side(a, b, c) * side(a, b, d) < 0 && side(c, d, a) * side(c, d, b) < 0),
  );
}

/** "4 points · 2.1 km² · 5.9 km around". */
export function describeShape({ shape, coords, holes }: Shape): string {
  const points = count(coords.length, 'point');
  if (shape !== 'polygon' || coords.length < 3) {
    return joinPresent([points, coords.length > 1 && formatDistance(lengthOf(coords, false))]);
  }
  const area = holes.reduce((left, hole) => left - areaOf(hole), areaOf(coords));
  const size = crossesItself(coords) ? 'edges cross, so no area' : formatArea(area);
  return joinPresent([points, size, `${formatDistance(lengthOf(coords, true))} around`]);
}

/** Where some records lie, or undefined if none is on the map. */
export function extentOf(records: readonly Stored[]): Bounds | undefined {
  const points = records.flatMap((record): Position[] => {
    if (record.kind === 'overlay') return record.coords;
    const position = positionOf(record);
    return position ? [position] : [];
  });
  return points.length > 0 ? boundsOf(points) : undefined;
}

export function shapesIn(overlays: readonly Overlay[], viewport: Viewport): Overlay[] {
  const [left, bottom, right, top] = visibleBounds(viewport);
  return overlays.filter(({ shape, coords }) => {
    const [west, south, east, north] = boundsOf(coords);
    const across = [-360, 0, 360].some((shift) => west + shift <= right && east + shift >= left);
    return shape !== 'point' && across && south <= top && north >= bottom;
  });
}

function distanceToEdge([x, y]: Pixel, [[x0, y0], [x1, y1]]: [Pixel, Pixel]): number {
  const [dx, dy] = [x1 - x0, y1 - y0];
  const along = Math.max(0, Math.min(1, ((x - x0) * dx + (y - y0) * dy) / (dx * dx + dy * dy || 1)));
  return Math.hypot(x0 + along * dx - x, y0 + along * dy - y);
}

const encloses = (outline: [Pixel, Pixel][], [x, y]: Pixel) =>
  outline.filter(([[x0, y0], [x1, y1]]) => y0 > y !== y1 > y && x < x0 + ((y - y0) / (y1 - y0)) * (x1 - x0)).length %
    2 ===
  1;

/**
 * The shapes whose outline was tapped; failing that, the smallest polygon round the tap. A polygon that reaches off
 * the screen answers only on its outline, or every stray tap would open the area of operations.
 */
export function shapesAt(overlays: readonly Overlay[], viewport: Viewport, tapped: Position): Overlay[] {
  const tap = project(viewport, tapped);
  const drawn = shapesIn(overlays, viewport).map((overlay) => {
    const rings = [overlay.coords, ...overlay.holes].map((ring) => ring.map((corner) => project(viewport, corner)));
    return { overlay, outline: rings.flatMap((ring) => edges(ring, overlay.shape === 'polygon')) };
  });
  const touched = drawn.filter(({ outline }) => outline.some((edge) => distanceToEdge(tap, edge) <= REACH));
  if (touched.length > 0) return touched.map(({ overlay }) => overlay);
  const onScreen = ([[x, y]]: [Pixel, Pixel]) => x >= 0 && y >= 0 && x <= viewport.width && y <= viewport.height;
  return drawn
    .filter(({ overlay, outline }) => overlay.shape === 'polygon' && outline.every(onScreen) && encloses(outline, tap))
    .map(({ overlay }) => overlay)
    .sort((a, b) => areaOf(a.coords) - areaOf(b.coords))
    .slice(0, 1);
}
