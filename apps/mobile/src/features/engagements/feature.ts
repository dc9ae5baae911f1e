import type { Feature } from '../../navigation/feature';
import { EngagementDetail } from './EngagementDetail';
import { EngagementEditor } from './EngagementEditor';
import { EngagementList } from './EngagementList';

declare module '../../navigation/feature' {
  interface Screens {
    engagement: { id: string };
    editEngagement: { id?: string; contactId?: string };
  }
}

export const engagements: Feature = {
  panes: { engagements: EngagementList },
  screens: {
    engagement: { path: 'engagements/:id', component: EngagementDetail, pane: 'engagements' },
    editEngagement: { path: 'edit/engagement/:id?', component: EngagementEditor, pane: 'engagements' },
  },
};
