import { UserError } from '../errors';
import { runInSlices, type Steps, stretch, type Watch } from '../steps';
import { oneLine } from '../text';
import { COLUMNS, type ColumnKey } from './columns';
import { decode } from './decode';
import { readEvent } from './formats/cot';
import { readGeoJson } from './formats/geojson';
import { readGpx } from './formats/gpx';
import { readKml } from './formats/kml';
import { readRows } from './formats/rows';
import { readVCards } from './formats/vcard';
import { findAll, parseXml } from './formats/xml';
import { checkGeometry, type Item, LONG_TEXT, orSkip, skip, valueText } from './item';
import { checkCount, checkFileSize, LIMITS, OverLimit, tally } from './limits';
import { recogniser } from './table/header';
import { chooseSheet, type Table, tablesOf } from './table/read';
import { readSheets } from './table/sheets';
import { type Allowance, isZip, listZip, newAllowance, unzip } from './zip';

/** A file's contents. A table stays a table until its columns are settled. */
export type Source =
  { items: Item[]; table?: never } | { items?: never; table: Table<ColumnKey>; sheets: Table<ColumnKey>[] };

const MAP_FILE = /\.(kml|kmz|gpx|geojson|cot|zip|dpk)$/i;
const MANIFEST = /(^|\/)MANIFEST\/manifest\.xml$/i;
const CLUTTER = /\/$|(^|\/)(__MACOSX\/|\.DS_Store$|Thumbs\.db$)/;
const WORKBOOK = /^(xl\/workbook\.|content\.xml$)/;

function* readXml(text: string): Steps<Item[]> {
  const children = yield* stretch(parseXml(text), 0, 0.8);
  const [root] = children;
  if (root?.name === 'gpx') return readGpx(root);
  if (root && /^(kml|document|folder|placemark)$/.test(root.name)) return yield* stretch(readKml(root), 0.8, 1);
  const events = findAll({ name: '', attributes: {}, text: '', children }, ['event']);
  if (events.length === 0) throw new UserError('This file is XML, but not KML, GPX or Cursor-on-Target.');
  checkCount(events.length, 'events');
  return events.map(readEvent);
}

/** Goes by the content, since phones and mail rename files. Null for what can only be a table. */
function* readText(bytes: Uint8Array): Steps<Item[] | null> {
  const text = decode(bytes);
  const start = text.trimStart();
  if (/^<[?!a-z]/i.test(start)) return yield* readXml(text);
  if (/^(\{|\[\s*\{)|"type": ?"FeatureCollection"/.test(start.slice(0, 1000))) return yield* readGeoJson(start);
  return /^[ \t]*BEGIN:VCARD/im.test(start.slice(0, 1000)) ? yield* readVCards(start) : null;
}

function* readMember(bytes: Uint8Array, allowance: Allowance, depth: number): Steps<Item[]> {
  const items = yield* isZip(bytes) ? readArchive(bytes, allowance, depth + 1) : readText(bytes);
  if (!items) throw new UserError('This file is not what its name says.');
  return items;
}

/** A KMZ, an ATAK data package or any zip of map files. */
function* readArchive(bytes: Uint8Array, allowance: Allowance, depth: number): Steps<Item[]> {
  if (depth > LIMITS.zipDepth) throw new UserError(`This file has zips more than ${LIMITS.zipDepth} deep.`);
  const names = listZip(bytes)
    .map(({ name }) => name)
    .filter((name) => !CLUTTER.test(name));
  const isPackage = names.some((name) => MANIFEST.test(name));
  const members = Object.entries(unzip(bytes, (name) => MAP_FILE.test(name) && !CLUTTER.test(name), allowance));
  if (members.length === 0 && !isPackage)
    throw new UserError('This zip holds no map files. Unpack it and choose a file.');
  const items: Item[] = [];
  for (const [index, [name, member]] of members.entries()) {
    const file = name.slice(name.lastIndexOf('/') + 1);
    try {
      const read = yield* stretch(
        readMember(member, allowance, depth),
        index / members.length,
        (index + 1) / members.length,
      );
      for (const item of read) {
        const where = /\.cot$/i.test(file) ? `Event ${items.length + 1}` : `${file}, ${item.where}`;
        items.push(members.length > 1 ? { ...item, where } : item);
      }
    } catch (error) {
      if (!(error instanceof UserError) || error instanceof OverLimit || members.length === 1) throw error;
      items.push(skip(file, error.message));
    }
    checkCount(items.length, 'items');
  }
  // A KMZ's pictures are its icons, not things of their own.
  const left = names.filter(
    (name) => !MAP_FILE.test(name) && !MANIFEST.test(name) && (isPackage || !/\.(png|jpe?g|gif)$/i.test(name)),
  );
  return [
    ...items,
    ...left.map((name) => skip(name.slice(name.lastIndexOf('/') + 1), 'It is an attachment, not a map file.')),
  ];
}

function* readItems(bytes: Uint8Array): Steps<Item[] | null> {
  if (!isZip(bytes)) return yield* readText(bytes);
  return listZip(bytes).some(({ name }) => WORKBOOK.test(name)) ? null : yield* readArchive(bytes, newAllowance(), 1);
}

export async function readSource(bytes: Uint8Array, watch?: Watch): Promise<Source> {
  checkFileSize(bytes.length);
  const items = await runInSlices(readItems(bytes), watch);
  if (items) {
    checkCount(items.length, 'items');
    return { items };
  }
  const sheets = tablesOf(await readSheets(bytes, recogniser(COLUMNS)), COLUMNS);
  return { table: chooseSheet(sheets).table, sheets };
}

/** Each item either has a `problem` or is fit to save and write. */
export function* itemsOf(source: Source, swap = false): Steps<Item[]> {
  const items = source.table ? yield* readRows(source.table, swap) : source.items;
  const addCharacters = tally('characters of text', LIMITS.characters);
  function measure(text: string) {
    addCharacters(text.length + 1);
    if (text.length > LIMITS.cellLength) throw new UserError(LONG_TEXT);
  }
  function check(item: Item): Item {
    for (const text of [item.name, ...Object.values(item.details)]) measure(text);
    for (const [heading, value] of item.other ?? []) measure(heading + valueText(value));
    return {
      ...item,
      name: oneLine(item.name),
      geometry: item.geometry && checkGeometry(item.geometry, swap && !source.table),
      colour: /^#[0-9a-f]{6}$/i.test(item.colour ?? '') ? item.colour : undefined,
    };
  }
  return items.map((item) => orSkip(item.where, item.name, () => check(item)));
}
