import { copyFile, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';
import { expo } from './expo.mjs';

const OUT = resolve('dist/web');

async function precompress() {
  const names = (await readdir(OUT, { recursive: true })).filter((name) => /\.(m?js|css|json|ttf|pbf)$/.test(name));
  const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 7 } };
  const compress = async (path) => {
    const bytes = await readFile(path);
    await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes, brotli));
    await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
  };
  await Promise.all(names.map((name) => compress(join(OUT, name))));
}

export async function buildWeb() {
  await rm(OUT, { recursive: true, force: true });
  expo(['export', '--platform', 'web', '--output-dir', OUT]);
  // MapLibre starts its worker from an address, so the bundler never sees it.
  await copyFile('node_modules/maplibre-gl/dist/maplibre-gl-worker.mjs', join(OUT, 'maplibre-gl-worker.mjs'));
  const { warnings } = await generateSW({
    globDirectory: OUT,
    globPatterns: ['**/*'],
    // The default skips any path with node_modules in it, which is where the fonts land.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 50e6,
    swDest: join(OUT, 'sw.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/health$/, /\.\w+$/],
    inlineWorkboxRuntime: true,
    // Development mode skips a slow minifier; its logs are off.
    mode: 'development',
    disableDevLogs: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The app would not load offline: ${warnings.join('; ')}`);
  await precompress();
}
