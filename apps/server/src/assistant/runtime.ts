import { isLoopback } from '@ca/core/accounts/address';
import type { Provider } from '@ca/core/assistant/protocol';
import { UserError } from '@ca/core/errors';
import type { FastifyInstance } from 'fastify';
import { superviseLlama } from './llama';
import { Model } from './model';
import type { AssistantOptions } from './options';

export interface Runtime {
  /** Absent when none is configured. */
  model?: Model;
  /** What the user is asked to consent to. */
  provider: Provider;
  slots: number;
}

const LLAMA_CONTEXT = 8192;

function wholeNumber(flag: string, typed: string | undefined, least: number): number | undefined {
  if (typed === undefined) return undefined;
  if (/^\d+$/.test(typed) && Number(typed) >= least) return Number(typed);
  throw new UserError(`${flag} takes a whole number, at least ${least}.`);
}

export async function openRuntime(app: FastifyInstance, options: AssistantOptions): Promise<Runtime> {
  const { model, modelUrl: url, modelName: name, modelVision: vision, llamaServer: command = 'llama-server' } = options;
  const context = wholeNumber('--model-context', options.modelContext, 1024);
  const slots = wholeNumber('--model-slots', options.modelSlots, 1) ?? 1;
  if (model && url) throw new UserError('Give --model or --model-url, not both.');

  if (model) {
    const llama = await superviseLlama({ command, model, context: context ?? LLAMA_CONTEXT, slots, log: app.log });
    app.addHook('onClose', llama.stop);
    return { model: new Model(llama), provider: { model: llama.name, host: null }, slots };
  }
  if (!url) return { provider: { model: null, host: null }, slots };
  if (!/^https?:\/\//.test(url) || !URL.canParse(url)) {
    throw new UserError('--model-url takes an address such as http://127.0.0.1:11434.');
  }
  const { hostname } = new URL(url);
  return {
    model: new Model({ url, key: process.env.CA_PLANNER_MODEL_KEY, name, context, vision }),
    provider: { model: name ?? 'a language model', host: isLoopback(hostname) ? null : hostname },
    slots,
  };
}
