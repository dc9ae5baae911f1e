import { isPassage, type Passage, parseBody } from '../body';
import { type Block, paragraph, type Span } from '../model';
import type { Marking } from '../records';
import { labelAt } from './paragraphs';

/** The fifth and sixth levels repeat the first two, so they are underlined to tell them apart. */
export function labelSpans(level: number, label: string, marking: Marking, bold = false): Span[] {
  return [
    { text: label, bold, underline: level >= 4 },
    { text: `${label && ' '}(${marking}) `, bold },
  ];
}

/** A paragraph is divided only into two or more parts (FM 5-0, D-23), so a lone item joins its passage. */
function settled({ text, items }: Passage): Passage[] {
  if (items.length === 1) return [{ text: `${text} ${items[0]}`.trim(), items: [] }];
  return text ? [{ text, items }] : items.map((item) => ({ text: item, items: [] }));
}

interface Place {
  /** The paragraph's number, marking and heading. An appendix has none. */
  opening?: Span[];
  level: number;
  marking: Marking;
  anchor: string;
  /** The format's own subparagraphs follow, so its text may not be numbered too. */
  hasChildren: boolean;
}

/** A paragraph's text, with each passage after the first blank line as a numbered and marked subparagraph. */
export function subparagraphs(body: string, { opening, level, marking, anchor, hasChildren }: Place): Block[] {
  const parts = parseBody(body).flatMap(
    (part): ReturnType<typeof parseBody> => (isPassage(part) ? settled(part) : [part]),
  );
  const count = parts.filter(isPassage).length;
  const [first] = parts;
  const lead =
    opening && first && isPassage(first) && (count === 1 || hasChildren || introduces(first)) ? first : undefined;
  const rest = parts.slice(lead ? 1 : 0);
  const numbered = !hasChildren && !lead?.items.length && count - (lead ? 1 : 0) > 1;

  const subparagraph = (text: string, at: number, index?: number, keepWithNext = false) =>
    paragraph([...labelSpans(at, index === undefined ? '' : labelAt(at, index), marking), { text }], {
      level: at,
      keepWithNext,
    });
  const listed = ({ items }: Passage, at: number, counted: boolean) =>
    items.map((item, index) => subparagraph(item, at, counted ? index : undefined));

  const blocks: Block[] = [];
  if (opening) {
    const keepWithNext = !lead || lead.text.endsWith(':');
    blocks.push(paragraph([...opening, { text: lead?.text ?? '' }], { level, anchor, keepWithNext }));
  }
  let index = 0;
  return [
    ...blocks,
    ...(lead ? listed(lead, level + 1, !hasChildren) : []),
    ...rest.flatMap((part): Block[] => {
      if (!isPassage(part)) return [part];
      const own = subparagraph(part.text, level + 1, numbered ? index++ : undefined, part.items.length > 0);
      return [own, ...listed(part, level + 2, !hasChildren)];
    }),
  ];
}

const introduces = ({ text, items }: Passage) => text.endsWith(':') && items.length === 0;
