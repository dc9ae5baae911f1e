import { purge, purgeDeadline } from '@ca/core/sync/serve';
import { lockTeam } from '../accounts/caller';
import type { Context } from '../context';
import { announce } from './live';
import { parseRecord, servingOf } from './team-log';

const AT_A_TIME = 500;

/** Replaces with tombstones whatever has been in a team's trash for 30 days. Any number of nodes may run it. */
export async function purgeTrash(context: Context): Promise<void> {
  const { db, clock } = context;
  const deadline = purgeDeadline(clock.now());
  const nextTeam = () =>
    db.selectFrom('records').select('teamId').where('deletedAt', '<=', deadline).limit(1).executeTakeFirst();
  for (let next = await nextTeam(); next; next = await nextTeam()) {
    const { teamId } = next;
    const notice = await db.transaction().execute(async (trx) => {
      await lockTeam(trx, teamId);
      const due = trx
        .selectFrom('records')
        .select('state')
        .where('teamId', '=', teamId)
        .where('deletedAt', '<=', deadline);
      return purge(servingOf(trx, teamId, clock.now()), (await due.limit(AT_A_TIME).execute()).map(parseRecord));
    });
    announce(context, teamId, notice);
  }
}
