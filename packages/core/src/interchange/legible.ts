import { ensureString } from 'ensure-string';
import { UserError } from '../errors';

const LETTER = '[A-Za-zÀ-ÿ]';
const ACCENTED = '[À-ÖØ-öø-ÿ]';
const GAP = /[\s,;:"<>|]/;

/** What the letters of other code pages become when read as Western European, whose own words have no such thing. */
const GARBLED = new RegExp(
  [
    // Arabic, Cyrillic, Greek, Hebrew, Chinese and Korean: a word with no plain letter, such as ãÍãÏ.
    `(?<!${LETTER})${ACCENTED}[¡-ÿ]{1,40}${ACCENTED}(?!${LETTER})`,
    // Polish and Romanian: a sign for a letter, such as D¹browski, Pawe³, Mureº or £ukasz.
    `${LETTER}[³¹¿¾][a-zà-ÿ]|[aeiouyóêã][³º]|(?<![\\w.])[£¯ª][a-zà-ÿ]{2}`,
    // Czech, Croatian and Hungarian: an accent out of place, such as Dvoøák, Nìmec, Petroviæ or Gyõr.
    'ø[áí]|[ìù][a-z]|iæ(?![a-z])|õ(?!e)',
    // Turkish and Baltic letters, which only Icelandic and Faroese could mean as they stand.
    '[ðþýÐÞÝ]',
    // Japanese, and the accents of MS-DOS and a Macintosh, such as Jos‚ or JosŽ.
    '[ƒ‡ˆ˜\\x81\\x8d\\x8f\\x90\\x9d]|[A-Za-z]‚|[a-z][ŽŸŒŠ¤¢]',
  ].join('|'),
);

/** Nothing in a file says which old code page it is in, so one that is not Western European is refused. */
export function checkLegible(text: string, file: Uint8Array): void {
  const at = text.search(GARBLED);
  // A Unicode file means what it says, however odd, and takes more than a byte for such a letter.
  if (at < 0 || ensureString(file).length < file.length) return;
  const row = text.slice(0, at).split('\n').length;
  const start = text
    .slice(Math.max(0, at - 20), at)
    .split(GAP)
    .at(-1);
  const [end] = text.slice(at, at + 20).split(GAP);
  throw new UserError(
    `Row ${row} reads “${start}${end}”: this file is in an old code page, so its letters may be wrong. Save it as CSV UTF-8, or as text in UTF-8.`,
  );
}
