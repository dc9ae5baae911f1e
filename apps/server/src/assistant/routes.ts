import { PassThrough } from 'node:stream';
import { Refusal } from '@ca/core/accounts/refusals';
import { BUSY, LIMITS, provider, question, type ReplyEvent, uploadState } from '@ca/core/assistant/protocol';
import { MINUTE } from '@ca/core/clock';
import { UserError } from '@ca/core/errors';
import { id } from '@ca/core/records/fields';
import type { FastifyBaseLogger } from 'fastify';
import * as v from 'valibot';
import type { Api } from '../context';
import { spend } from '../http/limit';
import { route } from '../http/route';
import { answer, type Call, type Services } from './answer';
import { Blocked, Busy } from './model';
import type { AssistantOptions } from './options';
import { Queue } from './queue';
import { openRuntime } from './runtime';
import { Uploads } from './uploads';

const PER_USER = { max: 40, window: 10 * MINUTE };
const AT_ONCE_PER_USER = 2;
const MOST_WAITING = 8;
const FILES_READ_AT_ONCE = 2;
const LONGEST_ANSWER = 20 * MINUTE;

const byteCount = (least: number) =>
  v.pipe(v.string(), v.digits(), v.toNumber(), v.minValue(least), v.maxValue(LIMITS.fileBytes, 'at most 20 MB'));

function lastEvent(error: unknown, log: FastifyBaseLogger): ReplyEvent {
  if (error instanceof Blocked) return { type: 'blocked', blockedReason: error.message };
  if (error instanceof Busy) return { type: 'busy' };
  if (error instanceof UserError) return { type: 'failed', message: error.message };
  if ((error as Error).name !== 'AbortError') log.error({ err: error }, 'assistant failed');
  return { type: 'failed', message: 'The server could not finish the reply. Try again.' };
}

function registerUploads(api: Api, uploads: Uploads): void {
  const spec = {
    method: 'PUT',
    url: '/assistant/files/:id',
    summary: 'Add a piece to an attachment. An empty piece asks how much has arrived',
    access: 'user',
    params: v.object({ id }),
    query: v.object({ size: byteCount(1), offset: byteCount(0) }),
    body: v.optional(v.instance(Buffer), () => Buffer.alloc(0)),
    reply: uploadState,
    bodyLimit: LIMITS.uploadPiece,
  } as const;
  route(api, spec, async ({ caller, params, query, body }) => ({
    received: uploads.append(caller.userId, params.id, query, body),
  }));
}

function registerQuestions(api: Api, uploads: Uploads, services: Services, slots: number): void {
  /** The user of each answer under way, by its means of stopping. */
  const underWay = new Map<AbortController, string>();
  api.app.addHook('preClose', async () => {
    for (const stop of underWay.keys()) stop.abort();
  });

  function admit(userId: string): AbortController {
    const own = [...underWay.values()].filter((other) => other === userId);
    if (own.length >= AT_ONCE_PER_USER || underWay.size >= slots + MOST_WAITING) {
      throw new Refusal('rate-limited', BUSY, 10);
    }
    const stop = new AbortController();
    underWay.set(stop, userId);
    return stop;
  }

  const summary = 'Ask the assistant. The reply streams as one JSON event a line';
  const spec = { method: 'POST', url: '/assistant', summary, access: 'user', body: question } as const;
  route(api, { ...spec, bodyLimit: LIMITS.requestBytes }, async ({ caller: { userId }, body, request, reply }) => {
    const files: Call['uploads'] = body.files.map((file) => [file, uploads.whole(userId, file)]);
    await spend(api, { key: `assistant:${userId}`, ...PER_USER });
    const stop = admit(userId);
    const deadline = setTimeout(() => stop.abort(), LONGEST_ANSWER);
    const events = new PassThrough();
    // Fastify destroys the stream when the caller hangs up.
    events.on('close', () => {
      clearTimeout(deadline);
      underWay.delete(stop);
      stop.abort();
    });
    const emit = (event: ReplyEvent) => events.writable && events.write(`${JSON.stringify(event)}\n`);
    void answer({ question: body, uploads: files, signal: stop.signal, emit }, services)
      .then(
        () => emit({ type: 'done' }),
        (error) => emit(lastEvent(error, request.log)),
      )
      .finally(() => events.end());
    // Compression, here or in a proxy, would hold the words back.
    request.headers['x-no-compression'] = 'true';
    return reply.type('application/x-ndjson').header('x-accel-buffering', 'no').send(events);
  });
}

export async function registerAssistant(api: Api, options: AssistantOptions): Promise<void> {
  const { model, slots, ...runtime } = await openRuntime(api.app, options);
  const uploads = new Uploads();
  api.app.addHook('onClose', async () => uploads.clear());

  const summary = 'Which model answers, and where it runs';
  route(
    api,
    { method: 'GET', url: '/assistant', summary, access: 'user', reply: provider },
    async () => runtime.provider,
  );
  registerUploads(api, uploads);
  registerQuestions(api, uploads, { model, readers: new Queue(FILES_READ_AT_ONCE), writers: new Queue(slots) }, slots);
}
