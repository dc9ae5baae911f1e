// Runs the server's tests against a throwaway PostgreSQL. Arguments go to Vitest.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { startPostgres } from './postgres.mjs';

const serverTests = readdirSync('apps/server/src', { recursive: true })
  .filter((file) => file.endsWith('.test.ts'))
  .map((file) => `apps/server/src/${file}`);

const env = { ...process.env, CA_PLANNER_TEST_POSTGRES: (await startPostgres()).url };
const filters = process.argv.length > 2 ? process.argv.slice(2) : serverTests;
const vitest = ['node_modules/vitest/vitest.mjs', 'run', '--project', 'unit', '--project', 'postgres', ...filters];
process.exitCode = spawnSync(process.execPath, vitest, { env, stdio: 'inherit' }).status ?? 1;
