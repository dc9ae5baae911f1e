import { execFileSync } from 'node:child_process';
import { expect, test } from '../support/app';
import {
  createTeam,
  emailOf,
  LEAD,
  leadAndMember,
  MEMBER,
  PASSWORD,
  signIn,
  submitSignIn,
  TEAM,
} from '../support/team';

async function openSetting(app, title) {
  await app.tap('Settings');
  await app.row(new RegExp(`^${title}`)).click();
}

test('a lead enrols from the printed address, and a member joins by invite, takes over and removes them', async ({
  newDevice,
  server,
}) => {
  const lead = await newDevice();
  await lead.onboard(server.printedAddress, 'Sign in for team sync');
  await expect(lead.field('Invite or enrolment code')).toHaveValue(/^\w{4}-\w{4}-\w{4}$/);
  await lead.fill({ Name: LEAD, 'E-mail': emailOf(LEAD), Password: 'too short' });
  await lead.tap('Create account');
  await expect(lead.text('Use at least 15 characters')).toBeVisible();
  await lead.expectAccessible();
  await lead.fill({ Password: PASSWORD });
  await lead.tap('Create account');
  await lead.tap('Set up a team');
  await lead.fill({ 'Team name': TEAM });
  await lead.expectAccessible();
  await lead.tap('Create team');
  const code = await lead.text(/^\w{4}-\w{4}$/).innerText();

  const member = await newDevice();
  await member.onboard(server.url);
  await openSetting(member, 'Sign in or create');
  await member.tab('Create account');
  await member.fill({ Name: MEMBER, 'E-mail': emailOf(MEMBER), Password: PASSWORD });
  await member.fill({ 'Invite or enrolment code': code.toLowerCase() });
  await member.tap('Create account');
  await member.row(TEAM).click();
  await expect(member.text(LEAD)).toBeVisible();
  await expect(member.text('Invite code')).toBeHidden();

  await lead.reload();
  await expect(lead.row(MEMBER)).toBeVisible();
  await lead.expectAccessible();
  await lead.tap('Leave team');
  await lead.tap('Leave');
  await expect(lead.text('Make another member a lead first')).toBeVisible();
  await lead.row(MEMBER).click();
  await lead.choose('Lead');
  await expect(lead.find('radio', 'Lead')).toBeChecked();
  await lead.expectAccessible();

  await member.reload();
  await member.row(LEAD).click();
  await member.tap('Remove from team');
  await member.tap('Remove');
  await expect(member.find('heading', '1 member')).toBeVisible();
  await expect(member.text(code)).toBeHidden();
  await lead.reload();
  await expect(lead.button('Join team')).toBeVisible();
});

test('a lead revokes a lost device, which is asked to sign in and keeps working offline', async ({
  newDevice,
  server,
}) => {
  const { lead, member } = await leadAndMember(newDevice, server);
  await openSetting(lead, 'Team');
  await lead.tap('Devices');
  await expect(lead.text('This device')).toBeVisible();
  await lead.expectAccessible();
  await lead.page.getByRole('button', { name: new RegExp(`^Revoke Chrome.*${MEMBER}`) }).click();
  await member.page.goto(`${server.url}/settings/team`);
  await lead.tap('Revoke');
  await expect(lead.text('Device revoked')).toBeVisible();

  await member.unlock();
  await expect(member.text('This device was signed out. Your records are still on this device.')).toBeVisible();
  await member.tap('Continue offline');
  await expect(member.text(LEAD)).toBeVisible();
  await member.tap('Sign in again');
  await submitSignIn(member, MEMBER);
  await expect(member.button('Sign in again')).toBeHidden();
});

test('a password is changed, a disabled account is refused, and an account is deleted', async ({
  newDevice,
  server,
}) => {
  const admin = (...args) =>
    execFileSync(process.execPath, ['dist/ca-planner.js', 'admin', ...args, '--data', server.data]);
  await createTeam(server);
  const app = await signIn(await newDevice(), server, MEMBER);
  await openSetting(app, 'Account');
  await app.expectAccessible();
  await app.tap('Change password');
  await app.fill({ 'Current password': PASSWORD, 'New password': 'a new and longer password' });
  await app.expectAccessible();
  await app.tap('Change password');
  await expect(app.text('Password changed')).toBeVisible();
  await app.tap('Sign out');
  await app.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  admin('disable', emailOf(MEMBER));
  await app.row('Sign in or create').click();
  await app.fill({ 'E-mail': emailOf(MEMBER), Password: 'a new and longer password' });
  await app.tap('Sign in');
  await expect(app.text('This account is disabled')).toBeVisible();
  admin('enable', emailOf(MEMBER));
  await app.tap('Sign in');

  await app.row(emailOf(MEMBER)).click();
  await app.tap('Delete account');
  await app.fill({ Password: 'a new and longer password' });
  await app.expectAccessible();
  await app.tap('Delete my account');
  await expect(app.text('Account deleted')).toBeVisible();
  expect(String(admin('list'))).not.toContain(emailOf(MEMBER));
});
