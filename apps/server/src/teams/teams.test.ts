import { expect, test } from 'vitest';
import { testServer } from '../../test/server';

test('an invite code signs up a member, who sees the roster but not the code', async () => {
  const server = await testServer();
  const { lead, member } = await server.team('Lead', 'Member');
  expect(lead.session.team.invite.code).toMatch(/^[0-9A-HJKMNP-TV-Z]{8}$/);
  expect(member.session.team).toMatchObject({ role: 'member', invite: null });
  expect(member.session.team.members.map(({ name, role }) => `${name}: ${role}`)).toEqual([
    'Lead: lead',
    'Member: member',
  ]);
  expect(Object.keys((await (await fetch(`${server.url}/openapi.json`)).json()).paths)).toContain('/teams');
});
