import type { Presence } from './foreground';

/** An unfocused window counts as away, but stays readable: people copy from it into other windows. */
export function watchPresence(onChange: (presence: Presence) => void): () => void {
  const stop = new AbortController();
  const report = (focused: boolean) => {
    const hidden = document.visibilityState === 'hidden';
    onChange({ active: focused && !hidden, covered: hidden });
  };
  window.addEventListener('focus', () => report(true), stop);
  window.addEventListener('blur', () => report(false), stop);
  document.addEventListener('visibilitychange', () => report(document.hasFocus()), stop);
  if (!document.hasFocus()) report(false);
  return () => stop.abort();
}
