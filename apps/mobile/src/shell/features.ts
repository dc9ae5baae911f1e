import { account } from '../features/account/feature';
import { airborne } from '../features/airborne/feature';
import { assistant } from '../features/assistant/feature';
import { backup } from '../features/backup/feature';
import { contacts } from '../features/contacts/feature';
import { documents } from '../features/documents/feature';
import { engagements } from '../features/engagements/feature';
import { exchange } from '../features/exchange/feature';
import { fitness } from '../features/fitness/feature';
import { frameworks } from '../features/frameworks/feature';
import { library } from '../features/library/feature';
import { map } from '../features/map/feature';
import { mission } from '../features/mission/feature';
import { promises } from '../features/promises/feature';
import { records } from '../features/records/feature';
import { reports } from '../features/reports/feature';
import { sample } from '../features/sample/feature';
import { search } from '../features/search/feature';
import { settings } from '../features/settings/feature';
import { sites } from '../features/sites/feature';
import { sync } from '../features/sync/feature';
import { tasks } from '../features/tasks/feature';
import type { Feature } from '../navigation/feature';

/** Their order here is the order of their providers, header items and sections of Settings. */
export const features: Record<string, Feature> = {
  account,
  sync,
  backup,
  records,
  search,
  engagements,
  contacts,
  promises,
  sites,
  mission,
  frameworks,
  tasks,
  documents,
  reports,
  map,
  exchange,
  fitness,
  airborne,
  library,
  assistant,
  sample,
  settings,
};
