const ARABIC_VARIANTS: Record<string, string> = { ى: 'ي', ی: 'ي', ک: 'ك', ة: 'ه', ـ: '' };
const UNDECOMPOSED_LATIN: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ı: 'i', ß: 'ss', æ: 'ae', œ: 'oe' };
const VARIANTS = { ...ARABIC_VARIANTS, ...UNDECOMPOSED_LATIN };
const ANY_VARIANT = new RegExp(`[${Object.keys(VARIANTS).join('')}]`, 'g');

/** Most text is, and needs none of the slow Unicode steps. */
const ASCII = /^[ -~\n]*$/;

/** Text as it is compared and sorted: without case, accents or interchangeable letter forms. */
export function fold(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(ANY_VARIANT, (letter) => VARIANTS[letter] ?? letter);
}

export function words(text: string): string[] {
  if (ASCII.test(text)) return text.toLowerCase().match(/[a-z\d]+/g) ?? [];
  return fold(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Without line breaks, odd spaces, terminal colours or control characters, as a name or a message should be. */
export const oneLine = (text: string) =>
  text
    .replace(/\p{Cc}\[[\d;]{1,20}m/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** Arabic, Persian and full-width digits and marks, as their own keyboards type them, in ASCII. */
export function plainDigits(text: string): string {
  if (ASCII.test(text)) return text;
  return text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/٬/g, ' ');
}

export function firstLine(text: string): string {
  return text.trim().split('\n', 1)[0] ?? '';
}

/** A whole number as "12,500". `toLocaleString` would load the locale's data, and on Hermes builds a formatter each time. */
export const grouped = (whole: number) =>
  String(whole).replace(/^-?\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));

/** "1 finding", "3 findings". */
export function count(n: number, one: string, many = `${one}s`): string {
  return `${grouped(n)} ${n === 1 ? one : many}`;
}

/** Joins the pieces that are present, as on a row's second line. */
export function joinPresent(pieces: readonly (string | null | undefined | false)[], separator = ' · '): string {
  return pieces.filter(Boolean).join(separator);
}

const WINDOWS_DEVICE = /^(con|prn|aux|nul|(com|lpt)\d)$/i;

/** A user's title as a file name that every system accepts and that names no other folder. */
export function fileName(title: string, extension: string): string {
  const safe = title.replace(/[^\p{L}\p{M}\p{N}()_-]+/gu, ' ').replace(/^[ -]+/, '');
  const stem = [...safe].slice(0, 60).join('').trim() || 'Untitled';
  return `${stem.replace(WINDOWS_DEVICE, '$& file')}.${extension}`;
}
