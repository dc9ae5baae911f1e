import { Compression, type Header, PMTiles, TileType, tileIdToZxy } from 'pmtiles';
import * as v from 'valibot';
import { UserError } from '../errors';
import type { Bounds } from '../geo/measure';
import { fileName } from '../text';
import type { PackDetails, PackFile, TileSource } from './tile-source';

export const PACK_LIMIT = 8e9;
const PIECE = 4 * 2 ** 20;
/** No honest directory, metadata block or tile comes near this. */
const LARGEST_READ = 32 * 2 ** 20;
const RASTERS = [TileType.Png, TileType.Jpeg, TileType.Webp];

const metadata = v.object({
  attribution: v.fallback(v.string(), ''),
  vector_layers: v.fallback(v.array(v.object({ id: v.string() })), []),
});

const damaged = (cause?: unknown) => new UserError('This map pack is damaged. Copy or download it again.', { cause });

export function openArchive(file: PackFile): PMTiles {
  return new PMTiles({
    getKey: () => file.name,
    async getBytes(offset, length) {
      if (length > LARGEST_READ) throw damaged();
      return { data: new Uint8Array(await file.read(offset, Math.min(offset + length, file.size))).buffer };
    },
  });
}

async function checkSignature(file: PackFile): Promise<void> {
  const start = String.fromCharCode(...(file.size > 0 ? await file.read(0, Math.min(16, file.size)) : []));
  const plainName = /^\w[\w.-]*$/.test(file.name) ? file.name : 'map.mbtiles';
  const convert = `pmtiles convert ${plainName} ${plainName.replace(/\.\w+$/, '')}`;
  if (start.startsWith('SQLite format 3')) {
    const target = plainName.endsWith('.pmtiles') ? '-converted.pmtiles' : '.pmtiles';
    throw new UserError(`This is an MBTiles file. Convert it on a computer with: ${convert}${target}`);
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

export interface Transfer {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Checks a pack, then copies it a piece at a time. It replaces one of the same name only once it is whole. */
export async function installPack(source: TileSource, file: PackFile, { signal, onProgress }: Transfer = {}) {
  if (file.size > PACK_LIMIT) throw new UserError('A map pack can be at most 8 GB. Cut out a smaller area.');
  const details = await inspectPack(file);
  async function* pieces() {
    for (let start = 0; start < file.size; start += PIECE) {
      if (signal?.aborted) throw new UserError('Cancelled. Nothing was changed.');
      const end = Math.min(start + PIECE, file.size);
      const piece = await file.read(start, end);
      if (piece.length !== end - start) throw new UserError('The file changed while it was being copied. Try again.');
      yield piece;
      onProgress?.(end / file.size);
    }
  }
  const name = fileName(file.name.replace(/\.pmtiles$/i, ''), 'pmtiles');
  const replaced = (await source.list()).filter((kept) => kept.name === name);
  await source.add(name, pieces()).catch((cause) => {
    if (cause instanceof UserError) throw cause;
    throw new UserError('Could not keep the pack: this device’s storage is full or failing.', { cause });
  });
  for (const old of replaced) await old.remove();
  return details;
}
