import { DAY, MINUTE } from '@ca/core/clock';
import { expect, test } from 'vitest';
import { emailOf, newClient, PASSWORD, refusalOf, testServer, watch } from '../../test/server';

test('sign-up needs a code, a long password and an unused address', async () => {
  const server = await testServer();
  const { auth } = (await newClient()).account;
  const valid = { name: 'Dana', email: ' Dana@Example.test ', password: PASSWORD, code: server.enrolmentCode };
  const signUp = (changes) => refusalOf(auth.signUp(server.url, { ...valid, ...changes }));
  expect(await signUp({ code: 'AAAAAAAA' })).toBe('code-invalid');
  expect(await signUp({ password: 'fourteen chars' })).toBe('malformed');
  expect(await signUp({ email: 'dana\0@example.test' })).toBe('malformed');
  expect(await signUp({})).toBe('accepted');
  expect(await signUp({ email: 'dana@example.test' })).toBe('email-taken');
  // Without a code, nobody learns which addresses have accounts.
  expect(await signUp({ code: 'AAAAAAAA' })).toBe('code-invalid');
});

test('passwords and refresh tokens are stored only as hashes', async () => {
  const server = await testServer();
  const { session } = await server.signUp('Dana');
  const rows = await server.api.db.selectFrom('users').innerJoin('devices', 'userId', 'users.id').selectAll().execute();
  expect(rows[0].passwordHash).toMatch(/^\$argon2id\$/);
  expect(JSON.stringify(rows)).not.toContain(session.tokens.refresh);
});

test('a password works however the keyboard encodes its accents', async () => {
  const server = await testServer();
  const dana = await server.signUp('Dana');
  await dana.account.changePassword(PASSWORD, 'café près du marché'.normalize('NFC'));
  expect(await refusalOf(server.signIn('Dana', 'café près du marché'.normalize('NFD')))).toBe('accepted');
});

test('of thirty guesses at once ten are checked, and the account opens again after 15 minutes', async () => {
  const server = await testServer();
  await server.signUp('Dana');
  const guesses = await Promise.all(Array.from({ length: 30 }, () => refusalOf(server.signIn('Dana', 'wrong'))));
  expect(guesses.filter((code) => code === 'sign-in-failed')).toHaveLength(10);
  await expect(server.signIn('Dana')).rejects.toMatchObject({ code: 'rate-limited', retryAfter: 900 });
  expect(await refusalOf(server.signIn('Nobody'))).toBe('sign-in-failed');
  server.clock.advance(15 * MINUTE);
  expect(await refusalOf(server.signIn('Dana'))).toBe('accepted');
});

test('wrong codes are limited by address, and right passwords are not counted', async () => {
  const server = await testServer();
  await server.signUp('Dana');
  for (let time = 0; time < 12; time++) await server.signIn('Dana');
  for (let n = 0; n < 50; n++) expect(await refusalOf(server.signUp(`Guess${n}`, 'AAAAAAAA'))).toBe('code-invalid');
  expect(await refusalOf(server.signUp('Sam'))).toBe('rate-limited');
});

/** Ten wrong guesses at Dana's password from each address but the last, then the right one from that. */
async function signInAfterGuesses(options, addresses) {
  const server = await testServer(options);
  await server.signUp('Dana');
  async function attempt(forwarded, password) {
    const body = JSON.stringify({ email: emailOf('Dana'), password, deviceName: 'Phone' });
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': forwarded };
    return (await fetch(`${server.url}/auth/sign-in`, { method: 'POST', headers, body })).status;
  }
  for (const address of addresses.slice(0, -1)) {
    await Promise.all(Array.from({ length: 10 }, () => attempt(address, 'wrong')));
  }
  return attempt(addresses.at(-1), PASSWORD);
}

const places = (count) => Array.from({ length: count }, (_, n) => `192.0.2.${n + 1}`);

test('guesses from elsewhere do not lock the owner out, until an account has had a hundred', async () => {
  const proxied = { tlsProxy: '127.0.0.1' };
  expect(await signInAfterGuesses(proxied, Array(12).fill('192.0.2.1').concat('192.0.2.2'))).toBe(200);
  expect(await signInAfterGuesses(proxied, places(11))).toBe(429);
});

test('a forwarded address counts only when it comes from a declared proxy', async () => {
  expect(await signInAfterGuesses({}, places(2))).toBe(429);
});

test('an access token lasts 15 minutes, survives a restart, and works on no other server', async () => {
  const server = await testServer();
  const { session } = await server.signUp('Dana');
  const status = async ({ url }) =>
    (await fetch(`${url}/auth/me`, { headers: { authorization: `Bearer ${session.tokens.access}` } })).status;
  await server.close();
  const restarted = await testServer({ storage: server.storage });
  expect(await status(restarted)).toBe(200);
  expect(await status(await testServer())).toBe(401);
  restarted.clock.advance(15 * MINUTE);
  expect(await status(restarted)).toBe(401);
});

test('a device stays signed in through 45 days away, and expires after 90', async () => {
  const server = await testServer();
  const dana = await server.signUp('Dana');
  for (const days of [45, 89]) {
    server.clock.advance(days * DAY);
    await dana.account.reload();
  }
  server.clock.advance(91 * DAY);
  expect(await refusalOf(dana.account.reload())).toBe('session-expired');
  expect(dana.session).toMatchObject({ tokens: null, ended: 'session-expired', user: { name: 'Dana' } });
});

test('changing the password signs out the other devices only', async () => {
  const server = await testServer();
  const phone = await server.signUp('Dana');
  const laptop = await server.signIn('Dana');
  expect(await refusalOf(phone.account.changePassword('wrong', 'a new and longer password'))).toBe('wrong-password');
  await phone.account.changePassword(PASSWORD, 'a new and longer password');
  expect(await refusalOf(phone.account.reload())).toBe('accepted');
  expect(await refusalOf(laptop.account.reload())).toBe('device-revoked');
  expect(await refusalOf(server.signIn('Dana'))).toBe('sign-in-failed');
});

test('a device is revoked by its owner or a lead, and by nobody else', async () => {
  const server = await testServer();
  const { lead, member } = await server.team('Lead', 'Member');
  const otherLead = (await server.team('Other')).lead;
  const lost = await server.signIn('Member');
  const [lostSees, keptSees] = [await watch(server, lost), await watch(server, member)];
  expect(await lead.account.devices()).toHaveLength(3);
  expect(await member.account.devices()).toHaveLength(2);
  expect(await refusalOf(member.account.revokeDevice(lead.session.deviceId))).toBe('not-found');
  expect(await refusalOf(otherLead.account.revokeDevice(lost.session.deviceId))).toBe('not-found');

  await lead.account.revokeDevice(lost.session.deviceId);
  await expect.poll(() => lostSees).toEqual(['device-revoked']);
  expect(keptSees).toEqual([]);
  expect(await refusalOf(lost.account.reload())).toBe('device-revoked');
});

test('signing out, or in again, leaves no device behind on the server', async () => {
  const server = await testServer();
  const phone = await server.signUp('Dana');
  const laptop = await server.signIn('Dana');
  await laptop.account.auth.signOut();
  await phone.account.auth.signIn(server.url, { email: emailOf('Dana'), password: PASSWORD });
  await expect.poll(async () => (await phone.account.devices()).map(({ id }) => id)).toEqual([phone.session.deviceId]);
});

test('deleting an account needs its password and, from the last lead, a successor', async () => {
  const server = await testServer();
  const { lead, member } = await server.team('Lead', 'Member');
  const laptop = await server.signIn('Member');
  expect(await refusalOf(lead.account.delete(PASSWORD))).toBe('last-lead');
  expect(await refusalOf(member.account.delete('wrong'))).toBe('wrong-password');
  await member.account.delete(PASSWORD);
  expect(member.session).toBeUndefined();
  expect(await refusalOf(laptop.account.reload())).toBe('device-revoked');
  expect(await refusalOf(server.signUp('Member'))).toBe('accepted');
});
