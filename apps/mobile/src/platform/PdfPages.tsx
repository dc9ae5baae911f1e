'use dom';

import { type PdfPage, readPdfPages } from '@ca/core/library/pdf';
import { base64 } from '@scure/base';
import type { DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent } from 'react';

interface Props {
  /** Only JSON crosses into a web view. */
  file: string;
  onPage(page: PdfPage): Promise<void>;
  onEnd(problem: string | null): Promise<void>;
  dom?: DOMProps;
}

/** Runs in a web view, because pdf.js cannot run on Hermes. It draws nothing. */
export default function PdfPages({ file, onPage, onEnd }: Props) {
  const read = useEffectEvent(async (encoded: string) => {
    try {
      for await (const page of readPdfPages(base64.decode(encoded))) await onPage(page);
      await onEnd(null);
    } catch (error) {
      await onEnd((error as Error).message);
    }
  });
  useEffect(() => void read(file), [file]);
  return null;
}
