import { UserError } from '../errors';
import type { Position } from '../records/fields';
import { plainDigits } from '../text';
import { fromDegrees } from './degrees';
import { fromMgrs } from './mgrs';

const LONGEST_LINK = 2000;
const LONGEST = 200;
const PAIR = String.raw`(-?\d+(?:\.\d+)?)(?:,|%2C|/|!4d|&mlon=)\+?(-?\d+(?:\.\d+)?)`;
/** In order of trust: a link's marker comes before the centre of its view. */
const LINKS = ['!3d', '[?&](?:q|query|ll|mlat)=', '^geo:', '@', String.raw`#map=\d+/`].map(
  (lead) => new RegExp(lead + PAIR, 'i'),
);

/** ODK and Kobo follow the two angles with an altitude and an accuracy. */
const GEOPOINT = /^(-?\d+\.\d+) (-?\d+\.\d+) -?[\d.]+ [\d.]+$/;

/** One spelling for each thing that keyboards, word processors and chat apps write in several ways. */
function tidy(typed: string): string {
  const marked = typed
    .replace(/\p{Cf}/gu, '')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/''|[″”“]/g, '"');
  return plainDigits(marked)
    .replace(/،/g, ', ')
    .replace(/[−‐–—]/g, '-')
    .toUpperCase()
    .replace(/[()[\]{}\s]+/g, ' ')
    .replace(/^ ?(?:MGRS|GRID|GPS)\b[ :]*/, '')
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word.charAt(0))
    .replace(/(\d) ?D(?:EG)? ?(\d+) ?M ?([\d.]+) ?S(?= ?[NSEW]\b)/g, `$1°$2'$3"`)
    .replace(/(\d) ?DEG(?:REES)?\b/g, '$1°')
    .replace(/[ .,;]+$/, '')
    .trim();
}

/**
 * Reads MGRS, decimal degrees, degrees and minutes, degrees-minutes-seconds or a map link. Latitude comes first
 * unless letters or labels say otherwise. Throws a `UserError` that names what is wrong.
 */
export function parsePosition(typed: string): Position {
  const isLink = /^\s*(geo|https?):/i.test(typed);
  if (typed.length > (isLink ? LONGEST_LINK : LONGEST)) throw new UserError('That is too long to be a position.');
  if (isLink) {
    const pair = LINKS.map((link) => typed.trim().match(link)).find(Boolean);
    if (!pair) throw new UserError('This link holds no coordinates. Copy the coordinates themselves.');
    return fromDegrees(`${pair[1]}; ${pair[2]}`);
  }
  const text = tidy(typed).replace(GEOPOINT, '$1; $2');
  const looksLikeGrid = /^(\d+[ -]?[A-Z][ -]?[A-Z]|(?!LAT|LON|LNG)[A-Z] ?[A-Z]{1,2} ?\d|\d+ ?[A-Z] ?\d{6,} \d+$)/.test(
    text,
  );
  return looksLikeGrid ? fromMgrs(text.replace(/[ ,/-]+/g, ' ')) : fromDegrees(text);
}

/** For a field that shows the cause while the user types. */
export function readPosition(
  typed: string,
): { position: Position; problem?: never } | { position?: never; problem: string } {
  try {
    return { position: parsePosition(typed) };
  } catch (error) {
    if (error instanceof UserError) return { problem: error.message };
    throw error;
  }
}
