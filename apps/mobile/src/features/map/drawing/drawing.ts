import type { Shape } from '@ca/core/map/shapes';
import type { Position } from '@ca/core/records/fields';
import { useState } from 'react';

const UNDO_DEPTH = 100;

export type Drawing = ReturnType<typeof useDrawing>;

/** Edits to a shape's points. Each finished one goes to `onChange` and can be undone; a drag is shown as it goes. */
export function useDrawing(shape: Shape['shape'], coords: Position[], onChange: (coords: Position[]) => void) {
  const [past, setPast] = useState<Position[][]>([]);
  const [selected, select] = useState<number>();
  const [dragged, preview] = useState<Position[]>();

  function change(next: Position[]) {
    setPast([...past.slice(-UNDO_DEPTH), coords]);
    select(undefined);
    preview(undefined);
    onChange(next);
  }
  const spliced = (index: number, remove: number, ...added: Position[]) => [
    ...coords.slice(0, index),
    ...added,
    ...coords.slice(index + remove),
  ];

  return {
    shape,
    coords,
    shown: dragged ?? coords,
    selected,
    select,
    change,
    preview,
    spliced,
    /** Moves the selected point there; with none selected, adds one. */
    place(position: Position) {
      if (shape === 'point') change([position]);
      else change(selected === undefined ? [...coords, position] : spliced(selected, 1, position));
    },
    remove: () => selected !== undefined && change(spliced(selected, 1)),
    canUndo: past.length > 0,
    undo() {
      select(undefined);
      onChange(past.at(-1) ?? coords);
      setPast(past.slice(0, -1));
    },
  };
}
