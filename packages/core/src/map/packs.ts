import { gunzipSync } from 'fflate';
import { Compression, type Header, PMTiles, SharedPromiseCache, type Source, TileType, tileIdToZxy } from 'pmtiles';
import * as v from 'valibot';
import { UserError } from '../errors';
import type { Bounds } from '../geo/measure';
import type { PackDetails, PackFile } from './tile-source';

/** No honest directory, metadata block or tile comes near this. */
const LARGEST_READ = 32 * 2 ** 20;
const RASTERS = [TileType.Png, TileType.Jpeg, TileType.Webp];

const metadata = v.object({
  attribution: v.fallback(v.string(), ''),
  vector_layers: v.fallback(v.array(v.object({ id: v.string() })), []),
});

const damaged = (cause?: unknown) => new UserError('This map pack is damaged. Copy or download it again.', { cause });

/** The library's own inflates without limit. This writes no more than the size that the gzip trailer declares. */
async function inflate(buffer: ArrayBuffer, compression: Compression): Promise<ArrayBuffer> {
  if (compression === Compression.None || compression === Compression.Unknown) return buffer;
  if (new DataView(buffer).getUint32(buffer.byteLength - 4, true) > LARGEST_READ) throw damaged();
  return gunzipSync(new Uint8Array(buffer)).slice().buffer;
}

export function openArchive(file: PackFile): PMTiles {
  const source: Source = {
    getKey: () => file.name,
    async getBytes(offset, length) {
      if (length > LARGEST_READ) throw damaged();
      return { data: new Uint8Array(await file.read(offset, Math.min(offset + length, file.size))).buffer };
    },
  };
  return new PMTiles(source, new SharedPromiseCache(undefined, undefined, inflate), inflate);
}

async function checkSignature(file: PackFile): Promise<void> {
  const start = String.fromCharCode(...(file.size > 0 ? await file.read(0, Math.min(16, file.size)) : []));
  const plainName = /^\w[\w.-]*$/.test(file.name) ? file.name : 'map.mbtiles';
  const convert = `pmtiles convert ${plainName} ${plainName.replace(/\.\w+$/, '')}`;
  if (start.startsWith('SQLite format 3')) {
    const target = plainName.endsWith('.pmtiles') ? '-converted.pmtiles' : '.pmtiles';
    throw new UserError(`This is an MBTiles file. Convert it on a computer with: ${convert}${target}`);
  }
  if (start.startsWith('PK') || start.startsWith('\x1f\x8b')) {
    throw new UserError('This file is zipped. Unzip it, then import the .pmtiles file inside.');
  }
  if (!start.startsWith('PM')) throw new UserError('This is not a PMTiles map pack.');
  if (!start.startsWith('PMTiles\x03')) throw new UserError('Only version 3 of PMTiles can be read.');
}

function formatOf(header: Header, layers: string[]): PackDetails['format'] {
  if (RASTERS.includes(header.tileType)) return 'raster';
  if (header.tileType !== TileType.Mvt) {
    throw new UserError('This pack’s tile format is not supported. Use vector (MVT), PNG, JPEG or WebP tiles.');
  }
  // Under the wrong style a vector pack is nearly blank and raises no error.
  if (layers.includes('transportation')) return 'openmaptiles';
  if (layers.includes('roads') && layers.includes('earth')) return 'protomaps';
  throw new UserError('This vector pack has neither the Protomaps nor the OpenMapTiles layers, so it would be blank.');
}

/** Attribution arrives as HTML, and is shown as text. */
const plainText = (html: string) =>
  html
    .slice(0, 2000)
    .replace(/<[^<>]*>/g, '')
    .replaceAll('&copy;', '©')
    .replaceAll('&amp;', '&')
    .replace(/&nbsp;|\s+/g, ' ')
    .trim()
    .slice(0, 200);

async function readDetails(file: PackFile): Promise<PackDetails> {
  const archive = openArchive(file);
  const header = await archive.getHeader();
  if (header.tileDataOffset + (header.tileDataLength ?? 0) > file.size) {
    throw new UserError('This map pack is cut off before its end. Copy or download it again.');
  }
  if ([Compression.Brotli, Compression.Zstd].includes(header.tileCompression)) {
    throw new UserError('This pack’s tiles are compressed with Brotli or Zstandard. Make it again with gzip.');
  }
  const { attribution, vector_layers } = v.parse(metadata, await archive.getMetadata());
  const format = formatOf(
    header,
    vector_layers.map(({ id }) => id),
  );
  const { minLon, minLat, maxLon, maxLat, minZoom, maxZoom } = header;
  const onEarth = Math.max(-minLon, maxLon) <= 180 && Math.max(-minLat, maxLat) <= 90;
  if (!(onEarth && minLon < maxLon && minLat < maxLat && minZoom <= maxZoom && maxZoom <= 24)) {
    throw new UserError('This pack does not say which area and zoom levels it covers.');
  }
  const root = await archive.cache.getDirectory(
    archive.source,
    header.rootDirectoryOffset,
    header.rootDirectoryLength,
    header,
  );
  if (!root[0] || !(await archive.getZxy(...tileIdToZxy(root[0].tileId)))) throw damaged();
  const bounds: Bounds = [minLon, minLat, maxLon, maxLat];
  return { format, bounds, minZoom, maxZoom, attribution: plainText(attribution) };
}

/** Reads the header, the metadata and one tile. Throws a `UserError` that says why the pack cannot be drawn. */
export async function inspectPack(file: PackFile): Promise<PackDetails> {
  await checkSignature(file);
  return readDetails(file).catch((error) => {
    throw error instanceof UserError ? error : damaged(error);
  });
}
