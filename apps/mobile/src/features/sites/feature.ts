import type { Feature } from '../../navigation/feature';
import { AssessmentDetail } from './AssessmentDetail';
import { AssessmentEditor } from './AssessmentEditor';
import { PhotoUpkeep } from './PhotoUpkeep';
import { SiteDetail } from './SiteDetail';
import { SiteEditor } from './SiteEditor';
import { SiteList } from './SiteList';

declare module '../../navigation/feature' {
  interface Screens {
    site: { id: string };
    editSite: { id?: string };
    assessment: { id: string };
    editAssessment: { id?: string; siteId?: string };
  }
}

export const sites: Feature = {
  panes: { sites: SiteList },
  Provider: PhotoUpkeep,
  screens: {
    site: { path: 'sites/:id', component: SiteDetail, pane: 'sites' },
    editSite: { path: 'edit/site/:id?', component: SiteEditor, pane: 'sites' },
    assessment: { path: 'assessments/:id', component: AssessmentDetail, pane: 'sites' },
    editAssessment: { path: 'edit/assessment/:id?', component: AssessmentEditor, pane: 'sites' },
  },
};
