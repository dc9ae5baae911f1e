import type { Feature } from '../../navigation/feature';
import { ConflictDetail } from './ConflictDetail';
import { Conflicts } from './Conflicts';
import { PendingBadge } from './PendingBadge';
import { Reviews } from './Reviews';
import { ShareRecords } from './ShareRecords';
import { SyncNotices } from './SyncNotices';
import { SyncProvider } from './SyncProvider';
import { SyncScreen } from './SyncScreen';
import { SyncSettings } from './SyncSettings';

declare module '../../navigation/feature' {
  interface Screens {
    sync: object;
    conflicts: object;
    conflict: { which: string };
    shareRecords: object;
    reviews: object;
  }
}

export const sync: Feature = {
  screens: {
    sync: { path: 'sync', component: SyncScreen, pane: 'engagements' },
    conflicts: { path: 'conflicts', component: Conflicts, pane: 'engagements' },
    conflict: { path: 'conflict', component: ConflictDetail, pane: 'engagements' },
    shareRecords: { path: 'share', component: ShareRecords, pane: 'engagements' },
    reviews: { path: 'reviews', component: Reviews, pane: 'engagements' },
  },
  Provider: SyncProvider,
  HeaderItem: PendingBadge,
  Notice: SyncNotices,
  Settings: SyncSettings,
};
