import type { FastifyInstance, FastifyServerOptions } from 'fastify';

export interface LogOptions {
  level: string;
  stream: { write(line: string): void };
}

/** A message can quote the data that caused it, so an error is logged as its kind and its place only. */
function describeError(error: Error & { code?: string }) {
  const frames = error.stack?.replace(error.message, '').match(/^ {4}at .*/gm) ?? [];
  return { type: error.name, code: error.code, message: '', stack: frames.join('\n') };
}

export const loggerOptions = (log?: LogOptions): FastifyServerOptions['logger'] =>
  log ? { ...log, serializers: { err: describeError, req: ({ method }) => ({ method }) } } : false;

/** Logs the route's pattern and never the address, which could hold a name or a token. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions, ip }, { statusCode, elapsedTime }) => {
    const line = { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime), ip };
    log[statusCode < 400 ? 'debug' : 'info'](line, 'request');
  });
}
