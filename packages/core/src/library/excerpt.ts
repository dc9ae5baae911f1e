import { fold } from '../text';
import { stem } from './terms';

export interface Run {
  text: string;
  /** It is one of the words that were looked for. */
  found: boolean;
}

const WORDS_SHOWN = 24;
const WORDS_BEFORE = 4;

/** The stretch of a text that holds most of the stems sought. */
export function excerpt(text: string, sought: ReadonlySet<string>): Run[] {
  const words = text.split(/\s+/);
  const initials = new Set([...sought].map((root) => root[0]));
  const matches = words.map((word) =>
    (word.match(/[\p{L}\p{N}]+/gu) ?? [])
      .map(fold)
      .flatMap((part) => (initials.has(part[0]) ? stem(part) : []))
      .find((root) => sought.has(root)),
  );
  const variety = (from: number) =>
    new Set(matches.slice(from, from + WORDS_SHOWN - 2 * WORDS_BEFORE).filter(Boolean)).size;
  let best = 0;
  for (const [at, match] of matches.entries()) if (match && variety(at) > variety(best)) best = at;
  const from = Math.max(0, Math.min(best - WORDS_BEFORE, words.length - WORDS_SHOWN));
  const runs = words
    .slice(from, from + WORDS_SHOWN)
    .map((word, at) => ({ text: `${word} `, found: Boolean(matches[from + at]) }));
  const gap = { text: '… ', found: false };
  return [...(from > 0 ? [gap] : []), ...runs, ...(from + WORDS_SHOWN < words.length ? [gap] : [])];
}
