import * as v from 'valibot';
import { UserError } from '../errors';

export const isLoopback = (host: string) => /^(localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/i.test(host);

/** The code travels in the fragment, which no request or log carries. */
export const addressWithCode = (origin: string, code: string) => `${origin}/#code=${code}`;

const EXAMPLE = 'Enter an address such as https://ca.example.mil';

/** A server's address as typed, pasted or scanned, with the code that it may carry. */
export const serverAddress = v.pipe(
  v.string(),
  v.trim(),
  v.transform((typed) => (/^[a-z]+:\/\//i.test(typed) ? typed : `https://${typed}`)),
  v.url(EXAMPLE),
  v.transform((complete) => new URL(complete)),
  v.check(({ protocol }) => /^https?:$/.test(protocol), EXAMPLE),
  v.check(
    ({ protocol, hostname }) => protocol === 'https:' || isLoopback(hostname),
    'Use the server’s https address: plain http would expose your password and records',
  ),
  v.transform(({ origin, hash }) => ({ server: origin, code: /code=([\w-]+)/.exec(hash)?.[1] ?? '' })),
);

export function parseAddress(typed: string) {
  const parsed = v.safeParse(serverAddress, typed);
  if (!parsed.success) throw new UserError(parsed.issues[0].message);
  return parsed.output;
}
