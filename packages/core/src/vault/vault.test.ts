import { describe, expect, test } from 'vitest';
import { devicePorts, manualClock, newDevice, PIN } from '../../test/device';
import { HOUR, MINUTE } from '../clock';
import { Store } from '../store/store';
import { leaveForeground } from './auto-lock';
import { fromUtf8, utf8 } from './sealing';
import { Vault } from './vault';

async function restart(ports) {
  const vault = new Vault(ports);
  return { vault, state: await vault.inspect() };
}

async function guessWrong(vault, times) {
  for (let guess = 0; guess < times; guess++) await expect(vault.unlock({ pin: '0000' })).rejects.toThrow();
}

async function deviceWithContact() {
  const device = await newDevice();
  await device.store.transact((tx) => tx.create('contact', { name: 'Nadia Orlu' }));
  const namesIn = async (storage) => (await Store.open({ ...device, storage })).list('contact').map(({ name }) => name);
  return { ...device, namesIn };
}

describe('keys', () => {
  test('a PIN is stretched 600,000 times unless a test says otherwise', async () => {
    const { storage } = await newDevice({ rounds: undefined });
    expect(JSON.parse(fromUtf8(storage.data.get('header')))).toMatchObject({ format: 1, rounds: 600_000 });
  });

  test.each(['123', '123456789', '12a4', ''])('"%s" is refused as a PIN', async (pin) => {
    await expect(new Vault(devicePorts()).create({ pin })).rejects.toThrow('Use 4 to 8 digits');
  });

  test('the right PIN does not open files copied to another device', async () => {
    const [original, other] = [await newDevice(), await newDevice()];
    const { vault } = await restart({ ...other, storage: original.storage });
    await expect(vault.unlock({ pin: PIN })).rejects.toThrow('Wrong PIN');
  });

  test('a passphrase is needed once per launch', async () => {
    const ports = devicePorts();
    const passphrase = 'caf\u00e9 under the bridge';
    await new Vault(ports).create({ pin: PIN, passphrase });
    const { vault } = await restart(ports);
    await expect(vault.unlock({ pin: PIN })).rejects.toThrow('Wrong PIN or passphrase');
    await vault.unlock({ pin: PIN, passphrase: passphrase.normalize('NFD') });
    await vault.changePin(PIN, '9999');
    await expect(vault.unlock({ pin: '9999' })).resolves.toBeDefined();
    expect((await restart(ports)).vault.needsPassphrase).toBe(true);
  });

  test('after a PIN change only the new PIN opens the same records', async () => {
    const device = await deviceWithContact();
    await device.vault.changePin(PIN, '13579');
    const { vault } = await restart(device);
    await expect(vault.unlock({ pin: PIN })).rejects.toThrow('Wrong PIN');
    expect(await device.namesIn(await vault.unlock({ pin: '13579' }))).toEqual(['Nadia Orlu']);
  });

  test('a PIN change that cannot be written leaves the old PIN working', async () => {
    const device = await deviceWithContact();
    device.storage.failWrites = true;
    await expect(device.vault.changePin(PIN, '13579')).rejects.toThrow('Could not save');
    expect(await device.namesIn(await device.vault.unlock({ pin: PIN }))).toEqual(['Nadia Orlu']);
  });

  test('a biometric releases a key, and nothing opens without that key', async () => {
    const device = await deviceWithContact();
    await device.vault.enableBiometric(PIN);
    const { vault } = await restart(device);
    expect(await device.namesIn(await vault.unlockWithBiometric())).toEqual(['Nadia Orlu']);
    device.keystore.secrets.set('biometric', new Uint8Array(32));
    expect(await vault.unlockWithBiometric()).toBeNull();
  });

  test('a sealed value does not open under another storage key', async () => {
    const { store, storage } = await newDevice();
    await store.transact((tx) => tx.putFile('a', utf8('photo')));
    storage.data.set('file/b', storage.data.get('file/a'));
    await expect(store.readFile('b')).rejects.toThrow('damaged');
  });
});

describe('data that cannot be opened', () => {
  test.each([
    ['key-missing', (device) => device.keystore.clear()],
    ['key-missing', (device) => device.storage.data.delete('header')],
    ['damaged', (device) => device.storage.data.set('header', utf8('{"format":1'))],
    ['newer', (device) => device.storage.data.set('header', utf8('{"format":99}'))],
  ])('is reported as %s and left untouched', async (expected, harm) => {
    const device = await deviceWithContact();
    await harm(device);
    const before = new Map(device.storage.data);
    const { vault, state } = await restart(device);
    expect(state).toBe(expected);
    await expect(vault.create({ pin: PIN })).rejects.toThrow('already holds data');
    expect(device.storage.data).toEqual(before);
  });
});

describe('wrong PINs', () => {
  test('each five lock input twice as long as the last, up to an hour', async () => {
    const { vault, clock } = await newDevice();
    for (const minutes of [5, 10, 20, 40, 60, 60]) {
      await guessWrong(vault, 5);
      expect(vault.lockout.remaining).toBe(minutes * MINUTE);
      clock.advance(minutes * MINUTE - 1);
      await expect(vault.unlock({ pin: PIN })).rejects.toThrow('Input is locked');
      clock.advance(1);
    }
    await vault.unlock({ pin: PIN });
    await guessWrong(vault, 5);
    expect(vault.lockout.remaining).toBe(5 * MINUTE);
  });

  test('an attempt is counted before it is checked, so a kill gains nothing', async () => {
    const device = await newDevice();
    const attempt = device.vault.unlock({ pin: PIN });
    expect(new Vault(device).lockout.triesLeft).toBe(4);
    await attempt;
  });

  test('neither a restart nor a changed clock shortens a lockout', async () => {
    const device = await newDevice();
    await guessWrong(device.vault, 5);
    device.clock.advance(MINUTE);
    device.vault.lockout.save();
    const { vault } = await restart({ ...device, clock: manualClock('2030-01-01T00:00:00Z') });
    expect(vault.lockout.remaining).toBe(4 * MINUTE);
  });

  test('PIN change and actions behind the PIN share the count', async () => {
    const { vault } = await newDevice();
    await guessWrong(vault, 3);
    await expect(vault.changePin('0000', '1111')).rejects.toThrow('1 try left');
    await expect(vault.verifyPin('0000')).rejects.toThrow('locked for 5 minutes');
  });
});

describe('auto-lock', () => {
  test.each([
    ['under five minutes', 5 * MINUTE - 1, 5 * MINUTE - 1, false],
    ['five minutes', 5 * MINUTE, 5 * MINUTE, true],
    ['a sleeping phone, whose monotonic clock paused', HOUR, 1000, true],
    ['a wall clock held back', 1000, 6 * MINUTE, true],
    ['a wall clock set back', -HOUR, 1000, true],
  ])('after %s', (_, wall, monotonic, locks) => {
    const clock = manualClock();
    const mustLock = leaveForeground(clock);
    clock.wall += wall;
    clock.ticks += monotonic;
    expect(mustLock()).toBe(locks);
  });
});

test('a wipe destroys the key first, and finishes at the next launch if interrupted', async () => {
  const device = await deviceWithContact();
  const killed = new Vault({
    ...device,
    storage: { ...device.storage, clear: () => Promise.reject(new Error('killed')) },
  });
  await expect(killed.wipe()).rejects.toThrow('Reopen the app to finish');
  expect(device.keystore.secrets.size).toBe(0);
  expect((await restart(device)).state).toBe('empty');
  expect([device.storage.data.size, device.preferences.size]).toEqual([0, 0]);
});
