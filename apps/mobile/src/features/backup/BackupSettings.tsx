import { backupTimes, LAST_BACKUP, notBackedUp } from '@ca/core/backup/status';
import { formatDateTime, plainDate } from '@ca/core/dates';
import { KINDS } from '@ca/core/records/catalog';
import { outboxTable, teamIn } from '@ca/core/sync/tables';
import { count, fileName, joinPresent } from '@ca/core/text';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useGo } from '../../navigation/go';
import { saveFile } from '../../platform/files';
import { useDevice } from '../../state/device';
import { useQuery, useRow, useSelect, useStore } from '../../state/store';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { PinSheet } from '../lock';
import { loadParcels } from './load';

export function BackupRow() {
  const go = useGo();
  const last = useRow(backupTimes, LAST_BACKUP);
  const unsaved = useQuery([...KINDS, backupTimes, outboxTable], notBackedUp).length;
  const detail = joinPresent([
    last === undefined ? 'No backup yet' : `Last backup ${formatDateTime(last)}`,
    unsaved > 0 && `${count(unsaved, 'record')} with no other copy`,
  ]);
  return <Row unclipped icon={HardDriveDownload} title="Back up" detail={detail} onPress={() => go.to('backup')} />;
}

export function BackupSettings() {
  const go = useGo();
  const store = useStore();
  const { vault } = useDevice();
  const inTeam = useSelect((of) => teamIn(of) !== undefined);
  const [exporting, setExporting] = useState(false);
  async function exportAll(pin: string) {
    await vault.verifyPin(pin);
    const { writeOpenExport } = await loadParcels();
    const name = fileName(`CA Planner export ${plainDate(store.clock.now())}`, 'zip');
    await saveFile({ name, mime: 'application/zip', content: writeOpenExport(store) });
  }
  return (
    <>
      <Section title="Backup">
        <Rows>
          <BackupRow />
          <Row icon={ArchiveRestore} title="Restore a backup" onPress={() => go.to('restore')} />
          <Row
            icon={FileSpreadsheet}
            title="Export everything"
            detail="JSON, CSV and photos, not encrypted"
            onPress={() => setExporting(true)}
          />
        </Rows>
      </Section>
      <Section title="With no server">
        <Rows>
          {inTeam && (
            <Row icon={Users} title="Make a team file" detail="For a teammate" onPress={() => go.to('teamFile')} />
          )}
          <Row
            icon={FileLock}
            title="Make a handover file"
            detail="For someone outside your team"
            onPress={() => go.to('handoverFile')}
          />
          <Row icon={FileDown} title="Open a team or handover file" onPress={() => go.to('receiveFile')} />
        </Rows>
      </Section>
      {exporting && <PinSheet action="Export unencrypted" onPin={exportAll} onClose={() => setExporting(false)} />}
    </>
  );
}
