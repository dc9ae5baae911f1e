import * as v from 'valibot';
import type { Clock } from '../clock';
import { UserError } from '../errors';
import { count } from '../text';
import { type Credentials, passphrase as passphraseRule, pin as pinRule } from './credentials';
import { type Header, readHeader, STORE_FORMAT, writeHeader } from './header';
import { Lockout } from './lockout';
import type { Bytes, Keystore, KeyValue, Preferences } from './ports';
import { SealedStorage } from './sealed-storage';
import { combineKeys, importKey, KEY_BYTES, PBKDF2_ROUNDS, randomBytes, seal, stretch, unseal } from './sealing';

const HEADER = 'header';
const WIPING = 'wiping';
const SALT_BYTES = 16;

export interface VaultPorts {
  storage: KeyValue;
  keystore: Keystore;
  preferences: Preferences;
  clock: Clock;
  /** Erases what lives outside `storage`, such as map packs and shared files. */
  eraseFiles(): Promise<void>;
  /** Lowered by tests only. */
  rounds?: number;
}

/** In the last three, data is present and cannot be opened, so nothing may be written. */
export type VaultState = 'empty' | 'ready' | 'key-missing' | 'newer' | 'damaged';

async function writing(what: string, write: () => unknown): Promise<void> {
  try {
    await write();
  } catch (cause) {
    throw new UserError(`Could not ${what}: this device’s storage is full or failing. Nothing was changed.`, { cause });
  }
}

/** Guards the data key. No PIN hash exists: a PIN is right when it unwraps the key. */
export class Vault {
  readonly lockout: Lockout;
  private header?: Header;
  /** Kept after the first unlock, so the passphrase is asked once per launch. */
  private stretchedPassphrase?: Bytes;

  constructor(private readonly ports: VaultPorts) {
    this.lockout = new Lockout(ports.preferences, ports.clock);
  }

  get needsPassphrase(): boolean {
    return Boolean(this.header?.passphraseSalt) && !this.stretchedPassphrase;
  }

  get biometricEnabled(): boolean {
    return Boolean(this.header?.biometricKey);
  }

  /** Call first. Finishes a wipe that was interrupted. */
  async inspect(): Promise<VaultState> {
    const { storage, keystore, preferences } = this.ports;
    if (preferences.get(WIPING)) await this.wipe();
    const stored = await storage.get(HEADER);
    if (!stored) return (await storage.keys('')).length > 0 ? 'key-missing' : 'empty';
    const header = readHeader(stored);
    if (typeof header === 'string') return header;
    this.header = header;
    return (await keystore.readDeviceSecret()) ? 'ready' : 'key-missing';
  }

  async create({ pin, passphrase }: Credentials): Promise<SealedStorage> {
    v.parse(pinRule, pin);
    if ((await this.inspect()) !== 'empty') throw new UserError('This device already holds data. Reopen the app.');
    const { keystore, rounds = PBKDF2_ROUNDS } = this.ports;
    const passphraseSalt = passphrase === undefined ? null : randomBytes(SALT_BYTES);
    this.stretchedPassphrase = passphraseSalt
      ? await stretch(v.parse(passphraseRule, passphrase), passphraseSalt, rounds)
      : undefined;
    // An iOS keychain outlives the app, so a reinstall may find the old secrets.
    await writing('save the key', () =>
      keystore.clear().then(() => keystore.writeDeviceSecret(randomBytes(KEY_BYTES))),
    );
    const dataKey = randomBytes(KEY_BYTES);
    const wrapped = await this.wrap(dataKey, pin, rounds);
    await this.saveHeader({ format: STORE_FORMAT, rounds, passphraseSalt, biometricKey: null, ...wrapped });
    this.lockout.reset();
    return this.open(dataKey);
  }

  async unlock(credentials: Credentials): Promise<SealedStorage> {
    return this.open(await this.unwrap(credentials));
  }

  /** Null when the user cancels or the phone no longer releases the key; the PIN still works. */
  async unlockWithBiometric(): Promise<SealedStorage | null> {
    this.refuseWhileLockedOut();
    const { biometricKey } = this.existingHeader();
    const released = biometricKey && (await this.ports.keystore.readBiometricKey());
    const dataKey = released && (await unseal(await importKey(released), HEADER, biometricKey));
    if (!dataKey) return null;
    this.lockout.reset();
    return this.open(dataKey);
  }

  /** For actions behind the PIN. Shares the lock screen's count of wrong tries. */
  async verifyPin(pin: string): Promise<void> {
    await this.unwrap({ pin });
  }

  async changePin(current: string, next: string): Promise<void> {
    v.parse(pinRule, next);
    const dataKey = await this.unwrap({ pin: current });
    const header = this.existingHeader();
    await this.saveHeader({ ...header, ...(await this.wrap(dataKey, next, header.rounds)) });
  }

  async enableBiometric(pin: string): Promise<void> {
    const dataKey = await this.unwrap({ pin });
    const key = randomBytes(KEY_BYTES);
    await writing('turn this on', () => this.ports.keystore.writeBiometricKey(key));
    await this.saveHeader({
      ...this.existingHeader(),
      biometricKey: await seal(await importKey(key), HEADER, dataKey),
    });
  }

  async disableBiometric(): Promise<void> {
    await this.saveHeader({ ...this.existingHeader(), biometricKey: null });
    // The key now opens nothing, so it does no harm if it stays.
    await this.ports.keystore.writeBiometricKey(null).catch(() => {});
  }

  /** The keys go first, so whatever an interruption leaves is already unreadable. No failure spares the rest. */
  async wipe(): Promise<void> {
    const { storage, keystore, preferences, eraseFiles } = this.ports;
    try {
      preferences.set(WIPING, 'yes');
    } catch {
      // A full disk must not stop a wipe; if it is interrupted too, the next launch finds the key missing.
    }
    this.header = undefined;
    this.stretchedPassphrase = undefined;
    const failures: unknown[] = [];
    for (const erase of [() => keystore.clear(), () => storage.clear(), eraseFiles]) {
      await erase().catch((failure) => failures.push(failure));
    }
    try {
      if (failures.length > 0) throw failures[0];
      this.lockout.reset();
      preferences.clear();
    } catch (cause) {
      throw new UserError('Part of this device’s storage could not be erased. Reopen the app to finish the wipe.', {
        cause,
      });
    }
  }

  private async wrap(dataKey: Bytes, pin: string, rounds: number) {
    const pinSalt = randomBytes(SALT_BYTES);
    const key = await this.wrappingKey(await stretch(pin, pinSalt, rounds), this.stretchedPassphrase);
    return { pinSalt, wrappedKey: await seal(key, HEADER, dataKey) };
  }

  private async unwrap({ pin, passphrase = '' }: Credentials): Promise<Bytes> {
    const { pinSalt, passphraseSalt, rounds, wrappedKey } = this.existingHeader();
    this.refuseWhileLockedOut();
    await writing('check the PIN', () => this.lockout.countAttempt());
    const wrong = this.needsPassphrase ? 'Wrong PIN or passphrase' : 'Wrong PIN';
    const [stretchedPin, stretchedPassphrase] = await Promise.all([
      stretch(pin, pinSalt, rounds),
      this.stretchedPassphrase ?? (passphraseSalt ? stretch(passphrase, passphraseSalt, rounds) : undefined),
    ]);
    const dataKey = await unseal(await this.wrappingKey(stretchedPin, stretchedPassphrase), HEADER, wrappedKey);
    if (!dataKey) {
      this.refuseWhileLockedOut();
      throw new UserError(`${wrong}. ${count(this.lockout.triesLeft, 'try', 'tries')} left.`);
    }
    this.lockout.reset();
    this.stretchedPassphrase = stretchedPassphrase;
    return dataKey;
  }

  private async wrappingKey(stretchedPin: Bytes, stretchedPassphrase?: Bytes): Promise<CryptoKey> {
    const deviceSecret = await this.ports.keystore.readDeviceSecret();
    if (!deviceSecret) throw new UserError('The key for this device is missing. Reopen the app.');
    return combineKeys([stretchedPin, deviceSecret, ...(stretchedPassphrase ? [stretchedPassphrase] : [])]);
  }

  private refuseWhileLockedOut(): void {
    const minutes = Math.ceil(this.lockout.remaining / 60_000);
    if (minutes > 0) throw new UserError(`Too many wrong PINs. Input is locked for ${count(minutes, 'minute')}.`);
  }

  private existingHeader(): Header {
    if (!this.header) throw new Error('The vault has not been created or inspected');
    return this.header;
  }

  private async saveHeader(header: Header): Promise<void> {
    await writing('save the key', () => this.ports.storage.write(new Map([[HEADER, writeHeader(header)]])));
    this.header = header;
  }

  private async open(dataKey: Bytes): Promise<SealedStorage> {
    return new SealedStorage(this.ports.storage, await importKey(dataKey));
  }
}
