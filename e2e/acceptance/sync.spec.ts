import { expect, test } from '../support/app';
import { LEAD, leadAndMember, MEMBER } from '../support/team';

const WITHIN_30_SECONDS = { timeout: 30_000 };

const showScope = (app, scope) => app.page.getByRole('radio', { name: new RegExp(`^${scope}`) }).click();

async function newTeamTask(app, Title) {
  await app.tab('Plan');
  await showScope(app, 'Team');
  await app.tap('New task');
  await app.fill({ Title });
}

async function edit(app, row, values) {
  await app.row(row).click();
  await app.tap('Edit');
  await app.fill(values);
  await app.save();
  await app.tap('Back');
}

test('check 3: an offline edit to a shared task is pending, then reaches a second device', async ({
  newDevice,
  server,
}) => {
  const { lead, member } = await leadAndMember(newDevice, server);
  await newTeamTask(member, 'Survey the bridge');
  await member.save();
  await lead.tab('Plan');
  await showScope(lead, 'Team');
  await expect(lead.row('Survey the bridge')).toBeVisible();

  await member.goOffline();
  await edit(member, 'Survey the bridge', { Title: 'Survey the ford' });
  await expect(member.button('1 pending')).toBeVisible();
  await expect(lead.row('Survey the ford')).toBeHidden();

  await member.goOnline();
  await expect(member.button('Synced')).toBeVisible(WITHIN_30_SECONDS);
  await expect(member.button('1 pending')).toBeHidden();
  await expect(lead.row('Survey the ford')).toBeVisible(WITHIN_30_SECONDS);
});

test('check 4: of two offline edits to a contact the later wins, and the earlier is under Conflicts', async ({
  newDevice,
  server,
}) => {
  const { lead, member } = await leadAndMember(newDevice, server);
  for (const app of [lead, member]) await app.tab('Contacts');
  await member.tap('New contact');
  await member.fill({ Name: 'Amina Yusuf' });
  await member.find('switch', 'Share with team').click();
  await member.save();
  await expect(lead.row('Amina Yusuf')).toBeVisible();

  for (const app of [lead, member]) await app.goOffline();
  await edit(member, 'Amina Yusuf', { Role: 'Teacher' });
  await edit(lead, 'Amina Yusuf', { Role: 'Head teacher' });
  // The later edit arrives first, so the order of arrival cannot be what decides.
  for (const app of [lead, member]) {
    await app.goOnline();
    await expect(app.button('Synced')).toBeVisible(WITHIN_30_SECONDS);
  }

  for (const app of [lead, member]) {
    await expect(app.row('Amina Yusuf')).toContainText('Head teacher');
    await app.tap('View conflicts');
    await app.expectAccessible();
    await app.row('Overwritten').click();
    await expect(app.text(/^Teacher$/)).toBeVisible();
    await expect(app.text(/^Head teacher$/).last()).toBeVisible();
    await app.expectAccessible();
  }

  await member.tap('Restore');
  await expect(member.text('No conflicts')).toBeVisible();
  await expect(lead.text('The record now says the same as this version.')).toBeVisible();
});

test('check 12: a member cannot assign a team task to another member', async ({ newDevice, server }) => {
  const { lead, member } = await leadAndMember(newDevice, server);
  await newTeamTask(member, 'Meet the mayor');
  await expect(member.find('radio', MEMBER)).toBeVisible();
  await expect(member.find('radio', LEAD)).toHaveCount(0);
  await expect(member.text('Only a lead can assign tasks to others')).toBeVisible();
  await member.save();

  await newTeamTask(lead, 'Inspect the clinic');
  await lead.choose(MEMBER);
  await lead.save();
  await showScope(member, 'Mine');
  await member.row('Inspect the clinic').click();
  await expect(member.text(`Belongs to ${LEAD}`)).toBeVisible();
  await expect(member.button('Edit')).toBeHidden();
  await member.choose('Doing');
  await showScope(lead, 'Team');
  await expect(lead.row('Inspect the clinic')).toContainText('Doing');
});
