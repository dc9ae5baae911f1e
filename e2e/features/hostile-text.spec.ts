import { HOSTILE } from '@ca/core/testing/hostile';
import { expect, test } from '../support/app';
import { goTo } from '../support/map';

const [MARKUP] = HOSTILE;
const GRID = '38S MB 44054 86254';

const file = (properties) => ({
  name: `${MARKUP}.geojson`,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(
    JSON.stringify({
      type: 'FeatureCollection',
      features: properties.map((each) => ({
        type: 'Feature',
        properties: each,
        geometry: { type: 'Point', coordinates: [44.39898, 33.313959] },
      })),
    }),
  ),
});

test('markup in a partner’s file is shown as text in the preview, a list, a record and on the map', async ({ app }) => {
  const { page } = app;
  // The page's security policy would stop a script anyway, so this watches for the elements themselves.
  await page.evaluate(() => {
    window.injected = [];
    new MutationObserver(() => {
      for (const each of document.querySelectorAll('[onerror], [onmouseover], #root script'))
        window.injected.push(each.outerHTML);
    }).observe(document, { childList: true, attributes: true, subtree: true });
  });
  await app.tap('Settings');
  await app.row('Import a file').click();
  await app.upload('Choose a file', file([{ name: MARKUP, notes: HOSTILE.join(' ') }]));
  await expect(app.find('heading', `${MARKUP}.geojson`)).toBeVisible();
  await app.tap('Import 1 overlay');
  await app.tap('Back');
  await app.upload('Choose a file', file([{ name: MARKUP, role: MARKUP, notes: HOSTILE.join(' ') }]));
  await app.choose('Contacts');
  await app.tap('Import 1 contact');
  await app.tap('Show contacts');
  await app.row(MARKUP).click();
  await expect(app.text(HOSTILE.join(' '))).toBeVisible();
  await app.tap('Back');

  await app.tab('Map');
  await goTo(app, GRID);
  await app.tap('List what is in view');
  await expect(app.page.getByRole('dialog').getByText(MARKUP).first()).toBeVisible();
  expect(await page.evaluate(() => window.injected)).toEqual([]);
});
