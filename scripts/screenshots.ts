// Regenerates the pictures in docs/screens from the sample data: npm run build && npx tsx scripts/screenshots.ts
import { chromium, expect } from '@playwright/test';
import { App, LAPTOP } from '../e2e/support/app';
import { visit } from '../e2e/support/screens';
import { startServer } from '../e2e/support/server';
import config from '../playwright.config';

const PHONE = { width: 390, height: 844 };
const GAP = 12;
/** The sample mission's zone, so that clock times agree with date-time groups. */
const ZONE = 'Asia/Dubai';

const server = await startServer();
const browser = await chromium.launch(config.use?.launchOptions);
try {
  const app = new App(await (await browser.newContext({ viewport: PHONE, timezoneId: ZONE })).newPage());
  const { page } = app;

  async function shoot(address?: string, settle = 1500) {
    if (address) await visit(app, address);
    await page.waitForTimeout(settle);
    return page.screenshot();
  }

  async function sideBySide(name: string, phones: Buffer[]) {
    const viewport = { width: phones.length * (PHONE.width + GAP) + GAP, height: PHONE.height + 2 * GAP };
    const sheet = await browser.newPage({ viewport });
    const pictures = phones.map(
      (png) => `<img src="data:image/png;base64,${png.toString('base64')}" style="border-radius:16px">`,
    );
    await sheet.setContent(
      `<body style="margin:${GAP}px;display:flex;gap:${GAP}px;background:#d5d6cc">${pictures.join('')}`,
    );
    await sheet.screenshot({ path: `docs/screens/${name}.png` });
    await sheet.close();
  }

  await app.onboard(server.url);
  await app.loadSample();
  await expect(app.text('Fictional sample loaded')).toBeHidden({ timeout: 20_000 });

  const list = await shoot();
  const brief = await shoot('engagements/sample-fuel-talks/brief');
  // The map takes longer to draw.
  await sideBySide('phones', [list, brief, await shoot('plan/frameworks'), await shoot('map/map', 10_000)]);
  await sideBySide('field', [
    await shoot('engage/promises'),
    await shoot('assessments/sample-visit-eastPump-1'),
    await shoot('plan/tasks'),
  ]);

  await page.emulateMedia({ colorScheme: 'dark' });
  const evening = [await shoot('plan/frameworks'), await shoot('missions/sample-mission')];
  await visit(app, 'new/report');
  await app.fill({ From: new Date(Date.now() - 86_400_000).toLocaleDateString('en-CA', { timeZone: ZONE }) });
  await app.tap('Build report');
  await sideBySide('evening', [...evening, await shoot()]);
  await page.emulateMedia({ colorScheme: 'light' });

  await page.setViewportSize(LAPTOP);
  await shoot('documents/sample-annex?section=capabilities', 6000);
  await page.screenshot({ path: 'docs/screens/annex.png' });
  await page.setViewportSize(PHONE);

  const line = 'She will release diesel on Friday';
  await visit(app, 'edit/engagement/sample-fuel-talks?step=notes');
  await app.fill({ 'Discussion notes': `The harbour reserve holds 9,000 litres\nThe district has no tanker\n${line}` });
  const notes = await shoot();
  await app.tap(`Use line: ${line}`);
  await sideBySide('meeting', [brief, notes, await shoot()]);
} finally {
  await browser.close();
  await server.stop();
}
