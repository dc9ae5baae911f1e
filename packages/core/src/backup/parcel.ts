import { format } from 'date-fns/format';
import * as v from 'valibot';
import { UserError } from '../errors';
import { checkJson } from '../interchange/json';
import { megabytes } from '../interchange/limits';
import type { Watch } from '../steps';
import type { Store } from '../store/store';
import { fileName } from '../text';
import type { Bytes } from '../vault/ports';
import { fromUtf8, utf8 } from '../vault/sealing';
import { damaged, type Item, openContainer, type Source, writeContainer } from './container';
import { LIMITS } from './limits';

const NAMES = { backup: 'backup', team: 'team file', handover: 'handover' };
export type Purpose = keyof typeof NAMES;

const contents = v.object({
  purpose: v.picklist(['backup', 'team', 'handover']),
  madeAt: v.pipe(v.number(), v.minValue(0), v.maxValue(8e15)),
  /** As the file says. Nothing proves it. */
  madeBy: v.optional(v.pipe(v.string(), v.maxLength(1000))),
  /** How many a backup holds, so that the user can tell one from another before restoring. */
  records: v.optional(v.number()),
  /** Ids of the photos and attachments that follow, in order. */
  files: v.pipe(v.array(v.pipe(v.string(), v.maxLength(200))), v.maxLength(LIMITS.items)),
  /** Checked by whatever merges this purpose. */
  body: v.unknown(),
});

export type Contents = v.InferOutput<typeof contents>;

/** An opened backup, team file or handover file. */
export interface Parcel extends Contents {
  /** Each of `files` that is intact. */
  readFiles(): AsyncGenerator<[id: string, bytes: Bytes]>;
}

export interface WriteOptions extends Pick<Watch, 'onProgress'> {
  passphrase: string;
  rounds?: number;
}

/** For a progress bar: the records take about as long as a hundred photos. */
export const shareOfRecords = (files: number) => 100 / (100 + files);

/** Those of `ids` that appear as a string anywhere in `value`. Drafts and conflicts name files as records do. */
export function namedIn(value: unknown, ids: Iterable<string>): string[] {
  const missing = new Set(ids);
  const found: string[] = [];
  const visit = (each: unknown) => {
    if (typeof each === 'string' && missing.delete(each)) found.push(each);
    else if (typeof each === 'object' && each !== null && missing.size > 0) Object.values(each).forEach(visit);
  };
  visit(value);
  return found;
}

/** The file's name says nothing about its owner or team, since names are not encrypted. */
export function parcelFile(store: Store, of: Contents, { passphrase, onProgress, rounds }: WriteOptions) {
  async function* items(): AsyncGenerator<Item> {
    const text = JSON.stringify(of);
    const bytes = utf8(text);
    // A file that could not be opened again must not be handed out as a backup.
    checkJson(text, LIMITS.values);
    if (bytes.length > LIMITS.contentsBytes || of.files.length > LIMITS.items) {
      const most = `${megabytes(LIMITS.contentsBytes)} of records and ${LIMITS.items.toLocaleString('en-US')} photos`;
      throw new UserError(`One file holds at most ${most}.`);
    }
    const share = shareOfRecords(of.files.length);
    yield { bytes, compress: true, onProgress: (fraction) => onProgress?.(fraction * share) };
    for (const [done, id] of of.files.entries()) {
      onProgress?.(share + (done / of.files.length) * (1 - share));
      // One unreadable photo must not stop a backup. Its place stays empty.
      yield { bytes: (await store.readFile(id).catch(() => undefined)) ?? new Uint8Array() };
    }
    onProgress?.(1);
  }
  const name = fileName(`CA Planner ${NAMES[of.purpose]} ${format(of.madeAt, 'yyyy-MM-dd HHmm')}`, 'caplan');
  return { name, mime: 'application/octet-stream', content: writeContainer(items(), passphrase, rounds) };
}

function parseContents(json: Bytes | null | undefined): Contents {
  if (!json) throw damaged();
  const text = fromUtf8(json);
  checkJson(text, LIMITS.values);
  try {
    return v.parse(contents, JSON.parse(text), { abortEarly: true });
  } catch (cause) {
    throw damaged(cause);
  }
}

export async function openParcel(source: Source, passphrase: string): Promise<Parcel> {
  const container = await openContainer(source, passphrase);
  const parsed = parseContents((await container.items().next()).value);
  async function* readFiles(): ReturnType<Parcel['readFiles']> {
    const items = container.items();
    await items.next();
    for (const id of parsed.files) {
      const { done, value } = await items.next();
      if (done) return;
      if (value?.length) yield [id, value];
    }
  }
  return { ...parsed, readFiles };
}
