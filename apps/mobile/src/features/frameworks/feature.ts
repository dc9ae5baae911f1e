import type { Ascope, Pmesii } from '@ca/core/records/finding';
import type { Feature } from '../../navigation/feature';
import { CellScreen } from './CellScreen';
import { FindingDetail } from './FindingDetail';
import { FindingEditor } from './FindingEditor';
import { Frameworks } from './Frameworks';

declare module '../../navigation/feature' {
  interface Screens {
    cell: { pmesii?: Pmesii; ascope?: Ascope };
    finding: { id: string };
    editFinding: { id?: string; pmesii?: Pmesii; ascope?: Ascope; sourceKind?: string; sourceId?: string };
  }
}

export const frameworks: Feature = {
  panes: { frameworks: Frameworks },
  screens: {
    cell: { path: 'findings', component: CellScreen, pane: 'frameworks' },
    finding: { path: 'findings/:id', component: FindingDetail, pane: 'frameworks' },
    editFinding: { path: 'edit/finding/:id?', component: FindingEditor, pane: 'frameworks' },
  },
};
