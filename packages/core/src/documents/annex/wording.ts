import { formatDate } from '../../dates';
import { toMgrs } from '../../geo/mgrs';
import type { Stored } from '../../records/catalog';
import type { Position } from '../../records/fields';
import { PMESII } from '../../records/finding';
import { joinPresent } from '../../text';
import { eastOf } from '../sketch';

// How records read in an order.

/** On one line, so that a record's own line breaks are not taken for subparagraphs. */
export const oneLine = (text: string) => text.replace(/\s+/g, ' ').trim();

export function sentence(text: string): string {
  const line = oneLine(text);
  return !line || /[.!?؟۔:]["”’)]?$/.test(line) ? line : `${line}.`;
}

export const sentences = (...texts: (string | null | undefined | false)[]) =>
  joinPresent(
    texts.map((text) => text && sentence(text)),
    ' ',
  );

/** In capitals, with its full grid in parentheses (FM 5-0, D-26). */
export function placeName(place: string, position: Position | null): string {
  const grid = position && toMgrs(position);
  return place && grid ? `${place.toUpperCase()} (${grid})` : place.toUpperCase() || (grid ? `grid ${grid}` : '');
}

const LETTER = /[\p{L}\p{N}'’]/u;

/** Puts the place's formal name where the text mentions it, or else in front. */
function located(text: string, place: string, position: Position | null): string {
  const name = placeName(place, position);
  if (!name) return text;
  if (!place) return `At ${name}: ${text}`;
  const start = text.toLowerCase().indexOf(place.toLowerCase());
  const end = start + place.length;
  const whole = text.slice(start, end).toLowerCase() === place.toLowerCase();
  const mentioned = start >= 0 && whole && !LETTER.test(text.charAt(start - 1) + text.charAt(end));
  return mentioned ? text.slice(0, start) + name + text.slice(end) : `${name}: ${text}`;
}

export function findingText(finding: Stored<'finding'>): string {
  const { text, place, position, implication, pmesii, asOf, reliability, accuracy } = finding;
  const rating = joinPresent([reliability && `reliability ${reliability}`, accuracy && `accuracy ${accuracy}`], ', ');
  const basis = joinPresent([`${pmesii ? `${PMESII[pmesii]}; as` : 'As'} of ${formatDate(asOf)}`, rating], '; ');
  return `${sentences(located(oneLine(text), place, position), implication)} (${basis}.)`;
}

export function personText({ name, role, organisation, place, position }: Stored<'contact'>): string {
  const where = placeName(place, position);
  return sentence(joinPresent([name, role, organisation, where && `at ${where}`], ', '));
}

/** More corners than this are summed up by the four extremes. */
const MOST_CORNERS = 16;

/** Clockwise from the northernmost point (FM 5-0, D-27). */
export function boundaryText({ label, coords }: Stored<'overlay'>): string {
  const name = label.toUpperCase() || 'The area';
  const east = (position: Position) => eastOf(position[0], coords[0]?.[0] ?? 0);
  const furthest = (measure: (position: Position) => number) =>
    coords.reduce((best, position) => (measure(position) > measure(best) ? position : best));
  const north = furthest(([, lat]) => lat);
  if (coords.length > MOST_CORNERS) {
    const [e, s, w] = [furthest(east), furthest(([, lat]) => -lat), furthest((p) => -east(p))].map(toMgrs);
    return `${name} extends from ${toMgrs(north)} in the north to ${e} in the east, ${s} in the south and ${w} in the west.`;
  }
  const turning = coords.reduce((sum, from, index) => {
    const to = coords[(index + 1) % coords.length] ?? from;
    return sum + (east(to) - east(from)) * (to[1] + from[1]);
  }, 0);
  const ring = turning >= 0 ? coords : [...coords].reverse();
  const start = ring.indexOf(north);
  const grids = [...ring.slice(start), ...ring.slice(0, start)].map(toMgrs);
  return `${name} is bounded, clockwise from its northernmost point, by ${grids.join(', ')}.`;
}
