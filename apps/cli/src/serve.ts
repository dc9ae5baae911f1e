import { fileURLToPath } from 'node:url';
import { addressWithCode } from '@ca/core/accounts/address';
import { assistantFlags } from '@ca/server/assistant/options';
import { type Command, Option } from 'commander';
import { dataOption, storageFrom } from './storage-options';

export function addServe(program: Command): void {
  const command = program
    .command('serve')
    .description('serve the web app')
    .option('--port <port>', 'port to listen on', Number, 4857)
    .addOption(dataOption())
    .action(async (flags) => {
      const { startServer } = await import('@ca/server/server');
      const webRoot = fileURLToPath(new URL('web', import.meta.url));
      const server = await startServer({
        host: '127.0.0.1',
        port: flags.port,
        webRoot,
        ...storageFrom(flags),
        assistant: flags,
      });
      console.log(`CA Planner is at ${addressWithCode(server.url, server.enrolmentCode)}`);
    });
  for (const { flags, description, env } of assistantFlags) {
    const option = new Option(flags, description);
    command.addOption(env ? option.env(env) : option);
  }
}
