import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import { expect, test } from '../support/app';
import { goTo, mapOf, shareOfColour, startDrawing, tapMap } from '../support/map';
import { createAccount, LEAD, leadAndMember, signIn } from '../support/team';

const BANNER = 'Map tiles unavailable offline – showing cached area';
const BAGHDAD = '38S MB 44054 86254';
const PACK = 'apps/mobile/src/features/map/assets/island.pmtiles';
/** Past the part of a pack that is read to check it. */
const CUT_AT = 100_000;
const [WATER, HIGHWAY, RED, CONTACT] = [
  [185, 213, 227],
  [245, 217, 143],
  [194, 40, 30],
  [31, 86, 117],
];

const expectDrawn = (app, colour) => expect.poll(() => shareOfColour(app, colour)).toBeGreaterThan(0.0004);

async function addContact(app, Name, Position) {
  await app.tap('New contact');
  await app.tap('Location, languages and notes');
  await app.fill({ Name, Position });
  await app.tap('Save');
}

test('a shape is drawn, reshaped, and found again after a reload', async ({ app }) => {
  await app.tab('Map');
  await goTo(app, BAGHDAD);
  await expect(app.text(BANNER)).toBeVisible();
  await app.expectAccessible();
  await startDrawing(app, 'Polygon');
  for (const [dx, dy] of [
    [-100, -60],
    [100, -60],
    [100, 90],
    [-100, 90],
    [-150, 0],
  ])
    await tapMap(app, dx, dy);
  await app.tap('Undo');
  // 200 by 150 pixels of 2 metres each.
  await expect(app.text('4 points · 11.9 ha · 1.4 km around')).toBeVisible();

  const { x, y, width, height } = await mapOf(app).boundingBox();
  await app.page.mouse.move(x + width / 2 + 100, y + height / 2 + 90);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width / 2, y + height / 2 + 90, { steps: 5 });
  await app.page.mouse.up();
  await expect(app.text(/^4 points · 8\.9 ha/)).toBeVisible();
  await tapMap(app, -100, 90);
  await app.tap('Remove this point');
  await app.fill({ Label: 'Camp perimeter' });
  await app.choose('Red');
  await app.tap('Save');
  await expect(app.button('Draw')).toBeVisible();

  await app.reload();
  await expectDrawn(app, RED);
  await app.tap('List what is in view');
  await expect(app.find('heading', 'Camp perimeter')).toBeVisible();
  await expect(app.text(/^Polygon · 3 points · 6 ha/)).toBeVisible();
  await app.expectAccessible();
});

test('from a cold start with no network and no location, the map draws and asks nobody else', async ({
  app,
  server,
}) => {
  const hosts = new Set();
  app.page
    .context()
    .on('request', (request) => request.url().startsWith('http') && hosts.add(new URL(request.url()).origin));
  await app.loadSample();
  await app.goOffline();
  await app.reload();
  await app.tab('Map');
  // The sample's shapes lie over the road.
  await app.tap('Layers');
  await app.page.getByRole('switch', { name: /overlays|shapes/i }).click();
  await app.tap('Close');
  for (const colour of [WATER, HIGHWAY]) await expectDrawn(app, colour);
  await expect(app.text('Varna Island is fictional')).toBeVisible();
  await app.tap('List what is in view');
  await expect(app.row('Nadia Orlu').first()).toBeVisible();
  expect([...hosts]).toEqual([server.url]);
});

test('pins on one spot open a choice, a layer can be hidden, and a long press adds a point', async ({ app }) => {
  await app.tab('Contacts');
  await addContact(app, 'Amal Nasser', BAGHDAD);
  await addContact(app, 'Basil Nasser', BAGHDAD);
  await app.tab('Map');
  await expect(app.text(BAGHDAD)).toBeVisible();
  await tapMap(app);
  await app.row('Basil Nasser').filter({ visible: true }).click();
  await expect(app.find('heading', 'Contact')).toBeVisible();
  await app.tap('Back');

  await app.tap('Layers');
  await app.find('switch', 'Contacts').click();
  await app.expectAccessible();
  await app.tap('Close');
  await tapMap(app, 0, 0, { delay: 900 });
  await expect(app.field('Position')).toHaveValue(/^38S MB 4405\d 8625\d$/);
  await app.fill({ Label: 'Well' });
  await app.tap('Save');
  await expect(app.button('Draw')).toBeVisible();
  await tapMap(app);
  await expect(app.find('heading', 'Well')).toBeVisible();
});

test('a mistyped grid blocks the save and stays in the draft; the fix or the map replaces it', async ({
  newDevice,
  server,
}) => {
  const app = await newDevice({
    permissions: ['geolocation'],
    geolocation: { latitude: 34.53, longitude: 69.17, accuracy: 8 },
  });
  await app.onboard(server.url);
  await app.tab('Contacts');
  await addContact(app, 'Amal Nasser', '38SMB44x5486254');
  await expect(app.text('The grid has “X” among its digits.')).toBeVisible();
  await app.reload();
  await app.tap('Save');
  await expect(app.field('Position')).toHaveValue('38SMB44x5486254');

  await app.tap('Use my position');
  await expect(app.text(/Kabul, Afghanistan · Fix taken (just now|\d+ \w+ ago), within 8 m/)).toBeVisible();
  await app.tap('Pick on map');
  await goTo(app, BAGHDAD);
  await app.tap('Use this position');
  await expect(app.field('Position')).toHaveValue(BAGHDAD);
  await app.tap('Save');
  await app.tab('Map');
  await expectDrawn(app, CONTACT);
});

test('a pack is downloaded, survives a bad import and a reload, and is removed', async ({ newDevice, server }) => {
  await mkdir(`${server.data}/maps`, { recursive: true });
  await copyFile(PACK, `${server.data}/maps/Delta district.pmtiles`);
  await createAccount(server, LEAD);
  const app = await signIn(await newDevice(), server, LEAD);
  await app.tab('Map');
  await app.tap('Map packs');
  await app.tap('Check the server');
  await app.tap('Download Delta district');
  await expect(app.row('Protomaps vector, zoom 0 to 14')).toBeVisible();
  await app.upload('Import a map pack', {
    name: 'old.mbtiles',
    mimeType: '',
    buffer: Buffer.from('SQLite format 3\0'),
  });
  await expect(app.text('pmtiles convert old.mbtiles old.pmtiles')).toBeVisible();
  await app.expectAccessible();

  await app.reload();
  await app.row('Protomaps vector').click();
  await expect(app.text('Varna Island is fictional')).toBeVisible();
  await expectDrawn(app, WATER);
  await app.tap('Map packs');
  await app.tap('Remove Delta district');
  await app.tap('Remove pack');
  await expect(app.row('Protomaps vector')).toBeHidden();
});

test('a teammate’s point appears on an open map', async ({ newDevice, server }) => {
  const { lead, member } = await leadAndMember(newDevice, server);
  for (const app of [lead, member]) {
    await app.tab('Map');
    await goTo(app, BAGHDAD);
  }
  await startDrawing(lead, 'Point');
  await tapMap(lead, 60, 40);
  await lead.choose('Red');
  await lead.find('switch', 'Share with team').click();
  await lead.tap('Save');
  await expectDrawn(member, RED);
});

test('a download that the link cut off is resumed after a restart, and goes on behind other screens', async ({
  newDevice,
  server,
}) => {
  await mkdir(`${server.data}/maps`, { recursive: true });
  await writeFile(`${server.data}/maps/Delta.pmtiles`, Buffer.concat([await readFile(PACK), Buffer.alloc(4e6)]));
  await createAccount(server, LEAD);
  // Requests slip past a route while a service worker is taking over the page.
  const app = await signIn(await newDevice({ serviceWorkers: 'block' }), server, LEAD);
  const startOf = (route) => Number(route.request().headers().range.match(/\d+/)[0]);
  let pastTheCut = (route) => route.abort();
  await app.page
    .context()
    .route('**/files/maps/*', (route) => (startOf(route) < CUT_AT ? route.continue() : pastTheCut(route)));
  await app.tap('Settings');
  await app.row('Map packs').click();
  await app.tap('Check the server');
  await app.tap('Download Delta');
  await expect(app.text(/^Stopped at [1-9]\d?% of 3\.9 MB/)).toBeVisible({ timeout: 60_000 });
  await app.expectAccessible();

  await app.reload();
  let reconnect;
  const reconnected = new Promise((resolve) => {
    reconnect = resolve;
  });
  pastTheCut = (route) => reconnected.then(() => route.continue());
  await app.tap('Resume Delta');
  await expect(app.text(/^[1-9]\d?% of the pack is here/)).toBeVisible();
  await app.tap('Back');
  await expect(app.find('heading', 'Map packs')).toBeHidden();
  reconnect();
  await expect(app.text('Delta is ready to use offline')).toBeVisible();
  await app.tab('Map');
  await expectDrawn(app, WATER);
});

test('with location refused, a position is typed or picked on the map', async ({ newDevice, server }) => {
  // An empty list denies every permission.
  const app = await newDevice({ permissions: [] });
  await app.onboard(server.url);
  await app.tab('Contacts');
  await app.tap('New contact');
  await app.tap('Location, languages and notes');
  await expect(app.button('Pick on map')).toBeVisible();
  await expect(app.button('Use my position')).toBeHidden();
  await app.tap('Pick on map');
  await goTo(app, BAGHDAD);
  await expect(app.button('My position')).toBeHidden();
  await app.tap('Use this position');
  await expect(app.field('Position')).toHaveValue(BAGHDAD);
});
