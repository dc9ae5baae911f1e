import { UserError } from '@ca/core/errors';
import type { PdfPage } from '@ca/core/library/pdf';
import type { PdfReader } from '@ca/core/library/reading';
import { base64 } from '@scure/base';
import { lazy, type ReactNode, Suspense, useState } from 'react';

const PdfPages = lazy(() => import('./PdfPages'));

const UNSEEN = { containerStyle: { position: 'absolute', width: 1, height: 1, opacity: 0 } } as const;

/** Render `host` wherever `readPdf` is used: it is the web view that does the reading. */
export function usePdfReader(): { readPdf: PdfReader; host: ReactNode } {
  const [host, setHost] = useState<ReactNode>(null);

  async function* readPdf(bytes: Uint8Array) {
    const arrived: (PdfPage | string | null)[] = [];
    let wake = () => {};
    const receive = async (message: (typeof arrived)[number]) => {
      arrived.push(message);
      wake();
    };
    setHost(
      <Suspense>
        <PdfPages file={base64.encode(bytes)} onPage={receive} onEnd={receive} dom={UNSEEN} />
      </Suspense>,
    );
    try {
      for (;;) {
        const message = arrived.shift();
        if (message === null) return;
        if (typeof message === 'string') throw new UserError(message);
        if (message) yield message;
        else await new Promise<void>((resolve) => (wake = resolve));
      }
    } finally {
      setHost(null);
    }
  }

  return { readPdf, host };
}
