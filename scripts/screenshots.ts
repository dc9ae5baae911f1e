// Regenerates the pictures in docs/screens from the sample data: npm run build && npx tsx scripts/screenshots.ts
import { chromium } from '@playwright/test';
import { App, LAPTOP } from '../e2e/support/app';
import { startServer } from '../e2e/support/server';
import config from '../playwright.config';

const PHONE = { width: 390, height: 844 };

const server = await startServer();
const browser = await chromium.launch(config.use?.launchOptions);
try {
  const app = new App(await (await browser.newContext({ viewport: PHONE })).newPage());
  const shoot = async (path?: string) => {
    // Long enough for a toast to leave and the map to draw.
    await app.page.waitForTimeout(5000);
    return app.page.screenshot({ path });
  };
  await app.onboard(server.url);
  await app.loadSample();
  const phones = [await shoot()];
  await app.row('Agree on fuel').click();
  await app.tap('Meeting brief');
  phones.push(await shoot());
  await app.tap('Back');
  await app.tap('Back');
  await app.tab('Plan', 'Frameworks');
  phones.push(await shoot());
  await app.tab('Map');
  phones.push(await shoot());

  await app.page.setViewportSize(LAPTOP);
  await app.tab('Plan', 'Documents');
  await app.row('Annex K').click();
  await app.row('Capabilities').first().click();
  await shoot('docs/screens/annex.png');

  const sheet = await browser.newPage({ viewport: { width: 4 * (PHONE.width + 12) + 12, height: PHONE.height + 24 } });
  const pictures = phones.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}" style="border-radius:16px">`,
  );
  await sheet.setContent(`<body style="margin:12px;display:flex;gap:12px;background:#d5d6cc">${pictures.join('')}`);
  await sheet.screenshot({ path: 'docs/screens/phones.png' });
} finally {
  await browser.close();
  await server.stop();
}
