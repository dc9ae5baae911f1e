import { Parser } from 'htmlparser2';
import { UserError } from '../../errors';
import type { Steps } from '../../steps';
import { textOfHtml } from '../html';
import { checkNesting, countSigns, LIMITS, tally } from '../limits';

export interface Element {
  /** In lower case, without its prefix. */
  name: string;
  attributes: Record<string, string>;
  children: Element[];
  text: string;
}

const CHUNK = 65_536;
/** People type HTML straight into these, unclosed tags and all, so their insides are kept as text. */
const FREE_TEXT = new Set(['description', 'desc', 'text']);
/** Each unclosed <br> there counts as a level, so it is allowed many more. */
const LEVELS_IN_TEXT = 20;

/** The top-level elements. Entities that a file declares for itself are never expanded, and nothing is fetched. */
export function* parseXml(xml: string): Steps<Element[]> {
  countSigns(xml, '<=', tally('XML tags and attributes', LIMITS.pieces));
  const top: Element = { name: '', attributes: {}, children: [], text: '' };
  const open = [top];
  let depthInText = 0;
  let openedAt = -1;
  const current = () => open.at(-1) as Element;
  const parser: Parser = new Parser(
    {
      onopentag(tag, attributes) {
        checkNesting(open.length + depthInText / LEVELS_IN_TEXT);
        if (FREE_TEXT.has(current().name)) {
          depthInText += 1;
          current().text += `<${tag}>`;
          return;
        }
        const element = { name: tag.slice(tag.indexOf(':') + 1).toLowerCase(), attributes, children: [], text: '' };
        current().children.push(element);
        open.push(element);
        openedAt = parser.endIndex;
      },
      ontext(text) {
        current().text += text;
      },
      onclosetag(tag, implied) {
        if (depthInText > 0) depthInText -= 1;
        else if (implied && parser.endIndex !== openedAt) {
          const line = xml.slice(0, parser.endIndex).split('\n').length;
          throw new UserError(`This file is damaged: <${tag.slice(0, 40)}> is still open at line ${line}.`);
        } else open.pop();
      },
    },
    { xmlMode: true },
  );
  for (let at = 0; at < xml.length; at += CHUNK) {
    parser.write(xml.slice(at, at + CHUNK));
    yield at / xml.length;
  }
  if (open.length > 1) throw new UserError('This file is cut short. Ask for it again.');
  return top.children;
}

export const childrenOf = (parent: Element | undefined, name: string) =>
  parent?.children.filter((each) => each.name === name) ?? [];

export const childOf = (parent: Element | undefined, ...path: string[]) =>
  path.reduce((at, name) => at?.children.find((each) => each.name === name), parent);

export const textOf = (parent: Element | undefined, ...path: string[]) => childOf(parent, ...path)?.text.trim() ?? '';

/** The outermost elements with one of these names, in the file's order. */
export function findAll(parent: Element | undefined, names: readonly string[], found: Element[] = []): Element[] {
  for (const each of parent?.children ?? []) {
    if (names.includes(each.name)) found.push(each);
    else findAll(each, names, found);
  }
  return found;
}

const HTML = /<\/?(a|b|i|p|br|div|span|font|img|table|tr|td|ul|li|h\d|html)[\s/>]/i;

/** A description's words, whether it is plain text or a page of HTML. */
export const plainText = (description: string) =>
  description.length <= LIMITS.cellLength && HTML.test(description) ? textOfHtml(description) : description;

export const XML_HEAD = '<?xml version="1.0" encoding="UTF-8"?>\n';

/** Control characters are dropped, since XML cannot hold them even escaped. */
export const escapeXml = (text: string) =>
  text.replace(/(?![\t\n\r])[\p{Cc}\uFFFE\uFFFF]/gu, '').replace(/[<>&"']/g, (sign) => `&#${sign.charCodeAt(0)};`);
