import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import { afterAll, expect, test } from 'vitest';
import config from '../playwright.config';
import { App } from './support/app';
import { startServer } from './support/server';

const scratch = mkdtempSync(join(tmpdir(), 'ca-planner-install-'));
afterAll(() => rmSync(scratch, { recursive: true, force: true }));

// The test runner's NODE_ENV would reach the build that an install from git runs.
const npm = (args, cwd) =>
  execFileSync('npm', args, {
    cwd,
    env: { ...process.env, NODE_ENV: undefined },
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

test.each([
  [
    'its tarball',
    () => join(scratch, npm(['pack', '--silent', '--pack-destination', scratch], '.').trim().split('\n').at(-1)),
  ],
  ['a git URL', () => `git+${pathToFileURL(process.cwd())}`],
])('installed in an empty folder from %s, it serves a working app', async (name, source) => {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(['install', '--loglevel=error', source()], folder);

  const server = await startServer({ command: join(folder, 'node_modules/.bin/ca-planner') });
  const browser = await chromium.launch(config.use.launchOptions);
  try {
    expect((await fetch(`${server.url}/health`)).status).toBe(200);
    const app = new App(await (await browser.newContext()).newPage());
    await app.onboard(server.url);
    await app.logEngagement({ Contacts: 'Nadia Orlu' });
    expect(await app.row('Nadia Orlu').innerText()).toContain('Planned');
  } finally {
    await browser.close();
    await server.stop();
  }
});
