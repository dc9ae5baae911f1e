import { isLight } from '../library/light-words';
import { rankPassages } from '../library/search';
import { contentWords, stem } from '../library/terms';
import { count } from '../text';
import { shorten } from './describe';
import type { Source } from './protocol';

export interface FileText {
  id: string;
  name: string;
  /** By page. A photo has one. */
  pages: string[];
  photo: boolean;
}

/** A stretch of one source. */
export interface Piece {
  source: Source;
  /** Its place among the pieces of its group. */
  place: number;
  text: string;
}

export interface Selection {
  sources: Source[];
  /** What was left out. */
  notes: string[];
}

const PIECE_LENGTH = 700;

/** Words that say what to write, not what it is about. */
const REQUEST_WORDS =
  /\b(?:draft|write|prepare|summari[sz]e|summary|report|analy[sz]e|analysis|attach\w*|files?|documents?|pdf|records?|please|short|brief|paragraph|mission)\b/gi;

/** Errs high for English. Other scripts cost about a token a letter. */
export const tokensIn = (text: string) => Math.ceil(text.length / 3.5 + text.replace(/[\n -~]+/g, '').length);

export const sentencesOf = (text: string) => text.split(/(?<=[.!?؟]["”)]?\s)(?=[^a-z])|(?<=\n)/u);

export function pagesOf({ id, name, pages, photo }: FileText): Source[] {
  if (photo) return [{ kind: 'photo', id, title: name, text: pages.join('') }];
  return pages.flatMap((text, at) =>
    text ? { kind: 'page', id, title: `${name}, page ${at + 1}`, text, page: at + 1 } : [],
  );
}

function stretchesOf(text: string): string[] {
  const parts = sentencesOf(text).flatMap(
    (sentence) => sentence.match(/[\s\S]{0,700}\s|[\s\S]{1,700}$|[\s\S]{700}/g) ?? [],
  );
  const stretches = [''];
  for (const part of parts) {
    if ((stretches.at(-1)?.length ?? 0) + part.length > PIECE_LENGTH + 1) stretches.push(part);
    else stretches[stretches.length - 1] += part;
  }
  return stretches;
}

export function piecesOf(sources: readonly Source[], split = stretchesOf): Piece[] {
  return sources
    .flatMap((source) => split(source.text).map((text) => ({ source, text })))
    .map((piece, place) => ({ ...piece, place }));
}

/** The words that the pieces use most. */
function themeOf(pieces: readonly Piece[]): string {
  const uses = new Map<string, number>();
  for (const word of pieces.flatMap(({ text }) => contentWords(text))) {
    if (word.length > 3) uses.set(word, (uses.get(word) ?? 0) + 1);
  }
  const commonest = [...uses].sort(([, a], [, b]) => b - a).slice(0, 12);
  return commonest.map(([word]) => word).join(' ');
}

/** The pieces that bear on the request, best first. For "summarise this", those nearest the pieces' own theme. */
export function mostRelevant(pieces: readonly Piece[], request: string): Piece[] {
  const subject = contentWords(request.replace(REQUEST_WORDS, ' ')).filter((word) => !isLight(stem(word)));
  const matching = rankPassages(pieces, subject.join(' '));
  return matching.length > 0 ? matching : rankPassages(pieces, themeOf(pieces));
}

/** Each source with only its chosen pieces, in their own order. */
export function joinPieces(chosen: readonly Piece[]): Source[] {
  const texts = new Map<Source, string>();
  let previous = Number.NaN;
  for (const { source, place, text } of [...chosen].sort((a, b) => a.place - b.place)) {
    const before = texts.get(source);
    texts.set(source, before === undefined ? text : before + (place === previous + 1 ? '' : '… ') + text);
    previous = place;
  }
  return [...texts].map(([source, text]) => ({ ...source, text: shorten(text.trim(), 20_000) }));
}

/** "3, 7–9". */
function ranges(numbers: number[]): string {
  const runs: number[][] = [];
  for (const n of numbers) {
    if (runs.at(-1)?.at(-1) === n - 1) runs.at(-1)?.push(n);
    else runs.push([n]);
  }
  return runs.map((run) => (run.length > 1 ? `${run[0]}–${run.at(-1)}` : run[0])).join(', ');
}

export function leftOutOf({ name, pages }: FileText, used: readonly Source[]): string {
  if (used.length === 0) return `All of ${name} was left out.`;
  if (pages.length === 1) return `Only the most relevant parts of ${name} were used.`;
  const where = `${used.length > 1 ? 'pages' : 'page'} ${ranges(used.map(({ page = 1 }) => page))}`;
  return `Only the most relevant parts of ${name} were used: ${where} of ${pages.length}. The rest was left out.`;
}

function leftOutAmong(pieces: readonly Piece[], chosen: ReadonlySet<Piece>): string {
  const titles = [...new Set(pieces.filter((piece) => !chosen.has(piece)).map(({ source }) => source))].map(
    ({ title }) => `“${title}”`,
  );
  const more = titles.length > 5 ? ` and ${count(titles.length - 5, 'other')}` : '';
  return `Left out for lack of room, in whole or part: ${titles.slice(0, 5).join(', ')}${more}.`;
}

interface Wanted {
  request: string;
  sources: readonly Source[];
  files: readonly FileText[];
  /** In tokens. */
  room: number;
}

const cost = ({ source, text }: Piece) => tokensIn(text) + tokensIn(source.title) + 4;
const costOf = (pieces: readonly Piece[]) => pieces.reduce((sum, piece) => sum + cost(piece), 0);

/**
 * The order in which a group's pieces are offered: those that bear on the request, then the rest of their pages.
 * Other pages of a long file are never offered, since the few that fit would only distract the model and slow it.
 */
function offered(pieces: readonly Piece[], request: string, room: number): Piece[] {
  const relevant = mostRelevant(pieces, request);
  const pages = new Set(relevant.map(({ source }) => source));
  const beside = pieces.filter(({ source }) => pages.has(source));
  const isLongFile = pieces.every(({ source }) => source.kind === 'page') && costOf(pieces) > 2 * room;
  return [...new Set([...relevant, ...beside, ...(isLongFile && relevant.length > 0 ? [] : pieces)])];
}

/** As much as fits the model's context. The files and the other sources take turns, each with its best piece. */
export function selectSources({ request, sources, files, room }: Wanted): Selection {
  const groups = [sources, ...files.map(pagesOf)].map((group) => piecesOf(group));
  const chosen = new Set<Piece>();
  const fitsWhole = costOf(groups.flat()) <= room;
  const queues = groups.map((pieces) => (fitsWhole ? pieces : offered(pieces, request, room)));
  let left = room;
  for (let turn = 0; queues.some((queue) => turn < queue.length); turn++) {
    for (const piece of queues.flatMap((queue) => queue[turn] ?? [])) {
      // A scrap from far down the ranking would fit, and add nothing.
      if (cost(piece) > left) queues.find((queue) => queue[turn] === piece)?.splice(turn);
      else {
        chosen.add(piece);
        left -= cost(piece);
      }
    }
  }

  const selection: Selection = { sources: [], notes: [] };
  for (const [at, pieces] of groups.entries()) {
    const taken = pieces.filter((piece) => chosen.has(piece));
    const used = joinPieces(taken);
    const file = files[at - 1];
    selection.sources.push(...used);
    if (taken.length < pieces.length) selection.notes.push(file ? leftOutOf(file, used) : leftOutAmong(pieces, chosen));
  }
  return selection;
}
