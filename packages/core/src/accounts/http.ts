import * as v from 'valibot';
import { SECOND } from '../clock';
import { oneOf } from '../records/fields';
import { REFUSALS, Refusal, Unreachable } from './refusals';

export interface Outgoing {
  method?: string;
  headers?: Record<string, string>;
  /** Not a stream, since a request is sent again after a refresh. */
  body?: string | Uint8Array<ArrayBuffer>;
  signal?: AbortSignal;
}

export type Fetch = (url: string, request: Outgoing) => Promise<Response>;

/** Account calls are a few hundred bytes, so even the slowest link finishes within this. */
const CALL_TIMEOUT = 30 * SECOND;

const refusal = v.object({ code: oneOf(REFUSALS), message: v.string() });

/** Resolves to the server's successful response. Throws `Refusal`, `Unreachable`, or the caller's own abort. */
export async function send(fetch: Fetch, url: string, request: Outgoing): Promise<Response> {
  const response = await fetch(url, request).catch((cause) => {
    throw request.signal?.aborted ? cause : new Unreachable(cause);
  });
  if (response.headers.get('content-type')?.includes('text/html')) throw new Unreachable();
  if (response.ok) return response;
  const { code, message } = await readJson(response, refusal);
  throw new Refusal(code, message, Number(response.headers.get('retry-after')) || undefined);
}

/** A reply that is cut off, or is not what the server would say, counts as no reply. */
export async function readJson<Reply>(response: Response, schema: v.GenericSchema<unknown, Reply>): Promise<Reply> {
  try {
    return v.parse(schema, await response.json());
  } catch (cause) {
    throw new Unreachable(cause);
  }
}

/** One small JSON exchange, within a time limit. */
export async function exchange<Reply>(
  via: (request: Outgoing) => Promise<Response>,
  method: string,
  schema: v.GenericSchema<unknown, Reply>,
  body?: object,
): Promise<Reply> {
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), CALL_TIMEOUT);
  const content = body && { body: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
  try {
    return await readJson(await via({ method, signal: timeout.signal, ...content }), schema);
  } catch (error) {
    throw timeout.signal.aborted ? new Unreachable(error) : error;
  } finally {
    clearTimeout(timer);
  }
}
