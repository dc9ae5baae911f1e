import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

/** Runs Expo's command line with no network or telemetry. It prints to standard error, since `npm pack` owns the other. */
export function expo(args, { cwd = 'apps/mobile', env = {} } = {}) {
  execFileSync(process.execPath, [createRequire(import.meta.url).resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', NODE_ENV: 'production', ...env },
    stdio: ['ignore', 2, 2],
  });
}
