import { useEffect, useState } from 'react';
import { List, type ListProps } from './List';

const PAUSE = 800;

const byPlace = (_: unknown, place: number) => String(place);

/**
 * A list that changes at each keystroke. It shows a screenful while the user types and the rest when they pause,
 * and keys rows by place, so that a keystroke changes their text instead of rebuilding them.
 */
export function ResultList<Item>({ items, screenful, ...list }: ListProps<Item> & { screenful: number }) {
  const [settled, setSettled] = useState<readonly Item[]>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(items), PAUSE);
    return () => clearTimeout(timer);
  }, [items]);
  return <List {...list} keyOf={byPlace} items={settled === items ? items : items.slice(0, screenful)} />;
}
