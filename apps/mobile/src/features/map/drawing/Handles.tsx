import { edges } from '@ca/core/geo/measure';
import { type Pixel, project, unproject, type Viewport, wrapped } from '@ca/core/map/viewport';
import type { Position } from '@ca/core/records/fields';
import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Drawing } from './drawing';

const SIZE = 44;
const MOST = 80;
/** A shorter edge has no room for a handle between its corners. */
const LONG_EDGE = 2 * SIZE;
const WOBBLE = 6;

/** The corners in view and the middles of their edges. None while there are too many to tell apart. */
export function handlesOf(coords: Position[], ring: boolean, viewport: Viewport) {
  const inView = ([x, y]: Pixel) => x >= 0 && y >= 0 && x <= viewport.width && y <= viewport.height;
  const pixels = coords.map((position) => project(viewport, position));
  const corners = pixels.flatMap((at, index) => (inView(at) ? { at, index } : []));
  if (corners.length > MOST) return { corners: [], middles: [] };
  const middles = edges(pixels, ring).flatMap(([[x0, y0], [x1, y1]], index) => {
    const at: Pixel = [(x0 + x1) / 2, (y0 + y1) / 2];
    return inView(at) && Math.hypot(x1 - x0, y1 - y0) >= LONG_EDGE
      ? { at, index: index + 1, position: positionAt(viewport, at) }
      : [];
  });
  return { corners, middles };
}

const positionAt = (viewport: Viewport, at: Pixel) => wrapped(unproject(viewport, at));

interface Props {
  drawing: Drawing;
  handles: ReturnType<typeof handlesOf>;
  viewport: Viewport;
}

/** Unseen targets over the dots that the map draws, so that dragging works alike on phones and in browsers. */
export function Handles({ drawing, handles: { corners, middles }, viewport }: Props) {
  const handle = (key: string, at: Pixel, index: number, replaces: number, onTap: () => void) => {
    const moved = (to: Pixel) => drawing.spliced(index, replaces, positionAt(viewport, to));
    return (
      <Handle
        key={key}
        at={at}
        onTap={onTap}
        onDrag={(to) => drawing.preview(to && moved(to))}
        onDrop={(to) => drawing.change(moved(to))}
      />
    );
  };
  return [
    ...middles.map(({ at, index, position }) =>
      handle(`middle ${index}`, at, index, 0, () => drawing.change(drawing.spliced(index, 0, position))),
    ),
    ...corners.map(({ at, index }) =>
      handle(`corner ${index}`, at, index, 1, () => drawing.select(drawing.selected === index ? undefined : index)),
    ),
  ];
}

interface HandleProps {
  at: Pixel;
  onTap(): void;
  /** Undefined when the system takes the touch away. */
  onDrag(to: Pixel | undefined): void;
  onDrop(to: Pixel): void;
}

function Handle({ at: [x, y], onTap, onDrag, onDrop }: HandleProps) {
  const grip = useRef({ pageX: 0, pageY: 0, dragging: false });
  function reached({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Pixel {
    const [dx, dy] = [pageX - grip.current.pageX, pageY - grip.current.pageY];
    grip.current.dragging ||= Math.hypot(dx, dy) > WOBBLE;
    return [x + dx, y + dy];
  }
  return (
    <View
      style={[styles.handle, { left: x - SIZE / 2, top: y - SIZE / 2 }]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
        grip.current = { pageX, pageY, dragging: false };
      }}
      onResponderMove={(event) => {
        const to = reached(event);
        if (grip.current.dragging) onDrag(to);
      }}
      onResponderRelease={(event) => {
        const to = reached(event);
        if (grip.current.dragging) onDrop(to);
        else onTap();
      }}
      onResponderTerminate={() => onDrag(undefined)}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    borderRadius: SIZE / 2,
    cursor: 'pointer',
    userSelect: 'none',
    touchAction: 'none',
  } as ViewStyle,
});
