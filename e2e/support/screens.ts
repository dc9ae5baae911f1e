import { existsSync, readdirSync, readFileSync } from 'node:fs';

const FEATURES = 'apps/mobile/src/features';

/** Each registered screen's address pattern by name. It is read from the source, which only a bundler can load. */
export function registeredScreens() {
  const files = readdirSync(FEATURES).map((feature) => `${FEATURES}/${feature}/feature.ts`);
  const source = files.flatMap((file) => (existsSync(file) ? readFileSync(file, 'utf8') : [])).join('\n');
  const screens = [...source.matchAll(/(\w+): \{\s*path: '([^']+)'/g)].map(([, name, path]) => [name, path]);
  if (screens.length !== source.match(/\bcomponent\b/g).length) throw new Error('A screen’s path could not be read.');
  return Object.fromEntries(screens);
}

export function paneAddresses() {
  const tabs = readFileSync('apps/mobile/src/navigation/panes.ts', 'utf8').matchAll(/^ {2}(\w+): \{([^}]+)\}/gm);
  const addresses = [...tabs].flatMap(([, tab, panes]) =>
    panes.match(/\w+(?=:)/g).map((pane) => `${tab.toLowerCase()}/${pane}`),
  );
  if (addresses.length === 0) throw new Error('The panes could not be read.');
  return addresses;
}

/** Follows an address as the browser's Forward does. Loading it would lock the app. */
export function visit(app, address) {
  return app.page.evaluate((to) => {
    history.pushState(null, '', `/${to}`);
    dispatchEvent(new PopStateEvent('popstate'));
  }, address);
}
