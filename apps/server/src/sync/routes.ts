import { HOUR } from '@ca/core/clock';
import { unpack } from '@ca/core/sync/columns';
import { REQUEST_LIMIT } from '@ca/core/sync/protocol';
import { serve } from '@ca/core/sync/serve';
import { encodeReply, syncReply, syncRequest } from '@ca/core/sync/wire';
import * as v from 'valibot';
import { inTeam } from '../accounts/caller';
import type { Api } from '../context';
import type { Db } from '../db/tables';
import { route } from '../http/route';
import { registerRecordFiles } from './files';
import { announce, registerLive } from './live';
import { dropExpiredParcels, makeParcel, openParcel, registerParcels } from './parcels';
import { purgeTrash } from './purge';
import { servingOf } from './team-log';

async function leadsOf(trx: Db, teamId: string): Promise<string[]> {
  const leads = trx.selectFrom('users').select('id').where('teamId', '=', teamId).where('role', '=', 'lead');
  return (await leads.execute()).map(({ id }) => id);
}

export async function registerSync(api: Api): Promise<void> {
  route(
    api,
    {
      method: 'POST',
      url: '/teams/:teamId/sync',
      summary: 'Push versions, and pull those after the cursor',
      access: 'member',
      params: v.object({ teamId: v.string() }),
      body: syncRequest,
      reply: syncReply,
      bodyLimit: REQUEST_LIMIT,
    },
    async ({ caller, body: { push: inline, parcel, inPieces, ...position } }) => {
      const { teamId, userId, deviceId } = caller;
      const push = parcel ? await openParcel(api, caller, parcel) : inline;
      const changes = push ? unpack(push) : [];
      const carries = changes.some(({ versions }) => versions.some(({ version }) => version.author !== userId));
      const { reply, notice } = await inTeam(api, caller, async (trx, { role }) => {
        const leads = carries ? await leadsOf(trx, teamId) : [];
        const roleOf = (author: string) => (author === userId ? role : leads.includes(author) ? 'lead' : 'member');
        return serve(servingOf(trx, teamId, api.clock.now()), { userId, role, roleOf }, position, changes);
      });
      announce(api, teamId, notice, deviceId);
      const page = encodeReply(reply);
      if (!inPieces || 'reset' in page || !page.pull) return page;
      const name = await makeParcel(api, caller, page.pull);
      return name ? { ...page, pull: undefined, parcel: name } : page;
    },
  );
  registerLive(api);
  registerRecordFiles(api);
  registerParcels(api);

  // A server with a full disk must still start, to be read from.
  const purge = () =>
    purgeTrash(api)
      .then(() => dropExpiredParcels(api))
      .catch((err) => api.app.log.error({ err }, 'purge failed'));
  await purge();
  const hourly = setInterval(purge, HOUR).unref();
  api.app.addHook('onClose', async () => clearInterval(hourly));
}
