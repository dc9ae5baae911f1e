import type { Db } from '../db/tables';

export async function readAccess(db: Db) {
  return {
    teams: await db.selectFrom('teams').selectAll().execute(),
    users: await db.selectFrom('users').selectAll().execute(),
    devices: await db.selectFrom('devices').selectAll().execute(),
  };
}

/**
 * A restore must not let a lost phone, an old password, a used invite or a removed member back in, so `latest` decides
 * those. A server with no accounts knows nothing newer, and takes the backup as it is.
 */
export async function keepWithdrawals(trx: Db, latest: Awaited<ReturnType<typeof readAccess>>): Promise<void> {
  if (latest.users.length === 0) return;
  const restored = new Map((await readAccess(trx)).users.map((user) => [user.id, user]));
  const livingTeams = new Set<string | null>(latest.teams.map(({ id }) => id));

  for (const { id, inviteCode, inviteExpiresAt } of latest.teams) {
    await trx.updateTable('teams').set({ inviteCode, inviteExpiresAt }).where('id', '=', id).execute();
  }

  const latestUsers = new Map(latest.users.map((user) => [user.id, user]));
  for (const { id, teamId, role, passwordHash, disabledAt } of restored.values()) {
    const now = latestUsers.get(id);
    const place = now?.teamId === teamId ? { teamId, role: now.role } : { teamId: null, role: 'member' as const };
    await trx
      .updateTable('users')
      .set({
        passwordHash: now?.passwordHash ?? passwordHash,
        disabledAt: now ? now.disabledAt : disabledAt,
        // A team that was deleted comes back with its members.
        ...(livingTeams.has(teamId) ? place : { teamId, role }),
      })
      .where('id', '=', id)
      .execute();
  }

  await trx.deleteFrom('devices').execute();
  for (const device of latest.devices) {
    if (restored.has(device.userId)) await trx.insertInto('devices').values(device).execute();
  }
}
