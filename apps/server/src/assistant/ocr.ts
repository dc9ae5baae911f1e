import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import Tesseract from 'tesseract.js';

/** Below this, the "words" are the texture of a wall or a field. */
const LEAST_CONFIDENCE = 50;
/** About 200 dots an inch on a letter page, and a bound on memory for any other size. */
const LONGEST_SIDE = 2200;

/** English and other Latin-script text, from data installed with the server: nothing is downloaded or cached. */
export async function openOcr(): Promise<(image: Uint8Array) => Promise<string>> {
  const data = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/eng'));
  const worker = await Tesseract.createWorker('eng', Tesseract.OEM.LSTM_ONLY, {
    langPath: join(data, '4.0.0_best_int'),
    cacheMethod: 'none',
    // Without a handler, a failure is thrown where it cannot be caught, as well as being returned.
    errorHandler: () => {},
  });
  await worker.setParameters({ tessedit_pageseg_mode: Tesseract.PSM.AUTO });
  return async (image) => {
    const { text, confidence } = (await worker.recognize(Buffer.from(image), { rotateAuto: true })).data;
    return confidence >= LEAST_CONFIDENCE ? text.trim() : '';
  };
}

/** PDFium draws the pages, since it decodes every format that scanners write and needs no canvas. */
export async function openScans(pdf: Uint8Array) {
  const scans = await (await PDFiumLibrary.init()).loadDocument(pdf);
  return {
    hasPicture: (index: number) =>
      [...scans.getPage(index).objects()].some(({ type }) => type === 'image' || type === 'form'),
    /** As a grey PGM image. */
    async draw(index: number): Promise<Uint8Array> {
      const page = scans.getPage(index);
      const { originalWidth, originalHeight } = page.getOriginalSize();
      const scale = LONGEST_SIDE / Math.max(originalWidth, originalHeight);
      const { width, height, data } = await page.render({ scale, render: 'bitmap', colorSpace: 'Gray' });
      return Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), data]);
    },
  };
}
