import { describe, expect, test } from 'vitest';
import { localTeam, syncAll } from '../../test/team';
import { HOUR } from '../clock';
import { conflictsOf, differences, restoreConflict, restoreField } from '../sync/conflicts';
import { appendToAnnex, createAnnex, createDocument, startingDetails } from './actions';
import { modelOf } from './build';
import { saveParagraph, saveTitled, titledValues } from './editing';
import { markFinal, overtakenParts, reopen } from './final';
import { plainText } from './plain-text';
import { wereWrittenFromPrivate } from './quoting';

/** Ana has written a report of three sections, the first from a contact. */
async function setUp({ shared = true, contactShared = false } = {}) {
  const team = localTeam();
  const [lead, ana] = await team.devices('lead', 'ana');
  await ana.do((tx) => tx.create('contact', { name: 'Amina' }, { id: 'amina', shared: contactShared }));
  const sources = [ana.store.get('contact', 'amina')];
  const sections = [{ body: 'Amina', sources }, { body: 'Two' }, { body: 'Three' }];
  const id = await ana.do((tx) => createDocument(tx, { form: 'report', title: 'SITREP', sections }, { shared }));
  const sync = () => syncAll(ana, lead);
  await sync();
  const read = (device, which = id) => device.store.get('document', which);
  const edit = (device, change) => {
    team.clock.advance(HOUR);
    const values = titledValues(read(device));
    const opened = { id, base: device.store.baseOf('document', id), shared };
    return device.do((tx) => saveTitled(tx, { ...values, sections: change(values.sections) }, opened));
  };
  return { ...team, lead, ana, id, sources, sync, read, edit };
}
const rewriteLast = (body) => (sections) => sections.with(-1, { ...sections.at(-1), body });

describe('sharing asks about text from a private record', () => {
  test('even once that record is shared, and the section that cited it is removed', async () => {
    const { ana, read, edit } = await setUp({ shared: false });
    await ana.do((tx) => tx.setShared('contact', 'amina', true));
    expect(wereWrittenFromPrivate([read(ana)])).toBe(true);
    await edit(ana, (sections) => sections.slice(1));
    await edit(ana, rewriteLast('Again'));
    expect(wereWrittenFromPrivate([read(ana)])).toBe(true);
  });

  test('even once it is moved out of its paragraph', async () => {
    const { ana, read, sources } = await setUp();
    const id = await ana.do((tx) => appendToAnnex(tx, { section: 'mission', text: 'Amina', sources }));
    await ana.do((tx) => saveParagraph(tx, id, 'mission', { body: '', marking: null }));
    expect(wereWrittenFromPrivate([read(ana, id)])).toBe(true);
  });

  test('but not about one that the team already had', async () => {
    const { ana, read } = await setUp({ shared: false, contactShared: true });
    expect(wereWrittenFromPrivate([read(ana)])).toBe(false);
  });
});

describe('a final document', () => {
  const lateEdits = {
    rewritten: ({ ana, edit }) => edit(ana, rewriteLast('Late')),
    added: ({ ana, edit }) => edit(ana, (sections) => [...sections, { key: 'new', heading: '', body: 'Late' }]),
    removed: ({ ana, edit }) => edit(ana, (sections) => sections.slice(1)),
    moved: ({ ana, edit }) => edit(ana, (sections) => sections.toReversed()),
    retitled: ({ ana, id }) => ana.do((tx) => tx.update('document', id, { title: 'Late', marking: 'CUI' })),
  };

  test.each(Object.keys(lateEdits))('prints the same after text is %s offline, and loses neither', async (how) => {
    const team = await setUp();
    const { lead, ana, id, sync, read, clock } = team;
    const printed = (device) => modelOf(device.store, read(device));
    const asDraft = printed(lead);
    await lead.do((tx) => markFinal(tx, id));
    const sent = printed(lead);
    expect(overtakenParts(lead.store, read(lead))).toEqual([]);
    clock.advance(HOUR);
    await lateEdits[how](team);
    const late = printed(ana);
    await sync();
    expect([printed(lead), printed(ana)]).toEqual([sent, sent]);
    expect(overtakenParts(ana.store, read(ana))).not.toEqual([]);

    await lead.do((tx) => reopen(tx, id));
    await sync();
    expect([printed(lead), printed(ana)]).toEqual([late, late]);
    for (const { key } of conflictsOf(lead.store)) await lead.do((tx) => restoreConflict(tx, key));
    expect(printed(lead)).toEqual(asDraft);
  });

  /** Ana has marked final an annex whose sketch has an area and a pin. */
  async function withSketch({ annexShared, recordsShared }) {
    const team = await setUp();
    const coords = [
      [33, 2],
      [33.1, 2],
      [33, 2.1],
    ];
    const options = { shared: recordsShared };
    const id = await team.ana.do((tx) => {
      const areaId = tx.create('overlay', { shape: 'polygon', label: 'AO EAST', coords }, { id: 'area', ...options });
      tx.create('contact', { name: 'Informant', position: [33.02, 2.02] }, { id: 'pin', ...options });
      const annex = { ...startingDetails(tx.store), areaId, pins: [{ kind: 'contact', id: 'pin' }] };
      return createAnnex(tx, annex, { shared: annexShared });
    });
    await team.ana.do((tx) => markFinal(tx, id));
    return { ...team, id, printed: (device) => modelOf(device.store, team.read(device, id)) };
  }

  test('keeps its sketch when the records change, until it is reopened', async () => {
    const { ana, id, printed } = await withSketch({ annexShared: true, recordsShared: true });
    const sent = printed(ana);
    await ana.do((tx) => tx.update('contact', 'pin', { name: 'Moved', position: [34, 3] }));
    await ana.do((tx) => tx.trash('overlay', 'area'));
    expect(printed(ana)).toEqual(sent);
    await ana.do((tx) => reopen(tx, id));
    expect(plainText(printed(ana))).toContain('Moved');
    expect(conflictsOf(ana.store)).toEqual([]);
  });

  test('gives the team no copy of a private record in its sketch', async () => {
    const { lead, ana, id, sync, printed } = await withSketch({ annexShared: true, recordsShared: false });
    await sync();
    expect(plainText(printed(ana))).toContain('Informant');
    expect(lead.store.get('document', id).status).toBe('final');
    expect(JSON.stringify(lead.store.baseOf('document', id))).not.toMatch(/Informant|AO EAST|33\.02/);
  });

  test('is asked about before its copy of a private sketch is shared', async () => {
    const { ana, id, read } = await withSketch({ annexShared: false, recordsShared: false });
    expect(wereWrittenFromPrivate([read(ana, id)])).toBe(true);
  });
});

test('removing a section does not conflict with an edit of a later one', async () => {
  const { lead, ana, sync, read, edit } = await setUp();
  await edit(ana, rewriteLast('Edited'));
  await edit(lead, (sections) => sections.slice(1));
  await sync();
  expect(titledValues(read(lead)).sections.map(({ body }) => body)).toEqual(['Two', 'Edited']);
  expect(conflictsOf(ana.store)).toEqual([]);
});

test('swapping two sections does not conflict with an edit of a later one', async () => {
  const { lead, ana, sync, read, edit } = await setUp();
  await edit(ana, rewriteLast('Edited'));
  await edit(lead, ([first, second, third]) => [second, first, third]);
  await sync();
  expect(titledValues(read(lead)).sections.map(({ body }) => body)).toEqual(['Two', 'Amina', 'Edited']);
  expect(conflictsOf(ana.store)).toEqual([]);
});

test('undoing a restore brings back the teammate’s text and the conflict', async () => {
  const { lead, ana, sync, read, edit } = await setUp();
  await edit(ana, rewriteLast('Earlier'));
  await edit(lead, rewriteLast('Later'));
  await sync();
  const undo = await ana.do((tx) => restoreConflict(tx, conflictsOf(ana.store)[0].key));
  expect(read(ana).sections.s2.body).toBe('Earlier');
  await ana.do(undo);
  await sync();
  expect([read(lead).sections.s2.body, conflictsOf(ana.store)[0].version.body.body]).toEqual(['Later', 'Earlier']);
});

test('one field of an annex’s heading is restored beside the teammate’s', async () => {
  const { clock, lead, ana, sync, read } = await setUp();
  const id = await ana.do((tx) => createAnnex(tx, undefined, { shared: true }));
  await sync();
  for (const [device, change] of [
    [ana, { place: 'Camp East' }],
    [lead, { commanderName: 'Ray' }],
  ]) {
    clock.advance(HOUR);
    await device.do((tx) => tx.update('document', id, { annex: { ...read(device, id).annex, ...change } }));
  }
  await sync();
  const [conflict] = conflictsOf(ana.store);
  const place = differences(ana.store, conflict).find(({ field }) => field === 'place');
  await ana.do((tx) => restoreField(tx, conflict.key, place));
  expect(read(ana, id).annex).toMatchObject({ place: 'Camp East', commanderName: 'Ray' });
});
