/** As typed on the command line. */
export interface AssistantOptions {
  model?: string;
  modelUrl?: string;
  modelName?: string;
  modelContext?: string;
  modelSlots?: string;
  modelVision?: boolean;
  llamaServer?: string;
}

/** Options of `ca-planner serve`. Each reaches `AssistantOptions` under its name in camel case. */
export const assistantFlags: { flags: string; description: string; env?: string }[] = [
  {
    flags: '--model <file-or-hub-name>',
    description: 'run this GGUF file, or Hugging Face repository[:quantisation], with llama-server',
    env: 'CA_PLANNER_MODEL',
  },
  {
    flags: '--model-url <url>',
    description: 'use a running Ollama, vLLM or llama-server; its key goes in CA_PLANNER_MODEL_KEY',
    env: 'CA_PLANNER_MODEL_URL',
  },
  {
    flags: '--model-name <name>',
    description: 'which model, when --model-url offers several',
    env: 'CA_PLANNER_MODEL_NAME',
  },
  { flags: '--model-context <tokens>', description: 'the model’s context', env: 'CA_PLANNER_MODEL_CONTEXT' },
  {
    flags: '--model-slots <count>',
    description: 'replies written at once (default: 1)',
    env: 'CA_PLANNER_MODEL_SLOTS',
  },
  { flags: '--model-vision', description: 'the model can see pictures (llama-server says so itself)' },
  { flags: '--llama-server <path>', description: 'llama-server, if it is not on PATH', env: 'CA_PLANNER_LLAMA_SERVER' },
];
