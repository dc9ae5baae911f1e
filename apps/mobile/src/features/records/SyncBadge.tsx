import type { Stored } from '@ca/core/records/catalog';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { Badge } from '../../ui/Badge';

/** Whether a record stays on this device or goes to the team. */
export function SyncBadge({ record }: { record: Stored }) {
  if (record.sample) return <Badge plain label="Fictional sample" />;
  return record.shared ? <Badge plain icon={Users} label="Shared" /> : <Badge plain icon={Lock} label="Private" />;
}
