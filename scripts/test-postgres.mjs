// Starts a throwaway PostgreSQL and runs the server's tests against it. Arguments go to Vitest.
import { execFileSync, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import which from 'which';

const DEBIAN = '/usr/lib/postgresql';

function findPrograms() {
  const onPath = which.sync('initdb', { nothrow: true });
  if (onPath) return dirname(onPath);
  const [newest] = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  if (newest) return join(DEBIAN, newest, 'bin');
  console.error('PostgreSQL is not installed: put initdb on PATH, or on Debian run apt-get install postgresql.');
  process.exit(1);
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

const programs = findPrograms();
const folder = mkdtempSync(join(tmpdir(), 'ca-planner-postgres-'));
const data = join(folder, 'data');
const password = randomUUID();
writeFileSync(join(folder, 'password'), password);

// PostgreSQL refuses to run as root.
const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
if (owner) chownSync(folder, owner.uid, owner.gid);
const run = (program, ...args) =>
  execFileSync(join(programs, program), args, { ...owner, cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });

const port = await freePort();
const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
// Ctrl-C ends Vitest, and this script then goes on to clean up.
process.on('SIGINT', () => {});
try {
  run('initdb', '-D', data, '-U', 'test', '-E', 'UTF8', '--no-locale', '-A', 'scram-sha-256', '--pwfile', 'password');
  run('pg_ctl', 'start', '-D', data, '-l', 'log', '-o', settings);
  const env = { ...process.env, CA_PLANNER_TEST_POSTGRES: `postgres://test:${password}@127.0.0.1:${port}/postgres` };
  const filters = process.argv.length > 2 ? process.argv.slice(2) : ['apps/server/'];
  const vitest = ['node_modules/vitest/vitest.mjs', 'run', '--project', 'unit', '--project', 'postgres', ...filters];
  process.exitCode = spawnSync(process.execPath, vitest, { env, stdio: 'inherit' }).status ?? 1;
} finally {
  if (existsSync(join(data, 'postmaster.pid'))) run('pg_ctl', 'stop', '-D', data, '-m', 'immediate');
  rmSync(folder, { recursive: true, force: true });
}
