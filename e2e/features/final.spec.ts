import { expect, test } from '../support/app';
import { pdfText } from '../support/pdf';
import { leadAndMember } from '../support/team';

test('a final report stays as it was sent when an offline edit arrives, which is restored after reopening', async ({
  newDevice,
  server,
}) => {
  const { lead, member } = await leadAndMember(newDevice, server);
  await member.tab('Plan', 'Documents');
  await member.tap('New document');
  await member.row('built from records').click();
  await member.tap('Build report');
  await member.tap('Edit');
  await member.fill({ 'Text 1': 'The clinic is open.' });
  await member.find('switch', 'Share with team').click();
  await member.save();
  await lead.tab('Plan', 'Documents');
  await lead.row('SITREP').click();
  await expect(lead.text('The clinic is open.')).toBeVisible();

  await member.goOffline();
  await member.tap('Edit');
  await member.fill({ 'Text 1': 'The clinic has closed.' });
  await member.save();
  await lead.tap('Mark final');
  await expect(lead.text('Final, so it cannot be edited.')).toBeVisible();
  await member.goOnline();
  for (const app of [lead, member]) {
    await expect(app.text('An edit of this document was set aside.')).toBeVisible();
    await expect(app.text('The clinic is open.')).toBeVisible();
  }
  await lead.tap('Preview and export');
  expect(pdfText(await lead.download('Export PDF'))).toContain('The clinic is open.');

  await member.tap('Compare');
  await member.row('Not in the final').click();
  await expect(member.text('marked final without this version')).toBeVisible();
  await expect(member.button('Restore')).toBeHidden();
  await lead.tap('Back');
  await lead.tap('Reopen as a draft');
  await member.tap('Restore');
  await expect(lead.text('The clinic has closed.')).toBeVisible();
});
