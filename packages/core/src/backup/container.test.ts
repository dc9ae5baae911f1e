import fc from 'fast-check';
import { deflateSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { collect, opened, PASSPHRASE, sourceOf } from '../../test/parcels';
import { UserError } from '../errors';
import { concatBytes, importKey, seal, stretch, utf8 } from '../vault/sealing';
import { CHUNK_BYTES, checkContainer, openContainer, WrongPassphrase, writeContainer } from './container';
import { LIMITS } from './limits';

const HEADER = 59;
const write = (items) => collect(writeContainer(items, PASSPHRASE, 1));
const contents = (files = []) => ({ purpose: 'backup', madeAt: 1, files, body: { note: 'Well at Tarn is dry' } });
const json = (value) => ({ bytes: utf8(JSON.stringify(value)), compress: true });
const small = () => write([json(contents(['a', 'b'])), { bytes: utf8('first') }, { bytes: utf8('other') }]);

async function itemsOf(bytes) {
  const items = [];
  for await (const item of (await openContainer(sourceOf(bytes), PASSPHRASE)).items()) items.push(item);
  return items;
}

async function filesOf(bytes) {
  const files = {};
  for await (const [id, file] of (await opened(bytes)).readFiles()) files[id] = new TextDecoder().decode(file);
  return files;
}

test('items of any length come back, and no piece is much larger than a chunk', async () => {
  const items = [0, 1, CHUNK_BYTES, CHUNK_BYTES + 1, 2 * CHUNK_BYTES].flatMap((length) =>
    [true, false].map((compress) => ({ bytes: new Uint8Array(length).map((_, at) => at % 251), compress })),
  );
  for await (const piece of writeContainer(items, PASSPHRASE, 1)) expect(piece.length).toBeLessThan(CHUNK_BYTES + 100);
  const read = await itemsOf(await write(items));
  expect(read.map((bytes, at) => Buffer.compare(bytes, items[at].bytes))).toEqual(items.map(() => 0));
});

test('nothing in the file can be read without the passphrase', async () => {
  expect(Buffer.from(await small()).toString('latin1')).not.toMatch(/first|other|backup|Tarn/);
  await expect(opened(await small(), 'seven goats cross the road')).rejects.toThrow(WrongPassphrase);
});

test('a file cut at any length is called cut off, whatever the passphrase', async () => {
  const whole = await small();
  for (let length = 1; length < whole.length; length++) {
    await expect(opened(whole.slice(0, length), 'wrong')).rejects.toThrow('cut off');
  }
});

test('a changed byte is never blamed on the passphrase, and never gives other content', async () => {
  const whole = await small();
  for (let at = 0; at < whole.length; at++) {
    const changed = whole.map((byte, index) => (index === at ? byte ^ 1 : byte));
    const files = await filesOf(changed).catch((error) => error);
    if (files instanceof Error) expect(files.constructor).toBe(UserError);
    else expect([{}, { a: 'first' }, { b: 'other' }]).toContainEqual(files);
  }
});

test('chunks that swap places are refused', async () => {
  const whole = await small();
  const [chunk, end] = [5 + 28 + 5, whole.length - 8];
  const [a, b] = [whole.slice(end - 2 * chunk, end - chunk), whole.slice(end - chunk, end)];
  expect(await filesOf(whole)).toEqual({ a: 'first', b: 'other' });
  expect(await filesOf(concatBytes(whole.slice(0, end - 2 * chunk), b, a, whole.slice(end)))).toEqual({});
});

test('other files and newer formats are named as such', async () => {
  await expect(opened(new Uint8Array())).rejects.toThrow('empty');
  await expect(opened(utf8('name,role\nAmina,Mayor'))).rejects.toThrow('not a backup');
  await expect(opened((await small()).fill(2, 6, 7))).rejects.toThrow('newer version');
});

describe('limits', () => {
  test('a huge file is refused unread', async () => {
    await expect(checkContainer({ size: LIMITS.fileBytes + 1, read: undefined })).rejects.toThrow('the limit is');
  });

  test('a file cannot ask for endless stretching', async () => {
    const bytes = (await small()).fill(255, 7, 11);
    bytes.set(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice(0, 55))).slice(0, 4), 55);
    await expect(opened(bytes)).rejects.toThrow('damaged');
  });

  test('a chunk that inflates past its size is damage', async () => {
    const whole = await small();
    const key = await importKey(await stretch(PASSPHRASE, whole.slice(11, 27), 1));
    const withChunk = async (length) => {
      const chunk = await seal(key, 'chunk/0/2', deflateSync(new Uint8Array(length), { level: 1 }));
      const frame = Uint8Array.of(2, 0, chunk.length >> 16, chunk.length >> 8, chunk.length);
      return (await itemsOf(concatBytes(whole.slice(0, HEADER), frame, chunk, whole.slice(-8))))[0];
    };
    expect((await withChunk(CHUNK_BYTES)).length).toBe(CHUNK_BYTES);
    expect(await withChunk(20 * CHUNK_BYTES)).toBeNull();
  });

  test('an item past its limit is refused', async () => {
    const bytes = await write([json(contents(['a'])), { bytes: new Uint8Array(LIMITS.itemBytes + 1) }]);
    await expect(filesOf(bytes)).rejects.toThrow('more than 64 MB');
  });

  test('a small file of countless values is refused before they are built', async () => {
    const bytes = await write([{ bytes: utf8(`[${'{},'.repeat(LIMITS.values / 2)}{}]`), compress: true }]);
    await expect(opened(bytes)).rejects.toThrow('values');
  });

  test('deep nesting is refused, but brackets in text are only text', async () => {
    await expect(opened(await write([{ bytes: utf8('['.repeat(1e6)) }]))).rejects.toThrow('nested');
    const body = `\\"${'['.repeat(500)}`;
    expect((await opened(await write([json({ ...contents(), body })]))).body).toBe(body);
  });
});

test('any bytes give a result or a UserError', async () => {
  const whole = await small();
  const spliced = fc
    .tuple(fc.nat(whole.length), fc.nat(40), fc.uint8Array({ maxLength: 40 }))
    .map(([at, cut, added]) => concatBytes(whole.slice(0, at), added, whole.slice(at + cut)));
  const sealedJunk = fc.oneof(fc.jsonValue().map(json), fc.record({ bytes: fc.uint8Array() })).map((item) => [item]);
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), spliced, sealedJunk), async (input) => {
      const bytes = Array.isArray(input) ? await write(input) : input;
      await filesOf(bytes).catch((error) => expect(error).toBeInstanceOf(UserError));
    }),
    { seed: 8, numRuns: 600 },
  );
});
