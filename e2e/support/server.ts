import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Starts the built `ca-planner serve` on a free port, with an empty data folder unless given one. */
export async function startServer({ args = [], command = 'dist/ca-planner.js', data = undefined, port = 0 } = {}) {
  const folder = data ?? (await mkdtemp(join(tmpdir(), 'ca-planner-')));
  const child = spawn(process.execPath, [command, 'serve', '--port', String(port), '--data', folder, ...args], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  const printedAddress = await new Promise((resolve, reject) => {
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const printed = output.match(/is at (https?:\/\/\S+)\s/);
      if (printed) resolve(printed[1]);
    });
    exited.then(() => reject(new Error(`The server stopped: ${output}`)));
  });
  return {
    printedAddress,
    url: new URL(printedAddress).origin,
    data: folder,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      if (!data) await rm(folder, { recursive: true, force: true });
    },
  };
}
