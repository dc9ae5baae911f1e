import { format } from 'date-fns/format';
import * as v from 'valibot';
import { UserError } from '../errors';
import { megabytes } from '../interchange/limits';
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

export type OnProgress = (fraction: number) => void;

export interface WriteOptions {
  passphrase: string;
  onProgress?: OnProgress;
  rounds?: number;
}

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
    const bytes = utf8(JSON.stringify(of));
    // A file that could not be opened again must not be handed out as a backup.
    if (bytes.length > LIMITS.contentsBytes || of.files.length > LIMITS.items) {
      const most = `${megabytes(LIMITS.contentsBytes)} of records and ${LIMITS.items.toLocaleString('en-US')} photos`;
      throw new UserError(`One file holds at most ${most}.`);
    }
    yield { bytes, compress: true };
    for (const [done, id] of of.files.entries()) {
      onProgress?.((done + 1) / (of.files.length + 1));
      // One unreadable photo must not stop a backup. Its place stays empty.
      yield { bytes: (await store.readFile(id).catch(() => undefined)) ?? new Uint8Array() };
    }
    onProgress?.(1);
  }
  const name = fileName(`CA Planner ${NAMES[of.purpose]} ${format(of.madeAt, 'yyyy-MM-dd HHmm')}`, 'caplan');
  return { name, mime: 'application/octet-stream', content: writeContainer(items(), passphrase, rounds) };
}

const [QUOTE, BACKSLASH, OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = utf8('"\\[]{}');

/** Counted on the bytes, since deep JSON parses and then overflows the stack of whatever walks it. */
function checkNesting(json: Bytes): void {
  for (let at = 0, depth = 0, quoted = false; at < json.length; at++) {
    const byte = json[at];
    if (byte === QUOTE) quoted = !quoted;
    else if (quoted) at += byte === BACKSLASH ? 1 : 0;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) depth--;
    else if ((byte === OPEN_LIST || byte === OPEN_OBJECT) && ++depth > LIMITS.nesting) {
      throw new UserError(`This file is nested more than ${LIMITS.nesting} deep, the limit.`);
    }
  }
}

function parseContents(json: Bytes | null | undefined): Contents {
  if (!json) throw damaged();
  checkNesting(json);
  try {
    return v.parse(contents, JSON.parse(fromUtf8(json)), { abortEarly: true });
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
