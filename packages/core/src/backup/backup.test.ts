import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { addVisit, carried, collect, opened, sealed } from '../../test/parcels';
import { localTeam, syncAll } from '../../test/team';
import { SESSION_KEY, sessionTable } from '../accounts/session';
import { DAY, HOUR } from '../clock';
import { draftKey, draftTable } from '../store/drafts';
import { declareTable } from '../store/table';
import { progressTable } from '../study/decks';
import { conflictsOf } from '../sync/conflicts';
import { fromUtf8, utf8 } from '../vault/sealing';
import { gatherBackup, restoreBackup } from './backup';
import { writeOpenExport } from './open-export';
import { noteBackup, onlyHere, putOffReminder, reminderDue } from './status';

const backupOf = (store) => carried(store, gatherBackup(store));
const draft = {
  values: { notes: 'half', photo: 'photo-d' },
  opened: {},
  savedAt: 1,
  label: 'A',
  screen: { name: 'a' },
};
const names = (store) => store.list('contact').map(({ name }) => name);

test('a new device gets records, trash, photos, drafts and study progress', async () => {
  const [old, fresh] = [await newDevice(), await newDevice()];
  await old.store.transact((tx) => {
    addVisit(tx, 'v');
    tx.trash('contact', tx.create('contact', { name: 'أمينة' }));
    tx.put(draftTable, draftKey('assessment'), draft);
    tx.putFile('photo-d', utf8('in a draft'));
    tx.put(progressTable, 'deck/card', { missed: true });
  });
  const before = fresh.store.identity;
  const restored = await restoreBackup(fresh.store, await backupOf(old.store));
  expect(restored).toEqual({ result: { restored: 2, skipped: 0 }, unreadable: 0 });

  const store = await fresh.reopen();
  expect(store.get('assessment', 'v')).toEqual({ ...old.store.get('assessment', 'v'), ownerId: before.userId });
  expect(store.trash('contact')[0].name).toBe('أمينة');
  expect(fromUtf8(await store.readFile('photo-v'))).toBe('picture of v');
  expect(fromUtf8(await store.readFile('photo-d'))).toBe('in a draft');
  expect([...store.rows(draftTable).values()]).toEqual([draft]);
  expect(store.rows(progressTable).get('deck/card')).toEqual({ missed: true });
  expect([before.device, old.store.identity.device]).not.toContain(store.identity.device);
});

test('tokens, publications and the sample stay behind', async () => {
  const { store } = await newDevice();
  await store.transact((tx) => {
    const user = { id: 'u', name: 'Dana', email: 'dana@example.test' };
    const tokens = { access: 'SECRET', refresh: 'SECRET', expiresAt: 1 };
    tx.put(sessionTable, SESSION_KEY, { server: 'https://example.test', user, team: null, deviceId: 'd', tokens });
    tx.putFile('publication-1', utf8('manual'));
    addVisit(tx, 'SECRET', { sample: true });
  });
  const parcel = await backupOf(store);
  expect(parcel).toMatchObject({ madeBy: 'Dana', files: [] });
  expect(JSON.stringify(parcel)).not.toContain('SECRET');
});

test('any table declared as carried travels, and a file can write no other', async () => {
  const [old, fresh] = [await newDevice(), await newDevice()];
  const [notes, secrets] = [
    declareTable('notes', v.string(), 'carried'),
    declareTable('secrets', v.string(), 'device'),
  ];
  await old.store.transact((tx) => [notes, secrets].map((table) => tx.put(table, 'key', table.name)));
  const backup = await backupOf(old.store);
  const withTable = (table, row) => ({
    ...backup,
    body: { ...backup.body, tables: { [table.name]: [['other', row]] } },
  });
  await restoreBackup(fresh.store, backup);
  expect([notes, secrets].map((table) => fresh.store.rows(table).size)).toEqual([1, 0]);
  await expect(restoreBackup(fresh.store, withTable(secrets, 'forged'))).rejects.toThrow('damaged');
  await restoreBackup(fresh.store, withTable(notes, { not: 'text' }));
  expect([fresh.store.rows(notes).size, fresh.store.damaged]).toEqual([1, 1]);
});

test('an old backup undoes no later edit and brings back nothing that was purged', async () => {
  const { store } = await newDevice();
  await store.transact((tx) => {
    tx.create('contact', { name: 'Amina' }, { id: 'c' });
    addVisit(tx, 'v');
    tx.put(draftTable, draftKey('assessment', 'v'), draft);
  });
  const backup = await backupOf(store);
  await store.transact((tx) => {
    tx.update('contact', 'c', { name: 'Amina Diallo' });
    tx.purge('assessment', 'v');
  });
  expect((await restoreBackup(store, backup)).result.restored).toBe(0);
  expect(names(store)).toEqual(['Amina Diallo']);
  expect([store.list('assessment'), await store.fileIds(), store.rows(draftTable).size]).toEqual([[], [], 0]);
});

test('edits on two devices meet under Conflicts', async () => {
  const [phone, laptop] = [await newDevice(), await newDevice()];
  await phone.store.transact((tx) => tx.create('contact', { name: 'Amina' }, { id: 'c' }));
  await restoreBackup(laptop.store, await backupOf(phone.store));
  await laptop.store.transact((tx) => tx.update('contact', 'c', { name: 'From the laptop' }));
  phone.clock.advance(HOUR);
  await phone.store.transact((tx) => tx.update('contact', 'c', { name: 'From the phone' }));
  await restoreBackup(laptop.store, await backupOf(phone.store));
  expect(names(laptop.store)).toEqual(['From the phone']);
  expect(conflictsOf(laptop.store).map(({ version }) => version.body.name)).toEqual(['From the laptop']);
});

test('unsent shared work reaches the team from the restored device', async () => {
  const team = localTeam();
  const [lead, lost, replacement] = await team.devices('lead', 'ana', 'ana');
  await lost.do((tx) => tx.create('contact', { name: 'Unsent' }, { shared: true }));
  await restoreBackup(replacement.store, await backupOf(lost.store));
  await syncAll(replacement, lead);
  expect(names(lead.store)).toEqual(['Unsent']);
});

test('a damaged photo costs only that photo, and is reported', async () => {
  const [old, fresh] = [await newDevice(), await newDevice()];
  await old.store.transact((tx) => ['a', 'b'].map((id) => addVisit(tx, id)));
  const bytes = await sealed(old.store, gatherBackup(old.store));
  bytes[bytes.length - 12] ^= 1;
  expect(await restoreBackup(fresh.store, await opened(bytes))).toMatchObject({ unreadable: 1 });
  expect([fresh.store.list('assessment').length, await fresh.store.fileIds()]).toEqual([2, ['photo-a']]);
});

test('restoring replaces a photo that is damaged on the device', async () => {
  const { store, storage } = await newDevice();
  await store.transact((tx) => addVisit(tx, 'v'));
  const backup = await backupOf(store);
  storage.data.get('file/photo-v')[20] ^= 1;
  await restoreBackup(store, backup);
  expect(fromUtf8(await store.readFile('photo-v'))).toBe('picture of v');
});

describe('the reminder', () => {
  test('waits three days, can be put off, and ends with a backup', async () => {
    const { store, clock } = await newDevice();
    await store.transact((tx) => [addVisit(tx, 'mine'), addVisit(tx, 'sample', { sample: true })]);
    const dueAfter = (time) => {
      clock.advance(time);
      return reminderDue(store);
    };
    expect([dueAfter(2 * DAY), dueAfter(DAY)]).toEqual([0, 1]);
    await store.transact(putOffReminder);
    expect([dueAfter(2 * DAY), dueAfter(DAY)]).toEqual([0, 1]);
    await store.transact((tx) => noteBackup(tx, clock.now()));
    expect(dueAfter(30 * DAY)).toBe(0);
  });

  test('counts shared records until the server has them', async () => {
    const ana = await localTeam().device('ana');
    await ana.do((tx) => tx.create('contact', { name: 'Amina' }, { shared: true }));
    expect(onlyHere(ana.store)).toMatchObject([{ kind: 'contact', unsent: true }]);
    await ana.sync();
    expect(onlyHere(ana.store)).toEqual([]);
  });
});

test('the open export holds JSON, a CSV for each kind, and photos', async () => {
  const { store } = await newDevice();
  await store.transact((tx) => {
    tx.create('contact', { name: '=Amina, "أمينة"', position: [-61.5, 15.25], phones: ['+1 555 0100'] });
    tx.create('contact', { name: 'Invented' }, { sample: true });
    addVisit(tx, 'v');
  });
  const files = unzipSync(await collect(writeOpenExport(store)));
  expect(Object.keys(files)).toEqual(['records.json', 'contact.csv', 'assessment.csv', 'files/photo-v']);
  expect(JSON.parse(fromUtf8(files['records.json'])).records.contact).toEqual([store.list('contact')[0]]);
  expect(Papa.parse(fromUtf8(files['contact.csv']), { header: true, skipEmptyLines: true }).data).toMatchObject([
    { name: `'=Amina, "أمينة"`, latitude: '15.25', longitude: '-61.5', phones: '["+1 555 0100"]' },
  ]);
});
