import { distance } from 'fastest-levenshtein';
import { words } from '../text';
import type { Stored } from './catalog';

type Contact = Stored<'contact'>;

interface Candidate {
  name: string;
  otherNames?: string[];
  phones?: string[];
  email?: string;
}

const TITLES = new Set('mr mrs ms dr prof sheikh shaykh haji hajji imam father chief mayor al el'.split(' '));

/** Enough digits to identify a line whether or not the country code was typed. */
const PHONE_DIGITS = 8;

/** One slip in a short word, two in a long one: Mohamed and Muhammad, but not Ali and Ami. */
function similarWords(a: string, b: string): boolean {
  const longest = Math.max(a.length, b.length);
  const allowed = longest < 4 ? 0 : Math.min(2, Math.floor((longest - 1) / 3));
  return Math.abs(a.length - b.length) <= allowed && distance(a, b) <= allowed;
}

function similarNames(a: string[], b: string[]): boolean {
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  if (a.length > 0 && a.join('') === b.join('')) return true;
  // A shared first name alone says little.
  if (shorter.length < Math.min(2, longer.length) || shorter.length === 0) return false;
  return shorter.every((word) => longer.some((other) => similarWords(word, other)));
}

function marksOf({ name, otherNames = [], phones = [], email = '' }: Candidate) {
  const numbers = phones
    .map((phone) => phone.replace(/\D/g, '').slice(-PHONE_DIGITS))
    .filter((digits) => digits.length >= 6);
  // Doubled letters are the commonest difference between two spellings of a name.
  const spell = (spelling: string) =>
    words(spelling)
      .filter((word) => !TITLES.has(word))
      .map((word) => word.replace(/(.)\1/gu, '$1'));
  return {
    names: [name, ...otherNames].map(spell),
    exact: email.trim() ? [...numbers, email.trim().toLowerCase()] : numbers,
  };
}

/** Finds contacts who are probably the same person: a like name in any word order, or the same phone or e-mail. */
export function createDuplicateFinder() {
  const known = new WeakMap<Contact, ReturnType<typeof marksOf>>();
  return (contacts: readonly Contact[], candidate: Candidate): Contact[] => {
    const wanted = marksOf(candidate);
    return contacts.filter((contact) => {
      const marks = known.get(contact) ?? marksOf(contact);
      known.set(contact, marks);
      return (
        marks.exact.some((mark) => wanted.exact.includes(mark)) ||
        marks.names.some((name) => wanted.names.some((other) => similarNames(name, other)))
      );
    });
  };
}
