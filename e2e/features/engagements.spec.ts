import { expect, LAPTOP, test } from '../support/app';
import { createTeam, LEAD, signIn } from '../support/team';

test('findings and follow-ups jotted inside an engagement are saved linked to it and to the mission', async ({
  app,
}) => {
  await app.tab('Plan');
  await app.row('Set the mission').click();
  await app.fill({ 'Supported unit': '2nd Brigade', 'Objective 1': 'Restore water' });
  await app.tap('Add objective');
  await app.fill({ 'Objective 2': 'Reopen schools' });
  await app.save();
  await expect(app.row('Restore water')).toContainText('Nothing supports this');
  await app.tap('Back');

  await app.tab('Engage');
  await app.tap('New engagement');
  await app.fill({ Contacts: 'Tomas Berin' });
  await app.choose('Conducted');
  await app.tap('Add finding');
  await app.fill({ 'Finding 1': 'The east pump is dry' });
  await app.tap('Add follow-up');
  await app.fill({ 'Follow-up 1': 'Survey the pump', Due: '2020-01-01' });
  await app.tap('Location and mission objectives');
  await app.tap('Choose: Supports objectives');
  await app.find('checkbox', 'Restore water').click();
  await app.tap('Done');
  await app.tap('Save');
  await expect(app.text(/^Choose a PMESII-PT variable/)).toBeVisible();
  await app.expectAccessible();
  await app.tap('PMESII-PT: None');
  await app.tap('Infrastructure');
  await app.save();

  await app.tab('Plan');
  await expect(app.row('Survey the pump')).toContainText('Overdue');
  await app.row('1 unsupported').click();
  await expect(app.row('Restore water')).toContainText('1 done1 learned1 open');
  await expect(app.row('Reopen schools')).toContainText('Nothing supports this');
  await app.expectAccessible();
  await app.row('Restore water').click();
  await expect(app.row('The east pump is dry')).toBeVisible();
});

test('filters narrow the list; a deleted contact shows as Deleted until restored', async ({ app }) => {
  await app.loadSample();
  const listed = app.page.getByRole('button').filter({ hasText: 'Fictional sample' });
  await app.expectAccessible();
  await app.tap('Type filter');
  await app.tap('KLE');
  await expect(listed).toHaveCount(3);
  await app.tap('Contact filter');
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: /Nadia Orlu/ })
    .click();
  await expect(listed).toHaveCount(2);
  await app.tap('Status filter');
  await app.tap('Planned');
  await expect(listed).toHaveCount(1);

  await listed.click();
  await app.expectAccessible();
  await app.row('District governor').click();
  await app.tap('Delete');
  await app.tap('Move to trash');
  await expect(app.text(/^Deleted$/)).toBeVisible();
  await app.tap('Back');
  await app.tap('Settings');
  await app.row('Restore what you deleted').click();
  await app.tap('Restore Nadia Orlu');
  await expect(app.text('The trash is empty')).toBeVisible();
  await app.tap('Back');
  await app.row('Remove sample data').click();
  await app.tap('Back');
  await expect(app.text('No engagements yet')).toBeVisible();
});

test('sharing an engagement asks about the private records that it cites', async ({ newDevice, server }) => {
  await createTeam(server, [LEAD]);
  const app = await signIn(await newDevice(), server, LEAD);
  await app.logEngagement({ Contacts: 'Nadia Orlu' });
  await app.row('Nadia Orlu').click();
  await app.tap('Edit');
  await app.find('switch', 'Share with team').click();
  await app.tap('Save');
  await expect(app.text('Still private: Nadia Orlu')).toBeVisible();
  await app.tap('Keep them private');
  await expect(app.button('Save')).toBeHidden();
  await app.tap('Back');
  await expect(app.row('Nadia Orlu')).not.toContainText('Private');
  await app.tab('Contacts');
  await expect(app.row('Nadia Orlu')).toContainText('Private');
});

test('on a laptop a detail opens beside its list, by keyboard alone, and Back closes it', async ({ app }) => {
  await app.page.setViewportSize(LAPTOP);
  await app.loadSample();
  await app.row('East pump has been dry').focus();
  await app.page.keyboard.press('Enter');
  await expect(app.find('heading', 'Civil engagement')).toBeVisible();
  await expect(app.row('Market prices')).toBeVisible();
  await expect(app.page).toHaveURL(/\/engagements\/sample-pump-visit$/);
  await app.page.goBack();
  await expect(app.find('heading', 'Civil engagement')).toBeHidden();
  await app.find('tab', 'Plan').focus();
  await app.page.keyboard.press('Enter');
  await app.tab('Frameworks');
  await app.find('radio', 'ASCOPE').focus();
  await app.page.keyboard.press('Space');
  await expect(app.page.getByRole('button', { name: /^Structures: \d+ findings/ })).toBeVisible();
});

test('a refused save brings its field into view and focuses it, each time, even from a folded part', async ({
  app,
}) => {
  await app.tap('New engagement');
  await app.tap('Location and mission objectives');
  await app.fill({ Position: 'behind the market' });
  await app.tap('Location and mission objectives');
  for (let attempt = 0; attempt < 2; attempt++) {
    await app.field('Contacts').click();
    await app.tap('Save');
    await expect(app.field('Position')).toBeFocused();
    await expect(app.field('Position')).toBeInViewport();
  }
  await app.fill({ 'Date and time': '' });
  await app.field('Position').click();
  await app.tap('Save');
  await expect(app.text(/^Choose a date and time$/)).toBeInViewport();
});

test('an engagement’s editor lists what is linked to it, and links a known finding', async ({ app }) => {
  await app.loadSample();
  await app.row('East pump has been dry').click();
  await app.tap('Edit');
  await expect(app.row('Repair the east pump station')).toBeVisible();
  await app.tap('Link a known finding');
  await app.fill({ Search: 'radio mast' });
  await app.row('runs on batteries').click();
  await app.save();
  await app.row('runs on batteries').click();
  await expect(app.row('East pump has been dry')).toBeVisible();
});

test('a follow-up from a shared meeting stays in its writer’s own tasks', async ({ newDevice, server }) => {
  await createTeam(server, [LEAD]);
  const app = await signIn(await newDevice(), server, LEAD);
  await app.tap('New engagement');
  await app.tap('Add follow-up');
  await app.fill({ 'Follow-up 1': 'Ask about diesel' });
  await app.find('switch', 'Share with team').click();
  await app.save();
  await app.tab('Plan');
  await expect(app.row('Ask about diesel')).toBeVisible();
});
