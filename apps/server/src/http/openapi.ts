import { REFUSALS } from '@ca/core/accounts/refusals';
import swagger from '@fastify/swagger';
import { toJsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { version } from '../../package.json';
import type { RouteSpec } from './route';

const refusal = v.object({ code: v.picklist(Object.keys(REFUSALS)), message: v.string() });

// JSON Schema cannot say every check, such as a transform. Those are left out of the description and still enforced.
const describe = (schema: v.GenericSchema) => toJsonSchema(schema, { errorMode: 'ignore', target: 'openapi-3.0' });

function operation({ summary, access, params, query, body, reply }: RouteSpec) {
  return {
    summary,
    description: `Access: ${access}`,
    security: access === 'public' ? [] : [{ accessToken: [] }],
    ...(params && { params: describe(params) }),
    ...(query && { querystring: describe(query) }),
    ...(body && { body: describe(body) }),
    response: {
      200: reply ? describe(reply) : { type: 'string', format: 'binary' },
      default: describe(refusal),
    },
  };
}

/** Must come before the routes that it describes. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'CA Planner', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => ({
      url,
      schema: route.config?.spec ? operation(route.config.spec) : { hide: true },
    }),
  });
  app.get('/openapi.json', async () => app.swagger());
}
