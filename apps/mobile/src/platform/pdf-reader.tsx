import { UserError } from '@ca/core/errors';
import type { PdfPage } from '@ca/core/library/pdf';
import type { PdfReader } from '@ca/core/library/reading';
import { type ReactNode, useState } from 'react';
import { toBase64 } from './base64';
import PdfPages from './PdfPages';

const PIECE = 1024 * 1024;
const TOO_LARGE = 'This phone ran out of memory reading this PDF. Add it in parts.';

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
    // Expo would otherwise restart a web view that the system has killed, and read the same pages again, for ever.
    const killed = () => void receive(TOO_LARGE);
    setHost(
      <PdfPages
        size={bytes.length}
        readFrom={async (start) => toBase64(bytes.subarray(start, start + PIECE))}
        onPage={receive}
        onEnd={receive}
        dom={{ ...UNSEEN, onContentProcessDidTerminate: killed, onRenderProcessGone: killed }}
      />,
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
