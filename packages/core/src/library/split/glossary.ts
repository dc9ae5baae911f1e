import type { Line } from './lines';

export interface Entry {
  term: string;
  /** As much of the definition as shares the term's line. */
  rest: string;
}

const DASHED = /^([^.–—:]{2,90}?) ?[–—] ?(.*)$/;
const ACRONYM = /^([A-Z][A-Z\d&/()-]{1,11})(?: (.+))?$/;
const DEFINITION_END = /[.)]$/;

export const listsAcronyms = (heading: string) => /acronym|abbreviation/i.test(heading);
export const listsTerms = (heading: string) => /^glossary$|\b(?:terms|definitions)$/i.test(heading);

/** The entry that this line opens in a list of acronyms. */
export function acronymAt({ text }: Line, next: Line | undefined): Entry | undefined {
  const [, term, rest] = ACRONYM.exec(text) ?? [];
  const meaning = rest ?? next?.text ?? '';
  // Where a conversion has parted the two columns, the next line is another acronym or another's meaning.
  if (!term || !/[a-z]{3}/.test(meaning) || meaning.charAt(0).toUpperCase() !== term.charAt(0)) return undefined;
  return { term, rest: rest ?? '' };
}

/** The entry that this line opens in a list of terms. */
export function termAt({ text, bold }: Line, previous: Line | undefined, marked: boolean): Entry | undefined {
  const [, term, rest = ''] = DASHED.exec(text) ?? [];
  if (marked) {
    if (!bold || /^\W|\.$/.test(bold)) return undefined;
    if (term && bold.startsWith(term)) return { term, rest };
    return bold === text ? { term: text, rest: '' } : undefined;
  }
  if (previous && !DEFINITION_END.test(previous.text) && !listsTerms(previous.text)) return undefined;
  if (term && rest) return { term, rest };
  return /^[\p{L}][^.()]{1,60}$/u.test(text) ? { term: text, rest: '' } : undefined;
}
