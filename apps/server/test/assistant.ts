import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { HttpAssistantClient } from '@ca/core/assistant/client';
import { EMPTY_DRAFT, toMessage } from '@ca/core/assistant/draft';
import { Replies } from '@ca/core/assistant/replies';
import { addMessage, startThread } from '@ca/core/assistant/threads';
import { PDFDocument } from '@cantoo/pdf-lib';

/** A PDF with one page for each text. `padding` is the size of an embedded file that makes it heavier. */
export async function pdfOf(pages, { padding = 0, password = undefined } = {}) {
  const pdf = await PDFDocument.create();
  for (const text of pages) pdf.addPage().drawText(text, { x: 60, y: 760, size: 13, lineHeight: 20, maxWidth: 480 });
  if (padding) await pdf.attach(randomBytes(padding), 'survey.bin');
  if (password) pdf.encrypt({ userPassword: password, ownerPassword: password });
  return Buffer.from(await pdf.save());
}

/** A JPEG of a printed page, drawn by Poppler. */
export async function photoOf(text) {
  return execFileSync('pdftoppm', ['-jpeg', '-r', '150', '-singlefile', '-'], { input: await pdfOf([text]) });
}

export async function scanOf(text) {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  page.drawImage(await pdf.embedJpg(new Uint8Array(await photoOf(text))), page.getSize());
  return Buffer.from(await pdf.save());
}

/** Asks as the app does. `ask` resolves to the saved reply, or rejects with the failure that the screen would show. */
export function assistantOf({ store, connection }, waits = undefined) {
  const replies = new Replies(store, new HttpAssistantClient(connection, waits));
  function post({ files = {}, passages = [], threadId = undefined, ...typed }) {
    return store.transact((tx) => {
      const attached = Object.entries(files).map(([name, bytes]) => {
        const id = store.newId();
        tx.putFile(id, new Uint8Array(bytes));
        return { id, name, mime: name.endsWith('.pdf') ? 'application/pdf' : 'image/jpeg', sizeBytes: bytes.length };
      });
      const message = toMessage(store, { ...EMPTY_DRAFT, ...typed, files: attached }, passages);
      if (!threadId) return startThread(tx, message, null);
      addMessage(tx, threadId, message);
      return threadId;
    });
  }
  async function replyTo(threadId) {
    await replies.fetch(threadId);
    const failed = replies.of(threadId)?.failed;
    if (failed) throw failed.error;
    return { threadId, ...store.get('thread', threadId).messages.at(-1) };
  }
  return { replies, post, replyTo, ask: async (typed) => replyTo(await post(typed)) };
}

const chunk = (body) => `data: ${JSON.stringify(body)}\n\n`;
export const delta = (content, finish_reason = null) => chunk({ choices: [{ delta: content, finish_reason }] });

/** Streams as llama-server does: the first delta has no content, and the usage chunk no choices. */
export function says(text, finish = 'stop') {
  return (response) => {
    const words = text.split(/(?= )/).map((content) => delta({ content }));
    response.writeHead(200, { 'content-type': 'text/event-stream' });
    const ending = [delta({}, finish), chunk({ choices: [], usage: {} }), 'data: [DONE]\n\n'];
    response.end([delta({ role: 'assistant', content: null }), ...words, ...ending].join(''));
  };
}

export const fails = (status, error) => (response) =>
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify({ error }));

/** Writes the start of a reply and then nothing. */
export const stallsAfter = (content) => (response) =>
  response.writeHead(200, { 'content-type': 'text/event-stream' }).write(delta({ content }));

/** A scripted OpenAI-style runtime. It gives each answer in turn, and the last from then on. */
export async function standInRuntime(answers, { context = 4096, vision = false, ...otherPages } = {}) {
  const requests = [];
  const pages = {
    '/v1/models': { data: [{ id: 'stand-in' }] },
    '/props?model=stand-in': { default_generation_settings: { n_ctx: context }, modalities: { vision } },
    ...otherPages,
  };
  const server = createServer(async (request, response) => {
    if (request.method === 'GET') {
      const page = pages[request.url];
      return response
        .writeHead(page ? 200 : 404, { 'content-type': 'application/json' })
        .end(JSON.stringify(page ?? {}));
    }
    requests.push({ ...(await json(request)), closed: once(response, 'close') });
    answers[Math.min(requests.length, answers.length) - 1](response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  return { url: `http://127.0.0.1:${server.address().port}`, requests, close };
}
