import { deepEqual } from 'fast-equals';
import { deflateSync, Inflate } from 'fflate';
import { UserError } from '../errors';
import { megabytes } from '../interchange/limits';
import type { Bytes } from '../vault/ports';
import { concatBytes, importKey, PBKDF2_ROUNDS, randomBytes, seal, stretch, unseal, utf8 } from '../vault/sealing';
import { LIMITS } from './limits';

// The layout is set out in docs/backup.md.
const MAGIC = utf8('CAPLAN');
const END = utf8('CAPL-END');
const FORMAT = 1;
const AT = { format: 6, rounds: 7, salt: 11, keyCheck: 27, checksum: 55, chunks: 59 };

export const CHUNK_BYTES = 1024 * 1024;
/** Room for the nonce, the tag, and what deflate adds to bytes that it cannot shrink. */
const SEALED_CHUNK_BYTES = CHUNK_BYTES + 4096;
const MORE = 1;
const DEFLATED = 2;
const FRAME_BYTES = 5;

export interface Source {
  size: number;
  read(start: number, end: number): Promise<Bytes>;
}

export interface Item {
  bytes: Bytes;
  compress?: boolean;
  onProgress?(fraction: number): void;
}

export class WrongPassphrase extends UserError {
  constructor() {
    super('That is not this file’s passphrase. Nothing was changed.');
  }
}

export const damaged = (cause?: unknown) =>
  new UserError('This file is damaged, so nothing was changed. Try another copy.', { cause });
const cutOff = () => new UserError('This file is cut off: its end is missing. Nothing was changed. Copy it again.');

const numberAt = (bytes: Bytes, at: number) => new DataView(bytes.buffer, bytes.byteOffset).getUint32(at);
const numberBytes = (value: number) => Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
const checksum = async (bytes: Bytes) => new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)).slice(0, 4);

/** Binds a chunk to its place and flags, so that none can be moved, dropped or relabelled. */
const label = (index: number, flags: number) => `chunk/${index}/${flags}`;

/** Seals a sequence of byte strings under a passphrase, a chunk at a time. */
export async function* writeContainer(
  items: AsyncIterable<Item> | Iterable<Item>,
  passphrase: string,
  rounds = PBKDF2_ROUNDS,
): AsyncGenerator<Bytes> {
  const salt = randomBytes(AT.keyCheck - AT.salt);
  const key = await importKey(await stretch(passphrase, salt, rounds));
  const keyCheck = await seal(key, 'key', new Uint8Array());
  const header = concatBytes(MAGIC, Uint8Array.of(FORMAT), numberBytes(rounds), salt, keyCheck);
  yield concatBytes(header, await checksum(header));

  let [index, size] = [0, AT.chunks + END.length];
  for await (const { bytes, compress, onProgress } of items) {
    for (let start = 0, more = true; more; start += CHUNK_BYTES) {
      onProgress?.(start / bytes.length);
      more = start + CHUNK_BYTES < bytes.length;
      const flags = (more ? MORE : 0) | (compress ? DEFLATED : 0);
      const clear = bytes.subarray(start, start + CHUNK_BYTES);
      const stored = compress ? (deflateSync(clear, { level: 3 }) as Bytes) : clear;
      const sealed = await seal(key, label(index++, flags), stored);
      size += FRAME_BYTES + sealed.length;
      if (size > LIMITS.fileBytes) throw new UserError(`This file would pass ${megabytes(LIMITS.fileBytes)}.`);
      yield concatBytes(Uint8Array.of(flags), numberBytes(sealed.length), sealed);
    }
  }
  yield END;
}

/** Refuses all that can be refused without the passphrase. The checksum tells damage from a wrong passphrase. */
export async function checkContainer(source: Source): Promise<Bytes> {
  if (source.size === 0) throw new UserError('This file is empty. Copy it again.');
  if (source.size > LIMITS.fileBytes) {
    throw new UserError(`This file is ${megabytes(source.size)}, and the limit is ${megabytes(LIMITS.fileBytes)}.`);
  }
  const header = await source.read(0, AT.chunks);
  if (!header.subarray(0, MAGIC.length).every((byte, at) => byte === MAGIC[at])) {
    throw new UserError('This is not a backup, team file or handover file. Their names end in .caplan.');
  }
  if ((header[AT.format] ?? 0) > FORMAT)
    throw new UserError('A newer version of the app made this file. Update first.');
  if (source.size < AT.chunks + END.length) throw cutOff();
  if (!deepEqual([...(await source.read(source.size - END.length, source.size))], [...END])) throw cutOff();
  const rounds = numberAt(header, AT.rounds);
  const sound = deepEqual([...(await checksum(header.slice(0, AT.checksum)))], [...header.subarray(AT.checksum)]);
  if (!sound || rounds < 1 || rounds > LIMITS.rounds) throw damaged();
  return header;
}

/** Fed in small steps, so that a chunk which inflates past its size is stopped early. */
function inflateChunk(deflated: Bytes): Bytes | null {
  const STEP = 16_384;
  const pieces: Uint8Array[] = [];
  let size = 0;
  const inflate = new Inflate((piece) => {
    pieces.push(piece);
    size += piece.length;
  });
  try {
    for (let at = 0; at < deflated.length && size <= CHUNK_BYTES; at += STEP) {
      inflate.push(deflated.subarray(at, at + STEP), at + STEP >= deflated.length);
    }
  } catch {
    return null;
  }
  return size <= CHUNK_BYTES ? concatBytes(...pieces) : null;
}

export interface Container {
  /** The items in order, null for a damaged one. Ends early where the damage hides the rest. */
  items(): AsyncGenerator<Bytes | null>;
}

export async function openContainer(source: Source, passphrase: string): Promise<Container> {
  const header = await checkContainer(source);
  const key = await importKey(
    await stretch(passphrase, header.slice(AT.salt, AT.keyCheck), numberAt(header, AT.rounds)),
  );
  if (!(await unseal(key, 'key', header.slice(AT.keyCheck, AT.checksum)))) throw new WrongPassphrase();
  const end = source.size - END.length;

  async function* items() {
    let pieces: Bytes[] | null = [];
    let [size, limit] = [0, LIMITS.contentsBytes];
    for (let index = 0, at = AT.chunks; at + FRAME_BYTES <= end; index++) {
      const frame = await source.read(at, at + FRAME_BYTES);
      const [flags = 0, start, length] = [frame[0], at + FRAME_BYTES, numberAt(frame, 1)];
      at = start + length;
      if (length === 0 || length > SEALED_CHUNK_BYTES || at > end) return;
      const stored = await unseal(key, label(index, flags), await source.read(start, at));
      const clear = stored && flags & DEFLATED ? inflateChunk(stored) : stored;
      // Only an item's last chunk is short, which bounds the number of chunks.
      if (flags & MORE && clear && clear.length < CHUNK_BYTES) return;
      size += clear?.length ?? CHUNK_BYTES;
      if (size > limit) throw new UserError(`Part of this file unpacks to more than ${megabytes(limit)}, the limit.`);
      if (clear) pieces?.push(clear);
      else pieces = null;
      if (flags & MORE) continue;
      yield pieces && concatBytes(...pieces);
      [pieces, size, limit] = [[], 0, LIMITS.itemBytes];
    }
  }
  return { items };
}
