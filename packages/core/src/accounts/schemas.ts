import * as v from 'valibot';
import { id, required } from '../records/fields';

export const PASSWORD_MINIMUM = 15;
export const CODE_LENGTH = 8;

const email = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.nonEmpty('Enter your e-mail address'),
  v.maxLength(254, 'Use at most 254 characters'),
  v.rfcEmail('Enter an address such as name@example.mil'),
);

// Keyboards differ in how they encode an accented letter.
const anyPassword = v.pipe(v.string(), v.maxLength(1024, 'Use at most 1,024 characters'), v.normalize('NFKC'));
const password = v.pipe(anyPassword, v.nonEmpty('Enter your password'));
const newPassword = v.pipe(
  anyPassword,
  v.check((typed) => [...typed].length >= PASSWORD_MINIMUM, `Use at least ${PASSWORD_MINIMUM} characters`),
);

/** Crockford base 32, which reads I and L as 1 and O as 0. A whole invite link may be pasted. */
const code = v.pipe(
  v.string(),
  v.transform((typed) => typed.split('#code=').at(-1) ?? ''),
  v.transform((typed) => typed.toUpperCase().replace(/[\s-]/g, '').replace(/[IL]/g, '1').replaceAll('O', '0')),
  v.regex(/^[0-9A-HJKMNP-TV-Z]{8,16}$/, `Enter the code that you were given. An invite has ${CODE_LENGTH} characters`),
);

export const formatCode = (plain: string) => plain.replace(/(.{4})(?=.)/g, '$1-');

const deviceName = required('Name this device', 80);
export const role = v.picklist(['member', 'lead']);

export const credentials = v.object({ email, password });
export const registration = v.object({ name: required('Enter your name', 80), email, password: newPassword, code });
export const signInRequest = v.object({ ...credentials.entries, deviceName });
export const signUpRequest = v.object({ ...registration.entries, deviceName });
export const refreshRequest = v.object({ refreshToken: v.pipe(v.string(), v.maxLength(200)) });
export const passwordChange = v.object({ current: password, password: newPassword });
export const accountDeletion = v.object({ password });
export const newTeam = v.object({ name: required('Name the team', 80) });
export const invitation = v.object({ code });

export const member = v.object({ userId: id, name: v.string(), email: v.string(), role });
export const team = v.object({
  id,
  name: v.string(),
  /** The caller's own. */
  role,
  members: v.array(member),
  /** Those who have left, for as long as their account exists. */
  former: v.optional(v.array(v.object({ userId: id, name: v.string() })), []),
  /** For leads only. */
  invite: v.nullable(v.object({ code: v.string(), expiresAt: v.number() })),
});
export const profile = v.object({
  user: v.object({ id, email: v.string(), name: v.string() }),
  team: v.nullable(team),
});

/** `expiresIn` is in seconds, so that a wrong clock on the device does not matter. */
export const access = v.object({ accessToken: v.string(), expiresIn: v.number() });
export const signedIn = v.object({ ...profile.entries, ...access.entries, deviceId: id, refreshToken: v.string() });

export const device = v.object({ id, userId: id, name: v.string(), signedInAt: v.number(), lastSeenAt: v.number() });
export const done = v.object({});

export const shelf = v.picklist(['maps', 'publications']);
export const serverFile = v.object({ name: v.string(), size: v.number(), modifiedAt: v.number() });

export type Credentials = v.InferInput<typeof credentials>;
export type Registration = v.InferInput<typeof registration>;
export type Member = v.InferOutput<typeof member>;
export type Team = v.InferOutput<typeof team>;
export type Profile = v.InferOutput<typeof profile>;
export type SignedIn = v.InferOutput<typeof signedIn>;
export type Device = v.InferOutput<typeof device>;
export type Shelf = v.InferOutput<typeof shelf>;
export type ServerFile = v.InferOutput<typeof serverFile>;
