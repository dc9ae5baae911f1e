import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;

/** A file named `*.<suite>.test.ts` belongs to `npm run test:<suite>`. The app's `.test.tsx` files run under jest. */
const SUITES = ['corpus', 'native', 'package', 'postgres', 'model', 'crash'];

const project = (name, include, exclude, timeout) => ({
  test: {
    name,
    include: [include],
    exclude: ['**/node_modules/**', 'dist/**', ...exclude],
    testTimeout: timeout,
    hookTimeout: timeout,
  },
});

export default defineConfig({
  test: {
    projects: [
      project('unit', '**/*.test.ts', [`**/*.{${SUITES}}.test.ts`], 2 * MINUTE),
      ...SUITES.map((suite) => project(suite, `**/*.${suite}.test.ts`, [], 20 * MINUTE)),
    ],
  },
});
