import { base64 } from '@scure/base';
import * as v from 'valibot';
import type { Bytes } from './ports';
import { fromUtf8, utf8 } from './sealing';

/** The version of everything on the device's disk. Raise it together with a migration. */
export const STORE_FORMAT = 1;

const bytes = v.pipe(
  v.string(),
  v.base64(),
  v.transform((text) => base64.decode(text) as Bytes),
);

const header = v.object({
  format: v.literal(STORE_FORMAT),
  rounds: v.pipe(v.number(), v.integer(), v.minValue(1)),
  pinSalt: bytes,
  passphraseSalt: v.nullable(bytes),
  /** The data key, sealed under the PIN, the passphrase and the device secret. */
  wrappedKey: bytes,
  /** The data key again, sealed under a key that only a biometric releases. */
  biometricKey: v.nullable(bytes),
});

/** The only stored value that is not sealed. */
export type Header = v.InferOutput<typeof header>;

const anyFormat = v.pipe(v.string(), v.parseJson(), v.looseObject({ format: v.number() }));

export function readHeader(stored: Bytes): Header | 'newer' | 'damaged' {
  const json = v.safeParse(anyFormat, fromUtf8(stored));
  if (!json.success) return 'damaged';
  if (json.output.format > STORE_FORMAT) return 'newer';
  const parsed = v.safeParse(header, json.output);
  return parsed.success ? parsed.output : 'damaged';
}

export function writeHeader(value: Header): Bytes {
  return utf8(JSON.stringify(value, (_, field) => (field instanceof Uint8Array ? base64.encode(field) : field)));
}
