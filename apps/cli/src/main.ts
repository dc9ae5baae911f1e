import { UserError } from '@ca/core/errors';
import { Command } from 'commander';
import { version } from '../../../package.json';
import { addAdmin } from './admin';
import { addConvert } from './convert';
import { addDoctrine } from './doctrine';
import { addScore } from './score';
import { addServe } from './serve';

const program = new Command('ca-planner')
  .description('The Civil Affairs planner’s server and file tools')
  .version(version);

// Each command imports its heavy modules when it runs, so the others start quickly.
for (const add of [addServe, addAdmin, addConvert, addScore, addDoctrine]) add(program);

// A reader such as `head` may close the pipe early.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') throw error;
  process.exit();
});

try {
  await program.parseAsync();
} catch (error) {
  // Node's own messages for a missing file or a busy port name the cause well enough.
  if (!(error instanceof UserError || (error instanceof Error && 'syscall' in error))) throw error;
  // A message may quote a file, whose control characters a terminal would obey.
  program.error(`ca-planner: ${error.message.replace(/(?!\n)\p{Cc}/gu, ' ')}`);
}
