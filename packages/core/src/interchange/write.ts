import type { Steps } from '../steps';
import { writeDataPackage } from './formats/cot';
import { writeGeoJson } from './formats/geojson';
import { writeKml } from './formats/kml';
import { writeRows } from './formats/rows';
import type { Item } from './item';
import type { Format } from './outputs';

export const WRITERS: Record<Format, (items: readonly Item[], title: string, now: number) => Steps<Uint8Array>> = {
  kml: writeKml,
  geojson: writeGeoJson,
  csv: writeRows,
  atak: writeDataPackage,
};
