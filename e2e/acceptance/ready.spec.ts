import { expect, test } from '../support/app';
import { enterAcft } from '../support/ready';

test('check 5: each event’s points match the table, and the total is their sum', async ({ app }) => {
  await app.tab('Ready', 'ACFT');
  await enterAcft(app);
  const points = {
    Deadlift: 96,
    'Power throw': 60,
    'Push-ups': 60,
    'Sprint-drag-carry': 60,
    Plank: 100,
    'Two-mile run': 60,
  };
  const names = Object.entries(points).map(([event, earned]) => `${event}: ${earned} points`);
  for (const name of names) await expect(app.find('status', name)).toBeVisible();
  await expect(app.find('status', 'Total')).toContainText('436 of 600');
  await app.expectAccessible();
  await app.tap('Save');
  for (const name of names) await expect(app.find('group', name)).toBeVisible();
  await expect(app.row('12 Jun 2026')).toContainText('436 of 600');
});

test('check 6: a second test on a later date gives a trend chart of 2 points', async ({ app }) => {
  await app.tab('Ready', 'ACFT');
  await enterAcft(app);
  await app.tap('Save');
  await expect(app.text('Log another test to see trends')).toBeVisible();
  await enterAcft(app, { date: '2026-12-12', deadlift: '340' });
  await app.tap('Save');
  const chart = app.find('img', 'Total trend chart, 2 points: 436 on 12 Jun 2026, 440 on 12 Dec 2026');
  await expect(chart.locator('svg text').filter({ hasText: /^4\d\d$/ })).toHaveText(['436', '440']);
  await app.expectAccessible();
});

test('check 7: a run with a critical item failed has the outcome fail', async ({ app }) => {
  await app.tab('Ready', 'Airborne');
  await app.choose('Checklists');
  await app.tap('New checklist');
  await app.upload('Import items from a file', {
    name: 'Kit.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from('item,critical\nMap,no\nRadio,yes'),
  });
  await app.row('2. Radio').click();
  await app.tap('Move item 2 up');
  await expect(app.row('2. Map')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Save');
  await app.tap('Start a run');
  await app.tap('Start');
  await app.fill({ Note: 'No battery' });
  await app.tap('Fail');
  await expect(app.find('heading', 'Map')).toBeVisible();
  await app.reload();
  await expect(app.find('heading', 'Map')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Pass');
  await app.tap('Finish');
  await expect(app.find('heading', 'Outcome: Fail')).toBeVisible();
  await expect(app.text('No battery')).toBeVisible();
});
