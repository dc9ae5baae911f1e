import type { Deck } from '../decks';
import type { Checklist } from '../inspection';

// A wrong fact here can hurt someone. Add a card only from an official text, and name the place in it.
// A card's id holds the user's progress: keep it when rewording, and change it when the fact changes.

const CAVEAT = 'It may be out of date. Check it against the current TC 3-21.220 and your unit’s SOP.';

const circular = (place: string) => `excerpt attributed to TC 3-21.220, ${place}; edition and date unknown`;
const manual = (paragraph: string) => `FM 3-21.220, September 2003 (superseded), para. ${paragraph}`;
const MEMO = 'Jumpmaster Course grading memorandum, undated, quoted at second hand';

type Fact = [id: string, q: string, a: string];
const from = (source: string, ...facts: Fact[]) => facts.map(([id, q, a]) => ({ id, q, a, source }));

export const AIRBORNE_DECKS: Deck[] = [
  {
    id: 'starter-performance',
    title: 'Points of performance',
    source: circular('chapter 8'),
    sourceDate: null,
    caveat: CAVEAT,
    cards: [
      ...from(
        circular('para. 8-31'),
        ['point-1', 'What is the first point of performance?', 'Proper exit, check body position, and count'],
        ['point-2', 'What is the second point of performance?', 'Check canopy and gain canopy control'],
        [
          'point-3',
          'What is the third point of performance?',
          'Keep a sharp lookout at all times and constantly compare your rate of descent',
        ],
        ['point-4', 'What is the fourth point of performance?', 'Prepare to land'],
        ['point-5', 'What is the fifth point of performance?', 'Land'],
      ),
      ...from(
        circular('para. 8-32'),
        ['count-fixed', 'With the T-11, what is the count from a fixed-wing aircraft?', '6000'],
        ['count-rotary', 'With the T-11, what is the count from a rotary-wing aircraft?', '8000'],
        [
          'no-shock',
          'With the T-11, the count ends and no opening shock is felt. What does the jumper do?',
          'Activate the reserve at once, by the pull-drop method',
        ],
      ),
      ...from(
        circular('para. 8-30'),
        ['sat-who', 'Who must attend sustained airborne training?', 'All personnel'],
        ['sat-scripts', 'Which appendix has the T-11 and MC-6 pre-jump scripts?', 'Appendix E'],
      ),
    ],
  },
  {
    id: 'starter-aircraft',
    title: 'Time warnings and commands',
    source: `${circular('chapter 10')}; and FM 3-21.220, September 2003 (superseded)`,
    sourceDate: null,
    caveat: `${CAVEAT} Commands 2 to 7 are left out, because they could not be checked.`,
    cards: [
      ...from(
        manual('5-1'),
        ['commands', 'How many jump commands are given on a high-performance aircraft?', 'Nine'],
        ['given', 'How is each jump command given?', 'By voice, with an arm-and-hand signal'],
      ),
      ...from(manual('5-2'), ['first', 'What is the first jump command?', 'Get ready']),
      ...from(circular('a note on the C-17'), [
        'stand-by',
        'On a C-17, which light must be on before “Stand by” is given?',
        'Amber',
      ]),
      ...from(circular('para. 10-41'), ['go', 'On which light is “Go” given?', 'Green']),
      ...from(
        circular('para. 10-68'),
        ['rigging', 'On a C-17, which time warning is used only on in-flight rigging missions?', '2 hours 20 minutes'],
        [
          'ready',
          'On a C-17, at which time warning is in-flight rigging complete and are helmets fastened, if it has not been lengthened?',
          '20 minutes',
        ],
        ['ready-longer', 'On a C-17, to what may the 20-minute time warning be lengthened?', '30 minutes'],
        [
          'hook-up',
          'On a C-17, at which time warning do the jumpmasters hook up and begin the commands, if it has not been lengthened?',
          '10 minutes',
        ],
        ['hook-up-longer', 'On a C-17, to what may the 10-minute time warning be lengthened?', '15 minutes'],
      ),
      ...from(circular('para. 10-29'), [
        'relayed',
        'Which two time warnings does the jumpmaster relay from the door, by voice and signal?',
        'The 1-minute and the 30-second warning',
      ]),
    ],
  },
  {
    id: 'starter-course',
    title: 'Jumpmaster course tests',
    source: MEMO,
    sourceDate: null,
    caveat: 'It may be out of date. Check it against your school’s current standards.',
    cards: from(
      MEMO,
      ['nomenclature', 'How many items, picked at random, are named in the nomenclature test?', '25'],
      ['pre-jump', 'How long is allowed to recite all of pre-jump?', '30 minutes'],
      ['written', 'How many questions has the written test?', '100'],
      ['written-time', 'How long is allowed for the written test?', '1 hour'],
      ['mark', 'What passes the nomenclature, pre-jump and written tests?', '70%'],
      ['jmpi-time', 'How long is allowed to inspect the three jumpers in the JMPI test?', '5 minutes'],
      [
        'jmpi-jumpers',
        'How are the three jumpers in the JMPI test equipped?',
        'One with combat equipment and two without',
      ],
    ),
  },
];

const STATIONS = [
  'Prepare the jumper',
  'Helmet, front',
  'Canopy release assemblies',
  'Main lift webs',
  'Chest strap',
  'Waistband',
  'Reserve parachute',
  'Leg straps and recovery bag',
  'Static line',
  'Helmet, rear',
  'Riser assemblies',
  'Pack tray',
  'Diagonal back straps',
  'Horizontal back straps',
  'Saddle',
];

export const JMPI_PRACTICE: Checklist = {
  id: 'starter-jmpi',
  title: 'JMPI practice stations',
  source:
    'the first two stations are from an undated Advanced Airborne School T-11 study guide; the rest, and their order, are unverified',
  sourceDate: null,
  caveat: 'Not checked against the current TC 3-21.220. Never use it on a real jumper.',
  // Which faults are major could not be checked, and to call one minor would be the worse mistake.
  items: STATIONS.map((text) => ({ text, critical: true })),
};
