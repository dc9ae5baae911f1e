import { expect, PIN } from './app';

export const PASSPHRASE = 'seven goats cross the ford';

/** Fills in the open screen that writes a file, and returns the file's path. */
export async function sealFile(app, action) {
  await app.fill({ Passphrase: PASSPHRASE, 'Repeat passphrase': PASSPHRASE, PIN });
  await app.expectAccessible();
  const path = await app.download(action);
  await expect(app.button(action)).toBeHidden();
  return path;
}

/** From the open backup screen. */
export async function saveBackup(app) {
  const path = await sealFile(app, 'Save backup');
  await app.tap('Yes, it is saved');
  return path;
}

export async function typePassphrase(app, Passphrase = PASSPHRASE) {
  await app.fill({ Passphrase });
  await app.tap('Open');
}

export async function openSetting(app, title) {
  await app.tap('Settings');
  await app.row(title).click();
}

/** From a tab, as far as the preview. */
export async function receiveFile(app, path) {
  await openSetting(app, 'Open a team or handover file');
  await app.upload('Choose file', path);
  await typePassphrase(app);
  await expect(app.text('The file is not signed')).toBeVisible();
}

export async function addContact(app, Name, { shared = false } = {}) {
  await app.tab('Contacts');
  await app.tap('New contact');
  await app.fill({ Name });
  if (shared) await app.find('switch', 'Share with team').click();
  await app.save();
}
