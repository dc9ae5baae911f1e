'use dom';

import { type PdfPage, readPdfPages } from '@ca/core/library/pdf';
import { base64 } from '@scure/base';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';
// unpdf would load it lazily, and Expo gives a web view's lazy parts an address that the build does not have.
import 'unpdf/pdfjs';

interface Props {
  size: number;
  /** Some of the file from `start`, in base 64. A prop would cross whole, several times, as the text of a script. */
  readFrom(start: number): Promise<string>;
  onPage(page: PdfPage): Promise<void>;
  onEnd(problem: string | null): Promise<void>;
  dom?: DOMProps;
}

/** Runs in a web view, because pdf.js cannot run on Hermes. It draws nothing. */
export default function PdfPages({ size, readFrom, onPage, onEnd }: Props) {
  const read = useEffectEvent(async () => {
    try {
      const bytes = new Uint8Array(size);
      for (let filled = 0; filled < size; ) {
        const piece = base64.decode(await readFrom(filled));
        bytes.set(piece, filled);
        filled += piece.length;
      }
      for await (const page of readPdfPages(bytes)) await onPage(page);
      await onEnd(null);
    } catch (error) {
      await onEnd((error as Error).message);
    }
  });
  useEffect(() => void read(), []);
  return null;
}
