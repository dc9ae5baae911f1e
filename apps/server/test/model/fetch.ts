import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import { basename, join } from 'node:path';
import { convertToGguf } from './gguf';

const FILES = ['config.json', 'tokenizer.json', 'tokenizer_config.json', 'model.safetensors'];
const CACHE = process.env.CA_PLANNER_MODEL_CACHE ?? join(homedir(), '.cache', 'ca-planner', 'models');

/** The path of a SmolLM2 model as GGUF. It is fetched from Hugging Face and converted the first time. */
export async function fetchModel(name) {
  const target = join(CACHE, `${basename(name)}.gguf`);
  if (existsSync(target)) return target;
  await mkdir(CACHE, { recursive: true });
  const folder = await mkdtemp(join(CACHE, 'download-'));
  try {
    for (const file of FILES) {
      const response = await fetch(`https://huggingface.co/${name}/resolve/main/${file}`);
      if (!response.ok) throw new Error(`Hugging Face answered ${response.status} for ${name}/${file}`);
      await writeFile(join(folder, file), response.body);
    }
    await convertToGguf(folder, join(folder, 'model.gguf'));
    await rename(join(folder, 'model.gguf'), target);
  } finally {
    await rm(folder, { recursive: true });
  }
  return target;
}
