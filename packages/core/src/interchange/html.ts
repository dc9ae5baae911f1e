import { Parser } from 'htmlparser2';

const LINES = new Set(['br', 'div', 'p', 'li', 'tr', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6']);
const CELLS = new Set(['td', 'th']);
const UNSEEN = new Set(['style', 'script']);

/** The words that a browser would show, a line for each of its lines. */
export function textOfHtml(html: string): string {
  let text = '';
  let hidden = false;
  const edge = (tag: string, opens: boolean) => {
    if (UNSEEN.has(tag)) hidden = opens;
    if (LINES.has(tag)) text += '\n';
    if (CELLS.has(tag)) text += ' ';
  };
  new Parser({
    onopentagname: (tag) => edge(tag, true),
    onclosetag: (tag) => edge(tag, false),
    ontext(piece) {
      if (!hidden) text += piece.replaceAll('\n', ' ');
    },
  }).end(html);
  const lines = text.split('\n').map((line) => line.replace(/\s+/g, ' ').trim());
  return lines.filter(Boolean).join('\n');
}
