import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';

const read = (path) => readFileSync(path, 'utf8');
const pages = readdirSync('docs').flatMap((name) => (name.endsWith('.md') ? `docs/${name}` : []));

test.each(['README.md', 'CONTRIBUTING.md', ...pages])('%s links only to files that exist', (page) => {
  const links = [...read(page).matchAll(/\]\((?!https?:|#)([^)#]+)|^\[[\w-]+\]: (?!https?:)(\S+)/gm)];
  const paths = links.map(([, inline, defined]) => join(dirname(page), inline ?? defined));
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});

test('the README lists every page of the manual', () => {
  const listed = read('README.md');
  expect(pages.filter((page) => !listed.includes(`(${page})`))).toEqual([]);
});

test('each test that the table of features quotes is in the file that it names', () => {
  const page = read('docs/specification.md');
  const files = new Map([...page.matchAll(/^\[([\w-]+)\]: (\S+)/gm)].map(([, name, path]) => [name, path]));
  const quotes = [...page.matchAll(/\[([\w-]+)\] “([^”]+)”/g)];
  expect(quotes.length).toBeGreaterThan(50);
  const missing = quotes.filter(([, name, title]) => !read(join('docs', files.get(name))).includes(title));
  expect(missing.map(([quote]) => quote)).toEqual([]);
});
