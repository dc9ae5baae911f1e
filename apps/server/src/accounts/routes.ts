import * as schemas from '@ca/core/accounts/schemas';
import { id } from '@ca/core/records/fields';
import * as v from 'valibot';
import type { Api } from '../context';
import { byAccount, byAddress, bySignIn, guess } from '../http/limit';
import { route } from '../http/route';
import { profileOf } from '../teams/membership';
import type { Caller } from './caller';
import { addDevice, devicesInReach, redeemRefreshToken, revokeDevice, signOut } from './devices';
import { checkCredentials, checkPassword, createUser, deleteUser, setPassword } from './users';

export function registerSessions(api: Api): void {
  const { db, tokens } = api;

  async function startSession(userId: string, deviceName: string) {
    const device = await addDevice(api, userId, deviceName);
    return { ...device, ...(await tokens.issue(device.deviceId)), ...(await profileOf(db, userId)) };
  }

  route(
    api,
    {
      method: 'POST',
      url: '/auth/sign-up',
      summary: 'Create an account with an invite code or the enrolment code',
      access: 'public',
      body: schemas.signUpRequest,
      reply: schemas.signedIn,
    },
    async ({ body, request }) => {
      const limits = [byAddress(request.ip)];
      return startSession(await guess(api, limits, () => createUser(api, body)), body.deviceName);
    },
  );

  route(
    api,
    {
      method: 'POST',
      url: '/auth/sign-in',
      summary: 'Sign a device in',
      access: 'public',
      body: schemas.signInRequest,
      reply: schemas.signedIn,
    },
    async ({ body: { email, password, deviceName }, request }) => {
      const limits = [byAddress(request.ip), ...bySignIn(email, request.ip)];
      return startSession(await guess(api, limits, () => checkCredentials(db, email, password)), deviceName);
    },
  );

  route(
    api,
    {
      method: 'POST',
      url: '/auth/refresh',
      summary: 'Get a new access token',
      access: 'public',
      body: schemas.refreshRequest,
      reply: schemas.access,
    },
    async ({ body }) => tokens.issue(await redeemRefreshToken(api, body.refreshToken)),
  );

  route(
    api,
    {
      method: 'POST',
      url: '/auth/sign-out',
      summary: 'End this device’s session',
      access: 'public',
      body: schemas.refreshRequest,
      reply: schemas.done,
    },
    async ({ body }) => {
      await signOut(api, body.refreshToken);
      return {};
    },
  );
}

export function registerAccount(api: Api): void {
  const { db } = api;
  const confirm = ({ userId }: Caller, password: string) =>
    guess(api, [byAccount(userId)], () => checkPassword(db, userId, password));

  route(
    api,
    { method: 'GET', url: '/auth/me', summary: 'The caller and their team', access: 'user', reply: schemas.profile },
    ({ caller }) => profileOf(db, caller.userId),
  );

  route(
    api,
    {
      method: 'POST',
      url: '/auth/password',
      summary: 'Change the password and sign out other devices',
      access: 'user',
      body: schemas.passwordChange,
      reply: schemas.done,
    },
    async ({ caller, body }) => {
      await confirm(caller, body.current);
      await setPassword(api, caller.userId, body.password, caller.deviceId);
      return {};
    },
  );

  route(
    api,
    {
      method: 'POST',
      url: '/auth/delete-account',
      summary: 'Delete the account',
      access: 'user',
      body: schemas.accountDeletion,
      reply: schemas.done,
    },
    async ({ caller, body }) => {
      await confirm(caller, body.password);
      await deleteUser(api, caller);
      return {};
    },
  );

  route(
    api,
    {
      method: 'GET',
      url: '/devices',
      summary: 'The caller’s devices, and for a lead the team’s',
      access: 'user',
      reply: v.array(schemas.device),
    },
    ({ caller }) => devicesInReach(db, caller),
  );

  route(
    api,
    {
      method: 'DELETE',
      url: '/devices/:deviceId',
      summary: 'Revoke a device',
      access: 'user',
      params: v.object({ deviceId: id }),
      reply: schemas.done,
    },
    async ({ caller, params }) => {
      await revokeDevice(api, caller, params.deviceId);
      return {};
    },
  );
}
