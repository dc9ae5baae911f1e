import { startTransition, useEffect, useState } from 'react';

const FIRST_SCREEN_ALONE = 600;
const TURN = 150;

/** True once the first screen has had a moment to itself, after which hidden ones take turns to be drawn ahead. */
export function useSettled(turn = 0): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(true)), FIRST_SCREEN_ALONE + turn * TURN);
    return () => clearTimeout(timer);
  }, [turn]);
  return settled;
}
