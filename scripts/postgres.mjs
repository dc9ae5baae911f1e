import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import getPort from 'get-port';
import which from 'which';

const DEBIAN = '/usr/lib/postgresql';

function findPrograms() {
  const onPath = which.sync('initdb', { nothrow: true });
  if (onPath) return dirname(onPath);
  const [newest] = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  if (newest) return join(DEBIAN, newest, 'bin');
  throw new Error('PostgreSQL is not installed: put initdb on PATH, or on Debian run apt-get install postgresql.');
}

/** Starts a throwaway PostgreSQL on loopback, with its default durability. It is removed when this process exits. */
export async function startPostgres() {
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

  function stop() {
    if (existsSync(join(data, 'postmaster.pid'))) run('pg_ctl', 'stop', '-D', data, '-m', 'immediate');
    rmSync(folder, { recursive: true, force: true });
  }
  process.once('exit', stop);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

  const port = await getPort({ host: '127.0.0.1' });
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
  run('initdb', '-D', data, '-U', 'test', '-E', 'UTF8', '--no-locale', '-A', 'scram-sha-256', '--pwfile', 'password');
  run('pg_ctl', 'start', '-D', data, '-l', 'log', '-o', settings);
  return { url: `postgres://test:${password}@127.0.0.1:${port}/postgres`, stop };
}
