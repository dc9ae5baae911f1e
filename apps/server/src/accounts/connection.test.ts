import { MINUTE } from '@ca/core/clock';
import { expect, test, vi } from 'vitest';
import { emailOf, PASSWORD, refusalOf, testServer } from '../../test/server';

const isRefresh = (url) => url.endsWith('/auth/refresh');

/** A signed-in lead whose access token has expired unknown to the device. */
async function withExpiredToken() {
  const server = await testServer();
  const { lead } = await server.team();
  server.clock.advance(20 * MINUTE);
  const onRefresh = (answer) => {
    lead.link.fetch = (url, request) => (isRefresh(url) ? answer(() => fetch(url, request)) : fetch(url, request));
  };
  return { server, lead, onRefresh };
}

function gate() {
  let open = () => {};
  const opened = new Promise<void>((resolve) => {
    open = resolve;
  });
  return { open, opened };
}

test('a token is refreshed before it expires, and nothing is sent unasked', async () => {
  const server = await testServer();
  const dana = await server.signUp('Dana');
  dana.link.fetch = vi.fn(fetch);
  dana.clock.advance(14 * MINUTE);
  await dana.account.reload();
  await dana.account.reload();
  const paths = dana.link.fetch.mock.calls.map(([url]) => new URL(url).pathname);
  expect(paths).toEqual(['/auth/refresh', '/auth/me', '/auth/me']);
});

test('ten simultaneous 401s cause one refresh', async () => {
  const { lead, onRefresh } = await withExpiredToken();
  const refreshes = vi.fn((send) => send());
  onRefresh(refreshes);
  const replies = await Promise.all(Array.from({ length: 10 }, () => lead.connection.fetch('/auth/me')));
  expect(replies.map(({ status }) => status)).toEqual(Array(10).fill(200));
  expect(refreshes).toHaveBeenCalledOnce();
});

const page = (status) => async () =>
  new Response('<h1>Log in</h1>', { status, headers: { 'content-type': 'text/html' } });

test.each([
  ['a lost reply', (send) => send().then(() => Promise.reject(new TypeError('fetch failed'))), 'Unreachable'],
  ['a 500', async () => Response.json({ code: 'internal', message: 'Failed' }, { status: 500 }), 'internal'],
  ['a captive portal’s page', page(200), 'Unreachable'],
  ['a captive portal’s 401', page(401), 'Unreachable'],
  ['a proxy’s own JSON', async () => Response.json({ error: 'denied' }, { status: 401 }), 'Unreachable'],
  ['a reply cut short', async () => new Response('{"accessToken":"ey'), 'Unreachable'],
])('%s during refresh keeps the session, and the refresh can be tried again', async (_, answer, failure) => {
  const { lead, onRefresh } = await withExpiredToken();
  const before = lead.session;
  onRefresh(answer);
  expect(await refusalOf(lead.account.reload())).toBe(failure);
  expect(lead.session).toEqual(before);
  onRefresh((send) => send());
  expect(await refusalOf(lead.account.reload())).toBe('accepted');
});

test('a timeout during refresh keeps the session', async ({ onTestFinished }) => {
  const { lead } = await withExpiredToken();
  const before = lead.session;
  lead.link.fetch = (_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  const outcome = refusalOf(lead.account.auth.refresh());
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(await outcome).toBe('Unreachable');
  expect(lead.session).toEqual(before);
});

test('a stale refusal cannot clear a newer sign-in', async () => {
  const { server, lead, onRefresh } = await withExpiredToken();
  const held = gate();
  onRefresh((send) => held.opened.then(send));
  const stale = refusalOf(lead.account.auth.refresh());
  await lead.account.auth.signIn(server.url, { email: emailOf('Lead'), password: PASSWORD });
  await expect.poll(() => lead.account.devices()).toHaveLength(1);
  held.open();
  expect(await stale).toBe('device-revoked');
  expect(await refusalOf(lead.account.reload())).toBe('accepted');
});

test('a request is never sent again under another account', async () => {
  const { server, lead } = await withExpiredToken();
  await server.signUp('Other');
  const held = gate();
  const sent = vi.fn((url, request) => held.opened.then(() => fetch(url, request)));
  lead.link.fetch = (url, request) => (url.endsWith('/devices') ? sent : fetch)(url, request);
  const waiting = refusalOf(lead.account.devices());
  await lead.account.auth.signIn(server.url, { email: emailOf('Other'), password: PASSWORD });
  held.open();
  expect(await waiting).toBe('token-invalid');
  expect(sent).toHaveBeenCalledOnce();
});

test('a forced sign-out is announced, and keeps the records and the roster through a restart', async () => {
  const server = await testServer();
  const { lead, member } = await server.team('Lead', 'Member');
  await member.store.transact((tx) => tx.create('contact', { name: 'Nadia Orlu' }));
  const changes = vi.fn();
  member.account.auth.onChange(changes);
  await lead.account.revokeDevice(member.session.deviceId);
  expect(await refusalOf(member.account.reload())).toBe('device-revoked');
  expect(changes.mock.calls).toEqual([[null]]);
  expect(member.session.team.members).toHaveLength(2);
  expect((await member.reopen()).list('contact')).toMatchObject([{ name: 'Nadia Orlu' }]);
});

test('signing out works with the server gone', async () => {
  const server = await testServer();
  const dana = await server.signUp('Dana');
  await server.close();
  await dana.account.auth.signOut();
  expect(dana.session).toBeUndefined();
});
