export { BackupRow } from './BackupSettings';
