// The entry point of the process that `offload` starts. It does one job and is then killed.
import { assembleReply } from '@ca/core/assistant/assemble';
import { selectSources } from '@ca/core/assistant/select';
import { UserError } from '@ca/core/errors';
import { readFile } from './read';

const jobs = { readFile, selectSources, assembleReply };

export type Jobs = typeof jobs;
export type WorkerMessage = { status: string } | { result: unknown } | { failure: string | null };

const send = (message: WorkerMessage) => process.send?.(message);

process.once('message', async ({ job, input }: { job: keyof Jobs; input: never }) => {
  try {
    send({ result: await jobs[job](input, (status) => send({ status })) });
  } catch (error) {
    send({ failure: error instanceof UserError ? error.message : null });
  }
});
process.on('disconnect', () => process.exit());
