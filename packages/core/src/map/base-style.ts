import type {
  ExpressionSpecification as Expression,
  LayerSpecification as Layer,
  SourceSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { feature } from './geojson';
import type { Palette } from './palette';
import type { Pack } from './tile-source';

/** From here the world layer is too coarse to trust: a pin on the coast would seem to be at sea. */
export const WORLD_ENDS = 9;
/** A vector pack holds whole continents at its lowest zooms, which the world layer draws already. */
const PACKS_BEGIN = 7;

export const FONT = 'noto';

/** What the two vector schemas call the same things. */
const SCHEMAS = {
  protomaps: {
    kind: 'kind',
    cover: ['landuse'],
    rivers: 'water',
    roads: 'roads',
    roadNames: 'roads',
    buildings: 'buildings',
    borders: 'boundaries',
    places: 'places',
    landmarks: 'pois',
  },
  openmaptiles: {
    kind: 'class',
    cover: ['landuse', 'landcover'],
    rivers: 'waterway',
    roads: 'transportation',
    roadNames: 'transportation_name',
    buildings: 'building',
    borders: 'boundary',
    places: 'place',
    landmarks: 'poi',
  },
};
type Schema = (typeof SCHEMAS)[keyof typeof SCHEMAS];

const list = (text: string) => text.split(' ');
const GREEN = list('forest wood park grass grassland meadow scrub wetland nature_reserve cemetery golf_course pitch');
const FARM = list('farmland farmyard orchard vineyard allotments sand beach');
const TOWN = list('residential commercial retail industrial school university hospital military aerodrome');
const HIGHWAYS = list('highway motorway trunk');
const MAIN_ROADS = list('major_road medium_road primary secondary tertiary aeroway');
const STREETS = list('minor_road minor service');
const TRACKS = list('path track other rail');

const is = (type: string): Expression => ['in', ['geometry-type'], ['literal', [type, `Multi${type}`]]];
/** English where the pack has it, since the glyphs do not hold every script. */
const NAME: Expression = ['coalesce', ['get', 'name:en'], ['get', 'name:latin'], ['get', 'name']];
const DUE: Expression = ['<=', ['coalesce', ['get', 'min_zoom'], 0], ['+', ['zoom'], 1]];

export const inkOf = (colour: string, palette: Palette) => ({
  'text-color': colour,
  'text-halo-color': palette.halo,
  'text-halo-width': 1.4,
});

function vectorLayers(source: string, schema: Schema, palette: Palette): Layer[] {
  const from = (layer: string, role: string) => ({ id: `${source}-${role}`, source, 'source-layer': layer });
  const kind: Expression = ['get', schema.kind];
  const among = (kinds: string[]): Expression => ['in', kind, ['literal', kinds]];
  const fill = (layer: string, colour: string | Expression): Layer => ({
    ...from(layer, layer),
    type: 'fill',
    filter: is('Polygon'),
    paint: { 'fill-color': colour },
  });
  const widthAt = (highway: number, main: number, street: number): Expression => [
    'match',
    kind,
    HIGHWAYS,
    highway,
    MAIN_ROADS,
    main,
    street,
  ];
  const roads = (role: string, colour: string | Expression, edge: number): Layer => ({
    ...from(schema.roads, role),
    type: 'line',
    filter: ['all', is('LineString'), among([...HIGHWAYS, ...MAIN_ROADS, ...STREETS])],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': colour,
      'line-width': [
        'interpolate',
        ['exponential', 1.5],
        ['zoom'],
        8,
        widthAt(1 + edge / 2, edge / 2, 0),
        13,
        widthAt(3 + edge, 2 + edge, 0.6 + edge / 2),
        18,
        widthAt(22 + edge, 18 + edge, 11 + edge),
      ],
    },
  });
  const text = { 'text-font': [FONT], 'text-field': NAME, 'text-max-width': 8 };
  const isCountry = among(['country']);
  return [
    fill('earth', palette.land),
    ...schema.cover.map((layer) =>
      fill(layer, ['match', kind, GREEN, palette.green, FARM, palette.farm, TOWN, palette.town, 'rgba(0,0,0,0)']),
    ),
    fill('water', palette.water),
    {
      ...from(schema.rivers, 'rivers'),
      type: 'line',
      filter: is('LineString'),
      paint: {
        'line-color': palette.water,
        'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 6, 0.8, 18, ['match', kind, 'river', 40, 6]],
      },
    },
    fill(schema.buildings, palette.building),
    {
      ...from(schema.roads, 'tracks'),
      type: 'line',
      filter: ['all', is('LineString'), among(TRACKS)],
      paint: { 'line-color': palette.muted, 'line-opacity': 0.45, 'line-dasharray': [3, 2] },
    },
    roads('casings', palette.casing, 1.6),
    roads('roads', ['match', kind, HIGHWAYS, palette.highway, palette.road], 0),
    {
      ...from(schema.borders, 'borders'),
      type: 'line',
      filter: ['any', among(['country', 'region']), ['<=', ['coalesce', ['get', 'admin_level'], 99], 4]],
      paint: { 'line-color': palette.border, 'line-width': 0.9 },
    },
    {
      ...from(schema.landmarks, 'landmarks'),
      type: 'symbol',
      minzoom: 13,
      filter: ['all', DUE, ['<=', ['coalesce', ['get', 'rank'], -99], ['*', ['-', ['zoom'], 14], 8]]],
      layout: { ...text, 'text-size': 11.5, 'text-padding': 8 },
      paint: inkOf(palette.muted, palette),
    },
    {
      ...from(schema.roadNames, 'road-names'),
      type: 'symbol',
      minzoom: 13,
      layout: { ...text, 'text-size': 11.5, 'symbol-placement': 'line' },
      paint: inkOf(palette.muted, palette),
    },
    {
      ...from(schema.places, 'places'),
      type: 'symbol',
      filter: DUE,
      layout: {
        ...text,
        'text-size': ['match', kind, ['locality', 'city', 'town'], 13.5, 12],
        'text-transform': ['case', isCountry, 'uppercase', 'none'],
        'text-letter-spacing': ['case', isCountry, 0.08, 0],
        'text-padding': 8,
        'symbol-sort-key': ['case', isCountry, 0, ['coalesce', ['get', 'min_zoom'], ['get', 'rank'], 99]],
      },
      paint: { ...inkOf(palette.text, palette), 'text-color': ['case', isCountry, palette.muted, palette.text] },
    },
  ];
}

function packParts(id: string, pack: Pack, palette: Palette): [Record<string, SourceSpecification>, Layer[]] {
  const url = `pmtiles://${pack.uri}`;
  if (pack.format === 'raster') {
    const paint = { 'raster-brightness-max': palette.rasterBrightness };
    return [{ [id]: { type: 'raster', url, tileSize: 256 } }, [{ id, type: 'raster', source: id, paint }]];
  }
  // OpenMapTiles has no land: it is whatever water leaves. This also hides a coarser pack underneath.
  const [west, south, east, north] = pack.bounds;
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const ground = `${id}-ground`;
  const layers: Layer[] = [
    { id: ground, type: 'fill', source: ground, paint: { 'fill-color': palette.land, 'fill-antialias': false } },
    ...vectorLayers(id, SCHEMAS[pack.format], palette),
  ];
  return [
    {
      [id]: { type: 'vector', url },
      [ground]: { type: 'geojson', data: feature({ type: 'Polygon', coordinates: [ring] }) },
    },
    layers.map((layer) => ({ ...layer, minzoom: Math.max(layer.minzoom ?? 0, firstZoomOf(pack)) })),
  ];
}

/** Raster tiles are drawn at half the size of vector ones, so they begin a zoom earlier. */
export const firstZoomOf = (pack: Pack) =>
  pack.format === 'raster' ? pack.minZoom - 1 : Math.max(pack.minZoom, PACKS_BEGIN);

const extent = ({ bounds: [west, south, east, north] }: Pack) => (east - west) * (north - south);

export interface BaseMap {
  worldUri: string;
  /** With `{fontstack}` and `{range}` in it. */
  glyphs: string;
  packs: readonly Pack[];
}

/** The one style for phones and browsers. Every address in it is on the device. Smaller packs lie on larger ones. */
export function baseStyle({ worldUri, glyphs, packs }: BaseMap, palette: Palette): StyleSpecification {
  const parts = [...packs]
    .sort((a, b) => extent(b) - extent(a))
    .map((pack, index) => packParts(`pack${index}`, pack, palette));
  return {
    version: 8,
    glyphs,
    sources: Object.assign(
      { world: { type: 'vector', url: `pmtiles://${worldUri}` } },
      ...parts.map(([sources]) => sources),
    ),
    layers: [
      { id: 'blank', type: 'background', paint: { 'background-color': palette.blank } },
      { id: 'sea', type: 'background', maxzoom: WORLD_ENDS, paint: { 'background-color': palette.water } },
      ...vectorLayers('world', SCHEMAS.protomaps, palette)
        .filter(({ minzoom = 0 }) => minzoom < WORLD_ENDS)
        .map((layer) => ({ ...layer, maxzoom: WORLD_ENDS })),
      ...parts.flatMap(([, layers]) => layers),
    ],
  };
}
