import { cpSync, mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, PIN, test } from '../support/app';
import { openSetting, saveBackup, typePassphrase } from '../support/backup';
import { shareOfColour } from '../support/map';
import { taggedPhoto } from '../support/photo';
import { storedBytes } from '../support/storage';
import { createTeam, LEAD, signIn } from '../support/team';

const PACK = 'apps/mobile/src/features/map/assets/island.pmtiles';
const SOP = '# Unit SOP\n\n## Ferries\n\n1-1. A ferry inspection covers the ramp and the winch.\n';
const CONTACT_PIN = [31, 86, 117];

const fileOf = (name, text) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(text) });

function isOwnFile(server, address) {
  const { origin, pathname } = new URL(address);
  const file = statSync(join('dist/web', decodeURIComponent(pathname)), { throwIfNoEntry: false });
  return origin === server.url && (pathname === '/' || file?.isFile() === true);
}

/** From the Engage tab, to an unsaved assessment of a new site. */
async function startAssessment(app) {
  await app.tab('Engage', 'Sites');
  await app.tap('New site');
  await app.fill({ Name: 'East Pump' });
  await app.save();
  await app.tap('Assess');
  await app.upload('Choose photo', await taggedPhoto(app.page));
  await app.fill({ 'Caption 1': 'The pump house' });
}

test('a wipe leaves no key, record, draft, photo, token, pack, publication or cached reply', async ({
  newDevice,
  server,
}) => {
  for (const shelf of ['maps', 'publications']) mkdirSync(join(server.data, shelf), { recursive: true });
  cpSync(PACK, join(server.data, 'maps', 'Delta.pmtiles'));
  writeFileSync(join(server.data, 'publications', 'Unit SOP.md'), SOP);
  await createTeam(server, [LEAD]);
  const app = await newDevice();
  const replies = [];
  app.page.context().on('response', (reply) => reply.url().startsWith('http') && replies.push(reply));
  await signIn(app, server, LEAD);
  await app.cached();

  await app.tab('Map');
  await app.tap('Map packs');
  await app.tap('Check the server');
  await app.tap('Download Delta');
  await expect(app.row('Protomaps vector')).toBeVisible();
  await app.page.goto(`${server.url}/library/publications`);
  await app.unlock();
  await app.tap('Check the server');
  await app.tap('Download Unit SOP.md');
  await expect(app.text('Unit SOP added')).toBeVisible();
  await app.tap('Back');
  await startAssessment(app);
  await app.page.goto(`${server.url}/settings`);
  await app.unlock();
  await app.tab('Night');
  await app.row('Wipe all data').click();
  const before = await storedBytes(app.page);
  for (const kept of ['device-secret', 'file/photo-', 'file/publication', 'Delta.pmtiles', 'night']) {
    expect(before.includes(kept), kept).toBe(true);
  }

  await app.fill({ PIN, 'Type WIPE to confirm': 'WIPE' });
  await app.tap('Wipe this device');
  await expect(app.button('Start without an account')).toBeVisible();
  expect(await storedBytes(app.page)).toBe('');
  const { cached, files } = await app.page.evaluate(async () => {
    const requests = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    const files = await Array.fromAsync((await navigator.storage.getDirectory()).keys());
    return { cached: requests.flat().map(({ url }) => url), files };
  });
  expect(cached.length).toBeGreaterThan(0);
  expect([...files, ...cached.filter((address) => !isOwnFile(server, address))]).toEqual([]);

  // A page cannot empty the browser's HTTP cache, so nothing of the user's may enter it.
  const answers = replies.filter((reply) => !isOwnFile(server, reply.url()) && !reply.request().isNavigationRequest());
  expect(answers.some((reply) => reply.url().includes('Delta.pmtiles'))).toBe(true);
  expect(answers.filter((reply) => reply.headers()['cache-control'] !== 'no-store').map((each) => each.url())).toEqual(
    [],
  );
});

test('in local mode no tab or feature asks for anything but the app’s own files', async ({ newDevice, server }) => {
  const app = await newDevice();
  test.slow();
  const { page } = app;
  const asked = [];
  page.context().on('request', (request) => {
    const own = request.method() === 'GET' && isOwnFile(server, request.url());
    if (!own && !/^(blob|data):/.test(request.url())) asked.push(request.url());
  });
  page.on('websocket', (socket) => asked.push(socket.url()));
  // What the page's policy stops here, a phone would send.
  page.on('console', (message) => /connect-src|img-src|font-src/.test(message.text()) && asked.push(message.text()));
  await app.onboard(server.url);
  await app.loadSample();
  await app.cached();
  await app.tab('Contacts', 'Promises', 'Sites', 'Plan', 'Frameworks', 'Documents', 'Map');
  await app.tab('Ready', 'ACFT', 'Airborne', 'Assistant');

  await app.row('Library').click();
  await app.fill({ 'Search the library': 'what is a CMOC' });
  await expect(app.row(/civil-military operations center/i).first()).toBeVisible();
  await app.tap('Publications');
  const printed = (await newDevice()).page;
  await printed.setContent('<h1>Wells</h1><p>Chlorinate a flooded well with bleach and leave it overnight.</p>');
  await app.upload('Add a publication', fileOf('Wells.pdf', await printed.pdf()));
  await expect(app.text(/Wells.* added/)).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');

  await app.tab('Map');
  await expect(app.text('Varna Island is fictional')).toBeVisible();
  await expect.poll(() => shareOfColour(app, CONTACT_PIN)).toBeGreaterThan(0);

  await app.tab('Plan', 'Documents');
  await app.row('Annex K').first().click();
  await app.tap('Preview and export');
  for (const format of ['Export PDF', 'Export Word']) await app.download(format);
  await app.tap('Back');
  await app.tap('Back');

  await startAssessment(app);
  await app.upload('Choose photo', { ...fileOf('broken.jpg', 'not a picture'), mimeType: 'image/jpeg' });
  await expect(app.text('This picture could not be read, so it was not kept')).toBeVisible();
  await app.save();
  await app.tap('Back');
  await app.tap('Back');

  await openSetting(app, 'Back up');
  const backup = await saveBackup(app);
  await app.row('Restore a backup').click();
  await app.upload('Choose file', backup);
  await typePassphrase(app);
  await app.tap('Restore');
  await app.tap('Done');
  await openSetting(app, 'Import a file');
  const icon = `<Style><IconStyle><Icon><href>${server.url}/icon</href></Icon></IconStyle></Style>`;
  const link = `<NetworkLink><Link><href>${server.url}/more</href></Link></NetworkLink>`;
  const place = `<Placemark><name>Ford</name>${icon}<Point><coordinates>1,2</coordinates></Point></Placemark>`;
  await app.upload('Choose a file', fileOf('places.kml', `<kml>${place}${link}</kml>`));
  await expect(app.text('Ford')).toBeVisible();
  expect(asked).toEqual([]);
});
