import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { type Cell, writeCsv } from '../interchange/table/write';
import { KINDS, type Stored, typeOf } from '../records/catalog';
import type { Store } from '../store/store';
import { utf8 } from '../vault/sealing';

type Entry = [name: string, bytes: Uint8Array, compress: boolean];

function cellOf(value: unknown): Cell {
  if (value === null || value === undefined || typeof value === 'string' || typeof value === 'number') return value;
  return JSON.stringify(value);
}

/** One column a field, with a position as two. Lists and nested values are JSON in their cell. */
function table(records: readonly Stored[]): Cell[][] {
  const rows = records.map((record): Record<string, unknown> => {
    const { id, kind, sample, deleted, position, ...fields } = record as Stored & { position?: unknown };
    const [longitude, latitude] = Array.isArray(position) ? position : [];
    return { id, ...fields, ...('position' in record && { latitude, longitude }) };
  });
  const columns = [...new Set(rows.flatMap(Object.keys))];
  return [columns, ...rows.map((row) => columns.map((column) => cellOf(row[column])))];
}

const isJpeg = (bytes: Uint8Array) => bytes[0] === 0xff && bytes[1] === 0xd8;

async function* entries(store: Store): AsyncGenerator<Entry> {
  const kinds = KINDS.map((kind) => {
    const records: readonly Stored[] = store.list(kind);
    return [kind, records.filter(({ sample }) => !sample)] as const;
  }).filter(([, records]) => records.length > 0);
  const exportedAt = new Date(store.clock.now()).toISOString();
  yield ['records.json', utf8(JSON.stringify({ format: 1, exportedAt, records: Object.fromEntries(kinds) })), true];
  for (const [kind, records] of kinds) yield [`${kind}.csv`, writeCsv(table(records)), true];

  const files = new Set(
    kinds.flatMap(([kind, records]) => records.flatMap((each) => typeOf(kind).files?.(each) ?? [])),
  );
  for (const id of files) {
    const bytes = await store.readFile(id).catch(() => undefined);
    if (bytes) yield [`files/${id}${isJpeg(bytes) ? '.jpg' : ''}`, bytes, false];
  }
}

/** An unencrypted zip that needs no app: all records as JSON, a CSV for each kind, and the photos. */
export async function* writeOpenExport(store: Store): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  for await (const [name, bytes, compress] of entries(store)) {
    const entry = compress ? new ZipDeflate(name, { level: 3 }) : new ZipPassThrough(name);
    zip.add(entry);
    entry.push(bytes, true);
    yield* ready.splice(0);
  }
  zip.end();
  yield* ready;
}
