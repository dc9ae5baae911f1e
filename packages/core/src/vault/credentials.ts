import * as v from 'valibot';

export const pin = v.pipe(v.string(), v.regex(/^\d{4,8}$/, 'Use 4 to 8 digits'));

export const passphrase = v.pipe(
  v.string(),
  v.minLength(15, 'Use 15 characters or more. A few unrelated words work well'),
  v.maxLength(1000, 'Use at most 1,000 characters'),
);

export interface Credentials {
  pin: string;
  /** Browsers have no keystore, so there a passphrase can stand behind the PIN. */
  passphrase?: string;
}
