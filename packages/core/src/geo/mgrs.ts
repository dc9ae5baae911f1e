/// <reference path="./geographiclib-mgrs.d.ts" />
import MGRS from 'geographiclib-mgrs';
import type { Position } from '../records/fields';

/** A ten-digit grid as orders print it: `38PKT9821481530`. Truncated, never rounded. */
export const toMgrs = (position: Position): string => MGRS.forward(position, 5);

/** The same grid spaced for reading: `38P KT 98214 81530`. */
export const formatMgrs = (position: Position) => toMgrs(position).replace(/^(\d*[A-Z])([A-Z]{2})(\d{5})/, '$1 $2 $3 ');
