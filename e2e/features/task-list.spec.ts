import { expect, test } from '../support/app';

test('a task is ticked off in one tap, and Undo brings it back', async ({ app }) => {
  await app.tab('Plan');
  await app.tap('New task');
  await app.fill({ Title: 'Survey the pump' });
  await app.save();
  await app.tap('Mark Survey the pump done');
  await expect(app.text('No open tasks')).toBeVisible();
  await app.tap('Undo');
  await expect(app.row('Survey the pump')).toContainText('To do');
});

test('a pane that was out of sight shows what changed meanwhile', async ({ app }) => {
  await app.tab('Contacts');
  await expect(app.text('No contacts yet')).toBeVisible();
  await app.tab('Engagements');
  await app.logEngagement({ Contacts: 'Nadia Orlu' });
  await app.tab('Plan', 'Engage', 'Contacts');
  await expect(app.row('Nadia Orlu')).toBeVisible();
  await expect(app.text('No contacts yet')).toBeHidden();
});
