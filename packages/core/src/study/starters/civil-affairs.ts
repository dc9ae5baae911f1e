import type { Deck } from '../decks';

/** Doctrine's definitions are learned word for word, so these are the glossary's own. It is a US government work. */
const TERMS = {
  'Civil Affairs operations':
    'Actions planned, coordinated, executed, and assessed to enhance awareness of, and manage the interaction with, the civil component of the operational environment; identify and reduce underlying causes of instability within civil society; and/or involve the application of functional specialty skills normally the responsibility of civil government.',
  'Civil engagement':
    'A targeted, planned, and coordinated meeting with known or potential contacts in a civil network that is designed to develop or maintain relationships and to share or collect information.',
  'Civil information evaluation':
    'The evaluation of civil information for operational relevance and feasible courses of action.',
  'Civil knowledge integration':
    'The actions taken to analyze, evaluate, and organize collected civil information for operational relevance and informing the warfighting function.',
  'Civil military integration':
    'The actions taken to establish, maintain, influence, or leverage relations between military forces and indigenous populations and institutions to synchronize, coordinate, and enable interorganizational cooperation and to achieve unified action.',
  'Civil-military support element':
    'A task-organized Civil Affairs force established to plan, facilitate, and execute Civil Affairs operations in support of civil-military engagement in a specified country, region, or theater.',
  'Civil network':
    'A collection of formal and informal groups, associations, military engagements, and organizations within an operational environment that interact with each other with varying degrees of frequency, trust, and collaboration.',
  'Civil network analysis':
    'A process that identifies and analyzes the relative importance and influence of nodes within a civil network through network visualizations and qualitative and quantitative analytical methods.',
  'Civil network development':
    'The planned and targeted action in which Civil Affairs forces develop networks within the civil component of the operational environment to influence populations and manage local resources in order to extend the operational reach, consolidate gains, and achieve military objectives.',
  'Civil network development and engagement':
    'The activity by which the civil network capabilities and resources are engaged, evaluated, developed, and integrated into operations.',
  'Civil preparation of the battlefield':
    'The systematic process of analyzing civil considerations in an area of interest to determine their effects on friendly, neutral, and enemy operations.',
  'Civil preparation of the environment':
    'The continuous development of civil knowledge within an area of operations to help commanders identify capabilities within civil society that can be integrated with operations for stability and security activities.',
  'Foreign humanitarian assistance':
    'Department of Defense activities conducted outside the United States and its territories to directly relieve or reduce human suffering, disease, hunger, or privation.',
  Governance:
    'The state’s ability to serve the citizens through the rules, processes, and behavior by which interests are articulated, resources are managed, and power is exercised in a society.',
  'Host-nation support':
    'Civil and/or military assistance rendered by a nation to foreign forces within its territory during peacetime, crises or emergencies, or war based on agreements mutually concluded between nations.',
  'Stability operation':
    'An operation conducted outside the United States in coordination with other instruments of national power to establish or maintain a secure environment and provide essential governmental services, emergency infrastructure reconstruction, and humanitarian relief.',
  'Support to civil administration':
    'Assistance given by United States armed forces to stabilize or enhance the operations of the governing body of a foreign country by assisting an established or interim government.',
  'Transitional governance':
    'The actions taken to assure appropriate control and continuity of government functions throughout the range of military operations.',
  'Transitional military authority':
    'A temporary military government exercising the functions of civil administration in the absence of a legitimate civil authority.',
  'Unified action':
    'The synchronization, coordination, and/or integration of the activities of governmental and nongovernmental entities with military operations to achieve unity of effort.',
  'Unity of effort':
    'Coordination and cooperation toward common objectives, even if the participants are not necessarily part of the same command or organization, which is the product of successful unified action.',
};

export const CIVIL_AFFAIRS_DECK: Deck = {
  id: 'starter-civil-affairs',
  title: 'Civil Affairs terms',
  source: 'FM 3-57, Civil Affairs Operations, Glossary',
  sourceDate: '2021-07-28',
  caveat: 'A later edition may differ.',
  cards: Object.entries(TERMS).map(([q, a]) => ({ id: q.toLowerCase().replaceAll(' ', '-'), q, a, source: '' })),
};
