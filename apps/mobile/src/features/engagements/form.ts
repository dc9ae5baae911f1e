import { additions, followersOf, noAdditions, saveEngagement } from '@ca/core/engagements/actions';
import { useStore } from '../../state/store';
import { useRecordEditor } from '../records';

export type EngagementForm = ReturnType<typeof useEngagementForm>;

export function useEngagementForm(id?: string, contactId?: string) {
  const store = useStore();
  return useRecordEditor({
    kind: 'engagement',
    id,
    context: contactId,
    blank: () => ({
      type: 'KLE' as const,
      status: 'planned' as const,
      startAt: new Date(store.clock.now()).toISOString(),
      contactIds: contactId ? [contactId] : [],
    }),
    extra: { values: noAdditions, schema: additions },
    save: saveEngagement,
    followers: (saved) => followersOf(store, saved),
  });
}
