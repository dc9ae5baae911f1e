import type { Ascope, Cell, Pmesii } from '../records/finding';

type Entry = [belongs: string, ...questions: string[]];

// The scope of each entry follows ATP 3-57.50, appendix B, and FM 5-0, appendix A. The questions are this project's.
const VARIABLES: Record<Pmesii, Entry> = {
  political: [
    'Who holds power, how they govern, and whether people accept it.',
    'Who makes the decisions that affect you most?',
  ],
  military: [
    'Armed forces and groups, as they bear on civilians.',
    'Who keeps order here, and do people feel safe with them?',
  ],
  economic: ['How people earn, trade, borrow and save.', 'How do most families make a living now?'],
  social: ['Who lives here, what they value, and how they move.', 'Who has arrived or left lately, and why?'],
  information: ['How news travels and what people believe.', 'How did you hear the last important news?'],
  infrastructure: [
    'The utilities, roads and services that daily life depends on.',
    'What has stopped working, and since when?',
  ],
  physical: ['Terrain, climate, weather and natural hazards.', 'What does the weather do to this place each year?'],
  time: ['Key dates, seasons, and how people here think about time.', 'What must happen before the season changes?'],
};

const CATEGORIES: Record<Ascope, Entry> = {
  areas: [
    'Places that matter to civilians, whatever their military value.',
    'Which places matter most to people here?',
  ],
  structures: [
    'Buildings and works, including protected sites.',
    'Which buildings could the community not do without?',
  ],
  capabilities: [
    'Local ability to save, sustain and improve life, and what can be contracted.',
    'What can you already do without outside help?',
  ],
  organizations: ['Nonmilitary groups that are active here.', 'Which groups get things done here?'],
  people: ['Civilians who can affect the mission.', 'Who else should we be talking to?'],
  events: ['Routine, seasonal, planned and sudden happenings.', 'What is coming up in the next month?'],
};

const CELLS: Record<Pmesii, Record<Ascope, Entry>> = {
  political: {
    areas: [
      'District boundaries, spheres of influence, and how far government services reach.',
      'Where does your authority end?',
      'Which villages rarely see an official?',
    ],
    structures: [
      'Seats of government, and premises of political or religious groups.',
      'Where does the council meet?',
      'Which government offices are open?',
    ],
    capabilities: [
      'The ability to meet people’s needs and to influence others.',
      'Which services can the district deliver today?',
      'Who do you turn to for more?',
    ],
    organizations: [
      'Parties, religious bodies and NGOs with a political voice.',
      'Which groups have a say in decisions?',
      'Who feels left out?',
    ],
    people: [
      'Officials, traditional and religious leaders, and other people of influence.',
      'Who settles disputes here?',
      'Who acts for you when you are away?',
    ],
    events: [
      'Elections, national days, rallies and unrest.',
      'When is the next election or public meeting?',
      'What have people protested about?',
    ],
  },
  military: {
    areas: [
      'Installations, held ground, checkpoints and roadblocks.',
      'Where are travellers stopped?',
      'Which places do people avoid?',
    ],
    structures: [
      'Bases, airfields and naval facilities.',
      'Which security posts are staffed?',
      'Are any civilian buildings used by armed forces?',
    ],
    capabilities: [
      'The equipment, supply and readiness of local forces.',
      'What can local forces do in an emergency?',
      'What do they lack?',
    ],
    organizations: [
      'Government forces, police, militias and other armed groups.',
      'Who is responsible for public safety?',
      'Whom do people call for help?',
    ],
    people: [
      'Leaders of forces and militias.',
      'Who commands the local police?',
      'Who is their contact for relief work?',
    ],
    events: [
      'Fighting, attacks and evacuations.',
      'Have people had to leave because of violence?',
      'Is any evacuation planned?',
    ],
  },
  economic: {
    areas: [
      'Farmland, industry, mines, trade routes, markets, and where work is scarce.',
      'Where do goods come from?',
      'Which areas have lost the most work?',
    ],
    structures: [
      'Banks, factories, pipelines and marketplaces.',
      'Which markets and banks are open?',
      'Where are food and fuel stored?',
    ],
    capabilities: [
      'Output, workforce, aid programmes and trade.',
      'What do staples cost now, against a month ago?',
      'Which skilled workers can be hired?',
    ],
    organizations: [
      'Lenders, business associations and development agencies.',
      'Who lends money here?',
      'Is there a traders’ or farmers’ association?',
    ],
    people: [
      'Business leaders, and how many live in poverty.',
      'Who employs the most people?',
      'Which families cannot buy food?',
    ],
    events: ['Planting, harvest and market days.', 'When are planting and harvest?', 'Which days are market days?'],
  },
  social: {
    areas: [
      'Where people live, and the lines between communities.',
      'Where are displaced families staying?',
      'Which communities live apart?',
    ],
    structures: [
      'Places of worship, shrines, libraries and hospitals.',
      'Where do people gather?',
      'Which sites should outsiders not enter?',
    ],
    capabilities: [
      'Charity, social programmes and care for the vulnerable.',
      'Who cares for orphans and the elderly?',
      'How do neighbours help each other?',
    ],
    organizations: [
      'Religious, civic and community groups.',
      'Which volunteer groups are active?',
      'Who speaks for women and young people?',
    ],
    people: [
      'Residents, clans, religious figures, nomads and displaced people.',
      'How many people live here now?',
      'Whose advice do people follow?',
    ],
    events: [
      'Holidays, religious seasons, the school year and movements of people.',
      'Which observances are coming up?',
      'When does school resume?',
    ],
  },
  information: {
    areas: [
      'Where radio, television, phone and internet reach, and where they do not.',
      'Where is there no phone signal?',
      'Which villages cannot hear the radio?',
    ],
    structures: ['Stations, presses and masts.', 'Which masts are working?', 'How are they powered?'],
    capabilities: [
      'Audience reach, subscribers and limits on the media.',
      'How would you warn everyone quickly?',
      'How many households have a radio or phone?',
    ],
    organizations: [
      'News outlets, state media and telephone companies.',
      'Which stations do people trust?',
      'Who runs the phone network?',
    ],
    people: [
      'Journalists and others who spread the news.',
      'Who do people believe when they hear news?',
      'Who reports on this district?',
    ],
    events: [
      'Public announcements and what is in the news.',
      'What rumours are going round?',
      'When are announcements made?',
    ],
  },
  infrastructure: {
    areas: [
      'Coverage of power, water and sewers; road and rail networks.',
      'Which areas have no water or power?',
      'Which roads are passable?',
    ],
    structures: [
      'Utilities, bridges, clinics, schools, ports and warehouses.',
      'Which facilities are damaged?',
      'Which repair would help the most people?',
    ],
    capabilities: [
      'Utilities, transport, public health, and services for hire.',
      'How many hours a day is there power?',
      'What fuel and spare parts are on hand?',
    ],
    organizations: [
      'Service providers, contractors and the authorities over them.',
      'Who maintains the water system?',
      'Which contractors have done good work?',
    ],
    people: [
      'The experts who keep critical systems running.',
      'Who knows how to repair it?',
      'Who holds the keys and the plans?',
    ],
    events: [
      'Openings, outages and events at public facilities.',
      'Are any repairs or shutdowns planned?',
      'When is the next clinic day?',
    ],
  },
  physical: {
    areas: [
      'Ground at risk of flood, slide or avalanche; disaster areas.',
      'Where does it flood first?',
      'Which ground stays safe?',
    ],
    structures: [
      'Built-up areas and the main ways through them.',
      'Which buildings stood up to the last storm?',
      'Which streets can take a truck?',
    ],
    capabilities: [
      'Natural resources.',
      'Which springs and wells never run dry?',
      'Where do building materials come from?',
    ],
    organizations: [
      'Environmental groups and NGOs.',
      'Who watches the weather and river levels?',
      'Who manages the land and fisheries?',
    ],
    people: [
      'How the environment shapes livelihoods and poverty.',
      'Who lives on the most exposed ground?',
      'Whose work depends on the weather?',
    ],
    events: [
      'Seasons, natural disasters and a changing climate.',
      'When do the rains start?',
      'What happened in the last disaster?',
    ],
  },
  time: {
    areas: [
      'Where quick help will do, and where long-term development is needed.',
      'Where would a week’s work matter most?',
      'Where will recovery take years?',
    ],
    structures: [
      'How long buildings and works will serve, or take to restore.',
      'How long will the repair take?',
      'When is this building needed for its usual purpose?',
    ],
    capabilities: [
      'How long people can sustain themselves, and when resources arrive.',
      'How many days of food, water and fuel are left?',
      'When is the next delivery?',
    ],
    organizations: [
      'Bodies that could become the core of relief, civil defence or interim government.',
      'Who can take this over when we leave?',
      'How long will the aid groups stay?',
    ],
    people: [
      'Public support, and how long it will last.',
      'What do people expect, and by when?',
      'What are they losing patience with?',
    ],
    events: [
      'The calendar: holidays, terms, religious seasons and current events.',
      'Which dates should we plan around?',
      'Which deadlines worry you?',
    ],
  },
};

/** What belongs in a cell, row or column, and what to ask in order to fill it. */
export function guideTo({ pmesii, ascope }: Cell): { belongs: string; questions: string[] } {
  const entry =
    pmesii && ascope ? CELLS[pmesii][ascope] : (pmesii && VARIABLES[pmesii]) || (ascope && CATEGORIES[ascope]);
  const [belongs = '', ...questions] = entry ?? [];
  return { belongs, questions };
}
