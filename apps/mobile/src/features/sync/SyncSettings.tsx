import { count } from '@ca/core/text';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import GitCompare from 'lucide-react-native/icons/git-compare';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Users from 'lucide-react-native/icons/users';
import { useGo } from '../../navigation/go';
import { useSelect } from '../../state/store';
import { Rows, Section } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { useToReview } from './Reviews';
import { useSyncStatus } from './SyncProvider';
import { describeStatus, useConflicts, useTeamState } from './state';

function ReviewsRow() {
  const go = useGo();
  const { length } = useToReview();
  const detail = length > 0 ? `${length.toLocaleString('en-US')} waiting` : 'None';
  return <Row icon={ClipboardCheck} title="Engagements to review" detail={detail} onPress={() => go.to('reviews')} />;
}

/** What the Sync screen and Settings both lead to. */
export function SyncLinks({ children }: React.PropsWithChildren) {
  const go = useGo();
  const team = useTeamState();
  const lead = useSelect((store) => store.identity.role === 'lead');
  const { length } = useConflicts();
  return (
    <Rows>
      {children}
      <Row
        icon={GitCompare}
        title="Conflicts"
        detail={length > 0 ? `${count(length, 'version')} kept` : 'None'}
        onPress={() => go.to('conflicts')}
      />
      {team && <Row icon={Users} title="Share several records" onPress={() => go.to('shareRecords')} />}
      {team && lead && <ReviewsRow />}
    </Rows>
  );
}

export function SyncSettings() {
  const go = useGo();
  const team = useTeamState();
  const status = useSyncStatus();
  if (useConflicts().length === 0 && !team) return null;
  return (
    <Section title="Team sync">
      <SyncLinks>
        {team && <Row icon={RefreshCw} title="Sync" detail={describeStatus(status)} onPress={() => go.to('sync')} />}
      </SyncLinks>
    </Section>
  );
}
