import * as v from 'valibot';
import type { Connection } from '../accounts/connection';
import { readJson } from '../accounts/http';
import { isRefusal, Refusal, Unreachable } from '../accounts/refusals';
import { MINUTE, SECOND } from '../clock';
import { UserError } from '../errors';
import type { Bytes } from '../vault/ports';
import {
  type Attachment,
  BUSY,
  LIMITS,
  type Provider,
  provider,
  type Question,
  type ReplyEvent,
  replyEvent,
  TIMED_OUT,
  uploadState,
} from './protocol';

export type Progress =
  | Extract<ReplyEvent, { type: 'status' | 'sources' | 'text' | 'note' }>
  | { type: 'uploading'; name: string; fraction: number };

export interface Asking {
  signal: AbortSignal;
  readFile(id: string): Promise<Bytes | undefined>;
  onProgress(progress: Progress): void;
}

export interface AssistantClient {
  /** Which model answers, and where. */
  provider(): Promise<Provider>;
  /** Resolves when the reply is complete. A failure is a `UserError` worded for the screen. */
  ask(question: Question, asking: Asking): Promise<void>;
}

const WAITS = { reply: 60 * SECOND, piece: 5 * MINUTE, retry: 10 * SECOND };
/** Times that the files are sent to a server that says it lacks them. */
const MOST_UPLOADS = 3;

async function* eventsOf(response: Response): AsyncGenerator<ReplyEvent> {
  const reader = (response.body as ReadableStream<Uint8Array>).getReader();
  const decoder = new TextDecoder();
  let unfinished = '';
  try {
    for (let read = await reader.read(); !read.done; read = await reader.read()) {
      const lines = (unfinished + decoder.decode(read.value, { stream: true })).split('\n');
      unfinished = lines.pop() ?? '';
      for (const line of lines) yield v.parse(replyEvent, JSON.parse(line));
    }
  } catch (cause) {
    throw new Unreachable(cause);
  }
}

/** Runs `work`, and gives up once it has gone `limit` without calling `alive`. */
function unlessSilent<Result>(
  limit: number,
  outer: AbortSignal,
  work: (signal: AbortSignal, alive: () => void) => Promise<Result>,
): Promise<Result> {
  const inner = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stop = () => {};
  return new Promise<Result>((resolve, reject) => {
    stop = () => reject(new UserError('Stopped.'));
    if (outer.aborted) return stop();
    outer.addEventListener('abort', stop);
    const alive = () => {
      clearTimeout(timer);
      if (!inner.signal.aborted) timer = setTimeout(() => reject(new UserError(TIMED_OUT)), limit);
    };
    alive();
    work(inner.signal, alive).then(resolve, reject);
  }).finally(() => {
    clearTimeout(timer);
    outer.removeEventListener('abort', stop);
    inner.abort();
  });
}

export class HttpAssistantClient implements AssistantClient {
  constructor(
    private readonly connection: Connection,
    private readonly waits = WAITS,
  ) {}

  provider(): Promise<Provider> {
    return this.connection.call('GET', '/assistant', provider);
  }

  async ask(question: Question, asking: Asking): Promise<void> {
    try {
      await this.attempt(question, asking);
    } catch (error) {
      if (!isRefusal(error, 'rate-limited')) throw error;
      asking.onProgress({ type: 'status', text: 'The assistant is busy. Trying again in 10 seconds' });
      await unlessSilent(MINUTE, asking.signal, () => new Promise((resolve) => setTimeout(resolve, this.waits.retry)));
      await this.attempt(question, asking);
    }
  }

  private async attempt(question: Question, asking: Asking, uploads = 1): Promise<void> {
    try {
      for (const file of question.files) await this.upload(file, asking);
      await this.receive(question, asking);
    } catch (error) {
      if (!isRefusal(error, 'attachment-missing') || uploads === MOST_UPLOADS) throw error;
      await this.attempt(question, asking, uploads + 1);
    }
  }

  /** Sends only what the server lacks, so a retry or a follow-up does not start again. */
  private async upload({ id, name, sizeBytes }: Attachment, { signal: stop, readFile, onProgress }: Asking) {
    const put = (offset: number, body?: Bytes) =>
      unlessSilent(body ? this.waits.piece : this.waits.reply, stop, async (signal) => {
        const path = `/assistant/files/${id}?size=${sizeBytes}&offset=${offset}`;
        const headers = body && { 'content-type': 'application/octet-stream' };
        const response = await this.connection.fetch(path, { method: 'PUT', headers, body, signal });
        return (await readJson(response, uploadState)).received;
      });
    let offset = await put(0);
    if (offset === sizeBytes) return;
    const bytes = await readFile(id);
    if (bytes?.length !== sizeBytes) throw new UserError(`${name} is no longer on this device. Attach it again.`);
    while (offset < sizeBytes) {
      onProgress({ type: 'uploading', name, fraction: offset / sizeBytes });
      const received = await put(offset, bytes.slice(offset, offset + LIMITS.uploadPiece));
      if (received <= offset) throw new Refusal('attachment-missing');
      offset = received;
    }
  }

  private receive(question: Question, { signal: stop, onProgress }: Asking): Promise<void> {
    onProgress({ type: 'status', text: 'Waiting for the reply' });
    return unlessSilent(this.waits.reply, stop, async (signal, alive) => {
      const request = { headers: { 'content-type': 'application/json' }, body: JSON.stringify(question), signal };
      for await (const event of eventsOf(await this.connection.fetch('/assistant', { method: 'POST', ...request }))) {
        alive();
        if (event.type === 'done' || signal.aborted) return;
        if (event.type === 'busy') throw new Refusal('rate-limited', BUSY);
        if (event.type === 'failed') throw new UserError(event.message);
        if (event.type === 'blocked') throw new UserError(`The model would not answer: ${event.blockedReason}`);
        onProgress(event);
      }
      throw new Unreachable();
    });
  }
}
