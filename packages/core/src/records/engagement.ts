import * as v from 'valibot';
import { formatDate } from '../dates';
import { firstLine, joinPresent } from '../text';
import { declareRecord } from './declare';
import { id, instant, line, listOf, maybe, oneOf, position, prose, refsTo } from './fields';

export const ENGAGEMENT_TYPES = { KLE: 'KLE', civil: 'Civil' } as const;
export const ENGAGEMENT_NAMES = { KLE: 'Key leader engagement', civil: 'Civil engagement' } as const;

export const ENGAGEMENT_STATUSES = {
  planned: 'Planned',
  conducted: 'Conducted',
  'follow-up': 'Follow-up',
  closed: 'Closed',
} as const;

export const engagement = declareRecord({
  noun: 'Engagement',
  shareable: true,
  schema: v.object({
    type: v.optional(oneOf(ENGAGEMENT_TYPES), 'KLE'),
    status: v.optional(oneOf(ENGAGEMENT_STATUSES), 'planned'),
    startAt: instant,
    place: line(),
    position: maybe(position),
    contactIds: listOf(id),
    interpreter: line(),
    attendees: prose(),
    /** The meeting's own aims; `objectiveIds` are the supported unit's. */
    objectives: prose(),
    objectiveIds: listOf(id),
    talkingPoints: prose(),
    doNotPromise: prose(),
    notes: prose(),
    outcome: prose(),
    review: maybe(v.object({ reviewerId: id, at: instant, comment: prose() })),
  }),
  parts: { review: 'review' },
  title: (e) => firstLine(e.objectives || e.outcome || e.notes) || ENGAGEMENT_NAMES[e.type],
  summary: (e) => joinPresent([ENGAGEMENT_TYPES[e.type], formatDate(e.startAt), e.place]),
  text: (e) => [e.place, e.interpreter, e.attendees, e.objectives, e.talkingPoints, e.doNotPromise, e.notes, e.outcome],
  links: (e) => [...refsTo('contact', ...e.contactIds), ...refsTo('objective', ...e.objectiveIds)],
  position: (e) => e.position,
  sortKey: (e) => e.startAt,
  descending: true,
});

/** A new engagement is "planned" whatever its date, so one that is past and written up counts as held too. */
export function wasHeld(
  meeting: { status: string; startAt: string; notes: string; outcome: string },
  now: number,
): boolean {
  return (
    meeting.status !== 'planned' || (Date.parse(meeting.startAt) <= now && Boolean(meeting.notes || meeting.outcome))
  );
}
