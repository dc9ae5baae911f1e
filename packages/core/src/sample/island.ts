import type { Position } from '../records/fields';

/** Varna is invented. It lies in open water in the Indian Ocean, far from any real land. */
export const ISLAND = {
  name: 'Varna Island (fictional)',
  /** West, south, east, north. */
  bounds: [63.9, -8.58, 64.12, -8.42],
} as const;

/** The places that the sample's records and its map pack have in common. */
export const PLACES = {
  portSelin: { name: 'Port Selin', position: [63.962, -8.498] },
  districtOffice: { name: 'District Office', position: [63.9648, -8.4962] },
  harbour: { name: 'Selin Harbour', position: [63.9555, -8.5015] },
  market: { name: 'Central Market', position: [63.9612, -8.5004] },
  clinic: { name: 'Delta District Clinic', position: [63.9701, -8.5027] },
  sportsHall: { name: 'Sports Hall', position: [63.9672, -8.4931] },
  bridge: { name: 'Orla River Bridge', position: [63.992, -8.505] },
  riverFlats: { name: 'River Flats', position: [63.989, -8.521] },
  eastPump: { name: 'East Pump Station', position: [64.018, -8.507] },
  kessa: { name: 'Kessa', position: [64.046, -8.512] },
  school: { name: 'Kessa School', position: [64.0478, -8.5101] },
  radioMast: { name: 'Mount Iro Radio Mast', position: [64.021, -8.474] },
  airstrip: { name: 'North Airstrip', position: [63.985, -8.466] },
} satisfies Record<string, { name: string; position: Position }>;
