import { deepEqual } from 'fast-equals';
import type { FeatureCollection } from 'geojson';
import Supercluster, { type ClusterProperties } from 'supercluster';
import { type Stored, titleOf } from '../records/catalog';
import type { Position } from '../records/fields';
import { mapPositionOf } from '../records/place';
import type { Store } from '../store/store';
import { collection, point } from './geojson';
import { pinColourOf, pinLetterOf } from './legend';
import { labelOf } from './shapes';
import { type Camera, MAX_ZOOM, project, type Viewport, visibleBounds } from './viewport';

const REACH = 24;

/** A tap opens records, or moves in on a cluster that can still come apart. */
export type PinHit = { records: Stored[] } | { camera: Camera };

type Pin = { place: number };

/** How many of a cluster's pins are sites, and the place of one. */
type Sites = { sites: number; site: number };

function clustered(positions: Position[], sites: boolean[]) {
  return new Supercluster<Pin, Sites>({
    radius: 44,
    maxZoom: MAX_ZOOM,
    map: ({ place }) => ({ sites: Number(sites[place]), site: place }),
    reduce(all, one) {
      if (one.sites > 0) all.site = one.site;
      all.sites += one.sites;
    },
  }).load(
    positions.map((coordinates, place) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates },
      properties: { place },
    })),
  );
}

/** The records that have a position, clustered for every zoom. Build it again when they change. */
export class PinIndex {
  private readonly records: Stored[] = [];
  private readonly positions: Position[] = [];
  private readonly sites: boolean[] = [];
  private readonly clusters: Supercluster<Pin, Sites>;

  /** Clustering is nearly all of the cost, and most changes move no pin, so `earlier` lends its clusters if it can. */
  constructor(
    private readonly store: Store,
    records: readonly Stored[],
    earlier?: PinIndex,
  ) {
    for (const record of records) {
      const position = mapPositionOf(store, record);
      if (!position) continue;
      this.records.push(record);
      this.positions.push(position);
      this.sites.push(record.kind === 'site');
    }
    this.clusters =
      earlier && deepEqual([earlier.positions, earlier.sites], [this.positions, this.sites])
        ? earlier.clusters
        : clustered(this.positions, this.sites);
  }

  /** All the work of one pan. It reaches past the edges, so that pins slide in instead of appearing. */
  pinsFor(viewport: Viewport): FeatureCollection {
    const pins = this.within(viewport, 0.25).map(({ position, properties }) => {
      if (!('place' in properties)) {
        // A site's findings lie on it, and must not hide its condition.
        const shade = properties.sites === 1 && {
          colour: pinColourOf(this.store, this.recordOf({ place: properties.site })),
        };
        return point(position, {
          ...shade,
          count: properties.point_count,
          mark: String(properties.point_count_abbreviated),
        });
      }
      const record = this.recordOf(properties);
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
    if ('place' in properties) return { records: [this.recordOf(properties)] };
    const zoom = this.clusters.getClusterExpansionZoom(properties.cluster_id);
    if (zoom < MAX_ZOOM) return { camera: { centre: position, zoom: zoom + 0.5 } };
    return {
      records: this.clusters.getLeaves(properties.cluster_id, Infinity).map((leaf) => this.recordOf(leaf.properties)),
    };
  }

  recordsIn(viewport: Viewport): Stored[] {
    const unclustered = this.clusters.getClusters(visibleBounds(viewport), MAX_ZOOM + 1);
    return unclustered.map(({ properties }) => this.recordOf(properties as Pin));
  }

  private recordOf({ place }: Pin) {
    return this.records[place] as Stored;
  }

  private within(viewport: Viewport, margin: number) {
    return this.clusters.getClusters(visibleBounds(viewport, margin), Math.floor(viewport.zoom)).map((pin) => ({
      position: pin.geometry.coordinates as Position,
      properties: pin.properties as Pin | (ClusterProperties & Sites),
    }));
  }
}
