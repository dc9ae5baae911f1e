import { noteBackup } from '@ca/core/backup/status';
import { useStore } from '../../state/store';
import { Text } from '../../ui/Text';
import { SealScreen } from './SealScreen';

export function MakeBackup() {
  const store = useStore();
  return (
    <SealScreen
      title="Back up"
      action="Save backup"
      advice="Nobody can open the backup without it, or reset it."
      gather={({ gatherBackup }) => gatherBackup(store)}
      onKept={(madeAt) => store.transact((tx) => noteBackup(tx, madeAt))}
    >
      <Text>One encrypted file with your records, photos, drafts and study progress. Keep it off this device.</Text>
      <Text variant="small" ink="muted">
        It leaves out your sign-in, map packs, publications and the sample.
      </Text>
    </SealScreen>
  );
}
