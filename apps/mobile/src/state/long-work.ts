import type { Watch } from '@ca/core/steps';
import { useEffect, useRef, useState } from 'react';

/** Work that reports its progress and can be cancelled. Leaving the screen cancels it too, which is no failure. */
export function useLongWork() {
  const [progress, setProgress] = useState<number>();
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function watch(work: (watch: Required<Watch>) => Promise<void>) {
    running.current = new AbortController();
    const { signal } = running.current;
    setProgress(0);
    try {
      await work({ signal, onProgress: setProgress });
    } catch (failure) {
      if (!signal.aborted) throw failure;
    } finally {
      setProgress(undefined);
    }
  }
  return { progress, watch, cancel: () => running.current?.abort() };
}
