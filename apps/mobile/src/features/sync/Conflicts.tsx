import { formatDateTime } from '@ca/core/dates';
import { CONFLICT_DAYS, markConflictsSeen } from '@ca/core/sync/conflicts';
import { joinPresent } from '@ca/core/text';
import GitCompare from 'lucide-react-native/icons/git-compare';
import { useEffect } from 'react';
import { useGo } from '../../navigation/go';
import { Screen } from '../../navigation/Screen';
import { useCommit } from '../../state/action';
import { useStore } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Row } from '../../ui/Row';
import { iconOf } from '../records';
import { conflictTitle, paragraphName, REASONS } from './describe';
import { useConflicts, useNameOf } from './state';

export function Conflicts() {
  const store = useStore();
  const go = useGo();
  const commit = useCommit();
  const nameOf = useNameOf();
  const conflicts = useConflicts();
  const unseen = conflicts.some(({ seenAt }) => seenAt === undefined);
  useEffect(() => {
    if (unseen) void commit(markConflictsSeen);
  }, [unseen, commit]);

  return (
    <Screen fill title="Conflicts">
      <List
        items={conflicts}
        keyOf={({ key }) => key}
        render={(conflict) => (
          <Row
            icon={iconOf(conflict.kind)}
            title={joinPresent([conflictTitle(store, conflict), paragraphName(store, conflict)])}
            detail={`Edited by ${nameOf(conflict.version.author)}, ${formatDateTime(conflict.version.at)}`}
            footer={
              <Badge tone={conflict.reason === 'lost' ? 'warning' : 'danger'} label={REASONS[conflict.reason].label} />
            }
            onPress={() => go.to('conflict', { which: conflict.key })}
          />
        )}
        empty={
          <EmptyState
            icon={GitCompare}
            title="No conflicts"
            text={`When two people edit one record at once, the earlier version waits here for ${CONFLICT_DAYS} days.`}
          />
        }
      />
    </Screen>
  );
}
