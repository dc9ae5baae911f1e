import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { beforeAll, expect, test } from 'vitest';
import { CASES } from '../../test/oversized';
import { MINUTE } from '../clock';

const PATIENCE = 5 * MINUTE;
let run;

beforeAll(() => {
  const script = fileURLToPath(new URL('../../test/oversized.ts', import.meta.url));
  const options = ['--max-old-space-size=400', '--import', 'tsx'];
  run = spawnSync(process.execPath, [...options, script], {
    encoding: 'utf8',
    timeout: PATIENCE,
    killSignal: 'SIGKILL',
  });
}, PATIENCE + MINUTE);

test.each(Object.keys(CASES))('%s is dealt with in 400 MB of heap', (name) => {
  const said = new Map(
    run.stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  );
  expect(said.get(name) ?? `Stopped by ${run.signal}: ${run.stderr}`).toContain(CASES[name][1]);
});
