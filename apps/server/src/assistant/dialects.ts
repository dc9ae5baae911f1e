import * as v from 'valibot';

/** What a runtime says of itself, and takes, beyond the OpenAI API. */
export interface Dialect {
  context?: number;
  vision?: boolean;
  /** For the body of a request. Other providers refuse fields that they do not know. */
  extras: object;
}

/** Thinking would use up the reply's tokens and the user's patience before a word was shown. */
const NO_THINKING = { chat_template_kwargs: { enable_thinking: false } };

const vllmModel = v.object({ max_model_len: v.number() });
const llamaProps = v.object({
  default_generation_settings: v.object({ n_ctx: v.number() }),
  modalities: v.optional(v.object({ vision: v.boolean() })),
});
const ollamaLoaded = v.object({
  models: v.array(v.object({ name: v.string(), context_length: v.optional(v.number()) })),
});

/** `listed` is the model's entry in `/v1/models`. `get` resolves to nothing for a page that the runtime lacks. */
export async function dialectOf(
  name: string,
  listed: unknown,
  get: (path: string) => Promise<unknown>,
): Promise<Dialect> {
  if (v.is(vllmModel, listed)) return { context: listed.max_model_len, extras: NO_THINKING };

  // Serving several models, llama-server reports a context of 0 unless one is named.
  const props = await get(`/props?model=${encodeURIComponent(name)}`);
  if (v.is(llamaProps, props)) {
    // Reading a long prompt can take a CPU minutes. Its progress keeps the app from timing out.
    const extras = { ...NO_THINKING, return_progress: true };
    return { context: props.default_generation_settings.n_ctx || undefined, vision: props.modalities?.vision, extras };
  }

  // Ollama tells the context only of a model that it has loaded.
  const loaded = await get('/api/ps');
  if (!v.is(ollamaLoaded, loaded)) return { extras: {} };
  const model = loaded.models.find((each) => [name, `${name}:latest`].includes(each.name));
  return { context: model?.context_length || undefined, extras: { reasoning_effort: 'none' } };
}
