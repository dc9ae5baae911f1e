import { getDocumentProxy } from 'unpdf';
import { UserError } from '../errors';

// pdf.js does not run on Hermes: phones reach this file through a WebView.

export type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

export interface PdfPage {
  page: number;
  pages: number;
  /** Empty for a scan. */
  text: string;
}

const DAMAGED = 'This PDF is damaged and cannot be read.';

/** Takes over `bytes`, which cannot be used afterwards. Call `destroy` on the result when done. */
export async function openPdf(bytes: Uint8Array): Promise<Pdf> {
  try {
    return await getDocumentProxy(bytes, { verbosity: 0 });
  } catch (cause) {
    const locked = (cause as Error).name === 'PasswordException';
    throw new UserError(locked ? 'This PDF is encrypted. Save a copy without its password.' : DAMAGED, { cause });
  }
}

/** One line of text for each line on the page. Pages count from 1. */
export async function pageText(pdf: Pdf, number: number): Promise<string> {
  try {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    page.cleanup();
    let text = '';
    let baseline: number | undefined;
    for (const item of items) {
      if (!('str' in item)) continue;
      // pdf.js misses the end of a line where one block of text gives way to another.
      const moved = baseline !== undefined && item.height > 0 && Math.abs(item.transform[5] - baseline) > item.height;
      text += (moved && !text.endsWith('\n') ? '\n' : '') + item.str + (item.hasEOL ? '\n' : '');
      if (item.height > 0) baseline = item.transform[5];
    }
    return text.trim();
  } catch (cause) {
    throw new UserError(`Page ${number} of this PDF is damaged and cannot be read.`, { cause });
  }
}

export async function* readPdfPages(bytes: Uint8Array): AsyncGenerator<PdfPage> {
  const pdf = await openPdf(bytes);
  try {
    for (let page = 1; page <= pdf.numPages; page++)
      yield { page, pages: pdf.numPages, text: await pageText(pdf, page) };
  } finally {
    await pdf.destroy();
  }
}
