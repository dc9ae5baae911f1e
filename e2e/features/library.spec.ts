import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from '../support/app';
import { assistantDevice, sendFirst } from '../support/assistant';
import { createTeam, LEAD, signIn } from '../support/team';

const SOP = `# Unit SOP

## Ferries

1-1. A ferry inspection covers the ramp, the winch and the life jackets before any relief cargo is loaded.

1-2. The harbour master signs the manifest.
`;

test('offline, the primer answers by acronym, a PDF is added and searched, and nonsense finds nothing', async ({
  app,
}) => {
  const printed = await app.page.context().newPage();
  await printed.setContent(
    '<h1>Wells</h1><p>Chlorinate a flooded well with bleach and leave it overnight before anyone drinks from it.</p>',
  );
  const pdf = { name: 'Wells.pdf', mimeType: 'application/pdf', buffer: await printed.pdf() };
  await printed.close();
  await app.goOffline();
  await app.tab('Assistant');
  await app.row('Library').click();
  await expect(app.text('Primer: Civil Affairs')).toBeVisible();
  await app.fill({ 'Search the library': 'what is a CMOC' });
  await expect(app.text(/^Reading CMOC as “civil-military operations center”/i)).toBeVisible();
  await app
    .row(/civil-military operations center/i)
    .first()
    .click();
  await expect(app.text(/^A summary of FM 3-57/)).toBeVisible();
  await app.expectAccessible();
  await app.tap('Back');

  await app.tap('Publications');
  await app.upload('Add a publication', [{ name: 'Empty.txt', mimeType: 'text/plain', buffer: Buffer.from(' ') }, pdf]);
  await expect(app.text('Empty.txt: This file holds no text.')).toBeVisible();
  await expect(app.button('Remove Wells')).toBeVisible();
  await app.expectAccessible();
  await app.tap('Back');
  await app.fill({ 'Search the library': 'chlorinating flooded wells' });
  await expect(app.row('Chlorinate a flooded well')).toBeVisible();
  await app.fill({ 'Search the library': 'sourdough croissant recipe' });
  await expect(app.text('Nothing in the library fits')).toBeVisible();
});

test('a publication that the operator offers is downloaded, cited by paragraph, and removed', async ({
  newDevice,
  server,
}) => {
  mkdirSync(join(server.data, 'publications'), { recursive: true });
  writeFileSync(join(server.data, 'publications', 'Unit SOP.md'), SOP);
  await createTeam(server, [LEAD]);
  const app = await signIn(await newDevice(), server, LEAD);
  await app.tab('Assistant');
  await app.row('Library').click();
  await app.tap('Publications');
  await app.tap('Check the server');
  await app.tap('Download Unit SOP.md');
  await expect(app.text('Unit SOP added')).toBeVisible();
  await app.tap('Back');
  await app.fill({ 'Search the library': 'ferry inspecton' });
  await expect(app.row('covers the ramp')).toContainText('1-1');
  await app.tap('Publications');
  await app.tap('Remove Unit SOP');
  await app.tap('Remove');
  await app.tap('Back');
  await expect(app.row('covers the ramp')).toBeHidden();
});

test('a doctrine question is answered from the primer, and its citation opens the passage', async ({
  newDevice,
  server,
}) => {
  const app = await assistantDevice(newDevice, server);
  await app.find('checkbox', 'Doctrine question').click();
  await sendFirst(app, 'What is civil reconnaissance?');
  await app.page
    .getByRole('link', { name: /^Source 1: .*FM 3-57/ })
    .first()
    .click();
  await expect(app.text(/^A summary of FM 3-57/)).toBeVisible();
  await expect(app.find('heading', 'Primer')).toBeVisible();
});
