import type { Input } from '../records/catalog';
import type { Transaction } from '../store/transaction';
import { lastRank } from '../tasks/order';
import { addFindings } from './findings';
import { at, sampleId, sampleKit } from './kit';
import { SAMPLE_AREA_ID } from './map';

const ids = (...names: string[]) => names.map(sampleId);

const OBJECTIVES = {
  water: 'Restore safe drinking water to the east of the island',
  health: 'Keep the district clinic running until mains power returns',
  shelter: 'Shelter displaced families and reopen the schools',
  routes: 'Reopen the road from the harbour to Kessa',
  handover: 'Hand relief coordination back to the district government',
};

const CONTACTS: Record<string, Input<'contact'>> = {
  orlu: {
    name: 'Nadia Orlu',
    otherNames: ['نادية أورلو'],
    role: 'District governor',
    organisation: 'Varna District Government',
    organisationKind: 'local',
    rating: 4,
    phones: ['+999 555 0101'],
    languages: ['Varnese', 'English'],
    notes: 'Prefers morning meetings. Wants to be told before any work starts.',
    ...at('districtOffice'),
  },
  berin: {
    name: 'Tomas Berin',
    otherNames: ['Томас Берин'],
    role: 'Chief engineer',
    organisation: 'Varna Water Board',
    organisationKind: 'local',
    rating: 5,
    phones: ['+999 555 0102'],
    languages: ['Varnese', 'Russian'],
    ...at('eastPump'),
  },
  kel: {
    name: 'Samira Kel',
    role: 'Head teacher',
    organisation: 'Kessa School',
    rating: 4,
    languages: ['Varnese', 'French'],
    ...at('school'),
  },
  vanu: {
    name: 'Idris Vanu',
    role: 'Chair',
    organisation: 'Selin Traders’ Association',
    organisationKind: 'local',
    rating: 2,
    notes: 'Worried that free food will undercut the market.',
    ...at('market'),
  },
  serrano: {
    name: 'Dr Inés Serrano',
    role: 'Medical officer',
    organisation: 'Delta District Clinic',
    rating: 4,
    phones: ['+999 555 0105'],
    ...at('clinic'),
  },
  lund: {
    name: 'Maren Lund',
    role: 'Field coordinator',
    organisation: 'Harbour Light Relief',
    organisationKind: 'ngo',
    rating: 3,
    email: 'maren@harbourlight.example',
    notes: 'Meets on neutral ground only.',
    ...at('sportsHall'),
  },
  okoro: {
    name: 'Daniel Okoro',
    role: 'Liaison officer',
    organisation: 'Island States Relief Secretariat',
    organisationKind: 'igo',
    rating: 4,
    ...at('airstrip'),
  },
  hale: {
    name: 'Ruth Hale',
    role: 'Team leader',
    organisation: 'Embassy Disaster Assistance Cell',
    organisationKind: 'interagency',
    rating: 5,
    ...at('harbour'),
  },
};

/** Relief after an invented cyclone on an invented island. Every name and figure is made up. */
export function addDeployment(tx: Transaction): void {
  const { add } = sampleKit(tx);
  const missionId = add('mission', 'mission', {
    supportedUnit: 'Task Force Varna (fictional)',
    statement:
      'Task Force Varna supports the Varna District Government with disaster relief after Cyclone Mira in order to save lives and restore essential services.',
    intent:
      'Water, medical care and shelter come first. Work through the district government, and leave it able to carry on without us.',
    team: 'Civil Affairs Team 1 (fictional)',
    teamMission:
      'Civil Affairs Team 1 conducts civil reconnaissance and engagement on Varna Island for the duration of the relief in order to match the task force’s effort to civil needs and prepare the handover to the district government.',
    zone: 'D',
    areaId: SAMPLE_AREA_ID,
  });
  for (const [order, [name, text]] of Object.entries(OBJECTIVES).entries())
    add('objective', name, { missionId, text, order });
  for (const [name, contact] of Object.entries(CONTACTS)) add('contact', name, contact);
  addEngagements(tx);
  addFindings(tx);
  addTasks(tx);
}

function addEngagements(tx: Transaction): void {
  const { add, time } = sampleKit(tx);
  const engagements: Record<string, Input<'engagement'>> = {
    'first-call': {
      type: 'KLE',
      status: 'closed',
      startAt: time(-15, '09:00'),
      contactIds: ids('orlu', 'hale'),
      objectiveIds: ids('shelter'),
      objectives: 'Introduce the team and hear the district’s priorities',
      notes: 'The governor ranks water first, then the clinic, then schools.\nShe asked twice about fuel.',
      outcome: 'Agreed to reopen the school once families move to the sports hall.',
      ...at('districtOffice'),
    },
    coordination: {
      type: 'civil',
      status: 'conducted',
      startAt: time(-9, '16:00'),
      contactIds: ids('lund', 'okoro'),
      objectiveIds: ids('shelter'),
      objectives: 'Learn who is distributing what, and where',
      notes: 'Harbour Light Relief runs the sports hall shelter.\nThe Secretariat schedules relief flights.',
      outcome: 'Nobody is covering the river flats. Agreed to meet weekly.',
      ...at('sportsHall'),
    },
    'clinic-visit': {
      type: 'civil',
      status: 'follow-up',
      startAt: time(-4, '11:00'),
      contactIds: ids('serrano'),
      objectiveIds: ids('health'),
      objectives: 'Assess the clinic’s power and supplies',
      notes: 'One generator runs the vaccine fridge and the delivery room.\nDiarrhoea cases have tripled in the east.',
      outcome: 'Fuel is the limit. The clinic will send daily case counts.',
      ...at('clinic'),
    },
    'market-walk': {
      type: 'civil',
      status: 'closed',
      startAt: time(-2, '08:00'),
      contactIds: ids('vanu'),
      objectiveIds: ids('routes'),
      objectives: 'Market prices after the bridge closed',
      notes: 'Rice has doubled in Kessa.\nTraders have stock but cannot move it.',
      outcome: 'Traders will lend two trucks once the bridge opens.',
      ...at('market'),
    },
    'school-visit': {
      type: 'KLE',
      status: 'conducted',
      startAt: time(-2, '10:15'),
      contactIds: ids('kel'),
      objectiveIds: ids('shelter'),
      objectives: 'School reopening; shelter for 40 families',
      notes: 'Forty families are sleeping in the classrooms.',
      outcome: 'The families will move if transport is provided.',
      ...at('school'),
    },
    'pump-visit': {
      type: 'civil',
      status: 'follow-up',
      startAt: time(-1, '14:00'),
      contactIds: ids('berin'),
      objectiveIds: ids('water'),
      objectives: 'East pump has been dry for six days',
      notes: 'Floodwater burned out the motor.\nThe water board has two mechanics and no spare parts.',
      outcome: 'An engineer survey is needed before parts can be ordered.',
      interpreter: 'Lio Maran',
      ...at('eastPump'),
    },
    'fuel-talks': {
      type: 'KLE',
      status: 'planned',
      startAt: time(1, '09:30'),
      contactIds: ids('orlu'),
      objectiveIds: ids('health'),
      objectives: 'Agree on fuel for the clinic generator',
      talkingPoints: 'The clinic has four days of fuel.\nThe district’s harbour reserve could cover three weeks.',
      doNotPromise: 'Task force fuel, or a date for mains power.',
      ...at('districtOffice'),
    },
  };
  for (const [name, engagement] of Object.entries(engagements)) add('engagement', name, engagement);
}

function addTasks(tx: Transaction): void {
  const { add, day } = sampleKit(tx);
  const tasks: Record<string, Omit<Input<'task'>, 'rank'>> = {
    fuel: {
      title: 'Arrange fuel for the clinic generator',
      level: 'high',
      status: 'doing',
      dueOn: day(2),
      unit: 'Civil Affairs Team 1',
      engagementId: sampleId('clinic-visit'),
      objectiveIds: ids('health'),
    },
    pump: {
      title: 'Repair the east pump station',
      level: 'high',
      status: 'doing',
      dueOn: day(10),
      unit: 'Engineer Platoon',
      engagementId: sampleId('pump-visit'),
      objectiveIds: ids('water'),
    },
    'pump-plans': {
      title: 'Copy the pump’s plans from the water board',
      status: 'done',
      dueOn: day(-1),
      unit: 'Civil Affairs Team 1',
      parentId: sampleId('task-pump'),
    },
    'pump-parts': {
      title: 'Order a replacement motor',
      status: 'blocked',
      dueOn: day(4),
      unit: 'Engineer Platoon',
      parentId: sampleId('task-pump'),
    },
    bridge: {
      title: 'Classify the Orla River bridge for trucks',
      dueOn: day(-1),
      unit: 'Engineer Platoon',
      engagementId: sampleId('market-walk'),
      objectiveIds: ids('routes'),
    },
    move: {
      title: 'Move 40 families from Kessa School to the sports hall',
      dueOn: day(5),
      unit: 'Transport Section',
      engagementId: sampleId('school-visit'),
      objectiveIds: ids('shelter'),
    },
    count: {
      title: 'Count the families on the river flats',
      status: 'done',
      level: 'low',
      dueOn: day(-6),
      unit: 'Civil Affairs Team 1',
      engagementId: sampleId('coordination'),
      objectiveIds: ids('shelter'),
    },
  };
  let rank: string | undefined;
  for (const [name, task] of Object.entries(tasks)) {
    rank = lastRank(tx.store, rank);
    add('task', `task-${name}`, { ...task, rank, doneOn: task.status === 'done' ? task.dueOn : null });
  }
}
