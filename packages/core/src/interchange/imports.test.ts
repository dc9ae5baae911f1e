import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { runAtOnce } from '../steps';
import { pastImports, runImport, undoImport } from './imports';
import { exportItems, LAYERS } from './layers';
import { planImport } from './plan';
import { readSource } from './read';
import { WRITERS } from './write';

async function bring(store, file, kind, watch) {
  const source = await readSource(typeof file === 'string' ? new TextEncoder().encode(file) : file);
  const plan = runAtOnce(planImport(store, source, kind));
  const records = plan.flatMap((each) => each.record ?? []);
  const id = await runImport(store, { file: 'file', kind, records, shared: false }, watch);
  return { id, reasons: plan.map((each) => each.reason ?? null) };
}
const exported = (store, format, personal) =>
  runAtOnce(WRITERS[format](runAtOnce(exportItems(store, LAYERS, personal)), 'T', 0));
const PEOPLE = 'Name,Phone,lat,lon\nAli Kel,5550101,1,2\nAli Kel,5550102,1,2\nAli Kel,5550101,1,2';
const HAVE = 'You already have it.';

test('a second import adds nothing, even after an edit, and namesakes stay apart', async () => {
  const { store } = await newDevice();
  expect((await bring(store, PEOPLE, 'contact')).reasons).toEqual([null, null, 'It repeats Row 2.']);
  await store.transact((tx) => tx.update('contact', store.list('contact')[0].id, { name: 'Aly', phones: [] }));
  expect((await bring(store, PEOPLE, 'contact')).reasons).toEqual([HAVE, HAVE, HAVE]);
});

test('names in another script are not taken for each other', async () => {
  const { store } = await newDevice();
  const names = ['李明', '晎昏'].flatMap((name) => ['', 'a', 'ab', 'abc'].map((start) => start + name));
  expect((await bring(store, `Name\n${names.join('\n')}`, 'contact')).reasons).toEqual(names.map(() => null));
});

test.each(Object.keys(WRITERS))('the app’s own %s export adds nothing', async (format) => {
  const { store } = await newDevice();
  const coords = [
    [0, 0],
    [0, 1],
    [1, 1],
  ];
  await store.transact((tx) => tx.create('overlay', { shape: 'polygon', label: 'Camp', coords, notes: 'Wet' }));
  expect((await bring(store, exported(store, format, false), 'overlay')).reasons).toEqual([HAVE]);
});

test('undo works after a restart, and leaves edited and linked records in the trash', async () => {
  const device = await newDevice();
  const { id } = await bring(device.store, 'Name\nA\nB\nC', 'contact');
  const [a, b] = device.store.list('contact');
  device.clock.advance(1000);
  await device.store.transact((tx) => {
    tx.update('contact', a.id, { notes: 'Met' });
    tx.create('site', { name: 'Well', contactIds: [b.id] });
  });
  const store = await device.reopen();
  expect(await undoImport(store, id)).toEqual({ removed: 1, trashed: 2, kept: 0 });
  expect([store.list('contact'), store.trash('contact').map((c) => c.name), pastImports(store)]).toEqual([
    [],
    ['A', 'B'],
    [],
  ]);
});

test('a cancelled import leaves nothing', async () => {
  const { store } = await newDevice();
  const stop = new AbortController();
  const watch = { signal: stop.signal, onProgress: () => store.list('contact').length > 0 && stop.abort() };
  const names = Array.from({ length: 1200 }, (_, n) => `Person ${n}`);
  await expect(bring(store, `Name\n${names.join('\n')}`, 'contact', watch)).rejects.toThrow('Cancelled');
  expect([store.list('contact'), store.trash('contact'), pastImports(store)]).toEqual([[], [], []]);
});

test('sites take their type from people’s own words', async () => {
  const { store } = await newDevice();
  await bring(store, 'Site,Type\nA,Borehole\nB,health post\nC,Écoles\nD,Mosque\nEast bridge,', 'site');
  expect(store.list('site').map((site) => site.type)).toEqual(['water', 'clinic', 'school', 'general', 'route']);
  expect(store.list('site')[3].notes).toBe('Type: Mosque');
});

test.each(Object.keys(WRITERS))('%s leaves out names and notes unless they are included', async (format) => {
  const { store } = await newDevice();
  const position = [1, 2];
  await store.transact((tx) => {
    tx.create('contact', { name: 'Nadia Secret', role: 'Secret', notes: 'Secret', position });
    tx.create('engagement', { startAt: '2027-01-06T08:00:00Z', objectives: 'Secret', doNotPromise: 'Fuel', position });
    tx.create('finding', { text: 'Secret', pmesii: 'social', asOf: '2027-01-06', position });
    tx.create('site', { name: 'East pump', notes: 'Secret', position });
    tx.create('contact', { name: 'Sheikh Idris al-Vanu' });
    tx.create('contact', { name: 'East Water Board', organisation: 'East Water Board' });
    tx.trash('contact', tx.create('contact', { name: 'Zoë Kel' }));
    for (const label of ['House of NADIA SECRET', 'Nadia’s well', 'Vanus farm', 'Zoe home', 'Al Noor school'])
      tx.create('overlay', { shape: 'point', label, coords: [position] });
  });
  await bring(store, 'BEGIN:VCARD\nFN:Omar Secret\nGEO:2;1\nEND:VCARD', 'overlay');
  const [guarded, full] = [false, true].map((personal) => new TextDecoder().decode(exported(store, format, personal)));
  expect(guarded).toContain('East pump');
  expect(guarded).toContain('Al Noor school');
  expect(guarded).not.toMatch(/secret|nadia|vanu|zoe/i);
  expect(full).toContain('Nadia Secret');
  expect(full).not.toContain('Fuel');
});
