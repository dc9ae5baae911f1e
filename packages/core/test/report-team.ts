import { HOUR } from '../src/clock';
import { createDocument } from '../src/documents/actions';
import { saveTitled, titledValues } from '../src/documents/editing';
import { localTeam, syncAll } from './team';

/** Ana has written a report of three sections, the first from a contact. */
export async function setUp({ shared = true, contactShared = false } = {}) {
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
export const rewriteLast = (body) => (sections) => sections.with(-1, { ...sections.at(-1), body });
