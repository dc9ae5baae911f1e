import { toMgrs } from '../geo/mgrs';
import type { Position } from '../records/fields';
import type { Align, Sketch } from './model';
import { COLOURS, filledBox, type Point, rectangle, type ShapeMark, TEXT_WIDTH } from './print/page';

export const SKETCH = { width: TEXT_WIDTH, height: 320, labelSize: 8 };

const INSET = 44;
const METRES_PER_DEGREE = 111_195;
/** A lone pin is shown with this much ground around it. */
const LEAST_METRES = 1000;
const PIN_RADIUS = 7;

/** One line of text, in the middle of a box of this height and the given width. */
export interface Label {
  text: string;
  left: number;
  middle: number;
  width: number;
  align: Align;
}

export interface Drawing {
  shapes: ShapeMark[];
  labels: Label[];
}

export function boundsOf(points: readonly Point[]) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    [left, top, right, bottom] = [Math.min(left, x), Math.min(top, y), Math.max(right, x), Math.max(bottom, y)];
  }
  return { left, top, width: right - left, height: bottom - top };
}

/** The shorter way round, so that an area across the 180th meridian stays whole. */
export const eastOf = (lon: number, origin: number) => ((lon - origin + 540) % 360) - 180;

/** A flat projection about the middle of the positions, which is true enough across an area of operations. */
function project(positions: Position[]) {
  const origin = positions[0]?.[0] ?? 0;
  const box = boundsOf(positions.map(([lon, lat]) => [eastOf(lon, origin), lat]));
  const [midLon, midLat] = [origin + box.left + box.width / 2, box.top + box.height / 2];
  const metresEast = METRES_PER_DEGREE * Math.max(Math.cos((midLat * Math.PI) / 180), 0.01);
  const metresPerPoint = Math.max(
    (box.width * metresEast) / (SKETCH.width - 2 * INSET),
    Math.max(box.height * METRES_PER_DEGREE, LEAST_METRES) / (SKETCH.height - 2 * INSET),
  );
  const toPoint = ([lon, lat]: Position): Point => [
    SKETCH.width / 2 + (eastOf(lon, midLon) * metresEast) / metresPerPoint,
    SKETCH.height / 2 - ((lat - midLat) * METRES_PER_DEGREE) / metresPerPoint,
  ];
  return { toPoint, metresPerPoint, centre: [eastOf(midLon, 0), midLat] as Position };
}

const distance = (a: Point, b: Point) => Math.hypot(a[0] - b[0], a[1] - b[1]);

const around = ([x, y]: Point, radius: number, turn: number): Point => [
  x + radius * Math.cos(turn * 2 * Math.PI),
  y + radius * Math.sin(turn * 2 * Math.PI),
];

const circle = (centre: Point, radius: number) => Array.from({ length: 24 }, (_, i) => around(centre, radius, i / 24));

/** Drops the points too close together to be told apart on paper. */
function thin(ring: Point[]): Point[] {
  const kept: Point[] = [];
  for (const point of ring) if (ring.length < 50 || distance(point, kept.at(-1) ?? [0, 0]) > 0.75) kept.push(point);
  return kept;
}

/** The nearest spot to a pin at which its number covers no pin and no other number. */
function freeSpot(pin: Point, taken: Point[]): Point {
  for (let step = 0; step < 400; step++) {
    const spot = around(pin, 2 * PIN_RADIUS + 1 + Math.floor(step / 12) * PIN_RADIUS, step / 12 - 1 / 6);
    const [x, y] = spot;
    const inside = x > 12 && x < SKETCH.width - 36 && y > 12 && y < SKETCH.height - 32;
    if (inside && taken.every((other) => distance(spot, other) > 2 * PIN_RADIUS + 0.5)) return spot;
  }
  return pin;
}

function drawPins(pins: Point[]): Drawing {
  const taken = [...pins];
  for (const pin of pins) taken.push(freeSpot(pin, taken));
  const spots = taken.slice(pins.length);
  const { ink, paper } = COLOURS;
  const pointer = (pin: Point, [x, y]: Point): Point[] => [pin, [x - 0.3, y - 0.3], [x + 0.3, y + 0.3]];
  return {
    shapes: [
      ...pins.flatMap((pin, index): ShapeMark[] => [
        { type: 'shape', rings: [pointer(pin, spots[index] ?? pin)], stroke: ink, weight: 0.4 },
        { type: 'shape', rings: [circle(pin, 2)], fill: ink },
      ]),
      ...spots.map(
        (spot): ShapeMark => ({ type: 'shape', rings: [circle(spot, PIN_RADIUS)], fill: paper, stroke: ink }),
      ),
    ],
    labels: spots.map(([x, y], index) => ({
      text: `${index + 1}`,
      left: x - 8,
      middle: y,
      width: 16,
      align: 'centre',
    })),
  };
}

/** The sketch as shapes and labels, which the page and the Word file each draw in their own way. */
export function drawSketch({ rings, pins }: Sketch): Drawing {
  const { toPoint, metresPerPoint, centre } = project([...rings.flat(), ...pins]);
  const { width, height } = SKETCH;
  const { ink, shade } = COLOURS;
  const magnitude = 10 ** Math.floor(Math.log10(metresPerPoint * 120));
  const metres = magnitude * ([5, 2].find((step) => step * magnitude <= metresPerPoint * 120) ?? 1);
  const bar = metres / metresPerPoint;
  const arrow: Point[] = [
    [width - 20, 22],
    [width - 14, 44],
    [width - 20, 39],
    [width - 26, 44],
  ];
  const outlines = rings.map((ring) => thin(ring.map(toPoint))).filter((ring) => ring.length > 2);
  const numbered = drawPins(pins.map(toPoint));
  const scale = metres < 1000 ? `${metres} m` : `${metres / 1000} km`;
  const shapes: ShapeMark[] = [
    { type: 'shape', rings: [rectangle(0, 0, width, height)], stroke: ink },
    { type: 'shape', rings: outlines, fill: shade, stroke: ink, weight: 1.5 },
    { type: 'shape', rings: [arrow], fill: ink },
    { type: 'shape', rings: [rectangle(12, height - 16, bar, 4)], stroke: ink },
    filledBox(ink, 12, height - 16, bar / 2, 4),
    ...numbered.shapes,
  ];
  const datum = `Center ${toMgrs(centre)}, MGRS, WGS 84`;
  return {
    shapes: shapes.filter((shape) => shape.rings.length > 0),
    labels: [
      { text: 'N', left: width - 28, middle: 14, width: 16, align: 'centre' },
      { text: scale, left: bar + 17, middle: height - 14, width: 60, align: 'left' },
      { text: datum, left: width - 232, middle: height - 14, width: 220, align: 'right' },
      ...numbered.labels,
    ],
  };
}
