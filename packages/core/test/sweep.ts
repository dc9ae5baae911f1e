import { deepEqual } from 'fast-equals';
import { expect } from 'vitest';
import { UserError } from '../src/errors';
import { Store } from '../src/store/store';
import { tableNamed } from '../src/store/table';
import { fromUtf8 } from '../src/vault/sealing';
import { Vault } from '../src/vault/vault';
import { devicePorts, memoryKeystore, memoryStorage, PIN } from './device';
import { atEachWrite } from './faults';

export const NEW_PIN = '13579';

/** Ports whose every write, to storage, keychain, preferences or files, goes past `fault`. */
export function faultyPorts(fault) {
  const looseFiles = new Set();
  const plain = devicePorts();
  const guarded = (port, methods, call) => {
    const guard = (name) => [name, (...values) => call(() => port[name](...values))];
    return Object.fromEntries(methods.map(guard));
  };
  const now = (write) => {
    fault.beforeWrite();
    return write();
  };
  const later = async (write) => now(write);
  const { storage, keystore, preferences } = plain;
  return {
    ...plain,
    plain,
    looseFiles,
    storage: { ...storage, ...guarded(storage, ['write', 'clear'], later) },
    keystore: { ...keystore, ...guarded(keystore, ['writeDeviceSecret', 'writeBiometricKey', 'clear'], later) },
    preferences: { get: (key) => preferences.get(key), ...guarded(preferences, ['set', 'clear'], now) },
    eraseFiles: () => later(() => looseFiles.clear()),
  };
}

/** Starts the app on what the disk holds, and unlocks it with whichever PIN works. */
export async function launch(ports) {
  const vault = new Vault(ports);
  const state = await vault.inspect();
  const device = { ports, vault, state, do: (change) => device.store.transact(change) };
  if (state !== 'ready') return device;
  for (const pin of [PIN, NEW_PIN]) {
    const storage = await vault.unlock({ pin }).catch((refusal) => {
      if (!refusal.message.startsWith('Wrong PIN')) throw refusal;
    });
    if (storage) return Object.assign(device, { pin, store: await Store.open({ ...ports, storage }) });
  }
  throw new Error('No PIN opens the device');
}

async function contentsOf(store) {
  const tables = {};
  for (const name of store.tableNames()) {
    const rows = store.rows(tableNamed(name));
    if (rows.size > 0) tables[name] = Object.fromEntries(rows);
  }
  const named = JSON.stringify(tables);
  const files = {};
  // A file that nothing names is never shown, and is swept away later.
  for (const id of await store.fileIds()) {
    if (named.includes(id.replace(/^\w+\W/, ''))) files[id] = fromUtf8(await store.readFile(id));
  }
  return { tables, files, damaged: store.damaged };
}

/** All that a user would find on starting the app now. It looks at a copy, so that looking mends nothing. */
async function found({ plain, looseFiles }) {
  const files = new Set(looseFiles);
  const copy = devicePorts({
    storage: memoryStorage(new Map(plain.storage.data)),
    keystore: memoryKeystore(new Map(plain.keystore.secrets)),
    preferences: new Map(plain.preferences),
    eraseFiles: async () => files.clear(),
    newId: () => 'new',
  });
  const { vault, state, pin, store } = await launch(copy);
  if (!store) return { state, left: copy.storage.data.size + files.size };
  const biometric = vault.biometricEnabled && ((await vault.unlockWithBiometric()) ? 'works' : 'offered, but broken');
  return { state, pin, biometric, ...(await contentsOf(store)) };
}

/**
 * Fails, then kills the app at, each write of `steps` in turn. After a restart the device must be as it was before the
 * step or after it, and after it if the step returned. Doing the rest must then end where an undisturbed run does.
 * A failure must be worded for the user and must have changed nothing, except in a step `{ run, finishesAtLaunch }`.
 */
export function sweep({ prepare = async (_) => {}, steps, fresh = false }) {
  return atEachWrite(['fail', 'kill'], async (fault, undisturbed) => {
    // Ids depend only on the step, so that one tried again writes what it would have the first time.
    let [stage, issued] = ['start', 0];
    const ports = { ...faultyPorts(fault), newId: () => (fresh ? 'new' : `${stage}-${++issued}`.padStart(12, '0')) };
    if (!fresh) await new Vault(ports).create({ pin: PIN });
    let device = await launch(ports);
    const given = await prepare(device);
    const seen = [await found(ports)];

    for (const [at, step] of steps.entries()) {
      const run = () => {
        [stage, issued] = [at, 0];
        return (step.run ?? step)(device, given);
      };
      const writesBefore = fault.writes;
      const failure = await fault.during(run);
      seen.push(await found(ports));
      if (!undisturbed) {
        if (failure) throw failure;
        continue;
      }
      const struck = writesBefore < fault.at && fault.at <= fault.writes;
      if (!struck) continue;

      const [now, before, after] = [seen.at(-1), undisturbed[at], undisturbed[at + 1]];
      const done = deepEqual(now, after);
      if (!failure) expect(now).toEqual(after);
      else if (!done) expect(now).toEqual(before);
      if (failure && fault.kind === 'fail') {
        expect(failure).toBeInstanceOf(UserError);
        expect(now).toEqual(step.finishesAtLaunch ? after : before);
        if (device.store && now.tables) expect((await contentsOf(device.store)).tables).toEqual(now.tables);
      }
      fault.ended = true;
      if (fault.kind === 'kill') device = await launch(ports);
      if (failure && !done) await run();
    }
    if (undisturbed) expect(await found(ports)).toEqual(undisturbed.at(-1));
    return seen;
  });
}
