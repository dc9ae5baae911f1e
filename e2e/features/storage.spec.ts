import { expect, PIN, test } from '../support/app';
import { setDiskFull, storedBytes, writesSettled } from '../support/storage';

test('a draft survives a kill without leaving its field, and is nowhere in the stored bytes', async ({
  app,
  server,
}) => {
  await app.logEngagement({ Contacts: 'MARKER saved' });
  await app.tap('New engagement');
  await app.field('Discussion notes').pressSequentially('MARKER the pump is dry');
  await writesSettled(app.page);
  const stored = await storedBytes(app.page);
  expect(stored).toContain('wrappedKey');
  expect(stored).not.toContain('MARKER');

  await app.page.goto(server.url);
  await app.unlock();
  await app.tap('Resume');
  await expect(app.field('Discussion notes')).toHaveValue('MARKER the pump is dry');
  await app.save();
  await expect(app.row('the pump is dry')).toBeVisible();
  await expect(app.button('Resume')).toBeHidden();
});

test('a full disk shows an error and keeps the text, which saves once there is room', async ({ app }) => {
  await app.tap('New engagement');
  await setDiskFull(app.page, true);
  await app.fill({ Contacts: 'Nadia Orlu', 'Discussion notes': 'Four days of fuel' });
  await app.tap('Save');
  await expect(app.text(/Could not save/)).toBeVisible();
  await expect(app.field('Discussion notes')).toHaveValue('Four days of fuel');
  await setDiskFull(app.page, false);
  await app.save();
  await app.reload();
  await expect(app.row('Four days of fuel')).toHaveCount(1);
});

test('the app loads at any address with the server gone, having asked for nothing but its own files', async ({
  newDevice,
  server,
}) => {
  const app = await newDevice();
  const requests = [];
  app.page.context().on('request', (request) => requests.push(`${request.method()} ${request.url()}`));
  await app.onboard(server.url);
  await app.loadSample();
  await app.cached();
  await server.stop();
  await app.page.goto(`${server.url}/contacts/sample-berin`);
  await app.unlock();
  await expect(app.text('Chief engineer, Varna Water Board')).toBeVisible();
  await app.tap('Back');
  await expect(app.row('Nadia Orlu')).toBeVisible();
  const ownFile = new RegExp(`^GET ${server.url}/(|contacts/sample-berin|.+\\.\\w+(\\?__WB_REVISION__=\\w+)?)$`);
  expect(requests.filter((request) => !ownFile.test(request))).toEqual([]);
});

test('a second tab waits for the first to close', async ({ app, server }) => {
  const second = await app.page.context().newPage();
  await second.goto(server.url);
  await expect(second.getByText('Open in another tab')).toBeVisible();
  await app.page.close();
  await expect(second.getByRole('heading', { name: 'Locked' })).toBeVisible();
});

test('a wipe needs the PIN and the word, and leaves nothing stored', async ({ app }) => {
  await app.logEngagement({ Contacts: 'Nadia Orlu' });
  await app.tap('Settings');
  await app.expectAccessible();
  await app.row('Wipe all data').click();
  await expect(app.text('Only on this device')).toBeVisible();
  await app.fill({ PIN, 'Type WIPE to confirm': 'wipe' });
  await app.tap('Wipe this device');
  await expect(app.text(/^Type WIPE in capitals/)).toBeVisible();
  await app.fill({ PIN: '0000', 'Type WIPE to confirm': 'WIPE' });
  await app.tap('Wipe this device');
  await expect(app.text('Wrong PIN. 4 tries left.')).toBeVisible();
  await app.fill({ PIN });
  await app.tap('Wipe this device');
  await expect(app.button('Start without an account')).toBeVisible();
  expect(await storedBytes(app.page)).toBe('');
});
