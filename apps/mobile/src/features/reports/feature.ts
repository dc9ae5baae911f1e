import type { Feature } from '../../navigation/feature';
import { HandoverSettings, Transfer } from './Handover';
import { NewReport, type ReportType } from './NewReport';

declare module '../../navigation/feature' {
  interface Screens {
    newReport: { type?: ReportType; about?: string };
    transfer: object;
  }
}

export const reports: Feature = {
  screens: {
    newReport: { path: 'new/report', component: NewReport, pane: 'documents' },
    transfer: { path: 'handover/transfer', component: Transfer, pane: 'documents' },
  },
  Settings: HandoverSettings,
};
