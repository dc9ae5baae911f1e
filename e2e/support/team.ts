import { expect } from './app';

export const PASSWORD = 'correct horse battery staple';
export const TEAM = 'Civil Affairs Team 512';
export const LEAD = 'Dana Reyes';
export const MEMBER = 'Sam Okafor';

export const emailOf = (name) => `${name.toLowerCase().replaceAll(' ', '.')}@example.test`;

/** Calls the server directly, for set-up that is not what a test is about. */
export async function callServer(server, method, path, body = undefined, token = undefined) {
  const headers = { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) };
  const response = await fetch(server.url + path, { method, headers, body: JSON.stringify(body) });
  const reply = await response.json();
  if (!response.ok) throw new Error(`${method} ${path}: ${reply.message}`);
  return reply;
}

/** An account with no team, unless `code` is an invite. */
export function createAccount(server, name, code = server.printedAddress.split('code=')[1]) {
  const account = { name, email: emailOf(name), password: PASSWORD, code, deviceName: 'Pixel 8' };
  return callServer(server, 'POST', '/auth/sign-up', account);
}

/** Accounts for a team, on the server only. The first name leads. */
export async function createTeam(server, [leadName, ...memberNames] = [LEAD, MEMBER]) {
  const lead = await createAccount(server, leadName);
  const { team } = await callServer(server, 'POST', '/teams', { name: TEAM }, lead.accessToken);
  const members = [];
  for (const name of memberNames) members.push(await createAccount(server, name, team.invite.code));
  return { team, lead, members };
}

/** Fills in the open sign-in screen. */
export async function submitSignIn(app, name, password = PASSWORD) {
  await app.fill({ 'E-mail': emailOf(name), Password: password });
  await app.tap('Sign in');
  await expect(app.button('Continue offline')).toBeHidden();
}

/** Onboards a new device into an existing account. It ends on the Engage tab. */
export async function signIn(app, server, name) {
  await app.onboard(server.url, 'Sign in for team sync');
  await submitSignIn(app, name);
  return app;
}

/** A lead and a member, each signed in on a device of their own. */
export async function leadAndMember(newDevice, server) {
  await createTeam(server);
  const lead = await signIn(await newDevice(), server, LEAD);
  const member = await signIn(await newDevice(), server, MEMBER);
  return { lead, member };
}
