import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { StyleSheet } from 'react-native';
import { useGo } from '../../navigation/go';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { Touchable } from '../../ui/Touchable';
import { TOUCH } from '../../ui/theme';
import { useSyncStatus } from './SyncProvider';
import { useOutbox, useTeamState } from './state';

/** In each tab's header: how many records wait to be sent. */
export function PendingBadge() {
  const go = useGo();
  const team = useTeamState();
  const { length } = useOutbox().pending;
  const { idle, failure } = useSyncStatus();
  if (!team) return null;
  const open = () => go.to('sync');
  const cutOff = Boolean(idle || failure);
  if (length === 0) {
    const connected = team.syncedAt ? { label: 'Synced', icon: CloudCheck } : { label: 'Syncing', icon: CloudDownload };
    return (
      <IconButton {...(cutOff ? { label: 'Not syncing', icon: CloudOff } : connected)} ink="muted" onPress={open} />
    );
  }
  const label = `${length.toLocaleString('en-US')} pending`;
  return (
    <Touchable aria-label={label} onPress={open} style={styles.target}>
      <Badge tone="warning" icon={cutOff ? CloudOff : CloudUpload} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH, justifyContent: 'center' } });
