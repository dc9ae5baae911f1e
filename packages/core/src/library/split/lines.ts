import type { Steps } from '../../steps';

export interface Line {
  /** Without Markdown's marks. */
  text: string;
  page?: number;
  /** Its depth as a heading, from 1. */
  level?: number;
  /** The bold words that it opens with. */
  bold?: string;
  /** A blank line comes before it. */
  spaced?: boolean;
}

export const BULLET = '• ';

const BULLET_MARK = /^(?:[\ue000-\uf8ff•●▪■◦]+\s*|[-*+]\s+)/;
const INVISIBLE = /[\ue000-\uf8ff\u00ad\u200b\ufeff]|[^\P{Cc}\t]/gu;
const RULE = /^[-=_*|:\s]{3,}$/;

function plain(marked: string): string {
  return marked
    .replace(/!?\[([^[\]]*)\]\([^()\s]*\)/g, '$1')
    .replace(/([\p{L}\p{N}.:,)])\*{2,6}(?=[\p{L}\p{N}(])/gu, '$1 ')
    .replace(/\*+|`/g, '')
    .replace(INVISIBLE, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** `pages` is a PDF's text page by page, or a text file as one string. */
export function* readLines(pages: string | readonly string[]): Steps<Line[]> {
  const paged = typeof pages !== 'string';
  const raw = (paged ? pages : [pages]).flatMap((text, at) =>
    text.split(/\r\n?|[\n\f]/).map((source) => ({ source, page: paged ? at + 1 : undefined })),
  );
  const lines: Line[] = [];
  let spaced = false;
  let bullet = false;
  for (const [at, { source, page }] of raw.entries()) {
    if (at % 200 === 0) yield at / raw.length;
    const trimmed = source.trim();
    const hashes = /^#{1,6}(?=\s)/.exec(trimmed)?.[0] ?? '';
    const marked = trimmed.slice(hashes.length).trimStart();
    // A converter often leaves the bullet on a line of its own.
    bullet ||= BULLET_MARK.test(marked) && !RULE.test(marked);
    const text = RULE.test(marked) ? '' : plain(marked.replace(BULLET_MARK, ''));
    if (!text) {
      spaced ||= !bullet;
      continue;
    }
    const bold = /^\*{2,3}([^*]+)\*\*/.exec(marked)?.[1];
    const level = hashes.length || undefined;
    lines.push({ text: bullet && !level ? BULLET + text : text, page, level, bold: bold && plain(bold), spaced });
    spaced = bullet = false;
  }
  return lines;
}
