import { describe, expect, test } from 'vitest';
import { localTeam, syncAll } from '../../test/team';
import { HOUR } from '../clock';
import {
  conflictsOf,
  copyConflict,
  differences,
  expiryOf,
  markConflictsSeen,
  mayRestore,
  restoreConflict,
  restoreField,
} from '../sync/conflicts';
import { appendToAnnex, createAnnex, createDocument, startingDetails } from './actions';
import { checkAnnex } from './annex/check';
import { modelOf } from './build';
import { saveParagraph, saveTitled, titledValues } from './editing';
import { hasLateSections, markFinal, reopen } from './final';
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

  /** The lead has marked it final, and Ana has not heard. */
  async function marked() {
    const team = await setUp();
    const printed = (device) => modelOf(device.store, team.read(device));
    await team.lead.do((tx) => markFinal(tx, team.id));
    team.clock.advance(HOUR);
    return { ...team, printed, sent: printed(team.lead) };
  }
  const setAside = ({ store }) => conflictsOf(store).map(({ version }) => version.body.body);

  test.each(Object.keys(lateEdits))('prints the same after text is %s offline, and keeps that edit', async (how) => {
    const team = await marked();
    const { lead, ana, id, sync, read, printed, sent } = team;
    await lateEdits[how](team);
    const late = printed(ana);
    await sync();
    expect([printed(lead), printed(ana)]).toEqual([sent, sent]);
    expect(hasLateSections(read(ana))).toBe(how === 'added');

    await ana.do((tx) => reopen(tx, id));
    for (const { key } of conflictsOf(ana.store)) await ana.do((tx) => restoreConflict(tx, key));
    await sync();
    expect([printed(lead), printed(ana)]).toEqual([late, late]);
  });

  test('takes no restored edit, which can be copied to a draft', async () => {
    const { ana, sync, read, edit } = await marked();
    await edit(ana, rewriteLast('Late'));
    await sync();
    const [conflict] = conflictsOf(ana.store);
    expect(mayRestore(ana.store, conflict)).toBe(false);
    await expect(ana.do((tx) => restoreConflict(tx, conflict.key))).rejects.toThrow('final');
    const copy = await ana.do((tx) => copyConflict(tx, conflict.key));
    expect(read(ana, copy.id)).toMatchObject({ status: 'draft', sections: { s2: { body: 'Late' } } });
  });

  test('keeps both texts when it is reopened before the edit arrives', async () => {
    const { lead, ana, id, sync, read, edit } = await marked();
    await lead.do((tx) => reopen(tx, id));
    await edit(ana, rewriteLast('Late'));
    await sync();
    expect([read(ana).sections.s2.body, setAside(ana)]).toEqual(['Three', ['Late']]);
  });

  test('goes back to the later edit winning once it is reopened', async () => {
    const { lead, ana, id, sync, read, edit } = await marked();
    await lead.do((tx) => reopen(tx, id));
    await sync();
    await edit(lead, rewriteLast('Earlier'));
    await edit(ana, rewriteLast('Later'));
    await sync();
    expect([read(lead).sections.s2.body, setAside(lead)]).toEqual(['Later', ['Earlier']]);
  });

  test('stands against a second final, whose wording is kept for good', async () => {
    const team = await marked();
    const { lead, ana, id, sync, printed, sent } = team;
    await lateEdits.rewritten(team);
    await lateEdits.added(team);
    await ana.do((tx) => markFinal(tx, id));
    await sync();
    await ana.do(markConflictsSeen);
    expect([printed(lead), printed(ana), setAside(ana)]).toEqual([sent, sent, ['Late']]);
    expect(conflictsOf(ana.store).map(expiryOf)).toEqual([undefined]);
  });

  test('stands against a late edit after a visit to the trash', async () => {
    const team = await marked();
    const { lead, id, sync, printed, sent, clock } = team;
    await lead.do((tx) => tx.trash('document', id));
    await lead.do((tx) => tx.restore('document', id));
    clock.advance(HOUR);
    await lateEdits.retitled(team);
    await sync();
    expect(printed(lead)).toEqual(sent);
  });

  test.each(['before', 'after'])('leaves no text with the lead who marked it %s it was unshared', async (when) => {
    const { lead, ana, id, sync, read } = await marked();
    if (when === 'before') await sync();
    await ana.do((tx) => tx.setShared('document', id, false));
    await sync();
    expect([read(lead), conflictsOf(lead.store)]).toEqual([undefined, []]);
  });

  test('keeps for the lead what the lead wrote in it, when that crosses an unshare', async () => {
    const { lead, ana, id, sync, edit } = await setUp();
    await edit(lead, rewriteLast('Corrected'));
    await lead.do((tx) => markFinal(tx, id));
    await ana.do((tx) => tx.setShared('document', id, false));
    await sync();
    expect(setAside(lead)).toEqual(['Corrected']);
  });

  test('takes the text of an editor that stayed open, once it is reopened', async () => {
    const { lead, ana, id, sync, read } = await marked();
    const values = titledValues(read(ana));
    const opened = { id, base: ana.store.baseOf('document', id), shared: true };
    const save = () =>
      ana.do((tx) => saveTitled(tx, { ...values, sections: rewriteLast('Typed')(values.sections) }, opened));
    await syncAll(lead, ana);
    await expect(save()).rejects.toThrow('final');
    await ana.do((tx) => reopen(tx, id));
    await save();
    await sync();
    expect([read(lead).sections.s2.body, setAside(lead), setAside(ana)]).toEqual(['Typed', [], []]);
  });

  test('makes no conflict when two people mark the same text', async () => {
    const { lead, ana, id, sync } = await marked();
    await ana.do((tx) => markFinal(tx, id));
    await sync();
    expect([setAside(lead), setAside(ana)]).toEqual([[], []]);
  });

  test('holds no copy of a pin, and its check says when one has changed', async () => {
    const { lead, ana, sync, read, clock } = await setUp({ contactShared: true });
    const id = await ana.do((tx) => {
      tx.update('contact', 'amina', { position: [33.02, 2.02] });
      return createAnnex(
        tx,
        { ...startingDetails(tx.store), pins: [{ kind: 'contact', id: 'amina' }] },
        { shared: true },
      );
    });
    await ana.do((tx) => markFinal(tx, id));
    await sync();
    const aboutSketch = ({ store }) =>
      checkAnnex(store, store.get('document', id)).filter(({ title }) => title === 'Sketch');
    const leadsCopy = () => plainText(modelOf(lead.store, read(lead, id)));
    expect([aboutSketch(lead), leadsCopy()]).toEqual([[], expect.stringContaining('Amina')]);
    clock.advance(HOUR);
    await ana.do((tx) => tx.update('contact', 'amina', { position: [34, 3] }));
    expect(aboutSketch(ana)).toMatchObject([{ detail: expect.stringContaining('marked final') }]);
    await ana.do((tx) => tx.setShared('contact', 'amina', false));
    await sync();
    expect(leadsCopy()).not.toContain('Amina');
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
