import { Refusal } from '@ca/core/accounts/refusals';
import { isName } from '@ca/core/sync/admit';
import { FILE_LIMIT, fileKey } from '@ca/core/sync/protocol';
import { mayUpload, namesFile } from '@ca/core/sync/serve';
import * as v from 'valibot';
import { inTeam } from '../accounts/caller';
import type { Api } from '../context';
import { route } from '../http/route';
import { addPiece, pieceRoutes, readRange, sendRange } from './pieces';
import { teamLog } from './team-log';

const url = '/teams/:teamId/files/:kind/:id/:file';
const name = v.pipe(v.string(), v.check(isName));
const params = v.object({ teamId: v.string(), kind: name, id: name, file: name });
const { put, get } = pieceRoutes(FILE_LIMIT);

const placeOf = (target: v.InferOutput<typeof params>) => ({ teamId: target.teamId, key: fileKey(target) });

/** Photos travel apart from the records that name them, and last only as long as one does. */
export function registerRecordFiles(api: Api): void {
  route(
    api,
    { ...put, url, params, summary: 'Add a piece to a record’s file, if it starts where the stored bytes end' },
    ({ caller, params: target, query, body }) =>
      inTeam(api, caller, async (trx, member) => {
        const [record] = await teamLog(trx, member.teamId).get([target]);
        if (!namesFile(record, target.file)) throw new Refusal('not-found');
        if (!mayUpload(member, record)) throw new Refusal('forbidden');
        return addPiece(trx, placeOf(target), query, body);
      }),
  );

  route(
    api,
    { ...get, url, params, summary: 'Download a piece of a record’s file' },
    async ({ params: target, query, reply }) => sendRange(reply, await readRange(api.db, placeOf(target), query)),
  );
}
