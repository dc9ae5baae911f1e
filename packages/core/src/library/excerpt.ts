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
  const runs: Run[] = [];
  function append(more: string, found = false) {
    const last = runs.at(-1);
    if (last?.found === found) last.text += more;
    else runs.push({ text: more, found });
  }
  if (from > 0) append('… ');
  for (const [at, word] of words.slice(from, from + WORDS_SHOWN).entries())
    append(`${word} `, Boolean(matches[from + at]));
  if (from + WORDS_SHOWN < words.length) append('…');
  return runs;
}
