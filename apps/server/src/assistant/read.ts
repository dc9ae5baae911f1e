import type { Attachment } from '@ca/core/assistant/protocol';
import { UserError } from '@ca/core/errors';
import { pixelCount } from '@ca/core/jpeg';
import { count } from '@ca/core/text';

export interface Reading {
  /** Empty where a page has no readable text. */
  pages: string[];
  notes: string[];
}

export type Report = (status: string) => void;

const MOST_PAGES = 2000;
const MOST_CHARACTERS = 8_000_000;
const MOST_SCANNED_PAGES = 40;
const MOST_PIXELS = 50_000_000;
/** A scan can carry a little real text, such as a stamp or the scanner's name. */
const LEAST_PAGE_TEXT = 150;

/** Joins the lines that a page's width broke, and keeps the breaks after headings and sentences. */
const unwrap = (text: string) =>
  text.replace(/(?<=[^\n]{45}[^\n.:!?])\n(?![\n•●▪-])|\n(?=\p{Ll})/gu, ' ').replace(/\n+/g, '\n');

async function readPhoto(jpeg: Uint8Array): Promise<Reading> {
  if (pixelCount(jpeg) > MOST_PIXELS) throw new UserError('This picture has more than 50 megapixels.');
  const recognise = await (await import('./ocr')).openOcr();
  const text = await recognise(jpeg).catch(() => Promise.reject(new UserError('This picture is damaged.')));
  return { pages: [unwrap(text)], notes: text ? ['Read by OCR, which can mistake figures.'] : [] };
}

/** Fills in the pages that are pictures, and returns what the reader should know about that. */
async function readScans(pdf: Uint8Array, pages: string[], report: Report): Promise<string[]> {
  const bare = [...pages.keys()].filter((at) => (pages[at]?.length ?? 0) < LEAST_PAGE_TEXT);
  if (bare.length === 0) return [];
  const { openOcr, openScans } = await import('./ocr');
  const { hasPicture, draw } = await openScans(pdf);
  const scanned = bare.filter((at) => pages[at] === '' || hasPicture(at));
  if (scanned.length === 0) return [];
  const recognise = await openOcr();
  let recognised = 0;
  let illegible = 0;
  for (const at of scanned.slice(0, MOST_SCANNED_PAGES)) {
    report(`scanned page ${at + 1} of ${pages.length}`);
    const text = await recognise(await draw(at));
    if (text.length > (pages[at]?.length ?? 0) + 20 || (text && !pages[at])) {
      pages[at] = text;
      recognised++;
    } else if (!pages[at] && hasPicture(at)) illegible++;
  }
  const skipped = scanned.length - MOST_SCANNED_PAGES;
  return [
    recognised > 0 && `${count(recognised, 'scanned page')} read by OCR, which can mistake figures.`,
    illegible > 0 && `No text could be made out on ${count(illegible, 'scanned page')}.`,
    skipped > 0 && `Left out ${count(skipped, 'scanned page')} after the first ${MOST_SCANNED_PAGES}.`,
  ].filter((note) => note !== false);
}

async function readPdf(pdf: Uint8Array, report: Report): Promise<Reading> {
  const { readPdfPages } = await import('@ca/core/library/pdf');
  const pages: string[] = [];
  let characters = 0;
  // A copy, since pdf.js takes over what it is given.
  for await (const { page, pages: total, text } of readPdfPages(new Uint8Array(pdf))) {
    characters += text.length;
    if (total > MOST_PAGES || characters > MOST_CHARACTERS) {
      throw new UserError('This PDF has over 2,000 pages or 8 million characters. Attach the part that matters.');
    }
    if (page % 20 === 1) report(`page ${page} of ${total}`);
    pages.push(text);
  }
  const notes = await readScans(pdf, pages, report);
  if (!pages.some(Boolean))
    throw new UserError('No text could be made out in this PDF. If it is a scan, scan it again upright.');
  return { pages: pages.map(unwrap), notes };
}

export const readFile = ({ mime, bytes }: { mime: Attachment['mime']; bytes: Uint8Array }, report: Report) =>
  mime === 'image/jpeg' ? readPhoto(bytes) : readPdf(bytes, report);
