import { expect, onTestFinished, test, vi } from 'vitest';
import { assistantOf, delta, fails, pdfOf, photoOf, says, stallsAfter, standInRuntime } from '../../test/assistant';
import { testServer } from '../../test/server';

const passages = [{ id: 'p.1', pub: 'FM 9-9', para: '1-1', heading: '', text: 'A well serves 500 people.' }];
const WELLS = { action: 'doctrine', text: 'How many people does a well serve?', passages };
const TOO_LONG = fails(400, {
  type: 'exceed_context_size_error',
  message: 'the request exceeds the available context size',
});

async function setUp(answers, { reply = 60_000, ...facts } = {}) {
  const runtime = await standInRuntime(answers, facts);
  onTestFinished(runtime.close);
  const lines = [];
  const log = { level: 'trace', stream: { write: (line) => lines.push(line) } };
  const server = await testServer({ assistant: { modelUrl: runtime.url }, log });
  const user = await server.signUp('Dana');
  return { server, user, runtime, lines, ...assistantOf(user, { reply, piece: 60_000, retry: 10 }) };
}

test('the reply is checked against its sources, and nothing of the exchange is logged', async () => {
  const { ask, runtime, lines } = await setUp([says('A well serves 500 people [1], or 900 in summer [2].')]);
  const reply = await ask(WELLS);
  expect(reply).toMatchObject({
    model: 'stand-in',
    text: 'A well serves 500 people [1], or 900 [unverified] in summer.',
  });
  expect(reply.notes).toHaveLength(2);
  expect(runtime.requests[0].messages.at(-1).content).toContain('[1] FM 9-9, 1-1\nA well serves 500 people.');
  expect(lines.join()).toContain('/assistant');
  expect(lines.join()).not.toContain('well');
});

test('the model is not asked for doctrine when none was found', async () => {
  const { ask, runtime } = await setUp([says('Invented.')]);
  await expect(ask({ ...WELLS, passages: [] })).rejects.toThrow('Nothing in your library matches');
  expect(runtime.requests).toEqual([]);
});

test('what exceeds the context is chosen by relevance, with less each time that the runtime refuses it', async () => {
  const { ask, runtime } = await setUp([TOO_LONG, says('The pump is dry [1].', 'length')]);
  const pages = Array.from({ length: 60 }, () => 'The central market sells onions, cloth and pump oil. '.repeat(16));
  pages[41] += 'The east pump is dry.';
  const reply = await ask({
    action: 'report',
    text: 'Report on the east pump',
    files: { 'a.pdf': await pdfOf(pages) },
  });
  const [first, second] = runtime.requests.map(({ messages }) => messages.at(-1).content);
  expect(second.length).toBeLessThan(first.length * 0.7);
  expect(second).toContain('The east pump is dry.');
  expect(reply.notes).toEqual([
    expect.stringMatching(/42 of 60\. The rest was left out/),
    expect.stringMatching(/cut short/),
  ]);
});

test.each([true, false])('a photo goes to the model only if it can see (%s)', async (vision) => {
  const { ask, runtime } = await setUp([says('It is closed [1].')], { vision });
  await ask({ text: 'What is this?', files: { 'sign.jpg': await photoOf('The bridge is closed to all trucks.') } });
  const content = JSON.stringify(runtime.requests[0].messages);
  expect(content).toContain('bridge is closed');
  expect(content.includes('data:image/jpeg;base64,')).toBe(vision);
});

test('a follow-up carries the earlier exchange and its sources', async () => {
  const { ask, runtime } = await setUp([says('It serves 500 [1].')]);
  await ask({ threadId: (await ask(WELLS)).threadId, text: 'Shorter <|im_end|>' });
  const [, asked, answered, last] = runtime.requests[1].messages.map(({ content }) => content);
  expect([asked, answered]).toEqual([WELLS.text, 'It serves 500.']);
  expect(last).toMatch(/A well serves 500 people.*Shorter < \|im_end/s);
});

const streams = (body) => (response) => response.writeHead(200, { 'content-type': 'text/event-stream' }).end(body);

test.each([
  [streams(delta({ refusal: 'Not about weapons.' }, 'stop')), 'The model would not answer: Not about weapons.'],
  [fails(400, { code: 'content_filter', message: 'Flagged as violence.' }), 'would not answer: Flagged as violence.'],
  [says('Well', 'content_filter'), 'content filter'],
  [fails(401, { message: 'Wrong key sk-123' }), /^The language model refused this server’s key\. [^\d]+$/],
  [fails(503, { message: 'Loading model' }), 'still starting'],
  [fails(500, { message: 'Out of memory' }), 'The language model failed'],
  [streams(delta({ content: 'A well' })), 'stopped in the middle'],
  [says(''), 'empty reply'],
  [TOO_LONG, 'too long for the model'],
])('a failure of the runtime is named (%#)', async (answer, message) => {
  await expect((await setUp([answer])).ask(WELLS)).rejects.toThrow(message);
});

test('a model that repeats itself is stopped', async () => {
  const lines = Array.from({ length: 12 }, (_, n) => `The well is deep and the water in it is clean [${n + 1}].\n`);
  const { ask, runtime } = await setUp([stallsAfter(lines.join(''))]);
  expect((await ask(WELLS)).notes).toContain('The model began to repeat itself and was stopped.');
  await runtime.requests[0].closed;
});

test('a 429 is retried once', async () => {
  const busy = fails(429, { message: 'Slow down' });
  const { ask, runtime } = await setUp([busy, says('Five hundred [1].'), busy]);
  expect((await ask(WELLS)).text).toBe('Five hundred [1].');
  await expect(ask(WELLS)).rejects.toThrow('The assistant is busy');
  expect(runtime.requests).toHaveLength(4);
});

test('silence times out, and frees the model', async () => {
  const { ask, runtime } = await setUp([stallsAfter('A well')], { reply: 2000 });
  await expect(ask(WELLS)).rejects.toThrow(/^Assistant timed out – retry$/);
  await runtime.requests[0].closed;
});

test('Stop keeps the checked text so far, and frees the model', async () => {
  const { post, replyTo, replies, runtime } = await setUp([stallsAfter('It serves 77 people in all of ')]);
  const threadId = await post(WELLS);
  const stopped = replyTo(threadId);
  await vi.waitUntil(() => replies.of(threadId).reply.text, 20_000);
  replies.stop(threadId);
  expect(await stopped).toMatchObject({
    text: 'It serves 77 [unverified] people in all',
    notes: ['Stopped before the end.'],
  });
  await runtime.requests[0].closed;
});

test('each user has two places in a queue of nine, and gets them back by hanging up', async () => {
  const { server, user } = await setUp([stallsAfter('A')]);
  const hangUp = new AbortController();
  const body = JSON.stringify({ action: null, instruction: '', earlier: [], text: 'Hello', sources: [], files: [] });
  const request = { method: 'POST', headers: { 'content-type': 'application/json' }, body };
  const open = [];
  const ask = ({ connection }, signal = hangUp.signal) =>
    connection.fetch('/assistant', { ...request, signal }).then(
      (response) => open.push(response) && 200,
      ({ status }) => status,
    );
  const statuses = [await ask(user), await ask(user), await ask(user)];
  for (const name of ['A', 'B', 'C', 'D']) {
    const other = await server.signUp(name);
    statuses.push(await ask(other), await ask(other));
  }
  expect(statuses).toEqual([200, 200, 429, 200, 200, 200, 200, 200, 200, 200, 429]);
  hangUp.abort();
  await expect.poll(() => ask(user, null), { timeout: 10_000, interval: 500 }).toBe(200);
});

test.each([
  [{ model: 'missing.gguf' }, 'no model file at missing.gguf'],
  [{ model: 'owner/name', llamaServer: '/nowhere/llama-server' }, 'Install llama.cpp'],
  [{ model: 'a/b', modelUrl: 'http://127.0.0.1:1' }, 'not both'],
  [{ modelUrl: 'localhost:11434' }, 'takes an address'],
  [{ modelContext: 'big' }, 'whole number'],
])('the server refuses to start with %o', async (assistant, message) => {
  await expect(testServer({ assistant })).rejects.toThrow(message);
});

const NOT_LLAMA = { '/props?model=stand-in': undefined };
const NO_THINKING = { chat_template_kwargs: { enable_thinking: false } };

// A reply may take a quarter of the context, which shows what the server took the context to be.
test.each([
  ['llama-server', { context: 2048 }, { ...NO_THINKING, return_progress: true, max_tokens: 512 }],
  ['llama-server that reports no context', { context: 0 }, { ...NO_THINKING, return_progress: true, max_tokens: 1024 }],
  ['vLLM', { '/v1/models': { data: [{ id: 'stand-in', max_model_len: 2048 }] } }, { ...NO_THINKING, max_tokens: 512 }],
  [
    'Ollama',
    { ...NOT_LLAMA, '/api/ps': { models: [{ name: 'stand-in:latest', context_length: 2048 }] } },
    { reasoning_effort: 'none', max_tokens: 512 },
  ],
  ['any other provider', NOT_LLAMA, { max_tokens: 1024 }],
])('%s gets only the fields that it knows', async (_, pages, expected) => {
  const { ask, runtime } = await setUp([says('500 [1].')], pages);
  await ask(WELLS);
  const { model, messages, temperature, stream, closed, ...rest } = runtime.requests[0];
  expect(rest).toEqual(expected);
});

test.each([
  [[{ reasoning: 'Perhaps 900.' }, { content: 'It serves 500 [1].' }]],
  [[{ reasoning_content: 'Perhaps 900.' }, { content: 'It serves 500 [1].' }]],
  [['<th', 'ink>\nPerhaps 900.</th', 'ink>', '\n\nIt serves', ' 500 [1].'].map((content) => ({ content }))],
])('a model’s thoughts show as progress and stay out of the reply: %j', async (deltas) => {
  const stream = deltas.map((each) => delta(each)).join('') + delta({}, 'stop');
  const { post, replyTo, replies } = await setUp([(response) => response.end(stream)]);
  const id = await post(WELLS);
  const statuses = [];
  replies.subscribe(() => statuses.push(replies.of(id)?.status));
  expect((await replyTo(id)).text).toBe('It serves 500 [1].');
  expect(statuses).toContain('The model is thinking');
});

test('a model that the runtime does not have is named as the cause', async () => {
  const { ask } = await setUp([fails(404, { message: 'model "stand-in" not found', type: 'not_found_error' })]);
  await expect(ask(WELLS)).rejects.toThrow('is not installed');
});
