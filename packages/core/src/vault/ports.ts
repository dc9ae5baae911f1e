export type Bytes = Uint8Array<ArrayBuffer>;

/** Null removes the key. */
export type Batch = ReadonlyMap<string, Bytes | null>;

/** Plain storage: SQLite on phones, IndexedDB in browsers. */
export interface KeyValue {
  get(key: string): Promise<Bytes | undefined>;
  keys(prefix: string): Promise<string[]>;
  entries(prefix: string): Promise<[key: string, value: Bytes][]>;
  /** Applies all of the batch or none of it, and resolves once it is on disk. */
  write(batch: Batch): Promise<void>;
  clear(): Promise<void>;
}

/** Small unencrypted strings that must be readable while locked. Never anything that the user wrote. */
export interface Preferences {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  clear(): void;
}

/** Secrets that stay on this device: the keychain on phones. */
export interface Keystore {
  readDeviceSecret(): Promise<Bytes | undefined>;
  writeDeviceSecret(secret: Bytes): Promise<void>;
  /** Prompts the user. Undefined when they cancel, or when the enrolled biometrics have changed. */
  readBiometricKey(): Promise<Bytes | undefined>;
  /** Null removes the key. */
  writeBiometricKey(key: Bytes | null): Promise<void>;
  clear(): Promise<void>;
}
