import { readFileSync } from 'node:fs';
import { strFromU8, unzipSync } from 'fflate';
import { expect, PIN, test } from '../support/app';
import { addContact, openSetting, saveBackup, sealFile, typePassphrase } from '../support/backup';
import { createTeam, LEAD, signIn, submitSignIn } from '../support/team';

test('the open export needs the PIN', async ({ app }) => {
  await addContact(app, 'Amina Yusuf');
  await openSetting(app, 'Export everything');
  await app.fill({ PIN: '0000' });
  await app.tap('Export unencrypted');
  await expect(app.text(/Wrong PIN/)).toBeVisible();
  await app.fill({ PIN });
  const files = unzipSync(readFileSync(await app.download('Export unencrypted')));
  for (const name of ['records.json', 'contact.csv']) expect(strFromU8(files[name])).toContain('Amina Yusuf');
});

test('work with no other copy brings a reminder after three days, and only a backup that was kept ends it', async ({
  app,
}) => {
  await addContact(app, 'Amina Yusuf');
  await app.page.clock.install({ time: Date.now() + 4 * 86_400_000 });
  await app.reload();
  await expect(app.text('1 record exists only on this device')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Back up');
  await sealFile(app, 'Save backup');
  await app.expectAccessible();
  await app.tap('No, try again');
  await app.tap('Back');
  await expect(app.text('1 record exists only on this device')).toBeVisible();
  await app.tap('Back up');
  await saveBackup(app);
  await expect(app.find('tab', 'Contacts')).toBeVisible();
  await expect(app.text('only on this device')).toBeHidden();
});

test('a team member’s restored device offers the sign-in, and then sends the unsent work', async ({
  newDevice,
  server,
}) => {
  await createTeam(server, [LEAD]);
  const lost = await signIn(await newDevice(), server, LEAD);
  await lost.goOffline();
  await addContact(lost, 'Amina Yusuf', { shared: true });
  await openSetting(lost, 'Back up');
  const path = await saveBackup(lost);

  const app = await newDevice();
  await app.onboard(server.url, 'Restore a backup');
  await app.upload('Choose file', path);
  await typePassphrase(app);
  await app.tap('Restore');
  await expect(app.text(`Sign in as ${LEAD} to sync`)).toBeVisible();
  await app.tap('Sign in');
  await submitSignIn(app, LEAD);
  await app.tap('Done');
  await expect(app.button('Synced')).toBeVisible();
  await app.tab('Contacts');
  await expect(app.row('Amina Yusuf')).toBeVisible();
});
