import { expect, test } from '../support/app';
import { hasTags, shownPhoto, taggedPhoto } from '../support/photo';
import { LEAD, leadAndMember, MEMBER } from '../support/team';

test('a teammate fetches a photo that has lost its GPS tags, and the lead takes the records over', async ({
  newDevice,
  server,
}) => {
  const { lead, member } = await leadAndMember(newDevice, server);
  await member.tab('Sites');
  await member.tap('New site');
  await member.fill({ Name: 'East Pump' });
  await member.find('switch', 'Share with team').click();
  await member.save();
  await member.tap('Assess');
  await member.upload('Choose photo', await taggedPhoto(member.page));
  await member.fill({ 'Caption 1': 'The pump house' });
  await member.save();

  await lead.tab('Sites');
  await lead.row('East Pump').click();
  await lead.row('1 photo').click();
  // The photo follows its record, so the first request may come too soon.
  await expect(async () => {
    if (await lead.button('Fetch photo').isVisible()) await lead.tap('Fetch photo');
    await expect(lead.page.locator('img[alt="The pump house"]')).toBeAttached({ timeout: 3000 });
  }).toPass();
  const fetched = await shownPhoto(lead.page, 'The pump house');
  expect(fetched.equals(await shownPhoto(member.page, 'The pump house'))).toBe(true);
  expect(hasTags(fetched)).toBe(false);

  await lead.tap('Back');
  await lead.tap('Back');
  await lead.tap('Settings');
  await lead.row('Transfer records').click();
  await lead.find('radiogroup', 'From').getByRole('radio', { name: MEMBER }).click();
  await lead.find('radiogroup', 'To').getByRole('radio', { name: LEAD }).click();
  await lead.expectAccessible();
  await lead.tap('Transfer 2 records');
  await expect(member.text(`Belongs to ${LEAD}. Only they or a lead can edit it.`)).toBeVisible();
  await expect(member.button('Edit')).toBeHidden();
});
