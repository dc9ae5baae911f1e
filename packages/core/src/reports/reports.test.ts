import { expect, test } from 'vitest';
import { newDevice } from '../../test/device';
import { modelOf } from '../documents/build';
import { markFinal } from '../documents/final';
import { countPrivateSources } from '../documents/quoting';
import { withStatus } from '../promises/actions';
import { loadSample } from '../sample/load';
import { keepPhoto } from '../sites/photos';
import { saveTask, setTaskStatus } from '../tasks/actions';
import { saveReport, teamRecords, transferRecords } from './actions';
import { continuityBook, crosswalk, runningEstimate } from './picture';
import { sitrep } from './sitrep';
import { assessmentReport, engagementReport } from './visits';
import { scopeOf } from './writing';

async function sample() {
  const { store } = await newDevice();
  await store.transact(loadSample);
  return { store, scope: scopeOf(store, true) };
}

const section = (report, heading) => report.sections.find((each) => each.heading?.includes(heading)).body;

test('a SITREP holds its period only, what comes next, and what is going wrong', async () => {
  const { scope } = await sample();
  const report = sitrep(scope, { from: '2027-01-05', to: '2027-01-06' });
  expect(section(report, 'Done')).toMatch(/with Tomas Berin at EAST PUMP STATION \(41LPL\d{10}\)/);
  expect(section(report, 'Done')).not.toContain('Samira Kel');
  expect(section(report, 'Planned')).toContain('Agree on fuel');
  expect(section(report, 'Findings').split('\n')).toHaveLength(3);
  expect(section(report, 'Issues')).toMatch(
    /Overdue promise: Engineer survey.*Blocked task: Order a replacement motor.*out of service/s,
  );
});

test('a SITREP dates tasks and promises by when they were done, made or kept, whatever is edited later', async () => {
  const { store, clock } = await newDevice();
  const onDay = (day, change) => {
    clock.wall = new Date(2027, 0, day, 12).getTime();
    return store.transact(change);
  };
  const move = (status, day) => (tx) => tx.update('promise', 'p', withStatus(tx.get('promise', 'p'), status, day));
  await onDay(6, (tx) => {
    tx.create('task', { title: 'Fix the pump', rank: 'a0' }, { id: 't' });
    tx.create('promise', { text: 'Bring diesel', side: 'ours', madeOn: '2027-01-06' }, { id: 'p' });
  });
  await onDay(7, move('promised', '2027-01-07'));
  await onDay(8, (tx) => setTaskStatus(tx, 't', 'done'));
  await onDay(9, move('kept', '2027-01-09'));
  await onDay(10, (tx) => {
    saveTask(tx, { ...tx.get('task', 't'), description: 'A later note' }, { id: 't', shared: false });
    tx.update('promise', 'p', { notes: 'A later note' });
  });
  const daysWith = (heading, text) =>
    ['07', '08', '09', '10'].filter((day) =>
      section(sitrep(scopeOf(store, false), { from: `2027-01-${day}`, to: `2027-01-${day}` }), heading).includes(text),
    );
  expect(daysWith('Done', 'Fix the pump (Done 8 Jan 2027)')).toEqual(['08']);
  expect(daysWith('Promises', 'Bring diesel')).toEqual(['07', '09']);
});

test('no report shows a request as a promise', async () => {
  const { store, scope } = await sample();
  const reports = [
    sitrep(scope, { from: '2026-12-22', to: '2027-01-06' }),
    continuityBook(scope),
    engagementReport(store, store.get('engagement', 'sample-first-call')),
  ];
  for (const { sections } of reports) {
    expect(sections.filter(({ body }) => body.includes('A tanker of diesel')).map(({ heading }) => heading)).toEqual([
      expect.stringContaining('Requests, not promised'),
    ]);
  }
});

test('a real report draws on no sample record', async () => {
  const { store } = await sample();
  await store.transact((tx) =>
    tx.create('finding', { text: 'Wells | pumps\nare dry', ascope: 'areas', asOf: '2027-01-06' }),
  );
  for (const build of [crosswalk, runningEstimate, continuityBook]) {
    const { sections } = build(scopeOf(store, false));
    expect(sections.flatMap(({ sources = [] }) => sources).filter((record) => record.sample)).toEqual([]);
    expect(sections.map(({ body }) => body).join()).toContain('Wells / pumps are dry');
  }
});

test('a final report keeps its text and photos when the assessment is changed and purged', async () => {
  const { store } = await sample();
  const visitId = 'sample-visit-eastPump-1';
  const photos = [{ id: await keepPhoto(store, Uint8Array.of(7)), width: 4, height: 3, caption: 'The motor' }];
  await store.transact((tx) => tx.update('assessment', visitId, { photos }));
  const id = await saveReport(store, assessmentReport(store, store.get('assessment', visitId)), photos);
  await store.transact((tx) => markFinal(tx, id));
  const sent = modelOf(store, store.get('document', id));
  await store.transact((tx) => tx.purge('assessment', visitId));
  expect(modelOf(store, store.get('document', id))).toEqual(sent);
  expect(sent.parts[0].blocks.find(({ type }) => type === 'table').rows).toContainEqual([
    'Water supplied a day',
    '0 litres',
    '40,000 litres',
  ]);
  expect(await store.readFile(store.get('document', id).photos[0].id)).toEqual(Uint8Array.of(7));
});

test('only a lead transfers records, and private ones stay', async () => {
  const { store } = await newDevice();
  const me = store.identity.userId;
  await store.transact((tx) =>
    [true, true, false].map((shared) => tx.create('contact', { name: 'Someone' }, { shared })),
  );
  const transfer = () => store.transact((tx) => transferRecords(tx, teamRecords(store), 'successor'));
  await expect(transfer()).rejects.toThrow('may not');
  await store.transact((tx) => tx.setIdentity({ role: 'lead' }));
  await transfer();
  expect(
    store
      .list('contact')
      .map(({ ownerId }) => ownerId)
      .sort(),
  ).toEqual([me, 'successor', 'successor'].sort());
});

async function sharedWorkWithPrivateNames() {
  const { store } = await newDevice();
  const at = '2027-01-04T12:00:00Z';
  await store.transact((tx) => {
    for (const id of ['met', 'owed', 'there']) tx.create('contact', { name: `Secret ${id}` }, { id });
    tx.create('site', { name: 'Secret well' }, { id: 'well' });
    tx.create('mission', { supportedUnit: 'Unit' }, { id: 'mission', shared: true });
    tx.create('objective', { text: 'Secret aim', missionId: 'mission', order: 0 }, { id: 'aim' });
    const meeting = { startAt: at, status: 'conducted', contactIds: ['met'], objectiveIds: ['aim'] };
    tx.create('engagement', meeting, { id: 'meeting', shared: true });
    const pledge = { text: 'Fuel', side: 'ours', status: 'promised', contactId: 'owed', engagementId: 'meeting' };
    tx.create('promise', { ...pledge, madeOn: '2027-01-04' }, { shared: true });
    const visit = { siteId: 'well', template: 'general', visitedAt: at, contactIds: ['there'] };
    tx.create('assessment', visit, { id: 'visit', shared: true });
  });
  return store;
}

test.each([
  ['SITREP', (store) => sitrep(scopeOf(store, false), { from: '2027-01-04', to: '2027-01-04' }), 3],
  ['engagement report', (store) => engagementReport(store, store.get('engagement', 'meeting')), 3],
  ['assessment report', (store) => assessmentReport(store, store.get('assessment', 'visit')), 2],
  ['continuity book', (store) => continuityBook(scopeOf(store, false)), 5],
])('each private record that the %s names counts before sharing, even once deleted', async (_, write, named) => {
  const store = await sharedWorkWithPrivateNames();
  const id = await saveReport(store, write(store));
  const report = store.get('document', id);
  const names = JSON.stringify(report.sections)
    .toLowerCase()
    .match(/secret \w+/g);
  expect([new Set(names).size, countPrivateSources(store, [report])]).toEqual([named, named]);
  await store.transact((tx) => {
    tx.trash('contact', 'met');
    tx.purge('contact', 'there');
  });
  expect(countPrivateSources(store, [report])).toBe(named);
});

test('a SITREP’s issues leave out a site that a later visit found working', async () => {
  const store = await sharedWorkWithPrivateNames();
  await store.transact((tx) => {
    for (const [day, condition] of [
      [5, 'red'],
      [6, 'green'],
    ]) {
      tx.create('assessment', {
        siteId: 'well',
        template: 'general',
        visitedAt: `2027-01-0${day}T12:00:00Z`,
        condition,
      });
    }
  });
  const issuesTo = (to) => section(sitrep(scopeOf(store, false), { from: '2027-01-04', to }), 'Issues');
  expect([issuesTo('2027-01-05'), issuesTo('2027-01-06')]).toEqual([expect.stringContaining('failing'), '']);
});

test('the gaps own up to a finding that has no ASCOPE category', async () => {
  const { store } = await newDevice();
  await store.transact((tx) => tx.create('finding', { text: 'Fuel is dear', pmesii: 'economic', asOf: '2027-01-06' }));
  const { body } = continuityBook(scopeOf(store, false)).sections.find(({ heading }) => /gaps/i.test(heading));
  expect(body.match(/.*apart from.*/g)).toEqual([expect.stringMatching(/^- Economic: .*1 finding with no category/)]);
});
