import type { PaneName, TabName } from './feature';

/** The five tabs and the labels of their segments. */
export const PANES = {
  Engage: { engagements: 'Engagements', contacts: 'Contacts', promises: 'Promises', sites: 'Sites' },
  Plan: { tasks: 'Tasks', frameworks: 'Frameworks', documents: 'Documents' },
  Map: { map: 'Map' },
  Ready: { workouts: 'Workouts', acft: 'ACFT', airborne: 'Airborne' },
  Assistant: { assistant: 'Assistant' },
} satisfies Record<TabName, Partial<Record<PaneName, string>>>;

export const TABS = Object.keys(PANES) as TabName[];

export const tabOf = (pane: PaneName) => TABS.find((tab) => pane in PANES[tab]) as TabName;

/** The stack's first route, which holds the tabs. */
export const HOME = 'home';
