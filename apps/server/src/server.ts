import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { isLoopback } from '@ca/core/accounts/address';
import { Refusal } from '@ca/core/accounts/refusals';
import { type Clock, MINUTE, SECOND, systemClock } from '@ca/core/clock';
import { UserError } from '@ca/core/errors';
import { COMPRESS_FROM } from '@ca/core/sync/protocol';
import compress from '@fastify/compress';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import * as v from 'valibot';
import { registerAccount, registerSessions } from './accounts/routes';
import { accessTokens } from './accounts/tokens';
import { enrolmentCode } from './accounts/users';
import type { AssistantOptions } from './assistant/options';
import { registerAssistant } from './assistant/routes';
import { sqliteBus } from './bus';
import type { Api } from './context';
import { openDatabase, type Storage } from './db/database';
import { groupCommits } from './db/group-commit';
import { registerFiles } from './files';
import { answerError } from './http/errors';
import { addBodyParsers } from './http/json';
import { type LogOptions, loggerOptions, logRequests } from './http/logging';
import { describeApi } from './http/openapi';
import { route } from './http/route';
import { addSecurityHeaders } from './http/security';
import { registerSync } from './sync/routes';
import { registerTeams } from './teams/routes';
import { redirectLoopbackNames, serveWebApp } from './web-app';

export interface ServerOptions extends Storage {
  host: string;
  port: number;
  /** The web build. */
  webRoot?: string;
  /** `authority` is a local authority's certificate, offered at /ca.crt. */
  tls?: { cert: string; key: string; authority?: string };
  /** The addresses of the proxies that end TLS in front of this server. */
  tlsProxy?: string;
  log?: LogOptions;
  clock?: Clock;
  assistant?: AssistantOptions;
}

/** Routes that take more say so. */
const BODY_LIMIT = 16 * 1024;
const SHUTDOWN_GRACE = 10 * SECOND;

async function createApp({ tls, tlsProxy, log }: ServerOptions): Promise<FastifyInstance> {
  const app = Fastify({
    https: tls ? { cert: tls.cert, key: tls.key } : null,
    trustProxy: tlsProxy ?? false,
    logger: loggerOptions(log),
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    // A stalled connection is dropped; a slow one is not.
    connectionTimeout: 5 * MINUTE,
    routerOptions: { maxParamLength: 1024 },
    frameworkErrors: answerError,
  }) as unknown as FastifyInstance;
  app.setErrorHandler(answerError);
  addBodyParsers(app);
  logRequests(app);
  // Pinning https would stop a new phone from clicking through to fetch a local authority's certificate.
  await addSecurityHeaders(app, { https: tls ? !tls.authority : Boolean(tlsProxy) });
  await app.register(compress, { threshold: COMPRESS_FROM, encodings: ['br', 'gzip'], requestEncodings: ['gzip'] });
  await app.register(websocket, { options: { maxPayload: BODY_LIMIT } });
  await describeApi(app);
  if (tls?.authority) app.get('/ca.crt', (_, reply) => reply.type('application/x-x509-ca-cert').send(tls.authority));
  return app;
}

function registerHealth(api: Api): void {
  const reply = v.object({ status: v.literal('ok') });
  route(api, { method: 'GET', url: '/health', summary: 'Ready to serve', access: 'public', reply }, async () => {
    const probe = api.db.selectFrom('settings').select('name').limit(1);
    await probe.execute().catch(() => Promise.reject(new Refusal('unavailable')));
    return { status: 'ok' as const };
  });
}

/** The name under which this machine's browser opens the app. */
function ownHostname(host: string): string {
  if (host === '0.0.0.0' || host === '::') return '127.0.0.1';
  return host.includes(':') ? `[${host}]` : host;
}

export async function startServer(options: ServerOptions) {
  const { host, databaseUrl, clock = systemClock } = options;
  if (!isLoopback(host) && !options.tls && !options.tlsProxy) {
    throw new UserError(
      `Listening on ${host} needs TLS. Use --lan, --tls-cert with --tls-key, or --tls-proxy if a proxy provides it.`,
    );
  }
  const app = await createApp(options);
  const db = await openDatabase(options);
  const onError = (err: unknown) => app.log.error({ err }, 'event bus failed');
  const bus = databaseUrl
    ? await (await import('./postgres-bus')).postgresBus(databaseUrl, onError)
    : await sqliteBus(db, onError);
  const api: Api = { app, db, bus, clock, tokens: await accessTokens(db, clock), transact: groupCommits(db) };

  /** Stops listening, lets requests under way finish, then closes the database. */
  async function close() {
    const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE);
    // Node closes only the connections that are idle now, not those that finish afterwards.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
    await app.close();
    clearTimeout(deadline);
    clearInterval(sweep);
    await bus.close();
    await db.destroy();
  }

  const hostname = ownHostname(host);
  try {
    if (isLoopback(hostname) && !options.tlsProxy) redirectLoopbackNames(app, hostname);
    registerHealth(api);
    registerSessions(api);
    registerAccount(api);
    registerTeams(api);
    await registerFiles(api, resolve(options.data));
    await registerSync(api);
    await registerAssistant(api, options.assistant ?? {});
    await app.register((scope) => serveWebApp(scope, options.webRoot));
    await app.listen({ host, port: options.port });
  } catch (error) {
    await close();
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new UserError(
      `Port ${options.port} is in use: CA Planner may be running already. Another --port works, but a browser keeps its records by address and would start empty there.`,
    );
  }
  const { port } = app.server.address() as AddressInfo;
  const url = `${options.tls ? 'https' : 'http'}://${hostname}:${port}`;
  return { url, port, enrolmentCode: await enrolmentCode(db), api, close };
}
