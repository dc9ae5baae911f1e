import type { FeatureCollection } from 'geojson';
import Supercluster, { type ClusterProperties } from 'supercluster';
import { positionOf, type Stored, titleOf } from '../records/catalog';
import type { Position } from '../records/fields';
import type { Store } from '../store/store';
import { collection, point } from './geojson';
import { pinColourOf, pinLetterOf } from './legend';
import { labelOf } from './shapes';
import { type Camera, MAX_ZOOM, project, type Viewport, visibleBounds } from './viewport';

const REACH = 24;

/** A tap opens records, or moves in on a cluster that can still come apart. */
export type PinHit = { records: Stored[] } | { camera: Camera };

/** The records that have a position, clustered for every zoom. Build it again when they change. */
export class PinIndex {
  private readonly clusters = new Supercluster<{ record: Stored }>({ radius: 44, maxZoom: MAX_ZOOM });

  constructor(
    private readonly store: Store,
    records: readonly Stored[],
  ) {
    this.clusters.load(
      records.flatMap((record) => {
        const coordinates = positionOf(record);
        return coordinates ? { type: 'Feature', geometry: { type: 'Point', coordinates }, properties: { record } } : [];
      }),
    );
  }

  /** All the work of one pan. It reaches past the edges, so that pins slide in instead of appearing. */
  pinsFor(viewport: Viewport): FeatureCollection {
    const pins = this.within(viewport, 0.25).map(({ position, properties }) => {
      if (!('record' in properties)) {
        return point(position, { count: properties.point_count, mark: String(properties.point_count_abbreviated) });
      }
      const { record } = properties;
      return point(position, {
        colour: pinColourOf(this.store, record),
        mark: pinLetterOf(record.kind),
        label: labelOf(titleOf(record)),
      });
    });
    return collection(pins);
  }

  hit(viewport: Viewport, tapped: Position): PinHit | undefined {
    const [x, y] = project(viewport, tapped);
    const [nearest] = this.within(viewport, 0.1)
      .map((pin) => {
        const [pinX, pinY] = project(viewport, pin.position);
        return { ...pin, away: Math.hypot(pinX - x, pinY - y) };
      })
      .filter(({ away }) => away <= REACH)
      .sort((a, b) => a.away - b.away);
    if (!nearest) return undefined;
    const { properties, position } = nearest;
    if ('record' in properties) return { records: [properties.record] };
    const zoom = this.clusters.getClusterExpansionZoom(properties.cluster_id);
    if (zoom < MAX_ZOOM) return { camera: { centre: position, zoom: zoom + 0.5 } };
    return { records: this.clusters.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.record) };
  }

  recordsIn(viewport: Viewport): Stored[] {
    const unclustered = this.clusters.getClusters(visibleBounds(viewport), MAX_ZOOM + 1);
    return unclustered.flatMap(({ properties }) => ('record' in properties ? (properties.record as Stored) : []));
  }

  private within(viewport: Viewport, margin: number) {
    return this.clusters.getClusters(visibleBounds(viewport, margin), Math.floor(viewport.zoom)).map((pin) => ({
      position: pin.geometry.coordinates as Position,
      properties: pin.properties as { record: Stored } | ClusterProperties,
    }));
  }
}
