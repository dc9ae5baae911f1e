import { count } from '../text';
import { findFacts, MONTH, NUMBER_WORD } from './facts';
import type { Source } from './protocol';

/** Plain words, so that they survive being copied into an order. */
export const UNVERIFIED = '[unverified]';
export const REMOVED = '[citation removed]';

const NUMBERS = 'S?\\d{1,4}(?: ?[,;–-] ?(?:source |S)?\\d{1,4}){0,20}';
const NUMBERED = ` ?(?:[[【]\\^?(?:sources? ?)?(${NUMBERS})(?:, ?(?:p|pp|page|para)\\.? ?[\\d-]{1,9})?[\\]】]|\\(sources? (${NUMBERS})\\))`;
const SERIES = '(?:FM|ADP|ADRP|ATP|ATTP|JP|AR|TC|GTA|AJP|DODD|DODI)';
const NAMED = `\\b(${SERIES} ?\\d{1,4}(?:[-.]\\d{1,3}){0,3})(?:,? (?:para(?:graph)?s?\\.? )?([A-Z\\d]{1,2}-\\d{1,3})\\b)?`;
const LIST_NUMBER = '^[ #*>]{0,12}\\(?\\d{1,2}(?:\\.\\d{1,2})?[.)](?=[ *])';
const NOT_A_FACT = new RegExp(`${NUMBERED}|${NAMED}|${LIST_NUMBER}`, 'gim');

/** A word that may be part of a citation or a fact, and so cannot be checked apart from its neighbours. */
const BINDING = new RegExp(`[\\d[\\]【】(]|\\b(?:${MONTH}|${NUMBER_WORD}|${SERIES})\\b`, 'i');

const squeezed = (name: string) => name.toUpperCase().replace(/[ _]/g, '');
const publicationsIn = (text: string) =>
  [...text.replaceAll('_', ' ').matchAll(new RegExp(NAMED, 'gi'))].map(([, name = '']) => squeezed(name));

function numbersIn(list: string): number[] {
  return [...list.matchAll(/(\d+)(?: ?[–-] ?S?(\d+))?/gi)].flatMap(([, first, last = first]) => {
    const length = Math.min(Math.max(Number(last) - Number(first), 0), 50) + 1;
    return Array.from({ length }, (_, step) => Number(first) + step);
  });
}

/** The numbers of the sources that a checked reply cites. */
export const citedIn = (text: string) => new Set([...text.matchAll(/\[(\d+)\]/g)].map(([, n]) => Number(n)));

export const withoutCitations = (text: string) => text.replace(/ ?\[\d+\]/g, '');

/**
 * Checks a reply while it streams: a citation of something not supplied is removed, and a grid, date or figure that
 * is in no source is marked. Only checked text comes out, so a reply that is stopped halfway is checked too.
 */
export class ReplyChecker {
  private readonly known = new Set<string>();
  private readonly supplied: { text: string; publications: string[] }[];
  private held = '';
  private removed = 0;
  private marked = 0;
  private cited = 0;

  /** `said` is what the user wrote: a figure that they gave is not the model's invention. */
  constructor(sources: readonly Source[], said: readonly string[]) {
    const texts = sources.map(({ title, text }) => `${title}\n${text}`);
    this.supplied = texts.map((text) => ({ text, publications: publicationsIn(text) }));
    for (const text of [...texts, ...said]) {
      // The digits of "FM 3-57, 2-54" vouch for that paragraph and for no figure.
      const rest = text.replace(/\s+/g, ' ').replace(new RegExp(NAMED, 'gi'), (_, _name, para = '') => {
        this.known.add(para);
        return ';';
      });
      for (const { readings, implies } of findFacts(rest)) {
        for (const key of [...readings, ...implies]) this.known.add(key);
      }
    }
  }

  /** Takes more of the reply, and returns as much as can be checked without seeing the rest. */
  push(more: string): string {
    this.held += more;
    const lineStart = this.held.lastIndexOf('\n') + 1;
    const words = this.held.slice(lineStart).split(' ');
    const isFree = (word = '') => /\p{L}/u.test(word) && !BINDING.test(word);
    let next = words.length - 2;
    while (next > 0 && !(isFree(words[next]) && isFree(words[next - 1]))) next--;
    return this.release(lineStart + words.slice(0, Math.max(next, 0)).join(' ').length);
  }

  end(): string {
    return this.release(this.held.length);
  }

  notes(): string[] {
    const { removed, marked, cited, supplied } = this;
    return [
      removed > 0 && `Removed ${count(removed, 'citation')} of something that was not supplied.`,
      marked > 0 && `Marked ${count(marked, 'grid, date or figure', 'grids, dates or figures')} found in no source.`,
      supplied.length === 0 && 'No sources were supplied, so nothing here can be traced.',
      supplied.length > 0 && cited === 0 && 'The model cited none of its sources. Check the text against them.',
    ].filter((note) => note !== false);
  }

  private release(length: number): string {
    const text = this.held.slice(0, length);
    this.held = this.held.slice(length);
    let checked = '';
    let at = 0;
    for (const { 0: found, 1: bracketed, 2: numbers = bracketed, 3: name, 4: para, index } of text.matchAll(
      NOT_A_FACT,
    )) {
      checked += this.markFacts(text.slice(at, index));
      if (numbers) checked += this.keepSupplied(numbersIn(numbers), found.startsWith(' ') ? ' ' : '');
      else checked += name ? this.keepNamed(found, name, para) : found;
      at = index + found.length;
    }
    return checked + this.markFacts(text.slice(at));
  }

  private keepSupplied(numbers: number[], space: string): string {
    const kept = numbers.filter((n) => n >= 1 && n <= this.supplied.length);
    this.removed += numbers.length - kept.length;
    this.cited += kept.length;
    return kept.length > 0 ? space + kept.map((n) => `[${n}]`).join('') : '';
  }

  private keepNamed(found: string, name: string, para?: string): string {
    const paragraph = new RegExp(para ? `\\b${para}\\b` : '', 'i');
    const isSupplied = this.supplied.some(
      ({ text, publications }) => publications.includes(squeezed(name)) && paragraph.test(text),
    );
    if (isSupplied) return found;
    this.removed++;
    return REMOVED;
  }

  private markFacts(text: string): string {
    let marked = '';
    let at = 0;
    for (const { readings, end } of findFacts(text)) {
      if (readings.length === 0 || readings.some((reading) => this.known.has(reading))) continue;
      this.marked++;
      marked += `${text.slice(at, end)} ${UNVERIFIED}`;
      at = end;
    }
    return marked + text.slice(at);
  }
}
