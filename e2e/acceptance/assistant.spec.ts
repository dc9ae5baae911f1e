import { pdfOf } from '../../apps/server/test/assistant';
import { expect, test } from '../support/app';
import { assistantDevice, attachFiles, insertInto, sendFirst } from '../support/assistant';

const PAGES = [
  'The central market sells onions, cloth and lamp oil on most days. '.repeat(10),
  'The east pump station has been dry since 30 December. About 3,400 people draw water from the river instead.',
];

test('check 8: a 2 MB PDF gives a report draft, which goes into the chosen section', async ({ newDevice, server }) => {
  const app = await assistantDevice(newDevice, server);
  const buffer = await pdfOf(PAGES, { padding: 2 * 1024 * 1024 });
  await attachFiles(app, { name: 'survey.pdf', mimeType: 'application/pdf', buffer });
  await expect(app.button('Remove survey.pdf')).toContainText('2.0 MB');
  await app.find('checkbox', 'Draft report').click();
  await sendFirst(app, 'Draft a report on the pump and the water supply');

  await expect(app.text('About 3,400 people draw water')).toBeVisible({ timeout: 60_000 });
  await expect(app.text('Assembled without a model')).toBeVisible();
  await app.expectAccessible();
  await app.find('link', 'Source 1: survey.pdf, page 2').first().click();
  await expect(app.find('heading', 'survey.pdf, page 2')).toBeVisible();
  await app.tap('Close');

  const section = await insertInto(app, '1f(2) Structures');
  await expect(app.find('heading', '1f(2) Structures').first()).toBeVisible();
  await expect(section).toHaveValue(/3,400 people draw water from the river instead\. \(survey\.pdf, page 2\)/);
});

test('check 9: offline, Send is disabled, the message shows and the draft is kept', async ({ newDevice, server }) => {
  const app = await assistantDevice(newDevice, server);
  await app.fill({ Message: 'What is civil reconnaissance?' });
  await expect(app.button('Send')).toBeEnabled();

  await app.goOffline();
  await expect(app.text('Assistant needs a connection')).toBeVisible();
  await expect(app.button('Send')).toBeDisabled();
  await app.expectAccessible();

  await app.reload();
  await expect(app.field('Message')).toHaveValue('What is civil reconnaissance?');
  await expect(app.button('Send')).toBeDisabled();
  await app.goOnline();
  await expect(app.button('Send')).toBeEnabled();
});

test('check 9: the message shows without an account too', async ({ app }) => {
  await app.goOffline();
  await app.tab('Assistant');
  await expect(app.text('Assistant needs a connection')).toBeVisible();
  await expect(app.button('Send')).toBeDisabled();
});
