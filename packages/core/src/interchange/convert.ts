import { UserError } from '../errors';
import { runAtOnce } from '../steps';
import { count, joinPresent } from '../text';
import type { Item } from './item';
import type { Format } from './outputs';
import { itemsOf, readSource, type Source } from './read';
import { chooseSheet } from './table/read';
import { WRITERS } from './write';

interface Options {
  to: Format;
  title: string;
  now: number;
  swap?: boolean;
  sheet?: string;
}

function oneSheet(source: Source, name?: string): { source: Source; unread: string[] } {
  if (!source.table) return { source, unread: [] };
  const { table, remarks } = chooseSheet(source.sheets, name);
  if (Object.keys(table.columns).length === 0 && table.tags.length === 0) {
    throw new UserError('This file is not a map file or vCard, and has no header row with name, lat and lon, or mgrs.');
  }
  return { source: { ...source, table }, unread: remarks };
}

const about = (item: Item) => joinPresent([item.where, item.name && `(${item.name.slice(0, 60)})`], ' ');

/** Any file that the app imports, in any format that it exports, and a line for each thing left behind. */
export async function convert(bytes: Uint8Array, { to, title, now, swap, sheet }: Options) {
  const { source, unread } = oneSheet(await readSource(bytes), sheet);
  const items = runAtOnce(itemsOf(source, swap));
  const problemOf = (item: Item) => item.problem ?? (to === 'atak' && !item.geometry ? 'It has no position.' : '');
  const kept = items.filter((item) => !problemOf(item));
  const remarks = items.filter(problemOf).map((item) => `Skipped ${about(item)}: ${problemOf(item)}`);
  if (remarks.length > 0)
    remarks.push(`Wrote ${kept.length} of ${count(items.length, 'item')}; skipped ${remarks.length}.`);
  for (const item of to === 'atak' ? kept : []) {
    if (item.geometry?.holes.length) remarks.push(`${about(item)} lost its holes, which ATAK shapes cannot have.`);
  }
  if (to !== 'csv' && source.table && kept.length > 0 && !kept.some((item) => item.geometry)) {
    remarks.push('No row has a position. If the file has them, head their columns lat and lon, or mgrs.');
  }
  return { output: runAtOnce(WRITERS[to](kept, title, now)), remarks: [...remarks, ...unread] };
}
