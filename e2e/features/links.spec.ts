import { expect, test } from '../support/app';
import { leadAndMember, MEMBER } from '../support/team';

test('a private contact reads Not shared to a teammate, and a private finding enters a shared annex only if asked', async ({
  newDevice,
  server,
}) => {
  const { lead, member } = await leadAndMember(newDevice, server);
  await member.logEngagement({ Contacts: 'Nadia Orlu', Objectives: 'Agree on fuel' });
  await member.row('Agree on fuel').click();
  await member.tap('Add finding');
  await member.fill({ 'What you learned': 'The governor directs the relief' });
  await member.choose('Political');
  await member.choose('People');
  await member.save();
  await member.tap('Edit');
  await member.find('switch', 'Share with team').click();
  await member.tap('Save');
  await member.tap('Keep them private');
  await expect(member.button('Save')).toBeHidden();

  await lead.row('Agree on fuel').click();
  await expect(lead.find('heading', 'Key leader engagement')).toBeVisible();
  await expect(lead.text(/^Not shared$/).last()).toBeVisible();
  expect(await lead.page.content()).not.toMatch(/Nadia|governor/);

  await member.tap('Back');
  await member.tab('Plan', 'Documents');
  await member.tap('New document');
  await member.row('The civil affairs annex').click();
  await member.find('switch', 'Share with team').click();
  await member.save();
  await member.row('Fill the whole annex').click();
  const finding = member.page.getByRole('checkbox', { name: /The governor directs/ });
  await expect(member.find('switch', 'Use private records')).not.toBeChecked();
  await expect(finding).toHaveCount(0);
  await member.find('switch', 'Use private records').click();
  await expect(finding.first()).toBeVisible();
});

test('a report that names a private contact is shared only if asked, alone or with others', async ({
  newDevice,
  server,
}) => {
  const { member: app } = await leadAndMember(newDevice, server);
  await app.tap('New engagement');
  await app.fill({ Contacts: 'Nadia Orlu', Objectives: 'Agree on fuel' });
  await app.choose('Conducted');
  await app.save();
  await app.row('Agree on fuel').click();
  await app.tap('Edit');
  await app.find('switch', 'Share with team').click();
  await app.tap('Save');
  await app.tap('Keep them private');
  await app.tap('Back');

  await app.tab('Plan', 'Documents');
  await app.tap('New document');
  await app.row('built from records').click();
  await app.tap('Build report');
  await app.tap('Edit');
  await app.find('switch', 'Share with team').click();
  await app.tap('Save');
  await expect(app.text('written from 1 private record')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Back');
  await app.tap('Back');

  await app.tap('Synced');
  await app.row('Share several records').click();
  await app.page.getByRole('checkbox', { name: /SITREP/ }).click();
  await app.tap('Share 1 record');
  await app.tap('Keep them private');
  await expect(app.text('written from 1 private record')).toBeVisible();
});

test('the browser’s Back closes a question about the screen that it leaves', async ({ app }) => {
  await app.logEngagement({ Objectives: 'Agree on fuel' });
  await app.row('Agree on fuel').click();
  await app.tap('Delete');
  await expect(app.button('Move to trash')).toBeVisible();
  await app.page.goBack();
  await expect(app.button('Move to trash')).toBeHidden();
  await expect(app.row('Agree on fuel')).toBeVisible();
});

test('someone who has been removed is still named on their records', async ({ newDevice, server }) => {
  const { lead, member } = await leadAndMember(newDevice, server);
  await member.tap('New engagement');
  await member.fill({ Objectives: 'Agree on fuel' });
  await member.find('switch', 'Share with team').click();
  await member.save();
  await expect(lead.row('Agree on fuel')).toBeVisible();

  await lead.tap('Settings');
  await lead.row(/^Team/).click();
  await lead.row(MEMBER).click();
  await lead.tap('Remove from team');
  await lead.tap('Remove');
  await expect(lead.find('heading', '1 member')).toBeVisible();
  await lead.tap('Back');
  await lead.row('1 waiting').click();
  await expect(lead.text(`By ${MEMBER} (former member)`)).toBeVisible();
});
