import type { Feature } from '../../navigation/feature';
import { Brief, PrintBrief } from './Brief';
import { EngagementDetail } from './EngagementDetail';
import { EngagementEditor } from './EngagementEditor';
import { EngagementList } from './EngagementList';

declare module '../../navigation/feature' {
  interface Screens {
    engagement: { id: string };
    editEngagement: { id?: string; contactId?: string; step?: 'prepare' | 'notes' };
    brief: { id: string };
    printBrief: { id: string };
  }
}

export const engagements: Feature = {
  panes: { engagements: EngagementList },
  screens: {
    engagement: { path: 'engagements/:id', component: EngagementDetail, pane: 'engagements' },
    brief: { path: 'engagements/:id/brief', component: Brief, pane: 'engagements' },
    printBrief: { path: 'engagements/:id/brief/print', component: PrintBrief, pane: 'engagements' },
    editEngagement: { path: 'edit/engagement/:id?', component: EngagementEditor, pane: 'engagements' },
  },
};
