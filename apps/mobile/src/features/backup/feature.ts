import type { Feature } from '../../navigation/feature';
import { BackupReminder, BackupSettings } from './BackupSettings';
import { MakeBackup } from './MakeBackup';
import { MakeHandover } from './MakeHandover';
import { MakeTeamFile } from './MakeTeamFile';
import { ReceiveFile, Restore } from './OpenFile';

declare module '../../navigation/feature' {
  interface Screens {
    backup: object;
    restore: object;
    teamFile: object;
    handoverFile: object;
    receiveFile: object;
  }
}

const pane = 'engagements';

export const backup: Feature = {
  screens: {
    backup: { path: 'settings/backup', component: MakeBackup, pane },
    restore: { path: 'settings/restore', component: Restore, pane },
    teamFile: { path: 'settings/team-file', component: MakeTeamFile, pane },
    handoverFile: { path: 'settings/handover-file', component: MakeHandover, pane },
    receiveFile: { path: 'settings/open-file', component: ReceiveFile, pane },
  },
  Notice: BackupReminder,
  Settings: BackupSettings,
  start: { label: 'Restore a backup', screen: 'restore' },
};
