import { UserError } from '../errors';

export const isLoopback = (host: string) => /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/i.test(host);

/** The code travels in the fragment, which no request or log carries. */
export const addressWithCode = (origin: string, code: string) => `${origin}/#code=${code}`;

/** Reads a server's address as typed, pasted or scanned, with the code that it may carry. */
export function parseAddress(typed: string): { server: string; code: string } {
  const text = typed.trim();
  if (!text) throw new UserError('Enter the server’s address');
  const complete = /^[a-z]+:\/\//i.test(text) ? text : `https://${text}`;
  const url = parseUrl(complete);
  if (!url || !/^https?:$/.test(url.protocol)) throw new UserError('Enter an address such as https://ca.example.mil');
  if (url.protocol === 'http:' && !isLoopback(url.hostname)) {
    throw new UserError('Use the server’s https address: plain http would expose your password and records');
  }
  return { server: url.origin, code: /code=([\w-]+)/.exec(url.hash)?.[1] ?? '' };
}

function parseUrl(text: string): URL | undefined {
  try {
    return new URL(text);
  } catch {
    return undefined;
  }
}
