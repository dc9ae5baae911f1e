import { expect, PIN, test } from '../support/app';

test('a passphrase is asked once per page load, and a changed PIN takes effect', async ({ newDevice, server }) => {
  const app = await newDevice();
  const passphrase = 'river lantern orchard';
  await app.page.goto(server.url);
  await app.tap('Start without an account');
  await app.fill({ 'New PIN': PIN, 'Repeat PIN': '4822' });
  await app.tap('Continue');
  await expect(app.text('The two PINs differ')).toBeVisible();
  await app.fill({ 'Repeat PIN': PIN });
  await app.tap('Continue');
  await app.fill({ Passphrase: passphrase, 'Repeat passphrase': passphrase });
  await app.expectAccessible();
  await app.tap('Add passphrase (recommended)');

  await app.tap('Settings');
  await app.row('Change PIN').click();
  await app.fill({ 'Current PIN': PIN, 'New PIN': '97531', 'Repeat PIN': '97531' });
  await app.tap('Change PIN');
  await app.tap('Lock now');
  await expect(app.field('Passphrase')).toBeHidden();
  await app.unlock('97531');
  await expect(app.find('heading', 'Settings')).toBeVisible();

  await app.page.reload();
  await app.unlock('97531');
  await expect(app.text('Wrong PIN or passphrase. 4 tries left.')).toBeVisible();
  await app.expectAccessible();
  await app.fill({ Passphrase: passphrase });
  await app.unlock('97531');
  await expect(app.find('heading', 'Settings')).toBeVisible();
});

test('while locked, Back mounts no screen and an open dialog is gone; the typed text comes back', async ({
  newDevice,
  server,
}) => {
  const app = await newDevice();
  await app.page.clock.install();
  await app.onboard(server.url);
  await app.logEngagement({ Contacts: 'Nadia Orlu' });
  await app.tap('New engagement');
  await app.fill({ 'Discussion notes': 'Asked twice about fuel' });
  await app.tap('Choose from the directory');
  await app.spendAway('06:00');
  await expect(app.find('heading', 'Locked')).toBeVisible();
  await app.page.goBack();
  await expect(app.find('heading', 'Locked')).toBeVisible();
  expect(await app.page.content()).not.toMatch(/Nadia|fuel/);
  await app.unlock();
  await expect(app.field('Discussion notes')).toHaveValue('Asked twice about fuel');
});

test('after a lockout, a forgotten PIN can be left behind by erasing', async ({ app }) => {
  await app.page.reload();
  for (let guess = 0; guess < 5; guess++) {
    await expect(app.button('Forgot your PIN?')).toBeHidden();
    await app.unlock('0000');
    await expect(app.field('PIN')).toHaveValue('');
  }
  await app.tap('Forgot your PIN?');
  await app.fill({ 'Type WIPE to confirm': 'WIPE' });
  await app.tap('Erase everything');
  await expect(app.button('Start without an account')).toBeVisible();
});
