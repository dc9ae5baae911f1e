import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { rewriteLast, setUp } from '../../test/report-team';
import { syncAll } from '../../test/team';
import { gatherHandover, handoverChanges } from '../backup/handover';
import { HOUR } from '../clock';
import { keepPhoto } from '../sites/photos';
import { conflictsOf, copyConflict, expiryOf, markConflictsSeen, mayRestore, restoreConflict } from '../sync/conflicts';
import { createAnnex, startingDetails } from './actions';
import { checkAnnex } from './annex/check';
import { modelOf } from './build';
import { saveTitled, titledValues } from './editing';
import { hasLateSections, markFinal, reopen } from './final';
import { plainText } from './plain-text';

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
    const copy = await copyConflict(ana.store, conflict);
    expect(read(ana, copy.id)).toMatchObject({ status: 'draft', sections: { s2: { body: 'Late' } } });
  });

  test('keeps its photos when a private copy of it is purged', async () => {
    const { lead, ana, id, sync, read, edit } = await setUp();
    const photo = { id: await keepPhoto(ana.store, Uint8Array.of(7)), width: 4, height: 3 };
    await ana.do((tx) => tx.update('document', id, { photos: [photo] }));
    await sync();
    await lead.do((tx) => markFinal(tx, id));
    await edit(ana, rewriteLast('Late'));
    await sync();
    const copy = await copyConflict(ana.store, conflictsOf(ana.store)[0]);
    expect(await ana.store.readFile(read(ana, copy.id).photos[0].id)).toEqual(Uint8Array.of(7));
    await ana.do((tx) => tx.purge('document', copy.id));
    expect(await ana.store.readFile(photo.id)).toEqual(Uint8Array.of(7));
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

  test('gives way whole to a later final, and its wording is kept for good', async () => {
    const team = await marked();
    const { lead, ana, id, sync, printed } = team;
    await lateEdits.rewritten(team);
    await lateEdits.added(team);
    await ana.do((tx) => markFinal(tx, id));
    const second = printed(ana);
    await sync();
    await lead.do(markConflictsSeen);
    expect([printed(lead), printed(ana), setAside(lead)]).toEqual([second, second, ['Three']]);
    expect(conflictsOf(lead.store).map(expiryOf)).toEqual([undefined]);
  });

  test.each(['before', 'after'])('stays CUI when someone marked and reopened it offline %s that', async (when) => {
    const { lead, ana, id, sync, read, edit, clock } = await setUp();
    const turns = [
      async () => {
        await ana.do((tx) => markFinal(tx, id));
        await ana.do((tx) => reopen(tx, id));
      },
      async () => {
        await edit(lead, (sections) => [...sections, { key: 'new', heading: '', body: 'Controlled' }]);
        await lead.do((tx) => tx.update('document', id, { marking: 'CUI' }));
        await lead.do((tx) => markFinal(tx, id));
      },
    ];
    for (const turn of when === 'before' ? turns : turns.toReversed()) {
      clock.advance(HOUR);
      await turn();
    }
    await sync();
    expect(read(ana)).toMatchObject({ marking: 'CUI', status: when === 'before' ? 'final' : 'draft' });
    await ana.do((tx) => reopen(tx, id));
    await ana.do((tx) => tx.update('document', id, { marking: 'U' }));
    expect(read(ana).marking).toBe('U');
  });

  test('is handed over without a section that came too late', async () => {
    const team = await marked();
    await lateEdits.added(team);
    await team.sync();
    const { body } = await gatherHandover(team.lead.store, [{ kind: 'document', id: team.id }]);
    const texts = handoverChanges(body)[0].versions.flatMap(({ version }) => version.body.body ?? []);
    expect(texts.sort()).toEqual(['Amina', 'Three', 'Two']);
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

  test('is listed under Conflicts when the team refuses the mark', async () => {
    const { lead, server, sync, read } = await marked();
    server.roles.set('lead', 'member');
    await sync();
    const conflicts = conflictsOf(lead.store);
    expect([read(lead).status, conflicts]).toMatchObject(['draft', [{ part: 'final', reason: 'rejected' }]]);
    expect(mayRestore(lead.store, conflicts[0])).toBe(false);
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

test('whatever crosses, a document shown as final prints what someone marked, never a mixture', async () => {
  const moves = ['edit', 'add', 'cui', 'status', 'status', 'trash', 'sync'];
  const history = fc.array(fc.tuple(fc.constantFrom('lead', 'ana'), fc.constantFrom(...moves)), {
    minLength: 15,
    maxLength: 30,
  });
  const holds = fc.asyncProperty(history, async (steps) => {
    const team = await setUp();
    const { lead, ana, id, read, edit } = team;
    const marked = [];
    const expectMarked = (device) =>
      read(device).status === 'draft' || expect(marked).toContainEqual(modelOf(device.store, read(device)));
    for (const [n, [who, move]] of steps.entries()) {
      const device = team[who];
      const draft = read(device).status === 'draft';
      team.clock.advance(HOUR);
      if (move === 'status' && draft) marked.push(modelOf(device.store, { ...read(device), status: 'final' }));
      await {
        edit: () => draft && edit(device, rewriteLast(`Text ${n}`)),
        add: () => draft && edit(device, (sections) => [...sections, { key: `k${n}`, heading: '', body: `New ${n}` }]),
        cui: () => draft && device.do((tx) => tx.update('document', id, { marking: 'CUI' })),
        status: () => device.do((tx) => (draft ? markFinal : reopen)(tx, id)),
        trash: () => device.do((tx) => tx[read(device).deleted ? 'restore' : 'trash']('document', id)),
        sync: () => device.sync(),
      }[move]();
      expectMarked(device);
    }
    await team.sync();
    for (const device of [lead, ana]) expectMarked(device);
    expect(read(lead)).toEqual(read(ana));
  });
  await fc.assert(holds, { seed: 7, numRuns: 100 });
});
