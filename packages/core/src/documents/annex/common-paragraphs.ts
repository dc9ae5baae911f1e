import { group, outline, REQUIRED } from './template';

// The paragraphs that both formats have.

export const maps = outline('maps', 'Maps and Charts', 'Series, country, sheet, edition and scale of each map.', {
  otherwise: 'Grids are MGRS on the WGS 84 datum.',
});
export const otherReferences = outline(
  'otherReferences',
  'Other References',
  'The higher annex, agency guides, partners’ plans, treaties and agreements that a reader needs.',
);
export const ZONE_HINT = 'Taken from the annex’s details. Write here only to say more.';

export const SITUATION_HINT = 'Only what the base order leaves out, or says too briefly, for civil affairs.';
export const areaOfInterest = outline(
  'areaOfInterest',
  'Area of Interest',
  'Places beyond your boundary whose people or events bear on your work.',
  REQUIRED,
);
export const AREA_HINT = 'Your boundary, described clockwise from its northernmost point.';
export const terrainAndWeather = [
  outline('terrain', 'Terrain', 'Where people live, and the ground that would steer them if they had to move.'),
  outline('weather', 'Weather', 'How the season affects travel, crops, markets and shelter.'),
];
export const enemy = outline(
  'enemy',
  'Enemy Forces',
  'What hostile forces are doing to the population, and are expected to do next.',
);
export const FRIENDLY_HINT = 'The higher civil affairs plan in outline, and who else is working nearby.';
export const adjacent = outline(
  'adjacent',
  'Missions of Adjacent Units',
  'Neighbours whose civil affairs work affects yours.',
);

export const ORGANISATIONS_HINT = 'Bodies outside the Department of Defense with a real part to play in the area.';
export const IGO_HINT = 'Bodies formed by governments, such as UN agencies: aims, tasks and capacity.';
export const interagency = outline(
  'interagency',
  'Interagency Organizations',
  'Other US government agencies: aims, tasks and capacity.',
);
export const ngo = outline(
  'ngo',
  'Nongovernmental Organizations',
  'Aid groups and charities: aims, tasks and capacity.',
);

export const civil = group(
  'civil',
  'Civil Considerations',
  'The civil situation in brief. Detail goes under the six ASCOPE headings.',
  [
    outline('areas', 'Areas', 'Districts, enclaves, farmland, trade routes and camp sites, and why each matters.'),
    outline('structures', 'Structures', 'Buildings and works that matter to civilians, including protected sites.'),
    outline('capabilities', 'Capabilities', 'What people can provide for themselves, and where they need help.'),
    outline('organizations', 'Organizations', 'Local and host-nation groups. Do not repeat those in paragraph 1e.'),
    outline('people', 'People', 'Leaders, experts and groups of civilians, and their standing with the population.'),
    outline('events', 'Events', 'Harvests, elections, holidays, evacuations and unrest, and what follows from them.'),
  ],
  REQUIRED,
);
export const ASSUMPTIONS_HINT = 'What the plan takes to be true but has not confirmed.';

export const mission = outline(
  'mission',
  'Mission',
  'One sentence with who, what, when, where and why, and then the tasks in order of priority.',
  REQUIRED,
);
export const EXECUTION_HINT = 'Usually left to its subparagraphs.';
export const SCHEME_HINT = 'How civil affairs serves the commander’s intent: objectives, effects and main tasks.';
export const tasks = outline(
  'tasks',
  'Tasks to Subordinate Units',
  'One subparagraph for each unit. Each task says who, what, when, where and why.',
  REQUIRED,
);
export const COORDINATING_HINT = 'Instructions for two or more units that the base order does not give.';
export const environment = outline(
  'environment',
  'Environmental Considerations',
  'Water, waste, sanitation, industrial hazards and heritage sites that your work touches.',
);
export const STABILITY_HINT = 'Your part in civil security, civil control and restoring essential services.';

export const SUSTAINMENT_HINT = 'Which civil affairs tasks are sustained first.';
export const LOGISTICS_HINT = 'Needs peculiar to the teams, and support from the host nation or other bodies.';
export const PERSONNEL_HINT = 'Linguists, augmentees, and legal, religious or personnel support.';
export const HEALTH_HINT = 'What medical care is available, and who has priority.';
export const FACILITIES_HINT = 'Civilian clinics and hospitals: location, services and beds.';
export const CHALLENGES_HINT = 'Practical and legal difficulties in treating local people.';
export const HOST_MEDICAL_HINT = 'Medical support that the host nation can give.';

export const COMMAND_HINT = 'Command relationships that differ from the base order.';
export const LOCATION_HINT = 'Where the commander and the civil affairs leaders will be.';
export const succession = outline('succession', 'Succession of Command', 'Who takes over, in order.');
export const commandPosts = outline(
  'commandPosts',
  'Command Posts',
  'Where each is, when it is open and what it controls.',
);
export const SIGNAL_HINT = 'Primary, alternate, contingency and emergency means of communication.';
export const NETS_HINT = 'The nets to listen to for reports.';
export const CONNECTIVITY_HINT = 'Connections that the teams need, and who keeps the civil information up to date.';

export const appendixes = [
  outline(
    'matrix',
    'Execution Matrix',
    'When each element does each task. Write a table as one row a line, with | between its cells.',
  ),
  outline(
    'prcPlan',
    'Populace and Resources Control Plan',
    'Curfews, movement control, care of dislocated civilians, and control of scarce goods.',
  ),
  outline(
    'cimPlan',
    'Civil Information Management Plan',
    'What civil information is collected, by whom, where it is kept and who may receive it.',
  ),
];
