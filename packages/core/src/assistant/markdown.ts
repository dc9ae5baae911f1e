import { Lexer, type MarkedToken, type Token } from 'marked';
import { UNVERIFIED } from './check';
import { isRecord, type Source } from './protocol';

export interface Span {
  text: string;
  strong?: boolean;
  /** The number of the source that it cites. */
  cites?: number;
  unverified?: boolean;
}

/** One paragraph, heading, list item, quotation or table row. */
export interface Line {
  kind: 'paragraph' | 'heading' | 'item' | 'quote' | 'row';
  spans: Span[];
  depth?: number;
  marker?: string;
}

const MARK = /(\[\d+\]|\[unverified\])/;

function marked(text: string, strong: boolean): Span[] {
  return text.split(MARK).flatMap((part, at) => {
    if (at % 2 === 0) return part ? { text: part, strong } : [];
    return part === UNVERIFIED ? { text: part, unverified: true } : { text: part, cites: Number(part.slice(1, -1)) };
  });
}

/** A link or an image keeps its words and loses its address, and HTML stays text: a reply can load nothing. */
function spansOf(tokens: Token[], strong = false): Span[] {
  return (tokens as MarkedToken[]).flatMap((token) => {
    if (token.type === 'br') return { text: '\n' };
    // "[1](above)" is a citation, whatever Markdown makes of it.
    if (token.type === 'link' && /^\d+$/.test(token.text)) return marked(`[${token.text}]`, strong);
    if ('tokens' in token && token.tokens) return spansOf(token.tokens, strong || token.type === 'strong');
    return marked('text' in token ? token.text : token.raw, strong);
  });
}

function linesOf(tokens: Token[], depth = 0): Line[] {
  return (tokens as MarkedToken[]).flatMap((token): Line | Line[] => {
    switch (token.type) {
      case 'space':
      case 'hr':
        return [];
      case 'heading':
        return { kind: 'heading', spans: spansOf(token.tokens) };
      case 'blockquote':
        return linesOf(token.tokens, depth).map((line) => ({ ...line, kind: 'quote' }));
      case 'list':
        return token.items.flatMap((item, at) => {
          const [first, ...rest] = linesOf(item.tokens, depth + 1);
          const marker = token.ordered ? `${Number(token.start) + at}.` : '•';
          return first ? [{ kind: 'item', spans: first.spans, depth, marker }, ...rest] : [];
        });
      case 'table':
        return [token.header, ...token.rows].map((cells) => ({
          kind: 'row',
          spans: cells.flatMap((cell, at) => [
            ...(at > 0 ? [{ text: ' | ' }] : []),
            ...spansOf(cell.tokens, cell.header),
          ]),
        }));
      default:
        return { kind: 'paragraph', spans: spansOf([token]) };
    }
  });
}

export function parseReply(markdown: string): Line[] {
  // "[1]: Fuel" would define a link and vanish. Deep nesting, which no reply needs, would overflow the lexer's stack.
  const safe = markdown.replace(/\]:/g, ']\\:').replace(/^(?:[ \t]*(?:[>*+-]|\d+[.)])){12,}/gm, '');
  return linesOf(Lexer.lex(safe));
}

/** For a document, where `[1]` would mean nothing: doctrine and pages are named, and records become its sources. */
export function plainText(markdown: string, sources: readonly Source[]): string {
  const spelled = ({ text, cites }: Span) => {
    const source = cites === undefined ? undefined : sources[cites - 1];
    if (!source) return text;
    return isRecord(source) ? '' : ` (${source.title})`;
  };
  const lines = parseReply(markdown);
  const texts = lines.map(({ kind, spans }, at) => {
    const text = spans
      .map(spelled)
      .join('')
      .replace(/ +([ .,;])/g, '$1')
      .trim();
    const continues = (kind === 'item' || kind === 'row') && lines[at - 1]?.kind === kind;
    return `${continues ? '\n' : '\n\n'}${kind === 'item' ? '- ' : ''}${text}`;
  });
  return texts.join('').trim();
}
