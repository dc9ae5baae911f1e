import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { atEachWrite } from '../../test/faults';
import { addVisit, carried } from '../../test/parcels';
import { localTeam, syncAll } from '../../test/team';
import { DAY, HOUR } from '../clock';
import { UserError } from '../errors';
import { KINDS } from '../records/catalog';
import { conflictsOf } from '../sync/conflicts';
import { outboxOf } from '../sync/outbox';
import { gatherBackup, restoreBackup } from './backup';
import { gatherHandover, importHandover } from './handover';
import { previewParcel } from './preview';
import { gatherTeamFile, importTeamFile } from './team-file';

const shared = true;
const teamFile = ({ store }, options = {}) => carried(store, gatherTeamFile(store, options));
const handover = ({ store }, records) => carried(store, gatherHandover(store, records));
const names = ({ store }) => store.list('contact').map(({ name }) => name);
const addContact = (device, name, options = {}) =>
  device.do((tx) => tx.create('contact', { name }, { id: name, ...options }));

describe('a team file', () => {
  test('holds shared records and their photos, and nothing private', async () => {
    const team = localTeam();
    const [ana, ben] = await team.devices('ana', 'ben');
    await ana.do((tx) => [addVisit(tx, 'open', { shared }), addVisit(tx, 'PRIVATE')]);
    const file = await teamFile(ana);
    expect(JSON.stringify(file)).not.toContain('PRIVATE');
    expect((await previewParcel(ben.store, file)).added).toEqual([{ kind: 'assessment', id: 'open' }]);
    expect(ben.store.list('assessment')).toEqual([]);
    await importTeamFile(ben.store, file);
    expect(await ben.store.fileIds()).toEqual(['photo-open']);
    expect((await teamFile(ana, { photos: false })).files).toEqual([]);
  });

  test('can hold only the changes since a date, removals included', async () => {
    const team = localTeam();
    const [ana, ben] = await team.devices('ana', 'ben');
    for (const name of ['Old', 'Withdrawn']) await addContact(ana, name, { shared });
    await syncAll(ana, ben);
    team.clock.advance(DAY);
    await addContact(ana, 'New', { shared });
    await ana.do((tx) => tx.setShared('contact', 'Withdrawn', false));
    const file = await teamFile(ana, { since: team.clock.now() });
    const { added, removed, titleFor } = await previewParcel(ben.store, file);
    expect([...added, ...removed].map(titleFor)).toEqual(['New', 'Withdrawn']);
    const { result } = await importTeamFile(ben.store, file);
    expect(result).toMatchObject({ added: [{ id: 'New' }], removed: [{ id: 'Withdrawn' }], unchanged: 0 });
    expect(names(ben)).toEqual(['New', 'Old']);
  });

  test('gives the same result twice and in any order, and a lead carries it all to the server', async () => {
    const team = localTeam();
    const [lead, laptop, ana, tablet, ben] = await team.devices('lead', 'lead', 'ana', 'ana', 'ben');
    await addContact(ana, 'Mayor', { shared });
    await syncAll(ana, tablet);
    await ana.do((tx) => tx.update('contact', 'Mayor', { name: 'Earlier' }));
    team.clock.advance(HOUR);
    await tablet.do((tx) => tx.update('contact', 'Mayor', { name: 'Later' }));
    await addContact(ben, 'Nurse', { shared });
    const files = [await teamFile(ana), await teamFile(tablet), await teamFile(ben)];
    for (const file of files) await importTeamFile(lead.store, file);
    for (const file of [...files, ...files].reverse()) await importTeamFile(laptop.store, file);
    expect(laptop.store.list('contact')).toEqual(lead.store.list('contact'));
    for (const { store } of [lead, laptop]) expect(conflictsOf(store)).toMatchObject([{ reason: 'lost' }]);

    await lead.sync();
    const newcomer = await team.device('ben');
    await syncAll(newcomer);
    expect(names(newcomer)).toEqual(['Later', 'Nurse']);
    await syncAll(ana, tablet, ben, laptop);
    for (const device of [ana, tablet, ben, laptop]) {
      expect([names(device), outboxOf(device.store).pending]).toEqual([['Later', 'Nurse'], []]);
    }
  });

  test('is refused by another team, photos and all', async () => {
    const [ana, stranger] = [await localTeam().device('ana'), await localTeam(undefined, 'other').device('ben')];
    await ana.do((tx) => addVisit(tx, 'v', { shared }));
    await expect(importTeamFile(stranger.store, await teamFile(ana))).rejects.toThrow('another team');
    expect(await stranger.store.fileIds()).toEqual([]);
  });
});

describe('a handover file', () => {
  test('gives the chosen records to someone with no team, private and theirs', async () => {
    const [ana, next] = await localTeam().devices('ana', undefined);
    await addContact(ana, 'UNCHOSEN', { shared });
    await ana.do((tx) => {
      addVisit(tx, 'v');
      tx.create('task', { title: 'Fix the pump', rank: 'a0', assigneeId: 'ana' }, { id: 't', shared });
    });
    const file = await handover(ana, [...ana.store.list('task'), ...ana.store.list('assessment')]);
    expect(JSON.stringify(file)).not.toMatch(/UNCHOSEN|"ana"/);
    expect((await previewParcel(next.store, file)).added).toHaveLength(2);
    expect(next.store.list('task')).toEqual([]);
    await importHandover(next.store, file);
    const ownerId = next.store.identity.userId;
    expect(next.store.list('task')).toMatchObject([{ id: 't', ownerId, shared: false, assigneeId: null }]);
    expect(await next.store.fileIds()).toEqual(['photo-v']);
    expect((await importHandover(next.store, file)).result).toMatchObject({ added: [], updated: [], unchanged: 2 });
  });

  test('updates an earlier handover, and leaves alone what the importer’s team shares', async () => {
    const [ana, ben, next] = await localTeam().devices('ana', 'ben', undefined);
    await addContact(ana, 'Mayor', { shared });
    await syncAll(ana, ben);
    await importHandover(next.store, await handover(ana, ana.store.list('contact')));
    await ana.do((tx) => tx.update('contact', 'Mayor', { name: 'New mayor' }));
    const file = await handover(ana, ana.store.list('contact'));
    for (const { store } of [next, ben]) await importHandover(store, file);
    expect([names(next), names(ben), conflictsOf(next.store)]).toEqual([['New mayor'], ['Mayor'], []]);
  });
});

const PURPOSES = {
  restore: [({ store }) => carried(store, gatherBackup(store)), restoreBackup],
  'team file': [teamFile, importTeamFile],
  handover: [(from) => handover(from, from.store.list('assessment')), importHandover],
};

describe.each(Object.entries(PURPOSES))('%s', (_, [make, take]) => {
  test('a failure while photos are copied leaves none of them behind', async () => {
    const team = localTeam();
    const from = await team.device('ana');
    const bytes = new Uint8Array(5e6);
    await from.do((tx) => ['a', 'b', 'c'].map((id) => addVisit(tx, id, { shared, bytes })));
    const file = await make(from);
    await atEachWrite(['fail'], async (fault) => {
      const { store, storage } = await team.device('ana');
      const { write } = storage;
      storage.write = async (batch) => fault.beforeWrite() ?? write(batch);
      const total = (await fault.during(() => take(store, file))) ? 0 : 3;
      expect([store.list('assessment').length, (await store.fileIds()).length]).toEqual([total, total]);
    });
  });

  test('any change to its contents gives a result or a UserError, and leaves the store readable', async () => {
    const team = localTeam();
    const from = await team.device('ana');
    await from.do((tx) => [addVisit(tx, 'a', { shared }), addVisit(tx, 'b')]);
    const file = await make(from);
    const places = (of) =>
      Object.entries(of).flatMap(([key, each]) => [
        [of, key],
        ...(each && typeof each === 'object' ? places(each) : []),
      ]);
    const junk = fc.oneof(fc.integer({ min: -1, max: 9 }), fc.jsonValue({ maxDepth: 1 }), fc.constant('__proto__'));
    const property = fc.asyncProperty(fc.nat(), junk, async (at, value) => {
      const body = structuredClone(file.body);
      const [parent, key] = places(body)[at % places(body).length];
      parent[key] = value;
      const to = await team.device('ana');
      await take(to.store, { ...file, body }).catch((error) => expect(error).toBeInstanceOf(UserError));
      await to.restart();
      for (const kind of KINDS) to.store.list(kind);
      expect(to.store.damaged).toBe(0);
    });
    await fc.assert(property, { seed: 8, numRuns: 400 });
  });
});
