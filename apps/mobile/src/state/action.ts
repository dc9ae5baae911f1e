import { UserError } from '@ca/core/errors';
import type { Transaction } from '@ca/core/store/transaction';
import { useCallback, useRef, useState } from 'react';
import { usePrompts } from '../ui/Prompts';
import { useStore } from './store';

/** Only a `UserError` is worded for the screen. Anything else is a fault, and goes to the console. */
export function messageOf(error: unknown): string {
  if (error instanceof UserError) return error.message;
  console.error(error);
  return 'That did not work. Try again; if it keeps failing, reopen the app.';
}

/** Quicker work never shows as busy, since a spinner that flashes is noise. */
const NOTICEABLE_MS = 150;

/** Runs work one at a time, so a double tap does it once, and keeps its failure for the screen to show. */
export function useAction() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const run = useCallback(async (work: () => Promise<unknown>) => {
    if (running.current) return;
    running.current = true;
    const slow = setTimeout(() => setBusy(true), NOTICEABLE_MS);
    setError(undefined);
    try {
      await work();
    } catch (failure) {
      setError(messageOf(failure));
    } finally {
      clearTimeout(slow);
      running.current = false;
      setBusy(false);
    }
  }, []);
  return { run, busy, error, setError };
}

/** Resolves to whether a change under way was saved; a failure is shown as a toast. */
export function useSaved() {
  const { toast } = usePrompts();
  return useCallback(
    (work: Promise<unknown>) =>
      work.then(
        () => true,
        (error) => {
          toast({ text: messageOf(error), failed: true });
          return false;
        },
      ),
    [toast],
  );
}

/** For a change made with one tap. */
export function useCommit() {
  const store = useStore();
  const saved = useSaved();
  return useCallback((change: (tx: Transaction) => unknown) => saved(store.transact(change)), [store, saved]);
}
