import type { Input } from '../records/catalog';
import { refsTo } from '../records/fields';
import type { Ascope, Pmesii } from '../records/finding';
import type { Transaction } from '../store/transaction';
import { at, sampleId, sampleKit } from './kit';

type Row = [pmesii: Pmesii, ascope: Ascope, daysAgo: number, text: string, more?: Partial<Input<'finding'>>];

const from = (engagement: string, objective?: string): Partial<Input<'finding'>> => ({
  sources: refsTo('engagement', sampleId(engagement)),
  objectiveIds: objective ? [sampleId(objective)] : [],
  reliability: 'B',
  accuracy: 'B',
});

const FINDINGS: Row[] = [
  [
    'infrastructure',
    'structures',
    4,
    'Delta District Clinic serves about 12,000 people and runs on one generator with four days of fuel.',
    {
      ...at('clinic'),
      ...from('clinic-visit', 'health'),
      reliability: 'A',
      accuracy: 'A',
      implication: 'Vaccines and night deliveries are lost if the fuel runs out.',
    },
  ],
  [
    'infrastructure',
    'structures',
    1,
    'The East Pump Station has been dry since floodwater burned out its motor; about 3,400 people draw from the river instead.',
    {
      ...at('eastPump'),
      ...from('pump-visit', 'water'),
      implication: 'Waterborne disease will rise until it is repaired.',
    },
  ],
  [
    'infrastructure',
    'structures',
    2,
    'The Orla River Bridge is closed to vehicles because its east footing is undercut.',
    { ...at('bridge'), ...from('market-walk', 'routes') },
  ],
  [
    'infrastructure',
    'capabilities',
    1,
    'The water board has two mechanics and no spare parts.',
    from('pump-visit', 'water'),
  ],
  [
    'infrastructure',
    'people',
    1,
    'Tomas Berin is the only engineer who knows the whole water network.',
    from('pump-visit', 'water'),
  ],
  ['infrastructure', 'areas', 4, 'There is no mains power east of the Orla River.', from('clinic-visit', 'health')],
  [
    'physical',
    'areas',
    9,
    'The River Flats flood after heavy rain and hold two informal camps of about 90 families.',
    {
      ...at('riverFlats'),
      ...from('coordination', 'shelter'),
      implication: 'The camps must move before the next storm.',
    },
  ],
  [
    'physical',
    'events',
    120,
    'The cyclone season lasts five months, and the heaviest rain comes near its end.',
    { reliability: 'A', accuracy: 'A' },
  ],
  [
    'political',
    'people',
    15,
    'Governor Nadia Orlu directs the relief and is trusted in both towns.',
    from('first-call'),
  ],
  [
    'political',
    'structures',
    15,
    'The District Office is undamaged and hosts the daily relief meeting.',
    { ...at('districtOffice'), ...from('first-call') },
  ],
  [
    'political',
    'capabilities',
    15,
    'The district holds a fuel reserve at the harbour but has no tanker to move it.',
    from('first-call', 'health'),
  ],
  ['political', 'events', 130, 'District council elections fall due next year.', { reliability: 'C', accuracy: 'C' }],
  [
    'economic',
    'capabilities',
    2,
    'Traders hold three weeks of rice in Port Selin, while its price has doubled in Kessa.',
    { ...from('market-walk', 'routes'), implication: 'Opening the road will do more than free food.' },
  ],
  [
    'economic',
    'structures',
    2,
    'The Central Market is open, with about half of its stalls trading.',
    { ...at('market'), ...from('market-walk') },
  ],
  [
    'economic',
    'events',
    2,
    'Market days are Tuesday and Saturday, when the harbour road is crowded until noon.',
    from('market-walk'),
  ],
  [
    'social',
    'structures',
    2,
    'Kessa School shelters 40 families, so 310 pupils have no lessons.',
    { ...at('school'), ...from('school-visit', 'shelter') },
  ],
  [
    'social',
    'structures',
    9,
    'The Sports Hall shelters 55 families and has room for 60 more.',
    { ...at('sportsHall'), ...from('coordination', 'shelter') },
  ],
  [
    'social',
    'organizations',
    2,
    'The Kessa Women’s Committee cooks for the displaced and keeps the list of families.',
    { ...from('school-visit', 'shelter'), organisationKind: 'local' },
  ],
  [
    'social',
    'people',
    9,
    'About 900 people are displaced, most of them from the east coast.',
    { ...from('coordination', 'shelter'), accuracy: 'C' },
  ],
  [
    'social',
    'events',
    4,
    'Diarrhoea cases from the east of the island have tripled in a week.',
    from('clinic-visit', 'water'),
  ],
  [
    'information',
    'structures',
    9,
    'The Mount Iro Radio Mast runs on batteries and carries the only signal that reaches Kessa.',
    { ...at('radioMast'), ...from('coordination') },
  ],
  [
    'military',
    'organizations',
    15,
    'The island police have 22 officers, who guard food distributions.',
    from('first-call'),
  ],
  ['time', 'capabilities', 2, 'Households in Kessa have about five days of food.', from('school-visit', 'routes')],
];

export function addFindings(tx: Transaction): void {
  const { add, day } = sampleKit(tx);
  for (const [index, [pmesii, ascope, daysAgo, text, more]] of FINDINGS.entries()) {
    add('finding', `finding-${index + 1}`, { pmesii, ascope, text, asOf: day(-daysAgo), ...more });
  }
}
