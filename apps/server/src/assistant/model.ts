import { SECOND } from '@ca/core/clock';
import { UserError } from '@ca/core/errors';
import OpenAI, { APIConnectionError, APIError } from 'openai';
import type { ChatCompletionChunk, ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import { dialectOf } from './dialects';

export interface ModelSettings {
  url: string;
  key?: string;
  name?: string;
  context?: number;
  vision?: boolean;
}

export interface ModelFacts {
  name: string;
  /** In tokens, for prompt and reply together. */
  context: number;
  vision: boolean;
  extras: object;
}

export type Output = { text: string } | { fractionRead: number } | { thinking: true } | { cutShort: true };

/** The provider would not answer, and the message is its reason. */
export class Blocked extends Error {}
export class Busy extends Error {}
export class PromptTooLong extends Error {}

/** Ollama's smallest default. It cuts a longer prompt without saying so. */
const ASSUMED_CONTEXT = 4096;
const ASKING_TIME = 10 * SECOND;

type Chunk = ChatCompletionChunk & { prompt_progress?: { total: number; processed: number } };

function translate(error: unknown): unknown {
  if (error instanceof APIConnectionError || error instanceof TypeError) {
    return new UserError('The language model is not answering. It may be starting; try again in a minute.');
  }
  if (!(error instanceof APIError)) return error;
  const { status, type, code, message } = error;
  if (/exceed_context_size|context.length|context size|maximum model length/i.test(`${type} ${code} ${message}`))
    return new PromptTooLong();
  if (status === 429) return new Busy();
  if (status === 503) return new UserError('The language model is still starting. Try again in a minute.');
  // The provider's own message may quote the key.
  if (status === 401) return new UserError('The language model refused this server’s key. Tell whoever runs it.');
  if (status === 404) return new UserError('The model that this server names is not installed. Tell whoever runs it.');
  if (status === 400 || status === 403) return new Blocked(message.replace(/^\d+ /, '').slice(0, 500));
  return new UserError('The language model failed. Try again.');
}

/** Any runtime with an OpenAI-style API: llama-server, Ollama or vLLM. */
export class Model {
  private readonly client: OpenAI;
  private readonly root: string;

  constructor(private readonly settings: ModelSettings) {
    this.root = settings.url.replace(/(\/v1)?\/?$/, '');
    // All given, so that no OPENAI_* variable is sent to this runtime or turns on logging of prompts.
    const quiet = { organization: null, project: null, logLevel: 'off', maxRetries: 0 } as const;
    this.client = new OpenAI({ ...quiet, baseURL: `${this.root}/v1`, apiKey: settings.key ?? 'none' });
  }

  /** Asked each time, since the operator can change the runtime's model while this server runs. */
  async facts(): Promise<ModelFacts> {
    const options = { timeout: ASKING_TIME };
    const { data: offered } = await this.client.models.list(options).catch((error) => Promise.reject(translate(error)));
    const name = this.settings.name ?? (offered.length === 1 ? offered[0]?.id : undefined);
    if (!name) throw new UserError('This server needs to be told which model to use. Ask for --model-name.');
    const get = (path: string) => this.client.get(this.root + path, options).catch(() => undefined);
    const listed = offered.find(({ id }) => id === name);
    const { context: reported, vision, extras } = await dialectOf(name, listed, get);
    return {
      name,
      context: Math.min(this.settings.context ?? reported ?? ASSUMED_CONTEXT, reported ?? Number.POSITIVE_INFINITY),
      vision: vision ?? this.settings.vision ?? false,
      extras,
    };
  }

  /** Resolves once the runtime has accepted the prompt. */
  async start(facts: ModelFacts, messages: ChatCompletionMessageParam[], maxTokens: number, signal: AbortSignal) {
    const body = {
      model: facts.name,
      messages,
      max_tokens: maxTokens,
      temperature: 0.2,
      stream: true,
      ...facts.extras,
    } as const;
    const chunks = await this.client.chat.completions
      .create(body, { signal })
      .catch((error) => Promise.reject(translate(error)));
    return outputsOf(chunks);
  }
}

/** Where a runtime puts the thoughts of a model that cannot be kept from thinking. */
const THOUGHTS = ['reasoning', 'reasoning_content'];

/** vLLM leaves them at the start of the text unless it was given a reasoning parser. */
function withoutThinking(written: string): string {
  return '<think>'.startsWith(written.trim()) ? '' : written.replace(/^\s*<think>.*?(?:<\/think>\s*|$)/s, '');
}

async function* outputsOf(chunks: AsyncIterable<Chunk>): AsyncGenerator<Output> {
  let refusal = '';
  let finish: string | undefined;
  let [written, shown] = ['', 0];
  try {
    for await (const { choices, prompt_progress: progress } of chunks) {
      if (progress) yield { fractionRead: progress.processed / progress.total };
      // The usage chunk has no choices, and the first delta has no content.
      const { delta, finish_reason: reason } = choices?.[0] ?? {};
      written += delta?.content ?? '';
      const answer = withoutThinking(written);
      if (answer.length > shown) yield { text: answer.slice(shown) };
      else if (shown === 0 && (delta?.content || THOUGHTS.some((field) => delta && field in delta)))
        yield { thinking: true };
      shown = answer.length;
      refusal += delta?.refusal ?? '';
      finish = reason ?? finish;
    }
  } catch (error) {
    throw translate(error);
  }
  if (refusal || finish === 'content_filter') throw new Blocked(refusal || 'The provider’s content filter blocked it.');
  if (!finish) throw new UserError('The language model stopped in the middle of its reply. Try again.');
  if (finish === 'length') yield { cutShort: true };
}
