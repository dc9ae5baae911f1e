import { chmod, readdir, readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

/** geographiclib-mgrs assigns to constants, in branches that the app never takes, and esbuild refuses that. */
const looseConstants = {
  name: 'loose-constants',
  setup(bundler) {
    bundler.onLoad({ filter: /geographiclib-mgrs.src./ }, async ({ path }) => ({
      contents: (await readFile(path, 'utf8')).replace(/\bconst (p1|latsign)\b/g, 'let $1'),
    }));
  },
};

export async function buildCommand() {
  const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));
  for (const name of await readdir('dist')) if (name.endsWith('.js')) await rm(`dist/${name}`);
  await build({
    entryPoints: { 'ca-planner': 'apps/cli/src/main.ts', worker: 'apps/server/src/assistant/worker.ts' },
    outdir: 'dist',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // The root's dependencies are those with binaries or data files, which cannot be bundled.
    external: Object.keys(dependencies),
    // Bundled CommonJS packages call require.
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    plugins: [looseConstants],
    logLevel: 'warning',
  });
  await chmod('dist/ca-planner.js', 0o755);
}
