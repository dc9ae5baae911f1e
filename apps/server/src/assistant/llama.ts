import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { MINUTE, SECOND } from '@ca/core/clock';
import { UserError } from '@ca/core/errors';
import type { FastifyBaseLogger } from 'fastify';
import getPort from 'get-port';

interface LlamaSettings {
  command: string;
  /** A GGUF file, or `owner/repository[:quantisation]`. */
  model: string;
  /** For each slot. */
  context: number;
  slots: number;
  log: FastifyBaseLogger;
}

const HUB_NAME = /^\w[\w.-]*\/[\w.-]+(?::\w+)?$/;
const LONGEST_PAUSE = MINUTE;

function modelArguments(model: string): string[] {
  if (existsSync(model)) return ['--model', resolve(model)];
  if (HUB_NAME.test(model) && !model.endsWith('.gguf')) return ['--hf-repo', model];
  throw new UserError(`There is no model file at ${model}, and that is not a Hugging Face name.`);
}

/** Runs llama-server on loopback under a key of its own, and starts it again whenever it stops. */
export async function superviseLlama({ command, model, context, slots, log }: LlamaSettings) {
  const host = '127.0.0.1';
  const port = await getPort({ host });
  const key = randomUUID();
  const name = basename(model, '.gguf');
  // Small batches, because progress is reported once a batch.
  const values = { host, port, alias: name, 'ctx-size': context * slots, parallel: slots, 'batch-size': 256 };
  const args = [
    ...modelArguments(model),
    ...Object.entries(values).flatMap(([flag, value]) => [`--${flag}`, String(value)]),
    ...['--no-slots', '--cache-ram', '0', '--reasoning-budget', '0'],
  ];
  // The key is not an argument, which other users of the machine could read. The flag that turns off the chat page
  // has changed its name, and an unknown flag is fatal where an unknown variable is not.
  const env = { ...process.env, LLAMA_API_KEY: key, LLAMA_ARG_UI: 'false', LLAMA_ARG_WEBUI: 'false' };
  let child: ChildProcess;
  let restart: NodeJS.Timeout | undefined;
  let pause = SECOND;
  let stopping = false;

  function launch() {
    const started = performance.now();
    child = spawn(command, args, { env, stdio: ['ignore', 'ignore', 'pipe'] });
    let output = '';
    let hasServed = false;
    child.stderr?.on('data', (more) => {
      hasServed ||= /\blistening\b|\bslot\b/.test(output + more);
      output = (output + more).slice(-1500);
    });
    child.on('error', () => {});
    child.on('close', (code, signal) => {
      if (stopping) return;
      if (performance.now() - started > LONGEST_PAUSE) pause = SECOND;
      // Once it has served a request, its output could quote a prompt.
      const reason = hasServed ? undefined : output;
      log.error({ code, signal, reason }, 'llama-server stopped and will be started again');
      restart = setTimeout(launch, pause);
      pause = Math.min(pause * 2, LONGEST_PAUSE);
    });
    return child;
  }

  const kill = () => child.kill('SIGKILL');
  async function stop() {
    stopping = true;
    clearTimeout(restart);
    process.off('exit', kill);
    if (kill()) await once(child, 'close');
  }

  try {
    await once(launch(), 'spawn');
  } catch (cause) {
    stopping = true;
    throw new UserError(`Could not start ${command}. Install llama.cpp, or give its path with --llama-server.`, {
      cause,
    });
  }
  process.on('exit', kill);
  return { url: `http://${host}:${port}`, key, name, stop };
}
