import { fileURLToPath } from 'node:url';
import type { Command } from 'commander';

export function addServe(program: Command): void {
  program
    .command('serve')
    .description('serve the web app')
    .option('--host <host>', 'address to listen on', '127.0.0.1')
    .option('--port <port>', 'port to listen on', Number, 4857)
    .option('--data <dir>', 'where the server keeps its data')
    .action(async ({ host, port }: { host: string; port: number }) => {
      const { startServer } = await import('@ca/server/server');
      const webRoot = fileURLToPath(new URL('web', import.meta.url));
      console.log(`CA Planner is at ${await startServer({ host, port, webRoot })}`);
    });
}
