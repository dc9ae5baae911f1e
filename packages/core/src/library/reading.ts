import { UserError } from '../errors';
import { checkCount, countSigns, tally } from '../interchange/limits';
import { runInSlices, stopIfCancelled, type Watch } from '../steps';
import { type Passage, passageId } from './passage';
import type { PdfPage } from './pdf';
import { type SplitPublication, splitPublication } from './split/split';

export interface PublicationFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export type PdfReader = (bytes: Uint8Array) => AsyncIterable<PdfPage>;

const LARGEST_FILE = 100e6;
const MOST_CHARACTERS = 10e6;
const MOST_PAGES = 5000;
const MOST_LINES = 500_000;
const PDF_SHARE = 0.85;

const tooLong = () => new UserError('This file holds over 10 million characters. Add it in parts.');

async function readPages(bytes: Uint8Array, readPdf: PdfReader, { signal, onProgress }: Watch): Promise<string[]> {
  const texts: string[] = [];
  let characters = 0;
  for await (const { page, pages, text } of readPdf(bytes)) {
    stopIfCancelled(signal);
    checkCount(pages, 'pages', MOST_PAGES);
    characters += text.length;
    if (characters > MOST_CHARACTERS) throw tooLong();
    texts.push(text);
    onProgress?.((PDF_SHARE * page) / pages);
  }
  return texts;
}

function readText(bytes: Uint8Array): string {
  if (bytes.length > MOST_CHARACTERS) throw tooLong();
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    if (!text.includes('\0')) return text;
  } catch {
    // Refused below.
  }
  throw new UserError('This is not a PDF, or Markdown or text in UTF-8. Save it as one of those and add it again.');
}

/** Reads a PDF, Markdown or text file into passages. */
export async function readPublication(
  file: PublicationFile,
  readPdf: PdfReader,
  watch: Watch = {},
): Promise<SplitPublication & { emptyPages?: number }> {
  if (file.size > LARGEST_FILE) throw new UserError('This file is over 100 MB. Add it in parts.');
  const bytes = await file.read();
  const isPdf = /\.pdf$/i.test(file.name) || String.fromCharCode(...bytes.subarray(0, 5)) === '%PDF-';
  const pages = isPdf ? await readPages(bytes, readPdf, watch) : undefined;
  const content = pages ?? readText(bytes);
  const whole = [content].flat().join('\n');
  for (const end of '\n\r\f') countSigns(whole, end, tally('lines', MOST_LINES));
  const done = pages ? PDF_SHARE : 0;
  const split = await runInSlices(splitPublication(file.name, content), {
    signal: watch.signal,
    onProgress: (fraction) => watch.onProgress?.(done + (1 - done) * fraction),
  });
  return { ...split, emptyPages: pages?.filter((text) => !text).length };
}

export function passagesOf(id: string, { pub, year, passages }: Omit<SplitPublication, 'title'>): Passage[] {
  return passages.map((passage, at) => ({ ...passage, id: passageId(id, at), pub, year }));
}
