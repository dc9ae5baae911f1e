import { readFileSync } from 'node:fs';
import { expect, LAPTOP, test } from '../support/app';
import { addContact, openSetting, receiveFile, saveBackup, sealFile, typePassphrase } from '../support/backup';
import { shownPhoto, taggedPhoto } from '../support/photo';
import { LEAD, leadAndMember, MEMBER, signIn } from '../support/team';

test('lost phone: a backup brings records and photos to a new laptop', async ({ app, newDevice, server }) => {
  await app.logEngagement({ Contacts: 'Tomas Berin', Objectives: 'Why the east pump is weak' });
  await app.tab('Sites');
  await app.tap('New site');
  await app.fill({ Name: 'East Pump' });
  await app.save();
  await app.tap('Assess');
  await app.upload('Choose photo', await taggedPhoto(app.page));
  await app.fill({ 'Caption 1': 'The pump house' });
  await app.save();
  const photo = await shownPhoto(app.page, 'The pump house');
  await app.tap('Back');
  await app.tap('Back');

  await openSetting(app, 'No backup yet · 4 records with no other copy');
  const path = await saveBackup(app);
  await expect(app.row('Last backup')).not.toContainText('no other copy');
  const bytes = readFileSync(path);
  expect(bytes.includes('Tomas') || bytes.includes('JFIF')).toBe(false);

  const laptop = await newDevice({ viewport: LAPTOP });
  await laptop.onboard(server.url, 'Restore a backup');
  await laptop.upload('Choose file', { name: 'a.caplan', mimeType: 'text/plain', buffer: bytes.subarray(0, -100) });
  await expect(laptop.text('This file is cut off')).toBeVisible();
  await laptop.upload('Choose file', path);
  await typePassphrase(laptop, 'eight goats cross the ford');
  await expect(laptop.text('That is not this file’s passphrase')).toBeVisible();
  await expect(laptop.text('No engagements yet')).toBeVisible();
  await laptop.expectAccessible();
  await typePassphrase(laptop);
  await expect(laptop.text('4 records · 1 photo')).toBeVisible();
  await laptop.tap('Restore');
  await expect(laptop.text('4 records restored')).toBeVisible();
  await laptop.tap('Done');

  await laptop.reload();
  await expect(laptop.row('Why the east pump is weak')).toContainText('Tomas Berin');
  await laptop.tab('Sites');
  await laptop.row('East Pump').click();
  await laptop.row(/\d{4}/).last().click();
  expect((await shownPhoto(laptop.page, 'The pump house')).equals(photo)).toBe(true);
});

test('file exchange: with no server a member’s work reaches the lead, who carries it in once', async ({
  newDevice,
  server,
}) => {
  const { lead, member } = await leadAndMember(newDevice, server);
  for (const app of [lead, member]) await app.goOffline();
  await addContact(member, 'Amina Yusuf', { shared: true });
  await addContact(member, 'Private Person');
  await openSetting(member, 'Wipe all data');
  await expect(member.text('1 shared but not yet sent')).toBeVisible();
  await expect(member.row('No backup yet')).toBeVisible();
  await member.tap('Back');
  await member.row('Make a team file').click();
  const path = await sealFile(member, 'Save 1 record');
  await member.tap('Back');

  await receiveFile(lead, path);
  await expect(lead.find('heading', 'New')).toBeVisible();
  await expect(lead.text('Amina Yusuf')).toBeVisible();
  await lead.expectAccessible();
  await lead.tap('Import');
  await expect(lead.text('1 record imported')).toBeVisible();
  await lead.tap('Done');
  await receiveFile(lead, path);
  await expect(lead.text('1 record is already up to date')).toBeVisible();
  await lead.tap('Import');
  await lead.tap('Done');
  await expect(lead.button('1 pending')).toBeVisible();

  await lead.goOnline();
  await expect(lead.button('Synced')).toBeVisible();
  const laptop = await signIn(await newDevice(), server, LEAD);
  await laptop.tab('Contacts');
  await expect(laptop.row('Amina Yusuf')).toHaveCount(1);
  await member.goOnline();
  await expect(member.button('Synced')).toBeVisible();
  await lead.tab('Contacts');
  for (const app of [lead, member, laptop]) await expect(app.row('Amina Yusuf')).toHaveCount(1);
  for (const app of [lead, laptop]) await expect(app.row('Private Person')).toBeHidden();
  await lead.row('Amina Yusuf').click();
  await expect(lead.text(MEMBER)).toBeVisible();
});

test('file exchange: a handover file passes chosen records to a user in local mode', async ({
  app,
  newDevice,
  server,
}) => {
  for (const name of ['Amina Yusuf', 'Not Chosen']) await addContact(app, name);
  await openSetting(app, 'Make a handover file');
  await app.row('0 of 2 chosen').click();
  await app.find('checkbox', 'Amina Yusuf').click();
  await app.tap('Done');
  const path = await sealFile(app, 'Save 1 record');

  const next = await newDevice();
  await next.onboard(server.url);
  await receiveFile(next, path);
  await next.tap('Import');
  await next.tap('Done');
  await next.tab('Contacts');
  await expect(next.row('Amina Yusuf')).toBeVisible();
  await expect(next.row('Not Chosen')).toBeHidden();
});
