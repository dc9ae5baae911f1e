import type { Feature } from '../../navigation/feature';
import { AnnexDetails } from './AnnexDetails';
import { DocumentList } from './DocumentList';
import { DocumentScreen } from './DocumentScreen';
import { SectionsEditor } from './SectionsEditor';
import { PreviewScreen } from './StoredPreview';

declare module '../../navigation/feature' {
  interface Screens {
    document: { id: string; section?: string };
    previewDocument: { id: string };
    annexDetails: { id?: string };
    editDocument: { id?: string };
  }
}

export const documents: Feature = {
  panes: { documents: DocumentList },
  screens: {
    document: { path: 'documents/:id', component: DocumentScreen, pane: 'documents', fullWidth: true },
    previewDocument: { path: 'documents/:id/preview', component: PreviewScreen, pane: 'documents', fullWidth: true },
    annexDetails: { path: 'edit/annex/:id?', component: AnnexDetails, pane: 'documents' },
    editDocument: { path: 'edit/document/:id?', component: SectionsEditor, pane: 'documents' },
  },
};
