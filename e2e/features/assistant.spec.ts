import { writeFileSync } from 'node:fs';
import { photoOf, says, stallsAfter, standInRuntime } from '../../apps/server/test/assistant';
import { test as base, expect, LAPTOP } from '../support/app';
import { assistantDevice, attachFiles, sendFirst } from '../support/assistant';
import { startServer } from '../support/server';
import { createAccount, LEAD, submitSignIn } from '../support/team';

const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern
  async server({}, use) {
    const answers = [];
    const runtime = await standInRuntime(answers);
    const server = await startServer({ args: ['--model-url', runtime.url] });
    await use({ ...server, answers, requests: runtime.requests });
    await server.stop();
    runtime.close();
  },
});

test('signing in keeps the draft; a reply is checked, loads nothing, and can be stopped', async ({ app, server }) => {
  server.answers.push(
    says(
      '**Observe** the area [1] for 987 days [44]. ![map](https://example.test/a.png) <img src="https://example.test/b">',
    ),
    stallsAfter('Teams walk the ground and then they '),
  );
  const elsewhere = [];
  app.page.on('request', (request) => request.url().includes('example.test') && elsewhere.push(request.url()));
  await createAccount(server, LEAD);
  await app.loadSample();
  await app.tab('Assistant');
  await app.find('checkbox', 'Mission analysis').click();
  await app.fill({ Message: 'What comes first?' });
  await app.tap('Sign in to use the assistant');
  await submitSignIn(app, LEAD);
  await app.tap('Preview what will be sent');
  await expect(app.text('Supported unit: Task Force Varna')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Done');
  await app.tap('Send');
  await app.tap('Cancel');
  expect(server.requests).toEqual([]);
  await sendFirst(app, 'What comes first?');

  await expect(app.text('Observe the area [1] for 987 [unverified] days. map')).toBeVisible();
  await app.page.getByRole('link', { name: /^Source 1: / }).click();
  await expect(app.page).toHaveURL(/mission/);
  await app.tap('Back');
  await app.tap('Save as note');
  await expect(app.text('Saved under Documents')).toBeVisible();

  await app.fill({ Message: 'And how is it done?' });
  await app.tap('Send');
  await expect(app.text('Teams walk the ground')).toBeVisible();
  await app.tap('Stop');
  await expect(app.text('Stopped before the end.')).toBeVisible();
  await app.reload();
  await expect(app.text('Teams walk the ground')).toBeVisible();
  expect(elsewhere).toEqual([]);
});

test('a photo loses its position, and what cannot be attached says why', async ({ newDevice, server }) => {
  server.answers.push(says('The bridge is closed [1].'));
  // A service worker that takes over midway can carry requests past the route below.
  const app = await assistantDevice(newDevice, server, { serviceWorkers: 'block' });
  const file = (name, buffer) => ({ name, mimeType: 'application/octet-stream', buffer });
  await attachFiles(app, file('notes.docx', Buffer.from('PK')));
  await expect(app.text('notes.docx is not a PDF or a picture')).toBeVisible();
  // From disk, since Playwright takes many seconds to hand a browser a buffer of this size.
  const big = test.info().outputPath('big.pdf');
  writeFileSync(big, Buffer.alloc(20 * 1024 * 1024 + 1, '%PDF-'));
  await attachFiles(app, big);
  await expect(app.text('big.pdf is larger than 20 MB.')).toBeVisible();

  const plain = await photoOf('The bridge is closed to all trucks.');
  const exif = Buffer.from('\xff\xe1\x00\x18Exif\0\0GPS 8.498S 63.9E', 'latin1');
  const tagged = Buffer.concat([plain.subarray(0, 2), exif, plain.subarray(2)]);
  await attachFiles(
    app,
    [1, 2, 3, 4, 5, 6].map((n) => file(`sign ${n}.jpg`, tagged)),
  );
  await expect(app.text('A message can have at most 5 attachments.')).toBeVisible();
  for (const n of [2, 3, 4, 5]) await app.tap(`Remove sign ${n}.jpg`);

  const uploaded = [];
  await app.page.context().route('**/assistant/files/**', (route) => {
    uploaded.push(route.request().postDataBuffer() ?? Buffer.alloc(0));
    return route.continue();
  });
  await sendFirst(app, 'What does the sign say?');
  await expect(app.text('The bridge is closed [1].')).toBeVisible({ timeout: 60_000 });
  const bytes = Buffer.concat(uploaded).toString('latin1');
  expect(bytes).toContain('JFIF');
  expect(bytes).not.toMatch(/Exif|GPS 8/);
});

test('Draft with AI writes a paragraph from the chosen records, once it is inserted', async ({ newDevice, server }) => {
  server.answers.push(says('The pump house needs a motor [1].'));
  const app = await assistantDevice(newDevice, server);
  await app.tab('Engage');
  await app.loadSample();
  await app.tab('Plan', 'Documents');
  await app.row('Annex K to OPORD').click();
  await app.row('Structures').first().click();
  await app.tap('Draft with AI');
  await expect(app.button('Send')).toBeDisabled();
  await app.tap('Choose records');
  await app.row('Framework cells').click();
  await app.page.getByRole('checkbox', { name: /^Infrastructure × Structures/ }).click();
  await app.tap('Done');
  await app.expectAccessible();
  await sendFirst(app, 'Keep it short');
  await app.tap('Insert into Annex K');
  expect(JSON.stringify(server.requests[0].messages)).toMatch(/Write paragraph 1f\(2\) Structures.*East Pump Station/);
  await app.tap('Insert');
  await expect(app.text('Added to 1f(2) Structures')).toBeVisible();
  await app.tap('Back');
  await expect(app.page.getByRole('textbox').filter({ visible: true }).first()).toHaveValue(
    /\S\n\nThe pump house needs a motor\.$/,
  );
});

test('on a laptop, Shift+Enter starts a line and Enter sends', async ({ newDevice, server }) => {
  server.answers.push(says('It is planned observation [1].'));
  const app = await assistantDevice(newDevice, server, { viewport: LAPTOP });
  await app.fill({ Message: 'civil' });
  await app.field('Message').press('Shift+Enter');
  await app.field('Message').pressSequentially('reconnaissance');
  await expect(app.field('Message')).toHaveValue('civil\nreconnaissance');
  await app.field('Message').press('Enter');
  await app.tap('Agree and send');
  await expect(app.text('It is planned observation [1].')).toBeVisible();
});

test('a reader who has scrolled up sees the reply to their next message', async ({ newDevice, server }) => {
  server.answers.push(says(`${'Observe the area [1].\n\n'.repeat(30)}First ends.`), says('Second ends [1].'));
  const app = await assistantDevice(newDevice, server);
  await sendFirst(app, 'What is civil reconnaissance?');
  await expect(app.button('Save as note')).toBeInViewport();
  await app.text('Observe the area').first().scrollIntoViewIfNeeded();
  await expect(app.text('First ends.')).not.toBeInViewport();
  await app.fill({ Message: 'And civil engagement?' });
  await app.tap('Send');
  await expect(app.text('Second ends')).toBeInViewport();
});
