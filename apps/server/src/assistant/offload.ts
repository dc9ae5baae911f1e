import { fork } from 'node:child_process';
import { MINUTE } from '@ca/core/clock';
import { UserError } from '@ca/core/errors';
import type { Report } from './read';
import type { Jobs, WorkerMessage } from './worker';

// Built, this module and worker.js lie side by side in dist/. Tests run the source.
const FROM_SOURCE = import.meta.url.endsWith('.ts');
const WORKER = new URL(FROM_SOURCE ? 'worker.ts' : 'worker.js', import.meta.url);
const NODE_OPTIONS = ['--max-old-space-size=1024', ...(FROM_SOURCE ? ['--import', 'tsx'] : [])];

const TIME_LIMIT = 10 * MINUTE;

/** Runs a job in a process of its own, where a hostile file can neither stall sync nor take the server down. */
export function offload<Job extends keyof Jobs>(
  job: Job,
  input: Parameters<Jobs[Job]>[0],
  signal: AbortSignal,
  report?: Report,
): Promise<Awaited<ReturnType<Jobs[Job]>>> {
  signal.throwIfAborted();
  const worker = fork(WORKER, {
    execArgv: NODE_OPTIONS,
    serialization: 'advanced',
    // It gets none of the server's secrets, and what its parsers print about a file goes nowhere.
    env: {},
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    timeout: TIME_LIMIT,
    killSignal: 'SIGKILL',
    signal,
  });
  const outcome = new Promise<Awaited<ReturnType<Jobs[Job]>>>((resolve, reject) => {
    const fail = (message?: string | null) => reject(new UserError(message ?? 'It is damaged or too complex to read.'));
    worker.on('message', (message: WorkerMessage) => {
      if ('status' in message) report?.(message.status);
      else if ('result' in message) resolve(message.result as never);
      else fail(message.failure);
    });
    worker.on('error', reject).on('exit', () => fail());
    worker.send({ job, input });
  });
  return outcome.finally(() => worker.kill('SIGKILL'));
}
