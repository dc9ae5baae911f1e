import { gunzipSync, gzipSync } from 'fflate';
import { v5 } from 'uuid';
import * as v from 'valibot';
import { id } from '../records/fields';
import type { Bytes } from '../vault/ports';
import { fromUtf8, utf8 } from '../vault/sealing';
import { pack, packed, unpack } from './columns';
import { BUDGET, type Change, type Notice, type Page, type Position, type Reply } from './protocol';

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const mark = v.tuple([count, v.pipe(v.string(), v.regex(/^[\w-]{0,64}$/))]);

export const syncRequest = v.object({
  mark: v.nullable(mark),
  since: count,
  cursor: count,
  budget: v.pipe(count, v.minValue(1), v.maxValue(BUDGET.most)),
  push: v.optional(packed),
  /** Holds `push`, and was uploaded beforehand. */
  parcel: v.optional(id),
  /** Asks for a long `pull` as a parcel. */
  inPieces: v.optional(v.boolean()),
});

const page = v.object({
  denied: v.optional(v.array(v.tuple([count, count]))),
  resend: v.optional(v.array(count)),
  pull: v.optional(packed),
  /** Holds `pull`, and waits to be downloaded. */
  parcel: v.optional(id),
  cursor: count,
  left: v.optional(count),
  mark,
  now: v.number(),
});

export const syncReply = v.union([page, v.object({ reset: v.literal(true) })]);

/** With no `after`, it only says where the log ends. */
const socketMessage = v.object({ after: v.optional(mark), mark, pull: v.optional(packed) });

const unlessEmpty = <Item>(list: Item[]) => (list.length > 0 ? list : undefined);
const packAny = (changes: readonly Change[] = []) => (changes.length > 0 ? pack(changes) : undefined);

export const encodeRequest = (position: Position, push?: Change[]) => ({ ...position, push: packAny(push) });

export function encodeReply(reply: Reply): v.InferOutput<typeof syncReply> {
  if ('reset' in reply) return reply;
  const { denied, resend, pull, left } = reply;
  return {
    ...reply,
    denied: unlessEmpty(denied),
    resend: unlessEmpty(resend),
    pull: packAny(pull),
    left: left || undefined,
  };
}

export function decodeReply(json: unknown): (Page & { parcel?: string }) | { reset: true } {
  const reply = v.parse(syncReply, json);
  if ('reset' in reply) return reply;
  const { denied = [], resend = [], pull, left = 0 } = reply;
  return { ...reply, denied, resend, pull: pull ? unpack(pull) : [], left };
}

export const SIZE_HEADER = 'x-file-size';
export const storedBytes = v.object({ stored: v.number() });

/** With no time in its header, so that the same changes make the same parcel. */
export const gzip = (bytes: Bytes) => gzipSync(bytes, { mtime: 0 }) as Bytes;

export const wrap = (changes: unknown) => gzip(utf8(JSON.stringify(changes)));
export const unwrapChanges = (parcel: Bytes) => unpack(v.parse(packed, JSON.parse(fromUtf8(gunzipSync(parcel)))));

/** A hash of the content, so that a later attempt finds what an earlier one left, on any node. */
export const parcelName = (parcel: Uint8Array) => v5(parcel, v5.URL);

type Announcement = Partial<Notice> & Pick<Notice, 'mark'>;

export const encodeNotice = (notice: Announcement) => JSON.stringify({ ...notice, pull: packAny(notice.pull) });

export function decodeNotice(text: string): Announcement {
  const { pull, ...marks } = v.parse(socketMessage, JSON.parse(text));
  return { ...marks, pull: pull && unpack(pull) };
}
