import { randomBytes } from 'node:crypto';
import { Refusal } from '@ca/core/accounts/refusals';
import type { Device } from '@ca/core/accounts/schemas';
import { DAY } from '@ca/core/clock';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { type Caller, callerOf } from './caller';
import { digest, randomSecret } from './tokens';

/** A device that has not been heard from for this long must sign in again. */
const IDLE_LIMIT = 90 * DAY;

export async function addDevice({ db, clock }: Context, userId: string, name: string) {
  const deviceId = randomBytes(12).toString('hex');
  const refreshToken = randomSecret();
  const now = clock.now();
  await db
    .insertInto('devices')
    .values({ id: deviceId, userId, name, tokenHash: digest(refreshToken), signedInAt: now, lastSeenAt: now })
    .execute();
  return { deviceId, refreshToken };
}

/** Returns the device's id. The token is not rotated, so a reply lost on a bad link signs nobody out. */
export async function redeemRefreshToken({ db, clock }: Context, refreshToken: string): Promise<string> {
  const device = await db
    .selectFrom('devices')
    .select(['id', 'lastSeenAt'])
    .where('tokenHash', '=', digest(refreshToken))
    .executeTakeFirst();
  if (!device) throw new Refusal('device-revoked');
  if (clock.now() - device.lastSeenAt > IDLE_LIMIT) throw new Refusal('session-expired');
  await callerOf(db, device.id);
  await db.updateTable('devices').set({ lastSeenAt: clock.now() }).where('id', '=', device.id).execute();
  return device.id;
}

/** One's own devices, and for a lead the whole team's. */
export function devicesInReach(db: Db, { userId, teamId, role }: Caller): Promise<Device[]> {
  return db
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select(['devices.id', 'userId', 'devices.name', 'signedInAt', 'lastSeenAt'])
    .where((eb) => (teamId && role === 'lead' ? eb('teamId', '=', teamId) : eb('userId', '=', userId)))
    .orderBy('lastSeenAt', 'desc')
    .execute();
}

async function deleteDevice({ db, bus }: Context, column: 'id' | 'tokenHash', value: string): Promise<void> {
  const deleted = await db.deleteFrom('devices').where(column, '=', value).returning('userId').executeTakeFirst();
  if (deleted) bus.publish({ type: 'user', userId: deleted.userId });
}

export async function revokeDevice(context: Context, caller: Caller, deviceId: string): Promise<void> {
  const devices = await devicesInReach(context.db, caller);
  if (!devices.some(({ id }) => id === deviceId)) throw new Refusal('not-found', 'That device is not signed in.');
  await deleteDevice(context, 'id', deviceId);
}

export const signOut = (context: Context, refreshToken: string) =>
  deleteDevice(context, 'tokenHash', digest(refreshToken));
