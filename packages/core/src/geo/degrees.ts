import { UserError } from '../errors';
import type { Position } from '../records/fields';

type Axis = 'latitude' | 'longitude';

const LIMITS = { latitude: 90, longitude: 180 };
const NUMBER = String.raw`(\d+(?:\.\d*)?|\.\d+)(?![\d.])`;
const ANGLE = new RegExp(`^([+-]?) ?${NUMBER} ?[°:-]? ?(?:${NUMBER} ?[':-]? ?(?:${NUMBER} ?"?)?)?$`);
const LABELLED = /^(LAT|LO?NG?)(?:ITUDE)?[ :=]*(.+?)[ ,;&]*(LAT|LO?NG?)(?:ITUDE)?[ :=]*(.+)$/;

const unreadable = () =>
  new UserError('Enter a grid such as 38S MB 44054 86254, or latitude and longitude such as 33.3152, 44.3661.');

export const formatDegrees = ([lon, lat]: Position) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** `3318N` and `0442158E`, as aviators and signallers write them. */
function spaceOut(figures: string, axis: Axis): string {
  const packed = figures.match(
    axis === 'latitude' ? /^(\d\d)(\d\d)(\d\d)?(\.\d+)?$/ : /^(\d{3})(\d\d)(\d\d)?(\.\d+)?$/,
  );
  return packed ? packed.slice(1, 4).filter(Boolean).join(' ') + (packed[4] ?? '') : figures;
}

function readAngle(text: string, axis: Axis): number {
  const [, before, figures = '', after] = text.match(/^[ ,;/]*([NSEW])? ?(.*?) ?([NSEW])?[ ,;/]*$/) ?? [];
  const letter = before ?? after;
  const match = (letter ? spaceOut(figures, axis) : figures).match(ANGLE);
  if (!match || (before && after)) throw unreadable();
  if (letter && 'NS'.includes(letter) !== (axis === 'latitude')) {
    throw new UserError('A position needs one of N or S and one of E or W.');
  }
  const [, sign, ...written] = match;
  const parts = written.filter(Boolean);
  if (parts.slice(0, -1).some((part) => part.includes('.'))) throw unreadable();
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(Number);
  if (minutes >= 60 || seconds >= 60) throw new UserError(`Minutes and seconds of ${axis} must be under 60.`);
  if (sign === '-' && (letter === 'N' || letter === 'E')) {
    throw new UserError(`The ${axis} has both a minus sign and ${letter}. Remove one.`);
  }
  const angle = degrees + minutes / 60 + seconds / 3600;
  if (angle > LIMITS[axis]) throw new UserError(`A ${axis} is at most ${LIMITS[axis]}°. Latitude comes first.`);
  return sign === '-' || letter === 'S' || letter === 'W' ? -angle : angle;
}

/** The two angles, in the order written. */
function halves(text: string): string[] {
  const lettered = text.match(/^([NSEW][^NSEW]+)([NSEW][^NSEW]+)$/) ?? text.match(/^([^NSEW]+[NSEW])([^NSEW]+[NSEW])$/);
  if (lettered) return lettered.slice(1);
  if (/[NSEW]/.test(text)) throw unreadable();
  if (/[,;/]/.test(text)) return text.split(/[,;/]/);
  if (text.includes('°')) return text.split(/ (?=[+-]?[\d.]+ ?°)/);
  const numbers = text.split(' ');
  if (numbers.length % 2) throw unreadable();
  return [numbers.slice(0, numbers.length / 2).join(' '), numbers.slice(numbers.length / 2).join(' ')];
}

/** Reads upper-case degrees, with or without minutes and seconds. Users' text goes through `parsePosition`. */
export function fromDegrees(typed: string): Position {
  const decimalCommas = !typed.includes('.') && !/^[+-]?\d+,\d+$/.test(typed);
  const text = decimalCommas ? typed.replace(/(\d),(?=\d)/g, '$1.') : typed;
  const labelled = text.match(LABELLED);
  if (labelled && (labelled[1] === 'LAT') === (labelled[3] === 'LAT')) throw unreadable();
  const [first, second, extra] = labelled ? [labelled[2], labelled[4]] : halves(text);
  if (!first || !second || extra !== undefined) throw unreadable();
  const longitudeFirst = labelled ? labelled[1] !== 'LAT' : /[EW]/.test(first);
  const [lat, lon] = longitudeFirst ? [second, first] : [first, second];
  const latitude = readAngle(lat, 'latitude');
  return [readAngle(lon, 'longitude'), latitude];
}
