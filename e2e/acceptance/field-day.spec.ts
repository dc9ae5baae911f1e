import { readFileSync } from 'node:fs';
import { expect, test } from '../support/app';
import { pdfText } from '../support/pdf';
import { hasTags, shownPhoto, taggedPhoto } from '../support/photo';

test('field day: offline, a meeting and a water point reach the day’s SITREP and the next brief', async ({ app }) => {
  await app.goOffline();
  await app.logEngagement({ Contacts: 'Tomas Berin', Objectives: 'Why the east pump is weak' });
  await app.row('Tomas Berin').click();
  await app.tap('Meeting brief');
  await expect(app.text('This is the first meeting on record.')).toBeVisible();
  await expect(app.find('heading', 'Worth asking')).toBeVisible();

  await app.tap('Start notes');
  await app.fill({ 'Discussion notes': 'The water board has no spare parts\nBring an engineer on Friday' });
  await app.tap('Use line: Bring an engineer on Friday');
  await app.tap('We promised');
  await app.tap('Use line: The water board has no spare parts');
  await app.tap('Capabilities');
  await app.save();
  await app.tap('Back');

  await app.tab('Sites');
  await app.tap('New site');
  await app.fill({ Name: 'East Pump', Position: '41L PL 12045 59504' });
  await app.choose('Water point');
  await app.tap('Choose: Contacts');
  await app.find('checkbox', 'Tomas Berin').click();
  await app.tap('Done');
  await app.save();
  await app.tap('Assess');
  await app.choose('Failing');
  await app.fill({ 'People served': '400', 'Water supplied a day (litres)': '2000' });
  const photo = await taggedPhoto(app.page);
  expect(hasTags(photo.buffer)).toBe(true);
  await app.upload('Choose photo', photo);
  await app.fill({ 'Caption 1': 'The pump house' });
  await app.expectAccessible();
  await app.save();
  await expect(app.text(/^5 litres per person per day, below the Sphere minimum of 15/)).toBeVisible();
  expect(hasTags(await shownPhoto(app.page, 'The pump house'))).toBe(false);

  await app.tap('Write report');
  await app.tap('Build report');
  await app.tap('Preview and export');
  const assessment = await app.download('Export PDF');
  expect(pdfText(assessment)).toMatch(/Working taps Unknown.*Photo 1\. The pump house/);
  expect(readFileSync(assessment).includes('DCTDecode')).toBe(true);
  expect(hasTags(readFileSync(assessment))).toBe(false);
  for (let screens = 0; screens < 4; screens++) await app.tap('Back');

  await app.tab('Plan', 'Documents');
  await app.tap('New document');
  await app.row('built from records').click();
  await app.expectAccessible();
  await app.tap('Build report');
  await app.tap('Preview and export');
  const sitrep = pdfText(await app.download('Export PDF'));
  expect(sitrep).toMatch(
    /1\. Done .*with Tomas Berin.*EAST PUMP \(41LPL1204559504\).*5 litres per person per day.*1 photo taken/,
  );
  expect(sitrep).toMatch(/3\. Findings . The water board has no spare parts/);
  expect(sitrep).toMatch(/4\. Promises made or settled . Bring an engineer on Friday \(We owe; Tomas Berin\)/);
  await app.tap('Back');
  await app.tap('Back');

  await app.tab('Engage', 'Contacts');
  await app.row('Tomas Berin').click();
  await app.tap('New engagement with this contact');
  await app.fill({ Objectives: 'Engineer’s visit' });
  await app.save();
  await app.row('Engineer’s visit').click();
  await app.tap('Meeting brief');
  await expect(app.row('We owe')).toContainText('Bring an engineer on Friday');
  await expect(app.row('Capabilities').first()).toContainText('The water board has no spare parts');
  await expect(app.row('5 litres per person per day')).toContainText('East Pump');
  await app.expectAccessible();
  await app.tap('Print');
  await expect(app.text(/^1 page$/)).toBeVisible();
  expect(pdfText(await app.download('Export PDF'))).toMatch(
    /Open promises Bring an engineer.*Sites East Pump.*What we learned The water board/,
  );
});
