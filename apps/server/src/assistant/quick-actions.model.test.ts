import { execFileSync } from 'node:child_process';
import { MINUTE } from '@ca/core/clock';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { startServer } from '../../../../e2e/support/server';
import { assistantOf, pdfOf } from '../../test/assistant';
import { fetchModel } from '../../test/model/fetch';
import { clientsOf } from '../../test/server';

// The built command starts the real llama-server, from PATH or CA_PLANNER_LLAMA_SERVER.
const MODEL = process.env.CA_PLANNER_TEST_MODEL ?? 'HuggingFaceTB/SmolLM2-360M-Instruct';
/** Asks no faster than a user may: 40 questions in 10 minutes. */
const STARTING = { timeout: 10 * MINUTE, interval: 15_000 };
/** A busy machine can take over the app's 60 s to read one batch of a prompt. */
const PATIENT = { reply: 10 * MINUTE, piece: 10 * MINUTE, retry: 1000 };

/** llama-server inherits these. Each that is already set is left alone. */
const REPEATABLE = {
  // Always the likeliest token, worked out afresh: a prompt that is partly cached rounds differently.
  LLAMA_ARG_TOP_K: '1',
  LLAMA_ARG_CACHE_PROMPT: 'false',
  // On a busy machine, threads spend longer waiting for each other than they save.
  LLAMA_ARG_THREADS: '1',
  MKL_NUM_THREADS: '1',
  OMP_NUM_THREADS: '1',
};

const passages = [
  ['2-1', 'Civil reconnaissance is a planned and coordinated observation of specific civil aspects of an area.'],
  ['2-2', 'Civil engagement is a planned meeting with people or organizations to exchange information.'],
].map(([para, text]) => ({ id: `test.${para}`, pub: 'Test handbook', para, heading: '', text }));
const DOCTRINE = { action: 'doctrine', text: 'What is civil reconnaissance?', passages };

let server;
let user;
let assistant;
let firstAnswer;

async function ask(typed) {
  const started = performance.now();
  const reply = await assistant.ask(typed);
  console.log(`${typed.text} (${Math.round((performance.now() - started) / 1000)} s)\n${reply.text}\n`, reply.notes);
  expect(MODEL).toContain(reply.model);
  for (const [, n] of reply.text.matchAll(/\[(\d+)\]/g)) expect(reply.sources[n - 1]).toBeDefined();
  return reply;
}

/** Until the model has loaded, the server answers that it is starting. */
async function askOnceReady(typed) {
  const waitIfStarting = (error) => (/starting/.test(error.message) ? undefined : Promise.reject(error));
  return vi.waitUntil(() => ask(typed).catch(waitIfStarting), STARTING);
}
const childOf = (pid, pattern) => Number(execFileSync('pgrep', ['-P', String(pid), '-f', pattern]));
const llamaPid = () => childOf(childOf(process.pid, server.data), 'ctx-size');

beforeAll(async () => {
  for (const [name, value] of Object.entries(REPEATABLE)) process.env[name] ??= value;
  server = await startServer({ args: ['--model', await fetchModel(MODEL), '--model-context', '2048'] });
  user = await clientsOf({ url: server.url, enrolmentCode: server.printedAddress.split('code=')[1] }).signUp('Dana');
  assistant = assistantOf(user, PATIENT);
  firstAnswer = await askOnceReady(DOCTRINE);
});
afterAll(() => server?.stop());

test('Doctrine question', () => {
  expect(firstAnswer.text).toMatch(/observation/i);
  expect(firstAnswer.sources).toHaveLength(2);
});

test('Mission analysis', async () => {
  const records = await user.store.transact((tx) => {
    const found = (text, pmesii) => tx.create('finding', { text, pmesii, ascope: 'structures', asOf: '2027-01-05' });
    const mission = {
      supportedUnit: 'Task Force Heron',
      statement: 'Restore water and clinic services in Port Selin.',
    };
    return [
      { kind: 'mission', id: tx.create('mission', mission) },
      {
        kind: 'finding',
        id: found('The clinic serves 12,000 people and its generator has four days of fuel.', 'social'),
      },
      { kind: 'finding', id: found('The Orla bridge is closed to trucks.', 'infrastructure') },
    ];
  });
  const { text, sources } = await ask({ action: 'analysis', text: 'What most affects the mission?', records });
  expect(sources).toHaveLength(3);
  expect(text).toMatch(/fuel|bridge/i);
});

test('Draft report, from a PDF longer than the context', async () => {
  const pages = Array.from({ length: 30 }, (_, n) => `Market stall ${n} sells onions, cloth and lamp oil. `.repeat(12));
  pages[16] =
    'The east pump station has been dry since 30 December. About 3,400 people draw water from the river instead. The water board has two mechanics and no spare parts.';
  const files = { 'survey.pdf': await pdfOf(pages) };
  const { text, notes } = await ask({ action: 'report', text: 'Draft a report on the water supply.', files });
  expect(text).toMatch(/pump|river/i);
  expect(notes[0]).toMatch(/page 17 of 30\. The rest was left out/);
});

test('llama-server is started again after a crash, and stops with the server', async () => {
  process.kill(llamaPid(), 'SIGKILL');
  expect((await askOnceReady(DOCTRINE)).text).toBe(firstAnswer.text);
  const restarted = llamaPid();
  await server.stop();
  expect(() => process.kill(restarted, 0)).toThrow('ESRCH');
});
