import { UserError } from '../errors';

const ACCENTED = '[À-ÖØ-öø-ÿ]';
/** Three or more accented letters and signs with no plain letter. Only Icelandic and Turkish have any such words. */
const GARBLED_WORD = new RegExp(`(?<![A-Za-zÀ-ÿ])(?![þÞ]|[üÜ][çÇ])${ACCENTED}[¡-ÿ]{1,40}${ACCENTED}(?![A-Za-zÀ-ÿ])`);

const holds = (file: Uint8Array, word: string) =>
  file.some(
    (byte, at) => byte === word.charCodeAt(0) && [...word].every((letter, n) => file[at + n] === letter.charCodeAt(0)),
  );

/** Arabic or Cyrillic in an old Windows code page reads as `ãÍãÏ`, and nothing in the file says which page it is. */
export function checkLegible(text: string, file: Uint8Array): void {
  const found = GARBLED_WORD.exec(text);
  // A Unicode file means what it says, however odd, and never holds the word at one byte a letter.
  if (!found || !holds(file, found[0])) return;
  const row = text.slice(0, found.index).split('\n').length;
  throw new UserError(
    `Row ${row} reads “${found[0]}”, because this file was saved in an old code page. Save it as CSV UTF-8, or as text in UTF-8.`,
  );
}
