import { type ComponentType, useEffect, useState } from 'react';
import type { DraggableListProps } from './DraggableList';
import { List } from './List';

type Props<Item> = Omit<DraggableListProps<Item>, 'onMove'> & Partial<Pick<DraggableListProps<Item>, 'onMove'>>;

/** A `List` whose rows can be dragged when `onMove` is given. The rows show at once; the drag library follows. */
export function SortableList<Item extends { id: string }>({ onMove, ...list }: Props<Item>) {
  const [Draggable, setDraggable] = useState<ComponentType<DraggableListProps<Item>>>();
  useEffect(() => {
    // If it cannot be loaded, the plain list stays, and its menus still reorder.
    import('./DraggableList').then(({ DraggableList }) => setDraggable(() => DraggableList), console.error);
  }, []);
  return Draggable && onMove && list.items.length > 1 ? <Draggable {...list} onMove={onMove} /> : <List {...list} />;
}
