import { format } from 'date-fns/format';
import { isSameWeek } from 'date-fns/isSameWeek';
import { toDate } from '../dates';
import type { Stored } from '../records/catalog';

type Engagement = Stored<'engagement'>;

export interface EngagementFilter {
  type?: Engagement['type'] | null;
  status?: Engagement['status'] | null;
  contactId?: string | null;
}

export function filterEngagements(all: readonly Engagement[], { type, status, contactId }: EngagementFilter) {
  if (!type && !status && !contactId) return all;
  return all.filter(
    (e) =>
      (!type || e.type === type) &&
      (!status || e.status === status) &&
      (!contactId || e.contactIds.includes(contactId)),
  );
}

/** The heading that an engagement is listed under, and its time as short as that heading allows. */
export function placeInTime({ startAt }: Engagement, now: number): { period: string; when: string } {
  const start = toDate(startAt);
  const thisWeek = isSameWeek(start, now, { weekStartsOn: 1 });
  const when = format(start, thisWeek ? 'EEE HH:mm' : 'd MMM');
  if (start.getTime() > now) return { period: 'Upcoming', when };
  return { period: thisWeek ? 'This week' : format(start, 'MMMM yyyy'), when };
}
