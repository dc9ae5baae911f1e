import { gzipSync } from 'node:zlib';
import GeoJSONVT from 'geojson-vt';
import { zxyToTileId } from 'pmtiles';
import vtpbf from 'vt-pbf';

const HEADER = 127;
const FIRST_READ = 16_384;

export const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

function* tilesWithin([west, south, east, north], maxZoom) {
  for (let z = 0; z <= maxZoom; z++) {
    const cell = (fraction) => Math.max(0, Math.min(2 ** z - 1, Math.floor(fraction * 2 ** z)));
    const column = (lon) => cell((lon + 180) / 360);
    const row = (lat) => cell((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2);
    for (let x = column(west); x <= column(east); x++) for (let y = row(north); y <= row(south); y++) yield [z, x, y];
  }
}

function varint(value) {
  return value < 128 ? [value] : [(value % 128) + 128, ...varint(Math.floor(value / 128))];
}

/** Cuts layers of GeoJSON features into tiles. A feature with `min_zoom` is left out of earlier zooms. */
function cut(layers, bounds, maxZoom) {
  const indexes = Object.entries(layers).map(([name, features]) => [
    name,
    new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom, indexMaxZoom: 0 }),
  ]);
  return [...tilesWithin(bounds, maxZoom)].map(([z, x, y]) => {
    const wanted = ({ tags }) => z === maxZoom || (tags.min_zoom ?? 0) <= z + 1;
    const content = indexes
      .map(([name, index]) => [name, { features: index.getTile(z, x, y)?.features.filter(wanted) ?? [] }])
      .filter(([, { features }]) => features.length > 0);
    const bytes = vtpbf.fromGeojsonVt(Object.fromEntries(content), { version: 2 });
    return { id: zxyToTileId(z, x, y), bytes: gzipSync(bytes, { level: 9 }) };
  });
}

/** A PMTiles version 3 archive of vector tiles, small enough to need no leaf directories. */
export function archive({ layers, bounds, maxZoom, attribution }) {
  const tiles = cut(layers, bounds, maxZoom).sort((a, b) => a.id - b.id);
  const stored = new Map();
  let length = 0;
  for (const tile of tiles) {
    const key = tile.bytes.toString('base64');
    if (!stored.has(key)) {
      stored.set(key, { offset: length, bytes: tile.bytes });
      length += tile.bytes.length;
    }
    tile.offset = stored.get(key).offset;
  }
  const directory = [
    tiles.length,
    ...tiles.map((tile, index) => tile.id - (tiles[index - 1]?.id ?? 0)),
    ...tiles.map(() => 1),
    ...tiles.map((tile) => tile.bytes.length),
    ...tiles.map((tile) => tile.offset + 1),
  ];
  const root = gzipSync(Buffer.from(directory.flatMap(varint)));
  if (HEADER + root.length > FIRST_READ) throw new Error('Too many tiles for one directory');
  const metadata = gzipSync(
    JSON.stringify({ attribution, vector_layers: Object.keys(layers).map((id) => ({ id, fields: {} })) }),
  );

  const data = HEADER + root.length + metadata.length;
  const header = Buffer.alloc(HEADER);
  header.write('PMTiles\x03');
  const sections = [HEADER, root.length, HEADER + root.length, metadata.length, data, 0, data, length];
  for (const [index, value] of [...sections, tiles.length, tiles.length, stored.size].entries()) {
    header.writeBigUInt64LE(BigInt(value), 8 + index * 8);
  }
  // Clustered; gzip for directories and for tiles; vector tiles; the zoom range.
  header.set([1, 2, 2, 1, 0, maxZoom], 96);
  for (const [index, degrees] of bounds.entries()) header.writeInt32LE(Math.round(degrees * 1e7), 102 + index * 4);
  return Buffer.concat([header, root, metadata, ...[...stored.values()].map(({ bytes }) => bytes)]);
}
