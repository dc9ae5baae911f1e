import { useSyncExternalStore } from 'react';

// The phone has one screen, however many parts of the app ask for it.
let showing = 0;
const watchers = new Set<() => void>();

function change(by: number) {
  showing += by;
  for (const notify of watchers) notify();
}

function watch(notify: () => void) {
  watchers.add(notify);
  return () => void watchers.delete(notify);
}

/** Wraps every call that shows the system's picker, camera or share sheet, so that dialogs can make way for it. */
export async function onSystemScreen<Result>(show: () => Promise<Result>): Promise<Result> {
  change(1);
  try {
    return await show();
  } finally {
    change(-1);
  }
}

export const useSystemScreenShown = () => useSyncExternalStore(watch, () => showing > 0);
