import type { PdfReader } from '@ca/core/library/reading';

const readPdf: PdfReader = async function* (bytes) {
  yield* (await import('@ca/core/library/pdf')).readPdfPages(bytes);
};

/** A browser runs pdf.js itself, so it needs no host. */
export const usePdfReader = () => ({ readPdf, host: null });
