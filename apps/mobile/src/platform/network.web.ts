import type { Fetch } from '@ca/core/accounts/http';

export const transport: Fetch = (url, request) => fetch(url, { ...request, redirect: 'error', credentials: 'omit' });

/** The browser's own events: in Chromium, NetInfo listens only for changes of connection type. */
export function watchConnected(onChange: (connected: boolean) => void): () => void {
  const stop = new AbortController();
  const report = () => onChange(navigator.onLine);
  window.addEventListener('online', report, stop);
  window.addEventListener('offline', report, stop);
  report();
  return () => stop.abort();
}

// Each browser also names those before it, so the most particular comes first.
const BROWSERS = { Edg: 'Edge', Firefox: 'Firefox', Chrome: 'Chrome', Safari: 'Safari' };
const SYSTEMS = { Android: 'Android', iPhone: 'iPhone', iPad: 'iPad', Windows: 'Windows', Mac: 'Mac', Linux: 'Linux' };

export function deviceName(): string {
  const named = (names: object) => Object.entries(names).find(([mark]) => navigator.userAgent.includes(mark))?.[1];
  return `${named(BROWSERS) ?? 'Browser'} on ${named(SYSTEMS) ?? 'a computer'}`;
}

/** Read at start-up, before navigation replaces the address and the code that it may carry. */
export const homeAddress: string | undefined = window.location.href;
