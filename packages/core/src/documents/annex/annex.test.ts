import { expect, test } from 'vitest';
import { newDevice } from '../../../test/device';
import { loadSample } from '../../sample/load';
import { conflictTable } from '../../sync/tables';
import { taskFromText } from '../../tasks/actions';
import { appendToAnnex, createAnnex } from '../actions';
import { modelOf } from '../build';
import { acceptSources, baseFor, saveDetails, saveParagraph } from '../editing';
import { markFinal } from '../final';
import { plainText } from '../plain-text';
import { checkAnnex } from './check';
import { allMaterial, applyFills, candidatesFor, composeFills, rewritable } from './fill';

async function desk(id = 'sample-annex') {
  const device = await newDevice();
  const { store } = device;
  await store.transact(loadSample);
  if (!store.get('document', id)) await store.transact((tx) => createAnnex(tx, undefined, { id }));
  const annex = () => store.get('document', id);
  function fill(whenTyped, allows = () => true) {
    const records = allMaterial(store);
    const fills = composeFills(
      candidatesFor(annex(), records),
      { from: store, records, allows },
      rewritable(store, annex(), allows),
    );
    return store.transact((tx) => applyFills(tx, id, fills, whenTyped));
  }
  return {
    ...device,
    annex,
    fill,
    body: (key) => annex().sections[key]?.body,
    type: (key, body, base) => store.transact((tx) => saveParagraph(tx, id, key, { body, marking: null }, base)),
    text: () => plainText(modelOf(store, annex())),
    problems: () => checkAnnex(store, annex()).map(({ title, detail }) => `${title}: ${detail}`),
  };
}

test('an empty annex still has the five main paragraphs, and its check names what is required', async () => {
  const { text, problems } = await desk('new');
  expect(text().match(/^\d\. \(U\) [^.]+/gm)).toEqual([
    '1. (U) Situation',
    '2. (U) Mission',
    '3. (U) Execution',
    '4. (U) Sustainment',
    '5. (U) Command and Signal',
  ]);
  expect(text()).toContain('Appendix 1–Execution Matrix (omitted)');
  expect(problems()).toContain('2 Mission: Required, and still empty.');
});

test('records land in their paragraphs, with grids', async () => {
  const { body, problems } = await desk();
  expect(body('structures')).toMatch(/DELTA DISTRICT CLINIC \(41LPL\d{10}\) serves about 12,000/);
  expect(body('ngo')).toContain('Harbour Light Relief');
  expect(body('organizations')).not.toContain('Harbour Light Relief');
  expect(body('oneUp')).toContain('Commander’s intent: Water');
  expect(body('mission')).toMatch(/^Civil Affairs Team 1 conducts/);
  expect(body('scheme')).toContain('- Restore safe drinking water');
  expect(body('tasks')).toMatch(/Engineer Platoon\.\n- Repair the east pump station/);
  expect(body('matrix')).toMatch(/^Due \| Element \| Task/);
  expect(problems()).toEqual([]);
});

test('a fill leaves typed text alone unless told otherwise', async () => {
  const { fill, type, body } = await desk('new');
  await type('mission', 'My own words.');
  await fill('keep');
  expect(body('mission')).toBe('My own words.');
  await fill('append');
  expect(body('mission')).toMatch(/^My own words\.\n\nCivil Affairs Team 1/);
  await fill('append');
  expect(body('mission').match(/conducts/g)).toHaveLength(1);
  await fill('replace');
  expect(body('mission')).toMatch(/^Civil Affairs Team 1/);
});

test('a record that is not allowed is used neither directly nor through a link', async () => {
  const { fill, text } = await desk('new');
  await fill('keep', ({ kind }) => kind === 'task');
  expect(text()).toContain('Arrange fuel for the clinic generator');
  expect(text()).not.toMatch(/DELTA DISTRICT CLINIC|Keep the district clinic running/);
});

test('a paragraph shows when a source has changed, until the user stands by it', async () => {
  const { store, clock, problems } = await desk();
  clock.advance(1000);
  await store.transact((tx) => tx.update('finding', 'sample-finding-1', { text: 'The clinic has closed.' }));
  expect(problems()).toEqual(['1f(2) Structures: 1 source changed after this was written.']);
  await store.transact((tx) => acceptSources(tx, 'sample-annex', 'structures'));
  expect(problems()).toEqual([]);
});

test('a refill empties a paragraph whose records are all gone, but not one that was typed in', async () => {
  const { store, fill, type, body, problems } = await desk();
  await type('areas', 'My own words.');
  const doomed = store.list('finding').filter(({ ascope }) => ascope === 'events' || ascope === 'areas');
  await store.transact((tx) => doomed.map(({ id }) => tx.trash('finding', id)));
  await fill('replace');
  expect([body('events'), body('areas')]).toEqual(['', 'My own words.']);
  expect(problems().join()).not.toContain('Events');
});

test('a refill keeps a paragraph written from records that it may not use', async () => {
  const { fill, body } = await desk();
  await fill('keep', ({ kind }) => kind !== 'finding');
  expect(body('events')).toContain('Market days');
});

test('what another device wrote meanwhile is a conflict, never an addition to the typed text', async () => {
  const { store, clock, type, body } = await desk('new');
  const base = baseFor(store, 'new', 'enemy');
  const { device } = store.identity;
  await store.transact((tx) => tx.setIdentity({ device: 'teammate' }));
  await type('enemy', 'No hostile forces.');
  await store.transact((tx) => tx.setIdentity({ device }));
  clock.advance(1000);
  await type('enemy', 'Looters operate at night.', base);
  expect(body('enemy')).toBe('Looters operate at night.');
  expect([...store.rows(conflictTable).values()].map(({ version }) => version.body.body)).toEqual([
    'No hostile forces.',
  ]);
});

test('text inserted while a paragraph is being edited is kept', async () => {
  const { store, type, body } = await desk('new');
  const base = baseFor(store, 'new', 'enemy');
  await store.transact((tx) => appendToAnnex(tx, { documentId: 'new', section: 'enemy', text: 'Inserted.' }));
  await type('enemy', 'Typed.', base);
  expect(body('enemy')).toBe('Typed.\n\nInserted.');
});

test('the ATP format prints the same text under its own headings', async () => {
  const { store, annex, text } = await desk();
  await store.transact((tx) =>
    saveDetails(tx, { ...annex().annex, format: 'atp', marking: 'CUI', shared: false }, { id: 'sample-annex' }),
  );
  expect(text()).toMatch(/^CUI\n.*Area of Operations.*DELTA DISTRICT CLINIC.*Scheme of Support.*Rules of Engagement/s);
  expect(text()).not.toContain('Task Organization');
});

test('a final annex refuses changes and drops its DRAFT notice', async () => {
  const { store, type, text } = await desk('new');
  expect(text()).toContain('DRAFT');
  await store.transact((tx) => markFinal(tx, 'new'));
  await expect(type('enemy', 'Late.')).rejects.toThrow('final');
  expect(text()).not.toContain('DRAFT');
});

test('a task made from a long line of notes is said once, in full', async () => {
  const { store, fill, body } = await desk('new');
  const line = `Check the fuel depot ${'and the road '.repeat(10)}on Monday`;
  await store.transact((tx) => tx.create('task', { ...taskFromText(line), rank: 'a0' }));
  await fill('replace');
  expect(body('tasks').match(/Check the fuel depot.*/g)).toEqual([`${line}.`]);
});
