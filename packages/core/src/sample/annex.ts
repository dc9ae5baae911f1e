import * as v from 'valibot';
import { changeSection, createAnnex } from '../documents/actions';
import { applyFills, candidatesFor, composeFills } from '../documents/annex/fill';
import { FILLED_FROM } from '../documents/annex/writers';
import { annexDetails } from '../documents/records';
import { positionOf, refOf, type Stored } from '../records/catalog';
import { entryTable } from '../store/entry';
import type { Transaction } from '../store/transaction';
import { sampleId, sampleKit } from './kit';

/** The paragraphs that no record can write. A few are left for the user to try. */
const TYPED = {
  maps: 'Varna Island (fictional), sheet 1, edition 1, 1:50,000. Grids are MGRS on the WGS 84 datum.',
  otherReferences: 'Varna District Disaster Plan (fictional).',
  taskOrganization: 'Civil Affairs Team 1 is attached to Task Force Varna on arrival.',
  situation: 'Cyclone Mira flooded the Orla River delta and cut the only road between the east and west of the island.',
  areaOfInterest: 'Varna Island and the sea and air routes by which relief reaches it.',
  weather: 'Afternoon rain keeps the river high and the unpaved roads soft. The cyclone season has eight weeks to run.',
  assumptions: 'The district government stays in charge of the relief.\n\nThe airstrip stays open by day.',
  coordinating: 'Tell the district office before any work starts. Promise nothing that has not been approved.',
  environment: 'Site latrines and fuel stores at least 30 meters from wells and streams.',
  stability: 'Restoring water and medical care comes first. The district police keep order.',
  logistics: 'Fuel for the clinic generator has priority, then parts for the pump.',
  personnel: 'The team needs one interpreter of Varnese.',
  commanderLocation: 'The commander is at the task force command post at the harbor.',
  succession: 'Team leader, team sergeant, team medic.',
  signal: 'Primary: satellite data. Alternate: VHF radio. Contingency: mobile telephone. Emergency: courier.',
  cimPlan:
    'The team records each engagement on the day that it takes place.\n\nFindings go to partners only after foreign disclosure review, and without the names of local people.',
};

/** Call it after the rest of the sample, from which it fills the annex just as a user would. */
export function addAnnexSample(tx: Transaction): void {
  const records = FILLED_FROM.flatMap((kind) =>
    [...(tx.rowChanges.get(entryTable(kind).name)?.keys() ?? [])].flatMap((id): Stored[] => {
      const record = tx.get(kind, id);
      return record?.sample ? [record] : [];
    }),
  );
  const structures = records.filter((r) => r.kind === 'finding' && r.ascope === 'structures' && positionOf(r));
  const details = v.parse(annexDetails, {
    orderNumber: '27-04',
    codeName: 'STEADY HAND',
    headquarters: 'Task Force Varna (fictional)',
    zone: 'D',
    copy: '1',
    copies: '6',
    place: 'PORT SELIN, Varna Island',
    signedAt: sampleKit(tx).time(0, '06:00'),
    messageReference: 'TFV-27-041',
    commanderName: 'Marsh',
    commanderRank: 'Colonel',
    signer: 'staff',
    signerName: 'Ferro',
    signerPosition: 'S-9',
    distribution: 'Task force staff and subordinate units',
    areaId: tx.get('mission', sampleId('mission'))?.areaId,
    pins: structures.map(refOf),
  });
  const id = createAnnex(tx, details, { id: sampleId('annex'), sample: true });
  const candidates = candidatesFor(tx.get('document', id) as Stored<'document'>, records);
  applyFills(tx, id, composeFills(candidates, { from: tx, records, allows: () => true }), 'keep');
  for (const [key, body] of Object.entries(TYPED)) changeSection(tx, id, key, () => ({ body }));
}
