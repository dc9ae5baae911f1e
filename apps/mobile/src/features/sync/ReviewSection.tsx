import { formatDateTime } from '@ca/core/dates';
import type { Stored } from '@ca/core/records/catalog';
import { prose } from '@ca/core/records/fields';
import { draftKey } from '@ca/core/store/drafts';
import { changedSinceReview, markReviewed } from '@ca/core/sync/review';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import * as v from 'valibot';
import { useDraftForm } from '../../state/draft-form';
import { useSelect } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Card, Section } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { Inline } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useNameOf } from './state';

type Props = { engagement: Stored<'engagement'> };

const schema = v.object({ comment: prose() });

function ReviewForm({ engagement: { id, review }, onDone }: Props & { onDone(): void }) {
  const form = useDraftForm({
    key: draftKey('engagement', id, 'review'),
    label: 'a review',
    schema,
    open: () => ({ values: { comment: review?.comment ?? '' } }),
  });
  const save = () => form.submit(({ comment }) => form.commit((tx) => markReviewed(tx, id, comment)).then(onDone));
  return (
    <>
      <TextField label="Comment for its author" lines={2} {...form.field('comment')} />
      <Banner tone="danger" text={form.error} />
      <Button icon={ClipboardCheck} label="Mark reviewed" busy={form.busy} onPress={save} />
    </>
  );
}

/** The lead's mark and comment, which the whole team sees. */
export function ReviewSection({ engagement }: Props) {
  const nameOf = useNameOf();
  const [again, setAgain] = useState(false);
  const mayReview = useSelect(
    (store) =>
      engagement.shared &&
      !engagement.deleted &&
      engagement.ownerId !== store.identity.userId &&
      store.mayEdit(engagement, 'review'),
  );
  const changed = useSelect((store) => changedSinceReview(store, engagement));
  const { review } = engagement;
  if (!review && !mayReview) return null;
  return (
    <Section title="Review">
      <Card>
        {review && (
          <Fact icon={ClipboardCheck} text={`Reviewed by ${nameOf(review.reviewerId)}, ${formatDateTime(review.at)}`} />
        )}
        {review?.comment && !again ? <Text selectable>{review.comment}</Text> : null}
        {changed && (
          <Inline>
            <Badge tone="warning" label="Changed since review" />
          </Inline>
        )}
        {mayReview && (!review || again) && <ReviewForm engagement={engagement} onDone={() => setAgain(false)} />}
        {mayReview && review && !again && <Button label="Review again" onPress={() => setAgain(true)} />}
      </Card>
    </Section>
  );
}
