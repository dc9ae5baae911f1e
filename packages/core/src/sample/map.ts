import type { Input } from '../records/catalog';
import type { Transaction } from '../store/transaction';
import { PLACES } from './island';

export const SAMPLE_AREA_ID = 'sample-area';

const OVERLAYS: Record<string, Input<'overlay'>> = {
  [SAMPLE_AREA_ID]: {
    shape: 'polygon',
    label: 'AO Heron',
    colour: '#6B3FA0',
    coords: [
      [63.946, -8.486],
      [63.976, -8.456],
      [64.03, -8.462],
      [64.064, -8.5],
      [64.056, -8.528],
      [63.984, -8.536],
      [63.948, -8.514],
    ],
  },
  'sample-flood': {
    shape: 'polygon',
    label: 'Flooded ground',
    notes: 'As walked after the storm. Knee deep at the southern end.',
    colour: '#1F6FB2',
    coords: [
      [63.988, -8.51],
      [63.997, -8.511],
      [63.999, -8.522],
      [63.993, -8.532],
      [63.983, -8.529],
      [63.984, -8.518],
    ],
  },
  'sample-route': {
    shape: 'line',
    label: 'Relief route',
    notes: 'Airstrip to Kessa. Light vehicles only on the bridge.',
    colour: '#B86500',
    coords: [
      PLACES.airstrip.position,
      [63.972, -8.48],
      PLACES.sportsHall.position,
      PLACES.clinic.position,
      PLACES.bridge.position,
      PLACES.eastPump.position,
      PLACES.kessa.position,
    ],
  },
  'sample-water-point': {
    shape: 'point',
    label: 'Water distribution point',
    colour: '#1F6FB2',
    coords: [[64.032, -8.5095]],
  },
};

export function addMapSample(tx: Transaction): void {
  for (const [id, overlay] of Object.entries(OVERLAYS)) tx.create('overlay', overlay, { id, sample: true });
}
