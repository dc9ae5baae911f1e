import bidiFactory from 'bidi-js';
import { expect, test } from 'vitest';
import { forDisplay } from './direction';

const bidi = bidiFactory();
/** The characters from left to right, as a screen orders them. */
function shown(text) {
  const marked = forDisplay(text);
  return bidi.getReorderedString(marked, bidi.getEmbeddingLevels(marked)).replaceAll('\u200E', '');
}
const backwards = (text) => [...text].reverse().join('');
const NAME = 'كتائب الشمال';

test.each([
  `${NAME} · +964 781 555 0199 · 33.28110, 44.40220`,
  `Seen near ${NAME} 38S MB 44000 86200`,
  `Water point assessment, ${NAME}, 6 Jan 2027`,
  `${NAME} (38SMB4400086200): it supplies 7.5 litres, and needs a seal.`,
  `${NAME} · We owe · ${NAME}`,
])('only the name runs from the right in %s', (line) =>
  expect(shown(line)).toBe(line.replaceAll(NAME, backwards(NAME))),
);

test('an Arabic sentence runs from the right, with its figures and grids whole', () => {
  expect(shown('تخدم العيادة 1200 شخص.')).toBe(`.${backwards('شخص')} 1200 ${backwards('تخدم العيادة')}`);
  expect(shown(`${NAME} 38S MB 44000 86200`)).toBe(`38S MB 44000 86200 ${backwards(NAME)}`);
});

test.each(['0770 123 4567', '0780-555-1212', '33.3152, 44.3661', '-12.5, -70.25', '3 Jan 2027', '1 meeting'])(
  '%s keeps its order in an Arabic line',
  (figures) => expect(shown(`${NAME} ${figures}`)).toBe(`${figures} ${backwards(NAME)}`),
);

test.each(['ltr', 'rtl'])('each of several lines keeps its own direction in a block that runs %s', (block) => {
  const lines = forDisplay(`${NAME} 12.\n7.5 litres a day.`).split('\n');
  const ordered = lines.map((line) => bidi.getReorderedString(line, bidi.getEmbeddingLevels(line, block)));
  expect(ordered.map((line) => line.replace(/\p{Cf}/gu, ''))).toEqual([`.12 ${backwards(NAME)}`, '7.5 litres a day.']);
});

test('text in one direction is left as it is', () => {
  for (const text of [NAME, 'Clinic, 38S MB 44000 86200']) expect(forDisplay(text)).toBe(text);
});
