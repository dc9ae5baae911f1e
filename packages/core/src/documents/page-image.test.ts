import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from 'vitest';
import { paragraph } from './model';
import { createPrinter } from './print/printer';

const font = (path) => readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${path}.ttf`));
const [regular, arabic] = ['arimo/400Regular/Arimo', 'ibm-plex-sans-arabic/400Regular/IBMPlexSansArabic'].map((path) =>
  font(`${path}_400Regular`),
);
const printer = createPrinter({ regular, bold: regular, arabic, arabicBold: arabic });

/** The widths, from the left, of the unbroken stretches of ink in a page's first line as poppler draws it. */
async function inkWidths(text) {
  const input = await printer.pdf({ title: 'Test', marking: '', parts: [{ blocks: [paragraph(text)] }] });
  const [width, top, height] = [2550, 280, 120];
  const crop = `-gray -r 300 -x 0 -y ${top} -W ${width} -H ${height} -`.split(' ');
  const pixels = execFileSync('pdftoppm', crop, { input }).subarray(-width * height);
  const inked = new Array(width).fill(' ');
  for (const [at, grey] of pixels.entries()) if (grey < 128) inked[at % width] = '#';
  return inked
    .join('')
    .match(/#+/g)
    .map(({ length }) => length);
}

test.each(['محمد', 'ښکلی'])(
  'on the page, %s is one stroke, to the right of the digits that follow it',
  async (name) => {
    const [[one], [zero]] = [await inkWidths('1'), await inkWidths('0')];
    const near = (width) => expect.toSatisfy((found) => Math.abs(found - width) <= 2);
    const widths = await inkWidths(`${name} 100`);
    expect(widths).toEqual([near(one), near(zero), near(zero), expect.toSatisfy((found) => found > 2 * zero)]);
  },
);
