import { expect, LAPTOP, test } from '../support/app';
import { visit } from '../support/screens';
import { writesSettled } from '../support/storage';

test('on a laptop, a paragraph shows a changed source, is filled again, and keeps a draft through a reload', async ({
  app,
}) => {
  await app.page.setViewportSize(LAPTOP);
  await app.loadSample();
  await app.tab('Plan', 'Documents');
  await app.row('Annex K to OPORD 27-04').click();
  await app.row('Structures').first().click();
  await expect(app.text(/^\d+ pages$/)).toBeVisible();
  await app.expectAccessible();

  await app.row('Delta District Clinic serves').click();
  await app.tap('Edit');
  await app.fill({ 'What you learned': 'Delta District Clinic has closed.' });
  await app.save();
  await app.tap('Back');
  await app.tap('Review');
  await app.tap('Fill it again');
  await app.tap('Fill');
  await expect(app.field('Paragraph text')).toHaveValue(/DELTA DISTRICT CLINIC \(\w+\) has closed/);
  await expect(app.button('Review')).toBeHidden();

  await app.fill({ 'Paragraph text': 'Half a thought' });
  await writesSettled(app.page);
  await app.reload();
  await expect(app.field('Paragraph text')).toHaveValue('Half a thought');
  await app.row('Check and mark final').click();
  await expect(app.text(/^Final/).first()).toBeVisible();
  await expect(app.field('Paragraph text')).toBeHidden();
});

test('filling a paragraph again removes the text of records that have all been deleted', async ({ app }) => {
  await app.loadSample();
  await visit(app, 'documents/sample-annex?section=ngo');
  await app.row('Maren Lund').click();
  await app.tap('Delete');
  await app.tap('Move to trash');
  await app.tap('Review');
  await app.tap('Fill it again');
  await expect(app.text(/^No record is left for 1e\(3\)/)).toBeVisible();
  await app.tap('Fill');
  await expect(app.field('Paragraph text')).toHaveValue('');
});

test('an annex can be exported after the browser’s Forward has left its check open', async ({ app }) => {
  await app.loadSample();
  await visit(app, 'documents/sample-annex?section=mission');
  await app.fill({ 'Paragraph text': '' });
  await app.save();
  await visit(app, 'documents/sample-annex/preview');
  await app.tap('Export Word');
  await app.row('Required, and still empty').click();
  await expect(app.field('Paragraph text')).toBeVisible();
  await app.addressSettled();
  await app.page.goBack();
  await app.tap('Export Word');
  await expect(app.button('Export anyway')).toBeVisible();
  await app.page.goForward();
  await expect(app.button('Export anyway')).toBeHidden();
  await app.addressSettled();
  await app.page.goBack();
  await app.tap('Export Word');
  const file = await app.download('Export anyway');
  expect(file).toMatch(/\.docx$/);
});
