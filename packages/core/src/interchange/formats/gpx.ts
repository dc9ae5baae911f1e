import type { Position } from '../../records/fields';
import { decimal, type Geometry, type Item, pointAt } from '../item';
import { checkCount } from '../limits';
import { childrenOf, type Element, findAll, plainText, textOf } from './xml';

const positionOf = ({ attributes }: Element): Position => [decimal(attributes.lon), decimal(attributes.lat)];
const lineOf = (points: Element[]): Geometry => ({ shape: 'line', coords: points.map(positionOf), holes: [] });

function partsOf(feature: Element): Geometry[] {
  if (feature.name === 'wpt') return [pointAt(positionOf(feature))];
  const segments = childrenOf(feature, 'trkseg').map((segment) => lineOf(childrenOf(segment, 'trkpt')));
  return segments.length > 0 ? segments : [lineOf(childrenOf(feature, 'rtept'))];
}

/** Each segment of a track is a line of its own, since the gaps between them were not travelled. */
export function readGpx(root: Element): Item[] {
  const features = findAll(root, ['wpt', 'rte', 'trk']);
  checkCount(Math.max(features.length, findAll(root, ['trkseg']).length), 'shapes');
  return features.flatMap((feature, index) => {
    const notes = new Set([plainText(textOf(feature, 'desc')), textOf(feature, 'cmt')].filter(Boolean));
    const shared = {
      where: `Feature ${index + 1}`,
      name: textOf(feature, 'name'),
      details: { notes: [...notes].join('\n') },
    };
    return partsOf(feature).map((geometry) => ({ ...shared, geometry }));
  });
}
