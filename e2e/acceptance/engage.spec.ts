import { expect, test } from '../support/app';

test('check 1: a first KLE with a new contact is listed as planned, and the contact is in the directory', async ({
  app,
}) => {
  await expect(app.text('No engagements yet')).toBeVisible();
  await app.page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);
  });
  await app.tap('New engagement');
  await expect(app.find('radio', 'KLE')).toBeChecked();
  await app.find('textbox', 'Contacts').click();
  await app.page.keyboard.type('Nadia Orlu');
  await app.save();

  await expect(app.row('Nadia Orlu')).toContainText('KLE');
  await expect(app.row('Nadia Orlu')).toContainText('Planned');
  expect(await app.page.evaluate(() => window.taps)).toBe(3);
  await app.tab('Contacts');
  await expect(app.row('Nadia Orlu')).toBeVisible();
});

test('check 2: a Political × People finding counts in the matrix and links back to its engagement', async ({ app }) => {
  await app.logEngagement({ Contacts: 'Nadia Orlu', Objectives: 'Agree on fuel' });
  await app.row('Nadia Orlu').click();
  await app.tap('Add finding');
  await app.fill({ 'What you learned': 'The governor directs the relief' });
  await app.choose('Political');
  await app.choose('People');
  await app.save();
  await expect(app.row('The governor directs the relief')).toBeVisible();
  await app.tap('Back');

  await app.tab('Plan', 'Frameworks');
  await expect(app.page.getByRole('button', { name: / × .*: 0 findings$/ })).toHaveCount(47);
  await expect(app.button('Political × People: 1 finding')).toHaveText('1');
  await app.tap('Political × People: 1 finding');
  await app.row('The governor directs the relief').click();
  await app.row('Agree on fuel').click();
  await expect(app.find('heading', 'Key leader engagement')).toBeVisible();
  await expect(app.row('Nadia Orlu')).toBeVisible();
});
