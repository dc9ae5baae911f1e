import type { Feature } from '../../navigation/feature';
import { DraftWithAi } from './DraftWithAi';
import { RepliesProvider } from './replies';
import { ThreadList } from './ThreadList';
import { ThreadScreen } from './ThreadScreen';

declare module '../../navigation/feature' {
  interface Screens {
    thread: { id: string };
    draftWithAi: { documentId: string; section: string };
  }
}

export const assistant: Feature = {
  panes: { assistant: ThreadList },
  screens: {
    thread: { path: 'threads/:id', component: ThreadScreen, pane: 'assistant' },
    draftWithAi: { path: 'draft/:documentId/:section', component: DraftWithAi, pane: 'documents' },
  },
  Provider: RepliesProvider,
};
