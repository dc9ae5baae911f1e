import { LIMITS } from '@ca/core/assistant/protocol';
import { expect, test } from 'vitest';
import { assistantOf, pdfOf, photoOf, scanOf } from '../../test/assistant';
import { testServer } from '../../test/server';

const PUMP = 'The east pump station has been dry since 30 December. About 3,400 people draw water from the river.';

async function setUp() {
  const server = await testServer();
  const user = await server.signUp('Dana');
  return { server, user, ...assistantOf(user) };
}

test('only a signed-in user may ask or upload', async () => {
  const { url } = await testServer();
  for (const [method, path] of [
    ['GET', ''],
    ['POST', ''],
    ['PUT', '/files/a?size=1&offset=0'],
  ]) {
    expect((await fetch(`${url}/assistant${path}`, { method })).status).toBe(401);
  }
});

test('with no model, a report is laid out from the records and the most relevant sentences', async () => {
  const { user, ask } = await setUp();
  const cell = { pmesii: 'infrastructure', ascope: 'structures' };
  await user.store.transact((tx) =>
    tx.create('finding', { ...cell, text: 'The *clinic* [7] has no fuel', asOf: '2027-01-05' }),
  );
  const filler = Array.from({ length: 12 }, (_, n) => `Stall ${n} in the central market sells onions and cloth.`).join(
    ' ',
  );
  const files = { 'survey.pdf': await pdfOf([`${filler}`, `${PUMP} ${filler}`]) };
  const reply = await ask({ action: 'report', text: 'Draft a report on water', cells: [cell], files });
  expect(reply.model).toBeNull();
  expect(reply.text).toContain('- Infrastructure × Structures: The \\*clinic\\* (7) has no fuel [1]');
  expect(reply.text).toContain('- About 3,400 people draw water from the river. [2]');
  expect(reply.text).not.toContain('onions');
  expect(reply.sources.map(({ kind, page }) => [kind, page])).toEqual([
    ['finding', undefined],
    ['page', 2],
  ]);
  expect(reply.notes.join()).toContain('page 2 of 2. The rest was left out');
});

test('with no model, a question gets the matching passages, or is told that there are none', async () => {
  const { ask } = await setUp();
  const passages = [{ id: 'p.1', pub: 'FM 9-9', para: '1-1', heading: '', text: 'Wells are surveyed first.' }];
  expect((await ask({ action: 'doctrine', text: 'Wells?', passages })).text).toContain(
    '> Wells are surveyed first. [1]',
  );
  await expect(ask({ text: 'Hello' })).rejects.toThrow('Nothing in your library matches');
});

test.each([
  ['scan.pdf', scanOf],
  ['photo.jpg', photoOf],
])('%s is read by OCR', async (name, make) => {
  const reply = await (await setUp()).ask({ action: 'report', files: { [name]: await make(PUMP) } });
  expect(reply.text).toContain('3,400 people draw water');
  expect(reply.notes.join()).toContain('OCR');
});

test.each([
  ['locked.pdf', () => pdfOf([PUMP], { password: 'secret' }), 'locked.pdf: This PDF is encrypted'],
  ['broken.pdf', () => Buffer.from('%PDF-1.7 and no more'), 'broken.pdf: This PDF is damaged'],
  ['blank.pdf', () => pdfOf(['']), 'blank.pdf: No text could be made out'],
  ['broken.jpg', () => Buffer.from('no picture'), 'broken.jpg: This is not a whole JPEG'],
  ['wall.jpg', () => photoOf(''), 'no model that can see'],
])('%s gets a message that names the cause', async (name, make, message) => {
  const { ask } = await setUp();
  await expect(ask({ action: 'report', files: { [name]: await make() } })).rejects.toThrow(message);
});

test('an upload resumes after a lost link, goes once, and goes again to a node that lacks it', async () => {
  const { server, user, post, replyTo, ask } = await setUp();
  const pdf = await pdfOf([PUMP], { padding: 3 * LIMITS.uploadPiece });
  let sent = 0;
  let cut = true;
  let node = server.url;
  user.link.fetch = async (url, request) => {
    if (request.method === 'PUT' && request.body) {
      if (cut && sent > 0) throw new TypeError('no link');
      sent += request.body.length;
    }
    return fetch(url.replace(server.url, node), request);
  };
  const threadId = await post({ action: 'report', files: { 'survey.pdf': pdf } });
  await expect(replyTo(threadId)).rejects.toThrow('cannot be reached');
  cut = false;
  await replyTo(threadId);
  expect((await ask({ threadId, text: 'And the river?' })).text).toContain('3,400');
  expect(sent).toBe(pdf.length);

  node = (await testServer({ storage: server.storage, clock: server.clock })).url;
  expect((await ask({ threadId, text: 'And the pump?' })).text).toContain('dry');
  expect(sent).toBe(2 * pdf.length);
});

test('one user cannot use another’s upload, and nobody can send over 20 MB', async () => {
  const { server, user, ask } = await setUp();
  const { threadId } = await ask({ action: 'report', files: { 'survey.pdf': await pdfOf([PUMP]) } });
  const { files } = user.store.get('thread', threadId).messages[0];
  const { connection } = await server.signUp('Sam');
  const body = JSON.stringify({ action: null, instruction: '', earlier: [], text: 'Read it', sources: [], files });
  const asked = connection.fetch('/assistant', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
  await expect(asked).rejects.toMatchObject({ code: 'attachment-missing' });
  const huge = connection.fetch(`/assistant/files/a?size=${LIMITS.fileBytes + 1}&offset=0`, { method: 'PUT' });
  await expect(huge).rejects.toThrow('at most 20 MB');
});
