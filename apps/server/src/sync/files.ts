import { Refusal } from '@ca/core/accounts/refusals';
import { isName } from '@ca/core/sync/admit';
import { SIZE_HEADER, storedBytes } from '@ca/core/sync/http-sync-store';
import { BUDGET, FILE_LIMIT, fileKey } from '@ca/core/sync/protocol';
import { mayUpload, namesFile } from '@ca/core/sync/serve';
import * as v from 'valibot';
import { inTeam } from '../accounts/caller';
import type { Api } from '../context';
import type { Db } from '../db/tables';
import { route } from '../http/route';
import { teamLog } from './team-log';

const url = '/teams/:teamId/files/:kind/:id/:file';
const name = v.pipe(v.string(), v.check(isName));
const params = v.object({ teamId: v.string(), kind: name, id: name, file: name });
const bytes = (limit: number) => v.pipe(v.string(), v.digits(), v.transform(Number), v.maxValue(limit));

const piecesOf = (db: Db, target: v.InferOutput<typeof params>) =>
  db.selectFrom('filePieces').where('teamId', '=', target.teamId).where('key', '=', fileKey(target));

const lastPiece = (db: Db, target: v.InferOutput<typeof params>) =>
  piecesOf(db, target).select(['end', 'size']).orderBy('start', 'desc').limit(1).executeTakeFirst();

/** Photos travel apart from the records that name them, and last only as long as one does. */
export function registerRecordFiles(api: Api): void {
  route(
    api,
    {
      method: 'PUT',
      url,
      summary: 'Add a piece to a record’s file, if it starts where the stored bytes end',
      access: 'member',
      params,
      query: v.object({ offset: bytes(FILE_LIMIT), size: bytes(FILE_LIMIT) }),
      body: v.optional(v.instance(Buffer)),
      reply: storedBytes,
      bodyLimit: BUDGET.most,
    },
    ({ caller, params: target, query: { offset, size }, body }) =>
      inTeam(api, caller, async (trx, member) => {
        const [record] = await teamLog(trx, member.teamId).get([target]);
        if (!namesFile(record, target.file)) throw new Refusal('not-found');
        if (!mayUpload(member, record)) throw new Refusal('forbidden');
        const last = await lastPiece(trx, target);
        const stored = last?.end ?? 0;
        if (!body?.length || offset !== stored) return { stored };
        const end = offset + body.length;
        if (end > size || size !== (last?.size ?? size)) throw new Refusal('forbidden', 'A file never changes.');
        const piece = { teamId: member.teamId, key: fileKey(target), start: offset, end, size, bytes: body };
        await trx.insertInto('filePieces').values(piece).execute();
        return { stored: end };
      }),
  );

  route(
    api,
    {
      method: 'GET',
      url,
      summary: 'Download a piece of a record’s file',
      access: 'member',
      params,
      query: v.object({ offset: bytes(FILE_LIMIT), length: bytes(BUDGET.most) }),
    },
    async ({ params: target, query: { offset, length }, reply }) => {
      const last = await lastPiece(api.db, target);
      if (!last || last.end < last.size) throw new Refusal('not-found');
      const overlapping = piecesOf(api.db, target)
        .where('end', '>', offset)
        .where('start', '<', offset + length);
      const pieces = await overlapping.select(['start', 'bytes']).orderBy('start').execute();
      const from = offset - (pieces[0]?.start ?? offset);
      reply.request.headers['x-no-compression'] = 'photos are compressed already';
      reply.type('application/octet-stream').header(SIZE_HEADER, last.size);
      return Buffer.concat(pieces.map((piece) => piece.bytes)).subarray(from, from + length);
    },
  );
}
