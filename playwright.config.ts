import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM ?? which.sync('chromium', { nothrow: true }) ?? undefined },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'features', testDir: 'e2e/features' },
  ],
});
