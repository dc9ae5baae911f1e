import type { Feature } from '../../navigation/feature';
import { BackupSettings } from './BackupSettings';
import { MakeBackup } from './MakeBackup';
import { MakeHandover } from './MakeHandover';
import { MakeTeamFile } from './MakeTeamFile';
import { ReceiveFile, Restore } from './OpenFile';
import { Reminder, ReminderProvider } from './Reminder';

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
  Provider: ReminderProvider,
  Notice: Reminder,
  Settings: BackupSettings,
  start: { label: 'Restore a backup', screen: 'restore' },
};
