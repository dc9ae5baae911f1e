import CloudCheck from 'lucide-react-native/icons/cloud-check';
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
  const cutOff = Boolean(idle || failure) || !team.syncedAt;
  if (length === 0) {
    return (
      <IconButton
        label={cutOff ? 'Not syncing' : 'Synced'}
        icon={cutOff ? CloudOff : CloudCheck}
        ink="muted"
        onPress={open}
      />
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
