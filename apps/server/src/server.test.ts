import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { emailOf, newStorage, PASSWORD, refusalOf, testServer } from '../test/server';
import { lanCertificates } from './lan';

const JSON_TYPE = { 'content-type': 'application/json' };
const PAGE = { accept: 'text/html' };
const SCRIPT = 'main-0123456789abcdef0123456789abcdef.js';

async function withWebApp() {
  const storage = await newStorage();
  const webRoot = join(storage.data, 'web');
  await mkdir(webRoot);
  for (const name of ['index.html', 'sw.js', SCRIPT]) await writeFile(join(webRoot, name), name);
  return testServer({ storage, webRoot });
}

test.each([
  ['broken JSON', '{"email":', JSON_TYPE, 400, 'malformed'],
  ['no body', undefined, {}, 400, 'malformed'],
  ['the wrong shape', '[1]', JSON_TYPE, 400, 'malformed'],
  ['another type', 'a=b', { 'content-type': 'text/plain' }, 415, 'unsupported-type'],
  ['too much', `"${'a'.repeat(20_000)}"`, JSON_TYPE, 413, 'too-large'],
  ['too much once inflated', gzipSync(' '.repeat(5e6)), { ...JSON_TYPE, 'content-encoding': 'gzip' }, 413, 'too-large'],
  ['endless nesting', '['.repeat(1000), JSON_TYPE, 413, 'too-large'],
  ['broken gzip', 'not gzip', { ...JSON_TYPE, 'content-encoding': 'gzip' }, 400, 'malformed'],
])('a request with %s is refused from the catalogue', async (_, body, headers, status, code) => {
  const server = await testServer();
  const response = await fetch(`${server.url}/auth/sign-in`, { method: 'POST', body, headers });
  expect([response.status, await response.json()]).toEqual([status, { code, message: expect.any(String) }]);
});

test('the app is served under a strict policy, and only hashed files are cached', async () => {
  const { url } = await withWebApp();
  const page = await fetch(`${url}/contacts/1`, { headers: PAGE });
  expect(await page.text()).toBe('index.html');
  expect(page.headers.get('content-security-policy')).toContain("default-src 'none';script-src 'self'");
  const caching = async (path) => (await fetch(url + path, { headers: PAGE })).headers.get('cache-control');
  expect(await Promise.all(['/', '/contacts/1', '/sw.js', `/${SCRIPT}`, '/health'].map(caching))).toEqual([
    'no-cache',
    'no-cache',
    'no-cache',
    'public, max-age=31536000, immutable',
    'no-store',
  ]);
  expect(await (await fetch(`${url}/missing.js`)).json()).toMatchObject({ code: 'not-found' });
  expect(await (await fetch(`${url}/%zz`)).json()).toMatchObject({ code: 'malformed' });
});

test('a browser that uses another loopback name is sent to the one that holds its records', async () => {
  const { url, port } = await withWebApp();
  for (const name of ['localhost', '[::1]']) {
    const [response] = await once(
      http.get(`${url}/plan?a=1`, { headers: { ...PAGE, host: `${name}:${port}` } }),
      'response',
    );
    expect(response.resume().headers.location).toBe(`${url}/plan?a=1`);
  }
});

test('OpenAPI describes each route from its schemas', async () => {
  const { url } = await testServer();
  const { paths } = await (await fetch(`${url}/openapi.json`)).json();
  const signUp = paths['/auth/sign-up'].post;
  expect(signUp.requestBody.content['application/json'].schema.required).toContain('code');
  expect(signUp.responses[200].content['application/json'].schema.properties.refreshToken.type).toBe('string');
  expect(paths['/teams/{teamId}/members/{userId}'].put.security).toEqual([{ accessToken: [] }]);
});

test('logs hold no name, address, password, code or token, even when a request fails', async () => {
  const lines = [];
  const server = await testServer({ log: { level: 'trace', stream: { write: (line) => lines.push(line) } } });
  const { lead } = await server.team('Quintus');
  const { tokens, team } = lead.session;
  await fetch(`${server.url}/Quintus?token=${tokens.access}`);
  await fetch(`${server.url}/auth/sign-in`, { method: 'POST', headers: JSON_TYPE, body: `{"password":${PASSWORD}` });
  server.api.tokens.issue = () => Promise.reject(new Error('Could not store\n    at Quintus'));
  expect(await refusalOf(server.signIn('Quintus'))).toBe('internal');

  const log = lines.join('').toLowerCase();
  expect(log).toContain('request failed');
  expect(log).toContain('"route":"/auth/sign-up"');
  for (const secret of ['Quintus', PASSWORD, tokens.access, tokens.refresh, team.invite.code, server.enrolmentCode]) {
    expect(log).not.toContain(secret.toLowerCase());
  }
});

test('shutting down lets a request under way finish', async () => {
  const server = await testServer();
  await server.signUp('Dana');
  const arrived = once(server.api.app.server, 'request');
  const request = http.request(`${server.url}/auth/sign-in`, { method: 'POST', headers: JSON_TYPE });
  request.flushHeaders();
  await arrived;
  const closed = server.close();
  request.end(JSON.stringify({ email: emailOf('Dana'), password: PASSWORD, deviceName: 'Phone' }));
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(200);
  await closed;
});

test('each commit waits for the disk', async () => {
  const { api, storage } = await testServer();
  const { rows } = await (storage.databaseUrl ? sql`show synchronous_commit` : sql`pragma synchronous`).execute(api.db);
  expect(rows).toEqual([storage.databaseUrl ? { synchronous_commit: 'on' } : { synchronous: 2 }]);
});

test('data from a newer version is refused', async () => {
  const server = await testServer();
  await sql`insert into kysely_migration values ('999-future', '2999-01-01')`.execute(server.api.db);
  await server.close();
  await expect(testServer({ storage: server.storage })).rejects.toThrow('written by a newer version');
});

test('a busy port, and plain HTTP beyond loopback, are refused', async () => {
  const { port } = await testServer();
  await expect(testServer({ port })).rejects.toThrow(`Port ${port} is in use`);
  await expect(testServer({ host: '0.0.0.0' })).rejects.toThrow('needs TLS');
});

test('a device that installed the local authority once trusts the server after each restart', async () => {
  const storage = await newStorage();
  const first = await lanCertificates(storage.data, []);
  const { tls, fingerprint } = await lanCertificates(storage.data, ['192.168.1.20']);
  expect(fingerprint).toBe(first.fingerprint);
  const { url } = await testServer({ storage, tls });
  const [response] = await once(https.get(`${url}/ca.crt`, { ca: first.tls.authority }), 'response');
  expect(response.socket.getPeerCertificate().subjectaltname).toContain('IP Address:192.168.1.20');
  expect(await text(response)).toBe(first.tls.authority);
  expect(first.tls.authority).not.toContain('PRIVATE');
  await expect(fetch(`${url}/health`)).rejects.toThrow('fetch failed');
});
