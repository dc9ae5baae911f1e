import type { Bounds } from '../geo/measure';

/** A PMTiles archive, wherever it is: picked, on the server, bundled or kept. It is only ever read in ranges. */
export interface PackFile {
  name: string;
  size: number;
  read(start: number, end: number): Promise<Uint8Array>;
}

export interface RenderedFile extends PackFile {
  /** Its address for the renderer. No two files ever have the same one, since renderers cache by address. */
  uri: string;
}

export interface KeptFile extends RenderedFile {
  remove(): Promise<void>;
}

/** Where this device keeps map packs. One arrives in pieces, as a copy, and is listed only once that is finished. */
export interface TileSource {
  list(): Promise<KeptFile[]>;
  /** How many bytes each unfinished copy has. */
  copies(): Promise<Map<string, number>>;
  /** `offset` is how many bytes the copy has so far. */
  append(copy: string, piece: Uint8Array, offset: number): Promise<void>;
  finish(copy: string, name: string): Promise<void>;
  discard(copy: string): Promise<void>;
}

export const PACK_FORMATS = { protomaps: 'Protomaps vector', openmaptiles: 'OpenMapTiles vector', raster: 'Raster' };

export interface PackDetails {
  format: keyof typeof PACK_FORMATS;
  bounds: Bounds;
  minZoom: number;
  maxZoom: number;
  attribution: string;
}

export type Pack = PackDetails & RenderedFile;
