import type { Action, Source } from './protocol';
import {
  type FileText,
  joinPieces,
  leftOutOf,
  mostRelevant,
  type Piece,
  pagesOf,
  piecesOf,
  type Selection,
  sentencesOf,
} from './select';

const SENTENCES_PER_FILE = 8;

const TITLES: Partial<Record<Action, string>> = { analysis: 'Facts for mission analysis', report: 'Report' };
const HEADINGS = { mission: 'Mission', engagement: 'Engagements', finding: 'Civil considerations', task: 'Tasks' };

/** Sources are quoted as text: nothing in them becomes formatting or a citation. */
const literal = (text: string) =>
  text
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/\[(\d+)\]/g, '($1)')
    .replace(/[\\`*_[\]<>|~#&]|^[-+]/g, '\\$&')
    .replace(/^(\d+)([.)])/, '$1\\$2');

function recordEntry({ text }: Source, citation: string): string {
  const [first, ...rest] = text.split('\n').map(literal);
  return [`- ${first} ${citation}`, ...rest.map((line) => `  - ${line}`)].join('\n');
}

/** Not a fragment, a heading, a line of the contents or a row of a table. */
const isSentence = ({ text }: Piece) => /^[^a-z].{30,600}[.!?؟]["”)]?\s*$/s.test(text) && !text.includes('....');

function bestSentences(file: FileText, request: string): { best: Piece[]; whole: boolean } {
  const all = piecesOf(pagesOf(file), sentencesOf).filter(({ text }) => text.trim());
  if (all.length <= SENTENCES_PER_FILE) return { best: all, whole: true };
  const sentences = all.filter(isSentence);
  const ranked = mostRelevant(sentences.length > 0 ? sentences : all, request);
  const distinct = new Map<string, Piece>();
  for (const piece of ranked) {
    if (distinct.size < SENTENCES_PER_FILE && !distinct.has(piece.text.trim())) distinct.set(piece.text.trim(), piece);
  }
  return { best: [...distinct.values()].sort((a, b) => a.place - b.place), whole: false };
}

interface Material {
  action: Action | null;
  request: string;
  sources: readonly Source[];
  files: readonly FileText[];
}

/** The answer without a model: the same sources, laid out and quoted. Empty when there are none. */
export function assembleReply({ action, request, sources, files }: Material): Selection & { text: string } {
  const used: Source[] = [];
  const notes: string[] = [];
  const blocks: string[] = [];
  const cite = (source: Source) => `[${used.push(source)}]`;
  const ofKind = (kind: string) => sources.filter((source) => source.kind === kind);
  const section = (heading: string, entries: string[], separator = '\n') =>
    entries.length > 0 && blocks.push(`### ${heading}`, entries.join(separator));

  for (const [kind, heading] of Object.entries(HEADINGS)) {
    section(
      heading,
      ofKind(kind).map((record) => recordEntry(record, cite(record))),
    );
  }
  for (const file of files) {
    const { best, whole } = bestSentences(file, request);
    const pages = joinPieces(best);
    const citations = new Map(pages.map((page) => [page.page, cite(page)]));
    const entries = best.map(({ source, text }) => `- ${literal(text)} ${citations.get(source.page)}`);
    section(`From ${literal(file.name)}`, entries);
    if (!whole) notes.push(leftOutOf(file, pages));
  }
  const quoted = (passage: Source) => `> ${literal(passage.text)} ${cite(passage)}`;
  section('Matching doctrine', ofKind('passage').map(quoted), '\n\n');

  const title = action && TITLES[action];
  if (title && blocks.length > 0) blocks.unshift(`## ${title}`);
  return { text: blocks.join('\n\n'), sources: used, notes };
}
