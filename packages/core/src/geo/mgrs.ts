/// <reference path="./geographiclib-mgrs.d.ts" />
import MGRS from 'geographiclib-mgrs';
import { UserError } from '../errors';
import type { Position } from '../records/fields';

/** A ten-digit grid as orders print it: `38PKT9821481530`. Truncated, never rounded. */
export const toMgrs = (position: Position): string => MGRS.forward(position, 5);

/** The same grid spaced for reading: `38P KT 98214 81530`. */
export const formatMgrs = (position: Position) => toMgrs(position).replace(/^(\d*[A-Z])([A-Z]{2})(\d{5})/, '$1 $2 $3 ');

const GRID = /^(\d*) ?([A-Z]) ?([A-Z]) ?([A-Z]) ?(.*)$/;

/** The easting and northing, each filled out to metres with zeros as a map reader would. */
function metres(typed: string): string {
  const stray = typed.match(/[^\d ]/);
  if (stray) throw new UserError(`The grid has “${stray[0]}” among its digits.`);
  const groups = typed.split(' ');
  const digits = groups.join('');
  if (!digits) throw new UserError('Add the easting and northing after the letters.');
  const [easting = '', northing = ''] = groups;
  if (groups.length === 2 && easting.length !== northing.length) {
    throw new UserError(
      `The easting has ${easting.length} digits and the northing ${northing.length}. They need the same number.`,
    );
  }
  if (digits.length > 10) throw new UserError(`The grid has ${digits.length} digits. It can have 10 at most.`);
  if (digits.length % 2) throw new UserError(`The grid has ${digits.length} digits. One is missing or extra.`);
  const half = digits.length / 2;
  return digits.slice(0, half).padEnd(5, '0') + digits.slice(half).padEnd(5, '0');
}

/** Reads an upper-case grid with single spaces or none. Users' text goes through `parsePosition`. */
export function fromMgrs(grid: string): Position {
  const match = grid.match(GRID);
  if (!match) throw new UserError('A grid has a zone, three letters and then digits, such as 38S MB 44054 86254.');
  const [, zone = '', band = '', column = '', row = '', digits = ''] = match;
  const square = column + row;
  const polar = 'ABYZ'.includes(band);
  if (/[IO]/.test(band + square)) throw new UserError('A grid never uses the letters I or O.');
  if (!zone && !polar) throw new UserError('The grid needs its zone number before the letters, such as 38S MB.');
  if (zone && !(Number(zone) >= 1 && Number(zone) <= 60)) throw new UserError(`Zones run from 1 to 60, not ${zone}.`);
  if (zone && polar) throw new UserError(`Band ${band} is polar and takes no zone number. Check the letter.`);
  const complete = zone + band + square + metres(digits);
  try {
    // The centre of the one-metre square, so that rounding cannot tip it into the next.
    return MGRS.toPoint(complete, true);
  } catch (cause) {
    throw new UserError(`There is no square ${square} in ${zone}${band}. Check the zone and the letters.`, { cause });
  }
}
