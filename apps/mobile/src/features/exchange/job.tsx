import type { Watch } from '@ca/core/steps';
import { useCallback, useEffect, useRef, useState } from 'react';
import { messageOf } from '../../state/action';
import { Button } from '../../ui/Button';
import { Inline, Stack } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';
import { Text } from '../../ui/Text';

export const loadEngine = () => import('@ca/core/interchange/engine');

/** Each step of the bar draws the whole screen again, which costs more than a slice of the work. */
const REDRAW_MILLISECONDS = 400;

/** Long work with progress. Starting new work, or leaving the screen, cancels what is running. */
export function useJob() {
  const latest = useRef<AbortController>(undefined);
  const [running, setRunning] = useState<{ label: string; fraction: number }>();
  const [error, setError] = useState<string>();
  const cancel = useCallback(() => latest.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const run = useCallback(async (label: string, work: (watch: Watch) => Promise<unknown>) => {
    latest.current?.abort();
    const controller = new AbortController();
    latest.current = controller;
    const { signal } = controller;
    let shownAt = -Infinity;
    function onProgress(fraction: number) {
      if (signal.aborted || performance.now() - shownAt < REDRAW_MILLISECONDS) return;
      shownAt = performance.now();
      setRunning({ label, fraction });
    }
    setError(undefined);
    onProgress(0);
    try {
      await work({ signal, onProgress });
    } catch (failure) {
      if (!signal.aborted) setError(messageOf(failure));
    } finally {
      if (latest.current === controller) setRunning(undefined);
    }
  }, []);

  const progress = running && (
    <Inline gap="l">
      <Stack gap="s" grow>
        <Text variant="label">{running.label}</Text>
        <ProgressBar {...running} />
      </Stack>
      <Button label="Cancel" onPress={cancel} />
    </Inline>
  );
  return { run, progress, error };
}
