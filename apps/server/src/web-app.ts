import { isLoopback } from '@ca/core/accounts/address';
import { Refusal } from '@ca/core/accounts/refusals';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

const HASHED = /[.-][0-9a-f]{32}[.@]/;

const wantsPage = ({ method, headers }: FastifyRequest) => method === 'GET' && headers.accept?.includes('text/html');

/** Serves the web build. The app's own addresses all answer with its one page. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined): Promise<void> {
  app.setNotFoundHandler(async (request, reply) => {
    if (root && wantsPage(request)) return reply.sendFile('index.html');
    throw new Refusal('not-found');
  });
  if (!root) return;
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const lasting = HASHED.test(path.slice(root.length));
      response.setHeader('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}

/** A browser keeps its data by origin, so the app under a second loopback name would look empty. */
export function redirectLoopbackNames(app: FastifyInstance, hostname: string): void {
  app.addHook('onRequest', async (request, reply) => {
    if (!wantsPage(request) || !isLoopback(request.hostname) || request.hostname === hostname) return;
    const port = request.port ? `:${request.port}` : '';
    return reply.redirect(`${request.protocol}://${hostname}${port}${request.url}`);
  });
}
