import { expect, test } from '../support/app';

test('a number is taken with a thousands comma or in Arabic digits, up to its limit', async ({ app }) => {
  await app.tab('Ready');
  await app.tap('New workout');
  await app.fill({ 'Exercise 1': 'Leg press', Sets: '٣', Reps: '5', Load: '12,000' });
  await app.tap('Save');
  await expect(app.text(/^Use at most 5,000$/)).toBeVisible();
  await app.fill({ Load: '1,200' });
  await app.save();
  await expect(app.text('3 × 5 at 1200 lb').first()).toBeVisible();
});
