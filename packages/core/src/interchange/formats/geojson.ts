import { UserError } from '../../errors';
import { toMgrs } from '../../geo/mgrs';
import type { Position } from '../../records/fields';
import { VERTEX_LIMIT } from '../../records/overlay';
import type { Steps } from '../../steps';
import { closedRings, DETAILS, decimal, type Geometry, type Item, pointAt, skip, valueText } from '../item';
import { parseJson } from '../json';
import { checkCount } from '../limits';

type Json = Record<string, unknown>;

const NAMES = ['name', 'callsign', 'title', 'label', 'nom', 'nombre'];
const NOTES = ['notes', 'description', 'remarks'];
const COLOURS = ['stroke', 'marker-color'];

const object = (value: unknown) => (typeof value === 'object' && value !== null ? value : {}) as Json;
const list = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
const figure = (value: unknown) => (typeof value === 'number' ? value : decimal(valueText(value)));
const position = (value: unknown): Position => [figure(list(value)[0]), figure(list(value)[1])];
/** Stops just past the most that a closed shape may have, which is enough for it to be skipped. */
const path = (value: unknown) =>
  list(value)
    .slice(0, VERTEX_LIMIT + 2)
    .map(position);

/** Empty for a type that GeoJSON does not have. */
export function simpleGeometries(value: unknown): Geometry[] {
  const { type, coordinates, geometries } = object(value);
  const kind = valueText(type).toLowerCase();
  checkCount(list(kind.startsWith('multi') || kind === 'polygon' ? coordinates : geometries).length, 'shapes');
  if (kind === 'point') return [pointAt(position(coordinates))];
  if (kind === 'linestring') return [{ shape: 'line', coords: path(coordinates), holes: [] }];
  if (kind === 'polygon') {
    const [coords = [], ...holes] = list(coordinates).map(path);
    return [{ shape: 'polygon', coords, holes }];
  }
  if (!kind.startsWith('multi')) return list(geometries).flatMap(simpleGeometries);
  return list(coordinates).flatMap((part) => simpleGeometries({ type: kind.slice(5), coordinates: part }));
}

function readFeature(feature: Json, index: number): Item[] {
  const where = `Feature ${index + 1}`;
  const rest = new Map(Object.entries(object(feature.properties)).filter(([, value]) => value !== null));
  function take(wanted: string[]): string {
    const key = wanted.map((name) => [...rest.keys()].find((each) => each.toLowerCase() === name)).find(Boolean) ?? '';
    const value = key && valueText(rest.get(key)).trim();
    if (key) rest.delete(key);
    return value;
  }
  const [name, notes, colour] = [take(NAMES), take(NOTES), take(COLOURS)];
  const details: Item['details'] = { notes };
  for (const detail of DETAILS)
    if (!(detail in details) && typeof rest.get(detail) === 'string') details[detail] = take([detail]);
  // It is worked out again from the position.
  rest.delete('mgrs');
  const shared = { where, name, details, other: [...rest], colour };
  if (feature.geometry === null) return [{ ...shared, geometry: null }];
  const parts = simpleGeometries(feature.geometry ?? feature);
  if (parts.length === 0) return [skip(where, 'It has no point, line or polygon.', name)];
  return parts.map((geometry) => ({ ...shared, geometry }));
}

export function* readGeoJson(text: string): Steps<Item[]> {
  const parsed = parseJson(text);
  const root = object(parsed);
  const system = valueText(object(object(root.crs).properties).name);
  if (system && !/(CRS:?84|4326|4979)$/i.test(system)) {
    throw new UserError(`This file’s coordinates are in ${system.slice(0, 60)}. Save it in WGS 84 (EPSG:4326).`);
  }
  const features = list(root.features ?? (Array.isArray(parsed) ? parsed : [root]));
  const known = /^(feature|geometrycollection|(multi)?(point|linestring|polygon))$/i;
  if (!/^featurecollection$/i.test(valueText(root.type)) && !known.test(valueText(object(features[0]).type))) {
    throw new UserError('This file is JSON, but not GeoJSON.');
  }
  const items: Item[] = [];
  for (const [index, feature] of features.entries()) {
    for (const item of readFeature(object(feature), index)) checkCount(items.push(item), 'shapes');
    yield index / features.length;
  }
  return items;
}

function toGeoJson(geometry: Geometry) {
  if (geometry.shape === 'polygon') return { type: 'Polygon', coordinates: closedRings(geometry) };
  if (geometry.shape === 'line') return { type: 'LineString', coordinates: geometry.coords };
  return { type: 'Point', coordinates: geometry.coords[0] as Position };
}

function featureOf({ name, geometry, details, other = [], colour, layer }: Item) {
  const point = geometry?.shape === 'point' ? geometry.coords[0] : undefined;
  const own = { layer, mgrs: point && toMgrs(point), ...details, [point ? 'marker-color' : 'stroke']: colour };
  const properties = new Map<string, unknown>([
    ['name', name || null],
    ...Object.entries(own).filter(([, text]) => text),
  ]);
  for (const [heading, value] of other) properties.set(properties.has(heading) ? `${heading} 2` : heading, value);
  return { type: 'Feature', properties: Object.fromEntries(properties), geometry: geometry && toGeoJson(geometry) };
}

export function* writeGeoJson(items: readonly Item[]): Steps<Uint8Array> {
  const lines: string[] = [];
  for (const item of items) yield lines.push(JSON.stringify(featureOf(item))) / items.length;
  return new TextEncoder().encode(`{"type":"FeatureCollection","features":[\n${lines.join(',\n')}\n]}\n`);
}
