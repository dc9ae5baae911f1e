import { Refusal } from '@ca/core/accounts/refusals';
import type { FastifyReply, FastifyRequest, HTTPMethods } from 'fastify';
import * as v from 'valibot';
import { authenticate, type Caller, requireMember, type TeamCaller } from '../accounts/caller';
import type { Api } from '../context';

interface Callers {
  public: undefined;
  user: Caller;
  /** Of the team in the path's `:teamId`. */
  member: TeamCaller;
  lead: TeamCaller;
}

type Schema<Output> = v.GenericSchema<unknown, Output>;

export interface RouteSpec<
  Access extends keyof Callers = keyof Callers,
  Params = unknown,
  Query = unknown,
  Body = unknown,
  Reply = unknown,
> {
  method: HTTPMethods;
  url: string;
  summary: string;
  access: Access;
  params?: Schema<Params>;
  query?: Schema<Query>;
  /** JSON, or a Buffer when it is sent as application/octet-stream. */
  body?: Schema<Body>;
  /** Types the handler and describes the reply. Leave it out for bytes or a stream. */
  reply?: Schema<Reply>;
  /** In bytes, after inflating. */
  bodyLimit?: number;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    spec?: RouteSpec;
  }
}

interface Call<Access extends keyof Callers, Params, Query, Body> {
  caller: Callers[Access];
  params: Params;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

function parse<Output>(schema: Schema<Output> | undefined, input: unknown): Output {
  if (!schema) return input as Output;
  const parsed = v.safeParse(schema, input, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  throw new Refusal('malformed', `${v.getDotPath(issue) ?? 'request'}: ${issue.message}`.slice(0, 300));
}

async function admit(api: Api, access: keyof Callers, request: FastifyRequest) {
  if (access === 'public') return undefined;
  const caller = await authenticate(api, request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
  return access === 'user' ? caller : requireMember(caller, (request.params as { teamId?: string }).teamId, access);
}

/** Declares a route once, for its access check, its validation and the OpenAPI description. */
export function route<Access extends keyof Callers, Params, Query, Body, Reply>(
  api: Api,
  spec: RouteSpec<Access, Params, Query, Body, Reply>,
  handle: (call: Call<Access, Params, Query, Body>) => Promise<NoInfer<Reply>>,
): void {
  const callers = new WeakMap<FastifyRequest, Caller | undefined>();
  api.app.route({
    method: spec.method,
    url: spec.url,
    bodyLimit: spec.bodyLimit,
    config: { spec },
    // Before the body is read, so that a stranger's upload costs nothing.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      callers.set(request, await admit(api, spec.access, request));
    },
    handler: async (request, reply) =>
      handle({
        caller: callers.get(request) as Callers[Access],
        params: parse(spec.params, request.params),
        query: parse(spec.query, request.query),
        body: parse(spec.body, request.body),
        request,
        reply,
      }),
  });
}
