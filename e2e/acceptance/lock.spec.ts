import { expect, test } from '../support/app';

test('check 11: six minutes in the background locks the app, and five wrong PINs lock input for 5 minutes', async ({
  newDevice,
  server,
}) => {
  const app = await newDevice();
  await app.page.clock.install();
  await app.onboard(server.url);
  await app.logEngagement({ Contacts: 'Nadia Orlu' });

  await app.spendAway('04:00');
  await expect(app.row('Nadia Orlu')).toBeVisible();
  await app.spendAway('06:00');
  await expect(app.find('heading', 'Locked')).toBeVisible();
  expect(await app.page.content()).not.toContain('Nadia');

  for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await app.unlock('0000');
    await expect(app.text(`Wrong PIN. ${left} left.`)).toBeVisible();
  }
  await app.unlock('0000');
  await expect(app.text(/Try again in (5:00|4:5\d)/)).toBeVisible();
  await expect(app.field('PIN')).not.toBeEditable();

  await app.page.reload();
  await expect(app.text(/Try again in (5:00|4:\d\d)/)).toBeVisible();
  await app.page.clock.fastForward('04:00');
  await expect(app.text(/Try again in (1:00|0:\d\d)/)).toBeVisible();
  await expect(app.button('Unlock')).toBeDisabled();
  await app.page.clock.fastForward('01:01');
  await app.unlock();
  await expect(app.row('Nadia Orlu')).toBeVisible();
});
