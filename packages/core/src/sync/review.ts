import type { Stored } from '../records/catalog';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { idOf, winner } from './version';

type Engagement = Stored<'engagement'>;

const contentVersion = (store: Store, id: string) => {
  const head = winner(store.baseOf('engagement', id)?.main);
  return head && idOf(head);
};

/** The mark names the version that was read, since an edit made offline can be older than a review that missed it. */
export function markReviewed(tx: Transaction, id: string, comment: string): void {
  const { userId } = tx.identity;
  const at = new Date(tx.now).toISOString();
  const review = { reviewerId: userId, at, comment: comment.trim() };
  tx.writeParts('engagement', id, { review: { review, read: contentVersion(tx.store, id) } });
}

export function changedSinceReview(store: Store, { id }: Engagement): boolean {
  const read = winner(store.baseOf('engagement', id)?.review)?.body.read;
  return read !== undefined && read !== contentVersion(store, id);
}

export const needsReview = (store: Store, engagement: Engagement) =>
  engagement.shared &&
  engagement.ownerId !== store.identity.userId &&
  (!engagement.review || changedSinceReview(store, engagement));
