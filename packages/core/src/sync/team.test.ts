import { describe, expect, test } from 'vitest';
import { importHeads, localTeam, syncAll } from '../../test/team';
import { DAY, HOUR } from '../clock';
import { runAtOnce } from '../steps';
import { saveRecord } from '../store/actions';
import { draftKey, draftTable } from '../store/drafts';
import { Transaction } from '../store/transaction';
import { exportBackup, restoreHeads } from './backup-heads';
import { exportHeads, planImport, teamChanges } from './carry';
import {
  conflictsOf,
  copyConflict,
  differences,
  expireConflicts,
  markConflictsSeen,
  restoreConflict,
} from './conflicts';
import { follow } from './membership';
import { discardUnconfirmed, outboxOf, standingOf } from './outbox';
import { markReviewed, needsReview } from './review';

const amina = { kind: 'contact', id: 'amina' };
const shown = (device) => device.store.find(amina);
const edit = (device, changes) => device.do((tx) => tx.update('contact', 'amina', changes));
const listed = (device) => conflictsOf(device.store).map(({ reason, version }) => [reason, version.body.role]);

/** Ana has shared a contact, and everyone has it. */
async function setUp() {
  const team = localTeam();
  const [lead, ana, ben] = await team.devices('lead', 'ana', 'ben');
  await ana.do((tx) => tx.create('contact', { name: 'Amina' }, { id: 'amina', shared: true }));
  const sync = () => syncAll(ana, lead, ben);
  await sync();
  return { ...team, lead, ana, ben, sync };
}

describe('conflicts', () => {
  test.each([[true], [false]])(
    'the later edit wins and the earlier is restorable (later first: %s)',
    async (laterFirst) => {
      const { clock, lead, ana, sync } = await setUp();
      await edit(ana, { role: 'Earlier' });
      clock.advance(HOUR);
      await edit(lead, { role: 'Later' });
      await syncAll(...(laterFirst ? [lead, ana] : [ana, lead]));
      for (const device of [lead, ana])
        expect([shown(device).role, listed(device)]).toEqual(['Later', [['lost', 'Earlier']]]);
      const [conflict] = conflictsOf(ana.store);
      expect(differences(ana.store, conflict)).toEqual([{ field: 'role', kept: 'Earlier', current: 'Later' }]);
      await ana.do((tx) => restoreConflict(tx, conflict.key));
      await sync();
      expect([shown(lead).role, listed(ana)]).toEqual(['Earlier', []]);

      const expireAfter = async (days) => {
        clock.advance(days * DAY);
        await lead.do(expireConflicts);
        return listed(lead).length;
      };
      expect(await expireAfter(20)).toBe(1);
      await lead.do(markConflictsSeen);
      expect([await expireAfter(6), await expireAfter(1)]).toEqual([1, 0]);
    },
  );

  test.each([HOUR, DAY, 365 * DAY])('an edit beats one that it saw from a clock %d ms fast', async (skew) => {
    const { lead, ana, sync } = await setUp();
    ana.skew = skew;
    await edit(ana, { role: 'From the future' });
    await sync();
    expect(ana.store.identity.clockOffset).toBe(-skew);
    await edit(lead, { role: 'Correction' });
    await sync();
    expect([shown(ana).role, listed(ana)]).toEqual(['Correction', []]);
  });

  test('two sections of one annex, written at once, both stand', async () => {
    const { lead, ana, sync } = await setUp();
    const id = await ana.do((tx) => tx.create('document', { form: 'annexK', title: 'Annex K' }, { shared: true }));
    await sync();
    for (const each of [lead, ana])
      await each.do((tx) => tx.update('document', id, { sections: { [each.userId]: { body: each.userId } } }));
    await sync();
    expect(ana.store.get('document', id).sections).toMatchObject({ lead: { body: 'lead' }, ana: { body: 'ana' } });
    expect([...listed(lead), ...listed(ana)]).toEqual([]);
  });

  test('a rejected edit is undone, and its text can be kept as a private copy', async () => {
    const { lead, ana } = await setUp();
    await lead.do((tx) => tx.setOwner('contact', 'amina', 'ben'));
    await lead.sync();
    await edit(ana, { role: 'Too late' });
    expect(await ana.sync()).toEqual([amina]);
    expect([shown(ana).role, listed(ana)]).toEqual(['', [['rejected', 'Too late']]]);
    const copy = await copyConflict(ana.store, conflictsOf(ana.store)[0]);
    expect(ana.store.find(copy)).toMatchObject({ role: 'Too late', shared: false, ownerId: 'ana' });
  });
});

describe('removal', () => {
  test('an unshared record stays with its owner, and a teammate keeps only their own words', async () => {
    const { lead, ana, ben, sync } = await setUp();
    await edit(lead, { role: 'Unsent' });
    const draft = {
      values: { name: 'Amina', role: 'Typing' },
      opened: { name: 'Amina', role: '' },
      savedAt: 0,
      label: '',
      screen: { name: '' },
    };
    await lead.do((tx) => tx.put(draftTable, draftKey('contact', 'amina'), draft));
    await ana.do((tx) => tx.setShared('contact', 'amina', false));
    await edit(ana, { notes: 'Private' });
    await sync();
    expect([shown(ana).shared, shown(lead), shown(ben)]).toEqual([false, undefined, undefined]);
    expect(listed(lead).sort()).toEqual([
      ['removed', 'Typing'],
      ['removed', 'Unsent'],
    ]);
    expect(Buffer.concat([...ben.storage.data.values()]).toString()).not.toContain('Amina');
    expect(JSON.stringify(ana.requests)).not.toContain('Private');
    await ana.do((tx) => tx.setShared('contact', 'amina', true));
    await sync();
    expect(shown(ben).notes).toBe('Private');
  });

  test('an editor left open does not share again what another device made private', async () => {
    const { device, ana, ben, sync } = await setUp();
    const opened = { id: 'amina', base: ana.store.baseOf('contact', 'amina'), shared: true };
    const laptop = await device('ana');
    await laptop.sync();
    await laptop.do((tx) => tx.setShared('contact', 'amina', false));
    await syncAll(laptop, ana);
    await ana.do((tx) => saveRecord(tx, 'contact', { name: 'Amina', role: 'Teacher', shared: true }, opened));
    await sync();
    expect([shown(ana).role, shown(ben)]).toEqual(['Teacher', undefined]);
  });

  test('a delete made offline survives a restart, a phone away for 45 days and a restored server', async () => {
    const { server, clock, device, lead, ana } = await setUp();
    const backup = structuredClone(server.data);
    await ana.do((tx) => tx.trash('contact', 'amina'));
    await ana.restart();
    await ana.sync();
    clock.advance(45 * DAY);
    await server.purgeTrash();
    await edit(lead, { role: 'Written while away' });
    await syncAll(lead, ana);
    server.data = backup;
    const fresh = await device('ben');
    await syncAll(ana, fresh);
    expect([lead, ana, fresh].map(shown)).toEqual([undefined, undefined, undefined]);
    expect(listed(lead)).toEqual([['removed', 'Written while away']]);
  });
});

describe('files', () => {
  test('a lead carries a member’s work; a member holds it unconfirmed and can discard it', async () => {
    const { roster, lead, ana, ben } = await setUp();
    await edit(ana, { role: 'By hand' });
    const file = exportHeads(ana.store);
    expect(
      runAtOnce(planImport(new Transaction(ben.store), teamChanges(ben.store, file), roster())).summary,
    ).toMatchObject({
      updated: [amina],
      unconfirmed: [amina],
      refused: [],
    });
    for (const each of [lead, ben]) await each.do((tx) => importHeads(tx, file, roster()));
    await ben.sync();
    expect([lead, ben].map(({ store }) => standingOf(store, amina))).toEqual(['pending', 'unconfirmed']);
    await ben.do((tx) => discardUnconfirmed(tx, amina));
    expect(shown(ben).role).toBe('');
    await syncAll(lead, ben, ana);
    expect([shown(ben).role, outboxOf(ana.store).pending, listed(ana)]).toEqual(['By hand', [], []]);
  });

  test('another team’s file, a cut-off one and an edit without the right change nothing', async () => {
    const { server, roster, lead, ana } = await setUp();
    await edit(lead, { role: 'No longer a lead' });
    const file = exportHeads(lead.store);
    server.roles.set('lead', 'member');
    const before = new Map(ana.storage.data);
    const attempt = (spoilt) => ana.do((tx) => importHeads(tx, spoilt, roster()));
    await expect(attempt({ ...file, teamId: 'other' })).rejects.toThrow('another team');
    await expect(attempt({ ...file, records: { ...file.records, columns: [] } })).rejects.toThrow('damaged');
    expect((await attempt(file)).refused).toEqual([amina]);
    expect(ana.storage.data).toEqual(before);
  });

  test('a backup restores private and unsent work to a new device, and brings back nothing erased', async () => {
    const { device, ana, ben } = await setUp();
    await edit(ana, { role: 'Unsent' });
    const [kept, erased] = await ana.do((tx) => ['Kept', 'Erased'].map((name) => tx.create('contact', { name })));
    const backup = exportBackup(ana.store);
    await ana.do((tx) => tx.purge('contact', erased));
    await ana.do((tx) => tx.update('contact', kept, { role: 'Newer' }));
    expect(await ana.do((tx) => runAtOnce(restoreHeads(tx, backup)))).toEqual({ restored: 0, skipped: 0 });
    expect([ana.store.get('contact', erased), ana.store.get('contact', kept).role]).toEqual([undefined, 'Newer']);

    const fresh = await device();
    expect(await fresh.do((tx) => runAtOnce(restoreHeads(tx, backup)))).toEqual({ restored: 3, skipped: 0 });
    fresh.remote = ana.remote;
    await syncAll(fresh, ben);
    expect(ben.store.list('contact')).toMatchObject([{ role: 'Unsent' }]);
  });
});

test('signing in keeps local records and shares none; leaving keeps only one’s own', async () => {
  const { device, lead, ana } = await setUp();
  const local = await device();
  await local.do((tx) =>
    tx.create('task', { title: 'Mine', rank: 'a0', assigneeId: tx.identity.userId }, { shared: true }),
  );
  await local.do((tx) => follow(tx, { userId: 'ben', team: { id: 'team', role: 'member' } }));
  expect(local.store.list('task')).toMatchObject([{ shared: false, ownerId: 'ben', assigneeId: 'ben' }]);
  expect(outboxOf(local.store).pending).toEqual([]);

  await edit(lead, { role: 'Unsent' });
  for (const each of [lead, ana])
    await each.do((tx) => follow(tx, { userId: each.userId, team: { id: 'next', role: 'member' } }));
  expect([shown(ana).shared, shown(lead), listed(lead)]).toEqual([false, undefined, [['removed', 'Unsent']]]);
  expect([lead, ana].flatMap(({ store }) => outboxOf(store).pending)).toEqual([]);
});

test('an author sees the lead’s review, and an edit that it missed puts the engagement back on the list', async () => {
  const { clock, lead, ana, sync } = await setUp();
  const id = await ana.do((tx) => tx.create('engagement', { startAt: '2027-01-06T08:00:00.000Z' }, { shared: true }));
  await sync();
  const waits = () => needsReview(lead.store, lead.store.get('engagement', id));
  await ana.do((tx) => tx.update('engagement', id, { notes: 'Added offline' }));
  clock.advance(HOUR);
  expect(waits()).toBe(true);
  await lead.do((tx) => markReviewed(tx, id, 'Good'));
  expect(waits()).toBe(false);
  await sync();
  expect([ana.store.get('engagement', id).review.comment, waits()]).toEqual(['Good', true]);
  await expect(ana.do((tx) => markReviewed(tx, id, 'Mine'))).rejects.toThrow('may not');
});
