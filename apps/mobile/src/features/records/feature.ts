import type { Feature } from '../../navigation/feature';
import { Trash } from './Trash';
import { StoreNotices, Upkeep } from './Upkeep';

declare module '../../navigation/feature' {
  interface Screens {
    trash: object;
  }
}

export const records: Feature = {
  screens: { trash: { path: 'trash', component: Trash, pane: 'engagements' } },
  Provider: Upkeep,
  Notice: StoreNotices,
};
