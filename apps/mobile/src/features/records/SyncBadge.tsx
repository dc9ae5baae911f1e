import type { Stored } from '@ca/core/records/catalog';
import { standingOf } from '@ca/core/sync/outbox';
import { teamIn } from '@ca/core/sync/tables';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import { useSelect } from '../../state/store';
import { Badge } from '../../ui/Badge';

const BADGES = {
  private: { icon: Lock, label: 'Private' },
  synced: { icon: CloudCheck, label: 'Synced' },
  pending: { icon: CloudUpload, label: 'Pending', tone: 'warning' },
  unconfirmed: { icon: CloudAlert, label: 'Unconfirmed', tone: 'warning' },
} as const;

/** Whether a record stays on this device, is with the team, or is on its way. */
export function SyncBadge({ record }: { record: Stored }) {
  const standing = useSelect((store) => (record.shared && teamIn(store) ? standingOf(store, record) : 'private'));
  return <Badge plain {...(record.sample ? { label: 'Fictional sample' } : BADGES[standing])} />;
}
