import { PIECE } from '@ca/core/accounts/pace';
import { Refusal } from '@ca/core/accounts/refusals';
import { SIZE_HEADER, storedBytes } from '@ca/core/sync/wire';
import type { FastifyReply } from 'fastify';
import * as v from 'valibot';
import type { Db } from '../db/tables';

/** Where a photo or a parcel is kept. */
export interface Place {
  teamId: string;
  key: string;
}

const bytes = (limit: number) => v.pipe(v.string(), v.digits(), v.transform(Number), v.maxValue(limit));

/** What the routes that take or give pieces of at most `limit` bytes in all have in common. */
export const pieceRoutes = (limit: number) =>
  ({
    put: {
      method: 'PUT',
      access: 'member',
      query: v.object({ offset: bytes(limit), size: bytes(limit) }),
      body: v.optional(v.instance(Buffer)),
      reply: storedBytes,
      bodyLimit: PIECE.most,
    },
    get: { method: 'GET', access: 'member', query: v.object({ offset: bytes(limit), length: bytes(PIECE.most) }) },
  }) as const;

const piecesAt = (db: Db, { teamId, key }: Place) =>
  db.selectFrom('filePieces').where('teamId', '=', teamId).where('key', '=', key);

const lastPiece = (db: Db, place: Place) =>
  piecesAt(db, place).select(['end', 'size']).orderBy('start', 'desc').limit(1).executeTakeFirst();

/** Adds the bytes if they start where the stored ones end. `trx` must hold the team's lock. */
export async function addPiece(
  trx: Db,
  place: Place & { expiresAt?: number },
  { offset, size }: { offset: number; size: number },
  bytes?: Buffer,
): Promise<{ stored: number }> {
  const last = await lastPiece(trx, place);
  const stored = last?.end ?? 0;
  if (!bytes?.length || offset !== stored) return { stored };
  const end = offset + bytes.length;
  if (end > size || size !== (last?.size ?? size)) throw new Refusal('forbidden', 'A file never changes.');
  await trx
    .insertInto('filePieces')
    .values({ ...place, start: offset, end, size, bytes })
    .execute();
  return { stored: end };
}

/** Refuses what has not been uploaded whole. */
export async function readRange(db: Db, place: Place, { offset, length }: { offset: number; length: number }) {
  const last = await lastPiece(db, place);
  if (!last || last.end < last.size) throw new Refusal('not-found');
  const overlapping = piecesAt(db, place)
    .where('end', '>', offset)
    .where('start', '<', offset + length);
  const pieces = await overlapping.select(['start', 'bytes']).orderBy('start').execute();
  const from = offset - (pieces[0]?.start ?? offset);
  return { size: last.size, bytes: Buffer.concat(pieces.map((piece) => piece.bytes)).subarray(from, from + length) };
}

export function sendRange(reply: FastifyReply, { size, bytes }: { size: number; bytes: Buffer }): Buffer {
  reply.request.headers['x-no-compression'] = 'photos and parcels are compressed already';
  reply.type('application/octet-stream').header(SIZE_HEADER, size);
  return bytes;
}
