import type { Feature, FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';
import type { Position } from '../records/fields';

export const feature = (geometry: Geometry, properties: GeoJsonProperties = {}): Feature => ({
  type: 'Feature',
  geometry,
  properties,
});

export const point = (coordinates: Position, properties?: GeoJsonProperties) =>
  feature({ type: 'Point', coordinates }, properties);

export const collection = (features: Feature[]): FeatureCollection => ({ type: 'FeatureCollection', features });
