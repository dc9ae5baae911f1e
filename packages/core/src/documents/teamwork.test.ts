import { describe, expect, test } from 'vitest';
import { rewriteLast, setUp } from '../../test/report-team';
import { HOUR } from '../clock';
import { conflictsOf, differences, restoreConflict, restoreField } from '../sync/conflicts';
import { appendToAnnex, createAnnex } from './actions';
import { saveParagraph, titledValues } from './editing';
import { wereWrittenFromPrivate } from './quoting';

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

test('a later change of title does not undo a teammate’s CUI marking', async () => {
  const { lead, ana, id, sync, read, clock } = await setUp();
  await lead.do((tx) => tx.update('document', id, { marking: 'CUI' }));
  clock.advance(HOUR);
  await ana.do((tx) => tx.update('document', id, { title: 'Renamed' }));
  await sync();
  expect(read(ana)).toMatchObject({ marking: 'CUI', title: 'Renamed' });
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
