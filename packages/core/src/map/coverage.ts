import { contains } from '../geo/measure';
import { firstZoomOf, WORLD_ENDS } from './base-style';
import type { Pack } from './tile-source';
import { type Viewport, visibleBounds } from './viewport';

export interface Coverage {
  /** The centre is in no pack. */
  outside: boolean;
  /** Nor is the world layer drawn at this zoom. */
  blank: boolean;
  /** The credit owed for what is on screen. */
  attribution: string;
}

export function coverageAt(packs: readonly Pack[], viewport: Viewport): Coverage {
  const [left, bottom, right, top] = visibleBounds(viewport);
  const drawn = packs.filter((pack) => {
    const [west, south, east, north] = pack.bounds;
    return viewport.zoom >= firstZoomOf(pack) && west < right && east > left && south < top && north > bottom;
  });
  const world = viewport.zoom < WORLD_ENDS;
  const credits = [world ? 'Natural Earth, GeoNames' : '', ...drawn.map(({ attribution }) => attribution)];
  return {
    outside: !packs.some(({ bounds }) => contains(bounds, viewport.centre)),
    blank: !world && !drawn.some(({ bounds }) => contains(bounds, viewport.centre)),
    attribution: [...new Set(credits.filter(Boolean))].join(' · '),
  };
}
