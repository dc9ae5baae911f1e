import type { Input } from '../records/catalog';
import type { SiteType } from '../sites/templates';
import type { Transaction } from '../store/transaction';
import { PLACES } from './island';
import { at, sampleId, sampleKit } from './kit';

type Visit = [daysAgo: number, condition: Input<'assessment'>['condition'], answers: Input<'assessment'>['answers']];

const SITES: [place: keyof typeof PLACES, type: SiteType, contact: string | null, ...visits: Visit[]][] = [
  [
    'eastPump',
    'water',
    'berin',
    [12, 'amber', { people: 3400, litres: 40_000, origin: 'borehole', treated: 'yes', taps: 8, damage: 'usable' }],
    [
      1,
      'black',
      {
        people: 3400,
        litres: 0,
        origin: 'borehole',
        taps: 0,
        damage: 'unusable',
        keeper: 'Varna Water Board',
        needs: 'A replacement motor',
      },
    ],
  ],
  [
    'clinic',
    'clinic',
    'serrano',
    [
      4,
      'amber',
      {
        people: 12_000,
        patients: 140,
        doctors: 1,
        nurses: 5,
        beds: 12,
        power: 'generator',
        fuel: 4,
        medicines: 20,
        coldChain: 'yes',
        damage: 'usable',
        needs: 'Diesel',
      },
    ],
  ],
  [
    'school',
    'school',
    'kel',
    [
      2,
      'red',
      { open: 'no', girls: 162, boys: 148, teachers: 7, rooms: 2, toilets: 4, safeWater: 'no', damage: 'usable' },
    ],
  ],
  [
    'sportsHall',
    'shelter',
    'lund',
    [
      9,
      'green',
      {
        people: 260,
        capacity: 540,
        litres: 5000,
        toilets: 14,
        food: 10,
        lit: 'yes',
        manager: 'Harbour Light Relief',
        damage: 'none',
      },
    ],
  ],
  [
    'bridge',
    'route',
    null,
    [2, 'red', { passable: 'foot', surface: 'paved', width: 4.5, cutOff: 5200, damage: 'unusable' }],
  ],
  ['kessa', 'village', null],
];

export function addSites(tx: Transaction): void {
  const { add, time } = sampleKit(tx);
  for (const [place, type, contact, ...visits] of SITES) {
    const contactIds = contact ? [sampleId(contact)] : [];
    const siteId = add('site', `site-${place}`, {
      name: PLACES[place].name,
      type,
      position: at(place).position,
      contactIds,
    });
    for (const [daysAgo, condition, answers] of visits) {
      add('assessment', `visit-${place}-${daysAgo}`, {
        siteId,
        template: type,
        visitedAt: time(-daysAgo, '12:00'),
        condition,
        answers,
        contactIds,
      });
    }
  }
}
