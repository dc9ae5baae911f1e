import { promisify } from 'node:util';
import { gunzip, gzip } from 'node:zlib';
import { PIECE } from '@ca/core/accounts/pace';
import { Refusal } from '@ca/core/accounts/refusals';
import { DAY } from '@ca/core/clock';
import { id } from '@ca/core/records/fields';
import { type Packed, packed } from '@ca/core/sync/columns';
import { REQUEST_LIMIT } from '@ca/core/sync/protocol';
import { parcelName } from '@ca/core/sync/wire';
import * as v from 'valibot';
import { inTeam, type TeamCaller } from '../accounts/caller';
import type { Api, Context } from '../context';
import type { Db } from '../db/tables';
import { checkBody } from '../http/json';
import { route } from '../http/route';
import { addPiece, pieceRoutes, readRange, sendRange } from './pieces';

const LIFETIME = DAY;
/** A download reads whole rows, so they are kept short. */
const ROW_BYTES = 64 * 1024;

type Direction = 'up' | 'down';

/** No photo's key starts with a slash. */
const placeOf = ({ teamId, deviceId }: TeamCaller, direction: Direction, name: string) => ({
  teamId,
  key: `/${deviceId}/${direction}/${name}`,
});

const deleteParcels = (db: Db) => db.deleteFrom('filePieces').where('expiresAt', 'is not', null);

/** A device has one parcel each way, so starting one drops the last. */
async function begin(trx: Db, caller: TeamCaller, direction: Direction, name: string): Promise<void> {
  await deleteParcels(trx)
    .where('teamId', '=', caller.teamId)
    .where('key', 'like', placeOf(caller, direction, '%').key)
    .where('key', '!=', placeOf(caller, direction, name).key)
    .execute();
}

/** For when a record is unshared or purged, since any of them may quote it. */
export async function dropParcels(trx: Db, teamId: string): Promise<void> {
  await deleteParcels(trx).where('teamId', '=', teamId).execute();
}

export async function dropExpiredParcels({ db, clock }: Context): Promise<void> {
  const expired = db.selectFrom('filePieces').select('key').where('expiresAt', '<=', clock.now());
  await deleteParcels(db).where('key', 'in', expired).execute();
}

/** The changes in a parcel that this device has uploaded. */
export async function openParcel({ db }: Context, caller: TeamCaller, name: string): Promise<Packed> {
  const { bytes } = await readRange(db, placeOf(caller, 'up', name), { offset: 0, length: REQUEST_LIMIT });
  try {
    const text = String(await promisify(gunzip)(bytes, { maxOutputLength: REQUEST_LIMIT }));
    checkBody(text);
    return v.parse(packed, JSON.parse(text), { abortEarly: true });
  } catch (error) {
    // Or the device would be told for ever that it has uploaded it.
    await begin(db, caller, 'up', '');
    throw error instanceof Refusal ? error : new Refusal('malformed');
  }
}

/** Keeps these changes for the device to download, and names the parcel. Undefined if they fit one piece anyway. */
export async function makeParcel(api: Api, caller: TeamCaller, changes: Packed): Promise<string | undefined> {
  const bytes = await promisify(gzip)(JSON.stringify(changes));
  if (bytes.length <= PIECE.least) return undefined;
  const name = parcelName(bytes);
  const place = { ...placeOf(caller, 'down', name), expiresAt: api.clock.now() + LIFETIME };
  await inTeam(api, caller, async (trx) => {
    await begin(trx, caller, 'down', name);
    for (let offset = 0; offset < bytes.length; ) {
      const row = bytes.subarray(offset, offset + ROW_BYTES);
      offset = (await addPiece(trx, place, { offset, size: bytes.length }, row)).stored;
    }
  });
  return name;
}

/** A parcel is one request's changes, gzipped, for a link that cannot carry them in one go. Only its device sees it. */
export function registerParcels(api: Api): void {
  const url = '/teams/:teamId/parcels/:name';
  const params = v.object({ teamId: v.string(), name: id });
  const { put, get } = pieceRoutes(REQUEST_LIMIT);

  route(
    api,
    { ...put, url, params, summary: 'Add a piece to the changes that the next sync request will name' },
    ({ caller, params: { name }, query, body }) =>
      inTeam(api, caller, async (trx) => {
        if (query.offset === 0) await begin(trx, caller, 'up', name);
        return addPiece(trx, { ...placeOf(caller, 'up', name), expiresAt: api.clock.now() + LIFETIME }, query, body);
      }),
  );

  route(
    api,
    { ...get, url, params, summary: 'Download a piece of the changes that the last sync reply named' },
    async ({ caller, params: { name }, query, reply }) =>
      sendRange(reply, await readRange(api.db, placeOf(caller, 'down', name), query)),
  );
}
