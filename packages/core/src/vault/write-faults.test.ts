import { expect, test } from 'vitest';
import { newDevice, PIN } from '../../test/device';
import { atEachWrite } from '../../test/faults';
import { addVisit, carried } from '../../test/parcels';
import { faultyPorts, launch, NEW_PIN, sweep } from '../../test/sweep';
import { localTeam } from '../../test/team';
import { gatherBackup, restoreBackup } from '../backup/backup';
import { gatherHandover, importHandover } from '../backup/handover';
import { gatherTeamFile, importTeamFile } from '../backup/team-file';
import { installTable } from '../fitness/actions';
import { OFFICIAL_TABLES } from '../fitness/official';
import { pastImports, runImport, undoImport } from '../interchange/imports';
import { Shelf } from '../library/shelf';
import { keepPhoto } from '../sites/photos';
import { draftKey, draftTable } from '../store/drafts';
import { mergeCards } from '../study/decks';
import { exchange } from '../sync/exchange';
import { fetchFile, Uploader } from '../sync/files';
import { follow } from '../sync/membership';
import { BUDGET } from '../sync/protocol';
import { utf8 } from './sealing';

const save = (change) => (device) => device.do(change);
const draftOf = (values) => ({ values, opened: {}, savedAt: 1, label: 'Draft', screen: { name: 'editor' } });

const someWork = save((tx) => {
  tx.create('contact', { name: 'Amina' }, { id: 'amina' });
  addVisit(tx, 'mine');
});

/** Makes the device Ana's, in a team where Ben has shared a visit with its photo. */
async function inTeam(device) {
  const team = localTeam();
  const ben = await team.device('ben');
  await ben.do((tx) => addVisit(tx, 'bens', { shared: true }));
  await ben.sync();
  const uploader = new Uploader(ben.store, ben.remote);
  while (uploader.next()) await uploader.sendPiece(uploader.next(), 1000);
  await device.do((tx) => follow(tx, { userId: 'ana', team: { id: 'team', role: 'member' } }));
  return { ben, remote: team.server.storeFor('ana') };
}

async function otherDevice() {
  let ids = 0;
  const { store } = await newDevice({ newId: () => `other-${++ids}` });
  await store.transact((tx) => {
    for (const id of ['first', 'second']) addVisit(tx, id);
    tx.put(draftTable, draftKey('contact'), draftOf({ name: 'Tom' }));
  });
  return store;
}

const enrol = ({ vault }) => vault.enableBiometric(PIN);

const CASES = {
  'set-up': {
    fresh: true,
    steps: [({ vault }) => vault.create({ pin: PIN }), ({ ports }) => launch(ports)],
  },
  'unlocking, by PIN and by biometric': {
    prepare: enrol,
    steps: [({ vault }) => vault.unlock({ pin: PIN }), ({ vault }) => vault.unlockWithBiometric()],
  },
  'saves and drafts': {
    prepare: someWork,
    steps: [
      save((tx) => tx.put(draftTable, draftKey('contact'), draftOf({ name: 'Tom' }))),
      save((tx) => [tx.remove(draftTable, draftKey('contact')), tx.create('contact', { name: 'Tomas' })]),
      save((tx) => ['A', 'B', 'C'].map((name) => tx.create('contact', { name, notes: 'a page '.repeat(5000) }))),
      save((tx) => tx.update('contact', 'amina', { name: 'Amina Diallo' })),
      save((tx) => tx.trash('assessment', 'mine')),
      save((tx) => tx.purge('assessment', 'mine')),
    ],
  },
  photos: {
    prepare: someWork,
    steps: [
      async ({ store }) => {
        const photos = [{ id: await keepPhoto(store, utf8('picture')), width: 4, height: 3 }];
        await store.transact((tx) => tx.update('assessment', 'mine', { photos }));
      },
    ],
  },
  sync: {
    prepare: inTeam,
    steps: [
      save((tx) => addVisit(tx, 'anas', { shared: true })),
      ({ store }, { remote }) => exchange(store, remote, BUDGET.first),
      async ({ store }, { remote }) => {
        const uploader = new Uploader(store, remote);
        while (uploader.next()) await uploader.sendPiece(uploader.next(), 10);
      },
      ({ store }, { remote }) => fetchFile(store, remote, { kind: 'assessment', id: 'bens', file: 'photo-bens' }),
      save((tx) => tx.setShared('assessment', 'anas', false)),
      ({ store }, { remote }) => exchange(store, remote, BUDGET.first),
      save((tx) => follow(tx, { userId: 'ana', team: null })),
    ],
  },
  'a PIN change': {
    prepare: (device) => someWork(device).then(() => enrol(device)),
    steps: [({ vault }) => vault.changePin(PIN, NEW_PIN)],
  },
  'turning biometrics on and off': { prepare: someWork, steps: [enrol, ({ vault }) => vault.disableBiometric()] },
  'a restore': {
    async prepare(device) {
      await someWork(device);
      const other = await otherDevice();
      return carried(other, gatherBackup(other));
    },
    steps: [({ store }, backup) => restoreBackup(store, backup)],
  },
  'a team file': {
    async prepare(device) {
      const { ben } = await inTeam(device);
      return carried(ben.store, gatherTeamFile(ben.store));
    },
    steps: [({ store }, file) => importTeamFile(store, file)],
  },
  'a handover file': {
    async prepare() {
      const other = await otherDevice();
      return carried(other, gatherHandover(other, other.list('assessment')));
    },
    steps: [({ store }, file) => importHandover(store, file)],
  },
  'cards, a scoring table and a publication': {
    steps: [
      save((tx) => mergeCards(tx, tx.create('deck', { title: 'Terms' }), [{ q: 'CMOC', a: 'A centre' }])),
      save((tx) => installTable(tx, OFFICIAL_TABLES.acft)),
      ({ store }) => {
        const bytes = utf8('# Unit SOP\n\n## Wells\n\n1-1. A flooded well is chlorinated overnight.');
        return new Shelf(store).add({ name: 'SOP.md', size: bytes.length, read: async () => bytes }, undefined);
      },
    ],
  },
  'a wipe': {
    async prepare(device) {
      await someWork(device);
      await enrol(device);
      device.ports.looseFiles.add('map pack');
    },
    steps: [{ run: ({ vault }) => vault.wipe(), finishesAtLaunch: true }],
  },
};

test.each(Object.entries(CASES))('%s: a failure or kill at any write loses and tears nothing', (_, of) => sweep(of));

test('an import stopped at any write is undone, or listed so that it can be', () =>
  atEachWrite(['fail', 'kill'], async (fault) => {
    const ports = faultyPorts(fault);
    const { store } = await newDevice(ports);
    const records = Array.from({ length: 1100 }, (_, n) => ({ values: { name: `N${n}` }, fingerprint: `${n}` }));
    const failure = await fault.during(() => runImport(store, { file: 'a', kind: 'contact', records, shared: false }));
    const restarted = (await launch(ports)).store;
    const listed = pastImports(restarted);
    const total = restarted.list('contact').length;
    expect(total).toBe(listed[0]?.total ?? 0);
    if (fault.kind !== 'kill') expect(total).toBe(failure ? 0 : records.length);
    for (const { id } of listed) await undoImport(restarted, id);
    expect(restarted.list('contact')).toEqual([]);
  }));
