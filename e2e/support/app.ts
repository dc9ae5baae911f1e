import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { startServer } from './server';

export { expect };

export const PIN = '4821';
export const LAPTOP = { width: 1440, height: 900 };

/** The app as a user works it: by the roles and names of what is on screen. */
export class App {
  constructor(readonly page) {}

  find(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }
  button(name) {
    return this.find('button', name);
  }
  field(label) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }
  text(text) {
    return this.page.getByText(text).filter({ visible: true });
  }
  /** A list's row, by any part of its text. */
  row(text) {
    return this.page.getByRole('button').filter({ hasText: text });
  }

  tap(name) {
    return this.button(name).click();
  }
  choose(name) {
    return this.find('radio', name).click();
  }
  async fill(values) {
    for (const [label, value] of Object.entries(values)) await this.field(label).fill(value);
  }
  /** Opens a tab, then a segment. */
  async tab(...names) {
    for (const name of names) await this.find('tab', name).click();
  }

  /** Goes through onboarding, starting with the given choice. */
  async onboard(address, start = 'Start without an account') {
    await this.page.goto(address);
    await this.tap(start);
    await this.fill({ 'New PIN': PIN, 'Repeat PIN': PIN });
    await this.tap('Continue');
    await this.tap('PIN only: this computer’s disk is encrypted');
    await expect(this.find('heading', 'Protect this browser')).toBeHidden();
  }
  async unlock(pin = PIN) {
    await this.fill({ PIN: pin });
    await this.tap('Unlock');
  }
  /** Closing a screen steps the browser's history back a moment later. A reload before that reopens the screen. */
  async addressSettled() {
    await this.page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => setTimeout(drawn))));
    await this.page.waitForFunction(() => !window.steppingBack);
  }
  async reload() {
    await this.addressSettled();
    await this.page.reload();
    await this.unlock();
    await expect(this.find('heading', 'Locked')).toBeHidden();
  }
  /** Leaves the window, lets time pass on the page's installed clock, and comes back. */
  async spendAway(time) {
    await this.page.evaluate(() => window.dispatchEvent(new Event('blur')));
    await this.page.clock.fastForward(time);
    await this.page.evaluate(() => window.dispatchEvent(new Event('focus')));
  }
  async logEngagement(fields) {
    await this.tap('New engagement');
    await this.fill(fields);
    await this.save();
  }
  /** Saves the open editor and waits for it to close. */
  async save() {
    await this.tap('Save');
    await expect(this.button('Save')).toBeHidden();
    await this.addressSettled();
  }
  async loadSample() {
    await this.tap('Load sample data');
    await expect(this.text('No engagements yet')).toBeHidden();
  }

  /** Waits until the browser holds the whole app, as it does a few seconds after a first visit. */
  cached() {
    return this.page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });
  }
  async goOffline() {
    await this.cached();
    await this.page.context().setOffline(true);
  }
  goOnline() {
    return this.page.context().setOffline(false);
  }

  /** Taps a button and returns the path of the file that it saves. */
  async download(name) {
    const saved = this.page.waitForEvent('download', { timeout: 60_000 });
    await this.tap(name);
    const file = await saved;
    const path = base.info().outputPath(file.suggestedFilename());
    await file.saveAs(path);
    return path;
  }
  /** Taps a button and answers its file picker. */
  async upload(name, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(name);
    await (await chooser).setFiles(files);
  }

  async expectAccessible() {
    const { violations } = await new AxeBuilder({ page: this.page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  }
}

function watchHistory() {
  const go = history.go.bind(history);
  history.go = (steps) => {
    window.steppingBack = true;
    addEventListener('popstate', () => delete window.steppingBack, { once: true });
    go(steps);
  };
}

export const test = base.extend({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's dependencies from this pattern
  async server({}, use) {
    const server = await startServer();
    await use(server);
    await server.stop();
  },
  /** Makes a device: a browser profile of its own. Any uncaught error on it fails the test. */
  async newDevice({ browser }, use) {
    const contexts = [];
    const errors = [];
    await use(async (options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await context.addInitScript(watchHistory);
      context.on('weberror', (failure) => errors.push(failure.error().stack));
      return new App(await context.newPage());
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
  /** A device in local mode, on the Engage tab. */
  async app({ newDevice, server }, use) {
    const app = await newDevice();
    await app.onboard(server.url);
    await use(app);
  },
});
