import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { chromium } from '@playwright/test';
import config from '../../../playwright.config';

/**
 * Opens an exported `'use dom'` component from its files, as a phone's web view does, and plays the app's side of
 * Expo's bridge. Resolves to the browser, which the caller closes.
 */
export async function openWebView(folder, props, actions) {
  const browser = await chromium.launch(config.use.launchOptions);
  const page = await browser.newPage();
  await page.exposeFunction('act', (name, args) => actions[name](...args));
  await page.addInitScript(
    (initialProps) => {
      window.ReactNativeWebView = {
        injectedObjectJson: () => JSON.stringify({ EXPO_DOM_HOST_OS: 'android', initialProps }),
        async postMessage(message) {
          const { type, data } = JSON.parse(message);
          if (type !== '$$native_action') return;
          const result = await window.act(data.actionId, data.args);
          const detail = { type: '$$native_action_result', data: { ...data, result } };
          window.dispatchEvent(new CustomEvent('$$dom_event', { detail }));
        },
      };
    },
    { props, names: Object.keys(actions) },
  );
  const html = readdirSync(folder).find((name) => name.endsWith('.html'));
  await page.goto(pathToFileURL(join(folder, html)).href);
  return browser;
}
