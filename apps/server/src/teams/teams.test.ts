import { HOUR } from '@ca/core/clock';
import { expect, test } from 'vitest';
import { PASSWORD, refusalOf, testServer, watch } from '../../test/server';

const roster = (client) => client.session.team.members.map(({ name, role }) => `${name}: ${role}`);

test('an invite code signs up a member, who sees the roster but not the code', async () => {
  const server = await testServer();
  const { lead, member } = await server.team('Lead', 'Member');
  expect(lead.session.team.invite.code).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
  expect(member.session.team).toMatchObject({ role: 'member', invite: null });
  expect(roster(member)).toEqual(['Lead: lead', 'Member: member']);
});

test('an invite is read as people type it, may be sent twice, and lasts 72 hours', async () => {
  const server = await testServer();
  const { lead } = await server.team();
  await server.api.db.updateTable('teams').set({ inviteCode: '0A1B2C1D' }).execute();
  const [early, late] = [await server.signUp('Early'), await server.signUp('Late')];
  server.clock.advance(72 * HOUR - 1);
  await early.account.joinTeam(' oaIb-2cld ');
  await early.account.joinTeam(`${server.url}/#code=0A1B2C1D`);
  expect(roster(early)).toEqual(['Early: member', 'Lead: lead']);

  server.clock.advance(1);
  expect(await refusalOf(late.account.joinTeam('0A1B2C1D'))).toBe('code-invalid');
  await lead.account.renewInvite();
  await late.account.joinTeam(lead.session.team.invite.code);
  expect(late.session.team.id).toBe(lead.session.team.id);
});

test('nobody is in two teams, and a refused team is not left behind', async () => {
  const server = await testServer();
  const [ours, theirs] = [await server.team('Lead'), await server.team('Other')];
  expect(await refusalOf(ours.lead.account.createTeam('Second'))).toBe('already-in-team');
  expect(await refusalOf(ours.lead.account.joinTeam(theirs.lead.session.team.invite.code))).toBe('already-in-team');
  expect(await server.api.db.selectFrom('teams').select('id').execute()).toHaveLength(2);
});

test('a team whose creation reply was lost appears when the user tries again', async () => {
  const dana = await (await testServer()).signUp('Dana');
  dana.link.fetch = (...call) => fetch(...call).then(() => Promise.reject(new TypeError('fetch failed')));
  expect(await refusalOf(dana.account.createTeam('Team 512'))).toBe('Unreachable');
  dana.link.fetch = fetch;
  expect(await refusalOf(dana.account.createTeam('Team 512'))).toBe('already-in-team');
  expect(dana.session.team.name).toBe('Team 512');
});

test('only this team’s lead, on a device in good standing, manages it', async () => {
  const server = await testServer();
  const { teamId, lead, members } = await server.team('Lead', 'Member', 'Removed');
  const [member, removed] = members;
  const otherLead = (await server.team('Other')).lead;
  const revoked = await server.signIn('Lead');
  await lead.account.revokeDevice(revoked.session.deviceId);
  await lead.account.removeMember(removed.userId);
  const before = lead.session.team;

  const json = { headers: { 'content-type': 'application/json' }, body: '{"role":"lead"}' };
  const actions = [
    ['invite', { method: 'POST' }],
    [`members/${member.userId}`, { method: 'PUT', ...json }],
    [`members/${lead.userId}`, { method: 'DELETE' }],
  ];
  const expected = [
    [member, 'lead-only'],
    [removed, 'not-a-member'],
    [otherLead, 'not-a-member'],
    [revoked, 'device-revoked'],
  ];
  for (const [path, request] of actions) {
    for (const [client, code] of expected) {
      expect(await refusalOf(client.connection.fetch(`/teams/${teamId}/${path}`, request)), path).toBe(code);
    }
    expect((await fetch(`${server.url}/teams/${teamId}/${path}`, request)).status).toBe(401);
  }
  expect(await refusalOf(otherLead.account.setRole(member.userId, 'lead'))).toBe('not-found');
  expect(await refusalOf(otherLead.account.removeMember(member.userId))).toBe('not-found');
  await lead.account.reload();
  expect(lead.session.team).toEqual(before);
});

test('removing a member ends their feed and replaces the invite', async () => {
  const server = await testServer();
  const { lead, member } = await server.team('Lead', 'Member');
  const { code } = lead.session.team.invite;
  const [leadSees, memberSees] = [await watch(server, lead), await watch(server, member)];
  await lead.account.removeMember(member.userId);
  await expect.poll(() => [leadSees, memberSees]).toEqual([['team'], ['not-a-member']]);
  expect(await refusalOf(member.account.joinTeam(code))).toBe('code-invalid');
  await member.account.reload();
  expect(member.session.team).toBeNull();
});

test('a former member keeps their name in the team until they rejoin or delete their account', async () => {
  const server = await testServer();
  const { lead, members } = await server.team('Lead', 'Returns', 'Deletes');
  const former = async () => lead.account.reload().then(() => lead.session.team.former.map(({ name }) => name).sort());
  await members[0].account.leaveTeam();
  await lead.account.removeMember(members[1].userId);
  expect(await former()).toEqual(['Deletes', 'Returns']);
  await members[0].account.joinTeam(lead.session.team.invite.code);
  await members[1].account.delete(PASSWORD);
  expect(await former()).toEqual([]);
});

test('the last lead names a successor before leaving, and the last member takes the team along', async () => {
  const server = await testServer();
  const { lead, member } = await server.team('Lead', 'Member');
  expect(await refusalOf(lead.account.leaveTeam())).toBe('last-lead');
  expect(await refusalOf(lead.account.setRole(lead.userId, 'member'))).toBe('last-lead');
  await lead.account.setRole(member.userId, 'lead');
  await lead.account.leaveTeam();
  await member.account.reload();
  expect(roster(member)).toEqual(['Member: lead']);
  await member.account.leaveTeam();
  expect(await server.api.db.selectFrom('teams').select('id').execute()).toEqual([]);
});

test('two leads who demote each other at once leave one lead', async () => {
  const server = await testServer();
  const { lead, member } = await server.team('Lead', 'Member');
  await lead.account.setRole(member.userId, 'lead');
  const outcomes = await Promise.all([
    refusalOf(lead.account.setRole(member.userId, 'member')),
    refusalOf(member.account.setRole(lead.userId, 'member')),
  ]);
  expect(outcomes.sort()).toEqual(['accepted', 'lead-only']);
});
