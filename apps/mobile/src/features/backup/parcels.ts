/** The one module through which the screens load the file formats. */
export { gatherBackup, restoreBackup } from '@ca/core/backup/backup';
export { checkContainer } from '@ca/core/backup/container';
export { gatherHandover, importHandover } from '@ca/core/backup/handover';
export { writeOpenExport } from '@ca/core/backup/open-export';
export { openParcel, parcelFile } from '@ca/core/backup/parcel';
export { previewParcel } from '@ca/core/backup/preview';
export { gatherTeamFile, importTeamFile } from '@ca/core/backup/team-file';
