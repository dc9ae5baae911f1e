import { startTransition, useEffect, useState } from 'react';

/** True once the first screen has had a moment to itself, after which hidden ones may be drawn ahead. */
export function useSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(true)), 600);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}
