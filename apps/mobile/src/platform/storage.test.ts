import 'fake-indexeddb/auto';
import { createRequire } from 'node:module';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { openStorage as openSqlite } from './storage';
import { openStorage as openIndexedDb } from './storage.web';

vi.mock('expo-sqlite', () => createRequire(import.meta.url)('../../__mocks__/expo-sqlite.js'));

const bytes = (length, fill = 7) => new Uint8Array(length).fill(fill);
const batch = (values) => new Map(Object.entries(values));

describe.each([
  ['SQLite', openSqlite],
  ['IndexedDB', openIndexedDb],
])('%s', (_, open) => {
  let storage;
  beforeEach(async () => {
    storage = await open();
    await storage.clear();
  });

  test.each([1, 253, 254, 100_000])('writes, deletes, rewrites and reopens %i bytes', async (length) => {
    await storage.write(batch({ a: bytes(length) }));
    await storage.write(batch({ a: null }));
    expect(await storage.get('a')).toBeUndefined();
    await storage.write(batch({ a: bytes(length, 0) }));
    expect(await (await open()).get('a')).toEqual(bytes(length, 0));
  });

  test('lists by prefix, in order', async () => {
    await storage.write(batch({ 'page/2': bytes(2), 'page/1': bytes(1), pages: bytes(3), 'file/%': bytes(4) }));
    expect(await storage.entries('page/')).toEqual([
      ['page/1', bytes(1)],
      ['page/2', bytes(2)],
    ]);
    expect(await storage.keys('')).toEqual(['file/%', 'page/1', 'page/2', 'pages']);
  });

  test('a batch that fails halfway changes nothing', async () => {
    await storage.write(batch({ a: bytes(1), b: bytes(1) }));
    await expect(storage.write(batch({ a: bytes(2), b: null, c: () => 'cannot be stored' }))).rejects.toThrow();
    expect(await storage.entries('')).toEqual([
      ['a', bytes(1)],
      ['b', bytes(1)],
    ]);
  });

  test('batches started together apply in order', async () => {
    await Promise.all([1, 2, 3].map((n) => storage.write(batch({ a: bytes(n), b: bytes(n) }))));
    expect(await storage.entries('')).toEqual([
      ['a', bytes(3)],
      ['b', bytes(3)],
    ]);
  });
});
