import { MINUTE } from '@ca/core/clock';
import { count } from '@ca/core/text';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useGo } from '../../navigation/go';
import { useSelect } from '../../state/store';
import { Banner } from '../../ui/Banner';
import { Stack } from '../../ui/Layout';
import { ProgressBar } from '../../ui/Progress';
import { Text } from '../../ui/Text';
import { useSyncStatus } from './SyncProvider';
import { useConflicts, useTeamState } from './state';

const WRONG_CLOCK = 5 * MINUTE;

function Download() {
  const download = useTeamState()?.download;
  const { idle } = useSyncStatus();
  if (!download || idle) return null;
  const total = download.done + download.left;
  return (
    <Stack gap="xs">
      <Text variant="small" ink="muted" figures>
        Receiving {download.done.toLocaleString('en-US')} of {count(total, 'record')}
      </Text>
      <ProgressBar label="Receiving the team’s records" fraction={download.done / total} />
    </Stack>
  );
}

function ClockWarning() {
  const offset = useSelect((store) => store.identity.clockOffset);
  if (Math.abs(offset) < WRONG_CLOCK) return null;
  const gap = `${formatDistanceStrict(offset, 0)} ${offset > 0 ? 'behind' : 'ahead of'}`;
  return (
    <Banner
      tone="warning"
      text={`This device’s clock is ${gap} the server’s. Sync allows for it, but check the dates on new records.`}
    />
  );
}

function NewConflicts() {
  const go = useGo();
  const { length } = useConflicts().filter(({ seenAt }) => seenAt === undefined);
  if (length === 0) return null;
  const action = { label: 'View', name: 'View conflicts', onPress: () => go.to('conflicts') };
  return <Banner tone="warning" text={`${count(length, 'edit')} set aside under Conflicts.`} action={action} />;
}

export function SyncNotices() {
  return (
    <>
      <Download />
      <ClockWarning />
      <NewConflicts />
    </>
  );
}
