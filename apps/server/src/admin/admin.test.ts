import { readFile, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { emailOf, newStorage, PASSWORD, refusalOf, testServer, watch } from '../../test/server';
import { sqlitePath } from '../db/database';
import { currentEnrolmentCode, disableAccount, enableAccount, listAccounts, makeLead, resetPassword } from './accounts';
import { backUp, restore } from './backup';
import { administer } from './context';

const SOON = { timeout: 20_000 };

/** The operator's commands, on a connection of their own. */
function operator(storage) {
  const file = join(storage.data, 'backup.sqlite');
  const run = (command, ...args) => administer(storage, (context) => command(context, ...args), { create: true });
  return {
    file,
    run,
    list: () => run(({ db }) => listAccounts(db)),
    backUp: () => run(({ db }) => backUp(db, file)),
    restore: (from = file) => run(({ db }) => restore(db, from, join(storage.data, 'undo.sqlite'))),
  };
}

test('disabling an account ends its feed and its session; enabling lets it sign in afresh', async () => {
  const server = await testServer();
  const admin = operator(server.storage);
  const { member } = await server.team('Lead', 'Member');
  const lost = await server.signIn('Member');
  const seen = await watch(server, member);
  await admin.run(disableAccount, 'Member@Example.test');
  await expect.poll(() => seen, SOON).toContain('account-disabled');
  expect(await refusalOf(member.account.reload())).toBe('account-disabled');
  expect(member.session.ended).toBe('account-disabled');
  expect(await refusalOf(server.signIn('Member'))).toBe('account-disabled');

  await admin.run(enableAccount, emailOf('Member'));
  expect(await refusalOf(lost.account.reload())).toBe('device-revoked');
  expect(await refusalOf(server.signIn('Member'))).toBe('accepted');
});

test('a reset password works at once for someone who has used up their guesses', async () => {
  const server = await testServer();
  const dana = await server.signUp('Dana');
  for (let time = 0; time < 11; time++) await refusalOf(server.signIn('Dana', 'forgotten'));
  const password = await operator(server.storage).run(resetPassword, emailOf('Dana'));
  expect(await refusalOf(server.signIn('Dana', password))).toBe('accepted');
  expect(await refusalOf(dana.account.reload())).toBe('device-revoked');
});

test('the operator names a lead and replaces the enrolment code', async () => {
  const server = await testServer();
  const admin = operator(server.storage);
  await server.team('Lead', 'Member');
  await admin.run(makeLead, emailOf('Member'));
  expect((await admin.list())[1]).toMatchObject({ name: 'Member', role: 'lead', devices: 1 });
  await expect(admin.run(makeLead, emailOf('Nobody'))).rejects.toThrow('No account has the address');
  const code = await admin.run(currentEnrolmentCode, true);
  expect(await refusalOf(server.signUp('Sam'))).toBe('code-invalid');
  expect(await refusalOf(server.signUp('Sam', code))).toBe('accepted');
});

test('a running server’s backup starts a new one, on SQLite whichever database it came from', async () => {
  const server = await testServer();
  const admin = operator(server.storage);
  await server.team('Lead', 'Member');
  await admin.backUp();
  expect((await stat(admin.file)).mode & 0o077).toBe(0);
  await expect(admin.backUp()).rejects.toThrow('exists already');

  const storage = { data: (await newStorage()).data };
  await operator(storage).restore(admin.file);
  expect(await operator(storage).list()).toEqual(await admin.list());
  const { session } = await (await testServer({ storage })).signIn('Member');
  expect(session.team.members).toHaveLength(2);
});

test('a database that was never closed restores with its last commits', async () => {
  const source = await testServer({ storage: { data: (await newStorage()).data } });
  await source.team('Lead', 'Member');
  const admin = operator(await newStorage());
  await admin.restore(sqlitePath(source.storage.data));
  expect(await admin.list()).toHaveLength(2);
});

test('a restore gives back no access that was withdrawn after the backup', async () => {
  const server = await testServer();
  const admin = operator(server.storage);
  const { lead, members } = await server.team('Lead', 'Removed', 'Disabled');
  const lost = await server.signIn('Lead');
  const oldInvite = lead.session.team.invite.code;
  await admin.backUp();
  await lead.account.changePassword(PASSWORD, 'a new and longer password');
  await lead.account.removeMember(members[0].userId);
  await admin.run(disableAccount, emailOf('Disabled'));
  await server.signUp('Later');
  await admin.restore();

  expect((await admin.list()).map(({ name, team }) => [name, team])).toEqual([
    ['Disabled', 'Lead’s team'],
    ['Lead', 'Lead’s team'],
    ['Removed', null],
  ]);
  expect(await refusalOf(lead.account.reload())).toBe('accepted');
  expect(await refusalOf(lost.account.reload())).toBe('device-revoked');
  expect(await refusalOf(server.signIn('Lead'))).toBe('sign-in-failed');
  expect(await refusalOf(members[0].account.joinTeam(oldInvite))).toBe('code-invalid');
  expect(await refusalOf(members[1].account.reload())).toBe('account-disabled');
});

test('a restore brings back a team deleted by mistake', async () => {
  const server = await testServer();
  const admin = operator(server.storage);
  const { lead, teamId } = await server.team();
  await admin.backUp();
  await lead.account.leaveTeam();
  await admin.restore();
  await lead.account.reload();
  expect(lead.session.team).toMatchObject({ id: teamId, role: 'lead' });
});

test('an empty, foreign or cut-off backup changes nothing', async () => {
  const server = await testServer();
  const admin = operator(server.storage);
  await server.team();
  await admin.backUp();
  const whole = await readFile(admin.file);
  for (const content of ['', 'not a database'.repeat(100), whole.subarray(0, whole.length / 2)]) {
    await writeFile(admin.file, content);
    await expect(admin.restore()).rejects.toThrow('Nothing was changed');
  }
  expect(await admin.list()).toHaveLength(1);
});
