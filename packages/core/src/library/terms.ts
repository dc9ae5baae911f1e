import { stemmer } from 'stemmer';
import { words } from '../text';

const STOP_WORDS = new Set(
  `a about after all also am an and another any anyone anything are as at be because been before being but by can cannot
  could did didn do does doesn doing don each else for from had has have he her here him his how i if in into is isn it its
  just ll me might much must my of on onto or our ours re s shall she should so some someone something such t than that
  the their them then there these they this those to too up us ve very was we were what whats when where whether which
  while who whom whose why will with won would yet you your`.split(/\s+/),
);

const NOT_ASCII = /[^ -~\s–—’‘“”•›]/;

/** Doctrine prints a staff section as S-9 or G-3, and people type S9 or G3. */
const STAFF_SECTION = /\b([gjs])-(\d)\b/gi;

/** The words that carry meaning. Plain English skips the folding of accents, which costs most of the time. */
export function contentWords(typed: string): string[] {
  const text = typed.replace(STAFF_SECTION, '$1$2');
  const all = NOT_ASCII.test(text) ? words(text) : (text.toLowerCase().match(/[a-z\d]+/g) ?? []);
  return all.filter((word) => !STOP_WORDS.has(word));
}

/** What the forms of a word share. */
export const stem = (word: string) => (word.length > 2 ? stemmer(word) : word);

export const stems = (text: string) => contentWords(text).map(stem);
