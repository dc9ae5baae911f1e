import type { Feature } from '../../navigation/feature';
import { PromiseDetail } from './PromiseDetail';
import { PromiseEditor } from './PromiseEditor';
import { PromiseList } from './PromiseList';

declare module '../../navigation/feature' {
  interface Screens {
    promise: { id: string };
    editPromise: { id?: string; contactId?: string; engagementId?: string };
  }
}

export const promises: Feature = {
  panes: { promises: PromiseList },
  screens: {
    promise: { path: 'promises/:id', component: PromiseDetail, pane: 'promises' },
    editPromise: { path: 'edit/promise/:id?', component: PromiseEditor, pane: 'promises' },
  },
};
