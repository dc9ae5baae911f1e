import { expect, test } from '../support/app';
import { startDrawing, tapMap } from '../support/map';

test('check 10: a polygon with 2 points is rejected', async ({ app }) => {
  await app.tab('Map');
  await startDrawing(app, 'Polygon');
  await tapMap(app, -80, -40);
  await tapMap(app, 80, -40);
  await expect(app.text(/^2 points/)).toBeVisible();
  await app.tap('Save');
  await expect(app.text('Polygon needs at least 3 points')).toBeVisible();
  await app.expectAccessible();

  await tapMap(app, 0, 80);
  await app.tap('Save');
  await app.tap('List what is in view');
  await expect(app.text(/^Polygon · 3 points/)).toBeVisible();
});
