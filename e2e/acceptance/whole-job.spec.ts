import { readFileSync } from 'node:fs';
import { expect, test } from '../support/app';
import { pdfText } from '../support/pdf';

test('whole job: with no account and no network, a meeting becomes a finding and then an exported Annex K', async ({
  app,
  server,
}) => {
  await app.goOffline();
  await server.stop();
  await app.reload();

  await app.logEngagement({ Contacts: 'Inés Serrano', Objectives: 'Assess the clinic' });
  await app.row('Inés Serrano').click();
  await app.tap('Add finding');
  await app.fill({ 'What you learned': 'Delta Clinic serves 12,000 people, say Томас Берин and محمد' });
  await app.choose('Infrastructure');
  await app.choose('Structures');
  await app.tap('Place, date, confidence and links');
  await app.fill({ Place: 'Delta Clinic', Position: '38p kt 97901 82044' });
  await app.save();
  await app.tap('Back');
  await app.tab('Plan', 'Frameworks');
  await expect(app.button('Infrastructure × Structures: 1 finding')).toBeVisible();

  await app.tab('Documents');
  await app.tap('New document');
  await app.row('The civil affairs annex').click();
  await app.fill({ 'Order number': '27-04', 'Issuing headquarters': '2nd Brigade' });
  await app.save();
  await app.row('Mission').filter({ hasText: /^2/ }).click();
  await app.fill({ 'Paragraph text': 'Team 1 assesses the district’s clinics.' });
  await app.save();
  await app.row('Fill the whole annex').click();
  await app.expectAccessible();
  await app.tap('Fill');
  await expect(app.text('1 paragraph filled')).toBeVisible();

  await app.tap('Preview and export');
  await app.tap('Export PDF');
  await expect(app.row('Sustainment')).toContainText('Required, and still empty.');
  const text = pdfText(await app.download('Export anyway'));
  expect(text).toMatch(
    /^UNCLASSIFIED DRAFT .*ANNEX K \(CIVIL AFFAIRS OPERATIONS\) TO OPERATION ORDER 27-04—2nd Brigade/,
  );
  expect(text).toMatch(
    /f\. \(U\) Civil Considerations\..*\(2\) \(U\) Structures\. DELTA CLINIC \(38PKT9790182044\) serves 12,000 people, say Томас Берин/,
  );
  expect(text).toMatch(/2\. \(U\) Mission\. Team 1 assesses the district’s clinics\..*5\. \(U\) Command and Signal/);
  expect(text).toMatch(/K-1 UNCLASSIFIED.*K-2 UNCLASSIFIED/);

  await app.tap('Export Word');
  expect(readFileSync(await app.download('Export anyway')).includes('word/document.xml')).toBe(true);
  await app.tap('Export text');
  expect(readFileSync(await app.download('Export anyway'), 'utf8')).toContain('say Томас Берин and محمد.');
});
