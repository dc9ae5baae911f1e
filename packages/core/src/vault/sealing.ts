import type { Bytes } from './ports';

const NONCE_BYTES = 12;
export const KEY_BYTES = 32;

export const utf8 = (text: string) => new TextEncoder().encode(text) as Bytes;
export const fromUtf8 = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

export const randomBytes = (length: number): Bytes => crypto.getRandomValues(new Uint8Array(length));

export function concatBytes(...pieces: Uint8Array[]): Bytes {
  const joined = new Uint8Array(pieces.reduce((length, piece) => length + piece.length, 0));
  let offset = 0;
  for (const piece of pieces) {
    joined.set(piece, offset);
    offset += piece.length;
  }
  return joined;
}

export function importKey(raw: Bytes): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', raw, { name: 'AES-GCM' }, false, ['encrypt', 'decrypt']);
}

/** AES-256-GCM. The result opens only under the same `label`, so sealed values cannot be swapped. */
export async function seal(key: CryptoKey, label: string, clear: Bytes): Promise<Bytes> {
  const iv = randomBytes(NONCE_BYTES);
  const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv, additionalData: utf8(label) }, key, clear);
  return concatBytes(iv, new Uint8Array(sealed));
}

/** Null when the key or label is wrong or the bytes were changed; GCM cannot tell these apart. */
export async function unseal(key: CryptoKey, label: string, sealed: Bytes): Promise<Bytes | null> {
  const algorithm = { name: 'AES-GCM', iv: sealed.subarray(0, NONCE_BYTES), additionalData: utf8(label) };
  try {
    return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, sealed.subarray(NONCE_BYTES)));
  } catch {
    return null;
  }
}

export const PBKDF2_ROUNDS = 600_000;

/** Makes each guess at a PIN or passphrase slow. */
export async function stretch(secret: string, salt: Bytes, iterations: number): Promise<Bytes> {
  // Keyboards differ in how they compose accents.
  const typed = utf8(secret.normalize('NFKC'));
  const material = await crypto.subtle.importKey('raw', typed, { name: 'PBKDF2' }, false, ['deriveBits']);
  const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations };
  return new Uint8Array(await crypto.subtle.deriveBits(algorithm, material, KEY_BYTES * 8));
}

/** One key that needs every one of the given secrets, each of them `KEY_BYTES` long. */
export async function combineKeys(secrets: Bytes[]): Promise<CryptoKey> {
  return importKey(new Uint8Array(await crypto.subtle.digest('SHA-256', concatBytes(...secrets))));
}
