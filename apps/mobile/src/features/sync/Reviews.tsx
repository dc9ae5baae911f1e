import type { Store } from '@ca/core/store/store';
import { needsReview } from '@ca/core/sync/review';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { Screen } from '../../navigation/Screen';
import { useQuery } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { RecordRow } from '../records';
import { useNameOf } from './state';

const toReview = (store: Store) => store.list('engagement').filter((engagement) => needsReview(store, engagement));
export const useToReview = () => useQuery(['engagement'], toReview);

export function Reviews() {
  const nameOf = useNameOf();
  return (
    <Screen fill title="Engagements to review">
      <List
        items={useToReview()}
        render={(engagement) => (
          <RecordRow
            record={engagement}
            footer={
              <>
                <Badge plain label={`By ${nameOf(engagement.ownerId)}`} />
                {engagement.review && <Badge tone="warning" label="Changed since review" />}
              </>
            }
          />
        )}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title="Nothing to review"
            text="Engagements that teammates share wait here until you mark them reviewed."
          />
        }
      />
    </Screen>
  );
}
