import { createHash, randomBytes, randomInt } from 'node:crypto';
import { Refusal } from '@ca/core/accounts/refusals';
import { type Clock, SECOND } from '@ca/core/clock';
import { type JWTPayload, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { setting } from '../db/settings';
import type { Db } from '../db/tables';

const ACCESS_SECONDS = 15 * 60;
const CROCKFORD = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

export const randomSecret = () => randomBytes(32).toString('base64url');
export const randomCode = (length: number) => Array.from({ length }, () => CROCKFORD[randomInt(32)]).join('');
export const digest = (secret: string) => createHash('sha256').update(secret).digest('base64url');

export type AccessTokens = Awaited<ReturnType<typeof accessTokens>>;

/** An access token names a device and nothing else: team and role are read afresh for each request. */
export async function accessTokens(db: Db, clock: Clock) {
  const secret = Buffer.from(await setting(db, 'tokenKey', randomSecret), 'base64url');
  const key = await crypto.subtle.importKey('raw', secret, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
  // Checking a signature takes a trip to the thread pool, where it would queue behind password hashes.
  const verified = new LRUCache<string, JWTPayload>({ max: 10_000 });
  async function verify(token: string): Promise<JWTPayload> {
    const { payload } = await jwtVerify(token, key, { algorithms: ['HS256'], currentDate: new Date(clock.now()) });
    verified.set(token, payload);
    return payload;
  }
  return {
    async issue(deviceId: string) {
      const accessToken = await new SignJWT({ sub: deviceId })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(Math.floor(clock.now() / SECOND) + ACCESS_SECONDS)
        .sign(key);
      return { accessToken, expiresIn: ACCESS_SECONDS };
    },
    async deviceOf(token: string): Promise<string> {
      const { sub, exp = 0 } = verified.get(token) ?? (await verify(token).catch(() => undefined)) ?? {};
      if (!sub || exp * SECOND <= clock.now()) throw new Refusal('token-invalid');
      return sub;
    },
  };
}
