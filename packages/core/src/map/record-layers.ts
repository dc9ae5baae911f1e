import type {
  ExpressionSpecification as Expression,
  LayerSpecification as Layer,
} from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';
import { FONT, inkOf } from './base-style';
import type { Palette } from './palette';

/** What is drawn over the base map, from the bottom up. */
export type MapData = Record<'grid' | 'shapes' | 'pins' | 'sketch' | 'marks', FeatureCollection>;

const WHITE = '#FFFFFF';
const COLOUR: Expression = ['get', 'colour'];
const LABEL = { 'text-font': [FONT], 'text-field': ['get', 'label'] as Expression };
const is = (type: string): Expression => ['==', ['geometry-type'], type];

function outlines(source: keyof MapData): Layer[] {
  const line = { source, type: 'line', layout: { 'line-join': 'round', 'line-cap': 'round' } } as const;
  return [
    {
      id: `${source}-fill`,
      source,
      type: 'fill',
      filter: is('Polygon'),
      paint: { 'fill-color': COLOUR, 'fill-opacity': 0.08 },
    },
    // The pale edge keeps any colour visible at night and over imagery.
    { ...line, id: `${source}-edge`, paint: { 'line-color': WHITE, 'line-width': 5, 'line-opacity': 0.7 } },
    { ...line, id: `${source}-line`, paint: { 'line-color': COLOUR, 'line-width': 2.5 } },
  ];
}

export function recordLayers(palette: Palette): Layer[] {
  const isCluster: Expression = ['has', 'count'];
  const isSelected: Expression = ['==', ['get', 'selected'], true];
  const gridText = { source: 'grid', type: 'symbol', paint: inkOf(palette.grid, palette) } as const;
  return [
    {
      id: 'grid-lines',
      source: 'grid',
      type: 'line',
      paint: {
        'line-color': palette.grid,
        'line-opacity': 0.4,
        'line-width': ['case', ['==', ['get', 'major'], true], 1.6, 0.8],
      },
    },
    {
      ...gridText,
      id: 'grid-digits',
      filter: is('LineString'),
      layout: { ...LABEL, 'text-size': 11, 'symbol-placement': 'line', 'symbol-spacing': 320 },
    },
    { ...gridText, id: 'grid-names', filter: is('Point'), layout: { ...LABEL, 'text-size': 11 } },
    ...outlines('shapes'),
    {
      id: 'shape-labels',
      source: 'shapes',
      type: 'symbol',
      filter: is('Point'),
      layout: {
        ...LABEL,
        'text-size': 13,
        'text-variable-anchor': ['bottom', 'top', 'left', 'right'],
        'text-radial-offset': 0.5,
      },
      paint: inkOf(palette.text, palette),
    },
    {
      id: 'pins',
      source: 'pins',
      type: 'circle',
      paint: {
        'circle-color': ['case', ['has', 'colour'], COLOUR, palette.cluster],
        'circle-radius': ['step', ['coalesce', ['get', 'count'], 1], 11, 2, 14, 10, 16, 100, 19],
        'circle-stroke-color': WHITE,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'pin-labels',
      source: 'pins',
      type: 'symbol',
      minzoom: 13,
      filter: ['!', isCluster],
      layout: { ...LABEL, 'text-size': 12, 'text-anchor': 'top', 'text-offset': [0, 1.25], 'text-max-width': 11 },
      paint: inkOf(palette.text, palette),
    },
    {
      id: 'pin-marks',
      source: 'pins',
      type: 'symbol',
      layout: {
        'text-font': [FONT],
        'text-field': ['get', 'mark'],
        'text-size': 13,
        'text-allow-overlap': true,
        'text-padding': 5,
      },
      paint: { 'text-color': ['case', ['has', 'colour'], WHITE, palette.onCluster] },
    },
    ...outlines('sketch'),
    {
      id: 'corners',
      source: 'sketch',
      type: 'circle',
      filter: is('Point'),
      paint: {
        'circle-color': ['case', isSelected, COLOUR, WHITE],
        'circle-radius': ['case', isSelected, 9, ['has', 'middle'], 3, 6],
        'circle-stroke-color': ['case', isSelected, WHITE, COLOUR],
        'circle-stroke-width': ['case', ['has', 'middle'], 1.5, 3],
      },
    },
    {
      id: 'mark-rings',
      source: 'marks',
      type: 'circle',
      paint: {
        'circle-radius': 22,
        'circle-color': COLOUR,
        'circle-opacity': 0.15,
        'circle-stroke-color': COLOUR,
        'circle-stroke-width': 2,
      },
    },
    {
      id: 'mark-dots',
      source: 'marks',
      type: 'circle',
      filter: ['has', 'dot'],
      paint: { 'circle-radius': 6, 'circle-color': COLOUR, 'circle-stroke-color': WHITE, 'circle-stroke-width': 2 },
    },
  ];
}
