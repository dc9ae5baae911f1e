import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";

/** No script but the app's own files runs, and nothing is sent anywhere but to this server. */
const CONTENT_POLICY = {
  defaultSrc: ["'none'"],
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  // react-native-web and the chart library write styles at run time.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'blob:', 'data:'],
  fontSrc: [SELF, 'data:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  workerSrc: [SELF, 'blob:'],
  manifestSrc: [SELF],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

export async function addSecurityHeaders(app: FastifyInstance, { https }: { https: boolean }): Promise<void> {
  await app.register(helmet, {
    global: false,
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    strictTransportSecurity: https && { includeSubDomains: false },
  });
  app.addHook('onRequest', async (request, reply) => {
    // The full set governs pages and workers. On each API reply it would cost half a second of a 9.6 kbit/s link.
    if (request.routeOptions.config.spec) reply.header('x-content-type-options', 'nosniff');
    else await reply.helmet();
  });
}
