import { expect, test } from '../support/app';
import { callServer, createTeam, LEAD, leadAndMember, MEMBER, signIn } from '../support/team';

test('records are shared together, reviewed by the lead, and held while sync is off', async ({ newDevice, server }) => {
  const { lead, member } = await leadAndMember(newDevice, server);
  await member.tab('Contacts');
  await member.tap('New contact');
  await member.fill({ Name: 'Amina Yusuf' });
  await member.save();
  await member.tab('Engagements');
  await member.page.getByRole('button', { name: /^New/ }).first().click();
  await member.save();

  await member.tap('Synced');
  await member.find('switch', 'Sync with team').click();
  await member.row('Share several records').click();
  await member.tap('Select all');
  await member.expectAccessible();
  await member.tap('Share 2 records');
  await expect(member.text('Waiting to be sent: 2 records')).toBeVisible();
  await member.expectAccessible();
  await member.find('switch', 'Sync with team').click();
  await expect(member.text('Waiting to be sent')).toBeHidden();
  await member.tap('Back');

  await lead.tap('Synced');
  await lead.row('Engagements to review').click();
  await lead.expectAccessible();
  await lead.row('By Sam Okafor').click();
  await lead.fill({ 'Comment for its author': 'Ask about the well next time.' });
  await lead.expectAccessible();
  await lead.tap('Mark reviewed');
  await lead.tap('Back');
  await expect(lead.text('Nothing to review')).toBeVisible();

  await member.row('Synced').click();
  await expect(member.text(`Reviewed by ${LEAD}`)).toBeVisible();
  await expect(member.text('Ask about the well next time.')).toBeVisible();
});

test('a wrong clock is named, and a rejected edit is undone with its text kept', async ({ newDevice, server }) => {
  const { team, lead, members } = await createTeam(server);
  const setRole = (role) =>
    callServer(server, 'PUT', `/teams/${team.id}/members/${members[0].user.id}`, { role }, lead.accessToken);
  await setRole('lead');
  const owner = await signIn(await newDevice(), server, LEAD);
  const deputy = await newDevice();
  await deputy.page.clock.setSystemTime(Date.now() + 3 * 3_600_000);
  await signIn(deputy, server, MEMBER);
  await expect(deputy.text('clock is 3 hours ahead')).toBeVisible();

  for (const app of [owner, deputy]) await app.tab('Contacts');
  await owner.tap('New contact');
  await owner.fill({ Name: 'Amina Yusuf' });
  await owner.find('switch', 'Share with team').click();
  await owner.save();
  await deputy.row('Amina Yusuf').click();
  await deputy.goOffline();
  await deputy.tap('Edit');
  await deputy.fill({ Role: 'Teacher' });
  await deputy.save();
  await deputy.tap('Back');
  await setRole('member');
  await deputy.goOnline();

  await expect(deputy.text('The team did not accept your change')).toBeVisible();
  await expect(deputy.row('Amina Yusuf')).not.toContainText('Teacher');
  await deputy.tap('View conflicts');
  await deputy.row('Rejected').click();
  await deputy.tap('Keep a private copy');
  await deputy.tap('Back');
  await expect(deputy.row('Teacher')).toContainText('Amina Yusuf');
});

test('one field of an overwritten version is restored, and the other person’s change stands', async ({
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

  await member.goOffline();
  for (const [app, values] of [
    [member, { Role: 'Teacher' }],
    [lead, { Organisation: 'Delta School' }],
  ]) {
    await app.row('Amina Yusuf').click();
    await app.tap('Edit');
    await app.fill(values);
    await app.save();
    await app.tap('Back');
  }
  await member.goOnline();
  await member.tap('View conflicts');
  await member.row('Overwritten').click();
  await member.tap('Restore only Role');
  await expect(lead.row('Amina Yusuf')).toContainText('Teacher, Delta School');

  await member.tap('Back');
  await member.row('Overwritten').click();
  await expect(member.button('Keep the rest as it is')).toBeVisible();
  await expect(member.button('Restore')).toBeHidden();
  await member.tap('Keep the rest as it is');
  await expect(member.text('Settled')).toBeVisible();
  await expect(member.row('Overwritten')).toBeHidden();
  await expect(lead.row('Amina Yusuf')).toContainText('Teacher, Delta School');
});
