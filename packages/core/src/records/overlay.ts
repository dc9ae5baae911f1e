import * as v from 'valibot';
import { fold } from '../text';
import { declareRecord } from './declare';
import { line, listOf, oneOf, position, prose } from './fields';

export const SHAPES = { point: 'Point', line: 'Line', polygon: 'Polygon' } as const;
export const VERTEX_LIMIT = 100_000;

const FEWEST_POINTS = { point: 1, line: 2, polygon: 3 };
const TOO_FEW_POINTS = {
  point: 'Point needs a position',
  line: 'Line needs at least 2 points',
  polygon: 'Polygon needs at least 3 points',
};

const ring = v.pipe(v.array(position), v.maxLength(VERTEX_LIMIT, 'A shape can have at most 100,000 points'));

const fields = v.object({
  shape: oneOf(SHAPES),
  /** A polygon's first point is not repeated at the end. */
  coords: ring,
  holes: listOf(ring),
  label: line(),
  notes: prose(),
  colour: v.optional(v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)), '#3B5A2C'),
});
type Overlay = v.InferOutput<typeof fields>;

export const overlay = declareRecord({
  noun: 'Overlay',
  shareable: true,
  schema: v.pipe(
    fields,
    v.forward(
      v.check(
        (o: Overlay) => o.coords.length >= FEWEST_POINTS[o.shape],
        ({ input }) => TOO_FEW_POINTS[input.shape],
      ),
      ['coords'],
    ),
  ),
  title: (o) => o.label || SHAPES[o.shape],
  summary: (o) => SHAPES[o.shape],
  text: (o) => [o.notes],
  position: (o) => (o.shape === 'point' && o.coords[0]) || null,
  sortKey: (o) => fold(o.label),
});
