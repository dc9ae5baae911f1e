import { Store } from '../src/store/store';
import { Vault } from '../src/vault/vault';

/** Storage in a Map. Set `failWrites` to act as a full disk. */
export function memoryStorage(data = new Map()) {
  const keys = (prefix) => [...data.keys()].filter((key) => key.startsWith(prefix)).sort();
  const storage = {
    data,
    failWrites: false,
    get: async (key) => data.get(key),
    keys: async (prefix) => keys(prefix),
    entries: async (prefix) => keys(prefix).map((key) => [key, data.get(key)]),
    async write(batch) {
      if (storage.failWrites) throw new Error('disk full');
      for (const [key, value] of batch) {
        if (value) data.set(key, value);
        else data.delete(key);
      }
    },
    clear: async () => data.clear(),
  };
  return storage;
}

export function memoryKeystore(secrets = new Map()) {
  return {
    secrets,
    readDeviceSecret: async () => secrets.get('device'),
    writeDeviceSecret: async (secret) => void secrets.set('device', secret),
    readBiometricKey: async () => secrets.get('biometric') ?? undefined,
    writeBiometricKey: async (key) => void secrets.set('biometric', key),
    clear: async () => secrets.clear(),
  };
}

export function manualClock(start = '2027-01-06T08:00:00Z') {
  const clock = {
    wall: Date.parse(start),
    ticks: 0,
    now: () => clock.wall,
    monotonic: () => clock.ticks,
    advance(milliseconds) {
      clock.wall += milliseconds;
      clock.ticks += milliseconds;
    },
  };
  return clock;
}

export const PIN = '4821';

export function devicePorts(overrides = {}) {
  return {
    storage: memoryStorage(),
    keystore: memoryKeystore(),
    preferences: new Map(),
    clock: manualClock(),
    newId: () => crypto.randomUUID(),
    eraseFiles: async () => {},
    rounds: 1,
    ...overrides,
  };
}

/** A real vault and store over memory. `reopen` is a restart: the store that it returns knows only the disk. */
export async function newDevice(overrides = {}) {
  const ports = devicePorts(overrides);
  const vault = new Vault(ports);
  const store = await Store.open({ ...ports, storage: await vault.create({ pin: PIN }) });
  async function reopen() {
    const restarted = new Vault(ports);
    await restarted.inspect();
    return Store.open({ ...ports, storage: await restarted.unlock({ pin: PIN }) });
  }
  return { ...ports, vault, store, reopen };
}
