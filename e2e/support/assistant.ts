import { expect } from './app';
import { createAccount, LEAD, signIn } from './team';

/** A signed-in device with no team, on the Assistant tab. */
export async function assistantDevice(newDevice, server, options = undefined) {
  await createAccount(server, LEAD);
  const app = await signIn(await newDevice(options), server, LEAD);
  await app.tab('Assistant');
  return app;
}

export async function attachFiles(app, files) {
  await app.tap('Attach');
  const chooser = app.page.waitForEvent('filechooser');
  await app.row('PDF or image').click();
  await (await chooser).setFiles(files);
  await expect(app.find('heading', 'Attach')).toBeHidden();
}

export async function sendFirst(app, message) {
  await app.fill({ Message: message });
  await app.tap('Send');
  await expect(app.text('No classified material may be entered')).toBeVisible();
  await app.tap('Agree and send');
}

/** Inserts the reply into the paragraph, and opens the annex there. */
export async function insertInto(app, paragraph) {
  await app.button('Insert into Annex K').click({ timeout: 120_000 });
  await app.page.getByRole('checkbox').filter({ hasText: paragraph }).click();
  await app.tap('Insert');
  await app.tap('Open');
  return app.page.getByRole('textbox').filter({ visible: true }).first();
}
