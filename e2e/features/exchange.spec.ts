import { readFile } from 'node:fs/promises';
import { expect, test } from '../support/app';
import { goTo } from '../support/map';

const file = (name, text) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });

const SHEET = file(
  'partners.csv',
  [
    'Fictional partners',
    'Qui;Téléphone;Lat;Lon;Notes',
    'Zoë Núñez;+999 555 0101;41,25;12,5;Prefers mornings',
    'Idris Vanu;+999 555 0102;41,26;12,6;',
    'Bad Row;+999 555 0103;north;12,7;',
  ].join('\r\n'),
);

async function open(app, row) {
  await app.tap('Settings');
  await app.row(row).click();
}

test('a contact sheet is corrected, imported once, exported without names and undone', async ({ app }) => {
  await open(app, 'Import a file');
  await app.expectAccessible();
  await app.upload('Choose a file', file('cut.kml', '<kml><Placemark>'));
  await expect(app.text('This file is cut short')).toBeVisible();

  async function preview() {
    await app.upload('Choose a file', SHEET);
    await app.tap('Match columns');
    await app.tap('Qui: Keep in the notes');
    await app.tap('Name');
    await app.find('switch', 'Swap latitude and longitude').click();
  }
  await preview();
  await app.tap('Match columns');
  await expect(app.text('12.50000, 41.25000')).toBeVisible();
  await app.page.getByRole('checkbox', { name: /Idris Vanu/ }).click();
  await app.expectAccessible();
  await app.tap('Import 1 contact');
  await expect(app.text('3 items in the file, 2 skipped.')).toBeVisible();
  await expect(app.text('Row 4 · You left it out.')).toBeVisible();
  await expect(app.text(/Row 5 · .* not a latitude and longitude/)).toBeVisible();
  await app.expectAccessible();

  await app.reload();
  await preview();
  await app.tap('Match columns');
  await expect(app.text('Row 3 · You already have it.')).toBeVisible();
  await app.tap('Import 1 contact');
  await app.tap('Undo import');
  await expect(app.text('Removed 1 contact.')).toBeVisible();

  await app.tap('Back');
  await open(app, 'Export map layers');
  await app.page.getByRole('checkbox', { name: /Contacts/ }).click();
  await app.expectAccessible();
  const guarded = await readFile(await app.download('Export 1 item'), 'utf8');
  expect(guarded).toContain('<coordinates>41.25,12.5</coordinates>');
  expect(guarded).not.toMatch(/Zoë|mornings|0101/);
  await app.find('switch', 'Include names and notes').click();
  await app.choose('CSV');
  expect(await readFile(await app.download('Export 1 item'), 'utf8')).toMatch(
    /Zoë Núñez,12.5,41.25,.*Prefers mornings/,
  );

  await app.tap('Back');
  await app.row('Import a file').click();
  await app.tap('Undo partners.csv');
  await app.tap('Undo import');
  await expect(app.text('Recent imports')).toBeHidden();
});

test('the map opens on what was imported', async ({ app }) => {
  await app.tab('Map');
  await goTo(app, '38S MB 44054 86254');
  await app.tap('Import');
  const well = '<kml><Placemark><name>Well</name><Point><coordinates>33,2</coordinates></Point></Placemark></kml>';
  await app.upload('Choose a file', file('well.kml', well));
  await app.page.getByRole('button', { name: /^Import 1 / }).click();
  await app.tap('Show map');
  await expect(app.text(/36N [VW]H \d{5} 21\d{3}/)).toBeVisible();
});
