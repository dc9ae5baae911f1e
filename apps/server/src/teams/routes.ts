import { invitation, newTeam, profile, role } from '@ca/core/accounts/schemas';
import { id } from '@ca/core/records/fields';
import type { Role } from '@ca/core/records/permissions';
import * as v from 'valibot';
import { inTeam, requireMember, type TeamCaller } from '../accounts/caller';
import type { Api } from '../context';
import type { Db } from '../db/tables';
import { byAccount, byAddress, guess } from '../http/limit';
import { route } from '../http/route';
import { createTeam, enterTeam, invitingTeam, profileOf, removeMember, renewInvite, setRole } from './membership';

const ofTeam = v.object({ teamId: id });
const ofMember = v.object({ teamId: id, userId: id });

/** Each route answers with the caller's profile as it is afterwards. */
export function registerTeams(api: Api): void {
  const { db, bus, clock } = api;

  async function changeTeam(caller: TeamCaller, needed: Role, change: (trx: Db) => Promise<void>) {
    await inTeam(api, caller, (trx, current) => {
      requireMember(current, caller.teamId, needed);
      return change(trx);
    });
    bus.publish({ type: 'team', teamId: caller.teamId });
    return profileOf(db, caller.userId);
  }

  route(
    api,
    {
      method: 'POST',
      url: '/teams',
      summary: 'Create a team and lead it',
      access: 'user',
      body: newTeam,
      reply: profile,
    },
    async ({ caller, body }) => {
      await db.transaction().execute((trx) => createTeam(trx, clock, caller.userId, body.name));
      return profileOf(db, caller.userId);
    },
  );

  route(
    api,
    { method: 'POST', url: '/teams/join', summary: 'Join a team', access: 'user', body: invitation, reply: profile },
    async ({ caller, body, request }) => {
      const join = async (trx: Db) => {
        const teamId = await invitingTeam(trx, clock, body.code);
        // Joining again is harmless, as after a lost reply.
        if (teamId !== caller.teamId) await enterTeam(trx, caller.userId, teamId, 'member');
        return teamId;
      };
      const limits = [byAddress(request.ip), byAccount(caller.userId)];
      bus.publish({ type: 'team', teamId: await guess(api, limits, () => db.transaction().execute(join)) });
      return profileOf(db, caller.userId);
    },
  );

  route(
    api,
    {
      method: 'POST',
      url: '/teams/:teamId/invite',
      summary: 'Replace the invite code',
      access: 'lead',
      params: ofTeam,
      reply: profile,
    },
    ({ caller }) => changeTeam(caller, 'lead', (trx) => renewInvite(trx, clock, caller.teamId)),
  );

  route(
    api,
    {
      method: 'PUT',
      url: '/teams/:teamId/members/:userId',
      summary: 'Change a member’s role',
      access: 'lead',
      params: ofMember,
      body: v.object({ role }),
      reply: profile,
    },
    ({ caller, params, body }) =>
      changeTeam(caller, 'lead', (trx) => setRole(trx, caller.teamId, params.userId, body.role)),
  );

  route(
    api,
    {
      method: 'DELETE',
      url: '/teams/:teamId/members/:userId',
      summary: 'Remove a member',
      access: 'lead',
      params: ofMember,
      reply: profile,
    },
    ({ caller, params }) => changeTeam(caller, 'lead', (trx) => removeMember(trx, clock, caller.teamId, params.userId)),
  );

  route(
    api,
    {
      method: 'POST',
      url: '/teams/:teamId/leave',
      summary: 'Leave the team',
      access: 'member',
      params: ofTeam,
      reply: profile,
    },
    ({ caller }) => changeTeam(caller, 'member', (trx) => removeMember(trx, clock, caller.teamId, caller.userId)),
  );
}
