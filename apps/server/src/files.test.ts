import { randomBytes } from 'node:crypto';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { downloadServerFile, listServerFiles } from '@ca/core/accounts/server-files';
import { expect, test } from 'vitest';
import { refusalOf, testServer } from '../test/server';

async function withFile(name, bytes) {
  const server = await testServer();
  const path = join(server.storage.data, 'maps', name);
  await writeFile(path, bytes);
  const dana = await server.signUp('Dana');
  const [file] = await listServerFiles(dana.connection, 'maps');
  return { server, dana, path, file, download: () => downloadServerFile(dana.connection, 'maps', file) };
}

test('a file arrives over a link that never carries 10 kB in one request', async () => {
  const bytes = randomBytes(100_000);
  const { dana, download } = await withFile('island.pmtiles', bytes);
  dana.link.fetch = async (...call) => {
    const response = await fetch(...call);
    if ((await response.clone().arrayBuffer()).byteLength >= 10_000) throw new TypeError('fetch failed');
    return response;
  };
  expect(bytes.equals(await download())).toBe(true);
});

test.each(['island.pmtiles', 'Île 100% (v2) #1?.pmtiles', 'a%20b.pdf', 'page.html'])(
  '%s arrives whole over a link that drops every other request',
  async (name) => {
    const bytes = Buffer.concat([Buffer.alloc(500_000), randomBytes(500_001)]);
    const { dana, file, download } = await withFile(name, bytes);
    let requests = 0;
    dana.link.fetch = (...call) => (requests++ % 2 ? fetch(...call) : Promise.reject(new TypeError('fetch failed')));
    expect(file).toMatchObject({ name, size: bytes.length });
    expect(bytes.equals(await download())).toBe(true);
  },
);

test('a file replaced during a download is not spliced', async () => {
  const { path, download } = await withFile('island.pmtiles', 'tiles');
  await utimes(path, 1, 1);
  await expect(download()).rejects.toThrow('has changed on the server');
});

test('only the shelves’ own files are served, and only to signed-in users', async () => {
  const { server, dana } = await withFile('island.pmtiles', 'tiles');
  await writeFile(join(server.storage.data, 'private.txt'), 'private');
  await writeFile(join(server.storage.data, 'maps', '.hidden'), 'private');
  await mkdir(join(server.storage.data, 'maps', 'folder'));
  expect(await listServerFiles(dana.connection, 'maps')).toHaveLength(1);
  expect(await listServerFiles(dana.connection, 'publications')).toEqual([]);
  for (const name of ['..%2Fprivate.txt', '.hidden', 'folder', 'missing']) {
    expect(await refusalOf(dana.connection.fetch(`/files/maps/${name}`))).toBe('not-found');
  }
  const pastTheEnd = { headers: { range: 'bytes=9-' } };
  expect(await refusalOf(dana.connection.fetch('/files/maps/island.pmtiles', pastTheEnd))).toBe('bad-range');
  for (const path of ['maps', 'maps/island.pmtiles'])
    expect((await fetch(`${server.url}/files/${path}`)).status).toBe(401);
});
