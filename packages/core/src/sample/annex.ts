import * as v from 'valibot';
import { createAnnex } from '../documents/actions';
import { applyFills, candidatesFor, composeFills } from '../documents/annex/fill';
import { FILLED_FROM } from '../documents/annex/writers';
import { annexDetails } from '../documents/records';
import type { Stored } from '../records/catalog';
import { refsTo } from '../records/fields';
import { entryTable } from '../store/entry';
import type { Transaction } from '../store/transaction';
import { sampleId, sampleKit } from './kit';

/** What no record can supply. */
const TYPED = {
  maps: 'Varna Island (fictional), 1:50,000, WGS 84.',
  taskOrganization: 'Civil Affairs Team 1 is in direct support of Task Force Varna.',
  areaOfInterest: 'All of Varna Island, and the sea and air routes by which relief reaches it.',
  weather: 'Heavy rain is likely for six more weeks and can close the river flats within an hour.',
  assumptions:
    'The district government remains in charge of the relief.\n\nMains power will not reach the east of the island for 30 days.',
  logistics: 'The team draws fuel, water and rations from the task force at the harbour.',
  personnel: 'The embassy provides one interpreter.',
  commanderLocation: 'The team leader is at the District Office by day and at the harbour by night.',
  succession: 'Team leader, team sergeant, civil affairs sergeant.',
  nets: 'The team monitors the task force command net and reports daily at 1800.',
};

/** Call last: the annex is filled from the sample records in this transaction, as a user would fill it. */
export function addAnnex(tx: Transaction): void {
  const records = FILLED_FROM.flatMap((kind) => {
    const ids = [...(tx.rowChanges.get(entryTable(kind).name)?.keys() ?? [])];
    return ids.flatMap((id) => (tx.get(kind, id) as Stored | undefined) ?? []);
  });
  const details = v.parse(annexDetails, {
    orderNumber: '27-04',
    codeName: 'SAFE HARBOUR',
    headquarters: 'Task Force Varna (fictional)',
    zone: 'D',
    copy: '1',
    copies: '4',
    place: 'Port Selin',
    signedAt: sampleKit(tx).time(0, '06:00'),
    commanderName: 'Marsh',
    commanderRank: 'Colonel',
    distribution: 'Engineer Platoon, Transport Section, Civil Affairs Team 1',
    areaId: tx.get('mission', sampleId('mission'))?.areaId,
    pins: refsTo('site', ...['clinic', 'bridge', 'eastPump', 'school'].map((place) => sampleId(`site-${place}`))),
  });
  const id = createAnnex(tx, details, { id: sampleId('annex'), sample: true });
  tx.update('document', id, {
    sections: Object.fromEntries(Object.entries(TYPED).map(([key, body]) => [key, { body }])),
  });
  const candidates = candidatesFor(tx.get('document', id) as Stored<'document'>, records);
  applyFills(tx, id, composeFills(candidates, { from: tx, records, allows: () => true }), 'keep');
}
