import { type IShapeGroupChildOptions, ShapeGroupRun } from 'docx/shapes';
import type { Sketch } from '../model';
import { type ShapeMark, svgPath } from '../print/page';
import { boundsOf, drawSketch, type Label, SKETCH } from '../sketch';
import { pixels, wordParagraph } from './text';

const LABEL_HEIGHT = 14;

const frame = ({ left, top, width, height }: ReturnType<typeof boundsOf>) => ({
  offset: { left: pixels(left), top: pixels(top) },
  width: pixels(width),
  height: pixels(height),
});

const shape = (mark: ShapeMark): IShapeGroupChildOptions => ({
  type: 'custom',
  path: svgPath(mark),
  transformation: frame(boundsOf(mark.rings.flat())),
  fill: mark.fill?.slice(1),
  line: mark.stroke ? { color: mark.stroke.slice(1), width: mark.weight ?? 0.75, join: 'round' } : 'none',
});

const label = ({ text, left, middle, width, align }: Label): IShapeGroupChildOptions => ({
  type: 'rectangle',
  transformation: frame({ left, top: middle - LABEL_HEIGHT / 2, width, height: LABEL_HEIGHT }),
  line: 'none',
  children: [wordParagraph([{ text }], { align, size: SKETCH.labelSize, spacing: { after: 0 } })],
  textOptions: { verticalAlignment: 'center', margins: { top: 0, right: 0, bottom: 0, left: 0 } },
});

/** Word's own shapes, so that the sketch stays sharp and can be edited. */
export function sketchRun(sketch: Sketch): ShapeGroupRun {
  const { shapes, labels } = drawSketch(sketch);
  return new ShapeGroupRun({
    children: [...shapes.map(shape), ...labels.map(label)],
    altText: { name: 'Sketch', description: 'Sketch of the area, north at the top' },
  });
}
